import { fullName } from "@rollbook/core/beneficiaries/person";
import type { AttendanceReport } from "@rollbook/core/reports/attendance";
import { PAGE_SIZE } from "@rollbook/core/reports/lists";
import type { ReactNode } from "react";
import { useStore } from "../data/use-store";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Page } from "../kit/page";
import { Text } from "../kit/text";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { Answered } from "./answered";
import { pinned, toSessions, useOpenLink } from "./links";
import type { Filters } from "./routes";
import { useReport } from "./use-report";
import { formatRange, placeText } from "./wording";

export function AtRiskRows({
  report,
  filters,
  first,
}: {
  report: AttendanceReport;
  filters: Filters;
  first?: number;
}): ReactNode {
  const open = useOpenLink();
  return (
    <LongRows items={report.atRisk} first={first} empty={t("reports.nobodyAtRisk")}>
      {({ beneficiaryId, code, absences, left, ...name }) => (
        <ListRow
          key={beneficiaryId}
          title={fullName(name)}
          subtitle={joinParts(code, t("reports.absentCount", { count: absences }), left && t("reports.left"))}
          onPress={() => open(toSessions({ ...pinned(filters, report), beneficiaryId }))}
        />
      )}
    </LongRows>
  );
}

export function AtRiskScreen(): ReactNode {
  const filters = useParams<Filters>();
  const answer = useReport("attendance", filters);
  const subtitle = joinParts(answer.result && formatRange(answer.result), placeText(useStore(), filters));
  return (
    <Page title={t("reports.atRisk")} subtitle={subtitle}>
      <Text ink="muted">{t("reports.atRiskMethod")}</Text>
      <Answered answer={answer}>
        {(report) => <AtRiskRows report={report} filters={filters} first={PAGE_SIZE} />}
      </Answered>
    </Page>
  );
}
