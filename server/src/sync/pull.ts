import type { AnyRow, EntityName, Visible } from "@rollbook/core/records/entities";
import { all, atLeast, EVERYTHING, isIn } from "@rollbook/core/records/filter";
import { totalMarks } from "@rollbook/core/sessions/session";
import { CARRIED, PULLED_ENTITIES, type PullReply, type RowsByEntity } from "@rollbook/core/sync/protocol";
import { difference, sumBy, uniqBy } from "es-toolkit";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import type { Connection, OrganizationRow } from "../database/database";
import type { Query } from "../database/sql-rows";
import { type Cursor, decodeCursor, encodeCursor, type Point, scopeKeyOf } from "./cursor";
import { findDoubtful, windowOn } from "./departures";
import { findLatestVersions, type LatestVersions } from "./latest-versions";

/** About this many rows to a page, marks included: small enough to resume on a weak signal and to keep others' requests moving. */
const PAGE_ROWS = 5000;
const SESSIONS_PER_QUERY = 100;

type Pass = NonNullable<Cursor["pass"]>;
type Page = Pick<PullReply, "rows" | "removed">;

export async function withCarried(reader: ScopedReader, rows: RowsByEntity): Promise<RowsByEntity> {
  const whole = { ...rows };
  for (const { entity, by, field } of CARRIED) {
    const carried: AnyRow[] = await reader.find(entity, isIn(field, rows[by]?.map(({ id }) => id) ?? []) as never);
    if (carried.length > 0) whole[entity] = carried;
  }
  return whole;
}

function addRows(page: Page, entity: EntityName, rows: AnyRow[]): void {
  if (rows.length > 0) page.rows[entity] = uniqBy([...rows, ...(page.rows[entity] ?? [])], ({ id }) => id);
}

async function addDepartures(page: Page, reader: ScopedReader, have: Point, to: Point): Promise<void> {
  for (const [entity, ids] of await findDoubtful(reader, have, to)) {
    const remaining: AnyRow[] = await reader.find(entity, all(isIn("id", ids), windowOn(entity, to.day)) as never);
    const gone = difference(
      ids,
      remaining.map(({ id }) => id),
    );
    addRows(page, entity, remaining);
    if (gone.length > 0) page.removed[entity] = gone;
  }
}

/** Fills the page with changed rows, and returns where the next page starts if there is one. */
async function addChanges(
  page: Page,
  reader: ScopedReader,
  have: Point | undefined,
  pass: Pass,
  latest: LatestVersions,
): Promise<Pass | undefined> {
  let room = PAGE_ROWS;
  for (const [index, entity] of PULLED_ENTITIES.entries()) {
    if (index < pass.entity || (latest[entity] ?? 0) <= (have?.version ?? 0)) continue;
    const filter = all(windowOn(entity, pass.to.day), have ? atLeast("version", have.version + 1) : EVERYTHING);
    let after = index === pass.entity ? pass.after : undefined;
    for (let exhausted = false; !exhausted; ) {
      // Each session brings its marks, so few of them fill a page.
      const limit = entity === "sessions" ? SESSIONS_PER_QUERY : room;
      const start = after && sql<boolean>`(version, id) > (${after[0]}, ${after[1]})`;
      const refine = (query: Query): Query =>
        (start ? query.where(start) : query).orderBy("version").orderBy("id").limit(limit);
      const found: AnyRow[] = await reader.find(entity, filter as never, {
        refine,
        relations: have ? "probe" : "collect",
      });
      addRows(page, entity, found);
      room -= found.length + (entity === "sessions" ? sumBy(found as Visible<"sessions">[], totalMarks) : 0);
      const last = found.at(-1);
      after = last && [Number(last.version), last.id];
      exhausted = found.length < limit;
      if (room <= 0 && after) return { to: pass.to, entity: index, after };
    }
  }
  return undefined;
}

/**
 * One page of what changed since a cursor. A pass aims at the version that it started at, so a row that
 * changes between two pages has a higher one and comes again with the next pass.
 */
export async function pull(
  connection: Connection,
  reader: ScopedReader,
  organization: OrganizationRow,
  cursorText: unknown,
): Promise<Omit<PullReply, "stamp">> {
  const { actor } = reader;
  const { epoch, version } = organization;
  const identity = { epoch, scopeKey: scopeKeyOf(actor) };
  const given = decodeCursor(cursorText);
  const valid = given?.epoch === epoch && given.scopeKey === identity.scopeKey && (given.have?.version ?? 0) <= version;
  // Rows only ever lapse as days pass. A day that went back, with a change of time zone, needs a snapshot.
  const cursor = valid && (given.have?.day ?? "") <= actor.today ? given : undefined;
  const have = cursor?.have;
  const pass = cursor?.pass ?? { to: { version, day: actor.today }, entity: 0 };
  const upToDate = have?.version === version && have.day === actor.today && !cursor?.pass;

  const page: Page = { rows: {}, removed: {} };
  if (have && !upToDate && !cursor?.pass) await addDepartures(page, reader, have, pass.to);
  const latest = upToDate ? {} : await findLatestVersions(connection, organization.id);
  const next = await addChanges(page, reader, have, pass, latest);
  return {
    cursor: encodeCursor(next ? { ...identity, ...(have && { have }), pass: next } : { ...identity, have: pass.to }),
    epoch,
    serverTime: actor.now,
    ...(!cursor && { snapshot: true }),
    ...(!upToDate && { membership: { organization: actor.organization, member: actor.member } }),
    removed: page.removed,
    rows: await withCarried(reader, page.rows),
    ...(!next && { completeAt: pass.to.version }),
  };
}
