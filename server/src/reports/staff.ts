import { STAFF_STATUSES } from "@rollbook/core/records/choices";
import { all, atLeast, atMost, EVERYTHING, is, related, type Where } from "@rollbook/core/records/filter";
import type { AttendanceReport } from "@rollbook/core/reports/attendance";
import type { StaffReport } from "@rollbook/core/reports/lists";
import { sumBy } from "es-toolkit";
import { type RawBuilder, sql } from "kysely";
import type { Query } from "../database/sql-rows";
import { lookUp } from "./names";
import type { Selection } from "./selection";

type StaffRow = StaffReport["rows"][number];

const DAYS_BY_STATUS = STAFF_STATUSES.map((status) => sql`count(*) filter (where status = ${status})`.as(status));

/** Staff attendance is kept by center. A project stands for its centers, and a group for its teachers at its center. */
export function staffDaysIn({
  place: { projectId, centerId, groupId },
  from,
  to,
}: Selection): Where<"staffAttendance"> {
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
function personDays(selection: Selection): Query {
  return (
    selection.reader
      .from("staffAttendance", staffDaysIn(selection), "collect")
      .select(["staffId", sql`max(status)`.as("status")])
      .groupBy(["date", "staffId"])
      // The order of the index, in which grouping needs no hash table.
      .orderBy("date")
      .orderBy("staffId")
  );
}

export function countStaffDays(selection: Selection): Promise<AttendanceReport["staff"]> {
  return selection.reader
    .over(personDays(selection), "personDays")
    .select(DAYS_BY_STATUS)
    .$castTo<AttendanceReport["staff"]>()
    .executeTakeFirstOrThrow();
}

function minuteOfDay(column: string): RawBuilder<number> {
  const part = (start: number): RawBuilder<number> =>
    sql`cast(substr(${sql.id(column)}, ${sql.lit(start)}, 2) as integer)`;
  return sql`(${part(1)} * 60 + ${part(4)})`;
}

/** A day that lacks its check-in or its check-out counts as a day, and adds no time. */
export async function reportStaff(selection: Selection): Promise<StaffReport> {
  const { reader, from, to } = selection;
  const timed = personDays(selection).select(
    sql`sum(${minuteOfDay("checkOut")} - ${minuteOfDay("checkIn")})`.as("minutes"),
  );
  const totals = await reader
    .over(timed, "personDays")
    .select(["staffId", ...DAYS_BY_STATUS, sql`cast(coalesce(sum(minutes), 0) as integer)`.as("minutes")])
    .groupBy("staffId")
    .orderBy("staffId")
    .$castTo<Omit<StaffRow, "fullName">>()
    .execute();
  const ids = totals.map(({ staffId }) => staffId);
  const names = await lookUp(reader, "staff", ids, ({ fullName }) => fullName);
  const rows = totals
    .map((row) => ({ ...row, fullName: names.get(row.staffId) ?? null }))
    .sort((a, b) => (a.fullName ?? "").localeCompare(b.fullName ?? ""));
  const sum = (field: "present" | "absent" | "leave" | "minutes"): number => sumBy(rows, (row) => row[field]);
  return {
    from,
    to,
    present: sum("present"),
    absent: sum("absent"),
    leave: sum("leave"),
    minutes: sum("minutes"),
    rows,
  };
}
