import { memoize } from "es-toolkit/function";
import { mapValues } from "es-toolkit/object";
import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from "react-native";
import { type Direction, directionOf, isRightToLeft, layoutDirection } from "../messages/direction";
import { aligned, flowing, sized } from "./text-flow";
import { useColors } from "./theme";
import { type Ink, TYPE } from "./tokens";

/** Arabic reaches further above and below its line, and spacing would part its joined letters. */
const ARABIC = { leading: 1.5, letterSpacing: 0 };

export function typeStyle(variant: keyof typeof TYPE, mostTimes?: number | null): TextStyle {
  const { fontSize, lineHeight } = TYPE[variant];
  const type = { ...TYPE[variant], fontSize: sized(fontSize, mostTimes), lineHeight: sized(lineHeight, mostTimes) };
  return isRightToLeft()
    ? { ...type, lineHeight: type.fontSize * ARABIC.leading, letterSpacing: ARABIC.letterSpacing }
    : type;
}

/** Made once for each direction, because a browser works out any other style again at each render. */
const sheetFor = memoize((_: Direction) =>
  StyleSheet.create(
    mapValues(TYPE, (_, variant) => ({ ...typeStyle(variant), ...aligned("start"), flexShrink: 1, minWidth: 0 })),
  ),
);

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  ink?: Ink;
  centered?: boolean;
}

export function Text({ variant = "body", ink = "text", centered, style, children, ...props }: Props): ReactNode {
  const color = useColors()[ink];
  const mostTimes = props.maxFontSizeMultiplier;
  return (
    <NativeText
      style={[
        sheetFor(layoutDirection())[variant],
        { color },
        mostTimes ? typeStyle(variant, mostTimes) : undefined,
        centered && aligned("center"),
        style,
      ]}
      {...flowing(children, typeof children === "string" ? directionOf(children) : layoutDirection())}
      {...props}
    />
  );
}
