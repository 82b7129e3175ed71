import { DateTime, IANAZone } from "luxon";
import memoizeOne from "memoize-one";

/** `YYYY-MM-DD`. Never an instant, so it reads the same in every zone and sorts as text. */
export type Day = string;

export function isDay(text: string): boolean {
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function isTimeZone(name: string): boolean {
  // Newer engines also take "+03:00", which would ignore clock changes.
  return /^[A-Z]/.test(name) && IANAZone.isValidZone(name);
}

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
// A zone's offset is slow to look up, and every request asks for it several times.
const dayOfMinute = memoizeOne((minute: number, zone: string) =>
  toDay(DateTime.fromMillis(minute * MINUTE_MS, { zone })),
);

/** The day that it is in `timeZone` at an instant given in epoch milliseconds. */
export function dayAt(instant: number, timeZone: string): Day {
  return dayOfMinute(Math.floor(instant / MINUTE_MS), timeZone);
}

// A day alone is read as UTC, where all days are equally long. Luxon takes many times as long over these two.
export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function laterOf(day: Day, other: Day): Day {
  return day > other ? day : other;
}

export function earlierOf(day: Day, other: Day): Day {
  return laterOf(day, other) === day ? other : day;
}

export function parseDay(day: Day): DateTime {
  return DateTime.fromISO(day, { zone: "utc" });
}

export function toDay(dateTime: DateTime): Day {
  const day = dateTime.toISODate();
  if (day === null) throw new RangeError(`Not a day: ${dateTime.invalidReason}`);
  return day;
}

/** Both ends are inclusive, and a missing end is open. */
export interface Period {
  startDate: Day;
  endDate?: Day | null;
}

export function spans(period: Period, day: Day): boolean {
  return period.startDate <= day && (!period.endDate || day <= period.endDate);
}
