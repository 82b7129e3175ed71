import { groupBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { type Day, laterOf, parseDay, toDay } from "../calendar/days";
import type { MarkCounts } from "../sessions/session";
import { type AttendanceReport, attendanceRate, type DayRange } from "./attendance";

type Trend = AttendanceReport["trend"];

export function pooled(parts: MarkCounts[]): MarkCounts & { rate: number | null } {
  const sum = (status: keyof MarkCounts): number => sumBy(parts, (part) => part[status]);
  const counts = { present: sum("present"), late: sum("late"), absent: sum("absent"), excused: sum("excused") };
  return { rate: attendanceRate(counts), ...counts };
}

/** The finest unit that keeps a chart to about a dozen bars. */
function unitFor({ from, to }: DayRange): Trend["unit"] {
  const days = parseDay(to).diff(parseDay(from), "days").days;
  return days < 14 ? "day" : days < 98 ? "week" : "month";
}

/** Pools days, given in order, into periods. A period without a held session is left out. */
export function trendOf(days: (MarkCounts & { date: Day; sessions: number })[], range: DayRange): Trend {
  const unit = unitFor(range);
  const byStart = groupBy(days, ({ date }) => toDay(parseDay(date).startOf(unit)));
  const periods = Object.entries(byStart).map(([start, parts]) => ({
    start: laterOf(start, range.from),
    sessionsHeld: sumBy(parts, (part) => part.sessions),
    ...pooled(parts),
  }));
  return { unit, periods };
}
