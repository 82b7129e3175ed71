import { clamp } from "es-toolkit/math";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { RADIUS, space } from "./tokens";

interface Props {
  label: string;
  /** From 0 to 1. More than that fills the bar. */
  share: number;
  valueText: string;
}

export function ProgressBar({ label, share, valueText }: Props): ReactNode {
  const { accent, line } = useColors();
  const percent = Math.floor(clamp(share, 0, 1) * 100);
  const bar = { height: space(2), borderRadius: RADIUS.round };
  return (
    <Column
      gap={1}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={valueText}
    >
      <Row wrap style={{ justifyContent: "space-between", columnGap: space(3) }}>
        <Text variant="small" ink="muted">
          {label}
        </Text>
        <Text variant="label">{valueText}</Text>
      </Row>
      <View style={[bar, { backgroundColor: line }]}>
        <View style={[bar, { backgroundColor: accent, width: `${percent}%` }]} />
      </View>
    </Column>
  );
}
