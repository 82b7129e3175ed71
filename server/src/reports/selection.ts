import { addDays, laterOf } from "@rollbook/core/calendar/days";
import { MARK_STATUSES } from "@rollbook/core/records/choices";
import type { FieldName } from "@rollbook/core/records/entities";
import {
  all,
  atLeast,
  atMost,
  EVERYTHING,
  type Filter,
  is,
  isEverything,
  isIn,
  not,
  related,
  type Where,
} from "@rollbook/core/records/filter";
import type { DayRange, ReportFilter } from "@rollbook/core/reports/attendance";
import { hasMarks, type MarkCounts, totalMarks } from "@rollbook/core/sessions/session";
import { sumBy } from "es-toolkit";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import type { Query } from "../database/sql-rows";
import { staffDaysIn } from "./staff";

const DEFAULT_RANGE_DAYS = 30;
/** Up to this many marks, listing their people is cheaper than trying everyone in the scope. */
export const FEW_MARKS = 60_000;

/** What a report covers. The reader adds the scope to each of these. */
export interface Selection extends DayRange {
  place: Filter<"projectId" | "centerId" | "groupId">;
  sessions: Where<"sessions">;
  staffDays: Where<"staffAttendance">;
}

/** A range that is left open ends on the latest held session, so that a report never opens empty. */
export async function select(reader: ScopedReader, filter: ReportFilter): Promise<Selection> {
  const fields = ["projectId", "centerId", "groupId"] as const;
  const place = all(...fields.map((field) => (filter[field] ? is(field, filter[field]) : EVERYTHING)));
  const latestHeld = async (): Promise<string> => {
    const held = reader.from("sessions", all(place, is("status", "held"), atMost("date", reader.actor.today)));
    const latest = await held.select("date").orderBy("date", "desc").limit(1).executeTakeFirst();
    return String(latest?.date ?? reader.actor.today);
  };
  const to = filter.to ?? (filter.from ? laterOf(filter.from, reader.actor.today) : await latestHeld());
  const from = filter.from ?? addDays(to, 1 - DEFAULT_RANGE_DAYS);
  return {
    from,
    to,
    place,
    sessions: all(place, atLeast("date", from), atMost("date", to)),
    staffDays: staffDaysIn(filter, { from, to }),
  };
}

export interface DayTotal extends MarkCounts {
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

/** Without a place to match, naming the few cancelled sheets is far cheaper than listing the held ones. */
async function countedMarks(
  reader: ScopedReader,
  { place, sessions }: Selection,
  days: DayTotal[],
): Promise<Where<"attendance">> {
  if (!isEverything(place)) return related("sessionId", "sessions", "id", all(sessions, is("status", "held")));
  const dates = days.filter((day) => day.status === "cancelled" && hasMarks(day)).map((day) => day.date);
  const cancelled = await reader.find("sessions", all(isIn("date", dates), is("status", "cancelled")));
  return cancelled.length === 0
    ? EVERYTHING
    : not(
        isIn(
          "sessionId",
          cancelled.filter(hasMarks).map(({ id }) => id),
        ),
      );
}

export interface PeopleAndMarks {
  /** At least everyone who has a mark in the selection, in the order of the index that holds their marks. */
  people: Query;
  /** A subquery for the counted marks of each of `people`, answered from the index by person. */
  theirMarks: Query;
}

export async function peopleAndMarks(
  reader: ScopedReader,
  selection: Selection,
  days: DayTotal[],
  among: Where<"beneficiaries">,
  fields: readonly FieldName<"beneficiaries">[],
): Promise<PeopleAndMarks> {
  const { from, to, sessions } = selection;
  const inScope = all(sessions, reader.actor.scope.sessions.rows) as Where<"sessions">;
  const marked = related("id", "attendance", "beneficiaryId", related("sessionId", "sessions", "id", inScope));
  const listed = sumBy(days, totalMarks) <= FEW_MARKS ? marked : EVERYTHING;
  const candidates = reader
    .from("beneficiaries", all(among, listed), "collect")
    .select(["id", ...fields])
    .orderBy("id")
    // No planner moves a condition through a limit, so marks are looked up for these people only, and in this order.
    .limit(sql.lit(Number.MAX_SAFE_INTEGER));
  const inRange = all(atLeast("startsAt", from), atMost("startsAt", `${to}T24:00`));
  return {
    people: reader.over(candidates, "people"),
    theirMarks: reader
      .from("attendance", all(inRange, await countedMarks(reader, selection, days)), "sieve")
      .where(sql<boolean>`${sql.id("attendance", "beneficiaryId")} = ${sql.id("people", "id")}`),
  };
}
