import { MARK_STATUSES } from "@rollbook/core/records/choices";
import { all, any } from "@rollbook/core/records/filter";
import { SESSION_STATES, type SessionTotal } from "@rollbook/core/reports/attendance";
import { sql } from "kysely";
import { inState, type Place, type Selection, sessionsIn } from "./selection";

/** Reads the counts that each session keeps, and no marks. The totals are in the order of their keys. */
export function totalsBy(column: "date" | keyof Place, selection: Selection): Promise<SessionTotal[]> {
  const { reader } = selection;
  const counted = any(...SESSION_STATES.map((state) => inState(state, reader.actor.today)));
  return reader
    .from("sessions", all(sessionsIn(selection), counted))
    .select([`${column} as key`, sql`count(*)`.as("sessions")])
    .select(sql`case status when 'scheduled' then 'notRecorded' else status end`.as("state"))
    .select(MARK_STATUSES.map((status) => sql`sum(${sql.id(status)})`.as(status)))
    .groupBy([column, "status"])
    .orderBy(column)
    .$castTo<SessionTotal>()
    .execute();
}
