import type { AttendanceReport, ComparisonReport, Figures } from "@rollbook/core/reports/attendance";
import { NO_GROUP } from "@rollbook/core/reports/participants";
import type { Asked } from "@rollbook/core/reports/queries";
import type { Table } from "../kit/table-layout";
import { t } from "../messages/i18n";
import { type Cell, countCell, rateCell } from "./cells";
import { type Link, pinned, toPeople, toSessions } from "./links";
import type { Filters } from "./routes";
import { keyName, periodNames } from "./wording";

const sessionColumns = (): string[] => [
  t("reports.columns.held"),
  t("reports.sessions.cancelled"),
  t("reports.sessions.notRecorded"),
];

function sessionCells(figures: Figures, sessions: Asked<"sessions">): Cell[] {
  return [
    countCell(figures.sessionsHeld, toSessions(sessions)),
    countCell(figures.sessionsCancelled, toSessions(sessions, "cancelled")),
    countCell(figures.sessionsNotRecorded, toSessions(sessions, "notRecorded")),
  ];
}

export function trendTable({ trend: { unit, periods } }: AttendanceReport, filters: Filters): Table<Link> {
  const rows = periods.map(({ previous, ...period }) => {
    const within = pinned(filters, period);
    const cells = [
      rateCell(period.rate, toSessions(within)),
      rateCell(previous?.rate ?? null, previous ? toSessions(pinned(filters, previous)) : undefined),
      ...sessionCells(period, within),
    ];
    return { key: period.from, label: periodNames(period, unit).name, cells };
  });
  return {
    title: t("reports.periodFigures"),
    subject: t(`reports.axis.${unit}`),
    columns: [t("reports.columns.rate"), t("reports.columns.before"), ...sessionColumns()],
    rows,
  };
}

export function comparisonTable(report: ComparisonReport, filters: Filters): Table<Link> {
  const { by } = report;
  const whole = pinned(filters, report);
  const rows = report.rows.map((row) => {
    const { key } = row;
    const narrowed = key === NO_GROUP ? { ungrouped: "true" } : { [`${by}Id`]: key };
    const sessions = by === "gender" ? whole : { ...whole, ...narrowed };
    const behindRate = by === "gender" ? toPeople({ ...whole, gender: key }) : toSessions(sessions);
    const cells = [rateCell(row.rate, behindRate), ...sessionCells(row, sessions)];
    return { key, label: keyName(by, row), detail: row.detail ?? undefined, cells };
  });
  return {
    title: t(`reports.comparisonBy.${by}`),
    subject: t(`reports.dimensions.${by}`),
    columns: [t("reports.columns.rate"), ...sessionColumns()],
    rows,
  };
}
