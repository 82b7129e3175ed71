import { inventOrganization } from "@rollbook/core/demo/generate";
import { catalogueFaults } from "@rollbook/core/testing/catalogue-faults";
import { countBy, sumBy, zipObject } from "es-toolkit";
import JSZip from "jszip";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/node";
import { expect, test } from "vitest";
import { loadWithClients } from "../../testing/invented";
import { markFigures } from "../../testing/recount";
import { marks, school } from "../../testing/school";
import { TODAY, testServer } from "../../testing/test-server";
import { ar } from "./messages/ar";
import { en } from "./messages/en";
import { es } from "./messages/es";
import { fr } from "./messages/fr";

const server = testServer();

const TABLES = [
  "summary",
  "reach",
  "targets",
  "trend",
  "comparison",
  "at_risk",
  "staff",
  "people",
  "sessions",
  "attendance",
  "staff_attendance",
];

/** Each file's rows under its name, and all of their text. */
async function exported(client, query) {
  const zip = await JSZip.loadAsync(await client.get(`reports/export?${query}`), { checkCRC32: true });
  const files = { texts: {} };
  for (const file of Object.values(zip.files)) {
    const [name, text] = [file.name.replace(".csv", ""), (await file.async("nodebuffer")).toString()];
    files.texts[name] = text;
    files[name] = Papa.parse(text.slice(1), { header: true, skipEmptyLines: true }).data;
  }
  return { ...files, stated: Object.fromEntries(files.summary.map(({ Item, Value }) => [Item, Value])) };
}

test("every file is in the zip with a byte-order mark, even when empty", async () => {
  const { texts, attendance, staff_attendance } = await exported((await school(server.url)).admin, "");
  expect(Object.keys(texts)).toEqual(TABLES);
  for (const text of Object.values(texts)) expect(text).toMatch(/^\ufeff[\w ]+,/);
  expect([attendance, staff_attendance]).toEqual([[], []]);
});

