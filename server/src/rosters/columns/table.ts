import { foldForSearch } from "@rollbook/core/records/search";
import type { RosterAnswers } from "@rollbook/core/rosters/answers";
import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import type { RosterQuestion } from "@rollbook/core/rosters/roster";
import { type Cell, cellText, isFilled, type Sheet, type SheetRow } from "../files/sheet";
import { ask, choose, chooseText } from "../questions";
import { Refusal } from "../refusal";
import { findHeader, rateAsHeader, titlesOf, wideRows } from "./header";
import { isName, meaningOf } from "./titles";

export interface Table {
  sheet: Sheet;
  /** 0 for a list without titles. */
  headerRow: number;
  titles: string[];
  rows: SheetRow[];
}

// A question mark may be all that is left of a name.
const SOMETHING = /[\p{L}\p{N}?]/u;
const TOTAL = /^((grand |sub-?|sous-)?total( general)?|(ال)?(مجموع|اجمالي)( الكلي| العام)?)[\s:]*\d*$/;

function listsPeople({ rows }: Sheet): boolean {
  const header = findHeader(rows);
  return (
    header !== undefined && header !== rows.at(-1) && header.cells.some((cell) => isName(meaningOf(cellText(cell))))
  );
}

function candidateSheets(sheets: Sheet[], wanted: string | undefined): Sheet[] {
  if (wanted !== undefined) return sheets.filter(({ name }) => name === wanted);
  const lists = sheets.filter(listsPeople);
  return lists.length > 0 ? lists : sheets;
}

/** A rule drawn in dashes, or a total. */
function isFurniture({ cells }: SheetRow): boolean {
  const [first, ...rest] = cells.filter(isFilled);
  const says = (cell: Cell | undefined, pattern: RegExp): boolean => pattern.test(cellText(cell));
  if (!says(first, SOMETHING) && !rest.some((cell) => says(cell, SOMETHING))) return true;
  return !rest.some((cell) => says(cell, /\p{L}/u)) && TOTAL.test(foldForSearch(cellText(first)));
}

function holdsTitles(row: SheetRow): boolean {
  // Titles have no digits, and sparing the other rows the look-up saves most of the time.
  if (row.cells.some((cell) => typeof cell !== "string" || /\d/.test(cell))) return false;
  return rateAsHeader(row) > Math.max(2, row.cells.filter(isFilled).length * 0.6);
}

/** A printed list repeats its titles on each page. Other titles would have the rows below them misread. */
function rowsOfPeople(rows: SheetRow[], header: SheetRow | undefined): SheetRow[] {
  return rows.filter((row) => {
    if (isFurniture(row)) return false;
    if (!header) return true;
    if (row.cells.every((cell, index) => cell === (header.cells[index] ?? ""))) return false;
    if (holdsTitles(row)) throw new Refusal("second-table", { row: row.number, headerRow: header.number });
    return true;
  });
}

/** The list of people in a file, or what must be asked to find it. */
export function findTable(sheets: Sheet[], answers: RosterAnswers): Table | RosterQuestion {
  const candidates = candidateSheets(sheets, answers.sheet);
  const [sheet] = candidates;
  if (!sheet) throw new Refusal("no-such-sheet", { sheet: answers.sheet ?? "" });
  if (candidates.length > 1)
    return ask("sheet", undefined, ...candidates.map(({ name = "" }) => chooseText(name, { sheet: name })));

  const headerRow = answers.headerRow ?? findHeader(sheet.rows)?.number;
  if (headerRow === undefined) {
    const row = wideRows(sheet.rows)[0]?.number ?? 1;
    return ask("header-row", { row }, choose("has-titles", { headerRow: row }), choose("no-titles", { headerRow: 0 }));
  }
  const position = sheet.rows.findIndex(({ number }) => number === headerRow);
  const header = sheet.rows[position];
  const below = sheet.rows.filter(({ number }) => number > headerRow);
  const rows = rowsOfPeople(below, header);
  if (rows.length > ROSTER_LIMITS.rows) throw new Refusal("too-many-rows");
  return { sheet, headerRow, titles: header ? titlesOf(header, sheet.rows[position - 1]) : [], rows };
}
