import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { Divider } from "./card";
import { Column } from "./stack";
import { useColors, useIsWide } from "./theme";
import { RADIUS, space } from "./tokens";

type Props<Item> = Pick<FlashListProps<Item>, "data" | "renderItem" | "keyExtractor"> & {
  /** Stays above the rows while they scroll. */
  header?: ReactNode;
  /** Runs to a phone's edges, for rows that need the whole width. */
  bleed?: boolean;
};

/** A card that fills the rest of a fixed page, and draws only the rows in view. */
export function ListCard<Item>({ header, bleed, ...list }: Props<Item>): ReactNode {
  const { surface, line } = useColors();
  const frame = { backgroundColor: surface, borderColor: line, borderWidth: 1, borderRadius: RADIUS.card };
  const wide = useIsWide();
  const edges =
    bleed && !wide
      ? { marginHorizontal: -space(4), borderWidth: 0, borderTopWidth: 1, borderRadius: 0 }
      : { marginBottom: space(wide ? 6 : 3) };
  return (
    <Column grow style={[frame, { overflow: "hidden" }, edges]}>
      {header}
      {header ? <Divider /> : null}
      <FlashList
        {...list}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={Divider}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Column>
  );
}
