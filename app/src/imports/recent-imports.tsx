import type { ImportRecord } from "@rollbook/core/imports/api";
import { fetchImports, undoImport } from "@rollbook/core/imports/api";
import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { ReactNode } from "react";
import { useState } from "react";
import { NoAnswer } from "../data/no-answer";
import { useAnswer, useOnline } from "../data/use-online";
import { useStore } from "../data/use-store";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { Section } from "../kit/card";
import { ConfirmDialog } from "../kit/dialog";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Column, Row } from "../kit/stack";
import { formatInstant, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { attempt, showDone } from "../messages/outcomes";
import { describeCounts } from "./wording";

export function RecentImports({ kind, onUndone }: { kind: RosterKind; onUndone(): void }): ReactNode {
  const online = useOnline();
  const store = useStore();
  const answer = useAnswer(fetchImports, null);
  const [undoing, setUndoing] = useState<ImportRecord>();
  const [busy, setBusy] = useState(false);
  if (!answer.result) return <NoAnswer answer={answer} offline={t("imports.needsConnection")} />;
  const undo = async ({ id }: ImportRecord): Promise<void> => {
    setBusy(true);
    const tell = ({ undone }: ImportRecord): void => showDone(t("imports.undone", { count: undone?.kept ?? 0 }));
    if (await attempt(undoImport(online, id).then(tell))) onUndone();
    answer.retry();
    void store.sync();
    setBusy(false);
  };
  return (
    <Section title={t("imports.recent")}>
      {busy && <Banner tone="info" icon="syncing" label={t("imports.undoing")} />}
      <LongRows items={answer.result.items.filter((record) => record.kind === kind)} empty={t("imports.none")}>
        {(record) => (
          <Row key={record.id}>
            <Column grow>
              <ListRow
                title={describeCounts(record.counts)}
                subtitle={joinParts(
                  record.author,
                  formatInstant(record.at, store),
                  record.attestedConsent && t("imports.attested"),
                  record.undone && t("imports.undone", { count: record.undone.kept }),
                )}
              />
            </Column>
            {!record.undone && (
              <Button kind="quiet" disabled={busy} label={t("common.undo")} onPress={() => setUndoing(record)} />
            )}
          </Row>
        )}
      </LongRows>
      {undoing && (
        <ConfirmDialog
          title={t("imports.undoTitle")}
          body={t("imports.undoBody")}
          label={t("imports.undo")}
          onPress={() => undo(undoing)}
          onClose={() => setUndoing(undefined)}
        />
      )}
    </Section>
  );
}
