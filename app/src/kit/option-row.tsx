import type { ReactNode } from "react";
import { CheckMark } from "./check-field";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { RADIUS, space } from "./tokens";
import { Touchable } from "./touchable";

export const OPTION_HEIGHT = space(14);

interface Props {
  label: string;
  detail?: string | undefined;
  chosen: boolean;
  /** Others may be chosen with it. */
  multiple?: boolean;
  onPress(): void;
}

export function OptionRow({ label, detail, chosen, multiple, onPress }: Props): ReactNode {
  return (
    <Touchable
      role={multiple ? "checkbox" : "radio"}
      aria-checked={chosen}
      label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      style={{ minHeight: OPTION_HEIGHT, paddingHorizontal: space(2), borderRadius: RADIUS.control, outlineOffset: -2 }}
    >
      <Row gap={3}>
        <CheckMark checked={chosen} round={!multiple} />
        <Column grow>
          <Text>{label}</Text>
          {detail ? (
            <Text variant="small" ink="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Touchable>
  );
}
