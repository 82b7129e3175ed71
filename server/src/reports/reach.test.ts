import { expect, test } from "vitest";
import { fieldCodes } from "../testing/client";
import { addSite, marks, school } from "../testing/school";
import { testServer } from "../testing/test-server";

const server = testServer();
const FEBRUARY = "from=2027-02-01&to=2027-02-28";
const namesIn = async (client, query) => (await client.get(`reports/people?${query}`)).rows.map((row) => row.firstName);

test("a minimum goes by each person's own rate, or by the sessions that they attended", async () => {
  const { admin, people, addSession } = await school(server.url);
  const statuses = { p: "present", a: "absent", e: "excused" };
  const patterns = ["pppppppaaa", "ppppppaaee", "aaaaaaaaaa"];
  for (let day = 0; day < 10; day++) {
    const { id } = await addSession(`2027-02-1${day}`);
    await admin.mark(id, marks(people, ...patterns.map((pattern) => statuses[pattern[day]])));
  }
  expect((await admin.get(`reports/people?${FEBRUARY}`)).rows.map(({ rate }) => rate)).toEqual([70, 75, 0]);
  for (const [minimum, names] of [
    ["", ["Aya", "Bilal"]],
    ["minRate=70", ["Aya", "Bilal"]],
    ["minRate=71", ["Bilal"]],
    ["minSessions=7", ["Aya"]],
  ]) {
    expect((await admin.get(`reports/reach?${FEBRUARY}&${minimum}`)).total).toBe(names.length);
    expect(await namesIn(admin, `${FEBRUARY}&who=reached&${minimum}`)).toEqual(names);
  }
});

test("someone at two centers is in the row of each and in the total once, and is new only where they had not been", async () => {
  const { admin, people, addSession } = await school(server.url);
  const south = await addSite(admin, "South", 0);
  await admin.create("enrollments", { beneficiaryId: people[0].id, groupId: south.group.id, startDate: "2027-01-01" });
  await admin.mark((await addSession("2027-01-31")).id, marks(people, "late", "absent"));
  await admin.mark((await addSession("2027-02-01")).id, marks(people, "present", "present"));
  await admin.mark((await south.addSession("2027-02-28")).id, marks(people, "present"));
  expect(await admin.get(`reports/reach?${FEBRUARY}&by=center`)).toMatchObject({
    total: 2,
    new: 1,
    rows: [
      { name: "North", total: 2 },
      { name: "South", total: 1, new: 0 },
    ],
  });
  expect(await namesIn(admin, `${FEBRUARY}&who=new`)).toEqual(["Bilal"]);
  expect(await namesIn(admin, `${FEBRUARY}&who=new&centerId=${south.center.id}`)).toEqual(["Aya"]);
});

test("moving to another group is not leaving, nor is a last day that is still to come", async () => {
  const { admin, center, people, addSession } = await school(server.url);
  const south = await addSite(admin, "South", 0);
  for (const date of ["2027-02-01", "2027-03-01"])
    await admin.mark((await addSession(date)).id, marks(people, "present", "present", "present"));
  for (const [index, endDate] of ["2027-03-05", "2027-03-05", "2027-03-20"].entries())
    await admin.ok("PATCH", `enrollments/${people[index].enrollment.id}`, { endDate });
  await admin.create("enrollments", { beneficiaryId: people[1].id, groupId: south.group.id, startDate: "2027-03-06" });
  expect(await namesIn(admin, "period=thisMonth&who=left")).toEqual(["Aya"]);
  expect(await namesIn(admin, `period=thisMonth&who=left&centerId=${center.id}`)).toEqual(["Aya", "Bilal"]);
  expect(await namesIn(admin, "period=lastMonth&who=left")).toEqual([]);
});

test("an organization's own age bands are checked, and are then its default", async () => {
  const { admin, session, people } = await school(server.url);
  await admin.mark(session.id, marks(people, "present"));
  const settings = `/orgs/${admin.orgId}`;
  expect(fieldCodes(await admin.send("PATCH", settings, { ageBands: "13, 6" }))).toEqual({ ageBands: "not-age-bands" });
  await admin.ok("PATCH", settings, { ageBands: "6, 13" });
  expect((await admin.get("reports/reach")).cells).toEqual([{ gender: "f", band: "6-12", count: 1 }]);
  expect((await admin.get("reports/reach?bands=ocha")).cells).toEqual([{ gender: "f", band: "0-17", count: 1 }]);
});

