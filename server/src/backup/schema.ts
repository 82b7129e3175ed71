import Sqlite from "better-sqlite3";
import { sortBy } from "es-toolkit";
import { migrate } from "../database/open";
import { soleConnection } from "../database/sqlite";

export interface TableShape {
  name: string;
  columns: string[];
  key: string[];
  /** The columns that hold bytes. */
  binary: string[];
}

/** Rollbook's tables as of a migration. They are found by running the migrations, so none can be forgotten. */
export async function tablesAsOf(migration: string): Promise<TableShape[]> {
  const model = new Sqlite(":memory:");
  await migrate(soleConnection(model), migration);
  const names = model.prepare<[], string>("select name from sqlite_schema where type = 'table'").pluck().all();
  const shapeOf = (table: string): TableShape => {
    const columns = model.pragma(`table_info("${table}")`) as { name: string; type: string; pk: number }[];
    return {
      name: table,
      columns: columns.map(({ name }) => name),
      key: sortBy(columns, ["pk"]).flatMap(({ name, pk }) => (pk > 0 ? name : [])),
      binary: columns.flatMap(({ name, type }) => (type.toLowerCase() === "blob" ? name : [])),
    };
  };
  const tables = names.filter((name) => !/^(sqlite|kysely)_/.test(name)).map(shapeOf);
  model.close();
  return tables;
}
