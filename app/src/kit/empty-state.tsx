import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { t } from "../messages/i18n";
import { type Action, Button } from "./button";
import { Icon, type IconName } from "./icon";
import { Column } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { RADIUS, space } from "./tokens";

const FRAME = { alignItems: "center", paddingVertical: space(12), paddingHorizontal: space(6) } as const;

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  action?: Action | undefined;
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, action, children }: Props): ReactNode {
  const { accentSoft } = useColors();
  return (
    <Column gap={3} style={FRAME}>
      <Column style={{ backgroundColor: accentSoft, borderRadius: RADIUS.round, padding: space(4) }}>
        <Icon name={icon} ink="accent" size={28} />
      </Column>
      <Text variant="strong" centered>
        {title}
      </Text>
      {body && (
        <Text ink="muted" centered style={{ maxWidth: 380 }}>
          {body}
        </Text>
      )}
      {action && <Button kind="primary" {...action} />}
      {children}
    </Column>
  );
}

export function Loading({ title = t("common.loading"), body }: { title?: string; body?: string }): ReactNode {
  return (
    <Column gap={3} role="status" style={FRAME}>
      <ActivityIndicator aria-hidden color={useColors().accent} />
      <Text ink="muted">{title}</Text>
      {body && (
        <Text variant="small" ink="muted">
          {body}
        </Text>
      )}
    </Column>
  );
}
