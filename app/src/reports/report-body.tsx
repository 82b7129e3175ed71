import { fullName } from "@rollbook/core/beneficiaries/person";
import { MARK_STATUSES } from "@rollbook/core/records/choices";
import { type AttendanceReport, formatRate } from "@rollbook/core/reports/attendance";
import type { ReactNode } from "react";
import { STATUS_TONES } from "../attendance/statuses";
import { Badge } from "../kit/badge";
import { BarChart } from "../kit/bar-chart";
import { Card, Section } from "../kit/card";
import { Figure } from "../kit/facts";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Row } from "../kit/stack";
import { Text } from "../kit/text";
import { formatCount, formatDay, formatPercent, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useRecordActions } from "../records/use-record-actions";

function Trend({ report }: { report: AttendanceReport }): ReactNode {
  const { unit, periods } = report.trend;
  const title = t(`reports.trend.${unit}`);
  const bars = periods.map(({ start, rate }) => ({
    key: start,
    label: formatDay(start, unit === "month" ? "month" : "short"),
    percent: rate,
    valueText: formatRate(rate),
  }));
  return (
    <Section title={title}>
      <Card padded>
        {bars.length === 0 ? (
          <Text ink="muted">{t("reports.empty")}</Text>
        ) : (
          <BarChart
            title={title}
            categoryAxis={t(`reports.axis.${unit}`)}
            valueAxis={t("reports.rateAxis")}
            bars={bars}
          />
        )}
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
      </Card>
    </Section>
  );
}

export function ReportBody({ report }: { report: AttendanceReport }): ReactNode {
  const actions = useRecordActions();
  return (
    <>
      <Row wrap gap={3}>
        <Figure label={t("reports.rate")} value={formatPercent(report.rate)} note={t("reports.rateMethod")} />
        <Figure label={t("reports.held")} value={formatCount(report.sessionsHeld)} />
        <Figure label={t("reports.notRecorded")} value={formatCount(report.sessionsNotRecorded)} />
        <Figure label={t("reports.absences")} value={formatCount(report.absent)} />
        <Figure label={t("reports.atRisk")} value={formatCount(report.atRisk.length)} />
      </Row>
      <Trend report={report} />
      <Section title={t("reports.atRisk")} note={t("reports.atRiskMethod")}>
        <LongRows items={report.atRisk} empty={t("reports.nobodyAtRisk")}>
          {(person) => (
            <ListRow
              key={person.beneficiaryId}
              title={fullName(person)}
              onPress={actions.open("beneficiaries", person.beneficiaryId)}
              subtitle={joinParts(
                person.code,
                t("reports.absentCount", { count: person.absences }),
                person.left && t("reports.left"),
              )}
            />
          )}
        </LongRows>
      </Section>
    </>
  );
}
