import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { inventOrganization } from "@rollbook/core/demo/generate";
import { mapValues, omit, once, range, sumBy } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { openOrExplain } from "../cli/open-database";
import { defineTable } from "../database/migrations/define-table";
import { MIGRATIONS, openDatabase } from "../database/open";
import { loadInvented } from "../demo/load";
import { newFolder } from "../testing/command";
import { scratchDatabase } from "../testing/scratch-database";
import { backUp } from "./back-up";
import { checkBackup } from "./check";
import { keptFiles } from "./folder";
import { restore } from "./restore";

const SHAPE = { centers: 2, projects: 2, groupsPerCenter: 2, peoplePerGroup: 20, heldSessionsPerGroup: 12 };

async function newLocation() {
  const { location, remove } = await scratchDatabase(
    process.env.TEST_ENGINE === "postgres" ? process.env.TEST_DATABASE_URL : undefined,
  );
  onTestFinished(remove);
  return location;
}

async function opened(location, open = openDatabase) {
  const database = await open(location);
  const close = once(database.close);
  onTestFinished(close);
  return { ...database, close };
}

async function inventedSource() {
  const location = await newLocation();
  const database = await opened(location);
  await loadInvented(database, inventOrganization(SHAPE, 1, Date.now()));
  return { location, database, file: { path: join(newFolder(), "all.backup") } };
}

async function restored(file) {
  const location = await newLocation();
  await restore(location, await checkBackup(file), { skipCodes: 0 });
  return opened(location);
}

async function everyTable({ sql }) {
  const tables = {};
  for (const { name } of await sql.introspection.getTables())
    tables[name] = await sql.selectFrom(name).selectAll().execute();
  return mapValues(tables, (rows) => rows.map((row) => JSON.stringify(omit(row, ["epoch"]))).sort());
}

test("a table that a later version adds is backed up too, and older backups still restore", async () => {
  const { location, database, file } = await inventedSource();
  const before = await everyTable(database);
  await backUp(location, file);

  const scans = { columns: { id: "integer", image: "bytes?", checked: "boolean" }, key: ["id"] };
  MIGRATIONS.set("002-scans", (sql, engine) => defineTable(sql, engine, "scans", scans));
  onTestFinished(() => void MIGRATIONS.delete("002-scans"));
  const upgraded = await opened(location, openOrExplain);
  const automatic = location.folder ? keptFiles(location.folder) : [];
  expect(automatic).toMatchObject(location.folder ? [{ kind: "before-upgrade.backup" }] : []);
  for (const older of [file, ...automatic])
    expect(await everyTable(await restored(older))).toEqual({ ...before, scans: [] });

  const rows = range(600).map((id) => ({
    id,
    image: id % 2 ? Buffer.alloc(id < 590 ? 3 : 400_000, id) : null,
    checked: id % 2,
  }));
  await upgraded.sql.insertInto("scans").values(rows).execute();
  await backUp(location, file);
  expect(await everyTable(await restored(file))).toEqual(await everyTable(upgraded));

  MIGRATIONS.delete("002-scans");
  await expect(checkBackup(file)).rejects.toThrow("needs a newer version");
  await expect(openDatabase(location)).rejects.toThrow("made by a newer version");
});

test("a backup shows one moment, whatever is written meanwhile", async () => {
  const { location, database, file } = await inventedSource();
  const sessions = await database.sql.selectFrom("sessions").select("id").where("present", ">", 0).execute();
  const backingUp = backUp(location, file);
  for (const { id } of sessions) {
    await database.sql.transaction().execute(async (sql) => {
      await sql.deleteFrom("attendance").where("sessionId", "=", id).execute();
      await sql.updateTable("sessions").set({ present: 0 }).where("id", "=", id).execute();
    });
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
  await backingUp;

  const { sql } = await restored(file);
  const counted = sumBy(await sql.selectFrom("sessions").select("present").execute(), ({ present }) => present);
  expect(counted).toBeGreaterThan(0);
  expect(await sql.selectFrom("attendance").select("status").where("status", "=", "present").execute()).toHaveLength(
    counted,
  );
});

test("a restore that fails at its very end leaves the data that it was to replace", async () => {
  const { location, database, file } = await inventedSource();
  await backUp(location, file);
  const before = await everyTable(database);
  await database.close();
  const text = String(gunzipSync(readFileSync(file.path)));
  writeFileSync(file.path, gzipSync(text.replace(/(?<="table":"centers","rows":\[\[")[^"]+/, crypto.randomUUID())));

  await expect(restore(location, await checkBackup(file), { replace: true })).rejects.toThrow(
    /refers to a missing|foreign key/,
  );
  if (location.folder) expect(readdirSync(location.folder)).toEqual(["rollbook.sqlite"]);
  expect(await everyTable(await opened(location))).toEqual(before);
});
