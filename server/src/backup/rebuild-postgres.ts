import { sql as raw } from "kysely";
import type { Connection, Sql } from "../database/database";
import { connect, lastMigration } from "../database/open";
import { tablesAsOf } from "./schema";
import { findExisting, holdsData, inUse, type Rebuild } from "./target";

const WHERE = "The database in DATABASE_URL";

/** Each Rollbook process connects under a name of its own. */
async function hasOtherProcesses(sql: Sql): Promise<boolean> {
  const { rows } = await raw`
    select 1 from pg_stat_activity where datname = current_database()
    and application_name like 'rollbook %' and application_name <> current_setting('application_name')`.execute(sql);
  return rows.length > 0;
}

/** Any other table in the database is the operator's, and stays as it is. */
async function ownTables(sql: Sql): Promise<string[]> {
  const migration = await lastMigration({ sql });
  return migration ? (await tablesAsOf(migration)).map(({ name }) => name) : [];
}

/** Adding a foreign key checks all rows in one join, which is many times faster than a check for each row. */
async function withoutForeignKeys(sql: Sql, load: () => Promise<void>): Promise<void> {
  const { rows: keys } = await raw<{ table: string; name: string; definition: string }>`
    select relname as "table", conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and pg_table_is_visible(conrelid) and relname = any(${await ownTables(sql)})`.execute(sql);
  for (const { table, name } of keys) await sql.schema.alterTable(table).dropConstraint(name).execute();
  await load();
  for (const { table, name, definition } of keys) {
    await raw`alter table ${raw.id(table)} add constraint ${raw.id(name)} ${raw.raw(definition)}`.execute(sql);
  }
}

/** Rebuilds the database in one transaction. */
export async function rebuildPostgres(location: { url: string }, rebuild: Rebuild): Promise<undefined> {
  const database = await connect(location);
  try {
    await database.sql.transaction().execute(async (sql) => {
      const connection: Connection = { engine: "postgres", sql };
      const existing = await findExisting(connection);
      if (existing && !rebuild.replace) throw holdsData(WHERE);
      if (await hasOtherProcesses(sql)) throw inUse(WHERE);
      for (const table of [...(await ownTables(sql)), "kysely_migration"])
        await sql.schema.dropTable(table).ifExists().cascade().execute();
      await rebuild.createSchema(connection);
      await withoutForeignKeys(sql, async () => {
        await rebuild.loadRows(connection);
        await raw`analyze`.execute(sql);
      });
      await rebuild.finish(connection, existing ?? []);
    });
  } finally {
    await database.close();
  }
}
