import rules from "@rollbook/core/testing/cases/rules.json";
import term from "@rollbook/core/testing/cases/term.json";
import { beforeAll, describe, expect, test } from "vitest";
import { fieldCodes, newAdmin, refusal } from "../testing/client";
import { addSite, marks, school } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();

describe("a school term, replayed over HTTP", () => {
  let admin;
  beforeAll(async () => {
    const { organization, sheets, thenCancel, expected: _, ...collections } = term;
    admin = await newAdmin(server.url, organization);
    for (const [collection, records] of Object.entries(collections)) {
      for (const record of records) await admin.ok("PUT", `${collection}/${record.id}`, record);
    }
    for (const { sessionId, records } of sheets) await admin.ok("PUT", `sessions/${sessionId}/attendance`, { records });
    for (const id of thenCancel) await admin.ok("POST", `sessions/${id}/cancel`);
  });

  test.each(term.expected)(
    "gives expected report %#",
    async ({ filter, attendance: { atRiskIds, ...figures }, reach }) => {
      const report = await admin.get(`reports/attendance?${new URLSearchParams(filter)}`);
      expect(report).toMatchObject(figures);
      expect(report.atRisk.map(({ beneficiaryId }) => beneficiaryId).sort()).toEqual([...atRiskIds].sort());
      expect(report.trend.periods.reduce((sum, { present }) => sum + present, 0)).toBe(figures.present);

      const { total, cells } = await admin.get(`reports/reach?${new URLSearchParams(filter)}`);
      expect({ total, cells: new Set(cells) }).toEqual({ total: reach.total, cells: new Set(reach.cells) });
    },
  );
});

test.each(rules.atRisk)("at risk: $name is $expected", async ({ from, to, groupId, records, expected }) => {
  const admin = await newAdmin(server.url);
  const sites = { G1: await addSite(admin, "G1", 1), G2: await addSite(admin, "G2", 0) };
  const { people } = sites.G1;
  await admin.create("enrollments", {
    beneficiaryId: people[0].id,
    groupId: sites.G2.group.id,
    startDate: "2026-01-01",
  });
  for (const { date, startTime, status, cancelled, groupId: site } of records) {
    const session = await sites[site].addSession(date, { startTime, endTime: "23:00" });
    await admin.ok("PUT", `sessions/${session.id}/attendance`, { records: marks(people, status) });
    if (cancelled) await admin.ok("POST", `sessions/${session.id}/cancel`);
  }
  const query = new URLSearchParams({ from, to, ...(groupId && { groupId: sites[groupId].group.id }) });
  expect((await admin.get(`reports/attendance?${query}`)).atRisk).toHaveLength(expected ? 1 : 0);
});

test("someone at risk who has since left is listed as such", async () => {
  const { admin, people, addSession } = await school(server.url);
  for (const date of ["2027-03-01", "2027-03-02", "2027-03-03"])
    await admin.mark((await addSession(date)).id, marks(people, "absent", "absent"));
  await admin.ok("PATCH", `enrollments/${people[0].enrollment.id}`, { endDate: "2027-03-05" });
  expect((await admin.get("reports/attendance")).atRisk).toMatchObject([
    { firstName: "Aya", absences: 3, left: true },
    { firstName: "Bilal", absences: 3, left: false },
  ]);
});

test("a report opens on the latest held session, and today's is not yet counted as unrecorded", async () => {
  const { admin, people, addSession } = await school(server.url);
  await admin.mark((await addSession("2026-06-30")).id, marks(people, "present"));
  expect(await admin.get("reports/attendance")).toMatchObject({ from: "2026-06-01", to: "2026-06-30", rate: 100 });
  await addSession("2027-03-09");
  expect(await admin.get(`reports/attendance?from=2027-03-01&to=${TODAY}`)).toMatchObject({
    rate: null,
    sessionsNotRecorded: 1,
  });
});

