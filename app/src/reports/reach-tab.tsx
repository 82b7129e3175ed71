import { BAND_SETS } from "@rollbook/core/reports/age-bands";
import { breakdownFields } from "@rollbook/core/reports/answers";
import { isDimension } from "@rollbook/core/reports/participants";
import type { ReachReport } from "@rollbook/core/reports/reach";
import type { ReactNode } from "react";
import { useMembership, useStore } from "../data/use-store";
import { Section } from "../kit/card";
import { Figure } from "../kit/facts";
import { Row } from "../kit/stack";
import { formatCount, formatDay } from "../messages/format";
import { t } from "../messages/i18n";
import { Answered } from "./answered";
import { toPeople, useOpenLink } from "./links";
import { MINIMUMS, MinimumFields } from "./minimum-fields";
import { LinkedTable, Nothing, ParamChoice } from "./parts";
import { ageTable, BREAKDOWNS, breakdownTable, reachedIn } from "./reach-tables";
import type { ReportParams } from "./routes";
import { Targets } from "./targets";
import { useReport } from "./use-report";
import { minimumText } from "./wording";

interface Props {
  report: ReachReport;
  params: ReportParams;
}

function ReachFigures({ report, params }: Props): ReactNode {
  const open = useOpenLink();
  const counts = { reached: report.total, new: report.new, left: report.left };
  return (
    <Row wrap gap={2}>
      {(["reached", "new", "left"] as const).map((who) => (
        <Figure
          key={who}
          label={t(`reports.who.${who}`)}
          value={formatCount(counts[who])}
          note={who === "reached" ? minimumText(params) || t("reports.reachMethod") : undefined}
          onPress={() => open(toPeople({ ...reachedIn(report, params), who }))}
        />
      ))}
    </Row>
  );
}

function ReachTables({ report, params }: Props): ReactNode {
  const store = useStore();
  const { member, organization } = useMembership();
  const fields = new Map(breakdownFields(member, store.list("customFields")).map(({ id, label }) => [id, label]));
  const { by } = report;
  return (
    <>
      <Section title={t("reports.reachByAge")} note={t("reports.ageOn", { day: formatDay(report.to) })}>
        <LinkedTable table={ageTable(report, params)} first={report.bands.length + 1} />
        <ParamChoice
          param="bands"
          label={t("reports.bands")}
          value={report.bandSet}
          choices={BAND_SETS.filter((set) => set !== "own" || organization.ageBands)}
          labelOf={(set) => t(`reports.bandSets.${set}`)}
        />
      </Section>
      {by && (
        <Section title={t("reports.breakdown")} note={t("reports.breakdownMethod")}>
          <ParamChoice
            param="by"
            label={t("reports.breakDownBy")}
            value={by}
            choices={[...BREAKDOWNS, ...fields.keys()]}
            labelOf={(choice) => (isDimension(choice) ? t(`reports.dimensions.${choice}`) : String(fields.get(choice)))}
          />
          <LinkedTable table={breakdownTable({ ...report, by }, params)} />
        </Section>
      )}
    </>
  );
}

export function ReachTab({ params }: Pick<Props, "params">): ReactNode {
  const answer = useReport("reach", { ...params, by: params.by ?? BREAKDOWNS[0] });
  const nobody = t(minimumText(params) ? "reports.nobodyMeetsMinimum" : "reports.nobodyReached");
  return (
    <>
      <MinimumFields params={params} answer={answer} />
      <Answered answer={answer} fields={MINIMUMS}>
        {(report) => (
          <>
            <ReachFigures report={report} params={params} />
            {report.total > 0 ? <ReachTables report={report} params={params} /> : <Nothing text={nobody} />}
          </>
        )}
      </Answered>
      <Targets filters={params} />
    </>
  );
}
