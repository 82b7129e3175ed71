import type { MarkStatus } from "@rollbook/core/records/choices";
import { all, atLeast, atMost, EVERYTHING, type Filter, is } from "@rollbook/core/records/filter";
import { pick, sortBy, union } from "es-toolkit";
import { sql } from "kysely";
import { v7 as orderedId } from "uuid";
import type { Query, SqlRows } from "../../database/sql-rows";
import { type Heading, ORIGIN, type Origin, type Page, sessionIdOf, writeSheet } from "./page";

/** About this many at a time, so that packing them never holds up another request for long. */
const SESSIONS_PER_STEP = 100;
const SHEETS_PER_PAGE = 200;
/** Where other people come each time, a new page begins before most of a line would be empty seats. */
const MOST_SEATS = { anyway: 64, perMark: 4 };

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

const originKey = (origin: Origin): string => ORIGIN.map((field) => origin[field]).join();

function hasRoom({ people, sheets }: Page, marked: string[]): boolean {
  const mostSeats = Math.max(people.length, MOST_SEATS.anyway, marked.length * MOST_SEATS.perMark);
  return sheets.length < SHEETS_PER_PAGE && union(people, marked).length <= mostSeats;
}

/** Brings `pages` up to date in place, adding to them where needed. Returns those that it changed or added. */
export function amend(pages: Page[], { written, outdated }: Changes): Page[] {
  const amended = new Set<Page>();
  const outdatedIds = new Set(outdated.map(({ id }) => id));
  const activityIds = new Set(outdated.map(({ activityId }) => activityId));
  const concerned = pages.filter(({ activityId }) => activityIds.has(activityId));
  for (const page of concerned) {
    const current = page.sheets.filter((sheet) => !outdatedIds.has(sessionIdOf(sheet)));
    if (current.length < page.sheets.length) amended.add(page);
    // Always a new list, which may be added to below.
    page.sheets = current;
  }

  const newest = new Map(sortBy(concerned, ["id"]).map((page) => [originKey(page), page]));
  for (const { marks, ...session } of written) {
    if (!marks) continue;
    const statuses = new Map(marks.split(",").map((mark) => mark.split(" ") as [string, MarkStatus]));
    let page = newest.get(originKey(session));
    if (!page || !hasRoom(page, [...statuses.keys()])) {
      page = { id: orderedId(), ...pick(session, ORIGIN), people: [], sheets: [] };
      newest.set(originKey(session), page);
      pages.push(page);
    }
    page.people = union(page.people, [...statuses.keys()]);
    page.sheets.push(
      writeSheet(
        session,
        page.people.map((id) => statuses.get(id)),
      ),
    );
    amended.add(page);
  }
  for (const { sheets } of amended) sheets.sort();
  return [...amended];
}
