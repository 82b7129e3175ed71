import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { type RawBuilder, sql } from "kysely";
import type { Database, Sql } from "../database/database";
import { writerThread } from "../database/sqlite-threads";

const DUE = "purgeDue";
const AWAIT_READERS_MS = 2000;

/** Runs on a thread while holding the writer's turn, so reads go on and writes wait. */
function runExclusively<Row>(database: Database, statement: RawBuilder<Row>): Promise<Row | undefined> {
  return database.sql.connection().execute(async (writer) => {
    const [main] = (await sql<{ file: string }>`pragma database_list`.execute(writer)).rows;
    const thread = writerThread(String(main?.file));
    try {
      await sql`pragma busy_timeout = 200`.execute(thread);
      return (await statement.execute(thread)).rows[0];
    } finally {
      await thread.destroy();
    }
  });
}

/** Writes the file afresh and empties its log. `secure_delete` would not do: a page that was split keeps stale copies of its rows. */
async function rebuildSqlite(database: Database, signal: AbortSignal | undefined): Promise<void> {
  await runExclusively(database, sql`vacuum`);
  // A report or a backup that is under way still reads the old pages.
  while ((await runExclusively(database, sql<{ busy: number }>`pragma wal_checkpoint(truncate)`))?.busy)
    await pause(AWAIT_READERS_MS, undefined, { signal });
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
export async function purgeIfDue(database: Database, signal?: AbortSignal): Promise<void> {
  const due = await database.sql.selectFrom("settings").selectAll().where("name", "=", DUE).executeTakeFirst();
  if (!due) return;
  await (database.engine === "sqlite" ? rebuildSqlite(database, signal) : sql`vacuum`.execute(database.sql));
  // An erasure that came meanwhile has changed the value, and stays due.
  await database.sql
    .deleteFrom("settings")
    .where((row) => row.and(due))
    .execute();
}
