import type { ReactNode } from "react";
import { type Action, IconButton } from "./button";
import { Icon } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { space } from "./tokens";
import { Touchable } from "./touchable";

interface Props {
  title: string;
  subtitle?: string | undefined;
  leading?: ReactNode;
  /** Sits at the end of the row, or under the text where there is no room. */
  trailing?: ReactNode;
  /** What a screen reader says for `trailing`. */
  trailingLabel?: string | undefined;
  onPress?: (() => void) | undefined;
  /** A second thing to do with the row, in the place of its arrow. */
  action?: Required<Action> | undefined;
}

export function ListRow({ title, subtitle, leading, trailing, trailingLabel, onPress, action }: Props): ReactNode {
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
        {trailing}
      </Row>
      {onPress && !action && <Icon name="next" size={18} />}
    </Row>
  );
  const row = onPress ? (
    <Touchable
      label={[title, subtitle, trailingLabel].filter(Boolean).join(", ")}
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
