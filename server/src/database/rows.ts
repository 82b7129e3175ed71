import { type AnyRow, type EntityName, fieldsOf, joinedId } from "@rollbook/core/records/entities";
import type { Field } from "@rollbook/core/records/field";
import { chunk, difference, mapValues, range, union } from "es-toolkit";
import { CompiledQuery } from "kysely";
import { toParameter } from "./compile-filter";
import type { Connection, Engine, StoredRow } from "./database";

/** Below SQLite's limit of 32,766 parameters, for the widest table. */
const ROWS_PER_STATEMENT = 500;

/** A mark's id is not stored, because it only repeats these two columns a million times. */
export function keyColumns(entity: EntityName): string[] {
  return entity === "attendance" ? ["sessionId", "beneficiaryId"] : ["id"];
}

function encode(field: Field | undefined, value: unknown): unknown {
  return field?.encoding === "json" ? JSON.stringify(value) : toParameter(value);
}

export function encodeFields(entity: EntityName, row: AnyRow): StoredRow {
  return mapValues(fieldsOf(entity), (field, name) => encode(field, row[name]));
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

/** Written as text, because the query builder takes longer over many rows than the database does. */
function upsertStatement(engine: Engine, entity: EntityName, columns: string[], rowCount: number): string {
  const key = ["orgId", ...keyColumns(entity)];
  const list = (names: string[]): string => names.map((name) => `"${name}"`).join(", ");
  const placeholder = (index: number): string => (engine === "postgres" ? `$${index + 1}` : "?");
  const rows = range(rowCount).map((row) => columns.map((_, column) => placeholder(row * columns.length + column)));
  const replaced = difference(columns, key).map((name) => `"${name}" = excluded."${name}"`);
  return `insert into "${entity}" (${list(columns)}) values (${rows.join("), (")})
    on conflict (${list(key)}) do update set ${replaced.join(", ")}`;
}

export async function upsertRows(
  { engine, sql }: Connection,
  entity: EntityName,
  rows: AnyRow[],
  { orgId, version }: { orgId: string; version: number },
): Promise<void> {
  const fields = fieldsOf(entity);
  const own = union(keyColumns(entity), Object.keys(fields));
  for (const part of chunk(rows, ROWS_PER_STATEMENT)) {
    const parameters: unknown[] = [];
    for (const row of part) parameters.push(orgId, version, ...own.map((name) => encode(fields[name], row[name])));
    const statement = upsertStatement(engine, entity, ["orgId", "version", ...own], part.length);
    await sql.executeQuery(CompiledQuery.raw(statement, parameters));
  }
}
