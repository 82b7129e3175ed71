import type { Day } from "@rollbook/core/calendar/days";
import { addDays, parseDay, toDay } from "@rollbook/core/calendar/days";
import { range } from "es-toolkit/math";
import { getCalendars } from "expo-localization";

/** The seven days around a day, from the one on which the user's region starts its week. */
export function weekAround(day: Day): Day[] {
  // The device counts from Sunday as 1, and Luxon from Monday.
  const firstWeekday = (getCalendars()[0]?.firstWeekday ?? 2) - 1;
  const sinceStart = (parseDay(day).weekday - firstWeekday + 7) % 7;
  return range(7).map((offset) => addDays(day, offset - sinceStart));
}

export function monthAround(day: Day): { from: Day; to: Day } {
  return { from: toDay(parseDay(day).startOf("month")), to: toDay(parseDay(day).endOf("month")) };
}

export function addMonths(day: Day, months: number): Day {
  return toDay(parseDay(day).plus({ months }));
}
