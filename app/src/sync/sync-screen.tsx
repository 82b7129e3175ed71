import type { UnsentWrite } from "@rollbook/core/store/data-store";
import type { ReactNode } from "react";
import { useAccount } from "../accounts/use-account";
import { useStore, useSyncStatus } from "../data/use-store";
import { Banner } from "../kit/banner";
import { Section } from "../kit/card";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Page } from "../kit/page";
import { Column } from "../kit/stack";
import { formatMoment } from "../messages/format";
import { t } from "../messages/i18n";
import { describeWrite } from "./describe-write";
import { RefusedWrite } from "./refused-write";
import { useHasSlowCall } from "./slow-call-toast";
import { summarize } from "./sync-line";

export function SyncScreen(): ReactNode {
  const store = useStore();
  const { slowCalls } = useAccount();
  const status = useSyncStatus();
  const slow = useHasSlowCall();
  const now = store.now();
  const syncNow = (): void => {
    slowCalls.retry();
    void store.sync();
  };
  const rowOf = (write: UnsentWrite): ReactNode => (
    <ListRow key={write.id} title={describeWrite(store, write).title} subtitle={formatMoment(write.madeAt, now)} />
  );
  return (
    <Page narrow title={t("sync.title")}>
      <Banner
        {...summarize(status, now, slow)}
        action={{ label: t(slow ? "common.retry" : "sync.now"), onPress: syncNow }}
      />
      {status.needsAttention.length > 0 && (
        <Section title={t("sync.needsAttention")}>
          <Column gap={3}>
            {status.needsAttention.map((write) => (
              <RefusedWrite key={write.id} write={write} />
            ))}
          </Column>
        </Section>
      )}
      {status.held.length > 0 && (
        <Section title={t("sync.heldTitle")} note={t("sync.heldNote")}>
          <LongRows items={status.held} empty="">
            {rowOf}
          </LongRows>
        </Section>
      )}
      {(status.waiting.length > 0 || status.held.length + status.needsAttention.length === 0) && (
        <Section title={t("sync.waitingTitle")}>
          <LongRows items={status.waiting} empty={t("sync.nothingWaiting")}>
            {rowOf}
          </LongRows>
        </Section>
      )}
    </Page>
  );
}
