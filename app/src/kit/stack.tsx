import { memoize } from "es-toolkit/function";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useFontScale } from "./text-flow";
import { space } from "./tokens";

interface Props extends ViewProps {
  /** In steps of the spacing scale. */
  gap?: number;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

// A browser turns a style sheet into classes once, and works out any other style again at each render.
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
});
const spaced = memoize((gap: number) => StyleSheet.create({ style: { gap: space(gap) } }).style);

export function Column({ gap = 0, grow, style, ...props }: Props): ReactNode {
  return <View style={[spaced(gap), grow && styles.grow, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** Children share a row where each can have `minWidth`, or more with large text, and wrap where they cannot. */
export function Cell({ minWidth, children }: { minWidth: number; children: ReactNode }): ReactNode {
  const flexBasis = minWidth * useFontScale();
  return <View style={{ flexGrow: 1, flexShrink: 1, flexBasis, alignSelf: "stretch" }}>{children}</View>;
}
