import { expect, test } from "vitest";
import { column, read } from "../testing/files";

test.each([
  "2015/4/23",
  "20150423",
  "23.04.2015",
  "4-23-15",
  "23/04/2015 00:00",
  "2015-04-23T00:00:00Z",
  "\u200f٢٣\u200f/٤\u200f/٢٠١٥",
  "23-Apr-15",
  "Thursday, April 23rd, 2015",
  "23 avr. 2015",
  "23 de abril de 2015",
  "٢٣ نيسان ٢٠١٥",
  "42117",
])("%s is 23 April 2015", async (cell) => {
  expect(await column("DOB", [cell], "birthDate")).toEqual(["2015-04-23"]);
});

test("one date that can be read in only one way settles its column, and without one the reader asks", async () => {
  expect(await column("DOB", ["03/04/2015", "25/04/2015"], "birthDate")).toEqual(["2015-04-03", "2015-04-25"]);
  expect(await column("DOB", ["03/04/2015"], "birthDate")).toEqual(["asks date-order"]);
  expect(await column("DOB", ["03/04/2015", "31/02/2015"], "birthDate")).toEqual(["asks date-order"]);
  expect(await column("DOB", ["04/04/2015"], "birthDate")).toEqual(["2015-04-04"]);
});

test("in a column of both orders, the dates that contradict the answer are problems", async () => {
  const cells = ["03/04/2015", "25/04/2015", "04/25/2015"];
  expect(await column("DOB", cells, "birthDate")).toEqual(["asks date-order"]);
  expect(await column("DOB", cells, "birthDate", { answers: { dateOrder: "day-first" } })).toEqual([
    "2015-04-03",
    "2015-04-25",
    "other-date-order",
  ]);
});

test.each([
  ["DOB", "birthDate", { "2016.0": "2016", "25/12/68": "1968-12-25", "N/A": undefined, "2027-03-02": "in-future" }],
  ["DOB", "birthDate", { "Apr-15": "not-birth-date", "04/2015": "not-birth-date", "1436/06/13": "not-birth-date" }],
  ["Start date", "startDate", { "25/12/27": "2027-12-25", "2026": "not-date" }],
  ["Age", "birthDate", { "9": "2018", "٩ سنوات": "2018", "0": "2027", "8 months": "not-age", "2015": "not-age" }],
  ["Sexo", "gender", { H: "m", M: "f", Niña: "f", "2": "not-choice" }],
  ["Sexe", "gender", { G: "m", F: "f", M: "m" }],
  ["Sex", "gender", { B: "m", G: "f", "-": undefined }],
  ["Phone", "phone", { "791234567.0": "791234567", "9.62791E+11": "rounded-number", "#REF!": "formula-error" }],
  ["ID", "externalId", { "007": "007", "1,23457E+15": "rounded-number" }],
  ["Code", "code", { "b-00042": "B-00042", "42": "not-code" }],
  ["Guardian", "guardianName", { "Huda Saleh": "Huda Saleh", "N/A": undefined }],
  ["Surname", "lastName", { "?????": "lost-letters", ["x".repeat(81)]: "too-long" }],
])("the column %s gives %s", async (title, field, outcomes) => {
  expect(await column(title, Object.keys(outcomes), field)).toEqual(Object.values(outcomes));
});

test("an age stands in only for a missing birth date", async () => {
  expect((await read("Name,DOB,Age\nLina,2015-04-03,9\nOmar,,9")).people).toEqual([
    { row: 2, firstName: "Lina", birthDate: "2015-04-03" },
    { row: 3, firstName: "Omar", birthDate: "2018", age: 9 },
  ]);
});

test.each([
  ["Name", "Omar Sami Khalil", "Omar", "Sami Khalil"],
  ["Name", "Deng", "Deng", undefined],
  ["Name", "Diallo, Marie Hélène", "Marie Hélène", "Diallo"],
  ["Name", "DIALLO Marie Hélène", "Marie Hélène", "DIALLO"],
  ["Name", "GRACE O'NEIL", "GRACE", "O'NEIL"],
  ["Name", "نور الدين أبو زيد", "نور الدين", "أبو زيد"],
  ["Apellidos y nombres", "García Peña Lucía", "Lucía", "García Peña"],
])("under %s, %s is split", async (title, name, firstName, lastName) => {
  expect((await read(`${title}\n${name}`)).people).toEqual([{ row: 2, firstName, lastName }]);
});

test.each([
  ["number", { "1,5": 1.5, "-٢": -2, "1 234": 1234, "1.234,5": 1234.5, "0.125": 0.125, "1,234": "ambiguous-number" }],
  ["number", { "3 kg": "not-number" }],
  ["text", { Wheelchair: "Wheelchair", ["x".repeat(501)]: "too-long" }],
  ["date", { "25/04/2015": "2015-04-25", "03/04/2015": "2015-04-03", soon: "not-date" }],
  ["yesNo", { Oui: true, لا: false, maybe: "not-yes-no" }],
  ["choice", { refugie: "Réfugié", NONE: "None", tourist: "not-choice" }],
])("a custom %s is read by its type", async (type, outcomes) => {
  const customFields = [{ id: "x", label: "Extra", type, choices: ["Réfugié", "None"] }];
  const found = await column("EXTRA", Object.keys(outcomes), "custom", { customFields });
  expect(found.map((outcome) => outcome.x ?? outcome)).toEqual(Object.values(outcomes));
});
