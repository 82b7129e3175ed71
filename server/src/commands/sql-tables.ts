import type { AuditEntry, Change, RemovedRow, Tables } from "@rollbook/core/commands/tables";
import type { AnyRow, EntityName } from "@rollbook/core/records/entities";
import { all, type Filter, is, isIn, isNothing, not } from "@rollbook/core/records/filter";
import { compact, pickBy } from "es-toolkit";
import type { Kysely } from "kysely";
import { dropAttendees } from "../database/attendee-rows";
import type { Authorship, Connection, StoredRow } from "../database/database";
import { orderedIds } from "../database/ordered-ids";
import { encodeFields, insertRows, keyColumns, upsertRows } from "../database/rows";
import { SqlRows } from "../database/sql-rows";
import { runStatement } from "../database/statement";
import { OPENS, tombstoneOf } from "../sync/tombstones";

export interface Stamp extends Partial<Authorship> {
  orgId: string;
  version: number;
  userId: string;
  at: string;
  /** Gathers the entities that the write changes. */
  changed?: Set<EntityName>;
}

const AUDIT_COLUMNS = [
  "orgId",
  "id",
  "version",
  "userId",
  "approvedBy",
  "at",
  "madeAt",
  "entity",
  "entityId",
  "recordId",
  "action",
  "changes",
];

function byKey(entity: EntityName, row: AnyRow): Filter {
  return all(...keyColumns(entity).map((column) => is(column, String(row[column]))));
}

/** Writes rows within one transaction, and leaves the versions and tombstones that sync needs. */
export class SqlTables extends SqlRows implements Tables {
  constructor(
    connection: Connection,
    private readonly stamp: Stamp,
    private readonly nextAuditId = orderedIds(Date.parse(stamp.at)),
  ) {
    super(connection, stamp.orgId);
  }

  /** The same transaction's tables, for a write that another user made, or made earlier. */
  as(authorship: Authorship): SqlTables {
    return new SqlTables(this.connection, { ...this.stamp, ...authorship }, this.nextAuditId);
  }

  findRemoved(entity: EntityName, filter: Filter): Promise<RemovedRow[]> {
    if (isNothing(filter)) return Promise.resolve([]);
    return this.from("tombstones", all(is("entity", entity), filter))
      .select(["beneficiaryId", "madeAt"])
      .$castTo<RemovedRow>()
      .execute();
  }

  async apply<E extends EntityName>(entity: E, typedChanges: Change<E>[]): Promise<void> {
    const changes = typedChanges as { before?: AnyRow; after?: AnyRow }[];
    if (changes.length === 0) return;
    this.stamp.changed?.add(entity);
    const { sql } = this.connection;
    const { orgId, version, at, madeAt = at } = this.stamp;
    const [{ before, after } = {}] = changes;
    if (changes.length === 1 && before && after) {
      // Naming only the changed columns spares the indexes of the others.
      const changed = pickBy(encodeFields(entity, after), (_, name) => before[name] !== after[name]);
      await this.update(entity, byKey(entity, after), changed);
    } else
      await upsertRows(this.connection, entity, compact(changes.map((change) => change.after)), { orgId, version });

    const removed = compact(changes.map((change) => !change.after && change.before));
    const keys =
      entity === "attendance"
        ? removed.map((mark) => byKey(entity, mark))
        : [
            isIn(
              "id",
              removed.map(({ id }) => id),
            ),
          ];
    for (const key of keys.filter((filter) => !isNothing(filter))) {
      await (sql as unknown as Kysely<Record<string, StoredRow>>)
        .deleteFrom(entity as string)
        .where(this.condition(entity, key, "probe"))
        .execute();
    }
    if (entity === "attendance" && removed.length > 0) await dropAttendees(this.connection, orgId, removed);
    const tombstones = compact(changes.map((change) => tombstoneOf(entity, change.before, change.after)));
    const values = tombstones.map((tombstone) => [orgId, version, madeAt, ...Object.values(tombstone)]);
    await insertRows(
      this.connection,
      "tombstones",
      ["orgId", "version", "madeAt", ...Object.keys(tombstones[0] ?? {})],
      values,
      "on conflict do nothing",
    );

    // A sheet raises its own newcomers' versions, which spares everyone who was on its roll already.
    const opened = entity === "attendance" ? undefined : OPENS[entity];
    if (!opened) return;
    const ids = changes.map((change) => String((change.after ?? change.before)?.[opened.field]));
    await this.update(opened.entity, all(isIn("id", ids), not(is("version", version))), {});
  }

  async audit(entries: AuditEntry[]): Promise<void> {
    const { orgId, version, userId, at, madeAt = at, approvedBy = null } = this.stamp;
    const rows = entries.map(({ entity, entityId, recordId = entityId, action, changes }) => [
      ...[orgId, this.nextAuditId(), version, userId, approvedBy, at, madeAt],
      ...[entity, entityId, recordId, action, JSON.stringify(changes)],
    ]);
    await insertRows(this.connection, "audit", AUDIT_COLUMNS, rows);
  }

  async storePhoto(beneficiaryId: string, jpeg: string | null): Promise<void> {
    const { sql } = this.connection;
    const { orgId } = this;
    await sql.deleteFrom("photos").where("orgId", "=", orgId).where("beneficiaryId", "=", beneficiaryId).execute();
    if (jpeg !== null)
      await sql
        .insertInto("photos")
        .values({ orgId, beneficiaryId, jpeg: Buffer.from(jpeg, "base64") })
        .execute();
  }

  async findPhoto(beneficiaryId: string): Promise<string | undefined> {
    const photos = this.connection.sql.selectFrom("photos").select("jpeg").where("orgId", "=", this.orgId);
    return (await photos.where("beneficiaryId", "=", beneficiaryId).executeTakeFirst())?.jpeg.toString("base64");
  }

  async takeBeneficiaryNumbers(count: number): Promise<number> {
    const { lastBeneficiaryNumber } = await this.connection.sql
      .updateTable("organizations")
      .set((row) => ({ lastBeneficiaryNumber: row("lastBeneficiaryNumber", "+", count) }))
      .where("id", "=", this.orgId)
      .returning("lastBeneficiaryNumber")
      .executeTakeFirstOrThrow();
    return lastBeneficiaryNumber - count + 1;
  }

  private async update(entity: EntityName, filter: Filter, values: StoredRow): Promise<void> {
    const where = this.where(entity, filter, "probe");
    const columns = Object.entries({ ...values, version: this.stamp.version });
    await runStatement(
      this.connection,
      (bind) =>
        `update "${entity}" set ${columns.map(([name, value]) => `"${name}" = ${bind(value)}`)} where ${where(bind)}`,
    );
  }
}
