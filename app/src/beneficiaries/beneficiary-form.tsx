import { StackActions } from "@react-navigation/native";
import { customValuesOf } from "@rollbook/core/custom-fields/values";
import { GENDERS } from "@rollbook/core/records/choices";
import { compact } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { type ReactNode, useState } from "react";
import type { CustomEdits } from "../custom-fields/custom-inputs";
import { customInputs, gatherCustom } from "../custom-fields/custom-inputs";
import { useStore } from "../data/use-store";
import { DuplicateWarning } from "../duplicates/duplicate-warning";
import { RecordFormPage } from "../forms/record-form-page";
import { onlyId, ReferenceField } from "../forms/reference-field";
import { type Form, useForm } from "../forms/use-form";
import { useRecordForm } from "../forms/use-record-form";
import type { Action } from "../kit/button";
import { Button } from "../kit/button";
import { CheckField } from "../kit/check-field";
import { ChoiceField } from "../kit/choice-field";
import { Row } from "../kit/stack";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { showFailure } from "../messages/outcomes";
import { useNavigator } from "../navigation/routes";
import { PhotoField } from "../photos/photo-field";
import { usePhoto } from "../photos/portrait";
import { BirthDateField } from "./birth-date-field";

export function BeneficiaryForm(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  // The next person most likely joins the same groups. Consent is never carried over.
  const [carriedOver, setCarriedOver] = useState<object>();
  const savePhoto = async (id: string): Promise<void> => {
    const { jpeg } = photo.edits;
    if (jpeg !== undefined)
      await store.run("beneficiaries.setPhoto", { id, jpeg }).catch(() => showFailure(t("photos.notKept")));
    photo.reset();
  };
  const form = useRecordForm<"beneficiaries", CustomEdits>(
    "beneficiaries",
    ({ groupId }) => ({
      gender: "unstated" as const,
      groupIds: compact([groupId ?? onlyId(store, "groups")]),
      ...carriedOver,
    }),
    { afterSave: savePhoto, toWrite: (values) => ({ values: gatherCustom(values) }) },
  );
  const storedPhoto = usePhoto(store.get("beneficiaries", form.id));
  const photo: Form<{ jpeg: string | null | undefined }> = useForm({
    draftKey: `${form.draftKey}/photo`,
    defaults: () => ({ jpeg: storedPhoto }),
  });
  const hasPhoto = !!("jpeg" in photo.edits ? photo.edits.jpeg : form.values.photoPath);
  const discardBoth = (): void => {
    form.reset();
    photo.reset();
  };
  const saveAndAdd = async (): Promise<void> => {
    if (await form.save()) setCarriedOver(pick(form.values, ["groupIds", "centerId"]));
  };
  const view = (id: string): Action => ({
    label: t("duplicates.view"),
    onPress: () => navigator.push("beneficiaries.show", { id }),
  });
  const firstName = form.input("firstName");
  return (
    <RecordFormPage
      form={{ ...form, restored: form.restored || photo.restored, reset: discardBoth }}
      alternative={form.id ? undefined : { label: t("beneficiaries.saveAndAdd"), onPress: saveAndAdd }}
      aboveButtons={!form.id && <DuplicateWarning values={form.values} actionFor={view} />}
    >
      {!form.id && !carriedOver && (
        <Row>
          <Button
            kind="quiet"
            icon="import"
            label={t("imports.fromSpreadsheet")}
            onPress={() => navigator.dispatch(StackActions.replace("beneficiaries.import"))}
          />
        </Row>
      )}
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
      <PhotoField {...photo.field("jpeg", t("photos.title"))} optional present={hasPhoto} />
      <TextField {...form.input("guardianName")} optional kind="name" />
      <TextField {...form.input("guardianPhone")} optional kind="phone" />
      <TextField {...form.input("phone")} optional kind="phone" />
      <ReferenceField
        {...form.field("centerId", t("beneficiaries.homeCenter"))}
        optional
        collection="centers"
        create={{}}
      />
      {customInputs(store, form, customValuesOf(form.values as never))}
      <TextField {...form.input("externalId")} optional />
      <TextField {...form.input("notes")} optional kind="long" />
    </RecordFormPage>
  );
}
