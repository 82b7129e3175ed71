import { fullName } from "@rollbook/core/beneficiaries/person";
import type { AttendanceReport } from "@rollbook/core/reports/attendance";
import type { ReactNode } from "react";
import { Section } from "../kit/card";
import { Figure } from "../kit/facts";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Row } from "../kit/stack";
import { formatCount, formatPercent, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useRecordActions } from "../records/use-record-actions";
import { ReportCharts } from "./report-charts";

export function ReportFigures({ report }: { report: AttendanceReport }): ReactNode {
  return (
    <Row wrap gap={3}>
      <Figure label={t("reports.rate")} value={formatPercent(report.rate)} note={t("reports.rateMethod")} />
      <Figure label={t("reports.held")} value={formatCount(report.sessionsHeld)} />
      <Figure label={t("reports.notRecorded")} value={formatCount(report.sessionsNotRecorded)} />
      <Figure label={t("reports.absences")} value={formatCount(report.absent)} />
      <Figure label={t("reports.atRisk")} value={formatCount(report.atRisk.length)} />
    </Row>
  );
}

export function ReportBody({ report }: { report: AttendanceReport }): ReactNode {
  const actions = useRecordActions();
  return (
    <>
      <ReportFigures report={report} />
      <ReportCharts report={report} />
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
