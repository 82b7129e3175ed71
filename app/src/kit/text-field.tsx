import { toAsciiDigits } from "@rollbook/core/languages/digits";
import { type ComponentRef, createContext, type ReactNode, use, useState } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { t } from "../messages/i18n";
import { IconButton } from "./button";
import { FieldFrame, type FieldProps, useControlStyle, useField } from "./field-frame";
import { Column } from "./stack";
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
  password: { ...VERBATIM, enterKeyHint: "go", autoComplete: "current-password" },
  newPassword: { ...VERBATIM, enterKeyHint: "go", autoComplete: "new-password" },
} satisfies Record<string, TextInputProps>;

/** An Arabic keyboard types digits of its own. */
const OF_DIGITS: (keyof typeof KINDS)[] = ["code", "oneTimeCode", "number", "decimal"];

type Props = FieldProps<string | null | undefined> &
  Pick<TextInputProps, "maxLength" | "autoFocus"> & { kind?: keyof typeof KINDS };

export function TextField({ kind = "text", maxLength, autoFocus, ...field }: Props): ReactNode {
  const { frame, control } = useField<ComponentRef<typeof TextInput>>(field);
  const submit = use(SubmitContext);
  const [revealed, setRevealed] = useState(false);
  const isPassword = kind === "password" || kind === "newPassword";
  // On a phone the return key is how the keyboard is put away, which must not save half a form.
  const submits = Platform.OS === "web" ? kind !== "long" : isPassword;
  return (
    <FieldFrame {...field} {...frame}>
      <Column style={{ justifyContent: "center" }}>
        <TextInput
          {...control}
          {...KINDS[kind]}
          aria-label={field.label}
          value={field.value ?? ""}
          onChangeText={(typed) => field.onChange(OF_DIGITS.includes(kind) ? toAsciiDigits(typed) : typed)}
          maxLength={maxLength}
          autoFocus={autoFocus}
          secureTextEntry={isPassword && !revealed}
          onSubmitEditing={submits ? submit : undefined}
          style={[
            useControlStyle(field.error),
            typeStyle("body"),
            aligned("start"),
            { color: useColors().text },
            kind === "long" && { minHeight: space(22) },
            isPassword && { paddingEnd: space(12) },
          ]}
        />
        {isPassword && (
          <Column style={{ position: "absolute", end: space(0.5) }}>
            <IconButton
              icon={revealed ? "hide" : "show"}
              label={t(revealed ? "accounts.hidePassword" : "accounts.showPassword")}
              onPress={() => setRevealed(!revealed)}
            />
          </Column>
        )}
      </Column>
    </FieldFrame>
  );
}
