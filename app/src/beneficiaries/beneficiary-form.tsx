import { GENDERS } from "@rollbook/core/records/choices";
import { compact } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { type ReactNode, useState } from "react";
import { useStore } from "../data/use-store";
import { RecordFormPage } from "../forms/record-form-page";
import { onlyId, ReferenceField } from "../forms/reference-field";
import { useRecordForm } from "../forms/use-record-form";
import { CheckField } from "../kit/check-field";
import { ChoiceField } from "../kit/choice-field";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { BirthDateField } from "./birth-date-field";

export function BeneficiaryForm(): ReactNode {
  const store = useStore();
  // The next person most likely joins the same groups. Consent is never carried over.
  const [carriedOver, setCarriedOver] = useState<object>();
  const form = useRecordForm("beneficiaries", ({ groupId }) => ({
    gender: "unstated" as const,
    groupIds: compact([groupId ?? onlyId(store, "groups")]),
    ...carriedOver,
  }));
  const saveAndAdd = async (): Promise<void> => {
    if (await form.save()) setCarriedOver(pick(form.values, ["groupIds", "centerId"]));
  };
  const firstName = form.input("firstName");
  return (
    <RecordFormPage
      form={form}
      alternative={form.id ? undefined : { label: t("beneficiaries.saveAndAdd"), onPress: saveAndAdd }}
      deleteBody={t("beneficiaries.deleteBody")}
    >
      <TextField
        {...firstName}
        kind="name"
        focusRequest={firstName.focusRequest ?? (form.hasErrors ? undefined : carriedOver)}
      />
      <TextField {...form.input("lastName")} optional kind="name" />
      <CheckField {...form.field("consent", t("beneficiaries.consent"))} />
      <ReferenceField {...form.input("groupIds")} optional collection="groups" create={{}} />
      <ChoiceField
        {...form.input("gender")}
        choices={GENDERS}
        labelOf={(gender) => t(`beneficiaries.genders.${gender}`)}
      />
      <BirthDateField {...form.input("birthDate")} />
      <TextField {...form.input("guardianName")} optional kind="name" />
      <TextField {...form.input("guardianPhone")} optional kind="phone" />
      <TextField {...form.input("phone")} optional kind="phone" />
      <ReferenceField
        {...form.field("centerId", t("beneficiaries.homeCenter"))}
        optional
        collection="centers"
        create={{}}
      />
      <TextField {...form.input("externalId")} optional />
      <TextField {...form.input("notes")} optional kind="long" />
    </RecordFormPage>
  );
}
