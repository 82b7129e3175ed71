import { type AnyRow, type EntityName, fieldsOf, joinedId } from "@rollbook/core/records/entities";
import { chunk } from "es-toolkit";
import { toParameter } from "./compile-filter";
import type { Sql, StoredRow } from "./database";

/** Below SQLite's limit of 32,766 parameters, for the widest table. */
const ROWS_PER_STATEMENT = 500;

/** A mark's id is not stored, because it only repeats these two columns a million times. */
export function keyColumns(entity: EntityName): string[] {
  return entity === "attendance" ? ["sessionId", "beneficiaryId"] : ["id"];
}

export function encodeFields(entity: EntityName, row: AnyRow): StoredRow {
  const stored: StoredRow = {};
  for (const [name, field] of Object.entries(fieldsOf(entity))) {
    stored[name] = field.encoding === "json" ? JSON.stringify(row[name]) : toParameter(row[name]);
  }
  return stored;
}

/** Decodes in place, since the driver's rows belong to nobody else. */
export function decodeRows(entity: EntityName, rows: StoredRow[]): AnyRow[] {
  const encoded = Object.entries(fieldsOf(entity)).filter(([, field]) => field.encoding);
  for (const row of rows) {
    row.id ??= joinedId(...keyColumns(entity).map((column) => String(row[column])));
    for (const [name, { encoding }] of encoded) {
      row[name] = encoding === "json" ? JSON.parse(String(row[name])) : Boolean(row[name]);
    }
  }
  return rows as AnyRow[];
}

export async function upsertRows(
  sql: Sql,
  entity: EntityName,
  rows: AnyRow[],
  stamp: { orgId: string; version: number },
): Promise<void> {
  const key = keyColumns(entity);
  const replaced = ["version", ...Object.keys(fieldsOf(entity))].filter((column) => !key.includes(column));
  for (const part of chunk(rows, ROWS_PER_STATEMENT)) {
    await sql
      .insertInto(entity)
      .values(part.map((row) => Object.assign(encodeFields(entity, row), stamp, key.includes("id") && { id: row.id })))
      .onConflict((conflict) =>
        conflict
          .columns(["orgId", ...key])
          .doUpdateSet(({ ref }) => Object.fromEntries(replaced.map((column) => [column, ref(`excluded.${column}`)]))),
      )
      .execute();
  }
}
