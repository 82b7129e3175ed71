import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Divider } from "./card";
import { LIST_KEYS } from "./keyboard";
import { Column } from "./stack";
import { useColors, useIsWide } from "./theme";
import { RADIUS, space } from "./tokens";
import { WhileShown } from "./while-shown";

/** Points of rows drawn beyond the screen, so that a quick scroll meets no blank ones. */
const DRAW_AHEAD = { first: 10, step: 60, most: 600 };
const PAUSE_MS = { first: 350, step: 40 };
/** Rows that wait to be reused are drawn again at each keystroke of a search. */
const SPARE_ROWS = 2;
/** A screenful at once, where the list would lay itself out again for every two rows. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

type Props<Item> = Pick<FlashListProps<Item>, "data" | "renderItem" | "keyExtractor"> & {
  /** Stays above the rows while they scroll. */
  header?: ReactNode;
  /** Follows the last row. */
  footer?: ReactNode;
  /** Runs to a phone's edges, for rows that need the whole width. */
  bleed?: boolean;
  /** What the list is of, such as a search. When that changes, it goes back to the top. */
  subject?: string | undefined;
};

/** Grows in small steps once the rows in view are there, so that neither an opening nor a keystroke waits for the rest. */
function useDrawAhead(subject: string | undefined): number {
  const [drawn, setDrawn] = useState({ subject, points: DRAW_AHEAD.first });
  const points = drawn.subject === subject ? drawn.points : DRAW_AHEAD.first;
  useEffect(() => {
    if (points >= DRAW_AHEAD.most) return undefined;
    const pause = points === DRAW_AHEAD.first ? PAUSE_MS.first : PAUSE_MS.step;
    const timer = setTimeout(() => setDrawn({ subject, points: points + DRAW_AHEAD.step }), pause);
    return () => clearTimeout(timer);
  }, [subject, points]);
  return points;
}

/** A card as tall as its rows, up to the rest of a fixed page. It draws only the rows in view. */
export function ListCard<Item>({ header, footer, bleed, subject, ...list }: Props<Item>): ReactNode {
  const { surface, line } = useColors();
  const frame = { backgroundColor: surface, borderColor: line, borderWidth: 1, borderRadius: RADIUS.card };
  const wide = useIsWide();
  const scroller = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (subject !== undefined) scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);
  const { height } = useWindowDimensions();
  // Undefined for a long list, whose height would change as it is scrolled and measured.
  const [shortHeight, setShortHeight] = useState<number>();
  const drawAhead = useDrawAhead(subject);
  const fills = bleed && !wide;
  const edges = fills
    ? { flexGrow: 1, marginHorizontal: -space(4), borderWidth: 0, borderTopWidth: 1, borderRadius: 0 }
    : { marginBottom: space(wide ? 6 : 3) };
  return (
    <Column {...LIST_KEYS.frame} style={[frame, { overflow: "hidden", flexShrink: 1 }, edges]}>
      {header}
      {header ? <Divider /> : null}
      <Column style={{ height: shortHeight ?? height, flexGrow: 1, flexShrink: 1 }}>
        <WhileShown>
          <FlashList
            {...list}
            {...LIST_KEYS.list}
            ref={scroller}
            drawDistance={drawAhead}
            maxItemsInRecyclePool={SPARE_ROWS}
            overrideProps={FIRST_DRAW}
            ItemSeparatorComponent={Divider}
            ListFooterComponent={
              footer ? (
                <>
                  <Divider />
                  {footer}
                </>
              ) : null
            }
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            onContentSizeChange={(_, rows) =>
              setShortHeight(!fills && rows > 0 && rows < height ? Math.ceil(rows) : undefined)
            }
          />
        </WhileShown>
      </Column>
    </Column>
  );
}
