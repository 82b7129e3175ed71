import type { Actor } from "@rollbook/core/access/actor";
import { can, requirePermission } from "@rollbook/core/access/permissions";
import type { AuditEntry, Change } from "@rollbook/core/commands/tables";
import { writeAudited } from "@rollbook/core/commands/write-audited";
import type { ImportRecord } from "@rollbook/core/imports/api";
import { Problem } from "@rollbook/core/problems/problem";
import type { Collection } from "@rollbook/core/records/collections";
import { referencesTo } from "@rollbook/core/records/delete-record";
import type { AnyRow, EntityName } from "@rollbook/core/records/entities";
import { fieldsOf } from "@rollbook/core/records/entities";
import { all, atMost, type Filter, is, isIn } from "@rollbook/core/records/filter";
import { isEqual, keyBy } from "es-toolkit";
import type { Caller } from "../access/caller";
import { actorIn } from "../access/caller";
import type { LockedOrganization } from "../commands/write";
import { withOrganizationLocked } from "../commands/write";
import type { ImportRow, Sql } from "../database/database";
import { firstIdAt } from "../database/ordered-ids";
import type { Query } from "../database/sql-rows";
import { inKeyOrder } from "../exports/pages";
import type { Services } from "../services";
import { toImportRecord } from "./apply";
import { findWritable } from "./plan";

type Entry = {
  id: string;
  entity: EntityName;
  entityId: string;
  recordId: string;
  action: AuditEntry["action"];
  changes: string;
};
type Written = { row: AnyRow; entry: Entry };

/** What an import makes, each with the rows that it may have made for it. */
const LINKS = { beneficiaries: "enrollments", staff: "staffCenters" } as const;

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

/** One import's audit entries, taken back a page at a time. */
class Undoing {
  /** Of the people whom the import added. */
  readonly keptIds = new Set<string>();
  removed = 0;

  constructor(
    private readonly locked: LockedOrganization,
    private readonly actor: Actor,
    private readonly stored: ImportRow,
  ) {}

  async run(): Promise<void> {
    const { kind } = this.stored;
    for await (const added of this.pagesOf(kind, "create")) await this.removePeople(added);
    for await (const edits of this.pagesOf(kind, "update")) {
      const edited = (await this.rowsOf(edits)).filter(({ row }) => !row.deleted);
      await this.write(
        kind,
        edited.map(({ row, entry }) => ({ before: row, after: reverted(row, entry) })),
      );
    }
    for await (const links of this.pagesOf(LINKS[kind], "create"))
      await this.remove(LINKS[kind], await this.untouched(links.filter(({ recordId }) => !this.keptIds.has(recordId))));
    for await (const groups of this.pagesOf("groups", "create"))
      await this.remove("groups", await this.unused("groups", await this.untouched(groups), []));
  }

  private async removePeople(added: Entry[]): Promise<void> {
    const { kind } = this.stored;
    const addedIds = added.map(({ entityId }) => entityId);
    const links = await this.untouched(await this.entries(LINKS[kind], "create", isIn("recordId", addedIds)).execute());
    const gone = await this.unused(kind, await this.untouched(added), links);
    const goneIds = new Set(gone.map(({ row }) => row.id));
    await this.remove(
      LINKS[kind],
      links.filter(({ entry }) => goneIds.has(entry.recordId)),
    );
    await this.remove(kind, gone);
    // A wrong file must not live on in the history of people who no longer exist.
    const { sql, tables } = this.locked;
    await sql
      .deleteFrom("audit")
      .where(tables.condition("audit", isIn("recordId", [...goneIds]), "probe"))
      .execute();
    this.removed += gone.length;
    for (const id of addedIds) if (!goneIds.has(id)) this.keptIds.add(id);
  }

  private entries(entity: EntityName, action: Entry["action"], filter: Filter): Query<Entry> {
    const { sql, tables } = this.locked;
    const own = all(is("version", this.stored.version), is("entity", entity), is("action", action), filter);
    return sql
      .selectFrom("audit")
      .select(["id", "entity", "entityId", "recordId", "action", "changes"])
      .where(tables.condition("audit", own, "probe")) as unknown as Query<Entry>;
  }

  private pagesOf(entity: EntityName, action: Entry["action"]): AsyncGenerator<Entry[]> {
    // An entry's id begins with the time of its write.
    const at = Date.parse(this.stored.at);
    const entries = this.entries(entity, action, atMost("id", firstIdAt(at + 1)));
    return inKeyOrder<Entry>(entries, ["id"], { after: [firstIdAt(at)] });
  }

  /** Those that still exist, and that the actor may change. */
  private async rowsOf(entries: Entry[]): Promise<Written[]> {
    if (!entries[0]) return [];
    const entryOf = keyBy(entries, ({ entityId }) => entityId);
    const reach = { source: this.locked.tables, actor: this.actor };
    const rows = (await findWritable(reach, entries[0].entity, isIn("id", Object.keys(entryOf)))) as AnyRow[];
    return rows.map((row) => ({ row, entry: entryOf[row.id] as Entry }));
  }

  private async untouched(entries: Entry[]): Promise<Written[]> {
    return (await this.rowsOf(entries)).filter(({ row, entry }) => isAsCreated(row, entry));
  }

  /** Those that nothing depends on, apart from `ownLinks`. */
  private async unused(entity: Collection, created: Written[], ownLinks: Written[]): Promise<Written[]> {
    const ids = created.map(({ row }) => row.id);
    const linkIds = new Set(ownLinks.map(({ row }) => row.id));
    const used = new Set<unknown>();
    for (const { entity: other, field } of referencesTo(entity)) {
      for (const row of (await this.locked.tables.find(other, isIn(field, ids) as never)) as AnyRow[])
        if (!linkIds.has(row.id)) used.add(row[field]);
    }
    return created.filter(({ row }) => !used.has(row.id));
  }

  private remove(entity: EntityName, rows: Written[]): Promise<void> {
    return this.write(
      entity,
      rows.map(({ row }) => ({ before: row })),
    );
  }

  private write(entity: EntityName, changes: { before: AnyRow; after?: AnyRow }[]): Promise<void> {
    return writeAudited(this.locked.tables, entity, changes as Change<EntityName>[]);
  }
}

/** Takes back what an import did, except where someone has built on it since. */
export function undoImport(services: Services, caller: Caller, id: string): Promise<ImportRecord> {
  return withOrganizationLocked(services, caller, async (locked) => {
    const { sql, tables, organization, now } = locked;
    const actor = await actorIn(tables, organization, caller.userId, now);
    requirePermission(actor.member, "imports.browse");
    const stored = await importsOf(sql, actor).where("id", "=", id).executeTakeFirst();
    if (!stored) throw new Problem("not-found");
    if (toImportRecord(stored).undone) return toImportRecord(stored);

    const undoing = new Undoing(locked, actor, stored);
    await undoing.run();
    const [removed, kept] = [undoing.removed, undoing.keptIds.size];

    const undone = { at: new Date(now).toISOString(), kept };
    const summary = JSON.stringify({ ...JSON.parse(stored.summary), undone });
    await sql.updateTable("imports").set({ summary }).where("orgId", "=", caller.orgId).where("id", "=", id).execute();
    await tables.audit([
      {
        entity: "imports",
        entityId: caller.orgId,
        recordId: id,
        action: "delete",
        changes: { import: { kind: stored.kind, removed, kept } },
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
