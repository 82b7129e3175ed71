import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { offlineClassrooms } from "../testing/classroom";
import { envelopeOf, openDevice } from "../testing/device";
import { cameraPhoto } from "../testing/photo";
import { addSite, marks, statusesOn } from "../testing/school";
import { DAY, MINUTE, testServer } from "../testing/test-server";

const server = testServer();
const { pass, classroom } = offlineClassrooms(server);

const decideAll = async (admin, decision) =>
  (await admin.ok("POST", `approvals/${decision}`, { ids: (await admin.get("approvals")).items.map(({ id }) => id) }))
    .items;

/** A teacher's change to a saved sheet, which arrives a month later. */
async function lateChange() {
  const site = await classroom();
  await site.admin.mark(site.session.id, marks(site.people, "present"));
  const device = await site.phone();
  pass(MINUTE);
  await site.mark(device, marks(site.people, "absent", "late"));
  pass(30 * DAY);
  await device.goOnline();
  await server.travel(server.now, site.admin);
  return { ...site, device };
}

test("a late change counts only once it is approved, as its author's, and the history shows both values", async () => {
  const { admin, session, people, device } = await lateChange();
  expect(await statusesOn(admin, session.id)).toEqual(["present", null, null, null]);
  expect((await admin.get("approvals")).items).toMatchObject([{ reason: "late", madeAt: "2027-03-10T09:01:00.000Z" }]);
  expect((await openDevice(admin)).store.status.approvals).toBe(1);

  await decideAll(admin, "approve");
  await device.store.sync();
  expect(device.store.status).toMatchObject({ held: [], waiting: [], needsAttention: [] });
  expect((await admin.get(`sessions/${session.id}/attendance`)).records[0]).toMatchObject({
    status: "absent",
    syncedLate: true,
    recordedBy: device.place.userId,
  });
  const [latest] = (await admin.get(`history/${session.id}`)).items;
  expect(latest).toMatchObject({
    author: device.client.member.email,
    approver: "Amal Saleh",
    changes: { [people[0].id]: { before: { status: "present" }, after: { status: "absent" } } },
  });
});

test("a declined sheet returns to its author with its content", async () => {
  const { admin, session, people, device } = await lateChange();
  await decideAll(admin, "decline");
  await device.store.sync();
  expect(device.store.status.needsAttention).toMatchObject([
    { problem: { code: "declined" }, input: { records: marks(people, "absent", "late") } },
  ]);
  expect([(await admin.get("approvals")).total, (await statusesOn(admin, session.id))[0]]).toEqual([0, "present"]);
});

test("a sheet that no longer fits says why and goes on waiting", async () => {
  const { admin, session } = await lateChange();
  await admin.ok("POST", `sessions/${session.id}/cancel`);
  expect(await decideAll(admin, "approve")).toMatchObject([{ problem: { code: "session-cancelled" } }]);
  expect((await admin.get("approvals")).total).toBe(1);
});

test("a write cannot be dated before its stamp, nor by a stamp that is forged or another's", async () => {
  const { admin, session, group, people } = await classroom();
  const { stamp: adminsStamp } = await admin.get("sync/pull");
  const then = server.now;
  pass(30 * DAY);
  await server.travel(server.now, admin);
  const teacher = await admin.invite({ role: "teacher", groupIds: [group.id] });
  const { stamp } = await teacher.get("sync/pull");
  const input = { sessionId: session.id, records: marks(people, "absent") };
  const envelopes = [undefined, stamp.replace(/^\d+/, then), adminsStamp, stamp].map((given) =>
    envelopeOf("attendance.save", input, { stamp: given, ageMs: 30 * DAY }),
  );
  const { outcomes } = await teacher.ok("POST", "sync/push", { envelopes });
  expect(outcomes.map(({ status }) => status)).toEqual(["refused", "refused", "refused", "held"]);
  expect((await statusesOn(admin, session.id))[0]).toBeNull();
});

