import { fetchHistory, type HistoryEntry } from "@rollbook/core/history/api";
import type { ReactNode } from "react";
import { nameOf } from "../data/labels";
import { useStore } from "../data/use-store";
import { Card } from "../kit/card";
import { Lines } from "../kit/lines";
import { Page } from "../kit/page";
import { Column } from "../kit/stack";
import { Text } from "../kit/text";
import { t } from "../messages/i18n";
import { type Routes, SCREENED, useParams } from "../navigation/routes";
import { describeAuthorship, describeEntry } from "./describe-entry";
import { EntryPages } from "./entry-pages";

function EntryCard({ entry }: { entry: HistoryEntry }): ReactNode {
  const store = useStore();
  const { title, content } = describeEntry(store, entry);
  return (
    <Card padded>
      <Column>
        <Text variant="strong">{title}</Text>
        <Text variant="small" ink="muted">
          {describeAuthorship(store, entry)}
        </Text>
      </Column>
      {content.length > 0 && <Lines lines={content} />}
    </Card>
  );
}

export function HistoryScreen(): ReactNode {
  const store = useStore();
  const { collection, id } = useParams<Routes["history"]>();
  return (
    <Page
      narrow
      title={t("history.title")}
      subtitle={SCREENED.includes(collection) ? nameOf(store, collection, id) : undefined}
    >
      <EntryPages
        ask={fetchHistory}
        question={{ id }}
        offline={t("history.needsConnection")}
        empty={t("history.empty")}
        show={(entries) => entries.map((entry) => <EntryCard key={entry.id} entry={entry} />)}
      />
    </Page>
  );
}
