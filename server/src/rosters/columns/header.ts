import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import { compact, maxBy, uniq } from "es-toolkit";
import { cellText, isFilled, type SheetRow, TOP_ROWS } from "../files/sheet";
import { isName, meaningOf } from "./titles";

function filledCells({ cells }: SheetRow): number {
  return cells.filter(isFilled).length;
}

/** How many things the row names, with half a point more if one of them is the people's names. */
export function rateAsHeader({ cells }: SheetRow): number {
  const meanings = uniq(compact(cells.map((cell) => meaningOf(cellText(cell)))));
  return meanings.length + (meanings.some(isName) ? 0.5 : 0);
}

/** Leaves out a heading or an export's details, which are much narrower than the table below them. */
export function wideRows(rows: SheetRow[]): SheetRow[] {
  const top = rows.slice(0, TOP_ROWS);
  const widest = Math.max(...top.map(filledCells));
  return top.filter((row) => filledCells(row) * 2 >= widest || rateAsHeader(row) > 2);
}

export function findHeader(rows: SheetRow[]): SheetRow | undefined {
  const wide = wideRows(rows);
  const best = maxBy(wide, rateAsHeader);
  if (!best) return undefined;
  const rating = rateAsHeader(best);
  // Further down, one known word is more likely a value, such as "Parent", and the people above it would be lost.
  const isOnlyNames = rating > 1 && filledCells(best) === 1;
  return rating >= 2 || isOnlyNames || (rating > 0 && best === wide[0]) ? best : undefined;
}

/** Higher for rows that were split at the right separator. Where no title is known, the narrowest wide row decides. */
export function rateAsTable(rows: SheetRow[]): number {
  const header = findHeader(rows);
  if (header) return rateAsHeader(header) * 2 * ROSTER_LIMITS.columns + filledCells(header);
  return rows.length > 0 ? Math.min(ROSTER_LIMITS.columns, ...wideRows(rows).map(filledCells)) : 0;
}

/** Takes in a row of headings above the titles where it changes their sense, as "Guardian" does over "Name" and "Phone". */
export function titlesOf(header: SheetRow, above: SheetRow | undefined): string[] {
  const isHeadings = above?.number === header.number - 1 && above.cells.slice(1).some(isFilled);
  let heading = "";
  return header.cells.map((cell, index) => {
    const title = cellText(cell);
    if (!isHeadings || !title) return title;
    heading = cellText(above.cells[index]) || heading;
    const joined = `${heading} ${title}`;
    return meaningOf(joined)?.startsWith("guardian") && !meaningOf(title)?.startsWith("guardian") ? joined : title;
  });
}
