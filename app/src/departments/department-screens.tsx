import { is } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { nameOf } from "../data/labels";
import { useRecord, useStore } from "../data/use-store";
import { RecordFormPage } from "../forms/record-form-page";
import { onlyId, ReferenceField } from "../forms/reference-field";
import { useRecordForm } from "../forms/use-record-form";
import { describeGroupAtCenter } from "../groups/describe-group";
import { TextField } from "../kit/text-field";
import { useParams } from "../navigation/routes";
import { MissingRecord } from "../records/missing-record";
import { RecordPage } from "../records/record-page";
import { RelatedSection } from "../records/related-section";
import { useRecordActions } from "../records/use-record-actions";

export function DepartmentScreen(): ReactNode {
  const { id } = useParams();
  const store = useStore();
  const actions = useRecordActions();
  const department = useRecord("departments", id);
  if (!department) return <MissingRecord />;
  const { name, centerId } = department;
  return (
    <RecordPage
      collection="departments"
      id={id}
      title={name}
      subtitle={nameOf(store, "centers", centerId)}
      action={actions.edit("departments", id)}
    >
      <RelatedSection
        collection="groups"
        filter={is("departmentId", id)}
        action={actions.create("groups", { centerId, departmentId: id })}
        describe={(groupId) => describeGroupAtCenter(store, groupId)}
      />
    </RecordPage>
  );
}

export function DepartmentForm(): ReactNode {
  const store = useStore();
  const form = useRecordForm("departments", ({ centerId }) => ({ centerId: centerId ?? onlyId(store, "centers") }));
  return (
    <RecordFormPage form={form}>
      <TextField {...form.input("name")} />
      <ReferenceField {...form.input("centerId")} collection="centers" create={{}} />
    </RecordFormPage>
  );
}
