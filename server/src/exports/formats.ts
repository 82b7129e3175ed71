import { pick } from "es-toolkit";
import type { StoredRow } from "../database/database";
import { BYTE_ORDER_MARK, csvLines } from "./files/csv";
import type { Cell } from "./files/table";
import type { PagedTable } from "./tables";

function toCell(value: unknown): Cell {
  return value == null || typeof value === "string" ? value : JSON.stringify(value);
}

export async function* asCsv({ columns, pages }: PagedTable): AsyncGenerator<string> {
  const lines = await csvLines();
  yield BYTE_ORDER_MARK + lines([columns]);
  for await (const rows of pages())
    yield lines(rows.map((row) => columns.map((name) => toCell((row as StoredRow)[name]))));
}

export async function* asJsonLines({ columns, pages }: PagedTable): AsyncGenerator<string> {
  for await (const rows of pages())
    yield rows.map((row) => `${JSON.stringify(pick(row as StoredRow, columns))}\n`).join("");
}
