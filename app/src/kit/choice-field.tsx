import { xor } from "es-toolkit/array";
import type { ReactNode } from "react";
import { FieldFrame, type FieldProps, useField } from "./field-frame";
import { Icon } from "./icon";
import { arrowKeys } from "./keyboard";
import { Row } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { RADIUS, space } from "./tokens";
import { Touchable, type ViewInstance } from "./touchable";

interface Props<Choice, Value> extends FieldProps<Value> {
  choices: readonly Choice[];
  labelOf(choice: Choice): string;
  /** For a row that shows the label itself. */
  bare?: boolean;
}

/** A few choices, each one tap away. A value that is a list allows several. */
export function ChoiceField<Choice extends string, Value extends string | string[] | null | undefined>({
  choices,
  labelOf,
  bare,
  ...field
}: Props<Choice, Value>): ReactNode {
  const { frame, control } = useField<ViewInstance>(field);
  const { accent, accentSoft, outline, surface } = useColors();
  const several = Array.isArray(field.value) ? (field.value as Choice[]) : undefined;
  const stop = Math.max(choices.indexOf(field.value as unknown as Choice), 0);
  return (
    <FieldFrame {...field} {...frame} label={bare ? undefined : field.label}>
      <Row
        wrap
        gap={2}
        role={several ? "group" : "radiogroup"}
        aria-label={field.label}
        {...arrowKeys({ picks: !several })}
      >
        {choices.map((choice, index) => {
          const chosen = several?.includes(choice) ?? choice === (field.value as unknown);
          return (
            <Touchable
              key={choice}
              tabStop={!!several || index === stop}
              ref={index === stop ? control.ref : undefined}
              role={several ? "checkbox" : "radio"}
              aria-checked={chosen}
              label={labelOf(choice)}
              onPress={() => field.onChange((several ? xor(several, [choice]) : choice) as unknown as Value)}
              fill={chosen ? accentSoft : surface}
              style={{
                flexShrink: 1,
                borderWidth: 1,
                borderColor: chosen ? accent : outline,
                borderRadius: RADIUS.pill,
                paddingVertical: space(1),
                paddingHorizontal: space(3),
              }}
            >
              <Row gap={1}>
                {chosen && <Icon name="check" ink="accent" size={16} />}
                <Text variant={chosen ? "label" : "small"} ink={chosen ? "accent" : "text"}>
                  {labelOf(choice)}
                </Text>
              </Row>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}
