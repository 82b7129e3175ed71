import { MARK_STATUSES, STAFF_STATUSES } from "@rollbook/core/records/choices";
import { type AttendanceReport, formatRate } from "@rollbook/core/reports/attendance";
import type { ReactNode } from "react";
import { STATUS_TONES } from "../attendance/statuses";
import { Badge } from "../kit/badge";
import { type Bar, BarChart } from "../kit/bar-chart";
import { Card, Section } from "../kit/card";
import { Cell, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { formatCount, formatDay } from "../messages/format";
import { t } from "../messages/i18n";

type Period = AttendanceReport["trend"]["periods"][number];

function ChartSection({
  empty,
  children,
  ...chart
}: Parameters<typeof BarChart>[0] & { empty: string; children?: ReactNode }): ReactNode {
  return (
    <Section title={chart.title}>
      <Card padded>
        {chart.bars.length === 0 ? <Text ink="muted">{empty}</Text> : <BarChart {...chart} />}
        {children}
      </Card>
    </Section>
  );
}

export function ReportCharts({ report }: { report: AttendanceReport }): ReactNode {
  const { unit, periods } = report.trend;
  const overTime = { categoryAxis: t(`reports.axis.${unit}`), empty: t("reports.empty") };
  const barsOf = (figure: (period: Period) => Pick<Bar, "value" | "valueText">): Bar[] =>
    periods.map((period) => ({
      key: period.start,
      label: formatDay(period.start, unit === "month" ? "month" : "short"),
      ...figure(period),
    }));
  const counted = (value: number): Pick<Bar, "value" | "valueText"> => ({ value, valueText: formatCount(value) });
  const staffBars = STAFF_STATUSES.map((status) => ({
    key: status,
    label: t(`staff.statuses.${status}`),
    ...counted(report.staff[status]),
  }));
  return (
    <>
      <ChartSection
        {...overTime}
        title={t(`reports.trend.${unit}`)}
        valueAxis={t("reports.rateAxis")}
        max={100}
        bars={barsOf(({ rate }) => ({ value: rate ?? 0, valueText: formatRate(rate) }))}
      >
        <Row wrap gap={1}>
          {MARK_STATUSES.map((status) => (
            <Badge
              key={status}
              icon={status}
              tone={STATUS_TONES[status]}
              label={t(`attendance.count.${status}`, { count: report[status] })}
            />
          ))}
        </Row>
      </ChartSection>
      {periods.length > 0 && (
        <Row wrap gap={5}>
          <Cell minWidth={400}>
            <ChartSection
              {...overTime}
              title={t("reports.absences")}
              valueAxis={t("reports.marksAxis")}
              tone="danger"
              bars={barsOf(({ absent }) => counted(absent))}
            />
          </Cell>
          <Cell minWidth={400}>
            <ChartSection
              {...overTime}
              title={t("reports.held")}
              valueAxis={t("reports.sessionsAxis")}
              tone="info"
              bars={barsOf(({ sessionsHeld }) => counted(sessionsHeld))}
            />
          </Cell>
        </Row>
      )}
      <ChartSection
        title={t("staffAttendance.title")}
        categoryAxis={t("fields.status")}
        valueAxis={t("reports.staffAxis")}
        empty={t("reports.noStaffDays")}
        bars={staffBars.some(({ value }) => value > 0) ? staffBars : []}
      />
    </>
  );
}
