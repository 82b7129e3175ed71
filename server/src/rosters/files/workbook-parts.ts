import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import { sum } from "es-toolkit";
import { unzipSync } from "fflate";
import { Refusal } from "../refusal";
import { columnIndex, MOST_SHEET_ROWS } from "./sheet";

export type Parts = Record<string, Uint8Array>;

export const WORKBOOK_PART = "xl/workbook.xml";
// An empty cell that only has a style closes itself.
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

/** One character for each byte, so that a part can be searched and changed without decoding it. */
export function markupOf(part: Uint8Array | undefined): string {
  return part ? Buffer.from(part.buffer, part.byteOffset, part.byteLength).toString("latin1") : "";
}

export function tagsNamed(name: string, markup: string): string[] {
  return markup.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, "g")) ?? [];
}

export function attribute(name: string, tag: string): string {
  return new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1] ?? "";
}

/** The size is checked before anything is unpacked, and no part can grow past the size that it declares. */
export function unpack(bytes: Uint8Array): Parts {
  const sizes: [name: string, size: number][] = [];
  unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      sizes.push([name, Math.max(size, originalSize)]);
      return false;
    },
  });
  if (!sizes.some(([name]) => name === WORKBOOK_PART)) throw new Refusal("other-format");
  if (sum(sizes.map(([, size]) => size)) > ROSTER_LIMITS.unpackedBytes) throw new Refusal("unpacks-too-large");
  return unzipSync(bytes, { filter: ({ name }) => /^xl\/.*\.(xml|rels)$/.test(name) });
}

/** The path of each sheet's part, in the order of the tabs. */
export function sheetPaths(parts: Parts): string[] {
  const relations = tagsNamed("Relationship", markupOf(parts["xl/_rels/workbook.xml.rels"]));
  const targets = new Map(relations.map((tag) => [attribute("Id", tag), attribute("Target", tag)]));
  return tagsNamed("sheet", markupOf(parts[WORKBOOK_PART])).map((tag) => {
    const target = targets.get(attribute("id", tag)) ?? "";
    return target.startsWith("/") ? target.slice(1) : `xl/${target}`;
  });
}

/** Formatting a whole sheet can store a million empty rows, on which the library would spend minutes. */
export function withoutEmptyRows(markup: string): string {
  return markup.replace(/<c r=[^<>]*\/>/g, "").replace(/<row r=[^<>]*(?:\/>|><\/row>)/g, "");
}

/** The number of cells from A1 to the last filled row and column. Far quicker than parsing, so a refusal comes at once. */
export function measureSheet(markup: string): number {
  let [rows, lastRow, width] = [0, 0, 0];
  for (const [, letters = "", digits] of markup.matchAll(FILLED_CELL)) {
    width = Math.max(width, columnIndex(letters) + 1);
    if (Number(digits) <= lastRow) continue;
    lastRow = Number(digits);
    if (++rows > MOST_SHEET_ROWS) throw new Refusal("too-many-rows");
  }
  if (width > ROSTER_LIMITS.columns) throw new Refusal("too-many-cells");
  return lastRow * width;
}
