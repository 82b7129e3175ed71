import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { Divider } from "./card";
import { LIST_KEYS } from "./keyboard";
import { Column } from "./stack";
import { useColors, useIsWide } from "./theme";
import { RADIUS, space } from "./tokens";

/** Points of rows drawn beyond the screen, so that a quick scroll meets no blank ones. */
const DRAW_AHEAD = 600;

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

/** A card that fills the rest of a fixed page, and draws only the rows in view. */
export function ListCard<Item>({ header, footer, bleed, subject, ...list }: Props<Item>): ReactNode {
  const { surface, line } = useColors();
  const frame = { backgroundColor: surface, borderColor: line, borderWidth: 1, borderRadius: RADIUS.card };
  const wide = useIsWide();
  const scroller = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (subject !== undefined) scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);
  const edges =
    bleed && !wide
      ? { marginHorizontal: -space(4), borderWidth: 0, borderTopWidth: 1, borderRadius: 0 }
      : { marginBottom: space(wide ? 6 : 3) };
  return (
    <Column grow {...LIST_KEYS.frame} style={[frame, { overflow: "hidden" }, edges]}>
      {header}
      {header ? <Divider /> : null}
      <FlashList
        {...list}
        {...LIST_KEYS.list}
        ref={scroller}
        drawDistance={DRAW_AHEAD}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={
          <>
            <Divider />
            {footer}
          </>
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Column>
  );
}
