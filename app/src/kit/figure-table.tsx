import { type ReactNode, useState } from "react";
import { ScrollView, View, type ViewStyle } from "react-native";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { Button } from "./button";
import { Card, Divider } from "./card";
import { SCROLL_KEYS } from "./keyboard";
import { Row } from "./stack";
import { figuresSide, type Table, useTableLayout } from "./table-layout";
import { Text } from "./text";
import { aligned } from "./text-flow";
import { useColors } from "./theme";
import { space, TOUCH_TARGET } from "./tokens";
import { Touchable } from "./touchable";

const MORE = 50;

interface CellProps {
  role: "rowheader" | "cell";
  label: string;
  style: ViewStyle;
  onPress: (() => void) | undefined;
  children: ReactNode;
}

function TableCell({ role, label, style, onPress, children }: CellProps): ReactNode {
  const { alignItems, minHeight = TOUCH_TARGET, ...size } = style;
  const inner: ViewStyle = { alignItems, justifyContent: "center", padding: space(1) };
  return (
    <View role={role} style={size}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={[inner, { outlineOffset: -2 }]}>
          {children}
        </Touchable>
      ) : (
        <View style={[inner, { minHeight }]}>{children}</View>
      )}
    </View>
  );
}

/** Where names and figures do not fit side by side, each name gets a line of its own. Past that, it scrolls sideways. */
export function FigureTable<Link>({
  table,
  first = 10,
  onOpen,
}: {
  table: Table<Link>;
  first?: number;
  onOpen(link: Link): void;
}): ReactNode {
  const { title, subject, columns, rows } = table;
  const [limit, setLimit] = useState(first);
  const [room, setRoom] = useState(0);
  const { line, sunken } = useColors();

  const shown = rows.slice(0, limit);
  const opener = (link: Link | undefined): (() => void) | undefined => (link ? () => onOpen(link) : undefined);
  const { width, gutter, stacked, name, figure } = useTableLayout(columns, shown, room);
  const heading = (text: string, style: ViewStyle): ReactNode => (
    <View key={text} role="columnheader" style={style}>
      <Text variant="tiny" ink="muted" style={[{ padding: space(1) }, style !== name && aligned(figuresSide())]}>
        {text}
      </Text>
    </View>
  );
  return (
    <Card>
      <ScrollView
        horizontal
        {...(width > room && SCROLL_KEYS)}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      >
        <View role="table" aria-label={title} style={{ width }}>
          <Row role="row" style={{ paddingHorizontal: gutter, paddingVertical: space(1), alignItems: "flex-end" }}>
            {!stacked && heading(subject, name)}
            {columns.map((column, index) => heading(column, figure(index)))}
          </Row>
          {shown.map(({ key, label, detail, link, isTotal, cells }) => (
            <Row
              key={key}
              role="row"
              wrap={stacked}
              style={[
                { paddingHorizontal: gutter, borderTopWidth: 1, borderColor: line },
                isTotal && { backgroundColor: sunken },
              ]}
            >
              <TableCell role="rowheader" label={joinParts(label, detail)} style={name} onPress={opener(link)}>
                <Text variant={isTotal || link ? "label" : "small"} ink={link ? "accent" : "text"}>
                  {label}
                </Text>
                {detail ? (
                  <Text variant="tiny" ink="muted">
                    {detail}
                  </Text>
                ) : null}
              </TableCell>
              {cells.map((cell, index) => (
                <TableCell
                  key={columns[index]}
                  role="cell"
                  label={`${label}, ${columns[index]}: ${cell.text}`}
                  style={figure(index)}
                  onPress={opener(cell.link)}
                >
                  <Text
                    variant={cell.link ? "label" : "small"}
                    ink={cell.link ? "accent" : "text"}
                    style={{ fontVariant: ["tabular-nums"] }}
                  >
                    {cell.text}
                  </Text>
                </TableCell>
              ))}
            </Row>
          ))}
        </View>
      </ScrollView>
      {rows.length > limit && (
        <>
          <Divider />
          <Button
            kind="quiet"
            label={t("common.showMore", { count: Math.min(rows.length - limit, MORE) })}
            onPress={() => setLimit(limit + MORE)}
          />
        </>
      )}
    </Card>
  );
}
