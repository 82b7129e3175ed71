import { seesWholeOrganization } from "@rollbook/core/access/reach";
import { partition } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useMembership, useStore, useToday } from "../data/use-store";
import { Section } from "../kit/card";
import { LongRows } from "../kit/long-rows";
import { useIsWide } from "../kit/theme";
import { formatDay } from "../messages/format";
import { t } from "../messages/i18n";
import { useRecordActions } from "../records/use-record-actions";
import { nextSessionDay, type Session, sessionsOn } from "../sessions/queries";
import { SessionRow } from "../sessions/session-row";

/** Today's sessions, those that still need a sheet first. On a free day, the next day that has any follows. */
export function TodaySection({ sessions }: { sessions: Session[] }): ReactNode {
  const store = useStore();
  const today = useToday();
  const wide = useIsWide();
  const { member } = useMembership();
  const teaches = member.role === "teacher";
  const hasScope =
    store.list("projects").length > 0 || (!teaches && (seesWholeOrganization(member) || member.centerIds.length > 0));
  const nextDay = sessions.length === 0 && nextSessionDay(store, today);
  const rowsOf = (items: Session[]): ReactNode => (
    <LongRows items={items} first={wide || teaches ? 8 : 3} empty={t(hasScope ? "home.noSessions" : "home.noScope")}>
      {(session) => <SessionRow key={session.id} session={session} />}
    </LongRows>
  );
  return (
    <>
      <Section title={t("home.today")} action={useRecordActions().create("sessions")}>
        {rowsOf(partition(sessions, ({ status }) => status === "scheduled").flat())}
      </Section>
      {nextDay && <Section title={formatDay(nextDay, "full")}>{rowsOf(sessionsOn(store, nextDay))}</Section>}
    </>
  );
}
