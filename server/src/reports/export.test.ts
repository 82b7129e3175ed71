import { inventOrganization } from "@rollbook/core/demo/generate";
import { countBy } from "es-toolkit";
import JSZip from "jszip";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { loadWithClients } from "../testing/invented";
import { marks, school } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();

async function exported(client, query) {
  const zip = await JSZip.loadAsync(await client.get(`reports/export?${query}`));
  const texts = await Promise.all(
    Object.values(zip.files).map(async (file) => (await file.async("nodebuffer")).toString()),
  );
  const [attendance, staff] = texts.map(
    (text) => Papa.parse(text.slice(1), { header: true, skipEmptyLines: true }).data,
  );
  return { names: Object.keys(zip.files), texts, attendance, staff };
}

test("both files are in the zip with a byte-order mark, even when empty", async () => {
  const { names, texts, attendance, staff } = await exported((await school(server.url)).admin, "");
  expect(names).toEqual(["attendance.csv", "staff_attendance.csv"]);
  expect(texts.map((text) => text.slice(0, 6))).toEqual(["\ufeffdate,", "\ufeffdate,"]);
  expect([attendance, staff]).toEqual([[], []]);
});

test("text stays text, formulas are escaped at export only, and personal details stay out", async () => {
  const { admin, session, people } = await school(server.url);
  await admin.ok("PATCH", `beneficiaries/${people[0].id}`, { firstName: "=1+1\n+2", lastName: 'أحمد، "علي"' });
  await admin.mark(session.id, [{ beneficiaryId: people[0].id, status: "late", note: "Clinic" }]);
  const { attendance, texts } = await exported(admin, "");
  expect(attendance).toMatchObject([
    { date: TODAY, center: "North", code: "B-00001", firstName: "'=1+1\n+2", lastName: 'أحمد، "علي"', status: "late" },
  ]);
  expect(texts[0]).not.toMatch(/Clinic|Asthma|0791234567|2017/);
  expect((await admin.get(`beneficiaries/${people[0].id}`)).firstName).toBe("=1+1\n+2");
});

test("a month's export has the sessions of its first and last night, with those dates, and none cancelled", async () => {
  server.now = Date.parse("2027-04-02T09:00:00Z");
  const { admin, people, addSession } = await school(server.url);
  const sessions = [];
  for (const [date, startTime] of [
    ["2027-02-28", "23:00"],
    ["2027-03-01", "00:30"],
    ["2027-03-15", "09:00"],
    ["2027-03-31", "23:00"],
    ["2027-04-01", "00:30"],
  ]) {
    sessions.push(await addSession(date, { startTime, endTime: "23:59" }));
    await admin.mark(sessions.at(-1).id, marks(people, "present"));
  }
  await admin.ok("POST", `sessions/${sessions[2].id}/cancel`);
  const { attendance } = await exported(admin, "from=2027-03-01&to=2027-03-31");
  expect(attendance.map(({ date, startTime }) => `${date} ${startTime}`)).toEqual([
    "2027-03-01 00:30",
    "2027-03-31 23:00",
  ]);
});

test("over many pages, each role's rows add up to that role's report", async () => {
  const shape = { centers: 3, projects: 3, groupsPerCenter: 12, peoplePerGroup: 2, heldSessionsPerGroup: 12 };
  const { teacher: _, ...readers } = await loadWithClients(server, inventOrganization(shape, 1, server.now));
  for (const client of Object.values(readers)) {
    const query = `from=2026-01-01&to=${TODAY}`;
    const { present, absent, late, excused, staff: staffDays } = await client.get(`reports/attendance?${query}`);
    const { attendance, staff } = await exported(client, query);
    expect(countBy(attendance, ({ status }) => status)).toEqual({ present, absent, late, excused });
    expect(countBy(staff, ({ status }) => status)).toEqual(staffDays);
    expect([...attendance.map(({ firstName }) => firstName), ...staff.map(({ fullName }) => fullName)]).not.toContain(
      "",
    );
  }
});
