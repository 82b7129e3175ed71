import { STAFF_STATUSES } from "@rollbook/core/records/choices";
import type { AttendanceReport } from "@rollbook/core/reports/attendance";
import { countIn, type ReachReport } from "@rollbook/core/reports/reach";
import type { Bar, Chart } from "../kit/bar-layout";
import { formatCount, formatDecimal } from "../messages/format";
import { t } from "../messages/i18n";
import { bandsShown } from "./reach-tables";
import { bandName, formatRange, periodNames } from "./wording";

type Period = AttendanceReport["trend"]["periods"][number];
type Height = Omit<Bar, "key" | "name" | "label">;

const counted = (value: number): Height => ({ value, valueText: formatCount(value) });
const rated = (rate: number | null): Height => ({ value: rate ?? 0, valueText: formatDecimal(rate) });
const named = (name: string, height: Height): Bar => ({ key: name, name, label: [name], ...height });

function overTime(
  { trend }: AttendanceReport,
  heightOf: (period: Period) => Height,
): Pick<Chart, "categoryAxis" | "bars"> {
  return {
    categoryAxis: t(`reports.axis.${trend.unit}`),
    bars: trend.periods.map((period) => ({
      key: period.from,
      ...periodNames(period, trend.unit),
      ...heightOf(period),
    })),
  };
}

export function rateChart(report: AttendanceReport): Chart {
  const compared = report.trend.periods.some(({ previous }) => previous?.sessionsHeld);
  return {
    title: t(`reports.trend.${report.trend.unit}`),
    valueAxis: t("reports.rateAxis"),
    max: 100,
    legend: compared ? { now: formatRange(report), before: formatRange(report.previous) } : undefined,
    ...overTime(report, ({ rate, previous }) => ({
      ...rated(rate),
      shortText: rate === null ? undefined : formatCount(Math.round(rate)),
      before: compared && previous ? rated(previous.rate) : undefined,
    })),
  };
}

export function absenceChart(report: AttendanceReport): Chart {
  const bars = overTime(report, ({ absent }) => counted(absent));
  return { title: t("reports.absences"), valueAxis: t("reports.marksAxis"), tone: "danger", ...bars };
}

export function sessionChart(report: AttendanceReport): Chart {
  const bars = overTime(report, ({ sessionsHeld }) => counted(sessionsHeld));
  return { title: t("reports.sessions.held"), valueAxis: t("reports.sessionsAxis"), tone: "info", ...bars };
}

export function staffChart({ staff }: AttendanceReport): Chart {
  const bars = STAFF_STATUSES.map((status) => named(t(`staff.statuses.${status}`), counted(staff[status])));
  return {
    title: t("staffAttendance.title"),
    categoryAxis: t("fields.status"),
    valueAxis: t("reports.staffAxis"),
    bars: bars.some(({ value }) => value > 0) ? bars : [],
  };
}

export function reachChart(report: ReachReport): Chart {
  return {
    title: t("reports.who.reached"),
    categoryAxis: t("reports.age"),
    valueAxis: t("reports.who.reached"),
    bars: bandsShown(report).map((band) => named(bandName(band), counted(countIn(report, { band })))),
  };
}
