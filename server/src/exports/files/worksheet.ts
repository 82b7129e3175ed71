import { escape as escapeXml } from "es-toolkit";
import { columnLetter } from "../../rosters/files/sheet";
import { MAIN, STYLE, XML } from "./styles";
import type { Cell, Column } from "./table";

const DAY_MS = 86_400_000;
/** The day from which spreadsheets count. */
const DAY_ZERO = Date.parse("1899-12-30");
/** What XML cannot hold or would change, and an underscore that would be read as the start of such an escape. */
const UNWRITABLE = /[^\t\n\x20-\ufffd]|_(?=x[\da-f]{4})/gi;
const PLAIN = /^[\w :-]*$/;

/** Text is stored as a string, which no spreadsheet runs, so it needs no apostrophe and opens as typed. */
function textCell(text: string, attributes: string): string {
  const encode = (character: string): string => `_x${character.charCodeAt(0).toString(16).padStart(4, "0")}_`;
  const content = PLAIN.test(text) && !text.includes("_") ? text : escapeXml(text.replace(UNWRITABLE, encode));
  return `<c ${attributes} t="inlineStr"><is><t>${content}</t></is></c>`;
}

/** A column that holds nothing but numbers is aligned as numbers, heading included. */
function withNumbersFound(columns: Column[], rows: Cell[][]): Column[] {
  return columns.map((column, index) => {
    const isNumeric =
      rows.some((row) => typeof row[index] === "number") && rows.every((row) => typeof row[index] !== "string");
    return isNumeric ? { ...column, kind: column.kind ?? "number" } : column;
  });
}

function styleOf(cell: Cell, { kind }: Column): keyof typeof STYLE | undefined {
  if (cell instanceof Date) return "date";
  if (typeof cell === "string" && /^[\d+]+$/.test(cell)) return "digits";
  return kind === "text" && typeof cell === "number" ? undefined : kind;
}

function rowXml(cells: Cell[], columns: Column[], number: number): string {
  let xml = `<row r="${number}">`;
  for (const [index, cell] of cells.entries()) {
    if (cell === null || cell === undefined || cell === "") continue;
    const style = styleOf(cell, columns[index] as Column);
    const value = style === "date" ? (new Date(cell).getTime() - DAY_ZERO) / DAY_MS : cell;
    const attributes = `r="${columnLetter(index)}${number}"${style ? ` s="${STYLE[style]}"` : ""}`;
    xml += typeof value === "string" ? textCell(value, attributes) : `<c ${attributes}><v>${value}</v></c>`;
  }
  return `${xml}</row>`;
}

/** A sheet whose header stays in view and filters its columns, and which prints one page wide. */
export function* worksheetXml(
  declared: Column[],
  parts: Generator<Cell[][]>,
  isRightToLeft: boolean,
): Generator<string> {
  const firstRows: Cell[][] = parts.next().value ?? [];
  const columns = withNumbersFound(declared, firstRows);
  const widths = columns.map(
    ({ width, kind }, index) =>
      `<col style="${kind === "text" ? STYLE.text : 0}" min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const header = columns.map(({ name, kind }, index) => {
    const style = kind === "number" || kind === "rate" ? STYLE.numberHeading : STYLE.heading;
    return textCell(name, `r="${columnLetter(index)}1" s="${style}"`);
  });
  yield `${XML}<worksheet ${MAIN}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
<sheetViews><sheetView rightToLeft="${Number(isRightToLeft)}" workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<sheetFormatPr defaultRowHeight="19" customHeight="1"/><cols>${widths.join("")}</cols><sheetData><row r="1">${header.join("")}</row>`;
  let lastRow = 1;
  const rowsXml = (rows: Cell[][]): string => rows.map((cells) => rowXml(cells, columns, ++lastRow)).join("");
  yield rowsXml(firstRows);
  for (const rows of parts) yield rowsXml(rows);
  yield `</sheetData><autoFilter ref="A1:${columnLetter(columns.length - 1)}${lastRow}"/>
<pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/></worksheet>`;
}
