import type { ReactNode } from "react";
import type { FieldProps } from "./field-frame";
import { TextField } from "./text-field";

/** What is not a whole number stays as typed, so that saving can say what is wrong with it. */
export function NumberField({ value, onChange, ...field }: FieldProps<number | null | undefined>): ReactNode {
  return (
    <TextField
      {...field}
      kind="number"
      value={value?.toString()}
      onChange={(typed) => onChange((/^\d+$/.test(typed ?? "") ? Number(typed) : typed) as number)}
    />
  );
}
