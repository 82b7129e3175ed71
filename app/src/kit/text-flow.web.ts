import { once } from "es-toolkit/function";
import type { ReactNode } from "react";
import type { TextProps, TextStyle } from "react-native";
import { type Direction, isRightToLeft } from "../messages/direction";
import type { Alignment } from "./text-flow";

const USUAL_FONT_SIZE = 16;

const fontScale = once(() => Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE);

export function flowing(children: ReactNode, dir: Direction): TextProps & { dir: Direction } {
  return { children, dir };
}

/** A browser's "start" is that of the text, which would set an Arabic name apart from the rest of an English row. */
export function aligned(alignment: Alignment): TextStyle {
  if (alignment === "center") return { textAlign: alignment };
  return { textAlign: (alignment === "start") === isRightToLeft() ? "right" : "left" };
}

/** react-native-web ignores the browser's font size setting. */
export function sized(points: number, mostTimes?: number | null): number {
  return points * Math.min(fontScale(), mostTimes ?? Infinity);
}

export function useFontScale(): number {
  return fontScale();
}
