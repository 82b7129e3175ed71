import { is } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { centersOf } from "../centers/linked-to";
import { useStore } from "../data/use-store";
import { RecordFormPage } from "../forms/record-form-page";
import { onlyId, ReferenceField } from "../forms/reference-field";
import { useRecordForm } from "../forms/use-record-form";
import { CheckField } from "../kit/check-field";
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
  const { projectId, centerId, capacity } = form.values;
  // What is not a number stays as typed, so that saving can say what is wrong with it.
  const setCapacity = (typed: string | null | undefined): void =>
    form.set({ capacity: (/^\d+$/.test(typed ?? "") ? Number(typed) : typed) as number });
  return (
    <RecordFormPage form={form}>
      <TextField {...form.input("name")} />
      <ReferenceField {...form.input("projectId")} collection="projects" create={{ centerId: centerId ?? undefined }} />
      <ReferenceField
        {...form.input("centerId")}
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
      <TextField
        {...form.input("capacity")}
        optional
        kind="number"
        value={capacity?.toString()}
        onChange={setCapacity}
      />
      {form.id && <CheckField {...form.input("archived")} hint={t("common.archivedHint")} />}
    </RecordFormPage>
  );
}
