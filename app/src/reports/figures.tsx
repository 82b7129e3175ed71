import type { AttendanceReport, SessionState } from "@rollbook/core/reports/attendance";
import type { ReactNode } from "react";
import { Figure } from "../kit/facts";
import { Row } from "../kit/stack";
import { formatCount, formatPercent } from "../messages/format";
import { t } from "../messages/i18n";
import { type Link, pinned, toPeople, toSessions, useOpenLink } from "./links";
import type { Filters } from "./routes";

export function AttendanceFigures({ report, filters }: { report: AttendanceReport; filters: Filters }): ReactNode {
  const open = useOpenLink();
  const within = pinned(filters, report);
  const count = (label: string, value: number, link: Link): ReactNode => (
    <Figure label={label} value={formatCount(value)} onPress={() => open(link)} />
  );
  const sessions = (state: SessionState, value: number): ReactNode =>
    count(t(`reports.sessions.${state}`), value, toSessions(within, state));
  const { rate: before } = report.previous;
  return (
    <Row wrap gap={2}>
      <Figure
        label={t("reports.rate")}
        value={formatPercent(report.rate)}
        note={before === null ? t("reports.rateMethod") : t("reports.rateBefore", { rate: formatPercent(before) })}
        onPress={() => open(toSessions(within))}
      />
      {sessions("held", report.sessionsHeld)}
      {sessions("cancelled", report.sessionsCancelled)}
      {sessions("notRecorded", report.sessionsNotRecorded)}
      {count(t("reports.absences"), report.absent, toPeople({ ...within, who: "absent", order: "absences" }))}
      {count(t("reports.atRisk"), report.atRisk.length, { screen: "reports.atRisk", params: within })}
    </Row>
  );
}
