import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useFontScale } from "./text-flow";
import { space } from "./tokens";

interface Props extends ViewProps {
  /** In steps of the spacing scale. */
  gap?: number;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap = 0, grow, style, ...props }: Props): ReactNode {
  return <View style={[{ gap: space(gap) }, grow && { flex: 1, minWidth: 0 }, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column style={[{ flexDirection: "row", alignItems: "center" }, wrap && { flexWrap: "wrap" }, style]} {...props} />
  );
}

/** Children share a row where each can have `minWidth`, or more with large text, and wrap where they cannot. */
export function Cell({ minWidth, children }: { minWidth: number; children: ReactNode }): ReactNode {
  const flexBasis = minWidth * useFontScale();
  return <View style={{ flexGrow: 1, flexShrink: 1, flexBasis, alignSelf: "stretch" }}>{children}</View>;
}
