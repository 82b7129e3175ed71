import { type Day, parseDay } from "@rollbook/core/calendar/days";
import type { DataStore } from "@rollbook/core/store/data-store";
import { DateTime, type DateTimeFormatOptions, type LocaleOptions } from "luxon";
import { isolate } from "./direction";
import { i18n, t } from "./i18n";

/** Every locale gets the digits that codes, times and phone numbers have, and the calendar that reports count by. */
function locale(): LocaleOptions {
  return { locale: i18n.language, numberingSystem: "latn", outputCalendar: "gregory" };
}

const DAY_STYLES = {
  full: { weekday: "long", day: "numeric", month: "long" },
  medium: { day: "numeric", month: "short", year: "numeric" },
  weekday: { weekday: "short", day: "numeric", month: "short" },
  weekdayAlone: { weekday: "short" },
  monthInFull: { month: "long", year: "numeric" },
  short: { day: "numeric", month: "short" },
  month: { month: "short", year: "numeric" },
} satisfies Record<string, DateTimeFormatOptions>;

export function formatDay(day: Day, style: keyof typeof DAY_STYLES | DateTimeFormatOptions = "medium"): string {
  return parseDay(day).toLocaleString(typeof style === "string" ? DAY_STYLES[style] : style, locale());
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
  return then.toLocaleString(then.hasSame(present, "day") ? DateTime.TIME_24_SIMPLE : withinWeek, locale());
}

export function formatCount(count: number): string {
  return count.toLocaleString(`${i18n.language}-u-nu-latn`);
}

/** To one decimal place, as a rate is. */
export function formatDecimal(value: number | null): string {
  const places = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
  return value?.toLocaleString(`${i18n.language}-u-nu-latn`, places) ?? t("common.notSet");
}

export function formatPercent(rate: number | null): string {
  return rate === null ? formatDecimal(rate) : t("reports.percent", { rate: formatDecimal(rate) });
}

export function formatTimes(from: string | null | undefined, to: string | null | undefined): string {
  return t("formats.times", { from: from ?? "", to: to ?? "" });
}

export function formatList(items: readonly string[]): string {
  return items.length > 1 ? items.map(isolate).join(t("formats.listSeparator")) : (items[0] ?? "");
}

export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? isolate(part) : [])).join(" · ");
}

/** A day and a time by the organization's clock, on which all of its members agree. */
export function formatInstant(instant: string, { membership }: Pick<DataStore, "membership">): string {
  const moment = DateTime.fromISO(instant, { zone: membership.organization.timeZone });
  return moment.toLocaleString({ ...DAY_STYLES.medium, ...DateTime.TIME_24_SIMPLE }, locale());
}
