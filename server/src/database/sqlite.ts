import { EventEmitter } from "node:events";
import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import type { Connection, Database, Sql } from "./database";
import { sqliteDialect } from "./sqlite-dialect";
import { withStatementCache } from "./sqlite-statements";
import { readerThread } from "./sqlite-threads";

const OPTIMIZE_EVERY_MS = 10 * 60 * 1000;

/** Every index starts with the organization's id, so without statistics the planner cannot tell them apart. */
function optimize(file: Sqlite.Database): void {
  file.pragma("optimize = 0x10002");
  const has = (rows: string): boolean => !!file.prepare(`select 1 from ${rows}`).get();
  // With samples of values, SQLite plans a statement afresh each time that it is run.
  if (has("sqlite_schema where name = 'sqlite_stat4'") && has("sqlite_stat4"))
    file.exec("delete from sqlite_stat4; analyze sqlite_schema");
}

/** For a command that has a file to itself and does one thing at a time. */
export function soleConnection(file: Sqlite.Database): Connection {
  return { engine: "sqlite", sql: new Kysely({ dialect: new SqliteDialect({ database: withStatementCache(file) }) }) };
}

export function openSqlite(path: string): Database {
  const file = new Sqlite(path);
  file.pragma("journal_mode = WAL");
  file.pragma("synchronous = FULL");
  file.pragma("foreign_keys = ON");
  // Otherwise the log stays as large as the largest import made it.
  file.pragma("journal_size_limit = 16000000");
  // 48 MB at most, which keeps a large organization's people and enrollments at hand.
  file.pragma("cache_size = -48000");
  // A statement that changes over 16 pages, as a sheet's does, would keep its undo log in a temporary file.
  file.pragma("temp_store = MEMORY");
  optimize(file);
  // Each commit empties a reader's cache, so the default of 16 MB would be of little use to it.
  const spare = new Sqlite(path, { readonly: true }).exec("pragma cache_size = -2000");

  const sql: Sql = new Kysely({
    dialect: sqliteDialect(withStatementCache(file), withStatementCache(spare)),
  });
  // For whoever has the writer's turn. Kysely's own transaction is slow to line up statements that come together.
  const direct = soleConnection(file).sql;
  const reader = readerThread(path);
  const changes = new EventEmitter();
  const analyze = (): Promise<void> => sql.transaction().execute(async () => optimize(file));
  const optimizer = setInterval(() => {
    // Statistics can wait for the next round if the disk is full or busy now.
    analyze().catch(() => {});
  }, OPTIMIZE_EVERY_MS).unref();
  return {
    engine: "sqlite",
    sql,
    write: (work) => sql.transaction().execute(() => work(direct)),
    report: reader.report,
    publish: async (news) => void changes.emit("change", news),
    subscribe: (listener) => void changes.on("change", listener),
    analyze,
    async close() {
      clearInterval(optimizer);
      await reader.close();
      await sql.destroy();
    },
  };
}
