import { takeWhile } from "es-toolkit/array";
import { daysBetween, earlierOf, laterOf, parseDay, toDay } from "../calendar/days";
import { type AttendanceReport, type Figures, figuresOf, type SessionTotal } from "./attendance";
import type { DayRange } from "./ranges";

type Trend = AttendanceReport["trend"];

/** A range with its totals, whose keys are days, in order. */
export interface DailyTotals extends DayRange {
  days: SessionTotal[];
}

/** The finest unit that keeps a chart to about a dozen bars. */
function unitFor({ from, to }: DayRange): Trend["unit"] {
  const days = daysBetween(from, to);
  return days < 14 ? "day" : days < 98 ? "week" : "month";
}

/** The periods that have sessions, each under its position in the range and cut to the range's ends. */
function periodsOf({ from, to, days }: DailyTotals, unit: Trend["unit"]): Map<number, DayRange & Figures> {
  const origin = parseDay(from).startOf(unit);
  const periods = new Map<number, DayRange & Figures>();
  for (let rest = days; rest[0]; ) {
    const start = parseDay(rest[0].key).startOf(unit);
    const last = toDay(start.endOf(unit));
    const totals = takeWhile(rest, ({ key }) => key <= last);
    const range = { from: laterOf(toDay(start), from), to: earlierOf(last, to) };
    periods.set(start.diff(origin, unit).get(unit), { ...range, ...figuresOf(totals) });
    rest = rest.slice(totals.length);
  }
  return periods;
}

/** Sets each period beside the one that has the same position in the previous range. */
export function trendOf(current: DailyTotals, previous: DailyTotals, chosen: Trend["unit"] | null): Trend {
  const unit = chosen ?? unitFor(current);
  const before = periodsOf(previous, unit);
  const periods = [...periodsOf(current, unit)].map(([position, period]) => ({
    ...period,
    previous: before.get(position) ?? null,
  }));
  return { unit, periods };
}
