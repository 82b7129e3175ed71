import { FIELD_TITLES } from "@rollbook/core/rosters/fields";
import { expect, test } from "vitest";
import { read } from "../testing/files";
import { KNOWN_TITLES, phrases } from "./known-titles";
import { meaningOf } from "./titles";

async function fieldsOf(file: string, options = {}) {
  return (await read(file, options)).columns.map(({ field }) => field);
}

test("no known title is shadowed by another field's", () => {
  const titles = Object.entries(KNOWN_TITLES).flatMap(([meaning, list]) =>
    [FIELD_TITLES[meaning], ...phrases(list)].filter(Boolean).map((title) => [title, meaning]),
  );
  expect(titles.filter(([title, meaning]) => meaningOf(title) !== meaning)).toEqual([]);
});

test.each([
  ["first_name", "firstName"],
  ["guardianPhone", "guardianPhone"],
  ["Child's surname *", "lastName"],
  ["D.O.B. (dd/mm/yyyy)", "birthDate"],
  ["Birth date", "birthDate"],
  ["Sexe (M/F)", "gender"],
  ["Gender / الجنس", "gender"],
  ["Phone number (parent)", "guardianPhone"],
  ["رقم هاتف ولي الامر", "guardianPhone"],
  ["Teléfono del tutor", "guardianPhone"],
  ["Nom de l'élève", "name"],
  ["Nom et prénom", "reversedName"],
  ["Fecha de nacimiento", "birthDate"],
  ["No.", undefined],
  ["Age (months)", undefined],
  ["Mother's date of birth", undefined],
  ["School name", undefined],
  ["Photo consent", undefined],
  ["اسم الأب", undefined],
])("the title %s means %s", (title, meaning) => {
  expect(meaningOf(title)).toBe(meaning);
});

test("a bare Name takes its sense from the columns beside it", async () => {
  expect(await fieldsOf("Nom,Prénom\nSy,Awa")).toEqual(["lastName", "firstName"]);
  expect(await fieldsOf("Nombre,Apellidos\nAna,Ruiz")).toEqual(["firstName", "lastName"]);
  expect(await fieldsOf("Nombre,Edad\nAna Ruiz,9")).toEqual(["fullName", "age"]);
});

test("a full name beside a first or last name loses no part of either", async () => {
  for (const file of ["Full name,Last name\nLina Sami,Haddad", "Full name,First name\nLina Sami Haddad,Lina Sami"])
    expect((await read(file)).people).toEqual([{ row: 2, firstName: "Lina Sami", lastName: "Haddad" }]);
});

test("a single column of names may have a heading above it", async () => {
  expect((await read("Class 3B\nName\nLina")).people).toEqual([{ row: 3, firstName: "Lina" }]);
});

test("a heading above the titles tells the guardian's columns from the child's", async () => {
  expect(await fieldsOf("Child,,Guardian,\nName,Age,Name,Phone\nLina,9,Huda,0791234567")).toEqual([
    "fullName",
    "age",
    "guardianName",
    "guardianPhone",
  ]);
});

test("an organization's own codes are external ids", async () => {
  expect(await fieldsOf("Code,Name\nB-12,Lina")).toEqual(["externalId", "fullName"]);
  expect(await fieldsOf("Code,Name\nB-00012,Lina")).toEqual(["code", "fullName"]);
});

test("a remapping takes a field from the column that had it, and can leave a column out", async () => {
  const answers = { columns: { B: "fullName", C: null } };
  const { columns, people } = await read("Name,Kid,Phone\nNorth,Lina Haddad,none", { answers });
  expect(columns).toEqual([
    { column: "A", title: "Name", field: null, samples: ["North"] },
    { column: "B", title: "Kid", field: "fullName", samples: ["Lina Haddad"] },
    { column: "C", title: "Phone", field: null, samples: ["none"] },
  ]);
  expect(people).toEqual([{ row: 2, firstName: "Lina", lastName: "Haddad" }]);
});

test("a custom field's label comes before a synonym, and after an export's own title", async () => {
  const customFields = ["Class", "Notes"].map((label) => ({ id: label, label, type: "text" }));
  expect(await fieldsOf("Name,class,Notes,Notes\nLina,a,b,c", { customFields })).toEqual([
    "fullName",
    "custom:Class",
    "notes",
    "custom:Notes",
  ]);
});

test("groups add up over columns, and two surnames are joined", async () => {
  const file = 'Nombre,Primer apellido,Segundo apellido,Grupo 1,Grupo 2\nAna,Ruiz,Peña,"1, tarde; Arte",Arte';
  expect((await read(file)).people).toEqual([
    { row: 2, firstName: "Ana", lastName: "Ruiz Peña", groupNames: ["1, tarde", "Arte"] },
  ]);
});
