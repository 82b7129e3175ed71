import { fullName } from "@rollbook/core/beneficiaries/person";
import { all, is, isIn } from "@rollbook/core/records/filter";
import { AT_RISK, type AttendanceReport } from "@rollbook/core/reports/attendance";
import { pooled, trendOf } from "@rollbook/core/reports/trend";
import { groupBy, sumBy } from "es-toolkit";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import { type DayTotal, peopleAndMarks, type Selection, totalsByDay } from "./selection";
import { countStaffDays } from "./staff";

type AtRisk = AttendanceReport["atRisk"];

const NAMING = ["code", "firstName", "lastName"] as const;

async function findAtRisk(reader: ScopedReader, selection: Selection, days: DayTotal[]): Promise<AtRisk> {
  const { people: candidates, theirMarks } = await peopleAndMarks(
    reader,
    selection,
    days,
    is("deleted", false),
    NAMING,
  );
  const lastMarks = theirMarks
    .select("attendance.status")
    .orderBy("startsAt", "desc")
    .orderBy("sessionId", "desc")
    .limit(sql.lit(AT_RISK.amongLast));
  const absences = sql<number>`(select count(*) from ${lastMarks} as marks where marks.status = 'absent')`;
  const people = await candidates
    .select(["id as beneficiaryId", ...NAMING, absences.as("absences")])
    .where(absences, ">=", AT_RISK.absences)
    .$castTo<Omit<AtRisk[number], "left">>()
    .execute();

  const ofPeople = isIn(
    "beneficiaryId",
    people.map((person) => person.beneficiaryId),
  );
  const enrollments = groupBy(
    await reader.find("enrollments", all(ofPeople, selection.place)),
    (row) => row.beneficiaryId,
  );
  const hasLeft = (id: string): boolean =>
    enrollments[id]?.every(({ endDate }) => endDate !== null && endDate < reader.actor.today) ?? false;
  return people
    .map((person) => ({ ...person, left: hasLeft(person.beneficiaryId) }))
    .sort((a, b) => b.absences - a.absences || fullName(a).localeCompare(fullName(b)));
}

export async function reportAttendance(reader: ScopedReader, selection: Selection): Promise<AttendanceReport> {
  const days = await totalsByDay(reader, selection);
  const withStatus = (status: string): DayTotal[] => days.filter((day) => day.status === status);
  const countSessions = (some: DayTotal[]): number => sumBy(some, (day) => day.sessions);
  const held = withStatus("held");
  const totals = pooled(held);
  return {
    from: selection.from,
    to: selection.to,
    ...totals,
    sessionsHeld: countSessions(held),
    sessionsNotRecorded: countSessions(withStatus("scheduled").filter(({ date }) => date < reader.actor.today)),
    sessionsCancelled: countSessions(withStatus("cancelled")),
    trend: trendOf(held, selection),
    staff: await countStaffDays(reader, selection.staffDays),
    atRisk: await findAtRisk(reader, selection, days),
  };
}
