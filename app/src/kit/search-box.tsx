import type { ReactNode } from "react";
import { TextInput, View } from "react-native";
import { useControlStyle } from "./field-frame";
import { Icon } from "./icon";
import { typeStyle } from "./text";
import { aligned } from "./text-flow";
import { useColors } from "./theme";
import { space } from "./tokens";

export function SearchBox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(value: string): void;
}): ReactNode {
  const { text, muted } = useColors();
  return (
    <View style={{ justifyContent: "center" }}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          useControlStyle(undefined),
          typeStyle("body"),
          aligned("start"),
          { color: text, paddingStart: space(11) },
        ]}
      />
      <View style={{ position: "absolute", start: space(3), pointerEvents: "none" }}>
        <Icon name="search" size={18} />
      </View>
    </View>
  );
}
