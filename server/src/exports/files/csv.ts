import type { ArchiveEntry } from "./archive";
import { type Cell, inParts, type Table } from "./table";

/** The library's own pattern misses a formula that goes on over several lines. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

/** Without it, Excel garbles every name that is not ASCII. */
export const BYTE_ORDER_MARK = "\ufeff";

export async function csvLines(): Promise<(rows: Cell[][]) => string> {
  const { default: Papa } = await import("papaparse");
  return (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

export async function csvFiles(tables: Table[]): Promise<ArchiveEntry[]> {
  const lines = await csvLines();
  function* parts({ columns, rows, rowCount }: Table): Generator<string> {
    yield BYTE_ORDER_MARK + lines([columns.map(({ name }) => name)]);
    for (const part of inParts(rows[Symbol.iterator](), rowCount)) yield lines(part);
  }
  return tables.map((table) => ({ name: `${table.name}.csv`, content: parts(table) }));
}
