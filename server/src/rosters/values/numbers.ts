import { type Cell, cellText } from "../files/sheet";
import { Fault } from "./fault";
import { foldValue } from "./words";

const OLDEST_AGE = 120;
const AGE = /^(\d{1,3})(?:[.,٫]\d+)? ?(?:y|yrs?|years?(?: old)?|ans?|anos?|سنه|سنوات|سنين|عاما?|اعوام)?$/;

export function readAge(cell: Cell): number | Fault {
  const years = Number(AGE.exec(foldValue(cellText(cell)))?.[1]);
  return years <= OLDEST_AGE ? years : new Fault("not-age");
}

/** Takes a decimal point or a decimal comma, but not 1,234, which could be either. */
export function readNumber(cell: Cell): number | Fault {
  if (typeof cell === "number") return cell;
  const text = foldValue(cellText(cell))
    .replace(/[ ٬](?=\d{3}\b)/g, "")
    .replace("−", "-");
  if (/^[+-]?[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return new Fault("ambiguous-number");
  if (/^[+-]?\d{1,15}([.,٫]\d+)?$/.test(text)) return Number(text.replace(/[,٫]/, "."));
  if (/^[+-]?\d{1,3}(,\d{3}){1,4}(\.\d+)?$/.test(text)) return Number(text.replaceAll(",", ""));
  if (/^[+-]?\d{1,3}(\.\d{3}){1,4}(,\d+)?$/.test(text)) return Number(text.replaceAll(".", "").replace(",", "."));
  return new Fault("not-number");
}

/** Excel keeps 15 digits of a number, and saves a long one to CSV as it shows it: 9.62791E+11. */
export function isRounded(cell: Cell): boolean {
  return typeof cell === "number" ? Math.abs(cell) >= 1e15 : /^\d([.,]\d+)?E\+\d\d$/.test(cellText(cell));
}
