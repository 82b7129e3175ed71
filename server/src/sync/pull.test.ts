import { inventOrganization } from "@rollbook/core/demo/generate";
import { seededRandom } from "@rollbook/core/demo/random";
import { ENTITY_NAMES } from "@rollbook/core/records/entities";
import { EVERYTHING, related } from "@rollbook/core/records/filter";
import { MemoryOrganization } from "@rollbook/core/store/memory-store";
import { unpackAll } from "@rollbook/core/sync/packed-rows";
import { sortBy } from "es-toolkit";
import { sql as raw } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { openDatabase } from "../database/open";
import { SqlRows } from "../database/sql-rows";
import { createServer } from "../http/server";
import { contentsOf, openDevice } from "../testing/device";
import { loadWithClients } from "../testing/invented";
import { randomEdit } from "../testing/random-edits";
import { DAY, testServer } from "../testing/test-server";
import { windowOn } from "./departures";

const server = testServer();
const SHAPE = { centers: 3, projects: 3, groupsPerCenter: 2, peoplePerGroup: 2, heldSessionsPerGroup: 5 };
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 4) }, (_, index) => index + 1);

/** What a member's device should hold, by the scope evaluated in memory over every stored row. */
async function expectedFor(organization, memberId) {
  const source = new SqlRows(server.database, organization.id);
  const rows = {};
  for (const entity of ENTITY_NAMES)
    rows[entity] = (await source.find(entity, EVERYTHING)).map(({ orgId: _, ...row }) => row);
  const inMemory = new MemoryOrganization(organization, () => server.now, rows);
  const { today } = await inMemory.actorFor(memberId);
  const windowOf = (entity) =>
    entity === "attendance"
      ? related("sessionId", "sessions", "id", windowOn("sessions", today))
      : windowOn(entity, today);
  return contentsOf(await inMemory.openStore(memberId), windowOf);
}

test.each(SEEDS)("after any edits and days, each device holds exactly its member's scope (seed %i)", async (seed) => {
  const random = seededRandom(seed + 500);
  const invented = inventOrganization(SHAPE, seed, server.now);
  const clients = await loadWithClients(server, invented);
  const { admin, ...scoped } = clients;
  const devices = await Promise.all(Object.values(clients).map((client) => openDevice(client)));
  let applied = 0;
  for (let round = 0; round < 20; round++) {
    for (let edits = random.between(1, 6); edits > 0; edits--) {
      const { status } = await randomEdit(
        admin,
        random,
        server.now,
        Object.values(scoped).map(({ member }) => member.id),
      );
      expect(status).toBeLessThan(500);
      if (status === 200) applied++;
    }
    if (random.fraction() < 0.4) await server.travel(server.now + random.between(1, 5) * DAY, admin);
    for (const device of devices.filter(() => random.fraction() < 0.7)) {
      if (random.fraction() < 0.3) await device.restart();
      await device.store.sync();
      expect(device.store.status.connection).toBe("online");
      expect(contentsOf(device.store)).toEqual(
        await expectedFor(invented.organization, device.store.membership.member.id),
      );
    }
  }
  expect(applied).toBeGreaterThan(25);
});

test("a first download that is cut resumes, with edits in between, and misses or doubles nothing", async () => {
  const invented = inventOrganization(
    { ...SHAPE, groupsPerCenter: 20, peoplePerGroup: 30, heldSessionsPerGroup: 4 },
    9001,
    server.now,
  );
  const { admin } = await loadWithClients(server, invented);
  const device = await openDevice(admin);
  await device.storage.clear("copy/");
  await device.restart();
  const random = seededRandom(1);
  let pages = 0;
  while (!device.store.status.complete) {
    device.network = (...request) => {
      device.goOffline();
      pages++;
      return fetch(...request);
    };
    await device.store.sync();
    await device.restart();
    await randomEdit(admin, random, server.now, [admin.member.id]);
  }
  await device.goOnline();
  expect(pages).toBeGreaterThan(1);
  expect(contentsOf(device.store)).toEqual(await expectedFor(invented.organization, admin.member.id));
});

