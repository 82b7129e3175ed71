import type { ReactNode } from "react";
import { Page } from "../kit/page";
import { Tabs } from "../kit/tabs";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { Answered } from "./answered";
import { AttendanceTab } from "./attendance-tab";
import { ExportBar } from "./export-bar";
import { pinned } from "./links";
import { useSetParams } from "./parts";
import { PeopleTab } from "./people";
import { ReachTab } from "./reach-tab";
import { ReportFilters } from "./report-filters";
import type { ReportParams } from "./routes";
import { StaffTab } from "./staff";
import { useExport } from "./use-export";
import { useReport } from "./use-report";

const TABS = { attendance: AttendanceTab, reach: ReachTab, people: PeopleTab, staff: StaffTab };
const TAB_NAMES = Object.keys(TABS) as (keyof typeof TABS)[];

export function ReportsScreen(): ReactNode {
  const params = useParams<ReportParams>();
  const setParams = useSetParams();
  const answer = useReport("attendance", params);
  const exporting = useExport();
  const { result, loading } = answer;
  const tab = TAB_NAMES.find((name) => name === params.tab) ?? "attendance";
  const Tab = TABS[tab];
  // An export is of the dates on the screen, even if a newer session has arrived since.
  const onScreen = result && !loading ? { ...params, ...pinned(params, result), period: undefined } : undefined;
  return (
    <Page
      title={t("reports.title")}
      footer={
        (result || exporting.share !== undefined) && <ExportBar params={params} asked={onScreen} {...exporting} />
      }
    >
      <ReportFilters filters={params} answer={answer} />
      <Answered answer={answer} fields={["from", "to"]}>
        {(report) => (
          <>
            <Tabs
              labels={TAB_NAMES.map((name) => t(`reports.tabs.${name}`))}
              current={TAB_NAMES.indexOf(tab)}
              onChange={(index) => setParams({ tab: TAB_NAMES[index] })}
            />
            <Tab report={report} params={params} />
          </>
        )}
      </Answered>
    </Page>
  );
}
