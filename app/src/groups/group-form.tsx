import { is } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { centersOf } from "../centers/filters";
import { useStore } from "../data/use-store";
import { RecordFormPage } from "../forms/record-form-page";
import { onlyId, ReferenceField } from "../forms/reference-field";
import { useRecordForm } from "../forms/use-record-form";
import { CheckField } from "../kit/check-field";
import { NumberField } from "../kit/number-field";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";

export function GroupForm(): ReactNode {
  const store = useStore();
  const form = useRecordForm("groups", (params, edits) => {
    const projectId = edits.projectId ?? params.projectId ?? onlyId(store, "projects");
    return {
      projectId,
      departmentId: params.departmentId,
      centerId: params.centerId ?? onlyId(store, "centers", centersOf(projectId)),
    };
  });
  const { projectId, centerId } = form.values;
  return (
    <RecordFormPage form={form}>
      <TextField {...form.input("name")} />
      <ReferenceField {...form.input("projectId")} collection="projects" create={{ centerId: centerId ?? undefined }} />
      <ReferenceField
        {...form.input("centerId")}
        onChange={(id) => form.set({ centerId: id, ...(id !== centerId && { departmentId: null }) })}
        collection="centers"
        filter={centersOf(projectId)}
        create={{ projectId: projectId ?? undefined }}
      />
      <ReferenceField
        {...form.input("departmentId")}
        optional
        collection="departments"
        filter={is("centerId", centerId ?? null)}
        create={{ centerId: centerId ?? undefined }}
      />
      <ReferenceField
        {...form.input("teacherStaffIds")}
        optional
        collection="staff"
        create={{ centerId: centerId ?? undefined }}
      />
      <NumberField {...form.input("capacity")} optional />
      {form.id && <CheckField {...form.input("archived")} hint={t("common.archivedHint")} />}
    </RecordFormPage>
  );
}
