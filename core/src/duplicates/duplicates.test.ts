import { describe, expect, test } from "vitest";
import { inventName } from "../demo/names";
import { seededRandom } from "../demo/random";
import { duplicateFinder, duplicatesWithin, MOST_DUPLICATES_EACH } from "./duplicates";
import type { Comparable, Likeness } from "./likeness";

const BORN = "2015-04-03";

function person(name: string, birthDate: string | null = BORN, more = {}): Comparable {
  const [firstName = "", lastName = ""] = name.split("|");
  return { firstName, lastName, birthDate, ...more };
}

/** Also checks that both searches agree, in both directions. */
function likenessOf(one: Comparable, other: Comparable): Likeness | undefined {
  const [first, ...rest] = [
    duplicateFinder([one])(other),
    duplicateFinder([other])(one),
    duplicatesWithin([other, one], 1),
    duplicatesWithin([one, other], 1),
    duplicatesWithin([one, other]),
    duplicatesWithin([other, one]),
  ].map((found) => found[0]?.likeness);
  for (const likeness of rest) expect(likeness).toEqual(first);
  return first;
}

describe("with the same birth date", () => {
  test.each([
    ["أحمد|علي", "احمد|علي", "same"],
    ["فاطمة|الخطيب", "فاطمه|خطيب", "same"],
    ["عبد الرحمن|مُصْطَفى", "عبدالرحمن|مصطفي", "same"],
    ["نور الدين|أبو زيد", "نورالدين|ابوزيد", "same"],
    ["José|Núñez", "JOSE|NUNEZ", "same"],
    ["Grace|O'Neil", "Grace|O’Neill", "same"],
    ["Mohammed|Al-Khatib", "Muhammad|Elkhatib", "same"],
    ["Abdul Rahman|Noor", "Abdelrahman|Nour", "same"],
    ["Hélène|Diallo", "Diallo|Hélène", "same"],
    ["Ana María|Ruiz", "Ana|María Ruiz", "same"],
    ["Amina Warsame", "Amina|Warsame", "same"],
    ["Fatima|Mansour", "Fatmia|Mansour", "typo"],
    ["Yousef|Haddad", "Yusuf|Hadad", "typo"],
    ["Ahmed|Saleh", "Ahmd|Saleh", "typo"],
    ["Zoé|Müller", "Zoe|Mueller", "typo"],
    ["إبراهيم|منصور", "ابرهيم|منصور", "typo"],
    ["Олена|Коваленко", "Олена|Коваленка", "typo"],
    ["أحمد|محمد علي", "أحمد|علي", "shortened"],
    ["Lucía|García Peña", "Lucia|Garcia", "shortened"],
  ])("%s looks like %s", (one, other, name) => {
    expect(likenessOf(person(one), person(other))).toEqual({ name, birthDate: "same" });
  });

  test.each([
    ["حسن|علي", "حسين|علي"],
    ["أحمد|علي", "محمد|علي"],
    ["محمد|علي", "محمود|علي"],
    ["عبد الرحمن|علي", "عبد الرحيم|علي"],
    ["Hassan|Ali", "Hussein|Ali"],
    ["Lina|Haddad", "Dina|Haddad"],
    ["Salma|Haddad", "Salwa|Haddad"],
    ["Rana|Haddad", "Rania|Haddad"],
    ["Amir|Haddad", "Amira|Haddad"],
    ["Daniel|Rojas", "Daniela|Rojas"],
    ["Mario|Rojas", "Maria|Rojas"],
    ["María José|Rojas", "María Elena|Rojas"],
    ["Omar|Sami Khalil", "Sami|Khalil"],
  ])("the twins %s and %s, who share a phone, get no warning", (one, other) => {
    const family = { guardianPhone: "0791234567", guardianName: "Huda" };
    expect(likenessOf(person(one, BORN, family), person(other, BORN, family))).toBeUndefined();
  });

  test("a sister and brother may be a letter apart, but a wrong gender does not hide the same name", () => {
    const samar = person("Samar|Awad", BORN, { gender: "f" });
    expect(likenessOf(samar, person("Samer|Awad", BORN, { gender: "m" }))).toBeUndefined();
    expect(likenessOf(samar, person("Samar|Awad", BORN, { gender: "m" }))?.name).toBe("same");
  });

  test("numbers have no typos, and names without letters match nobody", () => {
    expect(likenessOf(person("Child|10011"), person("Child|10012"))).toBeUndefined();
    expect(likenessOf(person("?"), person("-"))).toBeUndefined();
  });
});

test.each([
  [BORN, "2015-03-04", "swapped"],
  [BORN, "2015", "year"],
  [BORN, "2016", "year"],
  ["2015", "2015", "year"],
  [BORN, null, "unknown"],
  [null, null, "unknown"],
  [BORN, "2017", undefined],
  [BORN, "2015-09-20", undefined],
  [BORN, "2013-04-03", undefined],
])("namesakes born %s and %s: %s", (one, other, expected) => {
  expect(likenessOf(person("أحمد|علي", one), person("احمد|علي", other))?.birthDate).toBe(expected);
});

test("a shortened name counts only with the same full birth date", () => {
  expect(likenessOf(person("Omar|Sami Khalil", "2015"), person("Omar|Khalil"))).toBeUndefined();
});

test("the closest come first", () => {
  const known = [
    person("Omar|Khalil", null),
    person("Omar|Khalil", "2015"),
    person("Omar|Kalil"),
    person("Omar|Khalil"),
  ];
  const found = duplicateFinder(known)(person("Omar|Khalil"));
  expect(found.map(({ other }) => known.indexOf(other))).toEqual([3, 2, 1, 0]);
});

test("thousands of namesakes are each paired with a few, not with all", () => {
  const people = Array.from({ length: 3000 }, () => person("محمد|علي", null));
  const pairs = duplicatesWithin(people);
  expect(pairs.length).toBeLessThan(people.length * MOST_DUPLICATES_EACH);
  expect(new Set(pairs.map((pair) => pair.person)).size).toBe(people.length - 1);
});

test("the index finds what comparing everyone with everyone finds", () => {
  const random = seededRandom(6);
  const mistype = (text: string): string => {
    const at = random.between(0, text.length * 3);
    return text.slice(0, at) + random.pick(["", "r"]) + text.slice(at + 1);
  };
  const people = Array.from({ length: 1200 }, (_, id) => {
    const { firstName, lastName } = inventName(random, "f");
    return {
      id,
      firstName: mistype(firstName),
      lastName: mistype(random.pick([lastName, lastName.split(" ").at(-1)])),
      birthDate: random.pick([BORN, BORN, "2015-03-04", "2016-01-01", "2014", "2016", "2018", null]),
    };
  });
  const summary = (found) => found.map(({ person, likeness }) => [person.id, likeness]);
  const expected = people.flatMap((one, position) => duplicateFinder(people.slice(0, position))(one));
  expect(new Set(expected.map(({ likeness }) => likeness.name)).size).toBe(3);
  expect(summary(duplicatesWithin(people))).toEqual(summary(expected));
});
