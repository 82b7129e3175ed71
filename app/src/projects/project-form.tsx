import { PROJECT_STATUSES } from "@rollbook/core/records/choices";
import { compact } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useStore, useToday } from "../data/use-store";
import { PeriodFields } from "../forms/period-fields";
import { RecordFormPage } from "../forms/record-form-page";
import { onlyId, ReferenceField } from "../forms/reference-field";
import { useRecordForm } from "../forms/use-record-form";
import { ChoiceField } from "../kit/choice-field";
import { NumberField } from "../kit/number-field";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";

export function ProjectForm(): ReactNode {
  const store = useStore();
  const today = useToday();
  const form = useRecordForm("projects", ({ centerId }) => ({
    startDate: today,
    status: "active" as const,
    centerIds: compact([centerId ?? onlyId(store, "centers")]),
  }));
  return (
    <RecordFormPage form={form}>
      <TextField {...form.input("name")} />
      <TextField {...form.input("code")} kind="code" hint={t("projects.codeHint")} />
      <PeriodFields mode="date" start={form.input("startDate")} end={{ ...form.input("endDate"), optional: true }} />
      <ChoiceField
        {...form.input("status")}
        choices={PROJECT_STATUSES.filter((status) => form.id || status !== "archived")}
        labelOf={(status) => t(`projects.statuses.${status}`)}
      />
      <ReferenceField {...form.input("centerIds")} optional collection="centers" create={{}} />
      <NumberField {...form.input("targetReach")} optional hint={t("reports.targets.reachHint")} />
      <NumberField {...form.input("targetRate")} optional />
      <TextField {...form.input("description")} optional kind="long" />
    </RecordFormPage>
  );
}
