import { spawnSync } from "node:child_process";
import { expect, test } from "vitest";

function check(name: string, ...flags: string[]) {
  const commandLine = ["dist/rollbook.js", "check-roster", `server/src/rosters/testing/cases/${name}`, ...flags];
  return spawnSync(process.execPath, commandLine, { encoding: "utf8", timeout: 60_000 });
}

function printed(name: string, ...flags: string[]) {
  const { status, stdout, stderr } = check(name, ...flags);
  expect([status, stderr]).toEqual([0, ""]);
  return JSON.parse(stdout);
}

test("check-roster prints people, problems and questions", () => {
  const { people, problems, questions } = printed("bad-rows.csv");
  expect([people.length, problems.length, questions]).toEqual([1, 4, []]);
  expect(problems[0]).toMatchObject({ row: 3, field: "birthDate", message: "Enter a real date or a year" });
});

test("options answer a question and remap columns", () => {
  expect(printed("ambiguous-dates.csv")).toMatchObject({ people: [], questions: [{ code: "date-order" }] });
  const flags = ["--date-order", "month-first", "--column", "e=phone", "--column", "B="];
  expect(printed("ambiguous-dates.csv", ...flags).people[0]).toEqual({
    row: 2,
    firstName: "Zoé",
    birthDate: "2015-03-04",
    gender: "f",
    phone: "0791234567",
    consent: true,
  });
});

test.each([
  [["missing.csv"], "there is no such file"],
  [["title-above-header.xlsx", "--sheet", "Other"], "no sheet named “Other”"],
  [["clean.csv", "--today", "tomorrow"], "Use a date"],
])("%j gets one clear line", (commandLine, cause) => {
  const { status, stdout, stderr } = check(...commandLine);
  expect([status, stdout, stderr.trim().split("\n")]).toEqual([1, "", [expect.stringContaining(cause)]]);
});
