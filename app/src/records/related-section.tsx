import type { Where } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { useRowsRevision, useStore } from "../data/use-store";
import { optionsFrom } from "../forms/reference-field";
import type { Action } from "../kit/button";
import { Section } from "../kit/card";
import { LongRows } from "../kit/long-rows";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import type { Screened } from "../navigation/routes";
import { PendingRow } from "../sync/pending-row";
import { useRecordActions } from "./use-record-actions";

interface Props<C extends Screened> {
  collection: C;
  filter: Where<C>;
  empty?: string;
  action?: Action | undefined;
  /** For a list whose usual second line would repeat the name of the page. */
  describe?(id: string): string | undefined;
}

/** The records of another collection that belong to the one on the page. */
export function RelatedSection<C extends Exclude<Screened, "sessions">>({
  collection,
  filter,
  empty,
  action,
  describe,
}: Props<C>): ReactNode {
  useRowsRevision();
  const actions = useRecordActions();
  const section: Exclude<Screened, "sessions"> = collection;
  return (
    <Section title={t(`${section}.title`)} action={action}>
      <LongRows items={optionsFrom(useStore(), collection, filter)} empty={empty ?? t(`${section}.empty`)}>
        {({ id, label, detail, archived }) => (
          <PendingRow
            key={id}
            id={id}
            title={label}
            subtitle={joinParts(describe ? describe(id) : detail, archived && t("common.archived"))}
            onPress={actions.open(collection, id)}
          />
        )}
      </LongRows>
    </Section>
  );
}
