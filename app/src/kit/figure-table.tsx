import { type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View, type ViewStyle } from "react-native";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { Button } from "./button";
import { Card, Divider } from "./card";
import { Row } from "./stack";
import { Text } from "./text";
import { useColors, useIsWide } from "./theme";
import { space, TOUCH_TARGET } from "./tokens";
import { Touchable } from "./touchable";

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

const MORE = 50;
const CHARACTER_WIDTH = 7;
const NAME_WIDTH = 104;

interface CellProps {
  role: "rowheader" | "cell";
  label: string;
  style: ViewStyle;
  onPress: (() => void) | undefined;
  children: ReactNode;
}

function TableCell({ role, label, style, onPress, children }: CellProps): ReactNode {
  const { alignItems, ...size } = style;
  const inner: ViewStyle = { alignItems, justifyContent: "center", minHeight: TOUCH_TARGET, padding: space(1) };
  return (
    <View role={role} style={size}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={[inner, { outlineOffset: -2 }]}>
          {children}
        </Touchable>
      ) : (
        <View style={inner}>{children}</View>
      )}
    </View>
  );
}

/** Scrolls sideways where its columns do not fit. */
export function FigureTable<Link>({
  table: { title, subject, columns, rows },
  first = 10,
  onOpen,
}: {
  table: Table<Link>;
  first?: number;
  onOpen(link: Link): void;
}): ReactNode {
  const [limit, setLimit] = useState(first);
  const [room, setRoom] = useState(0);
  const { line, sunken } = useColors();
  const { fontScale } = useWindowDimensions();
  const wide = useIsWide();
  const shown = rows.slice(0, limit);
  const opener = (link: Link | undefined): (() => void) | undefined => (link ? () => onOpen(link) : undefined);
  const widths = columns.map((column, index) => {
    const words = [...column.split(" "), ...shown.map(({ cells }) => `${cells[index]?.text} `)];
    return Math.max(
      TOUCH_TARGET,
      Math.max(...words.map((word) => word.length)) * CHARACTER_WIDTH * fontScale + space(2),
    );
  });
  const gutter = space(wide ? 3 : 2);
  const width = Math.max(
    room,
    widths.reduce((sum, each) => sum + each, NAME_WIDTH * fontScale + 2 * gutter),
  );
  const name: ViewStyle = { flexBasis: NAME_WIDTH * fontScale, flexGrow: wide ? 4 : 2, alignItems: "flex-start" };
  const figure = (index: number): ViewStyle => ({ flexBasis: widths[index], flexGrow: 1, alignItems: "flex-end" });
  const heading = (text: string, style: ViewStyle): ReactNode => (
    <View key={text} role="columnheader" style={style}>
      <Text variant="tiny" ink="muted" style={[{ padding: space(1) }, style !== name && { textAlign: "right" }]}>
        {text}
      </Text>
    </View>
  );
  return (
    <Card>
      <ScrollView horizontal onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
        <View role="table" aria-label={title} style={{ width }}>
          <Row role="row" style={{ paddingHorizontal: gutter, paddingVertical: space(1), alignItems: "flex-end" }}>
            {heading(subject, name)}
            {columns.map((column, index) => heading(column, figure(index)))}
          </Row>
          {shown.map(({ key, label, detail, link, isTotal, cells }) => (
            <Row
              key={key}
              role="row"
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
