import type { ReactNode } from "react";
import { Text as NativeText, Platform, type TextProps, type TextStyle } from "react-native";
import { i18n } from "../messages/i18n";
import { useColors } from "./theme";
import { type Ink, TYPE } from "./tokens";

// Left alone, an Arabic name would align by its own direction, away from the rest of its row.
// On a phone, "left" means the layout's start.
const WITH_LAYOUT = Platform.OS === "web" ? { props: { dir: i18n.dir() } } : { style: { textAlign: "left" } as const };

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  ink?: Ink;
  centered?: boolean;
}

export function Text({ variant = "body", ink = "text", centered, style, ...props }: Props): ReactNode {
  const color = useColors()[ink];
  const alignment: TextStyle | undefined = centered ? { textAlign: "center" } : WITH_LAYOUT.style;
  return (
    <NativeText style={[TYPE[variant], { color, flexShrink: 1 }, alignment, style]} {...WITH_LAYOUT.props} {...props} />
  );
}
