import { randomBytes } from "node:crypto";
import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import { strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { read, SHEET_PART, sample, withPart, workbook } from "../testing/files";

const WORKBOOK = sample("title-above-header.xlsx");
const OFFICE_FILE = Buffer.from("d0cf11e0a1b11ae1", "hex");

function withRows(rows: string): Uint8Array {
  return withPart(WORKBOOK, SHEET_PART, (markup) => markup.replace("</sheetData>", `${rows}</sheetData>`));
}

function numberAt(column: string, row: number): string {
  return `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>`;
}

/** Declares the size instead of having it, which would take seconds to pack. */
function declaringHugePart(): Buffer {
  const file = Buffer.from(zipSync({ "xl/media/noise": randomBytes(250_000), ...unzipSync(WORKBOOK) }));
  const DIRECTORY_OFFSET_FROM_END = 6;
  const SIZE_OFFSET = 24;
  const firstEntry = file.readUInt32LE(file.length - DIRECTORY_OFFSET_FROM_END);
  file.writeUInt32LE(ROSTER_LIMITS.unpackedBytes, firstEntry + SIZE_OFFSET);
  return file;
}

test.each([
  ["empty-file", () => ""],
  ["empty-file", () => "\n,,\n"],
  ["old-excel", () => OFFICE_FILE],
  ["password-protected", () => Buffer.concat([OFFICE_FILE, Buffer.from("EncryptedPackage", "utf16le")])],
  ["pdf", () => "%PDF-1.7\nName,Age"],
  ["image", () => Buffer.from("89504e470d0a1a0a0000000d49484452", "hex")],
  ["image", () => Buffer.from("ffd8ffe000104a464946", "hex")],
  ["other-format", () => zipSync({ "content.xml": strToU8("<office/>") })],
  ["other-format", () => "<html><table><tr><td>Name</td></tr></table></html>"],
  ["damaged", () => WORKBOOK.subarray(0, 3000)],
  ["damaged", () => withRows("<row><c><v>")],
  ["damaged", () => withRows(`<row><c><v>${"1".repeat(2_000_000)}</v></c></row>`)],
  ["file-too-large", () => Buffer.alloc(ROSTER_LIMITS.bytes + 1, "a")],
  ["unpacks-too-large", declaringHugePart],
  ["too-many-rows", () => `Name\n${"A1\n".repeat(ROSTER_LIMITS.rows + 1)}`],
  ["too-many-rows", () => withRows(Array.from({ length: 100_100 }, (_, at) => numberAt("A", at + 11)).join(""))],
  ["too-many-cells", () => withRows(numberAt("XFD", 11))],
  ["too-many-cells", () => `Name,Age\nLina${",".repeat(600)}x`],
  ["broken-quotes", () => 'Name,Notes\nLina,"new\nOmar,old'],
  ["second-table", () => "Name,Phone,Notes\nLina,,\nNotes,Name,Age\nnew,Omar,9"],
])("a file is refused as %s", async (code, file) => {
  expect(await read(file())).toMatchObject({ refusal: { code }, people: [] });
});

test("answers that do not fit the file are refused", async () => {
  expect((await read(WORKBOOK, { answers: { sheet: "Other" } })).refusal.code).toBe("no-such-sheet");
  expect((await read(WORKBOOK, { answers: { columns: { B: "jobRole" } } })).refusal.code).toBe("no-such-column");
});

describe("a workbook is read as a person sees it", () => {
  test("rows that are only formatted count for nothing, and later rows keep their numbers", async () => {
    const empty = Array.from({ length: 100_100 }, (_, at) => `<row r="${at + 11}"><c r="B${at + 11}" s="1"/></row>`);
    const { people, problems } = await read(withRows(empty.join("") + numberAt("G", 100_111)));
    expect([people.length, problems]).toMatchObject([7, [{ row: 100_111, field: "firstName" }]]);
  });

  test("a sheet may have prefixes, runs of text, numbered characters and cells without an address", async () => {
    const cell = (...runs) =>
      `<x:c t="inlineStr"><x:is>${runs.map((run) => `<x:r><x:t>${run}</x:t></x:r>`).join("\n")}<x:rPh><x:t>hint</x:t></x:rPh></x:is></x:c>`;
    const rows = [
      cell("Name") + cell("Phone") + cell("Born") + cell("Consent"),
      `${cell("Zo", "&#233;&#127793;")}<x:c/><x:c t="d"><x:v>2016-05-04T00:00:00</x:v></x:c><x:c t="b"><x:v>1</x:v></x:c>`,
    ];
    const markup = `<x:worksheet xmlns:x="main"><x:sheetData><x:row>${rows.join("</x:row><x:row>")}</x:row></x:sheetData></x:worksheet>`;
    expect((await read(withPart(WORKBOOK, SHEET_PART, () => markup))).people).toEqual([
      { row: 2, firstName: "Zoé🌱", birthDate: "2016-05-04", consent: true },
    ]);
  });

  test("a format that shows a leading zero keeps it", async () => {
    const phones = ["0000000000", '0#" "##" "##" "##" "##'].map((format) => ["Lina", { value: 612345678, format }]);
    const { people } = await read(await workbook({ List: [["Name", "Phone"], ...phones] }));
    expect(people.map(({ phone }) => phone)).toEqual(["0612345678", "0612345678"]);
  });

  test("a cell that is merged downwards holds for each of its rows", async () => {
    const List = [
      ["Group", "Name"],
      [{ value: "Falcons", rowSpan: 2 }, "Lina"],
      [null, "Omar"],
      [null, "Sami"],
    ];
    const { people } = await read(await workbook({ List }));
    expect(people.map(({ groupNames }) => groupNames)).toEqual([["Falcons"], ["Falcons"], undefined]);
  });

  test.each([
    ["formula-error", '<c r="D10" t="e"><f>A1</f><v>#REF!</v></c>'],
    ["formula-error", '<c r="D10"><f>A1</f><v/></c>'],
    ["not-birth-date", '<c r="D10" s="1"><v>2016</v></c>'],
  ])("a birth date that only seems to be one is the problem %s", async (code, cell) => {
    const file = withPart(WORKBOOK, SHEET_PART, (markup) => markup.replace(/<c r="D10".*?<\/c>/, cell));
    expect((await read(file)).problems).toMatchObject([{ row: 10, column: "D", code }]);
  });

  test.each(["1", "true"])("days count from 1904 where date1904 is %s", async (flag) => {
    const file = withPart(WORKBOOK, "xl/workbook.xml", (markup) =>
      markup.replace("<workbookPr", `$& date1904="${flag}"`),
    );
    expect((await read(file)).people[0].birthDate).toBe("2019-04-04");
  });
});
