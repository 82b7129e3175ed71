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
 * A held session as one line of text: its heading, then a character for each mark, which holds the person's seat
 * and the status. Lines sort by date and start time.
 */
export type Sheet = string;

/** Sheets of one origin, in order. A person's seat is their position in `people`. */
export interface Page extends Origin {
  id: string;
  people: string[];
  sheets: Sheet[];
}

export const FIRST_MARK = "2027-03-01".length + "09:00".length + 36 + "10:00".length;
/** Marks start above the control characters, and this many seats keep them below the surrogates. */
const LOWEST_MARK = 32;
export const MOST_SEATS = 13_000;

export function writeSheet({ date, startTime, id, endTime }: Heading, marks: number[]): Sheet {
  return date + startTime + id + endTime + String.fromCharCode(...marks.map((mark) => mark + LOWEST_MARK));
}

export const dateOf = (sheet: Sheet): Day => sheet.slice(0, 10);
export const sessionIdOf = (sheet: Sheet): string => sheet.slice(15, 51);

export function headingOf(sheet: Sheet): Heading {
  const [startTime, endTime] = [sheet.slice(10, 15), sheet.slice(51, FIRST_MARK)];
  return { date: dateOf(sheet), startTime, id: sessionIdOf(sheet), endTime };
}

/** Positions run from `FIRST_MARK` to the end of the line. */
export const markAt = (sheet: Sheet, position: number): number => sheet.charCodeAt(position) - LOWEST_MARK;
export const packMark = (seat: number, status: MarkStatus): number => (seat << 2) | MARK_STATUSES.indexOf(status);
export const seatOf = (mark: number): number => mark >> 2;
export const statusOf = (mark: number): MarkStatus => MARK_STATUSES[mark & 3] as MarkStatus;
