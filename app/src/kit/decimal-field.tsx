import type { ReactNode } from "react";
import { useState } from "react";
import type { FieldProps } from "./field-frame";
import { TextField } from "./text-field";

/** Gives a number once the text is one. Anything else stays as typed, so that saving can say what is wrong with it. */
export function DecimalField(field: FieldProps<number | string | null | undefined>): ReactNode {
  const [typed, setTyped] = useState<string>();
  const toValue = (text: string): number | string =>
    /^-?\d+([.,٫]\d+)?$/.test(text.trim()) ? Number(text.replace(/[,٫]/, ".")) : text;
  const change = (text: string | null | undefined): void => {
    setTyped(text ?? "");
    field.onChange(toValue(text ?? ""));
  };
  // "1.50" is the number 1.5, and must not lose its zero while it is being typed.
  const shown = typed !== undefined && toValue(typed) === field.value ? typed : field.value?.toString();
  return <TextField {...field} kind="decimal" value={shown} onChange={change} />;
}
