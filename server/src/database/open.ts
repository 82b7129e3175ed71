import { mkdirSync } from "node:fs";
import { join } from "node:path";
import type { Kysely } from "kysely";
import { Migrator } from "kysely/migration";
import type { Connection, Database, Engine, Sql } from "./database";
import { createSchema } from "./migrations/001-schema";
import { openSqlite } from "./sqlite";

export const SQLITE_FILE = "rollbook.sqlite";

export type DatabaseLocation = { url: string } | { folder: string };

export const MIGRATIONS = new Map<string, (database: Kysely<unknown>, engine: Engine) => Promise<void>>([
  ["001-schema", createSchema],
]);

function migratorOf({ sql, engine }: Connection): Migrator {
  const steps = [...MIGRATIONS].map(([name, run]) => [name, { up: (db: Kysely<unknown>) => run(db, engine) }]);
  return new Migrator({ db: sql, provider: { getMigrations: async () => Object.fromEntries(steps) } });
}

/** Brings the schema up to the named migration, or else to the latest. */
export async function migrate(connection: Connection, target?: string): Promise<void> {
  const migrator = migratorOf(connection);
  const { error } = await (target ? migrator.migrateTo(target) : migrator.migrateToLatest());
  if (error) throw error;
}

/** The last migration that a database has had. Undefined for a new one. */
export async function lastMigration({ sql }: Pick<Connection, "sql">): Promise<string | undefined> {
  const tables = await sql.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === "kysely_migration")) return undefined;
  const last = await sql
    .$extendTables<{ kysely_migration: { name: string } }>()
    .selectFrom("kysely_migration")
    .select("name")
    .orderBy("name", "desc")
    .executeTakeFirst();
  if (last && !MIGRATIONS.has(last.name)) throw new Error("it was made by a newer version of Rollbook");
  return last?.name;
}

/** Leaves the schema as it is. */
export async function connect(location: DatabaseLocation): Promise<Database> {
  if ("url" in location) return (await import("./postgres")).openPostgres(location.url);
  mkdirSync(location.folder, { recursive: true, mode: 0o700 });
  return openSqlite(join(location.folder, SQLITE_FILE));
}

/** `beforeUpgrade` runs if an older version's database is about to be migrated, and can prevent that by failing. */
export async function openDatabase(location: DatabaseLocation, beforeUpgrade?: () => Promise<void>): Promise<Database> {
  const database = await connect(location);
  try {
    const last = await lastMigration(database);
    if (last === [...MIGRATIONS.keys()].at(-1)) return database;
    if (last) await beforeUpgrade?.();
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** One that a server has only started on has none. */
export async function hasUsers(sql: Sql): Promise<boolean> {
  return !!(await sql.selectFrom("users").select("id").limit(1).executeTakeFirst());
}
