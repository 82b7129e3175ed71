import type { Day } from "@rollbook/core/calendar/days";
import { addDays, parseDay, toDay } from "@rollbook/core/calendar/days";
import { range } from "es-toolkit/math";
import { getCalendars } from "expo-localization";
import { Info } from "luxon";
import { i18n } from "../messages/i18n";

/** The seven days around a day, from the one on which the user's region starts its week. */
export function weekAround(day: Day): Day[] {
  // A phone counts from Sunday as 1, and Luxon from Monday. A browser has only its locale to go by.
  const own = getCalendars()[0]?.firstWeekday;
  const firstWeekday = own ? own - 1 : Info.getStartOfWeek({ locale: i18n.language });
  const sinceStart = (parseDay(day).weekday - firstWeekday + 7) % 7;
  return range(7).map((offset) => addDays(day, offset - sinceStart));
}

export function monthAround(day: Day): { from: Day; to: Day } {
  return { from: toDay(parseDay(day).startOf("month")), to: toDay(parseDay(day).endOf("month")) };
}

export function addMonths(day: Day, months: number): Day {
  return toDay(parseDay(day).plus({ months }));
}
