import type { ProblemDocument } from "@rollbook/core/problems/problem";
import type { UnsentWrite } from "@rollbook/core/store/data-store";
import type { ReactNode } from "react";
import { useStore, useSyncStatus } from "../data/use-store";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { Card, Section } from "../kit/card";
import { ConfirmedButton } from "../kit/dialog";
import { Facts } from "../kit/facts";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Page } from "../kit/page";
import { Row } from "../kit/stack";
import { Text } from "../kit/text";
import { formatMoment, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { attempt, fieldMessage } from "../messages/problems";
import { describeWrite, fieldLabel } from "./describe-write";
import { summarize } from "./sync-line";

function reasonOf({ code, errors }: ProblemDocument): string {
  return (
    errors?.map((error) => joinParts(fieldLabel(error.field), fieldMessage(error))).join("\n") ?? t(`problems.${code}`)
  );
}

function RefusedWrite({ write }: { write: UnsentWrite }): ReactNode {
  const store = useStore();
  const { title, content } = describeWrite(store, write);
  return (
    <Card padded>
      <Text variant="strong">{title}</Text>
      {write.problem && <Banner tone="danger" icon="alert" label={reasonOf(write.problem)} />}
      <Facts facts={content} />
      <Row wrap gap={2}>
        <Button label={t("sync.resend")} onPress={() => attempt(store.resend(write.id))} />
        <ConfirmedButton
          label={t("common.discard")}
          title={t("sync.discardTitle")}
          body={t("sync.discardBody")}
          onPress={() => attempt(store.discard(write.id))}
        />
      </Row>
    </Card>
  );
}

export function SyncScreen(): ReactNode {
  const store = useStore();
  const status = useSyncStatus();
  const now = store.now();
  return (
    <Page narrow title={t("sync.title")}>
      <Banner
        {...summarize({ ...status, needsAttention: [] }, now)}
        action={{ label: t("sync.now"), onPress: () => store.sync() }}
      />
      {status.needsAttention.length > 0 && (
        <Section title={t("sync.needsAttention")}>
          {status.needsAttention.map((write) => (
            <RefusedWrite key={write.id} write={write} />
          ))}
        </Section>
      )}
      <Section title={t("sync.waitingTitle")}>
        <LongRows items={status.waiting} empty={t("sync.nothingWaiting")}>
          {(write) => (
            <ListRow
              key={write.id}
              title={describeWrite(store, write).title}
              subtitle={formatMoment(write.madeAt, now)}
            />
          )}
        </LongRows>
      </Section>
    </Page>
  );
}
