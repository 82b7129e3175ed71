import { randomUUID } from "node:crypto";
import { inventOrganization } from "@rollbook/core/demo/generate";
import { range } from "es-toolkit";
import readExcelFile from "read-excel-file/node";
import { expect, onTestFinished, test, vi } from "vitest";
import { SqlTables } from "../commands/sql-tables";
import * as rosters from "../rosters/rosters";
import { sample } from "../rosters/testing/files";
import { fieldCodes, refusal } from "../testing/client";
import { upload } from "../testing/import-attempts";
import { loadWithClients } from "../testing/invented";
import { addSite, marks, school } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();

function send(client, method, path, file, options) {
  const { query, body, headers } = upload(file, options);
  return client.send(method, `imports/${path}${query}`, body, headers);
}
const preview = async (client, file, options) => (await send(client, "POST", "preview", file, options)).body;
const run = async (client, file, options, id = randomUUID()) => (await send(client, "PUT", id, file, options)).body;
const everyone = async (admin) => (await admin.get("beneficiaries")).items.sort((a, b) => a.code.localeCompare(b.code));
const causes = ({ problems }) => problems.map(({ row, column, code }) => `${row}${column} ${code}`);

const CLASS_LIST = `Name,Date of birth,Center,Group,Start date,Consent,External ID
Lina Odeh,2016-05-04,north,North,2027-01-10,yes,A1
Omar Nasser,2015,North,Robins,,yes,A2
Sara Haddad,2017-02-03,North,robins,,yes,A3`;

test("an import registers people, enrolls them and creates missing groups, and a second one adds nobody", async () => {
  const { admin, project, center, group } = await school(server.url);
  expect(await preview(admin, CLASS_LIST)).toMatchObject({
    counts: { added: 1, refused: 2 },
    unknownGroups: ["Robins", "robins"],
  });
  expect(await everyone(admin)).toHaveLength(4);

  const options = { newGroupsProjectId: project.id };
  const id = randomUUID();
  expect((await run(admin, CLASS_LIST, options, id)).counts).toMatchObject({ added: 3, newGroups: 1 });
  expect((await run(admin, CLASS_LIST, options, id)).counts).toMatchObject({ added: 3 });
  const [lina, omar, sara] = (await everyone(admin)).slice(4);
  expect(lina).toMatchObject({
    code: "B-00005",
    lastName: "Odeh",
    centerId: center.id,
    groupIds: [group.id],
    consentBy: admin.session.user.id,
  });
  expect([omar.birthDate, omar.groupIds]).toEqual(["2015", sara.groupIds]);
  expect(
    (await admin.get("enrollments")).items
      .filter((row) => row.startDate > "2027")
      .map((row) => row.startDate)
      .sort(),
  ).toEqual(["2027-01-10", TODAY, TODAY]);
  expect((await admin.create("beneficiaries", { firstName: "Next", consent: true })).code).toBe("B-00008");

  expect((await run(admin, CLASS_LIST.replace("Odeh", "Oudeh"), options)).counts).toMatchObject({
    added: 0,
    updated: 1,
    unchanged: 2,
    newGroups: 0,
  });
  expect((await admin.get(`history/${lina.id}`)).items[0].changes).toEqual({ lastName: ["Odeh", "Oudeh"] });
});

test("a file without codes or numbers adds nobody twice either, unless a row is ticked", async () => {
  const { admin } = await school(server.url);
  const { added } = (await run(admin, sample("clean.csv"), { attestsConsent: true })).counts;
  const names = `Name,Date of birth,Consent\nأحمد علي,2015-04-03,yes\nاحمد علي,2015-04-03,yes\nAya North,2017-11-01,yes`;
  expect(added).toBeGreaterThan(0);
  expect((await preview(admin, names)).duplicates).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ row: 3 }),
      expect.objectContaining({ row: 4, other: expect.objectContaining({ code: "B-00001" }) }),
    ]),
  );
  await run(admin, names);
  expect((await run(admin, names)).counts).toMatchObject({ added: 0, duplicates: 3 });
  expect((await run(admin, names, { importAnyway: [4] })).counts).toMatchObject({ added: 1, duplicates: 2 });
});

