import type { HistoryEntry, HistoryPage } from "@rollbook/core/history/api";
import type { OnlineApi } from "@rollbook/core/sync/online-api";
import { type ReactNode, useState } from "react";
import { NoAnswer } from "../data/no-answer";
import { useAnswer } from "../data/use-online";
import { Button } from "../kit/button";
import { EmptyState } from "../kit/empty-state";
import { t } from "../messages/i18n";

interface Props<Question> {
  ask(online: OnlineApi, question: Question): Promise<HistoryPage>;
  question: Question;
  offline: string;
  empty: string;
  show(entries: HistoryEntry[]): ReactNode;
}

/** A page of entries, which on request is followed by the next. */
export function EntryPages<Question>(props: Props<Question>): ReactNode {
  const { ask, question, offline, empty, show } = props;
  const answer = useAnswer(ask, question);
  const [continued, setContinued] = useState(false);
  if (!answer.result) return <NoAnswer answer={answer} offline={offline} />;
  const { items, next } = answer.result;
  return (
    <>
      {items.length > 0 ? show(items) : <EmptyState icon="history" title={empty} />}
      {next && continued && <EntryPages {...props} question={{ ...question, cursor: next }} />}
      {next && !continued && <Button label={t("history.older")} onPress={() => setContinued(true)} />}
    </>
  );
}
