import type { ReactNode } from "react";
import { useStore, useToday } from "../data/use-store";
import { PeriodFields } from "../forms/period-fields";
import { RecordFormPage } from "../forms/record-form-page";
import { onlyId, ReferenceField } from "../forms/reference-field";
import { useRecordForm } from "../forms/use-record-form";
import { CheckField } from "../kit/check-field";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";

export function ProgramForm(): ReactNode {
  const store = useStore();
  const today = useToday();
  const form = useRecordForm("programs", (params, edits) => {
    const project = store.get("projects", edits.projectId ?? params.projectId ?? onlyId(store, "projects"));
    return { projectId: project?.id, startDate: project?.startDate ?? today, endDate: project?.endDate };
  });
  return (
    <RecordFormPage form={form}>
      <TextField {...form.input("name")} />
      <ReferenceField {...form.input("projectId")} collection="projects" create={{}} />
      <PeriodFields mode="date" start={form.input("startDate")} end={{ ...form.input("endDate"), optional: true }} />
      {form.id && <CheckField {...form.input("archived")} hint={t("common.archivedHint")} />}
    </RecordFormPage>
  );
}