test("a file that is sent again is not read again, unless the answers or the people have changed since", async () => {
  const { admin } = await school(server.url);
  const reads = vi.spyOn(rosters, "readPackedRoster");
  onTestFinished(() => reads.mockRestore());
  const list = "Name,Date of birth,Consent\nRima Saleh,2016-05-04,yes\nZaid Hamdan,2014-01-30,yes";
  expect((await preview(admin, list)).counts).toMatchObject({ added: 2 });
  expect((await preview(admin, list, { attestsConsent: true })).counts).toMatchObject({ added: 2 });
  expect(reads).toHaveBeenCalledTimes(1);

  const withoutDates = await preview(admin, list, { answers: { columns: { B: null } } });
  expect(withoutDates.sample[0].birthDate).toBeUndefined();
  expect((await preview(admin, list)).sample[0].birthDate).toBe("2016-05-04");
  await admin.create("beneficiaries", { firstName: "Rima", lastName: "Saleh", birthDate: "2016-05-04", consent: true });
  expect((await run(admin, list)).counts).toMatchObject({ added: 1, duplicates: 1 });
  expect(reads).toHaveBeenCalledTimes(4);

  // An import that adds nobody leaves the people as they were, and its file is forgotten all the same.
  expect((await run(admin, list)).counts).toMatchObject({ added: 0, duplicates: 2 });
  await preview(admin, list);
  expect(reads).toHaveBeenCalledTimes(6);
});

test("consent is never assumed, and an attestation is recorded", async () => {
  const { admin } = await school(server.url);
  expect(fieldCodes(await send(admin, "PUT", randomUUID(), "Name\nLina Odeh"))).toEqual({
    attestsConsent: "attestation-required",
  });
  expect(await run(admin, "Name,Consent\nLina Odeh,no", { attestsConsent: true })).toMatchObject({
    counts: { added: 0, refused: 1 },
  });
  expect(await run(admin, "Name\nLina Odeh", { attestsConsent: true })).toMatchObject({
    counts: { added: 1 },
    attestedConsent: true,
    author: "Amal Saleh",
  });
});

test("a row that cannot be stored names its row, column and cause, and comes back in the file of bad rows", async () => {
  const { admin, center, people } = await school(server.url);
  const south = await addSite(admin, "South", 1);
  await admin.ok("PATCH", `beneficiaries/${south.people[0].id}`, { externalId: "S1" });
  await admin.ok("POST", `beneficiaries/${people[1].id}/withdraw-consent`);
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  const file = [
    "Code,External ID,Name,Center,Group,Consent",
    "B-00005,,Not Mine,,,yes",
    ",S1,Nor This,,,yes",
    ",,Wrong Center,South,,yes",
    ",,Wrong Group,,South,yes",
    ",,Fine Row,,,yes",
  ].join("\n");
  expect(causes(await preview(coordinator, file))).toEqual([
    "2A unknown-code",
    "3B out-of-scope",
    "4D unknown-center",
    "5E unknown-group",
  ]);
  expect(causes(await preview(admin, "Code,Name\nB-00002,Bilal North"))).toEqual(["2A hidden-person"]);
  const [{ data }] = await readExcelFile((await send(coordinator, "POST", "bad-rows", file)).body);
  expect(data.slice(1).map((cells) => cells.at(-1))).toEqual(
    range(2, 6).map((row) => expect.stringContaining(`Row ${row}.`)),
  );
  await run(coordinator, file);
  expect((await everyone(admin)).at(-1)).toMatchObject({ firstName: "Fine", centerId: center.id });
});

