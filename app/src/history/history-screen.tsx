import { fetchHistory } from "@rollbook/core/history/api";
import type { ReactNode } from "react";
import { useState } from "react";
import { nameOf } from "../data/labels";
import { NoAnswer } from "../data/no-answer";
import { useAnswer } from "../data/use-online";
import { useStore } from "../data/use-store";
import { Button } from "../kit/button";
import { Card } from "../kit/card";
import { EmptyState } from "../kit/empty-state";
import { Lines } from "../kit/lines";
import { Page } from "../kit/page";
import { Column } from "../kit/stack";
import { Text } from "../kit/text";
import { formatInstant, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import type { Routes } from "../navigation/routes";
import { SCREENED, useParams } from "../navigation/routes";
import { describeEntry } from "./describe-entry";

/** Beyond this, the time between making and arriving is worth telling. */
const QUEUED_MS = 5 * 60_000;

export function HistoryScreen(): ReactNode {
  const store = useStore();
  const { collection, id } = useParams<Routes["history"]>();
  const [pages, setPages] = useState(1);
  const answer = useAnswer(fetchHistory, { id, pages });
  const history = answer.result;
  return (
    <Page
      narrow
      title={t("history.title")}
      subtitle={SCREENED.includes(collection) ? nameOf(store, collection, id) : undefined}
    >
      {!history && <NoAnswer answer={answer} offline={t("history.needsConnection")} />}
      {history?.items.length === 0 && <EmptyState icon="history" title={t("history.empty")} />}
      {history?.items.map((entry) => {
        const { title, content } = describeEntry(store, entry);
        const { author, approver, madeAt, at } = entry;
        const arrived =
          Date.parse(at) - Date.parse(madeAt) > QUEUED_MS && t("history.arrived", { when: formatInstant(at, store) });
        return (
          <Card key={entry.id} padded>
            <Column>
              <Text variant="strong">{title}</Text>
              <Text variant="small" ink="muted">
                {joinParts(
                  author,
                  formatInstant(madeAt, store),
                  approver ? t("history.approved", { name: approver, when: formatInstant(at, store) }) : arrived,
                )}
              </Text>
            </Column>
            {content.length > 0 && <Lines lines={content} />}
          </Card>
        );
      })}
      {history?.next && (
        <Button label={t("history.older")} disabled={answer.loading} onPress={() => setPages(pages + 1)} />
      )}
    </Page>
  );
}
