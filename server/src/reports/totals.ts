import { MARK_STATUSES } from "@rollbook/core/records/choices";
import { all, any, related, type Where } from "@rollbook/core/records/filter";
import { SESSION_STATES, type SessionState, type SessionTotal } from "@rollbook/core/reports/attendance";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import { inState, type Place, type Selection, sessionsIn } from "./selection";

function inStates(selection: Selection, states: readonly SessionState[]): Where<"sessions"> {
  return all(sessionsIn(selection), any(...states.map((state) => inState(state, selection.reader.actor.today))));
}

/** Reads the counts that each session keeps, and no marks. The totals are in the order of their keys. */
function totalsBy(
  column: "date" | keyof Place,
  reader: ScopedReader,
  filter: Where<"sessions">,
): Promise<SessionTotal[]> {
  return reader
    .from("sessions", filter)
    .select([`${column} as key`, sql`count(*)`.as("sessions")])
    .select(sql`case status when 'scheduled' then 'notRecorded' else status end`.as("state"))
    .select(MARK_STATUSES.map((status) => sql`sum(${sql.id(status)})`.as(status)))
    .groupBy([column, "status"])
    .orderBy(column)
    .$castTo<SessionTotal>()
    .execute();
}

export function totalsByDay(selection: Selection): Promise<SessionTotal[]> {
  return totalsBy("date", selection.reader, inStates(selection, SESSION_STATES));
}

/** Of the sessions that were cancelled or not recorded. */
export function missedTotalsBy(field: keyof Place, selection: Selection): Promise<SessionTotal[]> {
  // An index alone gives their ids. Otherwise SQLite fetches every session of the range, and then drops the held ones.
  const missed = related("id", "sessions", "id", inStates(selection, ["cancelled", "notRecorded"]));
  return totalsBy(field, selection.reader, missed);
}
