import { is } from "@rollbook/core/records/filter";
import { orderBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { nameOf } from "../data/labels";
import { useCan, useRowsRevision, useStore, useToday } from "../data/use-store";
import { Section } from "../kit/card";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { formatPeriod, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { useRecordActions } from "../records/use-record-actions";

/** A person's groups, past and present. */
export function EnrollmentsSection({ personId }: { personId: string }): ReactNode {
  useRowsRevision();
  const store = useStore();
  const navigator = useNavigator();
  const actions = useRecordActions();
  const today = useToday();
  const mayMove = useCan()("enrollments.update");
  const enrollments = orderBy(store.list("enrollments", is("beneficiaryId", personId)), ["startDate"], ["desc"]);
  return (
    <Section title={t("groups.title")}>
      <LongRows items={enrollments} empty={t("beneficiaries.noGroups")}>
        {(enrollment) => {
          const { id, groupId, endDate, endReason } = enrollment;
          const name = nameOf(store, "groups", groupId) ?? "";
          const move = {
            icon: "move",
            label: t("moves.titleFor", { name }),
            onPress: () => navigator.push("groups.move", { id: groupId, personId }),
          } as const;
          return (
            <ListRow
              key={id}
              title={name}
              subtitle={joinParts(formatPeriod(enrollment), endReason)}
              onPress={actions.open("groups", groupId)}
              action={mayMove && (!endDate || endDate >= today) ? move : undefined}
            />
          );
        }}
      </LongRows>
    </Section>
  );
}
