import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test } from "vitest";
import { newAdmin } from "../testing/client";
import { testServer } from "../testing/test-server";
import { WriteQueue } from "./write-queue";

const server = testServer();

async function openQueue() {
  const { orgId } = await newAdmin(server.url);
  const queue = new WriteQueue(server.database);
  return {
    add: (sheetId, work) => queue.add(orgId, work, sheetId),
    store: (sql, name) =>
      sql
        .insertInto("settings")
        .values({ name: name + orgId, value: orgId })
        .execute(),
    async stored() {
      const rows = await server.database.sql.selectFrom("settings").select("name").where("value", "=", orgId).execute();
      return rows.map(({ name }) => name[0]).sort();
    },
  };
}

test("only sheets of different sessions share a commit, and nothing overtakes", async () => {
  const { add } = await openQueue();
  const sheetIds = ["a", "b", "a", "c", undefined, undefined, "d", "e"];
  const versions = await Promise.all(sheetIds.map((id) => add(id, async (_, { version }) => version)));
  expect(versions).toEqual([2, 2, 3, 3, 4, 5, 6, 6]);
});

test("a write is answered only once others can read it", async () => {
  const { add, store, stored } = await openQueue();
  const [seen] = await Promise.all(["a", "b"].map((id) => add(id, (sql) => store(sql, id)).then(stored)));
  expect(seen).toEqual(["a", "b"]);
});

test("writes that wait together fail alone, and leave nothing behind", async () => {
  const { add, store, stored } = await openQueue();
  const outcomes = await Promise.allSettled([
    add("a", (sql) => store(sql, "a")),
    add("b", (sql) => store(sql, "b").then(() => Promise.reject(new Error("Refused")))),
    add("c", (sql) => store(sql, "c").then(() => store(sql, "a"))),
    add("d", async (sql) => {
      for (const name of "defg") await store(sql, name);
    }),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "rejected", "fulfilled"]);
  expect(outcomes[1].reason.message).toBe("Refused");
  expect(await stored()).toEqual([..."adefg"]);
});

test("long work gives way to a write, but not for ever", async () => {
  const { orgId } = await newAdmin(server.url);
  const queue = new WriteQueue(server.database);
  const threeTurns = () => nextTurn().then(nextTurn).then(nextTurn);
  const first = (giving) => Promise.race([giving.then(() => "work"), threeTurns().then(() => "others")]);
  expect(await first(queue.giveWay())).toBe("work");

  let finish;
  const held = new Promise((resolve) => {
    finish = resolve;
  });
  const writing = queue.add(orgId, () => held);
  const giving = queue.giveWay();
  expect(await first(giving)).toBe("others");
  await giving;
  finish();
  await writing;
});
