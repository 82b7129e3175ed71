import { escape as escapeXml, lowerCase, upperFirst } from "es-toolkit";
import type { Cell, Column } from "./table";

export const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';

/** Positions among the `cellXfs` of `STYLES`. */
const STYLE = { header: 1, date: 2, rate: 3 };

export const STYLES = `${XML}<styleSheet ${MAIN}>
<numFmts count="2"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/><numFmt numFmtId="165" formatCode="0.0"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><color rgb="FFFFFFFF"/><name val="Calibri"/></font></fonts>
<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="FF17593F"/></patternFill></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/></cellXfs>
</styleSheet>`;

const DAY_MS = 86_400_000;
/** The day from which spreadsheets count. */
const DAY_ZERO = Date.parse("1899-12-30");
/** What XML cannot hold or would change, and an underscore that would be read as the start of such an escape. */
const UNWRITABLE = /[^\t\n\x20-\ufffd]|_(?=x[\da-f]{4}_)/gi;
const PLAIN = /^[\w :-]*$/;

export function titleOf(name: string): string {
  return upperFirst(lowerCase(name));
}

/** Text is stored as a string, which no spreadsheet runs, so it needs no apostrophe and opens as typed. */
function textCell(text: string, attributes: string): string {
  const encode = (character: string): string => `_x${character.charCodeAt(0).toString(16).padStart(4, "0")}_`;
  const content = PLAIN.test(text) && !text.includes("_") ? text : escapeXml(text.replace(UNWRITABLE, encode));
  return `<c ${attributes} t="inlineStr"><is><t>${content}</t></is></c>`;
}

/** No table has more than 26 columns. */
function letterOf(column: number): string {
  return String.fromCharCode("A".charCodeAt(0) + column);
}

function rowXml(cells: Cell[], columns: Column[], number: number): string {
  let xml = `<row r="${number}">`;
  for (const [index, cell] of cells.entries()) {
    if (cell === null || cell === undefined || cell === "") continue;
    const kind = columns[index]?.kind;
    const value = kind === "date" ? (Date.parse(String(cell)) - DAY_ZERO) / DAY_MS : cell;
    const attributes = `r="${letterOf(index)}${number}"${kind ? ` s="${STYLE[kind]}"` : ""}`;
    xml += typeof value === "number" ? `<c ${attributes}><v>${value}</v></c>` : textCell(value, attributes);
  }
  return `${xml}</row>`;
}

/** A sheet whose header stays in view and filters its columns, and which prints one page wide. */
export function* worksheetXml(columns: Column[], parts: Iterable<Cell[][]>): Generator<string> {
  const widths = columns.map(
    ({ width }, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const header = columns.map(({ name }, index) =>
    textCell(titleOf(name), `r="${letterOf(index)}1" s="${STYLE.header}"`),
  );
  yield `${XML}<worksheet ${MAIN}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join("")}</cols><sheetData><row r="1">${header.join("")}</row>`;
  let lastRow = 1;
  for (const rows of parts) yield rows.map((cells) => rowXml(cells, columns, ++lastRow)).join("");
  yield `</sheetData><autoFilter ref="A1:${letterOf(columns.length - 1)}${lastRow}"/>
<pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/></worksheet>`;
}
