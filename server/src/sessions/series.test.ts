import { randomUUID } from "node:crypto";
import { is } from "@rollbook/core/records/filter";
import { pick, sortBy } from "es-toolkit";
import { expect, test } from "vitest";
import { offlineClassrooms } from "../testing/classroom";
import { fieldCodes, refusal } from "../testing/client";
import { addSite, marks, school, statusesOn } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();
const { classroom } = offlineClassrooms(server);
const MONDAYS_AND_FRIDAYS = {
  date: "2027-03-01",
  untilDate: "2027-03-19",
  weekdays: [1, 5],
  startTime: "13:00",
  endTime: "14:00",
};

const seriesOf = async (admin) =>
  sortBy(
    (await admin.get("sessions")).items.filter(({ seriesId }) => seriesId),
    ["date"],
  );
const summary = async (admin, ...fields) =>
  (await seriesOf(admin)).map((session) => [session.date.slice(5), ...fields.map((field) => session[field])].join(" "));

async function withSeries() {
  const site = await school(server.url);
  await site.admin.ok("POST", `activities/${site.activity.id}/series`, MONDAYS_AND_FRIDAYS);
  const series = await seriesOf(site.admin);
  await site.admin.mark(series[2].id, marks(site.people, "present"));
  return { ...site, series };
}

test("field case 5: a series keeps its time of day across a clock change", async () => {
  const { admin, activity } = await school(server.url, { name: "Relief", country: "LB", timeZone: "Asia/Beirut" });
  await admin.ok("POST", `activities/${activity.id}/series`, {
    date: "2027-03-21",
    untilDate: "2027-04-04",
    weekdays: [7],
    startTime: "09:00",
    endTime: "10:00",
  });
  expect(await summary(admin, "startTime")).toEqual(["03-21 09:00", "03-28 09:00", "04-04 09:00"]);
});

test.each([
  [{ weekdays: [] }, { weekdays: "not-weekdays" }],
  [{ untilDate: "2027-03-02", weekdays: [5] }, { weekdays: "no-matching-day" }],
  [{ untilDate: "2027-02-01" }, { untilDate: "ends-before-start" }],
  [{ date: "2025-12-20" }, { date: "outside-program" }],
  [{ untilDate: "2029-02-01" }, { untilDate: "outside-program" }],
  [{ untilDate: "2999-12-31" }, { untilDate: "too-many-sessions" }],
  [{ endTime: "12:00" }, { endTime: "end-time-not-after-start" }],
  [{ date: "2027-07-01", untilDate: "2027-07-31" }, { weekdays: "all-closed" }],
])("an impossible series (%j) says why and creates nothing", async (change, errors) => {
  const { admin, activity } = await school(server.url);
  await admin.create("closures", { startDate: "2027-07-01", endDate: "2027-08-31", reason: "Summer" });
  expect(
    fieldCodes(await admin.send("POST", `activities/${activity.id}/series`, { ...MONDAYS_AND_FRIDAYS, ...change })),
  ).toEqual(errors);
  expect(await seriesOf(admin)).toEqual([]);
});

test("a series may have 2,000 sessions and no more", async () => {
  const { admin, activity, program } = await school(server.url);
  await admin.ok("PATCH", `programs/${program.id}`, { endDate: null });
  const daily = { ...MONDAYS_AND_FRIDAYS, date: "2028-01-01", weekdays: [1, 2, 3, 4, 5, 6, 7] };
  expect(
    (await admin.send("POST", `activities/${activity.id}/series`, { ...daily, untilDate: "2033-06-23" })).status,
  ).toBe(422);
  await admin.ok("POST", `activities/${activity.id}/series`, { ...daily, untilDate: "2033-06-22" });
  const stored = await server.database.sql
    .selectFrom("sessions")
    .select("date")
    .where("orgId", "=", admin.orgId)
    .where("date", ">", TODAY)
    .execute();
  expect(new Set(stored.map(({ date }) => date)).size).toBe(2000);
});

