import { randomUUID } from "node:crypto";
import { COMMANDS } from "@rollbook/core/commands/registry";
import { is } from "@rollbook/core/records/filter";
import { expect, test, vi } from "vitest";
import { offlineClassrooms } from "../testing/classroom";
import { refusal } from "../testing/client";
import { envelopeOf, openDevice } from "../testing/device";
import { marks, statusesOn } from "../testing/school";
import { DAY, TODAY, testServer } from "../testing/test-server";

const server = testServer();
const { pass, classroom } = offlineClassrooms(server);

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

test("a sheet's draft leaves the disk with the save itself, and stays if the save is refused", async () => {
  const { session, people, phone } = await classroom();
  const device = await phone();
  const saveAs = (status) =>
    device.store.run("attendance.save", { sessionId: session.id, records: marks(people, status) }, "sheet");
  await device.store.keepDraft("sheet", { tapped: true });
  await expect(saveAs("asleep")).rejects.toThrow();
  await device.restart();
  expect(device.store.draft("sheet")).toEqual({ tapped: true });
  await saveAs("late");
  await device.restart();
  expect([device.store.draft("sheet"), device.store.status.waiting.length]).toEqual([undefined, 1]);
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
  ["a rate limit", () => Response.json({ code: "throttled", status: 429 }, { status: 429 })],
  ["a server fault", () => Response.json({ code: "internal", status: 500 }, { status: 500 })],
])("%s neither drops a write nor signs anyone out", async (_, reply) => {
  const { people, phone, mark } = await classroom();
  const device = await phone();
  await mark(device, marks(people, "late"));
  device.network = async () => reply();
  await device.store.sync();
  expect(device.store.status).toMatchObject({ connection: "offline", waiting: [{}], needsAttention: [] });
});

test("field case 8: a refused sheet keeps its content and reason, blocks no other, and can be sent again", async () => {
  const { admin, session, people, addSession, phone, mark } = await classroom();
  const second = await addSession("2027-03-09");
  const third = await addSession("2027-03-08");
  const device = await phone();
  await mark(device, marks(people, "absent"));
  await mark(device, marks(people, "late"), second.id);
  await mark(device, marks(people, "excused"), third.id);
  await admin.ok("POST", `sessions/${session.id}/cancel`);
  await device.goOnline();
  await device.restart();
  const [refused] = device.store.status.needsAttention;
  expect(refused).toMatchObject({
    problem: { code: "session-cancelled" },
    input: { records: marks(people, "absent") },
  });
  expect([(await statusesOn(admin, second.id))[0], (await statusesOn(admin, third.id))[0]]).toEqual([
    "late",
    "excused",
  ]);
  await admin.ok("POST", `sessions/${session.id}/restore`);
  await device.store.resend(refused.id);
  await device.store.sync();
  expect([device.store.status.needsAttention, (await statusesOn(admin, session.id))[0]]).toEqual([[], "absent"]);
});

test("a write that depends on a refused one is held back with it, and follows once that is fixed", async () => {
  const { admin, phone } = await classroom();
  const { store, goOnline } = await phone({ role: "admin" });
  const projectId = randomUUID();
  await store.save("projects", projectId, { name: "Offline", code: "SAME", startDate: TODAY });
  await store.save("programs", randomUUID(), { name: "Term", projectId, startDate: TODAY });
  await admin.create("projects", { name: "Online", code: "SAME", startDate: TODAY });
  await goOnline();
  expect(store.status.needsAttention.map(({ problem }) => problem.code)).toEqual(["invalid", "dependency-refused"]);
  expect(store.get("projects", projectId)).toBeUndefined();

  const [{ id, input }] = store.status.needsAttention;
  await expect(store.resend(id, input)).rejects.toMatchObject({ errors: [{ code: "code-taken" }] });
  await store.resend(id, { ...input, values: { ...input.values, code: "OTHER" } });
  await store.sync();
  expect(store.status).toMatchObject({ waiting: [], needsAttention: [] });
  expect((await admin.get("programs")).items).toContainEqual(expect.objectContaining({ name: "Term", projectId }));
});

test("after the epoch changes, a device takes a fresh snapshot and resends only what the server lost, before anything new", async () => {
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
  await device.store.save("departments", lostId, { name: "Lost, then renamed" });
  await device.store.sync();
  expect([(await admin.get(`departments/${lostId}`)).name, (await admin.get(`groups/${group.id}`)).name]).toEqual([
    "Lost, then renamed",
    "Renamed since",
  ]);
});

