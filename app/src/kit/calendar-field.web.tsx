import { isDay } from "@rollbook/core/calendar/days";
import { type CSSProperties, type ReactNode, type SyntheticEvent, use, useState } from "react";
import { StyleSheet, View } from "react-native";
import { layoutDirection } from "../messages/direction";
import { formatDay } from "../messages/format";
import type { CalendarFieldProps } from "./calendar-field";
import { FieldFrame, useControlStyle, useField } from "./field-frame";
import { Row } from "./stack";
import { Text } from "./text";
import { SubmitContext } from "./text-field";
import { aligned, sized } from "./text-flow";
import { useColors } from "./theme";
import { TYPE, WEB_FONT } from "./tokens";

/** A browser reports a half-typed date as empty. This stands for it, so that saving names it as a mistake. */
const UNFINISHED = "unfinished";

/** A browser writes the value in its own language, so the app's wording covers that until it is being edited. */
export function CalendarField({ mode, hideLabel, ...field }: CalendarFieldProps): ReactNode {
  const { frame, control } = useField<HTMLInputElement>(field);
  const submit = use(SubmitContext);
  const [focused, setFocused] = useState(false);
  const editing = focused || field.value === UNFINISHED;
  const value = field.value === UNFINISHED ? "" : (field.value ?? "");
  const { text } = useColors();
  const { paddingHorizontal, paddingVertical, ...box } = useControlStyle(field.error);
  const style = {
    ...box,
    ...aligned("start"),
    direction: layoutDirection(),
    fontFamily: WEB_FONT,
    fontSize: sized(TYPE.body.fontSize),
    color: editing ? text : "transparent",
    paddingInline: paddingHorizontal,
    borderStyle: "solid",
    boxSizing: "border-box",
    width: "100%",
  };
  const report = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void => {
    const typed = input.validity.badInput ? UNFINISHED : input.value || null;
    if (typed !== (field.value ?? null)) field.onChange(typed);
  };
  return (
    <FieldFrame {...field} {...frame} label={hideLabel ? undefined : field.label}>
      <View>
        <input
          {...control}
          type={mode}
          aria-label={field.label}
          max={mode === "date" ? "2999-12-31" : undefined}
          value={value}
          onChange={report}
          onKeyUp={report}
          onKeyDown={({ key }) => key === "Enter" && submit?.()}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={style as CSSProperties}
        />
        {!editing && (
          <Row aria-hidden style={[StyleSheet.absoluteFill, { paddingHorizontal, pointerEvents: "none" }]}>
            <Text>{isDay(value) ? formatDay(value) : value}</Text>
          </Row>
        )}
      </View>
    </FieldFrame>
  );
}
