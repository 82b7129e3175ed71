import { randomUUID } from "node:crypto";
import { addDays } from "@rollbook/core/calendar/days";
import { inventOrganization } from "@rollbook/core/demo/generate";
import { seededRandom } from "@rollbook/core/demo/random";
import { findPeopleAtRisk } from "@rollbook/core/follow-ups/at-risk";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { offlineClassrooms } from "../testing/classroom";
import { refusal } from "../testing/client";
import { openDevice } from "../testing/device";
import { loadWithClients } from "../testing/invented";
import { cameraPhoto } from "../testing/photo";
import { addSite, marks } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();
const { classroom } = offlineClassrooms(server);

test.each([1, 2, 3])("a device's at-risk list is the report's for the last 30 days (seed %i)", async (seed) => {
  const random = seededRandom(seed);
  const shape = { centers: 2, projects: 1, groupsPerCenter: 2, peoplePerGroup: 8, heldSessionsPerGroup: 8 };
  const invented = inventOrganization(shape, seed, server.now);
  const { admin, coordinator } = await loadWithClients(server, invented);
  for (const _ of range(24)) {
    const values = {
      activityId: random.pick(invented.structure.activities).id,
      date: addDays(TODAY, -random.between(0, 33)),
      startTime: "07:00",
      endTime: "08:00",
    };
    const { id } = await admin.create("sessions", values);
    const { records } = await admin.get(`sessions/${id}/attendance`);
    await admin.mark(
      id,
      records.map(({ beneficiaryId }) => ({
        beneficiaryId,
        status: random.pick(["absent", "absent", "absent", "excused", "late", null]),
      })),
    );
    if (random.fraction() < 0.15) await admin.ok("POST", `sessions/${id}/cancel`);
  }
  const { atRisk } = await coordinator.get(`reports/attendance?from=${addDays(TODAY, -29)}&to=${TODAY}`);
  const onDevice = findPeopleAtRisk((await openDevice(coordinator)).store);
  expect(atRisk.length).toBeGreaterThan(0);
  expect(onDevice.map(({ person, absences }) => [person.id, absences]).sort()).toEqual(
    atRisk.map((row) => [row.beneficiaryId, row.absences]).sort(),
  );
});

test("follow-up notes go where the person's details go, and leave with them", async () => {
  const { admin, center, group, people, phone } = await classroom();
  const south = await addSite(admin, "South", 0);
  await admin.create("followUps", { beneficiaryId: people[0].id, note: "Called home" });
  const devices = [
    await phone({ role: "coordinator", centerIds: [center.id] }),
    await phone({ role: "coordinator", centerIds: [south.center.id] }),
    await phone({ role: "viewer", wholeOrganization: true }),
    await phone(),
  ];
  const counts = () => devices.map(({ store }) => store.list("followUps").length);
  expect(counts()).toEqual([1, 0, 0, 0]);
  expect(devices[0].store.list("followUps")).toMatchObject([{ notedOn: TODAY, authorName: "Amal Saleh" }]);
  await admin.ok("POST", `groups/${group.id}/move`, {
    beneficiaryIds: [people[0].id],
    toGroupId: south.group.id,
    date: TODAY,
  });
  for (const device of devices) await device.goOnline();
  expect(counts()).toEqual([0, 1, 0, 0]);
});

test("a Teacher registers a walk-in offline with consent, who is marked and not enrolled", async () => {
  const { admin, session, center, phone } = await classroom();
  const { store, goOnline } = await phone();
  const walkIn = { id: randomUUID(), sessionId: session.id, values: { firstName: "Zaid" } };
  await expect(store.run("attendance.registerWalkIn", walkIn)).rejects.toMatchObject({
    errors: [{ code: "consent-required" }],
  });
  await store.run("attendance.registerWalkIn", { ...walkIn, values: { ...walkIn.values, consent: true } });
  await goOnline();
  expect(store.get("beneficiaries", walkIn.id).code).toBe("B-00005");
  expect(await admin.get(`beneficiaries/${walkIn.id}`)).toMatchObject({
    centerId: center.id,
    groupIds: [],
    consentBy: store.membership.member.userId,
  });
  expect((await admin.get(`beneficiaries/${walkIn.id}/attendance`)).items).toMatchObject([
    { sessionId: session.id, status: "present" },
  ]);
});

test("withdrawing consent hides a person everywhere, keeps past totals, and no stale form undoes it", async () => {
  const { admin, center, session, people, phone } = await classroom();
  const [{ id }] = people;
  await admin.mark(session.id, marks(people, "present", "absent"));
  await admin.send("PUT", `beneficiaries/${id}/photo`, await cameraPhoto(), { "content-type": "image/jpeg" });
  const device = await phone({ role: "coordinator", centerIds: [center.id] });
  await device.store.save("beneficiaries", id, { notes: "Stale", consent: true });

  expect(await admin.ok("POST", `beneficiaries/${id}/withdraw-consent`)).toMatchObject({
    withdrawn: true,
    consent: false,
    groupIds: [],
    photoPath: null,
  });
  await device.goOnline();
  expect([device.store.status.needsAttention.length, device.store.get("beneficiaries", id).guardianPhone]).toEqual([
    1,
    undefined,
  ]);
  expect(await admin.ids("beneficiaries")).not.toContain(id);
  expect(
    await server.database.sql.selectFrom("photos").select("orgId").where("beneficiaryId", "=", id).execute(),
  ).toEqual([]);
  expect((await admin.get("reports/attendance")).rate).toBe(50);
  expect(refusal(await admin.send("PATCH", `beneficiaries/${id}`, { consent: true }))).toBe("409 consent-withdrawn");
  expect(refusal(await admin.send("POST", `beneficiaries/${id}/restore`))).toBe("409 consent-withdrawn");
  expect(await admin.ok("POST", `beneficiaries/${id}/renew-consent`)).toMatchObject({
    withdrawn: false,
    deleted: false,
    consent: true,
  });
});
