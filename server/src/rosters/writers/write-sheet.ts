import { buffer } from "node:stream/consumers";
import type { Language } from "@rollbook/core/languages/languages";
import { clamp } from "es-toolkit";
import { archiveOf } from "../../exports/files/archive";
import { workbookFiles } from "../../exports/files/workbook";
import { type Cell, cellText } from "../files/sheet";

const [NARROWEST, WIDEST] = [14, 70];
/** For a heading's filter button. */
const PADDING = 4;
const ROWS_TO_MEASURE = 200;

/** Columns are formatted as text, so that `=1+1` and `0791234567` stay as they are, also when typed in later. */
export async function writeSheet(name: string, titles: string[], rows: Cell[][], language: Language): Promise<Buffer> {
  const measured = [titles, ...rows.slice(0, ROWS_TO_MEASURE)];
  const columns = titles.map((title, index) => {
    const longest = Math.max(...measured.map((cells) => cellText(cells[index]).length));
    return { name: title, width: clamp(longest + PADDING, NARROWEST, WIDEST), kind: "text" as const };
  });
  return buffer(await archiveOf(workbookFiles([{ name, columns, rows, rowCount: rows.length }], language)));
}
