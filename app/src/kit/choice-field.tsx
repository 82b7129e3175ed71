import type { ReactNode } from "react";
import { FieldFrame, type FieldProps, useField } from "./field-frame";
import { Icon } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { RADIUS, space } from "./tokens";
import { Touchable, type ViewInstance } from "./touchable";

interface Props<Choice> extends FieldProps<Choice | null | undefined> {
  choices: readonly Choice[];
  labelOf(choice: Choice): string;
}

/** A few choices, each one tap away. */
export function ChoiceField<Choice extends string>({ choices, labelOf, ...field }: Props<Choice>): ReactNode {
  const { frame, control } = useField<ViewInstance>(field);
  const { accent, accentSoft, outline, surface } = useColors();
  return (
    <FieldFrame {...field} {...frame}>
      <Row wrap gap={2} role="radiogroup" aria-label={field.label}>
        {choices.map((choice, index) => {
          const chosen = choice === field.value;
          return (
            <Touchable
              key={choice}
              ref={index === 0 ? control.ref : undefined}
              role="radio"
              aria-checked={chosen}
              label={labelOf(choice)}
              onPress={() => field.onChange(choice)}
              fill={chosen ? accentSoft : surface}
              style={{
                borderWidth: 1,
                borderColor: chosen ? accent : outline,
                borderRadius: RADIUS.round,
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
