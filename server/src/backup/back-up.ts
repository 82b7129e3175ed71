import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { clamp } from "es-toolkit";
import type { Connection, StoredRow } from "../database/database";
import { connect, type DatabaseLocation, lastMigration, SQLITE_FILE } from "../database/open";
import { soleConnection } from "../database/sqlite";
import { runStatement } from "../database/statement";
import { type BackupFile, FORMAT, type Line, writeLines } from "./file";
import { type TableShape, tablesAsOf } from "./schema";

/** A page's rows are counted to make about this much text, since a photo is hundreds of times the size of a mark. */
const PAGE_LENGTH = 100_000;
const MAX_PAGE_ROWS = 250;
/** These open the live server, and may have ended by the time of a restore. Every other table's rows are kept. */
const PASSING_TABLES = ["signIns", "signInAttempts", "resetCodes", "downloads"];

function toLine(line: Line): string {
  return `${JSON.stringify(line)}\n`;
}

function toPortable(value: unknown): unknown {
  if (typeof value === "boolean") return Number(value);
  return Buffer.isBuffer(value) ? value.toString("base64") : value;
}

function readPage(snapshot: Connection, table: TableShape, limit: number, after?: StoredRow): Promise<StoredRow[]> {
  const key = table.key.map((column) => `"${column}"`);
  return runStatement(snapshot, (bind) => {
    const rest = after ? `where (${key}) > (${table.key.map((column) => bind(after[column]))})` : "";
    return `select * from "${table.name}" ${rest} order by ${key} limit ${bind(limit)}`;
  });
}

async function* linesOf(snapshot: Connection, madeAt: string, migration: string): AsyncGenerator<string> {
  const shapes = await tablesAsOf(migration);
  const tables = Object.fromEntries(shapes.map(({ name, columns }) => [name, columns]));
  yield toLine({ format: FORMAT, madeAt, migration, tables });
  let totalRows = 0;
  for (const table of shapes.filter(({ name }) => !PASSING_TABLES.includes(name))) {
    let page = await readPage(snapshot, table, 1);
    while (page.length > 0) {
      const rows = page.map((row) => table.columns.map((column) => toPortable(row[column])));
      const line = toLine({ table: table.name, rows });
      // A run of large rows after small ones would otherwise make a line that is too long to read back.
      if (line.length < 10 * PAGE_LENGTH) yield line;
      else for (const row of rows) yield toLine({ table: table.name, rows: [row] });
      totalRows += rows.length;
      const fitting = Math.floor((rows.length * PAGE_LENGTH) / line.length);
      page = await readPage(snapshot, table, clamp(fitting, 1, MAX_PAGE_ROWS), page.at(-1));
    }
  }
  yield toLine({ totalRows });
}

/** Only reads, so it holds up no server and works on a full disk. */
async function onSnapshot(location: DatabaseLocation, read: (snapshot: Connection) => Promise<void>): Promise<void> {
  if ("url" in location) {
    const database = await connect(location);
    return database.report((sql) => read({ engine: "postgres", sql })).finally(database.close);
  }
  const file = new Sqlite(join(location.folder, SQLITE_FILE), { readonly: true });
  return read(soleConnection(file.exec("begin"))).finally(() => file.close());
}

/** Writes the whole database as it is at one moment. */
export function backUp(location: DatabaseLocation, file: BackupFile): Promise<void> {
  const madeAt = new Date().toISOString();
  return onSnapshot(location, async (snapshot) => {
    const migration = await lastMigration(snapshot);
    if (!migration) throw new Error("the database holds no Rollbook data");
    await writeLines(file, linesOf(snapshot, madeAt, migration));
  });
}
