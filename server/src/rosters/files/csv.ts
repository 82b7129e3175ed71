import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import { maxBy } from "es-toolkit";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import Papa from "papaparse";
import { Refusal } from "../refusal";
import { isFilled, MOST_SHEET_ROWS, type Sheet, type SheetRow, TOP_ROWS, textCells } from "./sheet";

// With every encoding to choose from, French is taken for Polish.
const ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "windows-1252", "windows-1256", "windows-1251"];
// The comma is late, so that a single column of "Diallo, Hélène" stays whole.
const SEPARATORS = ["\t", ";", ",", "|"];
// Excel can save every one of its rows as bare separators.
const MOST_LINES = 2 ** 20 + 1;
const PREVIEW_CHARACTERS = 100_000;
const MARKUP = /^\s*(<[?!a-z]|\{\\rtf|[[{]\s*["{])/i;

function decode(bytes: Buffer): string {
  const { encoding, mimeType } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  // The detector names an encoding by its byte-order mark, and the decoder by its byte order.
  const names: Record<string, string> = { "UTF-8-SIG": "utf-8", "UTF-16": bytes[0] === 0xfe ? "utf-16be" : "utf-16le" };
  if (encoding) return iconv.decode(bytes, names[encoding] ?? encoding);
  if (mimeType === "application/pdf") throw new Refusal("pdf");
  throw new Refusal(mimeType?.startsWith("image/") ? "image" : "other-format");
}

/** Some systems write `="0791"` to keep Excel from dropping the zero. */
function unwrapped(text: string): string {
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}

function topRows(text: string, delimiter: string): SheetRow[] {
  const { data } = Papa.parse<string[]>(text.slice(0, PREVIEW_CHARACTERS), { delimiter, skipEmptyLines: "greedy" });
  return data
    .slice(0, TOP_ROWS)
    .map((cells, index) => ({ number: index + 1, cells: cells.map(unwrapped).map(textCells()) }));
}

/** The parser takes a quotation mark as such only straight after the separator, and people type a space there. */
function closeUpQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*){0,1000}")`, "gm"), "$1$2");
}

/** The separator is the one that gives the best table. A title line above the list misleads the parser's own guess. */
export function readCsv(bytes: Buffer, rateAsTable: (rows: SheetRow[]) => number): Sheet {
  const text = decode(bytes).replace(/\r\n?/g, "\n");
  if (/^[\s,;|"]*$/.test(text)) throw new Refusal("empty-file");
  if (MARKUP.test(text)) throw new Refusal("other-format");
  const delimiter = maxBy(SEPARATORS, (separator) => rateAsTable(topRows(text, separator))) ?? ",";
  const rows: SheetRow[] = [];
  const textCell = textCells();
  let number = 0;
  Papa.parse<string[]>(closeUpQuotes(text, delimiter), {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole file into lines before the first can be counted.
    fastMode: false,
    step({ data, errors }) {
      number++;
      if (errors.length > 0) throw new Refusal("broken-quotes", { row: number });
      if (data.findLastIndex(isFilled) >= ROSTER_LIMITS.columns) throw new Refusal("too-many-cells");
      const cells = data.slice(0, ROSTER_LIMITS.columns).map(unwrapped).map(textCell);
      if (cells.some(isFilled)) rows.push({ number, cells });
      if (rows.length > MOST_SHEET_ROWS || number > MOST_LINES) throw new Refusal("too-many-rows");
    },
  });
  return { rows };
}
