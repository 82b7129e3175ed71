import { randomUUID } from "node:crypto";
import { is } from "@rollbook/core/records/filter";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { refusal } from "../testing/client";
import { openDevice } from "../testing/device";
import { marks, school, statusesOn } from "../testing/school";
import { DAY, MINUTE, TODAY, testServer } from "../testing/test-server";

const server = testServer();
// Devices' clocks start at the server's. `pass` moves both.
beforeEach(() => vi.useFakeTimers({ toFake: ["Date"], now: server.now }));
afterEach(() => vi.useRealTimers());

function pass(ms) {
  server.now += ms;
  vi.setSystemTime(Date.now() + ms);
}

async function classroom() {
  const site = await school(server.url);
  const phone = async (values = { role: "teacher", groupIds: [site.group.id] }) => {
    const device = await openDevice(await site.admin.invite(values));
    device.goOffline();
    return device;
  };
  const mark = ({ store }, records, sessionId = site.session.id) =>
    store.run("attendance.save", { sessionId, records });
  return { ...site, phone, mark };
}

test("a sheet saved offline survives a restart and arrives later", async () => {
  const { admin, session, people, phone, mark } = await classroom();
  const device = await phone();
  await mark(device, marks(people, "absent", "present"));
  await device.restart();
  await device.store.sync();
  expect(device.store.status).toMatchObject({ connection: "offline", waiting: [{ name: "attendance.save" }] });
  expect(device.store.get("sessions", session.id)).toMatchObject({ status: "held", absent: 1 });
  await device.goOnline();
  expect(device.store.status).toMatchObject({ connection: "online", waiting: [], needsAttention: [] });
  expect(await statusesOn(admin, session.id)).toEqual(["absent", "present", null, null]);
});

test("a write that could not be stored is neither shown nor queued", async () => {
  const { session, people, phone, mark } = await classroom();
  const device = await phone();
  device.storage.write = () => Promise.reject(new Error("disk full"));
  await expect(mark(device, marks(people, "absent"))).rejects.toThrow("disk full");
  expect([device.store.status.waiting, device.store.get("sessions", session.id).status]).toEqual([[], "scheduled"]);
});

test("a write whose reply was lost is applied once", async () => {
  const { admin, center, phone } = await classroom();
  const device = await phone({ role: "admin" });
  await device.store.save("centers", center.id, { name: "First" });
  device.network = async (...request) => {
    await fetch(...request);
    throw new TypeError("connection reset");
  };
  await device.store.sync();
  await admin.ok("PATCH", `centers/${center.id}`, { name: "Second" });
  await device.goOnline();
  expect([device.store.status.waiting, device.store.get("centers", center.id).name]).toEqual([[], "Second"]);
});

test.each([
  ["a captive portal", () => new Response("<html>Sign in to Wi-Fi</html>")],
  ["another service's JSON", () => Response.json({ ok: true })],
  ["a proxy's 401", () => Response.json({ message: "no" }, { status: 401 })],
  ["a server fault", () => Response.json({ code: "internal", status: 500 }, { status: 500 })],
])("%s neither drops a write nor signs anyone out", async (_, reply) => {
  const { people, phone, mark } = await classroom();
  const device = await phone();
  await mark(device, marks(people, "late"));
  device.network = async () => reply();
  await device.store.sync();
  expect(device.store.status).toMatchObject({ connection: "offline", waiting: [{}], needsAttention: [] });
});

test("a refused sheet keeps its content and reason, blocks no other, and can be sent again", async () => {
  const { admin, session, people, addSession, phone, mark } = await classroom();
  const second = await addSession("2027-03-09");
  const device = await phone();
  await mark(device, marks(people, "absent"));
  await mark(device, marks(people, "late"), second.id);
  await admin.ok("POST", `sessions/${session.id}/cancel`);
  await device.goOnline();
  await device.restart();
  const [refused] = device.store.status.needsAttention;
  expect(refused).toMatchObject({
    problem: { code: "session-cancelled" },
    input: { records: marks(people, "absent") },
  });
  expect((await statusesOn(admin, second.id))[0]).toBe("late");
  await admin.ok("POST", `sessions/${session.id}/restore`);
  await device.store.resend(refused.id);
  await device.store.sync();
  expect([device.store.status.needsAttention, (await statusesOn(admin, session.id))[0]]).toEqual([[], "absent"]);
});

test("a write that depends on a refused one is held back with it", async () => {
  const { admin, phone } = await classroom();
  const { store, goOnline } = await phone({ role: "admin" });
  const projectId = randomUUID();
  await store.save("projects", projectId, { name: "Offline", code: "SAME", startDate: TODAY });
  await store.save("programs", randomUUID(), { name: "Term", projectId, startDate: TODAY });
  await admin.create("projects", { name: "Online", code: "SAME", startDate: TODAY });
  await goOnline();
  expect(store.status.needsAttention.map(({ problem }) => problem.code)).toEqual(["invalid", "dependency-refused"]);
  expect(store.get("projects", projectId)).toBeUndefined();
});