test("a change to this and following leaves earlier and held sessions alone, and moves only the same weekday", async () => {
  const { admin, series } = await withSeries();
  await admin.ok("POST", `sessions/${series[1].id}/change-following`, { date: "2027-03-06", startTime: "12:30" });
  expect(await summary(admin, "startTime")).toEqual([
    "03-01 13:00",
    "03-06 12:30",
    "03-08 13:00",
    "03-13 12:30",
    "03-15 12:30",
    "03-20 12:30",
  ]);
  expect(
    fieldCodes(await admin.send("POST", `sessions/${series[1].id}/change-following`, { date: "2028-12-30" })),
  ).toEqual({ date: "series-outside-program" });
});

test("deleting this and following leaves the earlier sessions and the held one", async () => {
  const { admin, series } = await withSeries();
  await admin.ok("POST", `sessions/${series[1].id}/delete-following`);
  expect(await summary(admin, "status")).toEqual(["03-01 scheduled", "03-08 held"]);
});

test("cancelling this and following spares held sessions, and can be undone except on closed days", async () => {
  const { admin, series } = await withSeries();
  await admin.ok("POST", `sessions/${series[1].id}/cancel-following`);
  expect((await seriesOf(admin)).map(({ status }) => status)).toEqual([
    "scheduled",
    "cancelled",
    "held",
    "cancelled",
    "cancelled",
    "cancelled",
  ]);
  await admin.create("closures", { startDate: "2027-03-19", endDate: "2027-03-19", reason: "Holiday" });
  await admin.ok("POST", `sessions/${series[1].id}/restore-following`);
  expect((await seriesOf(admin)).map(({ status }) => status)).toEqual([
    "scheduled",
    "scheduled",
    "held",
    "scheduled",
    "scheduled",
    "cancelled",
  ]);
});

test("a closure cancels its center's scheduled sessions, and its undoing brings back only those", async () => {
  const { admin, center, series } = await withSeries();
  const south = await addSite(admin, "South", 0);
  await admin.ok("POST", `sessions/${series[1].id}/cancel`);
  const closure = await admin.create("closures", {
    centerId: center.id,
    startDate: "2027-03-05",
    endDate: "2027-03-15",
    reason: "Flood",
  });
  await admin.create("closures", { startDate: "2027-03-15", endDate: "2027-03-15", reason: "Holiday" });
  expect((await seriesOf(admin)).map(({ status }) => status)).toEqual([
    "scheduled",
    "cancelled",
    "held",
    "cancelled",
    "cancelled",
    "scheduled",
  ]);
  expect((await admin.get(`sessions/${south.session.id}`)).status).toBe("scheduled");
  await admin.ok("DELETE", `closures/${closure.id}`);
  expect((await seriesOf(admin)).map(({ status }) => status)).toEqual([
    "scheduled",
    "cancelled",
    "held",
    "scheduled",
    "cancelled",
    "scheduled",
  ]);
  expect(await admin.ok("PATCH", `sessions/${series[4].id}`, { date: "2027-03-16" })).toMatchObject({
    status: "scheduled",
    closureId: null,
  });
});

test("a Coordinator cannot close all centers", async () => {
  const { admin, center, session } = await school(server.url);
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  expect(refusal(await coordinator.tryCreate("closures", { startDate: TODAY, endDate: TODAY, reason: "Mine" }))).toBe(
    "403 forbidden",
  );
  expect((await admin.get(`sessions/${session.id}`)).status).toBe("scheduled");
});

