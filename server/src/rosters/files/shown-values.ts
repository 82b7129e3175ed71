import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import { Refusal } from "../refusal";
import { columnIndex, isFilled, type SheetRow } from "./sheet";
import { attribute, tagsNamed } from "./workbook-parts";

// Where the values that the library gives are not the ones that a person sees in the sheet.

const STYLED_NUMBER = /<c r="(\w+)" s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g;

/** By style, the number of digits to which a format such as `0000000000` or `0#" "##" "##` pads with zeros. */
export function paddedLengths(styles: string): number[] {
  const lengths = new Map<string, number>();
  for (const tag of tagsNamed("numFmt", styles)) {
    const format = attribute("formatCode", tag).replace(/&quot;|\\|[ ()-]/g, "");
    if (/^0[0#]+$/.test(format)) lengths.set(attribute("numFmtId", tag), format.length);
  }
  const cellStyles = styles.slice(styles.indexOf("<cellXfs"));
  return tagsNamed("xf", cellStyles).map((tag) => lengths.get(attribute("numFmtId", tag)) ?? 0);
}

/** Turns into text what would be lost: a phone's leading zero, and errors such as #REF!, which would read as empty. */
export function keepShownText(markup: string, lengths: number[]): string {
  const withErrors = markup.replaceAll(' t="e"><', ' t="str"><');
  if (!lengths.some(Boolean)) return withErrors;
  return withErrors.replace(STYLED_NUMBER, (cell, address: string, style: string, digits: string) => {
    const length = lengths[Number(style)] ?? 0;
    return digits.length < length ? `<c r="${address}" t="str"><v>${digits.padStart(length, "0")}</v>` : cell;
  });
}

export interface Merge {
  column: number;
  top: number;
  bottom: number;
}

export function mergesIn(markup: string): Merge[] {
  return tagsNamed("mergeCell", markup.slice(markup.lastIndexOf("sheetData>"))).flatMap((tag) => {
    const [, letters, top, bottom] = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(attribute("ref", tag)) ?? [];
    return letters ? [{ column: columnIndex(letters), top: Number(top), bottom: Number(bottom) }] : [];
  });
}

/** A cell that is merged downwards, such as a group's name beside its children, is stored only in its top row. */
export function fillMerged(rows: SheetRow[], merges: Merge[]): void {
  const positions = new Map(merges.length > 0 ? rows.map(({ number }, position) => [number, position]) : []);
  let filled = 0;
  for (const { column, top, bottom } of merges) {
    let position = positions.get(top) ?? rows.length;
    const cell = rows[position]?.cells[column] ?? "";
    if (!isFilled(cell)) continue;
    for (let row = rows[++position]; row && row.number <= bottom; row = rows[++position]) {
      row.cells[column] = cell;
      if (++filled > ROSTER_LIMITS.cells) throw new Refusal("too-many-cells");
    }
  }
}
