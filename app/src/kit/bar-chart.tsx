import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import Svg, { G, Line, Rect, Text as SvgText } from "react-native-svg";
import { t } from "../messages/i18n";
import { BEFORE_INK, type Chart, layOutBars } from "./bar-layout";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { type Colors, space, TYPE, WEB_FONT } from "./tokens";

const FONT = { fontSize: TYPE.tiny.fontSize, fontFamily: Platform.select({ web: WEB_FONT }) };
/** The layout is mirrored already, and a browser would swap its texts' anchors again. */
const FROM_THE_LEFT = Platform.select({ web: { direction: "ltr" } });

/** The same figures for screen readers. A size of one point keeps them reachable and out of sight. */
function HiddenTable({ title, categoryAxis, valueAxis, bars, legend }: Chart): ReactNode {
  return (
    <View role="table" aria-label={title} style={{ position: "absolute", width: 1, height: 1, overflow: "hidden" }}>
      <View role="row" accessible>
        <Text role="columnheader">{categoryAxis}</Text>
        {legend && <Text role="columnheader">{legend.before}</Text>}
        <Text role="columnheader">{valueAxis}</Text>
      </View>
      {bars.map(({ key, name, valueText, before }) => (
        <View key={key} role="row" accessible>
          <Text role="cell">{name}</Text>
          {legend && <Text role="cell">{before?.valueText ?? t("common.notSet")}</Text>}
          <Text role="cell">{valueText}</Text>
        </View>
      ))}
    </View>
  );
}

function LegendEntry({ ink, label }: { ink: keyof Colors; label: string }): ReactNode {
  return (
    <Row gap={1} style={{ flexShrink: 1 }}>
      <View style={{ width: space(2.5), height: space(2.5), borderRadius: 2, backgroundColor: useColors()[ink] }} />
      <Text variant="tiny" ink="muted">
        {label}
      </Text>
    </Row>
  );
}

export function BarChart(chart: Chart): ReactNode {
  const { categoryAxis, valueAxis, legend, tone = "accent" } = chart;
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { height, lines, rects, texts } = layOutBars(chart, width);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Column aria-hidden gap={1}>
        <Text variant="tiny" ink="muted">
          {valueAxis}
        </Text>
        <Svg width="100%" height={height} {...FROM_THE_LEFT}>
          {width > 0 && (
            <G>
              {lines.map(({ x1, x2, y }) => (
                <Line key={y} x1={x1} x2={x2} y1={y} y2={y} stroke={colors.line} />
              ))}
              {rects.map(({ ink, ...box }) => (
                <Rect key={`${ink}${box.x}`} {...box} rx={2} fill={colors[ink]} />
              ))}
              {texts.map(({ x, y, text, ink, anchor, bold }) => (
                <SvgText
                  key={`${x} ${y}`}
                  {...FONT}
                  x={x}
                  y={y}
                  fill={colors[ink]}
                  textAnchor={anchor}
                  fontWeight={bold ? "600" : "400"}
                >
                  {text}
                </SvgText>
              ))}
            </G>
          )}
        </Svg>
        <Text variant="tiny" ink="muted" centered>
          {categoryAxis}
        </Text>
        {legend && (
          <Row wrap style={{ justifyContent: "center", columnGap: space(4) }}>
            <LegendEntry ink={BEFORE_INK} label={legend.before} />
            <LegendEntry ink={tone} label={legend.now} />
          </Row>
        )}
      </Column>
      <HiddenTable {...chart} />
    </View>
  );
}
