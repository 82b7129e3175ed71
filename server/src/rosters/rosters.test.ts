import { expect, test } from "vitest";
import { readRoster, writeBadRows } from "./rosters";
import { OPTIONS, read, sample } from "./testing/files";

test("the thread reads and writes, also when both are wanted at once", async () => {
  const file = sample("bad-rows.csv");
  const [roster, written] = await Promise.all([
    readRoster(file, OPTIONS),
    writeBadRows(file, OPTIONS, [{ row: 2, code: "unknown-center" }], "en"),
  ]);
  expect(roster).toEqual(await read(file));
  expect(await read(written)).toMatchObject({ sheet: "Rows to fix", people: [{ firstName: "Zoé" }] });
});
