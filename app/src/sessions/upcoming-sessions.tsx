import type { ReactNode } from "react";
import { useQuery, useToday } from "../data/use-store";
import type { Action } from "../kit/button";
import { Section } from "../kit/card";
import { LongRows } from "../kit/long-rows";
import { t } from "../messages/i18n";
import { sessionsFrom } from "./queries";
import { SessionRow } from "./session-row";

interface Props {
  by: "groupId" | "activityId";
  id: string;
  action?: Action | undefined;
}

export function UpcomingSessions({ by, id, action }: Props): ReactNode {
  const sessions = useQuery(sessionsFrom, by, id, useToday());
  return (
    <Section title={t("sessions.upcoming")} action={action}>
      <LongRows items={sessions} first={5} empty={t("sessions.noneUpcoming")}>
        {(session) => <SessionRow key={session.id} session={session} withDate atKnownCenter />}
      </LongRows>
    </Section>
  );
}
