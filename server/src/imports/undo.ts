import type { Actor } from "@rollbook/core/access/actor";
import { can } from "@rollbook/core/access/permissions";
import type { AuditEntry } from "@rollbook/core/commands/tables";
import type { ImportRecord } from "@rollbook/core/imports/api";
import { Problem } from "@rollbook/core/problems/problem";
import type { Collection } from "@rollbook/core/records/collections";
import { referencesTo } from "@rollbook/core/records/delete-record";
import type { AnyRow, EntityName } from "@rollbook/core/records/entities";
import { ENTITY_NAMES, fieldsOf } from "@rollbook/core/records/entities";
import { all, isIn } from "@rollbook/core/records/filter";
import { isEqual, keyBy } from "es-toolkit";
import type { Caller } from "../access/caller";
import { actorIn } from "../access/caller";
import type { LockedOrganization } from "../commands/write";
import { withOrganizationLocked } from "../commands/write";
import type { ImportRow, Sql } from "../database/database";
import type { Query } from "../database/sql-rows";
import type { Services } from "../services";
import { toImportRecord, writeChanges } from "./apply";
import type { Changes } from "./plan";
import { breathe } from "./plan";

type Entry = { entity: EntityName; entityId: string; action: AuditEntry["action"]; changes: string };

/** What an import makes, each with the rows that it may have made for it and the field by which they name it. */
const OWNED = { beneficiaries: ["enrollments", "beneficiaryId"], staff: ["staffCenters", "staffId"] } as const;

/** Of the rows that the import created, those that anything else now depends on. */
async function usedSince(
  { tables }: LockedOrganization,
  entity: Collection,
  created: AnyRow[],
  removedIds: Set<string>,
): Promise<Set<string>> {
  const ids = created.map(({ id }) => id);
  const used = new Set<string>();
  for (const { entity: other, field } of referencesTo(entity)) {
    for (const row of (await tables.find(other, isIn(field, ids) as never)) as AnyRow[])
      if (!removedIds.has(row.id)) used.add(String(row[field]));
    await breathe();
  }
  return used;
}

function isAsCreated(row: AnyRow, { entity, changes }: Entry): boolean {
  const created = JSON.parse(changes) as Record<string, [null, unknown]>;
  return Object.keys(fieldsOf(entity)).every(
    (field) => field === "updatedAt" || isEqual(row[field], created[field]?.[1] ?? null),
  );
}

/** Puts back each field that still holds what the import wrote. */
function reverted(row: AnyRow, entry: Entry): AnyRow {
  const changes = Object.entries(JSON.parse(entry.changes) as Record<string, [unknown, unknown]>);
  return {
    ...row,
    ...Object.fromEntries(
      changes
        .filter(([field, [, now]]) => field !== "updatedAt" && isEqual(row[field], now))
        .map(([field, [was]]) => [field, was]),
    ),
  };
}

async function planUndo(
  locked: LockedOrganization,
  actor: Actor,
  { kind }: ImportRow,
  entries: Entry[],
): Promise<{ changes: Changes; kept: number }> {
  const [link, ownerField] = OWNED[kind];
  const written = async (entity: EntityName, action: Entry["action"]): Promise<AnyRow[]> => {
    const ids = entries
      .filter((entry) => entry.entity === entity && entry.action === action)
      .map(({ entityId }) => entityId);
    await breathe();
    return (await locked.tables.find(entity, all(isIn("id", ids), actor.scope[entity].writable) as never)) as AnyRow[];
  };
  const entryOf = keyBy(entries, ({ entityId }) => entityId);
  const untouched = (rows: AnyRow[]): AnyRow[] => rows.filter((row) => isAsCreated(row, entryOf[row.id] as Entry));
  const idsOf = (rows: AnyRow[]): Set<string> => new Set(rows.map(({ id }) => id));

  const [people, links] = [untouched(await written(kind, "create")), untouched(await written(link, "create"))];
  const usedPeople = await usedSince(locked, kind, people, idsOf(links));
  const gone = people.filter(({ id }) => !usedPeople.has(id));
  const addedIds = new Set(
    entries.filter(({ entity, action }) => entity === kind && action === "create").map(({ entityId }) => entityId),
  );
  const goneIds = idsOf(gone);
  const goneLinks = links.filter(
    (row) => goneIds.has(String(row[ownerField])) || !addedIds.has(String(row[ownerField])),
  );
  const groups = untouched(await written("groups", "create"));
  const usedGroups = await usedSince(locked, "groups", groups, idsOf(goneLinks));

  const edited = (await written(kind, "update"))
    .filter((row) => !row.deleted)
    .map((before) => ({ before, after: reverted(before, entryOf[before.id] as Entry) }));
  const removal = (before: AnyRow) => ({ before });
  const changes = {
    [kind]: [...gone.map(removal), ...edited],
    [link]: goneLinks.map(removal),
    groups: groups.filter(({ id }) => !usedGroups.has(id)).map(removal),
  };
  return { changes: changes as Changes, kept: addedIds.size - gone.length };
}

/** Takes back what an import did, except where someone has built on it since. */
export function undoImport(services: Services, caller: Caller, id: string): Promise<ImportRecord> {
  return withOrganizationLocked(services, caller, async (locked) => {
    const { sql, tables, organization, now } = locked;
    const actor = await actorIn(tables, organization, caller.userId, now);
    if (!can(actor.member, "imports.browse")) throw new Problem("forbidden");
    const stored = await importsOf(sql, actor).where("id", "=", id).executeTakeFirst();
    if (!stored) throw new Problem("not-found");
    if (toImportRecord(stored).undone) return toImportRecord(stored);

    const audit = sql
      .selectFrom("audit")
      .select(["entity", "entityId", "action", "changes"])
      .where("orgId", "=", caller.orgId);
    const { changes, kept } = await planUndo(
      locked,
      actor,
      stored,
      (await audit.where("id", ">", stored.auditFrom).where("version", "=", stored.version).execute()) as Entry[],
    );
    await writeChanges(tables, changes, ENTITY_NAMES.toReversed());
    // A wrong file must not live on in the history of people who no longer exist.
    const removedIds = (changes[stored.kind] ?? []).flatMap(({ before, after }) => (before && !after ? before.id : []));
    await sql
      .deleteFrom("audit")
      .where(tables.condition("audit", isIn("recordId", removedIds), "probe"))
      .execute();

    const undone = { at: new Date(now).toISOString(), kept };
    const summary = JSON.stringify({ ...JSON.parse(stored.summary), undone });
    await sql.updateTable("imports").set({ summary }).where("orgId", "=", caller.orgId).where("id", "=", id).execute();
    await tables.audit([
      {
        entity: "imports",
        entityId: caller.orgId,
        recordId: id,
        action: "delete",
        changes: { import: { kind: stored.kind, removed: removedIds.length, kept } },
      },
    ]);
    return toImportRecord({ ...stored, summary });
  });
}

/** An Admin has everyone's imports, and anyone else their own. */
export function importsOf(sql: Sql, { organization, member }: Actor): Query<ImportRow> {
  const imports = sql.selectFrom("imports").selectAll().where("orgId", "=", organization.id);
  return (can(member, "history.browse")
    ? imports
    : imports.where("userId", "=", member.userId)) as unknown as Query<ImportRow>;
}
