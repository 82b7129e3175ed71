import { expect, test } from "vitest";
import { LocalCopy } from "./local-copy";

test("the first of several pages is stored, also once the app has begun to watch the membership", async () => {
  let stored = new Map();
  const storage = {
    async write(changes) {
      stored = structuredClone(changes);
    },
  };
  const membership = { organization: { id: "o" }, member: { id: "m" } };
  const copy = new LocalCopy(storage, stored, membership);
  membership.member = new Proxy(membership.member, {});
  const center = { id: "c", name: "North" };
  copy.take({ snapshot: true, cursor: "first", removed: {}, rows: { centers: [center] } });
  await copy.save();

  const reopened = new LocalCopy(storage, stored, membership);
  reopened.take({ cursor: "last", completeAt: 1, removed: {}, rows: {} });
  expect(reopened.tables.get("centers", "c")).toEqual(center);
});
