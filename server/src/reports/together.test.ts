import { setTimeout as pause } from "node:timers/promises";
import { Worker } from "node:worker_threads";
import { range } from "es-toolkit";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { testServer } from "../testing/test-server";
import { together } from "./together";

const server = testServer();
const settings = (from) => from.selectFrom("settings").select("name").where("name", "=", "later").execute();

test("reads that are sent together get their own answers, all from one snapshot", async () => {
  const { database } = server;
  const [numbers, seen] = await database.report(async (snapshot) => {
    await settings(snapshot);
    await database.sql.insertInto("settings").values({ name: "later", value: "" }).execute();
    const echo = async (number) => (await sql`select cast(${number} as integer) as n`.execute(snapshot)).rows[0].n;
    return together([together(range(20).map(echo)), settings(snapshot)]);
  });
  expect(numbers).toEqual(range(20));
  expect(seen).toEqual([]);
  expect(await database.report(settings)).toHaveLength(1);
});

test("a report cannot write", async () => {
  const writing = server.database.report((snapshot) => snapshot.deleteFrom("settings").execute());
  await expect(writing).rejects.toThrow(/read.?only/);
});

test("a failed read ends its report with its own error once the others have ended, and the next report is unharmed", async () => {
  const { database } = server;
  let ended = false;
  const later = async (snapshot) => {
    await pause(20);
    await settings(snapshot).finally(() => {
      ended = true;
    });
  };
  const failing = database.report((snapshot) =>
    together([later(snapshot), sql`select * from nowhere`.execute(snapshot)]),
  );
  await expect(failing).rejects.toThrow(/nowhere/);
  expect(ended).toBe(true);
  expect(await database.report((snapshot) => sql`select 1 as n`.execute(snapshot))).toMatchObject({ rows: [{ n: 1 }] });
});

test("when SQLite's reader thread crashes, its report fails with the cause and the next one works", async ({
  skip,
}) => {
  const { database } = server;
  skip(database.engine !== "sqlite");
  const sent = vi.spyOn(Worker.prototype, "postMessage");
  onTestFinished(() => sent.mockRestore());
  const crashing = database.report(async (snapshot) => {
    const thread = sent.mock.contexts.at(-1);
    thread.emit("error", new Error("out of memory"));
    await thread.terminate();
    return settings(snapshot);
  });
  await expect(crashing).rejects.toThrow("out of memory");
  expect((await database.report((snapshot) => sql`select 1 as n`.execute(snapshot))).rows).toEqual([{ n: 1 }]);
});
