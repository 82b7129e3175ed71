import type { ReactElement, ReactNode } from "react";
import { joinParts } from "../messages/format";
import { ListCard } from "./list-card";
import { ListRow } from "./list-row";
import { Row } from "./stack";
import { Text } from "./text";
import { useIsWide } from "./theme";
import { space } from "./tokens";
import { Touchable } from "./touchable";

export interface ListColumn<Item> {
  title: string;
  text(item: Item): string | null | undefined;
  /** Its share of a table's width, where 1 is the default. */
  share?: number;
  /** Left out on a phone, where the other columns make one line under the first. */
  wideOnly?: boolean;
}

interface Props<Item> {
  items: readonly Item[];
  columns: ListColumn<Item>[];
  subject: string;
  onOpen(item: Item): void;
  /** Stands beside an item's name. */
  badgeOf?(item: Item): ReactNode;
}

const CELLS = { paddingHorizontal: space(4), paddingVertical: space(3) };

/** A list of any length: rows on a phone, and a table on a laptop. */
export function RecordList<Item extends { id: string }>({
  items,
  columns,
  subject,
  onOpen,
  badgeOf,
}: Props<Item>): ReactNode {
  const wide = useIsWide();
  const shown = columns.filter((column) => wide || !column.wideOnly);
  const renderItem = ({ item }: { item: Item }): ReactElement => {
    const texts = shown.map((column) => column.text(item));
    if (!wide)
      return (
        <ListRow
          title={texts[0] ?? ""}
          subtitle={joinParts(...texts.slice(1))}
          trailing={badgeOf?.(item)}
          onPress={() => onOpen(item)}
        />
      );
    return (
      <Touchable label={texts.filter(Boolean).join(", ")} onPress={() => onOpen(item)} style={{ outlineOffset: -2 }}>
        <Row gap={4} style={CELLS}>
          {shown.map(({ title, share = 1 }, index) => (
            <Row key={title} wrap gap={2} style={{ flex: share }}>
              <Text variant={index === 0 ? "label" : "small"} ink={index === 0 ? "text" : "muted"} numberOfLines={2}>
                {texts[index]}
              </Text>
              {index === 0 && badgeOf?.(item)}
            </Row>
          ))}
        </Row>
      </Touchable>
    );
  };
  const header = wide && (
    <Row gap={4} style={CELLS}>
      {shown.map(({ title, share = 1 }) => (
        <Text key={title} variant="tiny" ink="muted" style={{ flex: share }}>
          {title}
        </Text>
      ))}
    </Row>
  );
  return (
    <ListCard header={header} subject={subject} data={items} renderItem={renderItem} keyExtractor={(item) => item.id} />
  );
}
