import { clamp } from "es-toolkit/math";
import type { ReactNode } from "react";
import { Card } from "./card";
import { Cell, Column, Row } from "./stack";
import { Text } from "./text";

/** Roughly, so that a long value gets a line of its own instead of wrapping in a narrow cell. */
const CHARACTER_WIDTH = 11;

type Fact = [label: string, value: string | number | null | undefined];

/** Labelled values. Those that are empty, or withheld from the reader, are left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  const known = facts.filter(([, value]) => value || value === 0);
  if (known.length === 0) return null;
  return (
    <Card padded>
      <Row wrap gap={4}>
        {known.map(([label, value], position) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: labels may repeat, as namesakes do, and the cells hold no state
          <Cell key={position} minWidth={clamp(String(value).length * CHARACTER_WIDTH, 130, 600)}>
            <Text variant="small" ink="muted">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </Cell>
        ))}
      </Row>
    </Card>
  );
}

export function Figure({ label, value, note }: { label: string; value: string; note?: string }): ReactNode {
  return (
    <Cell minWidth={note ? 260 : 140}>
      <Card padded grow>
        <Column accessible role="group" aria-label={`${label}: ${value}`}>
          <Text variant="small" ink="muted">
            {label}
          </Text>
          <Text variant="figure" ink={note ? "accent" : "text"}>
            {value}
          </Text>
          {note && (
            <Text variant="tiny" ink="muted">
              {note}
            </Text>
          )}
        </Column>
      </Card>
    </Cell>
  );
}
