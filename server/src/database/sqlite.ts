import { EventEmitter } from "node:events";
import Sqlite from "better-sqlite3";
import { CompiledQuery, Kysely } from "kysely";
import type { Database, Sql } from "./database";
import { sqliteDialect } from "./sqlite-dialect";
import { withStatementCache } from "./sqlite-statements";
import { threadDialect } from "./sqlite-thread-dialect";

const OPTIMIZE = "pragma optimize = 0x10002";
const OPTIMIZE_EVERY_MS = 10 * 60 * 1000;

export function openSqlite(path: string): Database {
  const file = new Sqlite(path);
  file.pragma("journal_mode = WAL");
  file.pragma("synchronous = FULL");
  file.pragma("foreign_keys = ON");
  // 48 MB at most, which keeps a large organization's people and enrollments at hand.
  file.pragma("cache_size = -48000");
  // A statement that changes over 16 pages, as a sheet's does, would keep its undo log in a temporary file.
  file.pragma("temp_store = MEMORY");
  // Every index starts with the organization's id, so without statistics the planner cannot tell them apart.
  file.exec(OPTIMIZE);

  const sql: Sql = new Kysely({
    dialect: sqliteDialect(withStatementCache(file), withStatementCache(new Sqlite(path, { readonly: true }))),
  });
  const reader: Sql = new Kysely({ dialect: threadDialect(path) });
  const changes = new EventEmitter();
  const optimizer = setInterval(() => {
    // Statistics can wait for the next round if the disk is full or busy now.
    sql.executeQuery(CompiledQuery.raw(OPTIMIZE)).catch(() => {});
  }, OPTIMIZE_EVERY_MS).unref();
  return {
    engine: "sqlite",
    sql,
    report: (read) => reader.transaction().execute(read),
    publish: async (organizationId) => void changes.emit("change", organizationId),
    subscribe: (listener) => void changes.on("change", listener),
    analyze: async () => void (await sql.executeQuery(CompiledQuery.raw(OPTIMIZE))),
    async close() {
      clearInterval(optimizer);
      await reader.destroy();
      await sql.destroy();
    },
  };
}
