import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";

/** Text is trimmed, and an empty cell is "". A date is in UTC. */
export type Cell = string | number | Date;

export interface SheetRow {
  number: number;
  cells: Cell[];
}

export interface Sheet {
  /** A CSV file's one sheet has none. */
  name?: string;
  /** Only those that hold anything. */
  rows: SheetRow[];
  /** Old Mac workbooks number their days from 1904. */
  countsFrom1904?: boolean;
}

/** How many filled rows are searched for the column titles. */
export const TOP_ROWS = 50;
export const MOST_SHEET_ROWS = ROSTER_LIMITS.rows + TOP_ROWS;

export function isFilled(cell: Cell | undefined): boolean {
  return cell !== undefined && cell !== "";
}

export function cellText(cell: Cell | undefined): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? "");
}

const MOST_SHARED_TEXTS = 50_000;

/** Makes text cells, and keeps a text that a list repeats only once. */
export function textCells(): (text: string) => string {
  const shared = new Map<string, string>();
  return (text) => {
    const known = shared.get(text);
    if (known !== undefined) return known;
    // macOS writes an accent as a character of its own. The copy lets go of the file, which a slice would keep alive.
    const cell = Buffer.from(text.trim().normalize()).toString();
    if (shared.size < MOST_SHARED_TEXTS) shared.set(cell, cell);
    return cell;
  };
}

/** The day that a spreadsheet stores as this number. */
export function dateNumbered(days: number, countsFrom1904 = false): Date {
  const dayZero = countsFrom1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  return new Date(dayZero + Math.floor(days) * 86_400_000);
}

export function columnLetter(index: number): string {
  return (index < 26 ? "" : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
}

export function columnIndex(letters: string): number {
  let number = 0;
  for (let at = 0; at < letters.length; at++) number = number * 26 + letters.charCodeAt(at) - 64;
  return number - 1;
}
