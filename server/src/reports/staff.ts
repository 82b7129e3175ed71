import { STAFF_STATUSES } from "@rollbook/core/records/choices";
import { all, atLeast, atMost, EVERYTHING, is, related, type Where } from "@rollbook/core/records/filter";
import type { AttendanceReport, DayRange, ReportFilter } from "@rollbook/core/reports/attendance";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";

/** Staff attendance is kept by center. A project stands for its centers, and a group for its teachers at its center. */
export function staffDaysIn(
  { projectId, centerId, groupId }: ReportFilter,
  { from, to }: DayRange,
): Where<"staffAttendance"> {
  return all(
    atLeast("date", from),
    atMost("date", to),
    centerId ? is("centerId", centerId) : EVERYTHING,
    projectId ? related("centerId", "projectCenters", "centerId", is("projectId", projectId)) : EVERYTHING,
    groupId ? related("staffId", "groupTeachers", "staffId", is("groupId", groupId)) : EVERYTHING,
    groupId ? related("centerId", "groups", "centerId", is("id", groupId)) : EVERYTHING,
  );
}

/** A person-day counts once. As text, "present" is the greatest status and "absent" the least, which is their rank. */
export async function countStaffDays(
  reader: ScopedReader,
  days: Where<"staffAttendance">,
): Promise<AttendanceReport["staff"]> {
  const personDays = reader
    .from("staffAttendance", days, "collect")
    .select(sql`max(status)`.as("status"))
    .groupBy(["date", "staffId"])
    // The order of the index, in which grouping needs no hash table.
    .orderBy("date")
    .orderBy("staffId");
  const count = (status: string) => sql<number>`count(case when status = ${status} then 1 end)`.as(status);
  return reader
    .over(personDays, "personDays")
    .select(STAFF_STATUSES.map(count))
    .$castTo<AttendanceReport["staff"]>()
    .executeTakeFirstOrThrow();
}