test("text stays text, formulas are escaped at export only, and personal details stay out", async () => {
  const { admin, session, people } = await school(server.url);
  await admin.ok("PATCH", `beneficiaries/${people[0].id}`, { firstName: "=1+1\n+2", lastName: 'أحمد، "علي"' });
  await admin.mark(session.id, [{ beneficiaryId: people[0].id, status: "late", note: "Clinic" }]);
  const { attendance, texts } = await exported(admin, "");
  expect(attendance).toMatchObject([
    { date: TODAY, center: "North", code: "B-00001", firstName: "'=1+1\n+2", lastName: 'أحمد، "علي"', status: "late" },
  ]);
  expect(Object.values(texts).join()).not.toMatch(/Clinic|Asthma|0791234567|2017-11/);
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

test("each role's totals can be recomputed from the rows that it exports", async () => {
  const shape = { centers: 3, projects: 3, groupsPerCenter: 12, peoplePerGroup: 2, heldSessionsPerGroup: 12 };
  const { teacher: _, ...readers } = await loadWithClients(server, inventOrganization(shape, 1, server.now));
  const range = `from=2027-01-01&to=${TODAY}`;
  const minutesOf = (time) => (time ? time.slice(0, 2) * 60 + Number(time.slice(3)) : 0);
  for (const client of Object.values(readers)) {
    const report = await client.get(`reports/attendance?${range}`);
    const reach = await client.get(`reports/reach?${range}&minSessions=7`);
    const files = await exported(client, `${range}&minSessions=7`);
    const { attendance, sessions, people, staff_attendance: staff, stated } = files;
    expect(report).toMatchObject(markFigures(attendance));
    const states = { held: 0, cancelled: 0, notRecorded: 0, ...countBy(sessions, ({ state }) => state) };
    expect(Object.values(states)).toEqual([report.sessionsHeld, report.sessionsCancelled, report.sessionsNotRecorded]);
    expect(report.staff).toMatchObject(countBy(staff, ({ status }) => status));
    expect(Number(stated["Staff hours"])).toBe(
      sumBy(staff, (day) => minutesOf(day.checkOut) - minutesOf(day.checkIn)) / 60,
    );

    const attended = countBy(
      attendance.filter(({ status }) => /present|late/.test(status)),
      ({ code }) => code,
    );
    const reached = people.filter(({ code }) => attended[code] >= 7);
    expect(reached.length).toBeLessThan(people.length);
    expect(people.filter((person) => person.reached === "yes")).toEqual(reached);
    for (const { gender, band, count } of reach.cells) {
      const ageBand = band.replace("-", " to ");
      expect(reached.filter((person) => person.gender === gender && person.ageBand === ageBand)).toHaveLength(count);
      expect(files.reach.find((line) => line["Age band"] === ageBand)[gender === "f" ? "Female" : "Male"]).toBe(
        `${count}`,
      );
    }
    expect(stated).toMatchObject({ "People reached": `${reached.length}`, "Attendance rate (%)": `${report.rate}` });
    expect([...attendance.map(({ firstName }) => firstName), ...staff.map(({ fullName }) => fullName)]).not.toContain(
      "",
    );
  }
});

test("an export states its filters and the organization's time, and is audited", async () => {
  const { admin, center } = await school(server.url);
  const { stated } = await exported(admin, `period=lastMonth&centerId=${center.id}&minRate=70&ticket=${center.id}`);
  const dates = { from: "2027-02-01", to: "2027-02-28" };
  expect(stated).toMatchObject({
    From: dates.from,
    To: dates.to,
    Center: "North",
    Project: "All",
    "Minimum rate (%)": "70",
    Made: "2027-03-10 12:00 Asia/Amman",
  });
  server.now += 1000;
  await admin.get("reports/printable?period=lastMonth&names=without");
  const entries = await server.database.sql
    .selectFrom("audit")
    .selectAll()
    .where("entityId", "=", admin.orgId)
    .orderBy("at")
    .execute();
  expect(entries.map(({ userId, changes }) => [userId, JSON.parse(changes).export])).toEqual([
    [
      admin.session.user.id,
      { ...dates, period: "lastMonth", centerId: center.id, minRate: 70, names: "with", format: "zip" },
    ],
    [admin.session.user.id, { ...dates, period: "lastMonth", names: "without", format: "pdf" }],
  ]);
});

test("without names, no format holds the name of a person or of staff", async () => {
  const { admin, center, people, addSession } = await school(server.url);
  const staff = await admin.create("staff", { fullName: "Rana Awad", jobRole: "Tutor", centerIds: [center.id] });
  await admin.ok("PUT", `centers/${center.id}/staff-attendance/2027-03-01`, {
    records: [{ staffId: staff.id, status: "present" }],
  });
  for (const date of ["2027-03-01", "2027-03-02", "2027-03-03"])
    await admin.mark((await addSession(date)).id, marks(people, "absent"));
  const formats = [
    async (query) => JSON.stringify((await exported(admin, query)).texts),
    async (query) => JSON.stringify(await readWorkbook(await admin.get(`reports/export?format=xlsx&${query}`))),
    async (query) => JSON.stringify(await admin.get(`reports/printable?${query}`)),
  ];
  for (const textOf of formats) {
    expect(await textOf("")).toMatch(/Aya.*Rana Awad/);
    const text = await textOf("names=without");
    expect(text).toContain("B-00001");
    expect(text).not.toMatch(/Aya|Rana/);
  }
});

test("the gender and age of someone who has left the exporter's scope are withheld", async () => {
  const { admin, project, people, addSession } = await school(server.url);
  await admin.mark((await addSession("2027-03-01")).id, marks(people, "present", "present"));
  await admin.ok("PATCH", `enrollments/${people[0].enrollment.id}`, { endDate: "2027-03-05" });
  const viewer = await admin.invite({ role: "viewer", projectIds: [project.id] });
  expect((await exported(viewer, "")).people).toMatchObject([
    { firstName: "Aya", gender: "withheld", ageBand: "withheld", left: "no" },
    { firstName: "Bilal", gender: "f", ageBand: "5 to 11" },
  ]);
});

test("the workbook has a sheet for each file, with real dates and numbers, and text as it was typed", async () => {
  const { admin, session, people } = await school(server.url);
  const name = { firstName: "=1+1 <b>&amp;", lastName: 'أحمد، "علي" 🌱' };
  await admin.ok("PATCH", `beneficiaries/${people[0].id}`, name);
  await admin.mark(session.id, marks(people, "late"));
  const sheets = await readWorkbook(await admin.get("reports/export?format=xlsx"));
  expect(sheets.map(({ sheet }) => sheet.toLowerCase().replace(" ", "_"))).toEqual(TABLES);
  const [header, row] = sheets.find(({ sheet }) => sheet === "Attendance").data;
  expect(zipObject(header, row)).toMatchObject({
    Date: new Date(TODAY),
    "First name": name.firstName,
    "Last name": name.lastName,
  });
  expect(sheets[0].data).toContainEqual(["People reached", 1]);
});

test.each(Object.entries({ ar, fr, es }))(
  "an export in %s is worded in it, except what programs read",
  async (language, words) => {
    expect(catalogueFaults(en, words, language)).toEqual([]);
    const { admin, session, people } = await school(server.url);
    await admin.create("customFields", { label: "Disability", type: "yesNo" });
    await admin.mark(session.id, marks(people, "late"));
    const [english, translated] = [await exported(admin, ""), await exported(admin, `language=${language}`)];
    const unchanged = TABLES.filter((name) => translated.texts[name] === english.texts[name]);
    expect(unchanged).toEqual(["people", "sessions", "attendance", "staff_attendance"]);

    const file = await admin.get(`reports/export?format=xlsx&language=${language}`);
    const sheets = await readWorkbook(file);
    expect(sheets.map(({ sheet }) => sheet)).toEqual(Object.values(words.sheets));
    expect(zipObject(...sheets.at(-2).data)).toMatchObject({ [words.titles.status]: words.values.late });
    expect(JSON.stringify(sheets)).not.toMatch(/(titles|values)\./);
    const markup = await (await JSZip.loadAsync(file)).file("xl/worksheets/sheet1.xml").async("string");
    expect(markup.includes('rightToLeft="1"')).toBe(language === "ar");
  },
);
