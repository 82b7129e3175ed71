import { readFileSync } from "node:fs";
import type { Roster, RosterOptions } from "@rollbook/core/rosters/roster";
import { get } from "es-toolkit/compat";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import writeExcelFile, { type SheetData } from "write-excel-file/node";
import { readRoster } from "../read-roster";

export const OPTIONS = { kind: "beneficiaries", today: "2027-03-01" } as const;
export const SHEET_PART = "xl/worksheets/sheet1.xml";

export function sample(name: string): Buffer {
  return readFileSync(new URL(`./cases/${name}`, import.meta.url));
}

export function read(file: string | Uint8Array, options: Partial<RosterOptions> = {}): Promise<Roster> {
  return readRoster(typeof file === "string" ? Buffer.from(file) : file, { ...OPTIONS, ...options });
}

export function workbook(sheets: Record<string, SheetData>): Promise<Buffer> {
  const all = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: "dd/mm/yyyy" }));
  return writeExcelFile(all).toBuffer();
}

export function partOf(file: Uint8Array, path: string): string {
  return strFromU8(unzipSync(file)[path] ?? new Uint8Array());
}

export function withPart(file: Uint8Array, path: string, change: (markup: string) => string): Uint8Array {
  return zipSync({ ...unzipSync(file), [path]: strToU8(change(partOf(file, path))) }, { level: 1 });
}

/** What one column gives, row by row: the field's value, or the code of the row's problem. */
export async function column(title: string, cells: string[], field: string, options = {}): Promise<unknown[]> {
  const { people, problems, questions } = await read(
    [`Name\t${title}`, ...cells.map((cell) => `Lina\t${cell}`)].join("\n"),
    options,
  );
  if (questions.length > 0) return questions.map(({ code }) => `asks ${code}`);
  return cells.map((_, index) => {
    const inRow = ({ row }: { row: number }): boolean => row === index + 2;
    return problems.find(inRow)?.code ?? get(people.find(inRow), field);
  });
}
