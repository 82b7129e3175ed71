import { clamp } from "es-toolkit/math";
import type { ReactNode } from "react";
import { Card } from "./card";
import { Icon } from "./icon";
import { Cell, Column, Row } from "./stack";
import { Text } from "./text";
import { space } from "./tokens";
import { Touchable } from "./touchable";

/** Roughly, so that a long value gets a line of its own instead of wrapping in a narrow cell. */
const CHARACTER_WIDTH = { words: 8, unbroken: 9.5 };

/** `open` leads to the record that the value names. */
export type Fact = [label: string, value: string | number | null | undefined, open?: (() => void) | undefined];

function FactCell({ fact: [label, value, open] }: { fact: Fact }): ReactNode {
  const text = String(value);
  const content = (
    <>
      <Text variant="small" ink="muted">
        {label}
      </Text>
      <Text selectable={!open} ink={open ? "accent" : "text"} style={open && { textDecorationLine: "underline" }}>
        {value}
      </Text>
    </>
  );
  return (
    <Cell minWidth={clamp(text.length * CHARACTER_WIDTH[text.includes(" ") ? "words" : "unbroken"], 136, 600)}>
      {open ? (
        <Touchable label={`${label}: ${value}`} onPress={open} style={{ justifyContent: "flex-start" }}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Cell>
  );
}

/** Labelled values. Those that are empty, or withheld from the reader, are left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  const known = facts.filter(([, value]) => value || value === 0);
  if (known.length === 0) return null;
  return (
    <Card padded>
      <Row wrap gap={4}>
        {known.map((fact, position) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: labels may repeat, as namesakes do, and the cells hold no state
          <FactCell key={position} fact={fact} />
        ))}
      </Row>
    </Card>
  );
}

interface FigureProps {
  label: string;
  value: string;
  /** Makes it the leading figure of its row. */
  note?: string | undefined;
  /** Opens the rows behind it. */
  onPress?(): void;
}

export function Figure({ label, value, note, onPress }: FigureProps): ReactNode {
  const name = `${label}: ${value}`;
  const content = (
    <>
      <Text variant="small" ink="muted">
        {label}
      </Text>
      <Row style={{ justifyContent: "space-between" }}>
        <Text variant={onPress && !note ? "title" : "figure"} ink={note ? "accent" : "text"}>
          {value}
        </Text>
        {onPress && <Icon name="next" size={16} />}
      </Row>
      {note && (
        <Text variant="tiny" ink="muted">
          {note}
        </Text>
      )}
    </>
  );
  const frame = { flexGrow: 1, padding: space(4) };
  return (
    <Cell minWidth={note ? 200 : 140}>
      <Card grow>
        <Column accessible={!onPress} role="group" aria-label={name} style={onPress ? { flexGrow: 1 } : frame}>
          {onPress ? (
            <Touchable
              label={note ? `${name}. ${note}` : name}
              onPress={onPress}
              style={[frame, { justifyContent: "flex-start", outlineOffset: -2 }]}
            >
              {content}
            </Touchable>
          ) : (
            content
          )}
        </Column>
      </Card>
    </Cell>
  );
}
