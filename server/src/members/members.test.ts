import { expect, test } from "vitest";
import { clientFor, fieldCodes, newAdmin, PASSWORD, refusal, register } from "../testing/client";
import { addSite, school } from "../testing/school";
import { DAY, testServer } from "../testing/test-server";

const server = testServer();
const accept = (body) => clientFor(server.url).send("POST", "/auth/accept", { password: PASSWORD, ...body });

test("whoever creates an organization is its Admin, and its fields are checked", async () => {
  const admin = await newAdmin(server.url);
  expect((await admin.get("members")).items).toMatchObject([
    { role: "admin", status: "active", displayName: "Amal Saleh" },
  ]);
  const bad = await admin.send("POST", "/orgs", { name: " ", country: "ZZ", timeZone: "Mars/Olympus" });
  expect(fieldCodes(bad)).toEqual({ name: "required", country: "not-country", timeZone: "not-time-zone" });
});

test("an invitation needs its code and its address, works once, and is stored hashed", async () => {
  const admin = await newAdmin(server.url);
  const { invitationCode: code, status } = await admin.ok("POST", "members", {
    email: "Huda@example.org",
    role: "viewer",
  });
  expect(status).toBe("invited");
  expect(JSON.stringify(await server.database.sql.selectFrom("invitations").selectAll().execute())).not.toContain(code);
  expect(fieldCodes(await accept({ email: "other@example.org", code }))).toEqual({ code: "bad-invitation" });
  expect(fieldCodes(await accept({ email: "huda@example.org", code, password: "short" }))).toEqual({
    password: "short-password",
  });
  expect((await accept({ email: "huda@example.org", code: code.toLowerCase().replaceAll("-", " ") })).status).toBe(200);
  expect(fieldCodes(await accept({ email: "huda@example.org", code }))).toEqual({ code: "bad-invitation" });
});

test("an address alone claims no invitation, and accepting never changes a password", async () => {
  const admin = await newAdmin(server.url);
  const session = await register(server.url);
  const { email } = session.user;
  const { invitationCode: code } = await admin.ok("POST", "members", { email, role: "admin" });
  const invitee = clientFor(server.url, session, admin.orgId);
  expect(refusal(await invitee.send("GET", "projects"))).toBe("404 not-a-member");
  expect(fieldCodes(await accept({ email, code, password: "a different password" }))).toEqual({
    password: "existing-password",
  });
  await accept({ email, code });
  expect((await invitee.send("GET", "projects")).status).toBe(200);
});

test("an invitation ends after 14 days, on revocation, or when it is renewed", async () => {
  const admin = await newAdmin(server.url);
  const invite = (email) => admin.ok("POST", "members", { email, role: "viewer" });
  const [old, revoked, renewed] = [await invite("late.one"), await invite("revoked.one"), await invite("renewed.one")];
  await admin.ok("POST", `members/${revoked.id}/revoke`);
  const current = await invite("renewed.one");
  for (const { email, invitationCode: code } of [revoked, renewed])
    expect((await accept({ email, code })).status).toBe(422);
  expect((await accept({ email: current.email, code: current.invitationCode })).status).toBe(200);
  server.now += 14 * DAY;
  expect((await accept({ email: old.email, code: old.invitationCode })).status).toBe(422);
});

test("an invited Teacher sees only their group's sessions, whatever their center", async () => {
  const { admin, center, project, program, group, session } = await school(server.url);
  const other = await admin.create("groups", { name: "Other", projectId: project.id, centerId: center.id });
  const activity = await admin.create("activities", { name: "Other", programId: program.id, groupId: other.id });
  await admin.create("sessions", { activityId: activity.id, date: session.date, startTime: "11:00", endTime: "12:00" });
  const teacher = await admin.invite({ role: "teacher", centerIds: [center.id], groupIds: [group.id] });
  expect(await teacher.ids("sessions")).toEqual([session.id]);
  expect(await teacher.ids("groups")).toEqual([group.id]);
});

test("a change of scope and a revocation act on the very next request", async () => {
  const { admin, center } = await school(server.url);
  const south = await addSite(admin, "South", 0);
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  await admin.ok("PATCH", `members/${coordinator.member.id}`, { centerIds: [south.center.id] });
  expect(await coordinator.ids("groups")).toEqual([south.group.id]);
  await admin.ok("POST", `members/${coordinator.member.id}/revoke`);
  expect(refusal(await coordinator.send("GET", "groups"))).toBe("404 not-a-member");
});

test("the last active Admin can be neither revoked nor demoted", async () => {
  const admin = await newAdmin(server.url);
  const [id] = await admin.ids("members");
  await admin.ok("POST", "members", { email: "pending.admin", role: "admin" });
  expect(refusal(await admin.send("POST", `members/${id}/revoke`))).toBe("409 last-admin");
  expect(refusal(await admin.send("PATCH", `members/${id}`, { role: "viewer" }))).toBe("409 last-admin");
  await admin.invite({ role: "admin" });
  expect((await admin.send("PATCH", `members/${id}`, { role: "viewer" })).status).toBe(200);
});

test("no access outlives a demotion, a revocation, a departure or a deleted center", async () => {
  const { admin, center, group, people } = await school(server.url);
  const teacher = await admin.invite({ role: "teacher", groupIds: [group.id] });
  const { id, email } = teacher.member;
  await admin.ok("POST", `members/${id}/revoke`);
  await accept({ email, code: (await admin.ok("POST", "members", { email, role: "teacher" })).invitationCode });
  expect(await teacher.ids("groups")).toEqual([]);

  const unused = await admin.create("centers", { name: "Unused" });
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [unused.id, center.id] });
  await admin.ok("DELETE", `centers/${unused.id}`);
  expect((await coordinator.create("beneficiaries", { firstName: "New", consent: true })).centerId).toBe(center.id);
  await admin.ok("PATCH", `enrollments/${people[0].enrollment.id}`, { endDate: "2027-03-09" });
  const again = await coordinator.tryCreate("enrollments", { beneficiaryId: people[0].id, groupId: group.id });
  expect(fieldCodes(again)).toEqual({ beneficiaryId: "unknown-reference" });

  const founder = (await admin.get("members")).items.find(({ role }) => role === "admin");
  await (await admin.invite({ role: "admin" })).ok("PATCH", `members/${founder.id}`, { role: "viewer" });
  expect(await admin.ids("beneficiaries")).toEqual([]);
});
