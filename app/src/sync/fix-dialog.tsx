import { isDay } from "@rollbook/core/calendar/days";
import type { UnsentWrite } from "@rollbook/core/store/data-store";
import { pickBy } from "es-toolkit/object";
import type { ReactNode } from "react";
import { useStore } from "../data/use-store";
import { FormDialog } from "../forms/form-dialog";
import { ReferenceField } from "../forms/reference-field";
import { useForm } from "../forms/use-form";
import { CalendarField } from "../kit/calendar-field";
import { CheckField } from "../kit/check-field";
import type { FieldProps } from "../kit/field-frame";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";
import { fieldLabel, isLabelled, referencedBy } from "../records/describe-values";
import { describeWrite } from "./describe-write";

type Values = Record<string, unknown>;

interface Input {
  values?: Values;
  records?: { values: Values }[];
}

/** The values that a write's records have in common, and that a field can hold. */
export function fixableValues({ input }: UnsentWrite): Values {
  const { values, records = [{ values }] } = input as Input;
  return pickBy(
    records[0]?.values ?? {},
    (value, field) =>
      isLabelled(field) &&
      value != null &&
      !Array.isArray(value) &&
      records.every((record) => record.values?.[field] === value),
  );
}

function inputFor(name: string, original: unknown, field: FieldProps<never>): ReactNode {
  const collection = referencedBy(name);
  if (collection) return <ReferenceField key={name} {...field} collection={collection} />;
  if (typeof original === "boolean") return <CheckField key={name} {...field} />;
  if (isDay(String(original))) return <CalendarField key={name} {...field} mode="date" />;
  if (name.endsWith("Time")) return <CalendarField key={name} {...field} mode="time" />;
  return name === "gender" || name === "type" ? null : <TextField key={name} {...field} />;
}

/** Corrects a refused write that has no screen of its own. */
export function FixDialog({ write, onClose }: { write: UnsentWrite; onClose(): void }): ReactNode {
  const store = useStore();
  const original = fixableValues(write);
  const form = useForm<Values>({ defaults: () => original, startingProblem: write.problem });
  const corrected = <Part extends Input>(part: Part): Part => ({ ...part, values: { ...part.values, ...form.edits } });
  const input = write.input as Input;
  const save = (): Promise<void> =>
    store.resend(write.id, input.records ? { ...input, records: input.records.map(corrected) } : corrected(input));
  return (
    <FormDialog
      title={describeWrite(store, write).title}
      form={form}
      submitLabel={t("sync.resend")}
      save={save}
      onClose={onClose}
    >
      {Object.entries(original).map(([name, value]) =>
        inputFor(name, value, form.field(name, fieldLabel(name)) as FieldProps<never>),
      )}
    </FormDialog>
  );
}
