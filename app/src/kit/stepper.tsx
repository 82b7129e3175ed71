import type { ReactNode } from "react";
import { IconButton } from "./button";
import { Row } from "./stack";
import { Text } from "./text";

interface Props {
  label: string;
  previousLabel: string;
  nextLabel: string;
  onStep(direction: 1 | -1): void;
}

/** A period's name, between buttons to the one before and the one after. */
export function Stepper({ label, previousLabel, nextLabel, onStep }: Props): ReactNode {
  return (
    <Row gap={1}>
      <IconButton icon="previous" label={previousLabel} onPress={() => onStep(-1)} />
      <Text variant="strong" centered aria-live="polite" style={{ flex: 1 }}>
        {label}
      </Text>
      <IconButton icon="next" label={nextLabel} onPress={() => onStep(1)} />
    </Row>
  );
}
