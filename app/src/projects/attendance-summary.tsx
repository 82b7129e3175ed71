import type { Visible } from "@rollbook/core/records/entities";
import type { ReactNode } from "react";
import { Section } from "../kit/card";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { Answered } from "../reports/answered";
import { AttendanceFigures } from "../reports/figures";
import { Targets } from "../reports/targets";
import { useReport } from "../reports/use-report";

export function AttendanceSummary({ project }: { project: Visible<"projects"> }): ReactNode {
  const navigator = useNavigator();
  const toDate = { projectId: project.id, period: "toDate" };
  const answer = useReport("attendance", toDate);
  const open = { label: t("projects.openReport"), onPress: () => navigator.push("reports", toDate) };
  return (
    <>
      <Targets filters={toDate} />
      <Section title={t("projects.attendanceToDate")} action={open}>
        <Answered answer={answer}>{(report) => <AttendanceFigures report={report} filters={toDate} />}</Answered>
      </Section>
    </>
  );
}
