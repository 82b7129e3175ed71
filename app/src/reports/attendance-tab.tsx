import { type AttendanceReport, COMPARISONS, TREND_UNITS } from "@rollbook/core/reports/attendance";
import type { ReactNode } from "react";
import { MarkCountBadges } from "../attendance/mark-count-badges";
import { Section } from "../kit/card";
import { Cell, Row } from "../kit/stack";
import { t } from "../messages/i18n";
import { Answered } from "./answered";
import { AtRiskRows } from "./at-risk";
import { comparisonTable, trendTable } from "./attendance-tables";
import { absenceChart, rateChart, sessionChart, staffChart } from "./charts";
import { AttendanceFigures } from "./figures";
import { ChartCard, LinkedTable, Nothing, ParamChoice, useSetParams } from "./parts";
import type { ReportParams } from "./routes";
import { Targets } from "./targets";
import { useReport } from "./use-report";

interface Props {
  report: AttendanceReport;
  params: ReportParams;
}

function Trend({ report, params }: Props): ReactNode {
  const chart = rateChart(report);
  return (
    <Section title={chart.title} note={t("reports.rateMethod")}>
      <ParamChoice
        param="unit"
        label={t("reports.showBy")}
        value={report.trend.unit}
        choices={TREND_UNITS}
        labelOf={(unit) => t(`reports.units.${unit}`)}
      />
      <ChartCard chart={chart} />
      <MarkCountBadges counts={report} />
      <LinkedTable table={trendTable(report, params)} first={14} />
    </Section>
  );
}

function Comparison({ params }: Pick<Props, "params">): ReactNode {
  const by = params.compare ?? COMPARISONS[0];
  const answer = useReport("comparison", { ...params, by });
  return (
    <Section title={t("reports.comparison")}>
      <ParamChoice
        param="compare"
        label={t("reports.compareBy")}
        value={by}
        choices={COMPARISONS}
        labelOf={(dimension) => t(`reports.dimensions.${dimension}`)}
      />
      <Answered answer={answer}>{(comparison) => <LinkedTable table={comparisonTable(comparison, params)} />}</Answered>
    </Section>
  );
}

export function AttendanceTab({ report, params }: Props): ReactNode {
  const setParams = useSetParams();
  const staff = staffChart(report);
  return (
    <>
      <AttendanceFigures report={report} filters={params} />
      {report.sessionsHeld === 0 && <Nothing text={t("reports.empty")} />}
      {params.projectId && <Targets filters={params} />}
      {report.sessionsHeld > 0 && (
        <>
          <Trend report={report} params={params} />
          <Comparison params={params} />
          <Row wrap gap={5}>
            {[absenceChart(report), sessionChart(report)].map((chart) => (
              <Cell key={chart.title} minWidth={400}>
                <Section title={chart.title}>
                  <ChartCard chart={chart} />
                </Section>
              </Cell>
            ))}
          </Row>
        </>
      )}
      <Section
        title={staff.title}
        action={{ label: t("reports.staffTime"), onPress: () => setParams({ tab: "staff" }) }}
      >
        <ChartCard chart={staff} empty={t("reports.noStaffDays")} />
      </Section>
      <Section title={t("reports.atRisk")} note={t("reports.atRiskMethod")}>
        <AtRiskRows report={report} filters={params} />
      </Section>
    </>
  );
}
