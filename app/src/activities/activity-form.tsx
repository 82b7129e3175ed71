import { ACTIVITY_TYPES } from "@rollbook/core/records/choices";
import { EVERYTHING, type Filter, is } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { centersOf } from "../centers/filters";
import { useStore } from "../data/use-store";
import { RecordFormPage } from "../forms/record-form-page";
import { onlyId, ReferenceField } from "../forms/reference-field";
import { useRecordForm } from "../forms/use-record-form";
import { CheckField } from "../kit/check-field";
import { ChoiceField } from "../kit/choice-field";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { type FormParams, useParams } from "../navigation/routes";

function inProject(projectId: string | undefined): Filter<"projectId"> {
  return projectId ? is("projectId", projectId) : EVERYTHING;
}

export function ActivityForm(): ReactNode {
  const store = useStore();
  const groupsProjectId = store.get("groups", useParams<FormParams>().groupId)?.projectId;
  const fittingPrograms = inProject(groupsProjectId);
  const form = useRecordForm("activities", (params, edits) => {
    const program = store.get(
      "programs",
      edits.programId ?? params.programId ?? onlyId(store, "programs", fittingPrograms),
    );
    const groupId =
      "groupId" in edits ? edits.groupId : (params.groupId ?? onlyId(store, "groups", inProject(program?.projectId)));
    const centerId = store.get("groups", groupId)?.centerId ?? onlyId(store, "centers", centersOf(program?.projectId));
    return { type: "class" as const, programId: program?.id, groupId, centerId };
  });
  const projectId = store.get("programs", form.values.programId)?.projectId;
  const chooseGroup = (groupId: string | null | undefined): void => {
    const group = store.get("groups", groupId);
    form.set({ groupId, ...(group && { centerId: group.centerId }) });
  };
  return (
    <RecordFormPage form={form}>
      <TextField {...form.input("name")} />
      <ChoiceField {...form.input("type")} choices={ACTIVITY_TYPES} labelOf={(type) => t(`activities.types.${type}`)} />
      <ReferenceField
        {...form.input("programId")}
        collection="programs"
        filter={fittingPrograms}
        create={{ projectId: groupsProjectId }}
      />
      <ReferenceField
        {...form.input("groupId")}
        optional
        onChange={chooseGroup}
        hint={t("activities.groupHint")}
        collection="groups"
        filter={inProject(projectId)}
        create={{ projectId }}
      />
      <ReferenceField
        {...form.input("centerId")}
        collection="centers"
        filter={centersOf(projectId)}
        create={{ projectId }}
      />
      <ReferenceField
        {...form.input("facilitatorStaffId")}
        optional
        collection="staff"
        create={{ centerId: form.values.centerId ?? undefined }}
      />
      {form.id && <CheckField {...form.input("archived")} hint={t("common.archivedHint")} />}
    </RecordFormPage>
  );
}
