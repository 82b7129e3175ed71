import type { Day } from "@rollbook/core/calendar/days";
import { MARK_STATUSES, type MarkStatus } from "@rollbook/core/records/choices";
import type { MarkCounts } from "@rollbook/core/sessions/session";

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
const DIGITS = UNMARKED + 1;
const PRESENT = MARK_STATUSES.indexOf("present");
const LATE = MARK_STATUSES.indexOf("late");
const ABSENT = MARK_STATUSES.indexOf("absent");
const EXCUSED = MARK_STATUSES.indexOf("excused");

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

/** By a page's list of sheets, which is replaced whenever the page changes. */
const counted = new WeakMap<Sheet[], Uint16Array>();

function countDigits({ people, sheets }: Page): Uint16Array {
  const counts = new Uint16Array(people.length * DIGITS);
  for (const sheet of sheets) {
    for (let at = FIRST_SEAT, first = -ZERO; at < sheet.length; at++, first += DIGITS)
      (counts[first + sheet.charCodeAt(at)] as number)++;
  }
  counted.set(sheets, counts);
  return counts;
}

/** Gives a seat's marks, in a fraction of the time of `markOf` for each of them. */
export function seatCounter(page: Page): (seat: number) => MarkCounts {
  const counts = counted.get(page.sheets) ?? countDigits(page);
  const count = (seat: number, digit: number): number => counts[seat * DIGITS + digit] ?? 0;
  return (seat) => ({
    present: count(seat, PRESENT),
    late: count(seat, LATE),
    absent: count(seat, ABSENT),
    excused: count(seat, EXCUSED),
  });
}

/** The page with only its sheets of these days. */
export function cutTo(page: Page, { from = "", to }: { from?: Day; to: Day }): Page {
  const first = page.sheets.findIndex((sheet) => dateOf(sheet) >= from);
  if (first < 0 || dateOf(page.sheets[first] as Sheet) > to) return { ...page, sheets: [] };
  const end = page.sheets.findLastIndex((sheet) => dateOf(sheet) <= to) + 1;
  return end - first === page.sheets.length ? page : { ...page, sheets: page.sheets.slice(first, end) };
}
