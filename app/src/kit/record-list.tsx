import type { ReactElement, ReactNode } from "react";
import { joinParts } from "../messages/format";
import { Badge, type Status } from "./badge";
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

interface RowsProps<Item> {
  columns: ListColumn<Item>[];
  onOpen(item: Item): void;
  /** A hook for what stands beside a record's name. */
  useStatus(id: string): Status | undefined;
}

const CELLS = { paddingHorizontal: space(4), paddingVertical: space(3) };

function RecordRow<Item extends { id: string }>({
  item,
  columns,
  onOpen,
  useStatus,
}: RowsProps<Item> & { item: Item }): ReactNode {
  const wide = useIsWide();
  const status = useStatus(item.id);
  const texts = columns.map((column) => column.text(item));
  const [name, ...details] = texts;
  if (!wide)
    return <ListRow title={name ?? ""} subtitle={joinParts(...details)} status={status} onPress={() => onOpen(item)} />;
  return (
    <Touchable
      label={[name, status?.label, ...details].filter(Boolean).join(", ")}
      asShown
      onPress={() => onOpen(item)}
      style={{ outlineOffset: -2 }}
    >
      <Row gap={4} style={CELLS}>
        {columns.map(({ title, share = 1 }, index) => (
          <Row key={title} wrap gap={2} style={{ flex: share }}>
            <Text variant={index === 0 ? "label" : "small"} ink={index === 0 ? "text" : "muted"} numberOfLines={2}>
              {texts[index]}
            </Text>
            {index === 0 && status && <Badge {...status} />}
          </Row>
        ))}
      </Row>
    </Touchable>
  );
}

/** A list of any length: rows on a phone, and a table on a laptop. */
export function RecordList<Item extends { id: string }>({
  items,
  columns,
  subject,
  ...rows
}: RowsProps<Item> & { items: readonly Item[]; subject: string }): ReactNode {
  const wide = useIsWide();
  const shown = columns.filter((column) => wide || !column.wideOnly);
  const renderItem = ({ item }: { item: Item }): ReactElement => <RecordRow {...rows} item={item} columns={shown} />;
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
