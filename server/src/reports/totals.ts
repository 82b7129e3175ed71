import { MARK_STATUSES } from "@rollbook/core/records/choices";
import { all, any, related, type Where } from "@rollbook/core/records/filter";
import { SESSION_STATES, type SessionState, type SessionTotal } from "@rollbook/core/reports/attendance";
import { sql } from "kysely";
import { inState, oncePerSelection, PLACE_FIELDS, type Place, pagesIn, type Selection, sessionsIn } from "./selection";
import { marksOn } from "./tally";
import { meanwhile, together } from "./together";

export type PlaceTotal = Omit<SessionTotal, "key"> & Place;

const SESSIONS_BY_STATE = [
  sql`case status when 'scheduled' then 'notRecorded' else status end`.as("state"),
  sql`count(*)`.as("sessions"),
];

function inStates(selection: Selection, states: readonly SessionState[]): Where<"sessions"> {
  return all(sessionsIn(selection), any(...states.map((state) => inState(state, selection.reader.actor.today))));
}

/** Reads the counts that each session keeps, and no marks. The totals are in the order of their days. */
export const totalsByDay = oncePerSelection((selection) =>
  selection.reader
    .from("sessions", inStates(selection, SESSION_STATES))
    .select(["date as key", ...SESSIONS_BY_STATE])
    .select(MARK_STATUSES.map((status) => sql`sum(${sql.id(status)})`.as(status)))
    .groupBy(["date", "status"])
    .orderBy("date")
    .$castTo<SessionTotal>()
    .execute(),
);

/** The sessions that were cancelled or not recorded, whose marks count nowhere. */
function missedByPlace(selection: Selection): Promise<PlaceTotal[]> {
  // An index alone gives their ids. Otherwise SQLite fetches every session of the range, and then drops the held ones.
  const missed = related("id", "sessions", "id", inStates(selection, ["cancelled", "notRecorded"]));
  return selection.reader
    .from("sessions", missed)
    .select([...PLACE_FIELDS, ...SESSIONS_BY_STATE])
    .select(MARK_STATUSES.map((status) => sql`0`.as(status)))
    .groupBy([...PLACE_FIELDS, "status"])
    .$castTo<PlaceTotal>()
    .execute();
}

/** The ledger has the held sessions by place already, which leaves the database only the few others to sort. */
export const totalsByPlace = oncePerSelection(async (selection): Promise<PlaceTotal[]> => {
  const pages = (await pagesIn(selection)).filter(({ sheets }) => sheets.length > 0);
  const [missed, held] = await together([
    missedByPlace(selection),
    meanwhile(() =>
      pages.map((page): PlaceTotal => {
        const { projectId, centerId, groupId, sheets } = page;
        return { projectId, centerId, groupId, state: "held", sessions: sheets.length, ...marksOn(page) };
      }),
    ),
  ]);
  return [...held, ...missed];
});
