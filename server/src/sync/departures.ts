import { scopeOf } from "@rollbook/core/access/scope";
import { addDays, type Day } from "@rollbook/core/calendar/days";
import { type EntityName, fieldsOf } from "@rollbook/core/records/entities";
import { all, atLeast, EVERYTHING, type Filter, not } from "@rollbook/core/records/filter";
import { HISTORY_DAYS, PULLED_ENTITIES } from "@rollbook/core/sync/protocol";
import { isEqual, uniq } from "es-toolkit";
import type { ScopedReader } from "../access/scoped-reader";
import type { Point } from "./cursor";
import { OPENS } from "./tombstones";

/** The part of a scope that a device holds on a given day. */
export function windowOn(entity: EntityName, day: Day): Filter {
  return "date" in fieldsOf(entity) ? atLeast("date", addDays(day, -HISTORY_DAYS)) : EVERYTHING;
}

/** Rows whose place or mask lapsed with the passing of days alone, such as when an enrollment ends. */
async function lapsedIds(reader: ScopedReader, entity: EntityName, from: Day, to: Day): Promise<string[]> {
  const { member, reach } = reader.actor;
  const fullyHeldOn = (day: Day): Filter => all(windowOn(entity, day), scopeOf(member, reach, day)[entity].masked);
  const [before, after] = [fullyHeldOn(from), fullyHeldOn(to)];
  if (isEqual(before, after)) return [];
  const rows = await reader
    .from(entity, all(before, not(after)) as never, "collect")
    .select("id")
    .execute();
  return rows.map(({ id }) => String(id));
}

/**
 * Ids of rows that a device may hold and that may no longer belong there as they are: removed, moved,
 * cut off from the scope or aged out. The pull sends each again if it is still in view, and removes it if not.
 */
export async function findDoubtful(reader: ScopedReader, have: Point, to: Point): Promise<Map<EntityName, string[]>> {
  const doubtful = new Map<EntityName, string[]>();
  const add = (entity: EntityName, ids: string[]): void => {
    if (ids.length > 0) doubtful.set(entity, uniq([...(doubtful.get(entity) ?? []), ...ids]));
  };
  const since = atLeast("version", have.version + 1);
  for (const entity of await reader.entitiesWithTombstones(since)) {
    const tombstones = await reader
      .tombstones(entity, all(since, windowOn(entity, have.day)))
      .selectAll()
      .execute();
    if (PULLED_ENTITIES.some((pulled) => pulled === entity))
      add(
        entity,
        tombstones.map(({ rowId }) => String(rowId)),
      );
    const opened = OPENS[entity];
    if (opened)
      add(
        opened.entity,
        tombstones.map((tombstone) => String(tombstone[opened.field])),
      );
  }
  if (have.day !== to.day)
    for (const entity of PULLED_ENTITIES) add(entity, await lapsedIds(reader, entity, have.day, to.day));
  return doubtful;
}