test("a report counts only the reader's scope, and a Teacher gets none", async () => {
  const { admin, center, group, session, people } = await school(server.url);
  const south = await addSite(admin, "South");
  await admin.mark(session.id, marks(people, "present"));
  for (const date of ["2027-03-01", "2027-03-02", "2027-03-03"])
    await admin.mark((await south.addSession(date)).id, marks(south.people, "absent", "late"));
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  expect(await coordinator.get("reports/attendance")).toMatchObject({ rate: 100, sessionsHeld: 1, atRisk: [] });
  expect(await coordinator.get(`reports/attendance?centerId=${south.center.id}`)).toMatchObject({
    rate: null,
    atRisk: [],
  });
  expect((await coordinator.get("reports/reach")).total).toBe(1);
  const teacher = await admin.invite({ role: "teacher", groupIds: [group.id] });
  expect(refusal(await teacher.send("GET", "reports/attendance"))).toBe("403 forbidden");
});

test("a preset is the organization's month or quarter, or runs from the first session", async () => {
  const { admin, project, addSession } = await school(server.url);
  await addSession("2026-04-20");
  await (await addSite(admin, "South", 0)).addSession("2026-02-02");
  // Already April in Amman.
  await server.travel("2027-03-31T22:00:00Z", admin);
  const rangeOf = async (query) => {
    const { from, to } = await admin.get(`reports/attendance?${query}`);
    return `${from} ${to}`;
  };
  expect(await rangeOf("period=lastMonth")).toBe("2027-03-01 2027-03-31");
  expect(await rangeOf("period=thisQuarter")).toBe("2027-04-01 2027-06-30");
  expect(await rangeOf("period=toDate")).toBe("2026-02-02 2027-04-01");
  expect(await rangeOf(`period=toDate&projectId=${project.id}`)).toBe("2026-04-20 2027-04-01");
});

test("staff time adds up the days that have both times, and a day at two centers is one day", async () => {
  const { admin, center } = await school(server.url);
  const south = await admin.create("centers", { name: "South" });
  const staff = await admin.create("staff", { fullName: "Rana", jobRole: "Tutor", centerIds: [center.id, south.id] });
  for (const [{ id }, date, values] of [
    [center, "2027-03-01", { status: "present", checkIn: "08:45", checkOut: "12:00" }],
    [south, "2027-03-01", { status: "present", checkIn: "13:00", checkOut: "14:05" }],
    [center, "2027-03-02", { status: "present", checkIn: "08:00" }],
    [center, "2027-03-03", { status: "leave" }],
  ])
    await admin.ok("PUT", `centers/${id}/staff-attendance/${date}`, { records: [{ staffId: staff.id, ...values }] });
  const time = { present: 2, absent: 0, leave: 1, minutes: 260 };
  expect(await admin.get("reports/staff")).toMatchObject({ ...time, rows: [{ fullName: "Rana", ...time }] });
  expect((await admin.get(`reports/staff-days?staffId=${staff.id}&centerId=${center.id}`)).rows).toMatchObject([
    { date: "2027-03-03", status: "leave", fullName: "Rana" },
    { date: "2027-03-02", checkIn: "08:00", checkOut: null },
    { date: "2027-03-01", center: "North" },
  ]);
});

test("a bad filter is named", async () => {
  const admin = await newAdmin(server.url);
  const codes = async (query) => fieldCodes(await admin.send("GET", `reports/attendance?${query}`));
  expect(await codes("from=2027-03-02&to=2027-03-01")).toEqual({ to: "ends-before-start" });
  expect(await codes("from=2027-02-30&groupId=7&center=x")).toEqual({
    from: "not-date",
    groupId: "not-id",
    center: "unknown-field",
  });
  expect(fieldCodes(await admin.send("GET", "reports/people?minRate=101&minSessions=1e3&page=0&order=name"))).toEqual({
    minRate: "not-percent",
    minSessions: "not-count",
    page: "not-count",
    order: "not-choice",
  });
  expect(fieldCodes(await admin.send("GET", "reports/reach?bands=own"))).toEqual({ bands: "not-choice" });
  expect((await admin.get("reports/attendance?from=1900-01-01&to=2999-12-31")).rate).toBeNull();
});
