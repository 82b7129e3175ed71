import { memo, type ReactNode } from "react";
import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { RADIUS, space, type Tone } from "./tokens";

/** A status is an icon, a word and a colour, never a colour alone. */
export interface Status {
  icon: IconName;
  label: string;
  tone: Tone;
}

export const Badge = memo(function Badge({ icon, label, tone }: Status): ReactNode {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <Row
      gap={1}
      style={{
        flexShrink: 1,
        backgroundColor,
        borderRadius: RADIUS.pill,
        paddingHorizontal: space(2),
        paddingVertical: space(1),
      }}
    >
      <Icon name={icon} ink={tone} size={14} />
      <Text variant="tiny" ink={tone}>
        {label}
      </Text>
    </Row>
  );
});
