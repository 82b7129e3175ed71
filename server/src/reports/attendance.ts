import { fullName } from "@rollbook/core/beneficiaries/person";
import { MARK_STATUSES } from "@rollbook/core/records/choices";
import { all, is, isIn } from "@rollbook/core/records/filter";
import { AT_RISK, type AttendanceReport } from "@rollbook/core/reports/attendance";
import { pooled, trendOf } from "@rollbook/core/reports/trend";
import { type MarkCounts, totalMarks } from "@rollbook/core/sessions/session";
import { groupBy, sumBy } from "es-toolkit";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import { marksOfPerson, peopleIn, type Selection } from "./selection";

type AtRisk = AttendanceReport["atRisk"];

interface DayTotal extends MarkCounts {
  date: string;
  status: string;
  sessions: number;
}

export function totalsByDay(reader: ScopedReader, selection: Selection): Promise<DayTotal[]> {
  return reader
    .from("sessions", selection.sessions)
    .select(["date", "status", sql`count(*)`.as("sessions")])
    .select(MARK_STATUSES.map((status) => sql`sum(${sql.id(status)})`.as(status)))
    .groupBy(["date", "status"])
    .orderBy("date")
    .$castTo<DayTotal>()
    .execute();
}

async function findAtRisk(reader: ScopedReader, selection: Selection, markCount: number): Promise<AtRisk> {
  const lastMarks = marksOfPerson(reader, selection)
    .select("attendance.status")
    .orderBy("startsAt", "desc")
    .orderBy("sessionId", "desc")
    .limit(sql.lit(AT_RISK.amongLast));
  const absences = sql<number>`(select count(*) from ${lastMarks} as marks where marks.status = 'absent')`;
  const people = await peopleIn(reader, selection, markCount, is("deleted", false))
    .select(["id as beneficiaryId", "code", "firstName", "lastName", absences.as("absences")])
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
    atRisk: await findAtRisk(reader, selection, totalMarks(totals)),
  };
}
