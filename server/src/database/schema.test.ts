import { ENTITY_NAMES, fieldsOf } from "@rollbook/core/records/entities";
import { groupBy } from "es-toolkit";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { testServer } from "../testing/test-server";
import { openDatabase } from "./open";
import { keyColumns } from "./rows";

const server = testServer();
const SHARED_TABLES =
  /^(settings|users|signIns|signInAttempts|resetCodes|twoStep|recoveryCodes|downloads|organizations|kysely_|sqlite_)/;

// Each gives one row per column of every index and foreign key, in order.
const CATALOGUE = {
  sqlite: sql`
    select t.name as "table", i.name, case when i."unique" then 'unique' else 'index' end as kind, c.name as "column", c.seqno as position
      from sqlite_schema t, pragma_index_list(t.name) i, pragma_index_info(i.name) c where t.type = 'table'
    union all
    select t.name, t.name || k.id, 'foreign', k."from", k.seq from sqlite_schema t, pragma_foreign_key_list(t.name) k where t.type = 'table'
    order by position`,
  postgres: sql`
    select t.relname as "table", k.name, k.kind, a.attname as "column"
    from (
      select indrelid as owner, indexrelid::text as name, case when indisunique then 'unique' else 'index' end as kind, indkey::int2[] as columns from pg_index
      union all select conrelid, oid::text, 'foreign', conkey from pg_constraint where contype = 'f'
    ) k
    join pg_class t on t.oid = k.owner and t.relnamespace = 'public'::regnamespace
    cross join unnest(k.columns) with ordinality as c(number, position)
    join pg_attribute a on a.attrelid = t.oid and a.attnum = c.number
    order by c.position`,
};

async function keys() {
  const { rows } = await CATALOGUE[server.database.engine].execute(server.database.sql);
  return Object.values(groupBy(rows, ({ name }) => name)).map((parts) => ({
    ...parts[0],
    columns: parts.map(({ column }) => column),
  }));
}

test("every entity has a table whose columns are exactly its classified fields", async () => {
  const tables = await server.database.sql.introspection.getTables();
  for (const entity of ENTITY_NAMES) {
    const columns = tables.find(({ name }) => name === entity).columns.map(({ name }) => name);
    expect(new Set(columns)).toEqual(
      new Set(["orgId", "version", ...keyColumns(entity), ...Object.keys(fieldsOf(entity))]),
    );
  }
});

test("every primary, unique and foreign key begins with the organization's id", async () => {
  const owned = (await keys()).filter(({ table, kind }) => kind !== "index" && !SHARED_TABLES.test(table));
  expect(owned.length).toBeGreaterThan(50);
  expect(owned.filter(({ columns }) => columns[0] !== "orgId")).toEqual([]);
});

test("every reference has a foreign key, and every foreign key an index", async () => {
  const all = await keys();
  const foreign = all.filter(({ kind }) => kind === "foreign");
  for (const entity of ENTITY_NAMES) {
    const references = Object.entries(fieldsOf(entity)).filter(([, field]) => field.references && !field.encoding);
    const tables = entity === "attendance" ? [entity, "attendees"] : [entity];
    const constrained = foreign.filter(({ table }) => tables.includes(table)).map(({ columns }) => columns.at(-1));
    expect(constrained).toEqual(expect.arrayContaining(references.map(([name]) => name)));
  }
  const indexed = (key) =>
    all.some(
      ({ table, kind, columns }) =>
        table === key.table && kind !== "foreign" && key.columns.every((column, n) => columns[n] === column),
    );
  expect(foreign.filter((key) => !indexed(key))).toEqual([]);
});

test("a database that is already migrated opens with its rows", async () => {
  const again = await openDatabase(server.location);
  expect(await again.sql.selectFrom("settings").select("name").execute()).toEqual([{ name: "signingKey" }]);
  await again.close();
});
