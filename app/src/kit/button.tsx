import type { ReactNode } from "react";
import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { RADIUS, space } from "./tokens";
import { Touchable } from "./touchable";

export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

interface Props extends Action {
  kind?: "primary" | "secondary" | "quiet";
  destructive?: boolean;
  disabled?: boolean;
  /** Shares out the free room of its row, which can then wrap by the length of the labels. */
  grow?: boolean;
}

export function Button({ label, icon, kind = "secondary", destructive, grow, ...props }: Props): ReactNode {
  const colors = useColors();
  const tone = destructive ? "danger" : "accent";
  const ink = kind === "primary" ? "onStrong" : tone;
  const fill = { primary: colors[tone], secondary: colors[`${tone}Soft`], quiet: undefined }[kind];
  const padding = {
    paddingHorizontal: space(kind === "quiet" ? 3 : 4),
    paddingVertical: space(kind === "quiet" ? 2 : 3),
  };
  return (
    <Touchable
      label={label}
      fill={fill}
      style={{ borderRadius: RADIUS.control, flexGrow: grow ? 1 : 0, flexShrink: 1, ...padding }}
      {...props}
    >
      <Row gap={2} style={{ justifyContent: "center" }}>
        {icon && <Icon name={icon} ink={ink} size={18} />}
        <Text variant={kind === "quiet" ? "label" : "strong"} ink={ink} centered>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function IconButton({ label, icon, onPress }: Required<Action>): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={{ alignItems: "center", borderRadius: RADIUS.control }}>
      <Icon name={icon} ink="text" size={22} />
    </Touchable>
  );
}
