import { buffer } from "node:stream/consumers";
import { range } from "es-toolkit";
import JSZip from "jszip";
import readWorkbook from "read-excel-file/node";
import { expect, test } from "vitest";
import { archiveOf } from "../../exports/files/archive";
import { csvFiles } from "../../exports/files/csv";
import { workbookFiles } from "../../exports/files/workbook";
import { tableOf } from "./columns";
import { ExportProgress } from "./progress";

const numbers = (count) =>
  tableOf(
    "Marks",
    ["value"],
    range(count).map((value) => ({ value })),
  );

test("a table that is too long for one sheet goes on in the next, with no row lost or doubled", async () => {
  const sheets = await readWorkbook(await buffer(await archiveOf(workbookFiles([numbers(1000)], "en", 450))));
  expect(sheets.map(({ sheet, data }) => `${sheet}: ${data.length - 1}`)).toEqual([
    "Marks: 450",
    "Marks 2: 450",
    "Marks 3: 100",
  ]);
  expect(sheets.flatMap(({ data }) => data.slice(1).flat())).toEqual(range(1000));
});

test("characters that XML cannot hold are written as a spreadsheet's own escapes", async () => {
  const table = tableOf("names", ["name"], [{ name: "a\u0007b_x0041_\uffff" }]);
  const zip = await JSZip.loadAsync(await buffer(await archiveOf(workbookFiles([table], "en"))));
  expect(await zip.file("xl/worksheets/sheet1.xml").async("string")).toContain("<t>a_x0007_b_x005f_x0041__xffff_</t>");
});

test("an export is made only as fast as it is read, tells its progress to its caller alone, and is then forgotten", async () => {
  const [progress, caller] = [new ExportProgress(), { orgId: "org", userId: "user" }];
  const file = await progress.follow(caller, "ticket", [numbers(300_000)], async (tables) =>
    archiveOf(await csvFiles(tables)),
  );
  expect(progress.shareOf(caller, "ticket")).toBe(0);
  const parts = file[Symbol.asyncIterator]();
  for (const _ of range(10)) await parts.next();
  expect(progress.shareOf(caller, "ticket")).toBeGreaterThan(0);
  expect(progress.shareOf(caller, "ticket")).toBeLessThan(0.5);
  expect(progress.shareOf({ ...caller, userId: "other" }, "ticket")).toBeNull();
  file.destroy();
  await expect.poll(() => progress.shareOf(caller, "ticket")).toBeNull();
});
