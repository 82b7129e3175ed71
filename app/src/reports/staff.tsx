import type { Asked } from "@rollbook/core/reports/queries";
import type { ReactNode } from "react";
import { useStore } from "../data/use-store";
import { Section } from "../kit/card";
import { Page } from "../kit/page";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { Answered } from "./answered";
import { staffDayTable, staffTable } from "./list-tables";
import { LinkedTable, Nothing, PagedTable } from "./parts";
import type { Filters } from "./routes";
import { useReport } from "./use-report";
import { formatRange, placeText } from "./wording";

export function StaffTab({ params }: { params: Filters }): ReactNode {
  return (
    <Section title={t("reports.staffTime")} note={t("reports.staffMethod")}>
      <Answered answer={useReport("staff", params)}>
        {(report) =>
          report.rows.length > 0 ? (
            <LinkedTable table={staffTable(report, params)} first={30} />
          ) : (
            <Nothing text={t("reports.noStaffDays")} />
          )
        }
      </Answered>
    </Section>
  );
}

/** The marks behind the days and hours of one staff member, or of all. */
export function StaffDaysScreen(): ReactNode {
  const asked = useParams<Asked<"staff-days">>();
  const answer = useReport("staff-days", asked);
  const subtitle = joinParts(answer.result && formatRange(answer.result), placeText(useStore(), asked));
  return (
    <Page title={t("staffAttendance.title")} subtitle={subtitle}>
      <Answered answer={answer}>
        {(list) =>
          list.total > 0 ? (
            <PagedTable table={staffDayTable(list)} list={list} />
          ) : (
            <Nothing text={t("reports.noStaffDays")} />
          )
        }
      </Answered>
    </Page>
  );
}
