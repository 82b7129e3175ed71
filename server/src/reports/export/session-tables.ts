import { all, EVERYTHING } from "@rollbook/core/records/filter";
import { sortBy, sumBy } from "es-toolkit";
import type { ScopedReader } from "../../access/scoped-reader";
import type { Names } from "../names";
import { inState, type Selection, sessionsIn, sheetsIn } from "../selection";
import { personOf, type Sheet, statusOf } from "../sheet";
import { readByDate } from "./read-by-date";
import { type Cell, columnsNamed, type Table } from "./table";

const SESSION = ["date", "startTime", "endTime", "project", "center", "group", "activity", "activityType", "sessionId"];

type Session = Omit<Sheet, "marks">;

async function sessionDescriber(reader: ScopedReader): Promise<(session: Session) => Cell[]> {
  const names = new Map<string | null, string>();
  for (const entity of ["projects", "centers", "groups"] as const) {
    for (const { id, name } of await reader.find(entity, EVERYTHING)) names.set(`${entity}/${id}`, name);
  }
  const activities = new Map((await reader.find("activities", EVERYTHING)).map((row) => [row.id, row]));
  return ({ id, date, startTime, endTime, origin: { projectId, centerId, groupId, activityId } }) => {
    const place = [`projects/${projectId}`, `centers/${centerId}`, `groups/${groupId}`].map((key) => names.get(key));
    const activity = activities.get(activityId);
    return [date, startTime, endTime, ...place, activity?.name, activity?.type, id];
  };
}

async function missedSessions(selection: Selection, state: "cancelled" | "notRecorded"): Promise<Session[]> {
  const { reader } = selection;
  const filter = all(sessionsIn(selection), inState(state, reader.actor.today));
  const origin = ["projectId", "centerId", "groupId", "activityId"] as const;
  const rows = await readByDate(reader, "sessions", filter, ["id", "date", "startTime", "endTime", ...origin]);
  return rows.map((row) => ({ ...row, origin: row }));
}

/** One row per session and one per mark. The ledger's sheets never change, so these can be written after the snapshot ends. */
export async function sessionTables(selection: Selection, names: Names): Promise<Table[]> {
  const describe = await sessionDescriber(selection.reader);
  const held = await sheetsIn(selection);
  const cancelled = await missedSessions(selection, "cancelled");
  const notRecorded = await missedSessions(selection, "notRecorded");
  const people = selection.ledger.personIds.map((id) => names.get(id));

  function* sessionRows(): Generator<Cell[]> {
    for (const [state, sessions] of Object.entries({ held, cancelled, notRecorded })) {
      for (const session of sessions) yield [...describe(session), state];
    }
  }
  function* markRows(): Generator<Cell[]> {
    for (const sheet of held) {
      const session = describe(sheet);
      const lines = sheet.marks.map((mark) => ({ person: people[personOf(mark)], status: statusOf(mark) }));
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
      rowCount: sumBy(held, ({ marks }) => marks.length),
      rows: markRows(),
    },
  ];
}
