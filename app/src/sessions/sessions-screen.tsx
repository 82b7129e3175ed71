import { searcher } from "@rollbook/core/records/search";
import { type ReactNode, useState } from "react";
import { nameOf, namesOf } from "../data/labels";
import { useIsBeyondDevice, useOlderRows } from "../data/use-older-rows";
import { useQuery, useStore, useToday } from "../data/use-store";
import { Button } from "../kit/button";
import { DayStepper, dayOf } from "../kit/day-stepper";
import { EmptyState, Loading } from "../kit/empty-state";
import { ListCard } from "../kit/list-card";
import { Page } from "../kit/page";
import { SearchBox } from "../kit/search-box";
import { Cell, Row } from "../kit/stack";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator, useParams } from "../navigation/routes";
import { useRecordActions } from "../records/use-record-actions";
import { teacherIdsOf } from "./clashes";
import { nextSessionDay, type Session, sessionsOn } from "./queries";
import { SessionRow, sessionTitle } from "./session-row";

/** Fewer sessions fit on one screen. */
const SEARCH_FROM = 8;

export function SessionsScreen(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const today = useToday();
  const { date: typed = today } = useParams<{ date?: string }>();
  const date = dayOf(typed, today);
  const older = useOlderRows({ from: date, to: date }, useIsBeyondDevice(date));
  const sessions = useQuery(sessionsOn, date);
  const create = useRecordActions().create("sessions", { date });
  const [query, setQuery] = useState("");
  const wordsOf = (session: Session): string =>
    joinParts(
      sessionTitle(store, session),
      nameOf(store, "centers", session.centerId),
      namesOf(store, "staff", teacherIdsOf(store, session)),
    );
  const found = searcher(sessions, wordsOf)(query);
  const goTo = (day: string): void => navigator.setParams({ date: day });

  const content = (): ReactNode => {
    if (found.length > 0)
      return (
        <ListCard
          subject={`${date} ${query}`}
          data={found}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SessionRow session={item} />}
        />
      );
    if (sessions.length > 0) return <EmptyState icon="search" title={t("common.noMatch")} />;
    if (older === "loading") return <Loading />;
    if (older === "unavailable") return <EmptyState icon="offline" title={t("sessions.needsConnection")} />;
    const next = nextSessionDay(store, date);
    return (
      <EmptyState icon="sessions" title={t("sessions.empty")}>
        {next && (
          <Button label={t("timetable.goTo", { date: formatDay(next, "weekday") })} onPress={() => goTo(next)} />
        )}
      </EmptyState>
    );
  };
  return (
    <Page fixed title={t("sessions.title")} subtitle={formatDay(date, "full")} action={create}>
      <Row wrap gap={2}>
        <Cell minWidth={320}>
          <DayStepper typed={typed} today={today} onChange={goTo} />
        </Cell>
        {(sessions.length >= SEARCH_FROM || query !== "") && (
          <Cell minWidth={280}>
            <SearchBox label={t("timetable.subject")} value={query} onChange={setQuery} />
          </Cell>
        )}
      </Row>
      {content()}
    </Page>
  );
}