test("an open question, a file that is no spreadsheet, and one past the limit import nothing", async () => {
  const { admin } = await school(server.url);
  expect((await preview(admin, "Name,Date of birth\nLina Odeh,03/04/2015")).questions).toMatchObject([
    { code: "date-order" },
  ]);
  expect(fieldCodes(await send(admin, "PUT", randomUUID(), "Name,Date of birth\nLina Odeh,03/04/2015"))).toEqual({
    answers: "not-valid",
  });
  expect((await preview(admin, "%PDF-1.7\n")).refusal.code).toBe("pdf");
  const { query, headers } = upload("");
  const tooLarge = await server.app.inject({
    method: "POST",
    url: `/orgs/${admin.orgId}/imports/preview${query}`,
    headers: { ...headers, authorization: `Bearer ${admin.session.accessToken}` },
    body: Buffer.alloc(21 * 1024 * 1024),
  });
  expect([tooLarge.statusCode, (await everyone(admin)).length]).toEqual([413, 4]);
});

test("while an import is being written, reads are answered and see none of it; if it then fails, none of it stays", async () => {
  const { admin } = await school(server.url);
  const { apply } = SqlTables.prototype;
  const id = randomUUID();
  const seen = [];
  const planted = vi.spyOn(SqlTables.prototype, "apply").mockImplementation(async function (entity, changes) {
    if (entity !== "enrollments") return apply.call(this, entity, changes);
    seen.push((await everyone(admin)).length, (await admin.get(`imports/${id}/progress`)).fraction >= 0.5);
    throw new Error("A fault that this test plants");
  });
  const reply = await send(admin, "PUT", id, `Name,Group,Consent\n${"Omar,,yes\n".repeat(500)}Lina Odeh,North,yes`, {
    importAnyway: "all",
  });
  planted.mockRestore();
  expect([refusal(reply), seen, (await everyone(admin)).length]).toEqual(["500 internal", [4, true], 4]);
});

test("undo removes what an import added and puts back what it changed, except where work has been built on it", async () => {
  const { admin, project, session, people } = await school(server.url);
  const file = `Code,Name,Guardian phone,Notes,Center,Group,Consent
B-00001,Aya North,0700000000,Imported,,,yes
,Lina Odeh,,,North,North,yes
,Omar Nasser,,Zebrafish,North,Robins,yes`;
  const { id } = await run(admin, file, { newGroupsProjectId: project.id });
  await admin.mark(session.id, marks((await everyone(admin)).slice(4), "present"));
  await admin.ok("PATCH", `beneficiaries/${people[0].id}`, { notes: "Edited since" });

  expect((await admin.ok("POST", `imports/${id}/undo`)).undone.kept).toBe(1);
  expect((await everyone(admin)).map(({ firstName }) => firstName)).toEqual(["Aya", "Bilal", "Dana", "Faris", "Lina"]);
  expect(await admin.get(`beneficiaries/${people[0].id}`)).toMatchObject({
    guardianPhone: "0791234567",
    notes: "Edited since",
  });
  expect([(await admin.ids("groups")).length, (await everyone(admin))[4].groupIds.length]).toEqual([1, 1]);
  expect(
    await server.database.sql.selectFrom("audit").select("id").where("changes", "like", "%Zebrafish%").execute(),
  ).toEqual([]);
});

test("a list of several parts is imported, found again and undone as one", async () => {
  const { admin, project } = await school(server.url);
  const rows = range(1100).map((number) => `,N${number},Child,North,Class ${number % 2},yes`);
  const file = ["Code,External ID,Name,Center,Group,Consent", ...rows, "B-00005,,Given Out Meanwhile,,,yes"].join("\n");
  const options = { newGroupsProjectId: project.id, importAnyway: "all" };
  const { id, counts } = await run(admin, file, options);
  expect(counts).toMatchObject({ added: 1100, updated: 0, newGroups: 2, refused: 1 });
  expect((await preview(admin, file, options)).counts).toMatchObject({ added: 0, unchanged: 1100, refused: 1 });
  expect((await preview(admin, await admin.get("spreadsheets/beneficiaries?language=ar"))).counts.unchanged).toBe(1104);
  expect((await admin.ok("POST", `imports/${id}/undo`)).undone.kept).toBe(0);
  expect([(await everyone(admin)).length, (await admin.ids("groups")).length]).toEqual([4, 1]);
});

