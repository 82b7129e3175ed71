import { type Day, parseDay } from "@rollbook/core/calendar/days";
import { formatRate } from "@rollbook/core/reports/attendance";
import type { DataStore } from "@rollbook/core/store/data-store";
import { DateTime, type DateTimeFormatOptions } from "luxon";
import { t } from "./i18n";

/** Day first, which no reader of English mistakes because the month is a word. */
const LOCALE = "en-GB";

const DAY_STYLES = {
  full: { weekday: "long", day: "numeric", month: "long" },
  medium: { day: "numeric", month: "short", year: "numeric" },
  weekday: { weekday: "short", day: "numeric", month: "short" },
  weekdayAlone: { weekday: "short" },
  monthInFull: { month: "long", year: "numeric" },
  short: { day: "numeric", month: "short" },
  month: { month: "short", year: "2-digit" },
} satisfies Record<string, DateTimeFormatOptions>;

export function formatDay(day: Day, style: keyof typeof DAY_STYLES = "medium"): string {
  return parseDay(day).toLocaleString(DAY_STYLES[style], { locale: LOCALE });
}

export function formatBirthDate(birthDate: string | null | undefined): string | undefined {
  return birthDate?.includes("-") ? formatDay(birthDate) : (birthDate ?? undefined);
}

export function formatPeriod({ startDate, endDate }: { startDate?: Day; endDate?: Day | null }): string | undefined {
  if (!startDate) return undefined;
  const from = formatDay(startDate);
  if (endDate === startDate) return from;
  return endDate ? t("common.period", { from, to: formatDay(endDate) }) : t("common.fromDate", { from });
}

/** The time for today, the weekday within a week, and the date before that. */
export function formatMoment(instant: number, now: number): string {
  const [then, present] = [DateTime.fromMillis(instant), DateTime.fromMillis(now)];
  const withinWeek: DateTimeFormatOptions =
    present.diff(then, "days").days < 6 ? { weekday: "long" } : DAY_STYLES.short;
  return then.toLocaleString(then.hasSame(present, "day") ? DateTime.TIME_24_SIMPLE : withinWeek, { locale: LOCALE });
}

export function formatCount(count: number): string {
  return count.toLocaleString(LOCALE);
}

export function formatPercent(rate: number | null): string {
  return rate === null ? formatRate(rate) : t("reports.percent", { rate: formatRate(rate) });
}

/** Each part is isolated, so that an Arabic name does not reorder the parts beside it. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  const isolate = (part: string): string => (/[\u0590-\u08ff]/.test(part) ? `\u2068${part}\u2069` : part);
  return parts.flatMap((part) => (part ? isolate(part) : [])).join(" · ");
}

/** A day and a time by the organization's clock, on which all of its members agree. */
export function formatInstant(instant: string, { membership }: Pick<DataStore, "membership">): string {
  const moment = DateTime.fromISO(instant, { zone: membership.organization.timeZone });
  return moment.toLocaleString({ ...DAY_STYLES.medium, ...DateTime.TIME_24_SIMPLE }, { locale: LOCALE });
}
