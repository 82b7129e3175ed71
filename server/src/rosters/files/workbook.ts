import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import { zipSync } from "fflate";
import readExcelFile from "read-excel-file/universal";
import { Refusal } from "../refusal";
import { type Cell, isFilled, type Sheet, type SheetRow, textCell } from "./sheet";
import { fillMerged, keepShownText, type Merge, mergesIn, paddedLengths } from "./shown-values";
import { markupOf, measureSheet, sheetPaths, unpack, WORKBOOK_PART, withoutEmptyRows } from "./workbook-parts";

interface Checked {
  /** The workbook again, uncompressed, so that the library sees only what was checked. */
  zip: Uint8Array;
  mergesBySheet: Merge[][];
  countsFrom1904: boolean;
}

function check(bytes: Uint8Array): Checked {
  const parts = unpack(bytes);
  const lengths = paddedLengths(markupOf(parts["xl/styles.xml"]));
  let cells = 0;
  const mergesBySheet = sheetPaths(parts).map((path) => {
    const markup = markupOf(parts[path]);
    cells += measureSheet(markup);
    if (cells > ROSTER_LIMITS.cells) throw new Refusal("too-many-cells");
    const shown = keepShownText(withoutEmptyRows(markup), lengths);
    if (shown !== markup) parts[path] = Buffer.from(shown, "latin1");
    return mergesIn(markup);
  });
  // LibreOffice writes "true", which the library takes for false, and every date would be four years out.
  const workbook = markupOf(parts[WORKBOOK_PART]).replace('date1904="true"', 'date1904="1"');
  parts[WORKBOOK_PART] = Buffer.from(workbook, "latin1");
  return { zip: zipSync(parts, { level: 0 }), mergesBySheet, countsFrom1904: workbook.includes('date1904="1"') };
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? "#NUM!" : value;
  return typeof value === "number" ? value : textCell(String(value ?? ""));
}

function filledRows(data: unknown[][]): SheetRow[] {
  const rows: SheetRow[] = [];
  data.forEach((values, index) => {
    const cells = values.map(toCell);
    if (cells.some(isFilled)) rows.push({ number: index + 1, cells });
  });
  return rows;
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const { zip, mergesBySheet, countsFrom1904 } = check(bytes);
    const sheets = await readExcelFile(zip.buffer as ArrayBuffer);
    // A tab that is only a chart has no data.
    return sheets.map(({ sheet: name, data = [] }, position) => {
      const rows = filledRows(data);
      fillMerged(rows, mergesBySheet[position] ?? []);
      return { name, rows, countsFrom1904 };
    });
  } catch (error) {
    // The libraries' errors are dropped, because they can quote a cell.
    throw error instanceof Refusal ? error : new Refusal("damaged");
  }
}
