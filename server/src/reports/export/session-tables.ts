import { all, EVERYTHING } from "@rollbook/core/records/filter";
import { range, sortBy, sumBy, uniqBy } from "es-toolkit";
import type { ScopedReader } from "../../access/scoped-reader";
import {
  FIRST_MARK,
  type Heading,
  headingOf,
  markAt,
  ORIGIN,
  type Origin,
  seatOf,
  sessionIdOf,
  statusOf,
} from "../ledger/page";
import type { Names } from "../names";
import { inState, pagesIn, type Selection, sessionsIn } from "../selection";
import { readByDate } from "./read-by-date";
import { type Cell, columnsNamed, type Table } from "./table";

const SESSION = ["date", "startTime", "endTime", "project", "center", "group", "activity", "activityType", "sessionId"];

async function sessionDescriber(reader: ScopedReader): Promise<(session: Heading, origin: Origin) => Cell[]> {
  const names = new Map<string | null, string>();
  for (const entity of ["projects", "centers", "groups"] as const) {
    for (const { id, name } of await reader.find(entity, EVERYTHING)) names.set(`${entity}/${id}`, name);
  }
  const activities = new Map((await reader.find("activities", EVERYTHING)).map((row) => [row.id, row]));
  return ({ id, date, startTime, endTime }, { projectId, centerId, groupId, activityId }) => {
    const place = [`projects/${projectId}`, `centers/${centerId}`, `groups/${groupId}`].map((key) => names.get(key));
    const activity = activities.get(activityId);
    return [date, startTime, endTime, ...place, activity?.name, activity?.type, id];
  };
}

function missedSessions(selection: Selection, state: "cancelled" | "notRecorded"): Promise<(Heading & Origin)[]> {
  const { reader } = selection;
  const filter = all(sessionsIn(selection), inState(state, reader.actor.today));
  return readByDate(reader, "sessions", filter, ["id", "date", "startTime", "endTime", ...ORIGIN]);
}

/** One row per session and one per mark. They are made from the packed sheets as the file is written. */
export async function sessionTables(selection: Selection, names: Names): Promise<Table[]> {
  const describe = await sessionDescriber(selection.reader);
  const sheets = (await pagesIn(selection))
    .flatMap((page) => page.sheets.map((sheet) => ({ page, sheet })))
    .sort((a, b) => (a.sheet < b.sheet ? -1 : 1));
  const held = uniqBy(sheets, ({ sheet }) => sessionIdOf(sheet));
  const cancelled = await missedSessions(selection, "cancelled");
  const notRecorded = await missedSessions(selection, "notRecorded");

  function* sessionRows(): Generator<Cell[]> {
    for (const { page, sheet } of held) yield [...describe(headingOf(sheet), page), "held"];
    for (const [state, sessions] of Object.entries({ cancelled, notRecorded })) {
      for (const session of sessions) yield [...describe(session, session), state];
    }
  }
  function* markRows(): Generator<Cell[]> {
    for (const { page, sheet } of sheets) {
      const session = describe(headingOf(sheet), page);
      const lines = range(FIRST_MARK, sheet.length)
        .map((position) => markAt(sheet, position))
        .map((mark) => ({ person: names.get(String(page.people[seatOf(mark)])), status: statusOf(mark) }));
      for (const { person, status } of sortBy(lines, [(line) => line.person?.code]))
        yield [...session, person?.code, person?.firstName, person?.lastName, status];
    }
  }
  return [
    {
      name: "sessions",
      columns: columnsNamed([...SESSION, "state"]),
      rowCount: held.length + cancelled.length + notRecorded.length,
      rows: sessionRows(),
    },
    {
      name: "attendance",
      columns: columnsNamed([...SESSION, "code", "firstName", "lastName", "status"]),
      rowCount: sumBy(sheets, ({ sheet }) => sheet.length - FIRST_MARK),
      rows: markRows(),
    },
  ];
}