test.each([[[0, 1]], [[1, 0]]])(
  "per mark the write made last wins, and a default never does (arrival order %j)",
  async (order) => {
    const { admin, session, people, phone, mark } = await classroom();
    const devices = [await phone(), await phone()];
    pass(MINUTE);
    await mark(devices[0], marks(people, "absent", "absent", "excused"));
    pass(MINUTE);
    const rest = people.slice(1).map(({ id }) => ({ beneficiaryId: id, status: "present", byDefault: true }));
    await mark(devices[1], [...marks(people, "late"), ...rest]);
    pass(MINUTE);
    for (const index of order) await devices[index].goOnline();
    expect(await statusesOn(admin, session.id)).toEqual(["late", "absent", "excused", "present"]);
    const audit = await server.database.sql
      .selectFrom("audit")
      .select("changes")
      .where("entityId", "=", session.id)
      .where("entity", "=", "attendance")
      .execute();
    expect(audit.map(({ changes }) => JSON.parse(changes)[people[0].id].after.status).sort()).toEqual([
      "absent",
      "late",
    ]);
  },
);

test("a phone whose clock is years ahead does not win for ever", async () => {
  const { admin, session, people, phone, mark } = await classroom();
  vi.setSystemTime("2030-01-01");
  const device = await phone();
  await mark(device, marks(people, "absent"));
  await device.goOnline();
  pass(MINUTE);
  await admin.mark(session.id, marks(people, "present"));
  expect((await statusesOn(admin, session.id))[0]).toBe("present");
});

test("a slow network does not let a device's earlier mark outrank its correction", async () => {
  const { admin, session, people, phone, mark } = await classroom();
  const device = await phone();
  await mark(device, marks(people, "absent"));
  device.network = async (...request) => {
    device.network = fetch;
    pass(1000);
    await mark(device, marks(people, "present"));
    pass(5000);
    return fetch(...request);
  };
  await device.store.sync();
  expect((await statusesOn(admin, session.id))[0]).toBe("present");
});

test("a sheet made inside the window that only adds marks is accepted late, and flagged", async () => {
  const { admin, session, people, phone, mark } = await classroom();
  const [adding, changing] = [await phone(), await phone()];
  await mark(adding, marks(people, "absent"));
  pass(MINUTE);
  await mark(changing, marks(people, "late"));
  pass(30 * DAY);
  await adding.goOnline();
  await changing.goOnline();
  await server.travel(server.now, admin);
  expect((await admin.get(`sessions/${session.id}/attendance`)).records[0]).toMatchObject({
    status: "absent",
    syncedLate: true,
  });
  expect(changing.store.status.needsAttention).toMatchObject([{ problem: { code: "edit-window-closed" } }]);
});

test("one person's move or deletion does not block a queued sheet", async () => {
  const { admin, session, people, phone, mark } = await classroom();
  const device = await phone();
  await mark(device, marks(people, "present", "late", "absent", "excused"));
  await admin.ok("PATCH", `enrollments/${people[0].enrollment.id}`, { endDate: "2027-03-01" });
  await admin.ok("DELETE", `beneficiaries/${people[1].id}`);
  await admin.ok("DELETE", `enrollments/${people[2].enrollment.id}`);
  await device.goOnline();
  expect(await statusesOn(admin, session.id)).toEqual(["present", "late", "excused"]);
  expect(device.store.status.needsAttention).toMatchObject([{ problem: { code: "marks-left-out" } }]);
});

test("after the epoch changes, a device takes a fresh snapshot and resends only what the server lost", async () => {
  const { admin, center, group, phone } = await classroom();
  const device = await phone({ role: "admin" });
  const lostId = randomUUID();
  await device.store.save("groups", group.id, { name: "Kept" });
  await device.store.save("departments", lostId, { name: "Lost", centerId: center.id });
  const lostWrite = device.store.status.waiting[1].id;
  await device.goOnline();
  await admin.ok("PATCH", `groups/${group.id}`, { name: "Renamed since" });

  const { sql } = server.database;
  await sql.deleteFrom("departments").where("id", "=", lostId).execute();
  await sql.deleteFrom("receipts").where("id", "=", lostWrite).execute();
  await sql.updateTable("organizations").set({ epoch: randomUUID() }).where("id", "=", admin.orgId).execute();
  await device.store.sync();
  expect([(await admin.get(`departments/${lostId}`)).name, (await admin.get(`groups/${group.id}`)).name]).toEqual([
    "Lost",
    "Renamed since",
  ]);
});

test("an envelope of an unknown format is turned away whole, and members cannot be changed through the queue", async () => {
  const { admin } = await classroom();
  const envelope = {
    format: 1,
    id: randomUUID(),
    name: "members.delete",
    input: { id: randomUUID() },
    dependsOn: [],
    ageMs: 0,
    notBefore: 0,
  };
  expect(refusal(await admin.send("POST", "sync/push", { envelopes: [{ ...envelope, format: 2 }] }))).toBe(
    "426 unknown-format",
  );
  expect((await admin.ok("POST", "sync/push", { envelopes: [envelope] })).outcomes).toMatchObject([
    { status: "refused" },
  ]);
});

test("a sheet older than the device's window loads on demand", async () => {
  const { admin, people, addSession, phone } = await classroom();
  const old = await addSession("2026-06-01");
  await admin.mark(old.id, marks(people, "late"));
  const device = await phone();
  expect(await device.store.watchHistory({ sessionId: old.id }).loaded).toBe(false);
  expect(device.store.get("sessions", old.id)).toBeUndefined();
  await device.goOnline();
  expect(device.store.list("attendance", is("sessionId", old.id))).toMatchObject([{ status: "late" }]);
});
