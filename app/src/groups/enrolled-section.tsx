import { fullName } from "@rollbook/core/beneficiaries/person";
import { currentOn } from "@rollbook/core/enrollments/periods";
import type { Visible } from "@rollbook/core/records/entities";
import { all, is, isIn } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { type ReactNode, useState } from "react";
import { listByName } from "../data/labels";
import { useCan, useQuery, useStore, useToday } from "../data/use-store";
import { Banner } from "../kit/banner";
import { IconButton } from "../kit/button";
import { Section } from "../kit/card";
import { ConfirmDialog } from "../kit/dialog";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Column, Row } from "../kit/stack";
import { t } from "../messages/i18n";
import { attempt } from "../messages/problems";
import { useRecordActions } from "../records/use-record-actions";
import { PendingBadge } from "../sync/pending-badge";
import { EnrollDialog } from "./enroll-dialog";

type Person = Visible<"beneficiaries">;

function enrolledIn(store: DataStore, groupId: string, today: string): Person[] {
  const ids = store.list("enrollments", all(is("groupId", groupId), currentOn(today))).map((row) => row.beneficiaryId);
  return listByName(store, "beneficiaries", isIn("id", ids));
}

export function EnrolledSection({ group }: { group: Visible<"groups"> }): ReactNode {
  const store = useStore();
  const today = useToday();
  const actions = useRecordActions();
  const mayEnroll = useCan()("enrollments.create");
  const people = useQuery(enrolledIn, group.id, today);
  const [adding, setAdding] = useState(false);
  const [leaving, setLeaving] = useState<Person>();
  const { capacity } = group;
  const count = people.length;
  const remove = async ({ id: beneficiaryId }: Person): Promise<void> => {
    const current = store.list(
      "enrollments",
      all(is("beneficiaryId", beneficiaryId), is("groupId", group.id), currentOn(today)),
    );
    for (const { id } of current) await attempt(store.run("enrollments.end", { id }));
  };
  return (
    <Section
      title={t("groups.enrolled", { count })}
      action={mayEnroll ? { icon: "add", label: t("groups.enroll"), onPress: () => setAdding(true) } : undefined}
    >
      <Column gap={2}>
        {capacity && count > capacity ? (
          <Banner tone="warning" icon="alert" label={t("groups.overCapacity", { count, capacity })} />
        ) : null}
        <LongRows items={people} empty={t("groups.nobody")}>
          {(person) => (
            <Row key={person.id}>
              <Column grow>
                <ListRow
                  title={fullName(person)}
                  subtitle={person.code ?? t("beneficiaries.codePending")}
                  trailing={<PendingBadge id={person.id} />}
                  onPress={actions.open("beneficiaries", person.id)}
                />
              </Column>
              {mayEnroll && (
                <IconButton
                  icon="remove"
                  label={t("groups.removePerson", { name: fullName(person) })}
                  onPress={() => setLeaving(person)}
                />
              )}
            </Row>
          )}
        </LongRows>
      </Column>
      {adding && (
        <EnrollDialog groupId={group.id} enrolledIds={people.map(({ id }) => id)} onClose={() => setAdding(false)} />
      )}
      {leaving && (
        <ConfirmDialog
          title={t("groups.removePerson", { name: fullName(leaving) })}
          body={t("groups.removeBody")}
          label={t("groups.remove")}
          onPress={() => remove(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Section>
  );
}
