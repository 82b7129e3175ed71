import { expect, test } from "vitest";
import { readRoster, writeBadRows, writeList, writeTemplate } from "./rosters";
import { OPTIONS, read, sample } from "./testing/files";

test("the threads read and write, also when more are wanted than run at once", async () => {
  const file = sample("bad-rows.csv");
  const [roster, ...written] = await Promise.all([
    readRoster(file, OPTIONS),
    writeList([{ firstName: "Lina" }], OPTIONS),
    writeTemplate(OPTIONS),
    writeBadRows(file, OPTIONS, [{ row: 2, message: "There is no such center" }]),
  ]);
  expect(roster).toEqual(await read(file));
  const rosters = await Promise.all(written.map((bytes) => read(bytes)));
  expect(rosters.map(({ sheet, people }) => [sheet, people.map(({ firstName }) => firstName)])).toEqual([
    ["Beneficiaries", ["Lina"]],
    ["Beneficiaries", []],
    ["Rows to fix", ["Zoé"]],
  ]);
});
