import type { ReactNode } from "react";
import { useState } from "react";
import { t } from "../messages/i18n";
import { Button } from "./button";
import { Cell, Column, Row } from "./stack";
import { Text } from "./text";
import { space } from "./tokens";

const FIRST = 6;

/** Labels with their values, a line each, for what a change consists of. */
export function Lines({ lines }: { lines: [label: string, value: string][] }): ReactNode {
  const [expanded, setExpanded] = useState(false);
  const whole = expanded || lines.length <= FIRST + 2;
  return (
    <Column gap={1}>
      {(whole ? lines : lines.slice(0, FIRST)).map(([label, value], position) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: labels may repeat, as namesakes do, and the lines hold no state
        <Row key={position} wrap style={{ columnGap: space(3) }}>
          <Cell minWidth={120}>
            <Text variant="small" ink="muted">
              {label}
            </Text>
          </Cell>
          <Cell minWidth={120}>
            <Text variant="small" selectable>
              {value}
            </Text>
          </Cell>
        </Row>
      ))}
      {!whole && (
        <Button
          kind="quiet"
          label={t("common.showMore", { count: lines.length - FIRST })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Column>
  );
}
