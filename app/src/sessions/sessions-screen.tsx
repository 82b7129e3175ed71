import { addDays, isDay } from "@rollbook/core/calendar/days";
import type { ReactNode } from "react";
import { useHistory, useIsBeyondDevice } from "../data/use-history";
import { useQuery, useToday } from "../data/use-store";
import { IconButton } from "../kit/button";
import { CalendarField } from "../kit/calendar-field";
import { EmptyState, Loading } from "../kit/empty-state";
import { ListCard } from "../kit/list-card";
import { Page } from "../kit/page";
import { Column, Row } from "../kit/stack";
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
  const date = isDay(typed) ? typed : today;
  const history = useHistory("date", date, useIsBeyondDevice(date));
  const sessions = useQuery(sessionsOn, date);
  const create = useRecordActions().create("sessions", { date });
  const show = (day: string | null | undefined): void => navigator.setParams({ date: day ?? "" });
  return (
    <Page fixed title={t("sessions.title")} subtitle={formatDay(date, "full")} action={create}>
      <Row gap={1} style={{ maxWidth: 360 }}>
        <IconButton icon="previous" label={t("sessions.previousDay")} onPress={() => show(addDays(date, -1))} />
        <Column grow>
          <CalendarField hideLabel mode="date" label={t("fields.date")} value={typed} onChange={show} />
        </Column>
        <IconButton icon="next" label={t("sessions.nextDay")} onPress={() => show(addDays(date, 1))} />
      </Row>
      {sessions.length > 0 && (
        <ListCard
          data={sessions}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SessionRow session={item} />}
        />
      )}
      {sessions.length === 0 && history === "loading" && <Loading />}
      {sessions.length === 0 && history === "unavailable" && (
        <EmptyState icon="offline" title={t("sessions.needsConnection")} />
      )}
      {sessions.length === 0 && history === "ready" && <EmptyState icon="sessions" title={t("sessions.empty")} />}
    </Page>
  );
}
