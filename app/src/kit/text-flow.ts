import { type ReactNode, use } from "react";
import type { TextProps, TextStyle } from "react-native";
import { type Direction, isRightToLeft } from "../messages/direction";
import { ThemeContext } from "./theme";

export type Alignment = "start" | "center" | "end";

const MARKS = { ltr: "\u200e", rtl: "\u200f" };

/** Android takes a text's direction from its first letter, and a phone number has none, so an unseen one leads. */
export function flowing(children: ReactNode, direction: Direction): TextProps {
  return { children: isRightToLeft() ? [MARKS[direction], children] : children };
}

/** By the layout's direction, whatever the text's own. */
export function aligned(alignment: Alignment): TextStyle {
  return { textAlign: alignment };
}

/** A phone applies its text size setting by itself. */
export const sized = (points: number, _mostTimes?: number | null): number => points;

/** How much the user has enlarged text. */
export function useFontScale(): number {
  return use(ThemeContext).fontScale;
}
