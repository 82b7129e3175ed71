import type { Day } from "@rollbook/core/calendar/days";
import type { DateOrder } from "@rollbook/core/rosters/answers";
import { type Cell, cellText, dateNumbered } from "../files/sheet";
import { foldValue, MONTHS } from "./words";

/** A cell's date as `YYYY-MM-DD` or `YYYY` under each order. The field's kind decides whether it is a real one. */
export type DateReadings = Record<DateOrder, string>;

export interface Calendar {
  /** A two-digit year is the latest one that does not pass this day. */
  latest: Day;
  countsFrom1904?: boolean;
}

/** A year typed into a cell that is formatted as a date shows as a day in 1905, and a time of day as one in 1899. */
export const FIRST_PLAUSIBLE_DATE_CELL = "1910-01-01";

const LONGEST_DATE = 60;
const TIME_OF_DAY = /[ t,]+\d\d?:\d\d(:\d\d(\.\d+)?)? ?([ap]\.? ?m\.?|[صم]|z|[+-]\d\d:?\d\d)?$/;
const WEEKDAY =
  /^((mon|tues|wednes|thurs|fri|satur|sun)day|(lun|mar|mercre|jeu|vendre|same)di|dimanche|lunes|martes|miercoles|jueves|viernes|sabado|domingo),? /;
const SMALL_WORDS = /(?<=\d)(st|nd|rd|th|er)\b|\b(of|del?)\b| ?م$/g;

function compose(year: string, month: string | number, day: string, { latest }: Calendar): string {
  const rest = `-${String(month).padStart(2, "0")}-${day.padStart(2, "0")}`;
  if (year.length !== 2) return year + rest;
  return `20${year}${rest}` <= latest ? `20${year}${rest}` : `19${year}${rest}`;
}

/** The spellings that can be read in only one way. */
function readUnambiguous(text: string, calendar: Calendar): string {
  if (/^\d{4}(\.0)?$/.test(text)) return text.slice(0, 4);
  if (/^\d{5}(\.\d+)?$/.test(text)) return cellText(dateNumbered(Number(text), calendar.countsFrom1904));
  const yearFirst = /^(\d{4})[-/.\\ ]+(\d\d?)[-/.\\ ]+(\d\d?)$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (yearFirst) return compose(yearFirst[1] ?? "", yearFirst[2] ?? "", yearFirst[3] ?? "", calendar);

  const spelled = text.replace(WEEKDAY, "").replace(SMALL_WORDS, " ");
  const month = MONTHS.get(spelled.match(/\p{L}+/gu)?.join(" ") ?? "");
  const [first, second, third] = spelled.match(/\d+/g) ?? [];
  if (!month || !first || !second || third) return text;
  return first.length === 4 ? compose(first, month, second, calendar) : compose(second, month, first, calendar);
}

export function readDate(cell: Cell, calendar: Calendar): DateReadings {
  const inEitherOrder = (date: string): DateReadings => ({ "day-first": date, "month-first": date });
  const written = cellText(cell);
  if (cell instanceof Date) return inEitherOrder(written < FIRST_PLAUSIBLE_DATE_CELL ? "implausible" : written);
  if (written.length > LONGEST_DATE || /^\d{4}-\d\d-\d\d$/.test(written)) return inEitherOrder(written);

  const text = foldValue(written).replace(TIME_OF_DAY, "");
  const [, first, second, year] = /^(\d\d?)[-/.\\ ]+(\d\d?)[-/.\\ ]+(\d\d|\d{4})(?:\.| ?م)?$/.exec(text) ?? [];
  if (!first || !second || !year) return inEitherOrder(readUnambiguous(text, calendar));
  return { "day-first": compose(year, second, first, calendar), "month-first": compose(year, first, second, calendar) };
}
