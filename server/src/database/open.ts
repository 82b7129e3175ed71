import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { type Migration, Migrator } from "kysely/migration";
import type { Database } from "./database";
import { createSchema } from "./migrations/001-schema";
import { openSqlite } from "./sqlite";

export const SQLITE_FILE = "rollbook.sqlite";

export type DatabaseLocation = { url: string } | { folder: string };

async function migrate({ sql, engine }: Database): Promise<void> {
  const migrations: Record<string, Migration> = {
    "001-schema": { up: (database) => createSchema(database, engine) },
  };
  const { error } = await new Migrator({
    db: sql,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}

async function connect(location: DatabaseLocation): Promise<Database> {
  if ("url" in location) return (await import("./postgres")).openPostgres(location.url);
  mkdirSync(location.folder, { recursive: true, mode: 0o700 });
  return openSqlite(join(location.folder, SQLITE_FILE));
}

export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const database = await connect(location);
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