test("staff are imported with their centers, and found again by their id", async () => {
  const { admin, center } = await school(server.url);
  const { id } = await run(admin, "Name,Phone,Center\nRana Odeh,0791112222,North", {
    kind: "staff",
    jobRole: "Teacher",
  });
  expect((await admin.get("staff")).items).toMatchObject([
    { fullName: "Rana Odeh", jobRole: "Teacher", centerIds: [center.id] },
  ]);
  expect((await run(admin, await admin.get("spreadsheets/staff"), { kind: "staff" })).counts).toMatchObject({
    added: 0,
    updated: 0,
    unchanged: 1,
  });
  await admin.ok("POST", `imports/${id}/undo`);
  expect(await admin.ids("staff")).toEqual([]);
});

test.each([1, 2])(
  "field case 14: an exported list imports back unchanged, for any role that can (seed %i)",
  async (seed) => {
    const shape = { centers: 2, projects: 2, groupsPerCenter: 3, peoplePerGroup: 6, heldSessionsPerGroup: 0 };
    const { admin, coordinator } = await loadWithClients(server, inventOrganization(shape, seed, server.now));
    const field = await admin.create("customFields", { label: "Status", type: "choice", choices: ["Refugee", "Host"] });
    const [first, second] = await everyone(admin);
    const elsewhere = (await everyone(admin)).at(-1).groupIds;
    await admin.ok("PATCH", `beneficiaries/${first.id}`, {
      firstName: 'أحمد، "علي"',
      phone: "+962791234567",
      custom: { [field.id]: "Host" },
      groupIds: [...first.groupIds, ...elsewhere],
    });
    await admin.ok("PATCH", `beneficiaries/${second.id}`, { firstName: "=1+1", lastName: "", phone: "0791234567" });
    const before = await everyone(admin);
    for (const client of [admin, coordinator]) {
      const { counts } = await run(client, await client.get("spreadsheets/beneficiaries"));
      expect(counts).toEqual({
        added: 0,
        updated: 0,
        unchanged: (await client.ids("beneficiaries")).length,
        duplicates: 0,
        refused: 0,
        newGroups: 0,
      });
    }
    expect(await everyone(admin)).toEqual(before);
  },
);

test("a file without codes does not bring back someone who withdrew consent, was deleted or was merged away", async () => {
  const { admin } = await school(server.url);
  const file = CLASS_LIST.replace(/,(External ID|A\d)$/gm, "").replace(/robins/gi, "North");
  await run(admin, file);
  const [aya, , , , lina, omar, sara] = await everyone(admin);
  await admin.ok("POST", `beneficiaries/${lina.id}/withdraw-consent`);
  await admin.ok("DELETE", `beneficiaries/${omar.id}`);
  await admin.ok("POST", `beneficiaries/${aya.id}/merge`, { otherId: sara.id });

  const { duplicates } = await preview(admin, file);
  expect(duplicates.map(({ other }) => other.code)).toEqual([lina.code, omar.code, sara.code]);
  expect((await run(admin, file)).counts).toMatchObject({ added: 0, duplicates: 3 });
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [lina.centerId] });
  expect((await preview(coordinator, file)).duplicates.map(({ other }) => other)).toEqual([
    { name: "Lina Odeh", code: lina.code },
    { name: "Omar Nasser", code: omar.code },
  ]);
});

test("a full name that is imported again keeps the way in which someone has split it", async () => {
  const { admin, people } = await school(server.url);
  await admin.ok("PATCH", `beneficiaries/${people[0].id}`, { firstName: "Marie Hélène", lastName: "Diallo" });
  expect((await preview(admin, "Code,Name\nB-00001,Marie Hélène Diallo")).counts.unchanged).toBe(1);
  expect((await preview(admin, "Code,First name,Last name\nB-00001,Marie,Hélène Diallo")).counts.updated).toBe(1);
});

test("a name that is broken over two lines of its cell is stored on one", async () => {
  const { admin } = await school(server.url);
  await run(admin, 'First name,Last name,Consent\nLina,"Abu \nZaid",yes');
  expect((await everyone(admin)).at(-1).lastName).toBe("Abu Zaid");
});
