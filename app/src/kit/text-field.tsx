import { toAsciiDigits } from "@rollbook/core/languages/digits";
import { type ComponentRef, createContext, type ReactNode, use } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { FieldFrame, type FieldProps, useControlStyle, useField } from "./field-frame";
import { typeStyle } from "./text";
import { aligned } from "./text-flow";
import { useColors } from "./theme";
import { space } from "./tokens";

/** What Enter does in a field of one line. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

// A form about someone else must not offer, or teach the device, its user's own details.
const KINDS = {
  text: { autoComplete: "off" },
  name: { autoComplete: "off", autoCapitalize: "words", autoCorrect: false },
  code: { autoComplete: "off", autoCapitalize: "characters", autoCorrect: false },
  long: { multiline: true, textAlignVertical: "top" },
  phone: { autoComplete: "off", inputMode: "tel" },
  number: { autoComplete: "off", inputMode: "numeric" },
  oneTimeCode: { autoComplete: "one-time-code", inputMode: "numeric" },
  decimal: { autoComplete: "off", inputMode: "decimal" },
  email: { ...VERBATIM, inputMode: "email", autoComplete: "off" },
  url: { ...VERBATIM, inputMode: "url" },
  signInName: { ...VERBATIM, inputMode: "email", autoComplete: "username" },
  password: { ...VERBATIM, secureTextEntry: true, autoComplete: "current-password" },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: "new-password" },
} satisfies Record<string, TextInputProps>;

/** An Arabic keyboard types digits of its own. */
const OF_DIGITS: (keyof typeof KINDS)[] = ["code", "oneTimeCode", "number", "decimal"];

type Props = FieldProps<string | null | undefined> &
  Pick<TextInputProps, "maxLength" | "autoFocus"> & { kind?: keyof typeof KINDS };

export function TextField({ kind = "text", maxLength, autoFocus, ...field }: Props): ReactNode {
  const { frame, control } = useField<ComponentRef<typeof TextInput>>(field);
  const submit = use(SubmitContext);
  return (
    <FieldFrame {...field} {...frame}>
      <TextInput
        {...control}
        {...KINDS[kind]}
        aria-label={field.label}
        value={field.value ?? ""}
        onChangeText={(typed) => field.onChange(OF_DIGITS.includes(kind) ? toAsciiDigits(typed) : typed)}
        maxLength={maxLength}
        autoFocus={autoFocus}
        onSubmitEditing={kind === "long" ? undefined : submit}
        style={[
          useControlStyle(field.error),
          typeStyle("body"),
          aligned("start"),
          { color: useColors().text },
          kind === "long" && { minHeight: space(22) },
        ]}
      />
    </FieldFrame>
  );
}
