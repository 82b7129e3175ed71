import type { DataStore } from "@rollbook/core/store/data-store";
import { compact, union } from "es-toolkit/array";
import { mapKeys, omitBy, pickBy } from "es-toolkit/object";
import type { ReactNode } from "react";
import type { Form } from "../forms/use-form";
import { CalendarField } from "../kit/calendar-field";
import { ChoiceField } from "../kit/choice-field";
import { DecimalField } from "../kit/decimal-field";
import type { FieldProps } from "../kit/field-frame";
import { PickerField } from "../kit/picker-field";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import type { FieldDefinition } from "./definitions";
import { customFieldsIn } from "./definitions";
/** A form holds each custom value under the name by which a refusal names it. */
export type CustomEdits = Record<`custom.${string}`, unknown>;

const PREFIX = "custom.";

export function gatherCustom(values: Record<string, unknown>): object {
  const custom = mapKeys(
    pickBy(values, (_, name) => name.startsWith(PREFIX)),
    (_, name) => String(name).slice(PREFIX.length),
  );
  const others = omitBy(values, (_, name) => name.startsWith(PREFIX));
  return Object.keys(custom).length > 0 ? { ...others, custom: { ...(values.custom as object), ...custom } } : others;
}

function CustomInput({
  definition: { type, choices },
  ...field
}: FieldProps<never> & { definition: FieldDefinition }): ReactNode {
  const { value, onChange } = field as FieldProps<unknown>;
  if (type === "date") return <CalendarField {...field} mode="date" />;
  if (type === "choice")
    return (
      <PickerField {...field} options={union(choices, compact([value as string])).map((id) => ({ id, label: id }))} />
    );
  if (type === "yesNo") {
    const answers = { yes: true, no: false, unknown: null };
    return (
      <ChoiceField
        {...field}
        value={value == null ? "unknown" : value ? "yes" : "no"}
        onChange={(answer: keyof typeof answers) => onChange(answers[answer])}
        choices={["yes", "no", "unknown"] as const}
        labelOf={(answer) => t(`common.${answer}`)}
      />
    );
  }
  return type === "number" ? <DecimalField {...field} /> : <TextField {...field} />;
}

/** It is called, not rendered, so that the form knows of its fields before it shows a failure. */
export function customInputs(
  store: DataStore,
  form: Pick<Form<CustomEdits>, "field" | "edits">,
  stored: Record<string, unknown>,
): ReactNode {
  return customFieldsIn(store)
    .filter(({ id, archived }) => !archived || id in stored)
    .map((definition) => {
      const name = `${PREFIX}${definition.id}` as const;
      const value = name in form.edits ? form.edits[name] : stored[definition.id];
      const field = { ...form.field(name, definition.label), value } as FieldProps<never>;
      return <CustomInput key={definition.id} {...field} optional definition={definition} />;
    });
}
