import type { Visible } from "@rollbook/core/records/entities";
import { is } from "@rollbook/core/records/filter";
import { orderBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useState } from "react";
import { useCan, useRowsRevision, useStore } from "../data/use-store";
import { Section } from "../kit/card";
import { LongRows } from "../kit/long-rows";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { PendingRow } from "../sync/pending-row";
import { FollowUpDialog } from "./follow-up-dialog";

export function FollowUpsSection({ person }: { person: Visible<"beneficiaries"> }): ReactNode {
  useRowsRevision();
  const store = useStore();
  const mayWrite = useCan()("followUps.create") && !person.deleted;
  const [open, setOpen] = useState<{ followUp?: Visible<"followUps"> }>();
  const followUps = orderBy(store.list("followUps", is("beneficiaryId", person.id)), ["notedOn"], ["desc"]);
  return (
    <Section
      title={t("followUps.title")}
      action={mayWrite ? { icon: "add", label: t("followUps.new"), onPress: () => setOpen({}) } : undefined}
    >
      <LongRows items={followUps} empty={t("followUps.empty")}>
        {(followUp) => (
          <PendingRow
            key={followUp.id}
            id={followUp.id}
            title={followUp.note ?? ""}
            subtitle={joinParts(formatDay(followUp.notedOn), followUp.authorName)}
            onPress={mayWrite ? () => setOpen({ followUp }) : undefined}
          />
        )}
      </LongRows>
      {open && <FollowUpDialog person={person} followUp={open.followUp} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}
