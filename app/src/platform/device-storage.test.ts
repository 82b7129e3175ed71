import { Queue } from "@rollbook/core/sync/queue";
import { deleteItemAsync, getItemAsync } from "expo-secure-store";
import { files } from "expo-sqlite";
import { openStorage } from "./device-storage";
import { createTokenVault } from "./token-vault";

test("writes are all or none, and outlive the connection", async () => {
  const storage = await openStorage("atomic");
  await storage.write(
    new Map([
      ["copy/a", { name: "ليلى" }],
      ["queue/b", 2],
      ["queue/c", 3],
    ]),
  );
  await expect(
    storage.write(
      new Map([
        ["queue/b", undefined],
        ["unstorable", 1n],
      ]),
    ),
  ).rejects.toThrow();
  await Promise.all([storage.write(new Map([["queue/c", undefined]])), storage.write(new Map([["copy/d", 4]]))]);
  await storage.close();
  const reopened = await openStorage("atomic");
  expect(Object.fromEntries(await reopened.load(""))).toEqual({
    "copy/a": { name: "ليلى" },
    "copy/d": 4,
    "queue/b": 2,
  });
  expect([await reopened.keys("copy/"), await reopened.get("queue/b"), await reopened.get("none")]).toEqual([
    ["copy/a", "copy/d"],
    2,
    undefined,
  ]);
  await reopened.clear("copy/");
  expect([...(await reopened.load("")).keys()]).toEqual(["queue/b"]);
});

test("each database is given its own lasting key from the secure store, before any other statement", async () => {
  for (const name of ["first", "first", "second"]) await openStorage(name);
  const [first, second] = [await getItemAsync("first.key"), await getItemAsync("second.key")];
  expect(first).toMatch(/^[\da-f]{64}$/);
  expect(second).not.toBe(first);
  expect(files.get("first.db").scripts.map((script) => script.trim().split(";")[0])).toEqual(
    Array(2).fill(`pragma key = "x'${first}'"`),
  );
});

test("tokens are given back only for the server that issued them", async () => {
  const tokens = { accessToken: "a", refreshToken: "r", user: { id: "u" } };
  await createTokenVault("https://one.example").save(tokens);
  expect(await createTokenVault("https://two.example").load()).toBeUndefined();
  expect(await createTokenVault("https://one.example").load()).toEqual(tokens);
});

test("a database whose key is gone starts over, and its queue reports the loss", async () => {
  await (await openStorage("restored")).write(new Map([["copy/a", 1]]));
  expect((await Queue.load(await openStorage("restored"))).damagedKeys.size).toBe(0);
  await deleteItemAsync("restored.key");
  const storage = await openStorage("restored");
  expect([await storage.keys("copy/"), (await Queue.load(storage)).damagedKeys.size]).toEqual([[], 1]);
});

test("one damaged entry does not keep the others from loading", async () => {
  const storage = await openStorage("damaged");
  await storage.write(new Map([["queue/good", 1]]));
  files.get("damaged.db").database.exec(`insert into entries values ('queue/bad', '{"cut')`);
  expect(Object.fromEntries(await storage.load("queue/"))).toEqual({ "queue/good": 1, "queue/bad": null });
});

test.each([
  ["the copy", "copy/", ["queue/a", "queue/b"]],
  ["a queued write", "queue/b", ["queue/a", "queue/lost"]],
])(
  "a damaged page under %s costs only what was on it, and a loss of work is reported",
  async (name, damagedKey, left) => {
    const storage = await openStorage(name.replaceAll(" ", "-"));
    await storage.write(
      new Map([
        ["copy/rows", 1],
        ["queue/a", 2],
        ["queue/b", 3],
      ]),
    );
    files.get(`${name.replaceAll(" ", "-")}.db`).failsOn = (text, [first]) =>
      text.includes("value") && ["copy/", damagedKey].includes(first);
    expect((await storage.load("copy/")).size).toBe(0);
    expect(await storage.keys("queue/")).toEqual(left);
  },
);
