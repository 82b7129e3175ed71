import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { offlineClassrooms } from "../testing/classroom";
import { marks, statusesOn } from "../testing/school";
import { DAY, MINUTE, testServer } from "../testing/test-server";

const server = testServer();
const { pass, classroom } = offlineClassrooms(server);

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

test("field case 7: a phone whose clock is years ahead does not win for ever", async () => {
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
  expect(changing.store.status).toMatchObject({ held: [{}], needsAttention: [] });
});

test("one person's move, deletion or withdrawal does not block a queued sheet", async () => {
  const { admin, session, people, phone, mark } = await classroom();
  const device = await phone();
  await mark(device, marks(people, "present", "late", "absent", "excused"));
  await admin.ok("PATCH", `enrollments/${people[0].enrollment.id}`, { endDate: "2027-03-01" });
  await admin.ok("DELETE", `beneficiaries/${people[1].id}`);
  await admin.ok("DELETE", `enrollments/${people[2].enrollment.id}`);
  await admin.ok("POST", `beneficiaries/${people[3].id}/withdraw-consent`);
  await device.goOnline();
  expect(await statusesOn(admin, session.id)).toEqual(["present", "late", "absent"]);
  expect(device.store.status.needsAttention).toMatchObject([{ problem: { code: "marks-left-out" } }]);
});

test.each([[[0, 1]], [[1, 0]]])(
  "field case 9: two phones' changes to one saved sheet both survive (arrival order %j)",
  async (order) => {
    const { admin, session, people, phone, mark } = await classroom();
    await admin.mark(session.id, marks(people, "present", "present", "present", "present"));
    const devices = [await phone(), await phone()];
    pass(MINUTE);
    await mark(devices[0], [{ beneficiaryId: people[0].id, status: "absent" }]);
    await mark(devices[1], [{ beneficiaryId: people[1].id, status: "late" }]);
    for (const index of order) await devices[index].goOnline();
    expect(await statusesOn(admin, session.id)).toEqual(["absent", "late", "present", "present"]);
  },
);

test("field case 10: people registered and marked on two offline phones get their own codes and marks", async () => {
  const { admin, session, center, group, phone, mark } = await classroom();
  const coordinator = { role: "coordinator", centerIds: [center.id] };
  const devices = [await phone(coordinator), await phone(coordinator)];
  for (const [index, device] of devices.entries()) {
    for (const firstName of ["One", "Two", "Three"].map((name) => `${name} ${index}`)) {
      const id = randomUUID();
      await device.store.save("beneficiaries", id, { firstName, consent: true, groupIds: [group.id] });
      expect(device.store.get("beneficiaries", id).code).toBeNull();
      await mark(device, [{ beneficiaryId: id, status: "present", note: firstName }]);
    }
  }
  await Promise.all(devices.map((device) => device.goOnline()));
  const marked = (await admin.get(`sessions/${session.id}/attendance`)).records.filter(({ status }) => status);
  expect(new Set(marked.map(({ code }) => code)).size).toBe(6);
  expect(marked.map(({ note }) => note)).toEqual(marked.map(({ firstName }) => firstName));
});

test.each([[[0, 1]], [[1, 0]]])(
  "a removed mark does not come back through an older write (arrival order %j)",
  async (order) => {
    const { admin, session, people, phone, mark } = await classroom();
    await admin.mark(session.id, marks(people, "present"));
    const devices = [await phone(), await phone()];
    pass(MINUTE);
    await mark(devices[0], marks(people, "absent"));
    pass(MINUTE);
    await mark(devices[1], marks(people, null));
    for (const index of order) await devices[index].goOnline();
    expect((await statusesOn(admin, session.id))[0]).toBeNull();
  },
);

test("a stale edit of a person's groups keeps the group that someone else added", async () => {
  const { admin, project, center, group, people, phone } = await classroom();
  const [mine, theirs] = await Promise.all(
    ["Mine", "Theirs"].map((name) => admin.create("groups", { name, projectId: project.id, centerId: center.id })),
  );
  const device = await phone({ role: "admin" });
  await device.store.save("beneficiaries", people[0].id, { groupIds: [mine.id] });
  await admin.ok("PATCH", `beneficiaries/${people[0].id}`, { groupIds: [group.id, theirs.id] });
  await device.goOnline();
  expect((await admin.get(`beneficiaries/${people[0].id}`)).groupIds).toEqual([mine.id, theirs.id].sort());
});

test.each(["2030-01-01", "2020-01-01"])(
  "a clock that is put right from %s between a write and its sync decides nothing",
  async (wrongDay) => {
    const { admin, session, people, phone, mark } = await classroom();
    vi.setSystemTime(wrongDay);
    const device = await phone();
    pass(MINUTE);
    await admin.mark(session.id, [{ beneficiaryId: people[1].id, status: "present" }]);
    pass(MINUTE);
    await mark(device, marks(people, "absent", "late"));
    pass(MINUTE);
    await admin.mark(session.id, marks(people, "present"));
    pass(MINUTE);
    vi.setSystemTime(server.now);
    await device.goOnline();
    expect(await statusesOn(admin, session.id)).toEqual(["present", "late", null, null]);
  },
);
