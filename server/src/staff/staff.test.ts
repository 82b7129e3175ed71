import { expect, test } from "vitest";
import { fieldCodes } from "../testing/client";
import { addSite, school } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();

async function staffed() {
  const site = await school(server.url);
  const south = await addSite(site.admin, "South", 1);
  const hire = (fullName, ...centers) =>
    site.admin.create("staff", { fullName, jobRole: "Tutor", centerIds: centers.map(({ id }) => id) });
  const save = (center, records, date = TODAY) =>
    site.admin.send("PUT", `centers/${center.id}/staff-attendance/${date}`, { records });
  return {
    ...site,
    south,
    save,
    rana: await hire("Rana", site.center),
    sami: await hire("Sami", site.center, south.center),
  };
}

test("check-in and check-out are saved apart, and go when the person was not there", async () => {
  const { center, rana, save } = await staffed();
  await save(center, [{ staffId: rana.id, status: "present", checkIn: "08:00" }]);
  expect((await save(center, [{ staffId: rana.id, checkOut: "15:30" }])).body.records).toEqual([
    { staffId: rana.id, status: "present", checkIn: "08:00", checkOut: "15:30" },
  ]);
  expect((await save(center, [{ staffId: rana.id, status: "leave" }])).body.records).toMatchObject([
    { checkIn: null, checkOut: null },
  ]);
});

test("a staff sheet names every bad field and saves nothing", async () => {
  const { admin, south, rana, sami, save } = await staffed();
  const records = [
    { staffId: sami.id, status: "present", checkIn: "09:00", checkOut: "08:00" },
    { staffId: rana.id, status: "here" },
  ];
  expect(fieldCodes(await save(south.center, records, "2027-03-11"))).toEqual({
    date: "in-future",
    "records.0.checkOut": "check-out-not-after-check-in",
    "records.1.staffId": "unknown-reference",
    "records.1.status": "not-choice",
  });
  expect((await admin.get(`centers/${south.center.id}/staff-attendance/2027-03-11`)).records).toEqual([]);
});

test("a report counts a person-day once, within its filters", async () => {
  const { admin, center, group, south, rana, sami, save } = await staffed();
  await save(center, [
    { staffId: sami.id, status: "absent" },
    { staffId: rana.id, status: "leave" },
  ]);
  await save(south.center, [{ staffId: sami.id, status: "present" }]);
  await admin.ok("PATCH", `groups/${group.id}`, { teacherStaffIds: [rana.id] });
  const staffIn = async (query) => (await admin.get(`reports/attendance?${query}`)).staff;
  expect(await staffIn("")).toEqual({ present: 1, absent: 0, leave: 1 });
  expect(await staffIn(`centerId=${center.id}`)).toEqual({ present: 0, absent: 1, leave: 1 });
  expect(await staffIn(`projectId=${south.project.id}`)).toEqual({ present: 1, absent: 0, leave: 0 });
  expect(await staffIn(`groupId=${group.id}`)).toEqual({ present: 0, absent: 0, leave: 1 });
});

test("a Project manager enrolls a stranger only by code and name together, at a linked center", async () => {
  const { admin, center, project, group, south } = await staffed();
  const manager = await admin.invite({ role: "project_manager", projectIds: [project.id] });
  const [{ id, code }] = south.people;
  const enroll = (name) => manager.send("POST", `groups/${group.id}/enroll`, { code: code.toLowerCase(), name });
  expect(fieldCodes(await enroll("Aya South"))).toEqual({ code: "no-such-person" });
  await admin.ok("PATCH", `projects/${project.id}`, { centerIds: [center.id, south.center.id] });
  expect(fieldCodes(await enroll("Aya"))).toEqual({ code: "no-such-person" });
  await enroll("south  AYA");
  expect((await manager.get(`beneficiaries/${id}`)).groupIds).toEqual([group.id]);
});
