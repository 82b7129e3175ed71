import { randomUUID } from "node:crypto";
import type { MarkStatus } from "@rollbook/core/records/choices";
import { all, atLeast, atMost, EVERYTHING, type Filter, is } from "@rollbook/core/records/filter";
import { chunk, groupBy, pick } from "es-toolkit";
import { sql } from "kysely";
import type { Query, SqlRows } from "../../database/sql-rows";
import { type Heading, MOST_SEATS, ORIGIN, type Origin, type Page, packMark, sessionIdOf, writeSheet } from "./page";

/** About this many at a time, so that packing them never holds up another request for long. */
const SESSIONS_PER_STEP = 100;
const SHEETS_PER_PAGE = 200;

interface Written extends Heading, Origin {
  /** "<person's id> <status>" for each, which is far cheaper than a row for each. Null unless it is held. */
  marks: string | null;
}

/** What happened to sessions up to the version `until`. Any change of a mark gives its session a new version. */
export interface Changes {
  until: number;
  written: Written[];
  /** Sessions whose sheet, if a page of that activity has one, is out of date. */
  outdated: { id: string; activityId: string }[];
}

/** The next few changes after the version `after`, of the sessions that are or were `within`. */
export async function nextChanges(rows: SqlRows, within: Filter, after: number, latest: number): Promise<Changes> {
  const newer = atLeast("version", after + 1);
  const inOrder = rows.from("sessions", newer).select("version").orderBy("version");
  const last = await inOrder.limit(1).offset(SESSIONS_PER_STEP).executeTakeFirst();
  const until = Math.min(Number(last?.version ?? latest), latest);
  // Wrapped, so that no planner prefers an index of the places to that of the versions.
  const changed = (table: "sessions" | "tombstones", filter: Filter): Query =>
    rows
      .from(table, all(newer, atMost("version", until)))
      .where(sql<boolean>`case when ${rows.condition(table, filter, "probe")} then true else false end`);
  const marks = rows
    .from("attendance", EVERYTHING)
    .where(sql<boolean>`attendance."sessionId" = sessions.id and sessions.status = 'held'`)
    .select(sql`string_agg(cast("beneficiaryId" as text) || ' ' || attendance.status, ',')`.as("marks"));
  const written = await changed("sessions", within)
    .select(["id", "date", "startTime", "endTime", ...ORIGIN, marks.as("marks")])
    .$castTo<Written>()
    .execute();
  const departed = await changed("tombstones", all(is("entity", "sessions"), within))
    .select(["id", "activityId"])
    .$castTo<Changes["outdated"][number]>()
    .execute();
  return { until, written, outdated: [...written, ...departed] };
}

function addSheet(page: Page, session: Heading, marks: string[]): void {
  const seats = new Map(page.people.map((id, seat) => [id, seat]));
  const packed = marks.map((mark) => {
    const [id, status] = mark.split(" ") as [string, MarkStatus];
    return packMark(seats.get(id) ?? page.people.push(id) - 1, status);
  });
  page.sheets.push(writeSheet(session, packed));
}

/** Brings `pages` up to date in place, adding to them where needed. Returns those that it changed or added. */
export function amend(pages: Page[], { written, outdated }: Changes): Page[] {
  const amended = new Set<Page>();
  const outdatedIds = new Set(outdated.map(({ id }) => id));
  const byActivity = groupBy(pages, ({ activityId }) => activityId);
  for (const page of new Set(outdated.flatMap(({ activityId }) => byActivity[activityId] ?? []))) {
    const current = page.sheets.filter((sheet) => !outdatedIds.has(sessionIdOf(sheet)));
    if (current.length < page.sheets.length) amended.add(page);
    page.sheets = current;
  }

  function pageWithRoom(origin: Origin, seats: number): Page {
    const candidates = byActivity[origin.activityId] ?? [];
    const roomy = candidates
      .filter((page) => ORIGIN.every((field) => page[field] === origin[field]))
      .find(({ people, sheets }) => people.length + seats <= MOST_SEATS && sheets.length < SHEETS_PER_PAGE);
    if (roomy) return roomy;
    const blank = { id: randomUUID(), ...pick(origin, ORIGIN), people: [], sheets: [] };
    byActivity[origin.activityId] = [...candidates, blank];
    pages.push(blank);
    return blank;
  }

  for (const session of written) {
    // A session with more marks than a page has seats takes a line on each of several pages.
    for (const marks of chunk(session.marks?.split(",") ?? [], MOST_SEATS)) {
      const page = pageWithRoom(session, marks.length);
      addSheet(page, session, marks);
      amended.add(page);
    }
  }
  for (const { sheets } of amended) sheets.sort();
  return [...amended];
}
