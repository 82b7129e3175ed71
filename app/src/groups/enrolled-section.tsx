import { fullName } from "@rollbook/core/beneficiaries/person";
import { currentOn } from "@rollbook/core/enrollments/periods";
import type { Visible } from "@rollbook/core/records/entities";
import { all, is, isIn } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { keyBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useState } from "react";
import { codeOf, listByName } from "../data/labels";
import { useCan, useQuery, useToday } from "../data/use-store";
import { Banner } from "../kit/banner";
import type { Action } from "../kit/button";
import { Section } from "../kit/card";
import { LongRows } from "../kit/long-rows";
import { Column } from "../kit/stack";
import { formatBirthDate, formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { useRecordActions } from "../records/use-record-actions";
import { PendingRow } from "../sync/pending-row";
import { EnrollDialog } from "./enroll-dialog";

interface Enrolled {
  person: Visible<"beneficiaries">;
  enrollment: Visible<"enrollments"> | undefined;
}

function enrolledIn(store: DataStore, groupId: string, today: string): Enrolled[] {
  const enrollments = keyBy(
    store.list("enrollments", all(is("groupId", groupId), currentOn(today))),
    (row) => row.beneficiaryId,
  );
  return listByName(store, "beneficiaries", isIn("id", Object.keys(enrollments))).map((person) => ({
    person,
    enrollment: enrollments[person.id],
  }));
}

/** Only what is still to come is worth a mention. */
function describeComing(enrollment: Enrolled["enrollment"], today: string): string | undefined {
  if (enrollment && enrollment.startDate > today)
    return t("groups.joins", { date: formatDay(enrollment.startDate, "short") });
  return enrollment?.endDate ? t("groups.until", { date: formatDay(enrollment.endDate, "short") }) : undefined;
}

function describeBirth({ birthDate }: Enrolled["person"]): string | undefined {
  const date = formatBirthDate(birthDate);
  return date && t("groups.born", { date });
}

export function EnrolledSection({ group }: { group: Visible<"groups"> }): ReactNode {
  const today = useToday();
  const navigator = useNavigator();
  const actions = useRecordActions();
  const mayEnroll = useCan()("enrollments.create");
  const enrolled = useQuery(enrolledIn, group.id, today);
  const [adding, setAdding] = useState(false);
  const { id, capacity } = group;
  const count = enrolled.length;
  const moveAction = (person: Enrolled["person"]): Required<Action> => ({
    icon: "move",
    label: t("moves.person", { name: fullName(person) }),
    onPress: () => navigator.push("groups.move", { id, personId: person.id }),
  });
  return (
    <Section
      title={t("groups.enrolled", { count })}
      action={mayEnroll ? { icon: "add", label: t("groups.enroll"), onPress: () => setAdding(true) } : undefined}
    >
      <Column gap={2}>
        {capacity && count > capacity ? (
          <Banner tone="warning" icon="alert" label={t("groups.overCapacity", { count, capacity })} />
        ) : null}
        <LongRows items={enrolled} empty={t("groups.nobody")}>
          {({ person, enrollment }) => (
            <PendingRow
              key={person.id}
              id={person.id}
              title={fullName(person)}
              subtitle={joinParts(codeOf(person), describeComing(enrollment, today) ?? describeBirth(person))}
              onPress={actions.open("beneficiaries", person.id)}
              action={mayEnroll ? moveAction(person) : undefined}
            />
          )}
        </LongRows>
      </Column>
      {adding && (
        <EnrollDialog
          groupId={id}
          enrolledIds={enrolled.map(({ person }) => person.id)}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
