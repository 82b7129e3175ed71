import type { ReactNode } from "react";
import { useCan } from "../data/use-store";
import { Section } from "../kit/card";
import { t } from "../messages/i18n";
import { Answered } from "./answered";
import { staffTable } from "./list-tables";
import { LinkedTable, Nothing } from "./parts";
import type { Filters } from "./routes";
import { useReport } from "./use-report";

export function StaffTab({ params }: { params: Filters }): ReactNode {
  const opensStaff = useCan()("staff.browse");
  return (
    <Section title={t("reports.staffTime")} note={t("reports.staffMethod")}>
      <Answered answer={useReport("staff", params)}>
        {(report) =>
          report.rows.length > 0 ? (
            <LinkedTable table={staffTable(report, opensStaff)} first={30} />
          ) : (
            <Nothing text={t("reports.noStaffDays")} />
          )
        }
      </Answered>
    </Section>
  );
}