test("a timetable, a closure, a move and a sheet made in one offline stretch arrive as the device showed them", async () => {
  const { admin, project, center, group, activity, people, phone, mark } = await classroom();
  const other = await admin.create("groups", { name: "Other", projectId: project.id, centerId: center.id });
  const device = await phone({ role: "coordinator", centerIds: [center.id] });
  const { store } = device;
  await store.save("closures", randomUUID(), {
    centerId: center.id,
    startDate: "2027-03-15",
    endDate: "2027-03-15",
    reason: "Holiday",
  });
  await store.run("activities.addSeries", { id: activity.id, values: MONDAYS_AND_FRIDAYS });
  await store.run("groups.movePeople", {
    id: group.id,
    values: { beneficiaryIds: [people[3].id], toGroupId: other.id, date: "2027-03-08" },
  });
  const [monday] = store.list("sessions", is("date", "2027-03-08"));
  await mark(device, marks(people, "late"), monday.id);
  const shown = () =>
    ["sessions", "enrollments"].map((entity) =>
      sortBy(store.list(entity), ["id"]).map(({ version: _, ...row }) => row),
    );
  const predicted = shown();
  await device.goOnline();
  expect([store.status.waiting, store.status.needsAttention, shown()]).toEqual([[], [], predicted]);
  expect(await summary(admin)).toEqual(["03-01", "03-05", "03-08", "03-12", "03-19"]);
  expect(await statusesOn(admin, monday.id)).toEqual(["late", null, null]);
});

test("a session whose deletion is undone stays on a device that was away, and takes its queued sheet", async () => {
  const { admin, session, people, phone, mark } = await classroom();
  const device = await phone();
  await mark(device, marks(people, "late"));
  await admin.ok("DELETE", `sessions/${session.id}`);
  await admin.ok("PUT", `sessions/${session.id}`, pick(session, ["activityId", "date", "startTime", "endTime"]));
  await device.goOnline();
  expect(device.store.get("sessions", session.id)).toMatchObject({ status: "held", late: 1 });
});

test("a substitute has that one sheet with its day's roll, and loses it with the assignment", async () => {
  const { admin, session, people, addSession, addPerson, phone, mark } = await classroom();
  const otherSession = await addSession("2027-03-09");
  const joinsLater = await addPerson("Later", { startDate: "2027-03-11" });
  const device = await phone({ role: "teacher" });
  const [staff] = device.store.list("staff");
  await admin.ok("PATCH", `sessions/${session.id}`, { substituteStaffId: staff.id });
  await device.goOnline();
  const idsOn = (entity) =>
    device.store
      .list(entity)
      .map(({ id }) => id)
      .sort();
  expect([idsOn("sessions"), idsOn("beneficiaries")]).toEqual([[session.id], people.map(({ id }) => id).sort()]);
  for (const path of [`sessions/${otherSession.id}/attendance`, `beneficiaries/${joinsLater.id}`])
    expect((await device.client.send("GET", path)).status).toBe(404);
  await mark(device, marks(people, "absent"));
  await admin.ok("PATCH", `enrollments/${people[1].enrollment.id}`, { endDate: "2027-03-01" });
  await device.store.sync();
  expect([await statusesOn(admin, session.id), idsOn("beneficiaries").length]).toEqual([["absent", null, null], 3]);
  await admin.ok("PATCH", `sessions/${session.id}`, { substituteStaffId: null });
  await device.store.sync();
  expect([idsOn("sessions"), idsOn("beneficiaries"), idsOn("groups")]).toEqual([[], [], []]);
});

test("an activity that moves to another center leaves its old center's closures for the new one's", async () => {
  const { admin, project, program, center } = await school(server.url);
  const south = await admin.create("centers", { name: "South", projectIds: [project.id] });
  const { id: activityId } = await admin.create("activities", {
    name: "Visit",
    programId: program.id,
    centerId: center.id,
  });
  const sessions = [];
  for (const [date, { id: centerId }] of [
    ["2027-04-01", center],
    ["2027-04-02", south],
  ]) {
    sessions.push(await admin.create("sessions", { activityId, date, startTime: "09:00", endTime: "10:00" }));
    await admin.create("closures", { centerId, startDate: date, endDate: date, reason: "Repairs" });
  }
  const statuses = () => Promise.all(sessions.map(async ({ id }) => (await admin.get(`sessions/${id}`)).status));
  expect(await statuses()).toEqual(["cancelled", "scheduled"]);
  await admin.ok("PATCH", `activities/${activityId}`, { centerId: south.id });
  expect(await statuses()).toEqual(["scheduled", "cancelled"]);
});
