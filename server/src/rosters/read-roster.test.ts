import { withAnswer } from "@rollbook/core/rosters/answers";
import { omit } from "es-toolkit";
import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import expected from "./testing/cases/expected.json";
import { read, sample, workbook } from "./testing/files";

const CLEAN = sample("clean.csv").toString().replaceAll("\r", "");
const [TITLES, ...LINES] = CLEAN.trim().split("\n");

function withoutRows({ people }) {
  return people.map((person) => omit(person, ["row"]));
}

function consenting(people) {
  return people.map((person) => ({ ...person, consent: true }));
}

test.each(Object.entries(expected))(
  "%s gives its expected result",
  async (name, { people = [], problems = [], asks }) => {
    const roster = await read(sample(name));
    expect(withoutRows(roster)).toEqual(consenting(people));
    expect(roster.problems).toMatchObject(problems);
    expect(roster.questions.map(({ code }) => code)).toEqual(asks ? ["date-order"] : []);
  },
);

test.each(
  Object.entries({
    "semicolons below a title with commas": `North, autumn, 2026\n\n${CLEAN.replaceAll(",", ";")}`,
    "an export's details above": `Center,North\nName,Autumn list\n${CLEAN}`,
    "a separator line": `sep=|\n${CLEAN.replaceAll(",", "|")}`,
    "mixed line ends": CLEAN.replace("\n", "\r\n").replace("yes\n", "yes\r"),
    "quotes after a space": CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll(",", ", "),
    "empty rows and rules": `${TITLES}\n-----\n${LINES.join("\n \n,,,\n")}`,
    "repeated titles and a total": `${TITLES}\n${LINES.join(`\n${TITLES}\n`)}\nTotal,4`,
    "numbered lines, some unused": `No.,${TITLES}\n${LINES.map((line, at) => `${at + 1},${line}`).join("\n")}\n5,,,`,
    "decomposed accents": CLEAN.normalize("NFD"),
    "phones guarded from Excel": CLEAN.replace(/0\d{9}/g, '="$&"'),
    "Windows-1252": iconv.encode(CLEAN, "windows-1252"),
    "big-endian UTF-16": iconv.encode(CLEAN, "utf16-be", { addBOM: true }),
  }),
)("a file with %s gives the same people as a clean one", async (_, file) => {
  const roster = await read(file);
  expect(withoutRows(roster)).toEqual(consenting(expected["clean.csv"].people));
  expect(roster.problems).toEqual([]);
});

test("Arabic is read from Windows-1256", async () => {
  const { people } = await read(iconv.encode("الاسم;الجنس\nعبد الله منصور;ذكر", "windows-1256"));
  expect(people).toEqual([{ row: 2, firstName: "عبد الله", lastName: "منصور", gender: "m" }]);
});

test("a problem names its row as a spreadsheet shows it, its column and its cause", async () => {
  const { problems } = await read('Register\n\nName,Notes,Phone\nLina,"two\nlines",\n\nOmar,,call me');
  expect(problems).toEqual([
    { row: 6, column: "C", field: "phone", code: "not-phone", message: "Enter one phone number, without letters" },
  ]);
});

test("a row that an unquoted separator has shifted is a problem", async () => {
  const { people, problems } = await read("Name,Notes\nDiallo, Hélène,new");
  expect([people, problems]).toMatchObject([[], [{ row: 2, column: "C", code: "extra-cells" }]]);
});

test("two rows cannot update the same person", async () => {
  const { problems } = await read(
    "Code,ID,Name\nB-00001,7,Lina\nb-00001,8,Omar\n,9,Sami\n,9,Hala\n,n/a,Aya\n,n/a,Reem",
  );
  expect(problems).toMatchObject([
    { row: 3, field: "code", message: "Row 2 has the same one" },
    { row: 5, field: "externalId", message: "Row 4 has the same one" },
  ]);
});

test("consent is never assumed", async () => {
  for (const file of ["Name\nLina", "Name,Consent\nLina,"])
    expect((await read(file)).people).toEqual([{ row: 2, firstName: "Lina" }]);
  const { people, problems } = await read("Name,Consent\nLina,sí\nOmar,\nSami,لا\nHala,x");
  expect(people).toEqual([{ row: 2, firstName: "Lina", consent: true }]);
  expect(problems.map(({ code }) => code)).toEqual(["consent-required", "consent-required", "not-yes-no"]);
});

