import type { Day } from "@rollbook/core/calendar/days";
import { MARK_STATUSES, type MarkStatus } from "@rollbook/core/records/choices";

export const ORIGIN = ["projectId", "centerId", "groupId", "activityId"] as const;

export interface Origin {
  projectId: string;
  centerId: string;
  groupId: string | null;
  activityId: string;
}

export interface Heading {
  date: Day;
  startTime: string;
  id: string;
  endTime: string;
}

/**
 * A held session as one line of text: its heading, then a digit for each seat, which is that person's mark.
 * Lines sort by date and start time.
 */
export type Sheet = string;

/** Sheets of one origin, in order. A person's seat is their position in `people`. */
export interface Page extends Origin {
  id: string;
  people: string[];
  sheets: Sheet[];
}

const FIRST_SEAT = "2027-03-01".length + "09:00".length + 36 + "10:00".length;
const ZERO = "0".charCodeAt(0);
const UNMARKED = MARK_STATUSES.length;

export function writeSheet({ date, startTime, id, endTime }: Heading, bySeat: (MarkStatus | undefined)[]): Sheet {
  const digits = bySeat.map((status) => (status ? MARK_STATUSES.indexOf(status) : UNMARKED));
  return [date, startTime, id, endTime].join("") + digits.join("");
}

export const dateOf = (sheet: Sheet): Day => sheet.slice(0, 10);
export const sessionIdOf = (sheet: Sheet): string => sheet.slice(15, 51);

export function headingOf(sheet: Sheet): Heading {
  const [startTime, endTime] = [sheet.slice(10, 15), sheet.slice(51, FIRST_SEAT)];
  return { date: dateOf(sheet), startTime, id: sessionIdOf(sheet), endTime };
}

/** A sheet's line ends before the seats of those who came later. */
export function markOf(sheet: Sheet, seat: number): MarkStatus | undefined {
  const digit = FIRST_SEAT + seat < sheet.length ? sheet.charCodeAt(FIRST_SEAT + seat) - ZERO : UNMARKED;
  return digit === UNMARKED ? undefined : MARK_STATUSES[digit];
}

/** The page with only its sheets of these days. */
export function cutTo(page: Page, { from = "", to }: { from?: Day; to: Day }): Page {
  const first = page.sheets.findIndex((sheet) => dateOf(sheet) >= from);
  const last = page.sheets.findLastIndex((sheet) => dateOf(sheet) <= to);
  return { ...page, sheets: first < 0 ? [] : page.sheets.slice(first, last + 1) };
}
