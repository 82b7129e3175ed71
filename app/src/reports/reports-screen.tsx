import { isProblem } from "@rollbook/core/problems/problem";
import { pick } from "es-toolkit/object";
import type { ReactNode } from "react";
import { EmptyState, Loading } from "../kit/empty-state";
import { Page } from "../kit/page";
import { Column } from "../kit/stack";
import { t } from "../messages/i18n";
import { errorMessage } from "../messages/problems";
import { useNavigator, useParams } from "../navigation/routes";
import { ReportBody } from "./report-body";
import { type Filters, ReportFilters } from "./report-filters";
import { useReport } from "./use-report";

export function ReportsScreen(): ReactNode {
  const navigator = useNavigator();
  const filters = pick(useParams<Filters>(), ["from", "to", "projectId", "centerId", "groupId"]);
  const { report, error, loading, retry } = useReport(filters);
  const fieldErrors = isProblem(error) ? error.errors : [];
  const offline = isProblem(error, "unreachable");
  return (
    <Page title={t("reports.title")}>
      <ReportFilters
        filters={{ ...filters, from: filters.from ?? report?.from, to: filters.to ?? report?.to }}
        errors={fieldErrors}
        onChange={(changes) => navigator.setParams(changes)}
      />
      {report && (
        <Column gap={5} aria-busy={loading} style={{ opacity: loading ? 0.5 : 1 }}>
          <ReportBody report={report} />
        </Column>
      )}
      {!report && loading && <Loading />}
      {!report && !loading && fieldErrors.length === 0 && (
        <EmptyState
          icon={offline ? "offline" : "alert"}
          title={offline ? t("reports.needsConnection") : errorMessage(error)}
          action={{ label: t("common.retry"), onPress: retry }}
        />
      )}
    </Page>
  );
}