test("someone who has left a reader's scope stays in its totals, and no list tells their gender or age", async () => {
  const { admin, project, people, addSession } = await school(server.url);
  await admin.mark((await addSession("2027-03-01")).id, marks(people, "present", "present"));
  await admin.ok("PATCH", `enrollments/${people[0].enrollment.id}`, { endDate: "2027-03-05" });
  const manager = await admin.invite({ role: "project_manager", projectIds: [project.id] });
  expect((await manager.get("reports/reach")).cells).toEqual([{ gender: "f", band: "5-11", count: 2 }]);
  expect((await manager.get("reports/people")).rows).toMatchObject([
    { firstName: "Aya", gender: null, band: null },
    { firstName: "Bilal", gender: "f", band: "5-11" },
  ]);
  for (const telling of ["gender=f", "band=5-11", "by=gender&key=f"]) {
    const list = await manager.get(`reports/people?${telling}`);
    expect(list).toMatchObject({ total: 1, withheld: 1, rows: [{ firstName: "Bilal" }] });
    expect(await namesIn(admin, telling)).toEqual(["Aya", "Bilal"]);
  }
});

test("progress against a target covers the whole project up to the range's end, and says when it cannot", async () => {
  const { admin, center, project, people, addSession } = await school(server.url);
  await admin.mark((await addSession("2026-05-01")).id, marks(people, "present", "absent"));
  await admin.mark((await addSession("2027-02-01")).id, marks(people, "absent", "late", "present"));
  await admin.mark((await addSession("2027-03-01")).id, marks(people, "present", "present", "present", "present"));
  expect((await admin.get("reports/targets")).projects).toEqual([]);
  await admin.ok("PATCH", `projects/${project.id}`, { targetReach: 10, targetRate: 80 });
  const progress = { name: "North", reached: 3, targetReach: 10, rate: 60, targetRate: 80 };
  expect((await admin.get(`reports/targets?${FEBRUARY}`)).projects).toMatchObject([{ ...progress, partial: false }]);
  const viewer = await admin.invite({ role: "viewer", centerIds: [center.id] });
  expect((await viewer.get(`reports/targets?${FEBRUARY}`)).projects).toMatchObject([{ ...progress, partial: true }]);
});

test("a person's marks are listed only to someone who has that person in scope", async () => {
  const { admin, center, session, people } = await school(server.url);
  const south = await addSite(admin, "South", 1);
  await admin.mark(session.id, marks(people, "late", "absent"));
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  expect(await coordinator.get(`reports/sessions?beneficiaryId=${people[0].id}`)).toMatchObject({
    person: { firstName: "Aya" },
    rows: [{ sessionId: session.id, late: 1, absent: 0 }],
  });
  expect((await coordinator.send("GET", `reports/sessions?beneficiaryId=${south.people[0].id}`)).status).toBe(404);
});

test("reach by a custom field counts everyone in one row, and tells only what the reader may see", async () => {
  const { admin, center, project, people, addSession } = await school(server.url);
  const choices = ["Refugee", "Host", "yes"];
  const status = await admin.create("customFields", { label: "Status", type: "choice", choices, isPrivate: true });
  const meals = await admin.create("customFields", { label: "Meals", type: "yesNo", isPrivate: false });
  for (const [index, answer] of ["yes", "Refugee", "Refugee"].entries())
    await admin.ok("PATCH", `beneficiaries/${people[index].id}`, {
      custom: { [status.id]: answer, [meals.id]: index > 0 },
    });
  await admin.mark((await addSession("2027-03-01")).id, marks(people, "present", "late", "present", "present"));
  await admin.ok("DELETE", `beneficiaries/${people[2].id}`);
  const rowsOf = async (client, field) =>
    (await client.get(`reports/reach?by=${field.id}`)).rows.map(({ key, total }) => `${key} ${total}`);

  expect(await rowsOf(admin, status)).toEqual(["choice:Refugee 2", "choice:yes 1", "unanswered 1"]);
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  expect(await rowsOf(coordinator, status)).toEqual(["choice:Refugee 1", "choice:yes 1", "unanswered 1", "withheld 1"]);
  expect(await namesIn(coordinator, `by=${status.id}&key=choice:Refugee`)).toEqual(["Bilal"]);

  const viewer = await admin.invite({ role: "viewer", wholeOrganization: true });
  const manager = await admin.invite({ role: "project_manager", projectIds: [project.id] });
  expect(await rowsOf(viewer, meals)).toEqual(["yes 1", "no 1", "unanswered 1", "withheld 1"]);
  for (const [client, { id }] of [
    [viewer, status],
    [manager, meals],
  ]) {
    for (const route of [`reach?by=${id}`, `people?by=${id}&key=yes`, `printable?by=${id}`])
      expect(fieldCodes(await client.send("GET", `reports/${route}`))).toEqual({ by: "unknown-reference" });
  }
});
