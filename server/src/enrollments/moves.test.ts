import { randomUUID } from "node:crypto";
import { is } from "@rollbook/core/records/filter";
import { expect, test } from "vitest";
import { fieldCodes } from "../testing/client";
import { openDevice } from "../testing/device";
import { marks, school } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();
const namesOn = async (admin, { id }) =>
  (await admin.get(`sessions/${id}/attendance`)).records.map(({ firstName }) => firstName);

async function twoGroups() {
  const site = await school(server.url);
  const { admin, project, center, program } = site;
  const other = await admin.create("groups", { name: "Other", projectId: project.id, centerId: center.id });
  const { id: activityId } = await admin.create("activities", {
    name: "Other",
    programId: program.id,
    groupId: other.id,
  });
  return { ...site, other, addOtherSession: (date) => site.addSession(date, { activityId }) };
}

test("people who are moved are on the old roll until the day before, and on the new one from that day", async () => {
  const { admin, group, other, people, addSession, addOtherSession } = await twoGroups();
  const sessions = [
    await addSession("2027-03-07"),
    await addSession("2027-03-08"),
    await addOtherSession("2027-03-07"),
    await addOtherSession("2027-03-08"),
  ];
  await admin.ok("POST", `groups/${group.id}/move`, {
    beneficiaryIds: [people[0].id, people[1].id],
    toGroupId: other.id,
    date: "2027-03-08",
    endReason: "Level up",
  });
  expect(await Promise.all(sessions.map((session) => namesOn(admin, session)))).toEqual([
    ["Aya", "Bilal", "Dana", "Faris"],
    ["Dana", "Faris"],
    [],
    ["Aya", "Bilal"],
  ]);
  expect(await admin.get(`enrollments/${people[0].enrollment.id}`)).toMatchObject({
    endDate: "2027-03-07",
    endReason: "Level up",
  });
});

test("someone who left keeps their marks, and is listed up to their last day", async () => {
  const { admin, group, people, session, addSession } = await twoGroups();
  await admin.mark(session.id, marks(people, "absent"));
  await admin.ok("POST", `groups/${group.id}/leave`, {
    beneficiaryIds: [people[0].id],
    date: TODAY,
    endReason: "Moved away",
  });
  expect([await namesOn(admin, session), await namesOn(admin, await addSession("2027-03-11"))]).toEqual([
    ["Aya", "Bilal", "Dana", "Faris"],
    ["Bilal", "Dana", "Faris"],
  ]);
  expect((await admin.get("reports/attendance")).absent).toBe(1);
});

test("a move that cannot be made names its cause and moves nobody", async () => {
  const { admin, group, other, people, addPerson } = await twoGroups();
  const recent = await addPerson("Recent", { startDate: "2027-03-05" });
  const stranger = await admin.create("beneficiaries", { firstName: "Stranger", consent: true });
  const attempt = async (values) =>
    fieldCodes(
      await admin.send("POST", `groups/${group.id}/move`, {
        beneficiaryIds: [people[0].id],
        toGroupId: other.id,
        date: "2027-03-01",
        ...values,
      }),
    );
  expect(await attempt({ toGroupId: group.id })).toEqual({ toGroupId: "same-group" });
  expect(await attempt({ beneficiaryIds: [] })).toEqual({ beneficiaryIds: "required" });
  expect(await attempt({ beneficiaryIds: [people[0].id, stranger.id] })).toEqual({
    beneficiaryIds: "unknown-reference",
  });
  expect(await attempt({ beneficiaryIds: [people[0].id, recent.id] })).toEqual({ date: "before-enrollment" });
  expect((await admin.get(`beneficiaries/${people[0].id}`)).groupIds).toEqual([group.id]);
  await admin.ok("POST", `groups/${group.id}/move`, {
    beneficiaryIds: [people[0].id],
    toGroupId: other.id,
    date: "2027-03-15",
  });
  expect(await attempt({ date: "2027-03-15" })).toEqual({ beneficiaryIds: "already-left" });
});

test("a group's copy has its teachers, activities and present people, who leave the old one", async () => {
  const { admin, project, group, people } = await twoGroups();
  await admin.invite({ role: "teacher", groupIds: [group.id] });
  await admin.ok("PATCH", `enrollments/${people[3].enrollment.id}`, { endDate: "2027-04-01" });
  const term = await admin.create("programs", { name: "Autumn", projectId: project.id, startDate: "2027-09-01" });
  const copyId = randomUUID();
  const old = await admin.ok("POST", `groups/${group.id}/copy`, {
    copyId,
    name: "North 2",
    startDate: "2027-09-01",
    programId: term.id,
  });
  expect(await admin.get(`groups/${copyId}`)).toMatchObject({ name: "North 2", teacherStaffIds: old.teacherStaffIds });
  expect((await admin.get("activities")).items.filter(({ programId }) => programId === term.id)).toMatchObject([
    { name: "North", groupId: copyId },
  ]);
  const periods = (await admin.get("enrollments")).items.map(
    (row) => `${row.groupId === copyId ? "new" : "old"} ${row.startDate} ${row.endDate}`,
  );
  expect(periods.sort()).toEqual([
    ...Array(3).fill("new 2027-09-01 null"),
    "old 2026-01-01 2027-04-01",
    ...Array(3).fill("old 2026-01-01 2027-08-31"),
  ]);
});

test("a copy that is made offline shows at once, and the server makes the same enrollments of it", async () => {
  const { admin, group } = await twoGroups();
  const device = await openDevice(admin);
  device.goOffline();
  const copyId = randomUUID();
  await device.store.run("groups.copy", { id: group.id, values: { copyId, name: "North 2", startDate: "2027-09-01" } });
  const predicted = device.store.list("enrollments", is("groupId", copyId)).map(({ id }) => id);
  await device.goOnline();
  const stored = (await admin.get("enrollments")).items.filter(({ groupId }) => groupId === copyId);
  expect(predicted).toHaveLength(4);
  expect(stored.map(({ id }) => id).sort()).toEqual(predicted.sort());
});
