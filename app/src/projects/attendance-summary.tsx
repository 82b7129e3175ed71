import type { Visible } from "@rollbook/core/records/entities";
import type { ReactNode } from "react";
import { NoAnswer } from "../data/no-answer";
import { useToday } from "../data/use-store";
import { Section } from "../kit/card";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { ReportFigures } from "../reports/report-body";
import { useReport } from "../reports/use-report";

export function AttendanceSummary({ project }: { project: Visible<"projects"> }): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  // A program's sessions may lie outside its project's dates, so the summary has no start.
  const answer = useReport({ projectId: project.id, from: "1900-01-01", to: today });
  const first = answer.result?.trend.periods[0]?.start ?? today;
  const open = {
    label: t("projects.openReport"),
    onPress: () => navigator.push("reports", { projectId: project.id, from: first, to: today }),
  };
  return (
    <Section title={t("projects.attendanceToDate")} action={open}>
      {answer.result ? (
        <ReportFigures report={answer.result} />
      ) : (
        <NoAnswer answer={answer} offline={t("reports.needsConnection")} />
      )}
    </Section>
  );
}