test("an envelope of an unknown format is turned away whole, and members cannot be changed through the queue", async () => {
  const { admin } = await classroom();
  const envelope = envelopeOf("members.delete", { id: randomUUID() });
  expect(refusal(await admin.send("POST", "sync/push", { envelopes: [{ ...envelope, format: 2 }] }))).toBe(
    "426 server-too-old",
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
  expect(await device.store.watchOlder({ sessionId: old.id }).loaded).toBe(false);
  expect(device.store.get("sessions", old.id)).toBeUndefined();
  await device.goOnline();
  expect(device.store.list("attendance", is("sessionId", old.id))).toMatchObject([{ status: "late" }]);
});

test("a write on which the server fails holds up only the later writes to its record, and arrives once the fault is gone", async () => {
  const { admin, center, group, phone } = await classroom();
  const device = await phone({ role: "admin" });
  await device.store.save("centers", center.id, { name: "Poison" });
  await device.store.save("centers", center.id, { addressText: "Later" });
  await device.store.save("groups", group.id, { name: "Unrelated" });
  await admin.ok("PATCH", `groups/${group.id}`, { capacity: 9 });
  const fault = vi.spyOn(COMMANDS["centers.save"], "run").mockImplementation(async ({ occasion }) => {
    if (occasion.origin === "queue") throw new Error("A fault that this test plants");
  });
  await device.goOnline();
  fault.mockRestore();
  expect(device.store.status).toMatchObject({ connection: "online", waiting: [{}, {}], needsAttention: [] });
  expect([(await admin.get(`groups/${group.id}`)).name, device.store.get("groups", group.id).capacity]).toEqual([
    "Unrelated",
    9,
  ]);
  await device.store.sync();
  expect(await admin.get(`centers/${center.id}`)).toMatchObject({ name: "Poison", addressText: "Later" });
});

test("on a link that carries only small requests, a long queue still gets through", async () => {
  const { center, phone } = await classroom();
  const device = await phone({ role: "admin" });
  for (let count = 0; count < 6; count++) await device.store.save("centers", center.id, { name: `Name ${count}` });
  device.network = (url, request) =>
    request.body?.length > 700 ? Promise.reject(new Error("timed out")) : fetch(url, request);
  for (let round = 0; round < 12; round++) await device.store.sync();
  expect(device.store.status.waiting).toEqual([]);
});

test("an app that is too old for the server is told so, and keeps its queue for after the update", async () => {
  const { admin, session, people, phone, mark } = await classroom();
  const device = await phone();
  await mark(device, marks(people, "late"));
  device.network = (url, request) =>
    fetch(url, { ...request, headers: { ...request.headers, "x-rollbook-protocol": "0" } });
  await device.store.sync();
  expect(device.store.status).toMatchObject({ connection: "app-too-old", waiting: [{}], needsAttention: [] });
  await device.restart();
  await device.goOnline();
  expect((await statusesOn(admin, session.id))[0]).toBe("late");
});

test("a copy in another format is downloaded afresh, and only a damaged queue entry warns of a loss", async () => {
  const { admin, session, people, phone, mark } = await classroom();
  const device = await phone();
  await mark(device, marks(people, "late"));
  await device.storage.write(new Map([["copy/state", { format: 0 }]]));
  await device.restart();
  expect(device.store.status).toMatchObject({ complete: false, lostWrites: false, waiting: [{}] });
  await device.storage.write(new Map([["queue/damaged", { id: 7 }]]));
  await device.restart();
  await device.goOnline();
  expect([device.store.status.lostWrites, (await statusesOn(admin, session.id))[0]]).toEqual([true, "late"]);
  await device.store.acceptLoss();
  await device.restart();
  expect(device.store.status).toMatchObject({ complete: true, lostWrites: false });
});

test("field case 13: a sheet queued by one teacher is neither seen nor sent by the next on that phone", async () => {
  const { admin, session, group, people, phone, mark } = await classroom();
  const first = await phone();
  await mark(first, marks(people, "absent"));
  const second = await openDevice(await admin.invite({ role: "teacher", groupIds: [group.id] }), {
    disks: first.disks,
  });
  expect([second.store.status.waiting, second.store.list("attendance")]).toEqual([[], []]);

  const own = { ...first.client.session };
  Object.assign(first.client.session, second.client.session);
  await first.goOnline();
  expect([first.store.status.connection, (await statusesOn(admin, session.id))[0]]).toEqual(["signed-out", null]);
  await first.backend.forgetStore(first.place);
  Object.assign(first.client.session, own);
  await first.restart();
  await first.store.sync();
  expect((await admin.get(`sessions/${session.id}/attendance`)).records[0]).toMatchObject({
    status: "absent",
    recordedBy: own.user.id,
  });
});

test("a refused sheet can be put on a session of a later day", async () => {
  const { admin, session, people, addSession, phone, mark } = await classroom();
  const replacement = await addSession("2027-03-11");
  const device = await phone();
  await mark(device, marks(people, "late"));
  await admin.ok("POST", `sessions/${session.id}/cancel`);
  pass(2 * DAY);
  await device.goOnline();
  const [{ id, input }] = device.store.status.needsAttention;
  await device.store.resend(id, { ...input, sessionId: replacement.id });
  await device.store.sync();
  expect(device.store.get("sessions", replacement.id)).toMatchObject({ late: 1 });
  expect(device.store.status).toMatchObject({ waiting: [], needsAttention: [] });
});

test("what a device wrote about a child leaves its disk when the child's details do", async () => {
  const { admin, center, group, people, phone } = await classroom();
  const device = await phone({ role: "coordinator", centerIds: [center.id] });
  await device.store.save("beneficiaries", people[0].id, { notes: "Secret one" });
  await device.store.save("followUps", randomUUID(), { beneficiaryId: people[1].id, note: "Secret two" });
  await device.goOnline();
  const stored = () => [...device.storage.disk.values()].join();
  expect(stored()).toMatch(/Secret/);
  await admin.ok("POST", `groups/${group.id}/leave`, { beneficiaryIds: [people[0].id], date: "2027-03-01" });
  await admin.ok("POST", `beneficiaries/${people[1].id}/withdraw-consent`);
  await device.store.sync();
  expect(stored()).not.toMatch(/Secret/);
});
