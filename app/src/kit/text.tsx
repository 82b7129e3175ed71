import type { ReactNode } from "react";
import { Text as NativeText, Platform, type TextProps, type TextStyle } from "react-native";
import { useColors } from "./theme";
import { type Ink, TYPE } from "./tokens";

// A browser would align an Arabic name by its own direction, away from the rest of its row.
const ALIGN_WITH_LAYOUT = Platform.select({ web: { textAlign: "-webkit-match-parent" } }) as unknown as
  | TextStyle
  | undefined;

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  ink?: Ink;
  centered?: boolean;
}

export function Text({ variant = "body", ink = "text", centered, style, ...props }: Props): ReactNode {
  const color = useColors()[ink];
  const alignment: TextStyle | undefined = centered ? { textAlign: "center" } : ALIGN_WITH_LAYOUT;
  return <NativeText style={[TYPE[variant], { color, flexShrink: 1 }, alignment, style]} {...props} />;
}
