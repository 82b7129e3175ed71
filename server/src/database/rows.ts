import { type AnyRow, type EntityName, fieldsOf, joinedId } from "@rollbook/core/records/entities";
import type { Field } from "@rollbook/core/records/field";
import { chunk, difference, flatten, mapValues, union, zipObject } from "es-toolkit";
import { CompiledQuery } from "kysely";
import { addAttendees } from "./attendee-rows";
import { toParameter } from "./compile-filter";
import type { Connection, StoredRow } from "./database";

/** SQLite keeps a prepared statement for each number of rows, and one of 500 rows takes megabytes. */
const ROWS_PER_STATEMENT = { sqlite: 50, postgres: 500 };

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
  const encoded = Object.entries(fieldsOf(entity)).filter(
    ([name, { encoding }]) => encoding && name in (rows[0] ?? {}),
  );
  for (const row of rows) {
    row.id ??= joinedId(...keyColumns(entity).map((column) => String(row[column])));
    for (const [name, { encoding }] of encoded) {
      row[name] = encoding === "json" ? JSON.parse(String(row[name])) : Boolean(row[name]);
    }
  }
  return rows as AnyRow[];
}

function quoted(names: string[]): string {
  return names.map((name) => `"${name}"`).join(", ");
}

/** Written as text, because the query builder takes longer over many rows than the database does. */
export async function insertRows(
  { engine, sql }: Connection,
  table: string,
  columns: string[],
  rows: unknown[][],
  onConflict = "",
): Promise<void> {
  const into = `insert into "${table}" (${quoted(columns)})`;
  for (const part of chunk(rows, ROWS_PER_STATEMENT[engine])) {
    if (engine === "postgres") {
      // One parameter for any number of rows, so that the statement is planned once.
      const source = `select ${quoted(columns)} from json_populate_recordset(null::"${table}", $1)`;
      const records = JSON.stringify(part.map((row) => zipObject(columns, row)));
      await sql.executeQuery(CompiledQuery.raw(`${into} ${source} ${onConflict}`, [records]));
    } else {
      const places = Array(part.length).fill(`(${columns.map(() => "?")})`);
      await sql.executeQuery(CompiledQuery.raw(`${into} values ${places} ${onConflict}`, flatten(part)));
    }
  }
}

export async function upsertRows(
  connection: Connection,
  entity: EntityName,
  rows: AnyRow[],
  { orgId, version }: { orgId: string; version: number },
): Promise<void> {
  const fields = fieldsOf(entity);
  const key = keyColumns(entity);
  const own = union(key, Object.keys(fields));
  const replaced = ["version", ...difference(own, key)].map((name) => `"${name}" = excluded."${name}"`);
  await insertRows(
    connection,
    entity,
    ["orgId", "version", ...own],
    rows.map((row) => [orgId, version, ...own.map((name) => encode(fields[name], row[name]))]),
    `on conflict (${quoted(["orgId", ...key])}) do update set ${replaced.join(", ")}`,
  );
  if (entity === "attendance" && rows.length > 0) await addAttendees(connection, orgId, rows);
}