test("staff are read with their role and centers", async () => {
  const file =
    "Prénom,Nom,Fonction,Courriel,Centre,Actif\nAwa,Koné,Enseignante,AWA@example.org,Nord; Sud,non\nAli,Sy,,,,";
  const { people, problems } = await read(file, { kind: "staff" });
  expect(people).toEqual([
    {
      row: 2,
      fullName: "Awa Koné",
      jobRole: "Enseignante",
      email: "awa@example.org",
      centerNames: ["Nord", "Sud"],
      active: false,
    },
  ]);
  expect(problems).toMatchObject([{ row: 3, column: "C", field: "jobRole", code: "required" }]);
});

test("rows that look like an earlier row or a known person are flagged, unless they update that person", async () => {
  const known = [
    { id: "a", code: "B-00001", firstName: "أحمد", lastName: "علي", birthDate: "2015-04-03" },
    { id: "b", code: "B-00002", firstName: "Lina", lastName: "Haddad" },
  ];
  const file = "Code,Name,DOB\n,احمد علي,2015-04-03\nB-00002,Lina Haddad,\n,Omar Saleh,2014\n,Saleh Omar,2014";
  expect((await read(file, { known })).duplicates).toEqual([
    { row: 2, otherId: "a", likeness: { name: "same", birthDate: "same" } },
    { row: 5, otherRow: 4, likeness: { name: "same", birthDate: "year" } },
  ]);
});

describe("questions", () => {
  /** Picks a choice for each question in turn, and gives the people. */
  async function answer(file, ...picks: [code: string, choice: number][]) {
    let answers = {};
    for (const [code, choice] of picks) {
      const { questions, people } = await read(file, { answers });
      expect([questions.map((question) => question.code), people]).toEqual([[code], []]);
      answers = withAnswer(answers, questions[0].choices[choice].answer);
    }
    return (await read(file, { answers })).people;
  }

  test("the order of day and month is asked once for all columns", async () => {
    const file = "Name,DOB,Start date\nLina,03/04/2015,01/09/2026";
    expect(await answer(file, ["date-order", 0])).toMatchObject([{ birthDate: "2015-04-03", startDate: "2026-09-01" }]);
    expect(await answer(file, ["date-order", 1])).toMatchObject([{ birthDate: "2015-03-04", startDate: "2026-01-09" }]);
  });

  test("the sheet is asked only if several hold people", async () => {
    const [Notes, North, South] = [[["Ask the office first"]], [["Name"], ["Lina"]], [["Name"], ["Omar"]]];
    expect(await answer(await workbook({ Notes, North }))).toMatchObject([{ firstName: "Lina" }]);
    expect(await answer(await workbook({ Notes, North, South }), ["sheet", 1])).toMatchObject([{ firstName: "Omar" }]);
  });

  test("a list without titles loses nobody", async () => {
    const people = await answer("1;Lina Haddad;Uncle\n2;Omar Saleh;Aunt", ["header-row", 1], ["name-column", 1]);
    expect(people.map(({ lastName }) => lastName)).toEqual(["Haddad", "Saleh"]);
  });

  test("unknown titles can be mapped, and a value that looks like a title is not taken for one", async () => {
    const people = await answer(
      "Дитина,Хто\nОлена Бондар,Aunt\nТарас Мороз,Parent",
      ["header-row", 0],
      ["name-column", 0],
    );
    expect(people.map(({ firstName }) => firstName)).toEqual(["Олена", "Тарас"]);
  });

  test("of two columns for one field, neither is picked unasked", async () => {
    const file = "Name,Mother's phone,Father's phone\nLina,0791111111,0792222222";
    expect(await answer(file, ["two-columns", 1])).toMatchObject([{ guardianPhone: "0792222222" }]);
  });

  test("M alone in a Spanish column is asked about", async () => {
    expect(await answer("Nombre,Sexo\nInés,M", ["letter-m", 1])).toMatchObject([{ gender: "f" }]);
  });

  test("dates that Excel may have swapped are asked about", async () => {
    const file = await workbook({
      List: [
        ["Name", "DOB"],
        ["Lina", new Date("2015-03-04")],
        ["Omar", "25/04/2015"],
      ],
    });
    const birthDates = async (choice) => (await answer(file, ["swapped-dates", choice])).map((one) => one.birthDate);
    expect(await birthDates(0)).toEqual(["2015-03-04", "2015-04-25"]);
    expect(await birthDates(1)).toEqual(["2015-04-03", "2015-04-25"]);
  });
});
