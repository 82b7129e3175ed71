import { byCode } from "@rollbook/core/beneficiaries/person";
import { all, EVERYTHING } from "@rollbook/core/records/filter";
import { memoize } from "es-toolkit";
import type { ScopedReader } from "../../access/scoped-reader";
import type { Cell } from "../../exports/files/table";
import { type Heading, headingOf, markOf, ORIGIN, type Origin } from "../ledger/page";
import type { Names } from "../names";
import { inState, pagesIn, type Selection, sessionsIn } from "../selection";
import { columnsNamed } from "./columns";
import { readByDate } from "./read-by-date";
import type { ReportTable, Title } from "./wording";

const SESSION: Title[] = [
  "date",
  "startTime",
  "endTime",
  "project",
  "center",
  "group",
  "activity",
  "activityType",
  "sessionId",
];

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
export async function sessionTables(selection: Selection, names: Names, markCount: number): Promise<ReportTable[]> {
  const describe = await sessionDescriber(selection.reader);
  const held = (await pagesIn(selection))
    .flatMap((page) => page.sheets.map((sheet) => ({ page, sheet })))
    .sort((a, b) => (a.sheet < b.sheet ? -1 : 1));
  const cancelled = await missedSessions(selection, "cancelled");
  const notRecorded = await missedSessions(selection, "notRecorded");

  function* sessionRows(): Generator<Cell[]> {
    for (const { page, sheet } of held) yield [...describe(headingOf(sheet), page), "held"];
    for (const [state, sessions] of Object.entries({ cancelled, notRecorded })) {
      for (const session of sessions) yield [...describe(session, session), state];
    }
  }
  const inOrderOfCodes = memoize((ids: string[]) => ids.map((id, seat) => ({ ...names.get(id), seat })).sort(byCode));
  function* markRows(): Generator<Cell[]> {
    for (const { page, sheet } of held) {
      const session = describe(headingOf(sheet), page);
      for (const { code, firstName, lastName, seat } of inOrderOfCodes(page.people)) {
        const status = markOf(sheet, seat);
        if (status) yield [...session, code, firstName, lastName, status];
      }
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
      rowCount: markCount,
      rows: markRows(),
    },
  ];
}
