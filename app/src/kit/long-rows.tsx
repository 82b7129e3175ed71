import { type ReactNode, useState } from "react";
import { t } from "../messages/i18n";
import { Button } from "./button";
import { RowsCard } from "./card";

const MORE = 100;

interface Props<Item> {
  items: readonly Item[];
  empty: string;
  first?: number;
  /** Must give each row a key. */
  children(item: Item, index: number): ReactNode;
}

/** A card within a page that shows its first rows, and more on request. */
export function LongRows<Item>({ items, empty, first = 8, children: renderRow }: Props<Item>): ReactNode {
  const [wanted, setLimit] = useState(first);
  // The button would take as much room as a single row that it hides.
  const limit = items.length === wanted + 1 ? items.length : wanted;
  const hidden = items.length - limit;
  return (
    <RowsCard empty={empty}>
      {items.slice(0, limit).map(renderRow)}
      {hidden > 0 && (
        <Button
          kind="quiet"
          label={t("common.showMore", { count: Math.min(hidden, MORE) })}
          onPress={() => setLimit(limit + MORE)}
        />
      )}
    </RowsCard>
  );
}
