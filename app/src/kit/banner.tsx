import type { ReactNode } from "react";
import type { Status } from "./badge";
import { type Action, Button } from "./button";
import { Icon } from "./icon";
import { Cell, Row } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { RADIUS, space, TOUCH_TARGET } from "./tokens";
import { useAnnouncement } from "./use-announcement";

export function Banner({ icon, label, tone, action }: Status & { action?: Action | undefined }): ReactNode {
  const backgroundColor = useColors()[`${tone}Soft`];
  useAnnouncement(tone === "danger" ? label : undefined);
  return (
    <Row
      wrap
      role={tone === "danger" ? "alert" : "status"}
      style={{ backgroundColor, borderRadius: RADIUS.control, minHeight: TOUCH_TARGET }}
    >
      <Cell minWidth={200}>
        <Row gap={2} style={{ padding: space(3) }}>
          <Icon name={icon} ink={tone} size={18} />
          <Text variant="small" ink={tone}>
            {label}
          </Text>
        </Row>
      </Cell>
      {action && <Button kind="quiet" {...action} />}
    </Row>
  );
}
