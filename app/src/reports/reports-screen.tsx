import { isProblem } from "@rollbook/core/problems/problem";
import { fetchExport } from "@rollbook/core/reports/api";
import { pick } from "es-toolkit/object";
import { type ReactNode, useState } from "react";
import { NoAnswer } from "../data/no-answer";
import { useOnline } from "../data/use-online";
import { Banner } from "../kit/banner";
import { Page } from "../kit/page";
import { Column } from "../kit/stack";
import { t } from "../messages/i18n";
import { attempt } from "../messages/problems";
import { useNavigator, useParams } from "../navigation/routes";
import { handOverZip } from "../platform/hand-over";
import { ReportBody } from "./report-body";
import { type Filters, ReportFilters } from "./report-filters";
import { useReport } from "./use-report";

export function ReportsScreen(): ReactNode {
  const navigator = useNavigator();
  const online = useOnline();
  const asked = pick(useParams<Filters>(), ["from", "to", "projectId", "centerId", "groupId"]);
  const answer = useReport(asked);
  const { result: report, error, loading } = answer;
  const filters = { ...asked, from: asked.from ?? report?.from, to: asked.to ?? report?.to };
  const fieldErrors = isProblem(error) ? error.errors : [];
  const [exporting, setExporting] = useState(false);
  const exportZip = async (): Promise<void> => {
    setExporting(true);
    await attempt(
      fetchExport(online, filters).then((zip) => handOverZip(`rollbook-${filters.from}-to-${filters.to}.zip`, zip)),
    );
    setExporting(false);
  };
  return (
    <Page
      title={t("reports.title")}
      action={report && !exporting ? { icon: "export", label: t("reports.export"), onPress: exportZip } : undefined}
    >
      {exporting && <Banner tone="info" icon="syncing" label={t("reports.exporting")} />}
      <ReportFilters filters={filters} errors={fieldErrors} onChange={(changes) => navigator.setParams(changes)} />
      {report && (
        <Column gap={5} aria-busy={loading} style={{ opacity: loading ? 0.5 : 1 }}>
          <ReportBody report={report} />
        </Column>
      )}
      {!report && fieldErrors.length === 0 && <NoAnswer answer={answer} offline={t("reports.needsConnection")} />}
    </Page>
  );
}
