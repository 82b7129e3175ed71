import { type AnyRow, type EntityName, fieldsOf, joinedId } from "@rollbook/core/records/entities";
import type { Field } from "@rollbook/core/records/field";
import { chunk, difference, flatten, mapValues, partition, union } from "es-toolkit";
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

/** As JSON: what all rows have in common, which is most of each, and then the rest of each row. */
function asRecords(columns: string[], rows: unknown[][]): [common: string, rest: string] {
  const [first = []] = rows;
  const [common, differing] = partition([...columns.keys()], (at) => rows.every((row) => row[at] === first[at]));
  const recordOf = (row: unknown[], positions: number[]): StoredRow => {
    const record: StoredRow = {};
    for (const at of positions) record[columns[at] as string] = row[at];
    return record;
  };
  return [JSON.stringify(recordOf(first, common)), JSON.stringify(rows.map((row) => recordOf(row, differing)))];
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
      // Two parameters for any number of rows, so that the statement is planned once.
      const records = `json_populate_recordset(json_populate_record(null::"${table}", $1), $2)`;
      const statement = `${into} select ${quoted(columns)} from ${records} ${onConflict}`;
      await sql.executeQuery(CompiledQuery.raw(statement, asRecords(columns, part)));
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
