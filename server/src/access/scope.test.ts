import { randomUUID } from "node:crypto";
import { COLLECTIONS } from "@rollbook/core/records/collections";
import { expect, test } from "vitest";
import { clientFor, fieldCodes, newAdmin, refusal } from "../testing/client";
import { addSite, marks, school } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();
const BOOKKEEPING = ["id", "orgId", "version", "deleted", "erased", "withdrawn", "formerCodes", "groupIds"];
const fieldsShown = (record) =>
  Object.keys(record)
    .filter((field) => !BOOKKEEPING.includes(field))
    .sort();

test("another organization's records cannot be read, written or mentioned", async () => {
  const { admin, center, people } = await school(server.url);
  const stranger = await newAdmin(server.url);
  const intruder = clientFor(server.url, stranger.session, admin.orgId);
  for (const collection of COLLECTIONS)
    expect(refusal(await intruder.send("GET", collection))).toBe("404 not-a-member");
  expect(refusal(await intruder.send("PATCH", `centers/${center.id}`, { name: "Mine" }))).toBe("404 not-a-member");
  expect(refusal(await stranger.send("GET", `beneficiaries/${people[0].id}`))).toBe("404 not-found");
  expect(fieldCodes(await stranger.tryCreate("departments", { name: "D", centerId: center.id }))).toEqual({
    centerId: "unknown-reference",
  });
  await stranger.ok("PUT", `centers/${center.id}`, { name: "Same id, other organization" });
  expect((await admin.get(`centers/${center.id}`)).name).toBe("North");
});

test.each(["coordinator", "viewer", "teacher"])("an empty scope shows a %s nothing", async (role) => {
  const { admin } = await school(server.url);
  const member = await admin.invite({ role });
  for (const collection of COLLECTIONS.filter((name) => name !== "members" && name !== "staff")) {
    expect(await member.ids(collection)).toEqual([]);
  }
  expect(await member.ids("members")).toEqual([member.member.id]);
});

test("a Viewer can write nothing", async () => {
  const { admin, session, people } = await school(server.url);
  const viewer = await admin.invite({ role: "viewer", wholeOrganization: true });
  for (const collection of COLLECTIONS) {
    const [id = randomUUID()] = await admin.ids(collection);
    for (const method of ["PUT", "PATCH", "DELETE"])
      expect(refusal(await viewer.send(method, `${collection}/${id}`, {}))).toBe("403 forbidden");
  }
  expect(refusal(await viewer.mark(session.id, marks(people, "present")))).toBe("403 forbidden");
});

test("each role gets only its own fields of a person", async () => {
  const { admin, project, group, people } = await school(server.url);
  const read = async (values) => (await admin.invite(values)).get(`beneficiaries/${people[0].id}`);
  const asTeacher = await read({ role: "teacher", groupIds: [group.id] });
  expect(fieldsShown(asTeacher)).toEqual(["birthDate", "code", "firstName", "lastName", "photoPath"]);
  expect(asTeacher.birthDate).toBe("2017");
  const asManager = await read({ role: "project_manager", projectIds: [project.id] });
  expect(fieldsShown(asManager)).toEqual(["birthDate", "code", "firstName", "gender", "lastName"]);
  expect(JSON.stringify(await read({ role: "viewer", wholeOrganization: true }))).not.toMatch(/Asthma|0791234567/);
  expect((await read({ role: "viewer", wholeOrganization: true, seesPersonalDetails: true })).notes).toBe("Asthma");
});

test("someone who has left a scope keeps only their name and code in it", async () => {
  const { admin, center, people } = await school(server.url);
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  const path = `beneficiaries/${people[0].id}`;
  await admin.ok("PATCH", `enrollments/${people[0].enrollment.id}`, { endDate: TODAY });
  expect((await coordinator.get(path)).notes).toBe("Asthma");
  await server.travel("2027-03-10T21:00:00Z", coordinator);
  expect(fieldsShown(await coordinator.get(path))).toEqual(["code", "firstName", "lastName"]);
  expect(refusal(await coordinator.send("PATCH", path, { notes: "" }))).toBe("403 forbidden");
});

test("links outside a Coordinator's scope are neither shown nor touched", async () => {
  const { admin, center, group, people } = await school(server.url);
  const south = await addSite(admin, "South", 0);
  const path = `beneficiaries/${people[0].id}`;
  await admin.ok("PATCH", path, { groupIds: [group.id, south.group.id] });
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  expect((await coordinator.get(path)).groupIds).toEqual([group.id]);
  await coordinator.ok("PATCH", path, { groupIds: [] });
  expect((await admin.get(path)).groupIds).toEqual([south.group.id]);
});

test("a write is checked against the scope both before and after", async () => {
  const { admin, center, project } = await school(server.url);
  const south = await addSite(admin, "South", 1);
  await admin.ok("PATCH", `projects/${project.id}`, { centerIds: [center.id, south.center.id] });
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  const own = await coordinator.create("groups", { name: "Own", projectId: project.id, centerId: center.id });
  expect((await coordinator.send("PATCH", `groups/${own.id}`, { centerId: south.center.id })).status).toBe(422);
  expect(refusal(await coordinator.send("PUT", `groups/${south.group.id}`, { centerId: center.id }))).toBe(
    "404 not-found",
  );
  expect(refusal(await coordinator.mark(south.session.id, marks(south.people, "late")))).toBe("404 not-found");
  expect((await coordinator.create("beneficiaries", { firstName: "New", consent: true })).centerId).toBe(center.id);

  const manager = await admin.invite({ role: "project_manager", centerIds: [center.id] });
  const elsewhere = { name: "Elsewhere", projectId: project.id, centerId: south.center.id };
  expect(refusal(await manager.tryCreate("groups", elsewhere))).toBe("403 forbidden");
});

test("a Project manager links centers to their project, and changes nothing else of it", async () => {
  const { admin, center, project } = await school(server.url);
  const south = await addSite(admin, "South", 1);
  const manager = await admin.invite({ role: "project_manager", projectIds: [project.id] });
  await manager.ok("PATCH", `projects/${project.id}`, { centerIds: [center.id, south.center.id] });
  expect(refusal(await manager.send("GET", `beneficiaries/${south.people[0].id}`))).toBe("404 not-found");
  expect(refusal(await manager.send("PATCH", `projects/${project.id}`, { name: "Renamed" }))).toBe("403 forbidden");
  expect(refusal(await manager.tryCreate("projects", { name: "New", code: "N", startDate: TODAY }))).toBe(
    "403 forbidden",
  );
});

test("a Coordinator links an account only for a Teacher, and for staff wholly within their centers", async () => {
  const { admin, center } = await school(server.url);
  const south = await addSite(admin, "South", 0);
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  const [teacher, viewer] = [await admin.invite({ role: "viewer" }), await admin.invite({ role: "viewer" })];
  await admin.ok("PATCH", `members/${teacher.member.id}`, { role: "teacher" });
  const addStaff = (centerIds) => admin.create("staff", { fullName: "Sami", jobRole: "Tutor", centerIds });
  const [local, shared] = [await addStaff([center.id]), await addStaff([center.id, south.center.id])];
  const link = async (staff, { member }) =>
    (await coordinator.send("PATCH", `staff/${staff.id}`, { memberId: member.id })).status;
  expect([await link(shared, teacher), await link(local, viewer), await link(local, teacher)]).toEqual([403, 403, 200]);
});
