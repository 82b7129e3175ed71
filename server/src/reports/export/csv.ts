import { type ArchivedFile, type Cell, inParts, type Table } from "./table";

/** The library's own pattern misses a formula that goes on over several lines. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

export async function csvFiles(tables: Table[]): Promise<ArchivedFile[]> {
  const { default: Papa } = await import("papaparse");
  const lines = (rows: Cell[][]): string => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
  function* parts({ columns, rows, rowCount }: Table): Generator<string> {
    // Without the byte-order mark, Excel garbles every name that is not ASCII.
    yield `\ufeff${lines([columns.map(({ name }) => name)])}`;
    for (const part of inParts(rows[Symbol.iterator](), rowCount)) yield lines(part);
  }
  return tables.map((table) => ({ name: `${table.name}.csv`, parts: parts(table) }));
}
