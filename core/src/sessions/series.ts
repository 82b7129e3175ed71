import { partition, uniq } from "es-toolkit/array";
import { range, sumBy } from "es-toolkit/math";
import type { Day, Period } from "../calendar/days";
import { addDays, daysBetween, parseDay, spans, toDay } from "../calendar/days";
import { invalid } from "../problems/problem";
import { ENTITIES } from "../records/entities";
import type { Kind } from "../records/field";
import { day } from "../records/field";
import { type } from "../records/schema";

export const MAX_SESSIONS_PER_SERIES = 2000;

/** 1 is Monday and 7 is Sunday. */
const weekdays: Kind<number[]> = {
  schema: type("1 <= number.integer <= 7")
    .array()
    .atLeastLength(1)
    .atMostLength(7)
    .pipe((days) => uniq(days)),
  error: "not-weekdays",
};

const { date, startTime, endTime, location } = ENTITIES.sessions;
export const SERIES_FORM = { date, untilDate: day, weekdays, startTime, endTime, location };

export interface Repetition {
  /** The first day on which it may fall. */
  date: Day;
  untilDate: Day;
  weekdays: number[];
}

export interface SeriesPlan {
  dates: Day[];
  /** The days that match, but are closed. */
  skipped: Day[];
}

/** Counted before any is listed, so that a range of centuries is refused at once. */
function matchingDays({ date: from, untilDate, weekdays: wanted }: Repetition): Day[] {
  const start = parseDay(from);
  const span = daysBetween(from, untilDate);
  const runs = wanted.map((weekday) => {
    const offset = (weekday - start.weekday + 7) % 7;
    return { offset, length: Math.floor((span - offset) / 7) + 1 };
  });
  if (sumBy(runs, ({ length }) => length) > MAX_SESSIONS_PER_SERIES)
    throw invalid("untilDate", "too-many-sessions", { max: MAX_SESSIONS_PER_SERIES });
  return runs
    .flatMap(({ offset, length }) => range(length).map((week) => toDay(start.plus({ days: offset + week * 7 }))))
    .sort();
}

/** The dates of a series, for its preview and for its creation. Throws a problem that says why there can be none. */
export function planSeries(repetition: Repetition, program: Period | undefined, closures: Period[]): SeriesPlan {
  if (repetition.untilDate < repetition.date) throw invalid("untilDate", "ends-before-start");
  const [skipped, dates] = partition(matchingDays(repetition), (each) =>
    closures.some((closure) => spans(closure, each)),
  );
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) throw invalid("weekdays", skipped.length > 0 ? "all-closed" : "no-matching-day");
  if (program && !spans(program, first)) throw invalid("date", "outside-program");
  if (program && !spans(program, last)) throw invalid("untilDate", "outside-program");
  return { dates, skipped };
}

/** Where a later session goes when one is moved: along with it if on the same weekday, so "Tuesdays become Wednesdays" leaves Fridays alone. */
export function dateFollowing(movedFrom: Day, movedTo: Day, date: Day): Day {
  return daysBetween(movedFrom, date) % 7 === 0 ? addDays(date, daysBetween(movedFrom, movedTo)) : date;
}
