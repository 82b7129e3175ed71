import type { ReactNode } from "react";
import { HistoryButton } from "../history/history-button";
import { Page } from "../kit/page";
import { Row } from "../kit/stack";
import type { Routes } from "../navigation/routes";
import { AttentionBanner } from "../sync/attention-banner";
import { PendingBadge } from "../sync/pending-badge";

type Props = Routes["history"] &
  Parameters<typeof Page>[0] & {
    /** What is seldom done with the record, beside its history. */
    tools?: ReactNode;
  };

/** A record's own page, with where its changes stand above it and its history below. */
export function RecordPage({ collection, id, tools, children, ...page }: Props): ReactNode {
  return (
    <Page {...page}>
      <AttentionBanner about={id} />
      <PendingBadge id={id} />
      {children}
      <Row wrap>
        <HistoryButton collection={collection} id={id} />
        {tools}
      </Row>
    </Page>
  );
}
