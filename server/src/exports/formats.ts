import { pick } from "es-toolkit";
import type { StoredRow } from "../database/database";
import type { Cell } from "../reports/export/table";
import type { PagedTable } from "./tables";

function toCell(value: unknown): Cell {
  return value == null || typeof value === "string" ? value : JSON.stringify(value);
}

export async function* asCsv({ columns, pages }: PagedTable): AsyncGenerator<string> {
  const { default: Papa } = await import("papaparse");
  const lines = (rows: Cell[][]): string => `${Papa.unparse(rows, { escapeFormulae: /^\s*[=+\-@]|^[\t\r]/ })}\r\n`;
  yield `\ufeff${lines([columns])}`;
  for await (const rows of pages())
    yield lines(rows.map((row) => columns.map((name) => toCell((row as StoredRow)[name]))));
}

export async function* asJsonLines({ columns, pages }: PagedTable): AsyncGenerator<string> {
  for await (const rows of pages())
    yield rows.map((row) => `${JSON.stringify(pick(row as StoredRow, columns))}\n`).join("");
}
