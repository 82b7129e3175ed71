import writeExcelFile, { type Cell as WrittenCell } from "write-excel-file/node";
import { type Cell, cellText } from "../files/sheet";
import { textColumns } from "./text-columns";

const [NARROWEST, WIDEST] = [14, 50];
const ROWS_TO_MEASURE = 200;
// What XML cannot hold or the library would drop, and an underscore that would be read as the start of an escape.
const NEEDS_ESCAPE = /(?![\t\n])[\p{Cc}\p{Noncharacter_Code_Point}\ufffd]|_(?=x[\da-fA-F]{4})/gu;

function escapeText(text: string): string {
  const escapeUnit = (unit: string): string => `_x${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`;
  // The library looks texts up in a plain object, and would write a broken file for the job role "constructor".
  if (text in Object.prototype) return `${text} `;
  return text.replace(NEEDS_ESCAPE, (character) => character.split("").map(escapeUnit).join(""));
}

/** Text is formatted as text, so that `=1+1` and `0791234567` stay as they are even when someone edits the cell. */
function toWritten(cell: Cell): WrittenCell {
  if (cell instanceof Date) return { value: cell, format: "yyyy-mm-dd" };
  if (typeof cell === "number") return cell;
  return cell === "" ? null : { value: escapeText(cell), format: "@" };
}

export function writeSheet(name: string, titles: string[], rows: Cell[][]): Promise<Buffer> {
  const measured = [titles, ...rows.slice(0, ROWS_TO_MEASURE)];
  const columns = titles.map((_, index) => {
    const longest = Math.max(...measured.map((cells) => cellText(cells[index]).length));
    return { width: Math.min(WIDEST, Math.max(NARROWEST, longest + 2)) };
  });
  const header = titles.map((title) => ({ value: escapeText(title), fontWeight: "bold" as const }));
  const data = [header, ...rows.map((cells) => cells.map(toWritten))];
  return writeExcelFile(data, { sheet: name, columns, stickyRowsCount: 1 }, { features: [textColumns] }).toBuffer();
}
