import { EventEmitter } from "node:events";
import Sqlite from "better-sqlite3";
import { Kysely, SqliteAdapter, SqliteDialect } from "kysely";
import type { Database, Sql } from "./database";
import { withStatementCache } from "./sqlite-statements";
import { threadDialect } from "./sqlite-thread-dialect";

const OPTIMIZE_EVERY_MS = 10 * 60 * 1000;

/** SQLite can roll a migration back, which Kysely does not assume. Half a schema would never open again. */
class AtomicMigrationDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return Object.defineProperty(new SqliteAdapter(), "supportsTransactionalDdl", { value: true });
  }
}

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
  const optimize = (): void => void file.pragma("optimize = 0x10002");
  optimize();

  const sql: Sql = new Kysely({ dialect: new AtomicMigrationDialect({ database: withStatementCache(file) }) });
  const reader: Sql = new Kysely({ dialect: threadDialect(path) });
  const changes = new EventEmitter();
  const optimizer = setInterval(() => {
    // Statistics can wait for the next round if the disk is full or busy now.
    sql
      .connection()
      .execute(async () => optimize())
      .catch(() => {});
  }, OPTIMIZE_EVERY_MS).unref();
  return {
    engine: "sqlite",
    sql,
    report: (read) => reader.transaction().execute(read),
    publish: async (organizationId) => void changes.emit("change", organizationId),
    subscribe: (listener) => void changes.on("change", listener),
    analyze: async () => void file.exec("analyze"),
    async close() {
      clearInterval(optimizer);
      await reader.destroy();
      await sql.destroy();
    },
  };
}
