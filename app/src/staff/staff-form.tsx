import { compact } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useMembership, useStore } from "../data/use-store";
import { RecordFormPage } from "../forms/record-form-page";
import { onlyId, ReferenceField } from "../forms/reference-field";
import { useRecordForm } from "../forms/use-record-form";
import { CheckField } from "../kit/check-field";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";

export function StaffForm(): ReactNode {
  const store = useStore();
  const { member } = useMembership();
  const form = useRecordForm("staff", ({ centerId }) => ({
    jobRole: t("roles.teacher"),
    centerIds: compact([centerId ?? member.centerIds[0] ?? onlyId(store, "centers")]),
  }));
  return (
    <RecordFormPage form={form}>
      <TextField {...form.input("fullName")} kind="name" />
      <TextField {...form.input("jobRole")} />
      <ReferenceField {...form.input("centerIds")} collection="centers" create={{}} />
      <TextField {...form.input("phone")} optional kind="phone" />
      <TextField {...form.input("email")} optional kind="email" />
      {form.id && <CheckField {...form.input("active")} />}
    </RecordFormPage>
  );
}
