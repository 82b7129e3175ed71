import { type CSSProperties, type ReactNode, type SyntheticEvent, use } from "react";
import type { CalendarFieldProps } from "./calendar-field";
import { FieldFrame, useControlStyle, useField } from "./field-frame";
import { SubmitContext } from "./text-field";
import { sized } from "./text-flow";
import { useColors } from "./theme";
import { TYPE, WEB_FONT } from "./tokens";

/** A browser reports a half-typed date as empty. This stands for it, so that saving names it as a mistake. */
const UNFINISHED = "unfinished";

export function CalendarField({ mode, hideLabel, ...field }: CalendarFieldProps): ReactNode {
  const { frame, control } = useField<HTMLInputElement>(field);
  const submit = use(SubmitContext);
  const { paddingHorizontal, paddingVertical, ...box } = useControlStyle(field.error);
  const font = { fontFamily: WEB_FONT, fontSize: sized(TYPE.body.fontSize), color: useColors().text };
  const style = {
    ...box,
    ...font,
    paddingInline: paddingHorizontal,
    borderStyle: "solid",
    boxSizing: "border-box",
    width: "100%",
  };
  const report = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void => {
    const value = input.validity.badInput ? UNFINISHED : input.value || null;
    if (value !== (field.value ?? null)) field.onChange(value);
  };
  return (
    <FieldFrame {...field} {...frame} label={hideLabel ? undefined : field.label}>
      <input
        {...control}
        type={mode}
        aria-label={field.label}
        max={mode === "date" ? "2999-12-31" : undefined}
        value={field.value === UNFINISHED ? "" : (field.value ?? "")}
        onChange={report}
        onKeyUp={report}
        onKeyDown={({ key }) => key === "Enter" && submit?.()}
        style={style as CSSProperties}
      />
    </FieldFrame>
  );
}
