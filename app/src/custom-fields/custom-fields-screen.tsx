import { CUSTOM_FIELD_TYPES } from "@rollbook/core/records/choices";
import type { RecordInput } from "@rollbook/core/records/collections";
import type { ReactNode } from "react";
import { useState } from "react";
import { v4 as newId } from "uuid";
import { useQuery, useStore } from "../data/use-store";
import { FormDialog } from "../forms/form-dialog";
import { draftKeyOf } from "../forms/kept-drafts";
import { useForm } from "../forms/use-form";
import { Button } from "../kit/button";
import { RowsCard, Section } from "../kit/card";
import { CheckField } from "../kit/check-field";
import { ChoiceField } from "../kit/choice-field";
import { ConfirmedButton } from "../kit/dialog";
import { Page } from "../kit/page";
import { Row } from "../kit/stack";
import { Text } from "../kit/text";
import { TextField } from "../kit/text-field";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { PendingRow } from "../sync/pending-row";
import type { FieldDefinition } from "./definitions";
import { customFieldsIn, readyMadeFields } from "./definitions";

function FieldDialog({ definition, onClose }: { definition: FieldDefinition | undefined; onClose(): void }): ReactNode {
  const store = useStore();
  const form = useForm<RecordInput<"customFields">>({
    draftKey: draftKeyOf(store, "customFields", definition?.id),
    defaults: () => definition ?? { type: "text", isPrivate: true },
  });
  const save = (): Promise<void> =>
    store.save(
      "customFields",
      definition?.id ?? newId(),
      JSON.parse(JSON.stringify(definition ? form.edits : form.values)),
    );
  const remove = async (id: string): Promise<void> => {
    if (await attempt(store.run("customFields.delete", { id }), t("common.deleted"))) onClose();
  };
  const choices = form.field("choices", t("fields.choices"));
  return (
    <FormDialog
      title={t(definition ? "customFields.edit" : "customFields.new")}
      form={form}
      submitLabel={t("common.save")}
      save={save}
      onClose={onClose}
    >
      <TextField {...form.field("label", t("fields.label"))} />
      <ChoiceField
        {...form.field("type", t("fields.type"))}
        choices={CUSTOM_FIELD_TYPES}
        labelOf={(type) => t(`customFields.types.${type}`)}
      />
      {form.values.type === "choice" && (
        <TextField
          {...choices}
          kind="long"
          hint={t("customFields.choicesHint")}
          value={choices.value?.join("\n")}
          onChange={(text) => choices.onChange(text?.split("\n"))}
        />
      )}
      <CheckField {...form.field("isPrivate", t("fields.isPrivate"))} hint={t("customFields.privateHint")} />
      {definition && (
        <CheckField {...form.field("archived", t("fields.archived"))} hint={t("customFields.archivedHint")} />
      )}
      {definition && (
        <ConfirmedButton
          label={t("common.delete")}
          title={t("common.deleteTitle", { name: definition.label })}
          body={t("customFields.deleteBody")}
          onPress={() => remove(definition.id)}
        />
      )}
    </FormDialog>
  );
}

export function CustomFieldsScreen(): ReactNode {
  const store = useStore();
  const definitions = useQuery(customFieldsIn);
  const [open, setOpen] = useState<{ definition?: FieldDefinition }>();
  const offered = readyMadeFields().filter(
    ({ idStart, values }) => !definitions.some(({ id, label }) => id.startsWith(idStart) || label === values.label),
  );
  return (
    <Page
      narrow
      title={t("customFields.title")}
      footer={<Button kind="primary" icon="add" label={t("customFields.new")} onPress={() => setOpen({})} />}
    >
      <Text ink="muted">{t("customFields.introduction")}</Text>
      <RowsCard empty={t("customFields.empty")}>
        {definitions.map((definition) => (
          <PendingRow
            key={definition.id}
            id={definition.id}
            title={definition.label}
            subtitle={joinParts(
              t(`customFields.types.${definition.type}`),
              definition.isPrivate && t("fields.isPrivate"),
              definition.archived && t("common.archived"),
            )}
            onPress={() => setOpen({ definition })}
          />
        ))}
      </RowsCard>
      {offered.length > 0 && (
        <Section title={t("customFields.readyMade")}>
          <Row wrap gap={2}>
            {offered.map(({ idStart, values }) => (
              <Button
                key={idStart}
                icon="add"
                label={String(values.label)}
                onPress={() => attempt(store.save("customFields", idStart + newId().slice(idStart.length), values))}
              />
            ))}
          </Row>
        </Section>
      )}
      {open && <FieldDialog definition={open.definition} onClose={() => setOpen(undefined)} />}
    </Page>
  );
}
