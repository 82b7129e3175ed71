import type { ReactNode } from "react";
import { View } from "react-native";
import { FieldFrame, type FieldProps, useField } from "./field-frame";
import { Icon } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { RADIUS, space } from "./tokens";
import { Touchable, type ViewInstance } from "./touchable";

export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }): ReactNode {
  const { accent, outline, surface } = useColors();
  const box = { width: space(6), height: space(6), borderWidth: 1.5, borderRadius: round ? RADIUS.round : 6 };
  return (
    <View
      style={[
        box,
        {
          alignItems: "center",
          justifyContent: "center",
          borderColor: checked ? accent : outline,
          backgroundColor: checked ? accent : surface,
        },
      ]}
    >
      {checked && <Icon name="check" ink="onStrong" size={16} />}
    </View>
  );
}

export function CheckField(field: FieldProps<boolean | null | undefined>): ReactNode {
  const { frame, control } = useField<ViewInstance>(field);
  const checked = !!field.value;
  return (
    <FieldFrame {...field} {...frame} label={undefined}>
      <Touchable
        {...control}
        role="checkbox"
        aria-checked={checked}
        label={field.label}
        onPress={() => field.onChange(!checked)}
        style={{ borderRadius: RADIUS.control }}
      >
        <Row gap={3}>
          <CheckMark checked={checked} />
          <Text>{field.label}</Text>
        </Row>
      </Touchable>
    </FieldFrame>
  );
}
