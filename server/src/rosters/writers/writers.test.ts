import { LANGUAGES } from "@rollbook/core/languages/languages";
import { GENDERS } from "@rollbook/core/records/choices";
import { catalogueFaults } from "@rollbook/core/testing/catalogue-faults";
import { omit } from "es-toolkit";
import fc from "fast-check";
import readExcelFile from "read-excel-file/node";
import { expect, test } from "vitest";
import { LIST_MESSAGES } from "../messages";
import { OPTIONS, partOf, read, SHEET_PART, sample, workbook } from "../testing/files";
import { meansNothing } from "../values/words";
import { writeBadRows } from "./write-bad-rows";
import { writeList, writeTemplate } from "./write-list";

const RUNS = { seed: 14, numRuns: 25 };
const AWKWARD = [
  "=1+1",
  "+1",
  "-5",
  "@x",
  "'a",
  '"b"',
  "a;b",
  "a,b",
  "007",
  "1/2",
  "TRUE",
  "_x000D_",
  "_x0041\rb",
  "<&>",
  "a\r\nb",
  "Total",
  "constructor",
  "__proto__",
  "Name",
];
const customFields = [
  { id: "t", label: "Notes", type: "text" },
  { id: "n", label: "Age", type: "number" },
  { id: "d", label: "Prénom", type: "date" },
  { id: "y", label: "إعاقة", type: "yesNo" },
  { id: "c", label: "Status", type: "choice", choices: ["Refugee", "refugee", "None", "1"] },
] as const;

const text = fc
  .oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: "grapheme" }), fc.string({ unit: "binary-ascii" }))
  .map((value) => value.normalize().trim())
  .filter((value) => value !== "" && value.length <= 80 && !/\0|\ufffd|\?\?/.test(value) && !meansNothing(value));
