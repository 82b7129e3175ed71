import { seesWholeOrganization } from "@rollbook/core/access/reach";
import type { Day } from "@rollbook/core/calendar/days";
import type { Visible } from "@rollbook/core/records/entities";
import { atLeast } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { compact, groupBy, sortBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useState } from "react";
import { namesOf } from "../data/labels";
import { useCan, useMembership, useQuery, useStore } from "../data/use-store";
import { type Action, Button } from "../kit/button";
import { Section } from "../kit/card";
import { ConfirmDialog } from "../kit/dialog";
import { LongRows } from "../kit/long-rows";
import { Column, Row } from "../kit/stack";
import { formatPeriod, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { PendingRow } from "../sync/pending-row";

type Closure = Visible<"closures">;

/** One form makes a closure for each center. They are shown, and undone, together. */
function closuresFrom(store: DataStore, from: Day): [Closure, ...Closure[]][] {
  const closures = sortBy(store.list("closures", atLeast("endDate", from)), ["startDate"]);
  return Object.values(groupBy(closures, ({ startDate, endDate, reason }) => `${startDate} ${endDate} ${reason}`)) as [
    Closure,
    ...Closure[],
  ][];
}

export function ClosuresSection({ from, action }: { from: Day; action: Action | undefined }): ReactNode {
  const store = useStore();
  const { member } = useMembership();
  const mayClose = useCan()("closures.create");
  const sets = useQuery(closuresFrom, from);
  const [undoing, setUndoing] = useState<Closure[]>();
  const isOwn = ({ centerId }: Closure): boolean =>
    mayClose && (seesWholeOrganization(member) || member.centerIds.includes(String(centerId)));
  const undo = async (): Promise<void> => {
    for (const { id } of undoing ?? []) await attempt(store.run("closures.delete", { id }), t("closures.undone"));
  };
  return (
    <Section title={t("closures.title")} action={action && { ...action, icon: "add" }}>
      <LongRows items={sets} empty={t("closures.empty")}>
        {(set) => {
          const [first] = set;
          const centerIds = compact(set.map(({ centerId }) => centerId));
          const where = centerIds.length < set.length ? t("closures.everywhere") : namesOf(store, "centers", centerIds);
          return (
            <Row key={first.id}>
              <Column grow>
                <PendingRow id={first.id} title={first.reason} subtitle={joinParts(formatPeriod(first), where)} />
              </Column>
              {set.some(isOwn) && (
                <Button kind="quiet" label={t("common.undo")} onPress={() => setUndoing(set.filter(isOwn))} />
              )}
            </Row>
          );
        }}
      </LongRows>
      {undoing && (
        <ConfirmDialog
          title={t("closures.undoTitle", { reason: undoing[0]?.reason ?? "" })}
          body={t("closures.undoBody")}
          label={t("closures.undo")}
          onPress={undo}
          onClose={() => setUndoing(undefined)}
        />
      )}
    </Section>
  );
}
