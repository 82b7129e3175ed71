import { inRange, memoize } from "es-toolkit";
import { isDateFormat } from "numfmt";
import { type Cell, dateNumbered } from "./sheet";
import type { Parts } from "./workbook-parts";

/** A stored number, as a person sees it in the sheet. */
export type Shown = (value: number) => Cell;

/** The formats that ECMA-376 numbers itself, and that a workbook therefore does not spell out. */
const BUILT_IN_DATES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;

/** A format such as `0000000000` or `0#" "##" "##` shows a phone's leading zero, which the number lacks. */
function padded(format: string): Shown {
  const digits = format.replace(/["\\ ()-]/g, "");
  const length = /^0[0#]+$/.test(digits) ? digits.length : 0;
  const isShort = (value: number): boolean => Number.isInteger(value) && value >= 0 && String(value).length < length;
  return (value) => (length > 0 && isShort(value) ? String(value).padStart(length, "0") : value);
}

/** By the number of a cell's style. */
export async function readNumberFormats(parts: Parts, path: string, countsFrom1904: boolean): Promise<Shown[]> {
  const spelled = await parts.elements(path, "numFmts", "numFmt");
  const formats = new Map(spelled.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  const asDate = memoize((days: number): Cell => {
    const date = dateNumbered(days, countsFrom1904);
    return Number.isNaN(date.getTime()) ? "#NUM!" : date;
  });
  return (await parts.elements(path, "cellXfs", "xf")).map(({ numFmtId }) => {
    const format = formats.get(numFmtId);
    if (format) return isDateFormat(format) ? asDate : padded(format);
    return BUILT_IN_DATES.some(([first, last]) => inRange(Number(numFmtId), first, last + 1)) ? asDate : Number;
  });
}
