import { addDays, type Day, parseDay, toDay } from "../calendar/days";

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const PERIODS = ["thisMonth", "lastMonth", "thisQuarter", "lastQuarter", "toDate"] as const;
export type Period = (typeof PERIODS)[number];

const CALENDAR_PERIODS = {
  thisMonth: { unit: "month", back: 0 },
  lastMonth: { unit: "month", back: 1 },
  thisQuarter: { unit: "quarter", back: 0 },
  lastQuarter: { unit: "quarter", back: 1 },
} as const;

export function calendarRange(period: Exclude<Period, "toDate">, today: Day): DayRange {
  const { unit, back } = CALENDAR_PERIODS[period];
  const start = parseDay(today)
    .startOf(unit)
    .minus({ [unit]: back });
  return { from: toDay(start), to: toDay(start.endOf(unit)) };
}

/** Whole months are compared with as many months before them, and any other range with as many days. */
export function previousRange({ from, to }: DayRange): DayRange {
  const [start, after] = [parseDay(from), parseDay(to).plus({ days: 1 })];
  const unit = start.day === 1 && after.day === 1 ? "months" : "days";
  return { from: toDay(start.minus(after.diff(start, unit))), to: addDays(from, -1) };
}
