import { fullName } from "@rollbook/core/beneficiaries/person";
import type { Visible } from "@rollbook/core/records/entities";
import type { ReactNode } from "react";
import { v4 as newId } from "uuid";
import { useStore, useToday } from "../data/use-store";
import { FormDialog } from "../forms/form-dialog";
import { draftKeyOf } from "../forms/kept-drafts";
import { useForm } from "../forms/use-form";
import { CalendarField } from "../kit/calendar-field";
import { ConfirmedButton } from "../kit/dialog";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";

interface Props {
  person: Visible<"beneficiaries">;
  /** The note to change. Without it, a new one is made. */
  followUp?: Visible<"followUps"> | undefined;
  onClose(): void;
}

export function FollowUpDialog({ person, followUp, onClose }: Props): ReactNode {
  const store = useStore();
  const today = useToday();
  const form = useForm<{ note: string | null | undefined; notedOn: string | null }>({
    draftKey: draftKeyOf(store, "followUps", followUp?.id ?? person.id),
    defaults: () => ({ note: followUp?.note, notedOn: followUp?.notedOn ?? today }),
  });
  const save = (): Promise<void> =>
    store.save(
      "followUps",
      followUp?.id ?? newId(),
      followUp ? form.edits : { ...form.values, beneficiaryId: person.id },
    );
  const remove = async (id: string): Promise<void> => {
    if (await attempt(store.run("followUps.delete", { id }), t("common.deleted"))) onClose();
  };
  return (
    <FormDialog
      title={t("followUps.about", { name: fullName(person) })}
      form={form}
      submitLabel={t("common.save")}
      save={save}
      onClose={onClose}
    >
      <TextField {...form.field("note", t("fields.note"))} kind="long" />
      <CalendarField {...form.field("notedOn", t("fields.notedOn"))} mode="date" />
      {followUp && (
        <ConfirmedButton
          label={t("common.delete")}
          title={t("followUps.deleteTitle")}
          body={t("common.deleteBody")}
          onPress={() => remove(followUp.id)}
        />
      )}
    </FormDialog>
  );
}
