import { StackActions } from "@react-navigation/native";
import { addDays, laterOf } from "@rollbook/core/calendar/days";
import { all, is, not, related } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { v4 as newId } from "uuid";
import { useCan, useRecord, useStore, useToday } from "../data/use-store";
import { FormPage } from "../forms/form-page";
import { ReferenceField } from "../forms/reference-field";
import { useCommandForm } from "../forms/use-command-form";
import { CalendarField } from "../kit/calendar-field";
import { CheckField } from "../kit/check-field";
import { Text } from "../kit/text";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { useNavigator, useParams } from "../navigation/routes";
import { MissingRecord } from "../records/missing-record";

interface Values {
  copyId?: string;
  name: string | null;
  startDate: string | null;
  programId?: string | null;
  withPeople: boolean | null;
  endsOld: boolean | null;
}

export function CopyGroupForm(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const today = useToday();
  const plans = useCan()("activities.create");
  const group = useRecord("groups", useParams().id);
  const sessions = store.list("sessions", all(is("groupId", group?.id ?? null), not(is("status", "cancelled"))));
  // An earlier start would leave the old group's remaining sessions with nobody on their roll.
  const afterLast = sessions.map(({ date }) => addDays(date, 1)).reduce(laterOf, today);
  const form = useCommandForm<Values>(({ programId }) => ({
    name: t("groups.copyName", { name: group?.name ?? "" }),
    startDate: laterOf(afterLast, store.get("programs", programId)?.startDate ?? today),
    withPeople: true,
    endsOld: true,
  }));
  if (!group) return <MissingRecord />;
  const save = async (): Promise<void> => {
    const { copyId = newId() } = form.values;
    if (await form.run("groups.copy", { ...form.values, copyId }))
      navigator.dispatch(StackActions.replace("groups.show", { id: copyId }));
  };
  return (
    <FormPage title={t("groups.copy")} form={form} submit={{ label: t("groups.makeCopy"), onPress: save }}>
      <Text ink="muted">{t("groups.copyNote", { name: group.name })}</Text>
      <TextField {...form.field("name", t("fields.name"))} />
      {plans && (
        <ReferenceField
          {...form.field("programId", t("fields.programId"))}
          optional
          collection="programs"
          filter={related("projectId", "projectCenters", "projectId", is("centerId", group.centerId))}
          create={{ projectId: group.projectId }}
          hint={t("groups.copyProgramHint")}
        />
      )}
      <CalendarField {...form.field("startDate", t("fields.startDate"))} mode="date" />
      <CheckField {...form.field("withPeople", t("fields.withPeople"))} />
      <CheckField {...form.field("endsOld", t("fields.endsOld"))} />
    </FormPage>
  );
}
