import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { arrowKeys } from "./keyboard";
import { Text } from "./text";
import { useColors } from "./theme";
import { space } from "./tokens";
import { Touchable } from "./touchable";

interface Props {
  labels: string[];
  current: number;
  onChange(index: number): void;
}

export function Tabs({ labels, current, onChange }: Props): ReactNode {
  const { accent, line } = useColors();
  return (
    <ScrollView
      horizontal
      role="tablist"
      {...arrowKeys({ picks: true })}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, borderBottomColor: line, borderBottomWidth: 1 }}
    >
      {labels.map((label, index) => (
        <Touchable
          key={label}
          role="tab"
          tabStop={index === current}
          aria-selected={index === current}
          label={label}
          onPress={() => onChange(index)}
          style={{
            paddingHorizontal: space(2.5),
            outlineOffset: -2,
            borderBottomWidth: index === current ? 2 : 0,
            borderBottomColor: accent,
          }}
        >
          <Text variant={index === current ? "label" : "small"} ink={index === current ? "accent" : "muted"} centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