test("a member hears nothing of changes outside their scope, not even ids", async () => {
  const invented = inventOrganization(SHAPE, 9002, server.now);
  const { admin, teacher } = await loadWithClients(server, invented);
  const { cursor } = await teacher.get("sync/pull");
  const elsewhere = (await admin.get("enrollments")).items.find(
    ({ groupId }) => groupId === invented.structure.groups.at(-1).id,
  );
  await admin.ok("PATCH", `beneficiaries/${elsewhere.beneficiaryId}`, { centerId: null });
  await admin.ok("DELETE", `enrollments/${elsewhere.id}`);
  const { rows, removed } = await teacher.get(`sync/pull?cursor=${cursor}`);
  expect({ rows, removed }).toEqual({ rows: {}, removed: {} });
});

test("a cursor that cannot be read gives a snapshot", async () => {
  const { teacher } = await loadWithClients(server, inventOrganization(SHAPE, 9003, server.now));
  expect((await teacher.get("sync/pull?cursor=rubbish")).snapshot).toBe(true);
});

test("a snapshot that is cut leaves the rows that were there in use", async () => {
  const shape = { ...SHAPE, groupsPerCenter: 20, peoplePerGroup: 30, heldSessionsPerGroup: 4 };
  const { admin } = await loadWithClients(server, inventOrganization(shape, 9004, server.now));
  const device = await openDevice(admin);
  const whole = contentsOf(device.store);
  await server.database.sql
    .updateTable("organizations")
    .set({ epoch: crypto.randomUUID() })
    .where("id", "=", admin.orgId)
    .execute();
  device.network = (...request) => {
    device.goOffline();
    return fetch(...request);
  };
  await device.store.sync();
  await device.restart();
  expect(device.store.status.complete).toBe(true);
  expect(contentsOf(device.store)).toEqual(whole);
  await device.goOnline();
  expect(contentsOf(device.store)).toEqual(whole);
  const downloads = (await device.storage.keys("copy/rows/")).map((key) => key.split("/")[2]);
  expect(new Set(downloads).size).toBe(1);
});

test("field case 11: among 20,000 people a teacher is sent their 30, also when the reply is cut halfway", async () => {
  const shape = { centers: 667, projects: 1, groupsPerCenter: 1, peoplePerGroup: 30, heldSessionsPerGroup: 0 };
  const { teacher } = await loadWithClients(server, inventOrganization(shape, 9005, server.now));
  const sent = [];
  const cut = async (...request) => {
    const text = await (await fetch(...request)).text();
    sent.push(...unpackAll(JSON.parse(text).rows).beneficiaries);
    return new Response(text.slice(0, text.length / 2));
  };
  const device = await openDevice(teacher, { network: cut });
  expect([sent.length, device.store.status.complete]).toEqual([30, false]);
  await device.restart();
  await device.goOnline();
  expect(sortBy(device.store.list("beneficiaries"), ["id"])).toEqual(sortBy(sent, ["id"]));
});

test.runIf(process.env.TEST_ENGINE === "postgres")("a write that commits late is never skipped by a pull", async () => {
  const invented = inventOrganization(SHAPE, 9006, server.now);
  const { admin } = await loadWithClients(server, invented);
  const [slow, quick] = invented.structure.centers;
  const device = await openDevice(admin);
  const { sql } = server.database;
  // One process lines its writes up, so it takes a second one to overtake.
  const other = await createServer({ database: await openDatabase(server.location), now: () => server.now });
  onTestFinished(() => other.close());
  const renameQuick = {
    method: "PATCH",
    url: `/orgs/${invented.organization.id}/centers/${quick.id}`,
    headers: { authorization: `Bearer ${admin.session.accessToken}` },
    body: { name: "Quick" },
  };
  let writes;
  // The first write has its version and then waits for this row, while a second one starts and devices pull.
  await sql.transaction().execute(async (blocker) => {
    await blocker.selectFrom("centers").select("id").where("id", "=", slow.id).forUpdate().execute();
    const waitingOnLocks = async () =>
      (
        await raw`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
          sql,
        )
      ).rows.length;
    writes = [admin.ok("PATCH", `centers/${slow.id}`, { name: "Slow" })];
    await vi.waitFor(async () => expect(await waitingOnLocks()).toBe(1), 20_000);
    let done = false;
    writes.push(other.inject(renameQuick).then(() => (done = true)));
    await vi.waitUntil(async () => done || (await waitingOnLocks()) === 2, 20_000);
    await device.store.sync();
  });
  await Promise.all(writes);
  await device.store.sync();
  expect([slow, quick].map(({ id }) => device.store.get("centers", id).name)).toEqual(["Slow", "Quick"]);
});
