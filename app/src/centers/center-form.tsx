import { compact } from "es-toolkit/array";
import type { ReactNode } from "react";
import { RecordFormPage } from "../forms/record-form-page";
import { ReferenceField } from "../forms/reference-field";
import { useRecordForm } from "../forms/use-record-form";
import { CheckField } from "../kit/check-field";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";

export function CenterForm(): ReactNode {
  const form = useRecordForm("centers", ({ projectId }) => ({ projectIds: compact([projectId]) }));
  return (
    <RecordFormPage form={form}>
      <TextField {...form.input("name")} />
      <TextField {...form.input("addressText")} optional />
      <ReferenceField {...form.input("projectIds")} optional collection="projects" create={{}} />
      {form.id && <CheckField {...form.input("archived")} hint={t("common.archivedHint")} />}
    </RecordFormPage>
  );
}
