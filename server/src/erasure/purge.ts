import { randomUUID } from "node:crypto";
import { Kysely, sql } from "kysely";
import type { Database, Sql } from "../database/database";
import { threadDialect } from "../database/sqlite-thread-dialect";

const DUE = "purgeDue";

/**
 * Writes the file afresh and empties its log. `secure_delete` would not do: a page that was split keeps stale copies of its rows.
 * It runs on a thread while holding the writer's turn, so reads go on and writes wait.
 */
function rebuildSqlite(database: Database): Promise<void> {
  return database.sql.connection().execute(async (writer) => {
    const [main] = (await sql<{ file: string }>`pragma database_list`.execute(writer)).rows;
    const thread = new Kysely({ dialect: threadDialect(String(main?.file), { readonly: false }) });
    try {
      await sql`vacuum`.execute(thread);
      const [checkpoint] = (await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(thread)).rows;
      if (checkpoint?.busy) throw new Error("A long read still needs the log");
    } finally {
      await thread.destroy();
    }
  });
}

/** Call it in the erasure's transaction, so that a crash cannot make the server forget the purge. */
export async function notePurgeDue(transaction: Sql): Promise<void> {
  const value = randomUUID();
  await transaction
    .insertInto("settings")
    .values({ name: DUE, value })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ value }))
    .execute();
}

/** Drops the old versions of erased rows from the database's files. */
export async function purgeIfDue(database: Database): Promise<void> {
  const due = await database.sql.selectFrom("settings").selectAll().where("name", "=", DUE).executeTakeFirst();
  if (!due) return;
  await (database.engine === "sqlite" ? rebuildSqlite(database) : sql`vacuum`.execute(database.sql));
  // An erasure that came meanwhile has changed the value, and stays due.
  await database.sql
    .deleteFrom("settings")
    .where((row) => row.and(due))
    .execute();
}
