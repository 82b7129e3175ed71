import type { ReactNode } from "react";
import { Badge, type Status } from "./badge";
import { type Action, IconButton } from "./button";
import { Icon } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { space } from "./tokens";
import { Touchable } from "./touchable";

export interface ListRowProps {
  title: string;
  subtitle?: string | undefined;
  leading?: ReactNode;
  /** Sits at the end of the row, or under the text where there is no room. */
  status?: Status | undefined;
  /** Sits there too. */
  trailing?: ReactNode;
  /** What a screen reader says for `trailing`. */
  trailingLabel?: string | undefined;
  onPress?: (() => void) | undefined;
  /** A second thing to do with the row, in the place of its arrow. */
  action?: Required<Action> | undefined;
}

export function ListRow({
  title,
  subtitle,
  leading,
  status,
  trailing,
  trailingLabel,
  onPress,
  action,
}: ListRowProps): ReactNode {
  const content = (
    <Row gap={3} style={{ paddingHorizontal: space(4), paddingVertical: space(3), minHeight: space(13) }}>
      {leading}
      <Row grow wrap style={{ justifyContent: "space-between", columnGap: space(3), rowGap: space(1) }}>
        <Column style={{ flexShrink: 1 }}>
          <Text>{title}</Text>
          {subtitle ? (
            <Text variant="small" ink="muted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {status && <Badge {...status} />}
        {trailing}
      </Row>
      {onPress && !action && <Icon name="next" size={18} />}
    </Row>
  );
  const row = onPress ? (
    <Touchable
      label={[title, subtitle, status?.label, trailingLabel].filter(Boolean).join(", ")}
      onPress={onPress}
      style={{ outlineOffset: -2 }}
    >
      {content}
    </Touchable>
  ) : (
    content
  );
  if (!action) return row;
  return (
    <Row style={{ paddingEnd: space(1) }}>
      <Column grow>{row}</Column>
      <IconButton {...action} />
    </Row>
  );
}
