import { type Kysely, sql } from "kysely";
import type { Engine } from "../database";

type ColumnType = "uuid" | "text" | "integer" | "bigint" | "boolean" | "bytes";

export interface TableDefinition {
  /** A trailing "?" allows null. */
  columns: Record<string, ColumnType | `${ColumnType}?`>;
  key: string[];
  /** Each gets an index as well, unless the key or one of `indexes` already starts with it. */
  references?: { columns: string[]; table: string; theirs: string[] }[];
  unique?: string[][];
  indexes?: string[][];
}

const SQL_TYPES: Record<Engine, Record<ColumnType, string>> = {
  sqlite: { uuid: "text", text: "text", integer: "integer", bigint: "integer", boolean: "integer", bytes: "blob" },
  // The "C" collation orders text by its bytes, as SQLite does.
  postgres: {
    uuid: "uuid",
    text: 'text collate "C"',
    integer: "integer",
    bigint: "bigint",
    boolean: "boolean",
    bytes: "bytea",
  },
};

export async function defineTable(
  database: Kysely<unknown>,
  engine: Engine,
  name: string,
  definition: TableDefinition,
): Promise<void> {
  const { columns, key, references = [], unique = [], indexes = [] } = definition;
  let table = database.schema.createTable(name).addPrimaryKeyConstraint(`${name}_key`, key as never[]);
  for (const [column, declared] of Object.entries(columns)) {
    const type = sql.raw(SQL_TYPES[engine][declared.replace("?", "") as ColumnType]);
    table = table.addColumn(column, type, (builder) => (declared.endsWith("?") ? builder : builder.notNull()));
  }
  for (const { columns: ours, table: target, theirs } of references) {
    table = table.addForeignKeyConstraint(`${name}_${ours.at(-1)}_reference`, ours as never[], target, theirs);
  }
  // Rows are stored in key order, so that a sheet's marks share a page. SQLite advises against that for large rows.
  const storage = Object.values(columns).includes("bytes") ? sql`strict` : sql`strict, without rowid`;
  await (engine === "sqlite" ? table.modifyEnd(storage) : table).execute();

  const declared = [key, ...unique, ...indexes];
  const unindexed = references
    .map((reference) => reference.columns)
    .filter((ours) => !declared.some((index) => ours.every((column, position) => index[position] === column)));
  for (const index of [...unique, ...indexes, ...unindexed]) {
    const builder = database.schema
      .createIndex(`${name}_by_${index.find((column) => column !== "orgId")}`)
      .on(name)
      .columns(index);
    await (unique.includes(index) ? builder.unique() : builder).execute();
  }
}