test("after a revocation the queue goes to the Admin and the device is left empty", async () => {
  const { admin, session, center, group, phone, mark } = await classroom();
  const device = await phone({ role: "coordinator", centerIds: [center.id] });
  const id = randomUUID();
  await device.store.save("beneficiaries", id, { firstName: "Zaid", consent: true, groupIds: [group.id] });
  await mark(device, [{ beneficiaryId: id, status: "present" }]);
  await device.store.keepDraft("sheet/other", { unsaved: true });
  await admin.ok("POST", `members/${device.client.member.id}/revoke`);

  await expect(device.backend.surrenderStore(device.place)).rejects.toMatchObject({ code: "unreachable" });
  expect([await device.storage.keys("copy/"), (await device.storage.keys("queue/")).length]).toEqual([[], 2]);
  device.network = fetch;
  expect(await device.backend.surrenderStore(device.place)).toBe(2);
  expect(await device.storage.keys("")).toEqual([]);
  expect(await admin.ids("beneficiaries")).not.toContain(id);
  const sheetFirst = { ids: [(await admin.get("approvals")).items[1].id] };
  expect((await admin.ok("POST", "approvals/approve", sheetFirst)).items).toMatchObject([
    { problem: { code: "earlier-first" } },
  ]);
  await decideAll(admin, "approve");
  expect((await admin.get(`sessions/${session.id}/attendance`)).records.at(-1)).toMatchObject({
    firstName: "Zaid",
    status: "present",
  });
});

test("approval gives a revoked member's write no more reach than they had", async () => {
  const { admin, center, project } = await classroom();
  const south = await addSite(admin, "South", 1);
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  const { stamp } = await coordinator.get("sync/pull");
  await admin.ok("POST", `members/${coordinator.member.id}/revoke`);
  const envelopes = [
    envelopeOf("projects.delete", { id: project.id }, { stamp }),
    envelopeOf("groups.save", { id: south.group.id, values: { name: "Taken" } }, { stamp }),
  ];
  const { outcomes } = await coordinator.ok("POST", "sync/push", { envelopes });
  expect(outcomes.map(({ status }) => status)).toEqual(["refused", "held"]);
  expect(await decideAll(admin, "approve")).toMatchObject([{ problem: { code: "not-found" } }]);
});

test("field case 12: a Coordinator who is moved has the new center's people and photos only, and loses nothing queued", async () => {
  const { admin, session, center, people, phone, mark } = await classroom();
  const south = await addSite(admin, "South");
  const jpeg = await cameraPhoto();
  for (const { id } of [people[0], south.people[0]])
    await admin.send("PUT", `beneficiaries/${id}/photo`, jpeg, { "content-type": "image/jpeg" });
  const device = await phone({ role: "coordinator", centerIds: [center.id] });
  const syncWithPhotos = async () => {
    await device.goOnline();
    await vi.waitFor(() => expect(device.store.status.photosToFetch).toBe(0), 20_000);
    device.goOffline();
    await device.restart();
  };
  await device.store.save("beneficiaries", people[1].id, { notes: "Applied before the move" });
  await syncWithPhotos();
  expect(await device.store.photo(people[0].id)).toMatch(/^\/9j\//);
  await mark(device, marks(people, "absent"));
  await device.store.save("beneficiaries", people[2].id, { notes: "Still queued" });

  await admin.ok("PATCH", `members/${device.client.member.id}`, { centerIds: [south.center.id] });
  await syncWithPhotos();
  expect(device.store.list("beneficiaries").map(({ lastName }) => lastName)).toEqual(Array(4).fill("South"));
  expect(await device.storage.keys("photo/")).toEqual([expect.stringContaining(south.people[0].id)]);
  expect([...device.storage.disk.values()].join()).not.toMatch(/"lastName":"North"|Applied before/);
  expect(device.store.status.needsAttention).toMatchObject([{ input: { values: { notes: "Still queued" } } }]);
  expect((await admin.get("approvals")).items).toMatchObject([{ reason: "lost-access" }]);
  await decideAll(admin, "approve");
  expect((await statusesOn(admin, session.id))[0]).toBe("absent");
});

test("a write whose refusal never reached a revoked device is handed in with the rest", async () => {
  const { admin, session, people, phone, mark } = await classroom();
  const device = await phone();
  await mark(device, marks(people, "late"));
  await admin.ok("POST", `sessions/${session.id}/cancel`);
  device.network = (...request) => fetch(...request).then(() => Promise.reject(new TypeError("connection reset")));
  await device.store.sync();
  await admin.ok("POST", `members/${device.client.member.id}/revoke`);
  device.network = fetch;
  expect(await device.backend.surrenderStore(device.place)).toBe(1);
});
