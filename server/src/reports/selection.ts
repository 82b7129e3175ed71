import { addDays, laterOf } from "@rollbook/core/calendar/days";
import { all, atLeast, atMost, EVERYTHING, type Filter, is, related, type Where } from "@rollbook/core/records/filter";
import type { DayRange, ReportFilter } from "@rollbook/core/reports/attendance";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import type { Query } from "../database/sql-rows";

const DEFAULT_RANGE_DAYS = 30;
/** Up to this many marks, listing their people is cheaper than trying everyone in the scope. */
const FEW_MARKS = 60_000;

/** What a report covers. The reader adds the scope to each of these. */
export interface Selection extends DayRange {
  place: Filter<"projectId" | "centerId" | "groupId">;
  sessions: Where<"sessions">;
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
  return { from, to, place, sessions: all(place, atLeast("date", from), atMost("date", to)) };
}

/** At least everyone who has a mark in the selection. Use it with `marksOfPerson`. */
export function peopleIn(
  reader: ScopedReader,
  { sessions }: Selection,
  markCount: number,
  filter: Where<"beneficiaries">,
): Query {
  const inScope = all(sessions, reader.actor.scope.sessions.rows) as Where<"sessions">;
  const marked = related("id", "attendance", "beneficiaryId", related("sessionId", "sessions", "id", inScope));
  return reader.from("beneficiaries", all(filter, markCount <= FEW_MARKS ? marked : EVERYTHING), "collect");
}

/** A subquery for the counted marks of each row of `peopleIn`, answered from the index by person. */
export function marksOfPerson(reader: ScopedReader, { from, to, place }: Selection): Query {
  const counted = related("sessionId", "sessions", "id", all(place, is("status", "held")));
  return reader
    .from("attendance", all(atLeast("startsAt", from), atMost("startsAt", `${to}T24:00`), counted), "probe")
    .where(sql<boolean>`${sql.id("attendance", "beneficiaryId")} = ${sql.id("beneficiaries", "id")}`);
}
