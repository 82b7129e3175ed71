import { expect, test } from "vitest";
import { testServer } from "../testing/test-server";
import { WriteQueue } from "./write-queue";

const server = testServer();
const store = (sql, name) => sql.insertInto("settings").values({ name, value: "queued" }).execute();
const stored = async (sql) =>
  (await sql.selectFrom("settings").select("name").where("value", "=", "queued").orderBy("name").execute()).map(
    ({ name }) => name,
  );

test("writes that share a commit fail alone, and are answered only once others can read them", async () => {
  const { sql } = server.database;
  const queue = new WriteQueue(sql);
  const outcomes = await Promise.allSettled([
    queue.add("one", (shared) => store(shared, "a")).then(() => stored(sql)),
    queue.add("one", (shared) => store(shared, "b").then(() => Promise.reject(new Error("Refused")))),
    queue.add("one", (shared) => store(shared, "c").then(() => store(shared, "a"))),
    queue.add("one", (shared) => store(shared, "d").then(() => stored(sql))),
  ]);
  expect(outcomes).toMatchObject([
    { value: ["a", "d"] },
    { reason: { message: "Refused" } },
    { status: "rejected" },
    { value: [] },
  ]);
});
