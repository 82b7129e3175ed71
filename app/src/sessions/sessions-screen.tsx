import type { ReactNode } from "react";
import { useIsBeyondDevice, useOlderRows } from "../data/use-older-rows";
import { useQuery, useToday } from "../data/use-store";
import { DayStepper, dayOf } from "../kit/day-stepper";
import { EmptyState, Loading } from "../kit/empty-state";
import { ListCard } from "../kit/list-card";
import { Page } from "../kit/page";
import { formatDay } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator, useParams } from "../navigation/routes";
import { useRecordActions } from "../records/use-record-actions";
import { sessionsOn } from "./queries";
import { SessionRow } from "./session-row";

export function SessionsScreen(): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const { date: typed = today } = useParams<{ date?: string }>();
  const date = dayOf(typed, today);
  const older = useOlderRows({ from: date, to: date }, useIsBeyondDevice(date));
  const sessions = useQuery(sessionsOn, date);
  const create = useRecordActions().create("sessions", { date });
  return (
    <Page fixed title={t("sessions.title")} subtitle={formatDay(date, "full")} action={create}>
      <DayStepper typed={typed} today={today} onChange={(day) => navigator.setParams({ date: day })} />
      {sessions.length > 0 && (
        <ListCard
          subject={date}
          data={sessions}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SessionRow session={item} />}
        />
      )}
      {sessions.length === 0 && older === "loading" && <Loading />}
      {sessions.length === 0 && older === "unavailable" && (
        <EmptyState icon="offline" title={t("sessions.needsConnection")} />
      )}
      {sessions.length === 0 && older === "ready" && <EmptyState icon="sessions" title={t("sessions.empty")} />}
    </Page>
  );
}