const day = fc
  .date({ min: new Date("1900-01-01"), max: new Date(OPTIONS.today), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const phone = fc.stringMatching(/^\+?\d{3,15}$/);
const names = fc.uniqueArray(text, { minLength: 1, maxLength: 3 });
const number = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
const custom = fc.record(
  { t: text, n: number, d: day, y: fc.boolean(), c: fc.constantFrom(...customFields[4].choices) },
  { requiredKeys: ["y"] },
);

async function expectRoundTrip(rows, kind) {
  for (const language of LANGUAGES) {
    const { file } = await writeList(rows, { kind, customFields }, language);
    const roster = await read(file, { kind, customFields });
    expect(roster, language).toMatchObject({ headerRow: 1, questions: [], problems: [] });
    expect(
      roster.people.map((person) => omit(person, ["row"])),
      language,
    ).toEqual(rows);
  }
}

test("any list of beneficiaries imports back unchanged", async () => {
  const person = fc.record(
    {
      externalId: text,
      firstName: text,
      lastName: text,
      birthDate: fc.oneof(
        day,
        day.map((date) => date.slice(0, 4)),
      ),
      gender: fc.constantFrom(...GENDERS),
      phone,
      guardianName: text,
      guardianPhone: phone,
      centerName: text,
      groupNames: names,
      startDate: day,
      notes: text,
      custom,
    },
    { requiredKeys: ["firstName"] },
  );
  const list = fc
    .array(person)
    .map((people) => people.map((one, at) => ({ ...one, code: `B-${99_995 + at}`, consent: true })));
  await fc.assert(
    fc.asyncProperty(list, (rows) => expectRoundTrip(rows, "beneficiaries")),
    RUNS,
  );
});

test("any list of staff imports back unchanged", async () => {
  const email = fc.emailAddress().map((address) => address.toLowerCase());
  const person = fc.record(
    { id: fc.uuid(), fullName: text, jobRole: text, phone, email, centerNames: names, active: fc.boolean() },
    { requiredKeys: ["id", "fullName", "jobRole"] },
  );
  const list = fc.uniqueArray(person, { selector: ({ id }) => id });
  await fc.assert(
    fc.asyncProperty(list, (rows) => expectRoundTrip(rows, "staff")),
    RUNS,
  );
});

test("names and phones are text cells that open as typed", async () => {
  const rows = [
    { firstName: 'أحمد، "علي"', phone: "+962791234567" },
    { firstName: "=1+1", phone: "0791234567" },
  ];
  const { file } = await writeList(rows, OPTIONS, "en");
  const [{ data }] = await readExcelFile(file);
  expect(data.slice(1).map((cells) => cells.filter(Boolean))).toEqual(rows.map(Object.values));
  expect(partOf(file, SHEET_PART)).not.toContain("<f>");
  await expectRoundTrip(rows, "beneficiaries");
});

test.each(
  LANGUAGES.flatMap((language) => [
    ["beneficiaries", language],
    ["staff", language],
  ]),
)("the template of %s in %s holds nobody, and each column is matched", async (kind, language) => {
  const file = await writeTemplate({ kind, customFields }, language);
  const roster = await read(file, { kind, customFields });
  expect(roster).toMatchObject({ people: [], problems: [], questions: [] });
  expect(new Set(roster.columns.map(({ field }) => field).filter(Boolean)).size).toBe(kind === "staff" ? 11 : 18);

  const [, style] = /<col style="(\d)"/.exec(partOf(file, SHEET_PART));
  expect(
    partOf(file, "xl/styles.xml")
      .split("<cellXfs")[1]
      .match(/<xf\b[^>]*>/g)[style],
  ).toContain('numFmtId="49"');
});

async function badRowsOf(file: Uint8Array, answers = {}, language = "en") {
  const [{ data }] = await readExcelFile(await writeBadRows(file, { ...OPTIONS, answers }, [], language));
  return data;
}

test("the bad rows keep their cells, give their cause, and import once fixed", async () => {
  const rows = await badRowsOf(sample("bad-rows.csv"));
  expect(rows[1]).toEqual([
    "Ana",
    "Ruiz",
    "31/02/2015",
    "Female",
    null,
    "yes",
    "Row 3. Date of birth: Enter a real date or a year",
  ]);
  [rows[1][2], rows[2][5], rows[3][0]] = ["28/02/2015", "yes", "Lina"];
  const partlyFixed = await workbook({ Rows: rows });
  expect((await read(partlyFixed)).people.map(({ firstName }) => firstName)).toEqual(["Ana", "Tom", "Lina"]);

  const again = await badRowsOf(partlyFixed);
  expect(again.map((cells) => cells.slice(6))).toEqual([
    ["Problem to fix"],
    [expect.stringMatching(/^Row 5. Guardian phone/)],
  ]);
});

test.each(LANGUAGES)("the bad rows in %s say their cause, and need no remapping a second time", async (language) => {
  const words = LIST_MESSAGES[language];
  expect(catalogueFaults(LIST_MESSAGES.en, words, language)).toEqual([]);
  const file = Buffer.from("Kid,Years,Phone\nLina,nine,office");
  const rows = await badRowsOf(file, { headerRow: 1, columns: { A: "fullName", B: "age", C: null } }, language);
  expect(rows[1].at(-1)).toContain(words.errors["not-age"]);
  rows[1][1] = 9;
  expect((await read(await workbook({ Rows: rows }))).people).toEqual([
    { row: 2, firstName: "Lina", birthDate: "2018", age: 9 },
  ]);
});

test("the bad rows keep the meaning that the rest of the file gave to a letter and a date", async () => {
  const rows = await badRowsOf(
    Buffer.from("Nombre,Sexo,Nacimiento,Teléfono\nLuis,H,25/04/2015,\nAna,M,03/04/2015,casa"),
  );
  rows[1][3] = null;
  expect((await read(await workbook({ Rows: rows }))).people).toEqual([
    { row: 2, firstName: "Ana", gender: "f", birthDate: "2015-04-03" },
  ]);
});
