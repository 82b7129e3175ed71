import { sum } from "es-toolkit/math";
import type { ViewStyle } from "react-native";
import { isRightToLeft } from "../messages/direction";
import { useFontScale } from "./text-flow";
import { useIsWide } from "./theme";
import { space, TOUCH_TARGET } from "./tokens";

export interface TableRow<Link> {
  key: string;
  label: string;
  detail?: string | undefined;
  link?: Link | undefined;
  isTotal?: boolean;
  cells: { text: string; link?: Link | undefined }[];
}

/** Named rows of figures. A `Link` says what a press on a name or a figure opens. */
export interface Table<Link> {
  title: string;
  /** Above the rows' names. */
  subject: string;
  columns: string[];
  rows: TableRow<Link>[];
}

const CHARACTER_WIDTH = { heading: 6.4, figure: 8 };
/** In a shorter word, one wide letter outweighs the average. */
const SHORTEST_WORD = 4;
const NAME_WIDTH = { alone: 96, withDetail: 144 };

interface TableLayout {
  width: number;
  gutter: number;
  /** Each name has a line of its own, above its figures. */
  stacked: boolean;
  name: ViewStyle;
  figure(column: number): ViewStyle;
}

/** Digits run from the left in every language, so figures line up on the right. */
export function figuresSide(): "start" | "end" {
  return isRightToLeft() ? "start" : "end";
}

/** Sizes columns by their longest word, because every row must agree on them before any is drawn. */
export function useTableLayout(columns: string[], rows: TableRow<unknown>[], room: number): TableLayout {
  const fontScale = useFontScale();
  const wide = useIsWide();
  const gutter = space(wide ? 3 : 2);
  const widths = columns.map((column, index) => {
    const words = column.split(" ").map((word) => Math.max(word.length, SHORTEST_WORD) * CHARACTER_WIDTH.heading);
    const figures = rows.map(({ cells }) => (cells[index]?.text.length ?? 0) * CHARACTER_WIDTH.figure);
    return Math.max(TOUCH_TARGET, Math.ceil(Math.max(...words, ...figures) * fontScale) + space(2));
  });
  const figuresWidth = sum(widths) + 2 * gutter;
  const nameWidth = NAME_WIDTH[rows.some(({ detail }) => detail) ? "withDetail" : "alone"] * fontScale;
  const stacked = !wide && figuresWidth + nameWidth > room;
  // With a point to spare, so that rounding never wraps the last figure.
  const width = Math.max(room, figuresWidth + (stacked ? 1 : nameWidth));
  const name: ViewStyle = stacked
    ? { flexBasis: "100%", minHeight: 0, paddingTop: space(1), paddingEnd: room && width - room }
    : { flexBasis: nameWidth, flexGrow: 4 };
  return {
    width,
    gutter,
    stacked,
    name: { ...name, alignItems: "flex-start" },
    figure: (column) => ({ flexBasis: widths[column], flexGrow: 1, alignItems: `flex-${figuresSide()}` }),
  };
}
