import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import Svg, { G, Line, Rect, Text as SvgText } from "react-native-svg";
import { Column } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { TYPE, WEB_FONT } from "./tokens";

export interface Bar {
  key: string;
  label: string;
  /** From 0 to 100, or null where there is none. */
  percent: number | null;
  valueText: string;
}

interface Props {
  title: string;
  categoryAxis: string;
  valueAxis: string;
  bars: Bar[];
}

const HEIGHT = 220;
const MARGIN = { top: 20, bottom: 24, start: 32 };
const TICKS = [0, 25, 50, 75, 100];
/** The room that a value, and a date, need in order not to touch their neighbours. */
const ROOM = { value: 34, label: 48 };
const FONT = { fontSize: TYPE.tiny.fontSize, fontFamily: Platform.select({ web: WEB_FONT }) };

/** The same figures for screen readers. A size of one point keeps them reachable and out of sight. */
function HiddenTable({ title, categoryAxis, valueAxis, bars }: Props): ReactNode {
  return (
    <View role="table" aria-label={title} style={{ position: "absolute", width: 1, height: 1, overflow: "hidden" }}>
      <View role="row" accessible>
        <Text role="columnheader">{categoryAxis}</Text>
        <Text role="columnheader">{valueAxis}</Text>
      </View>
      {bars.map(({ key, label, valueText }) => (
        <View key={key} role="row" accessible>
          <Text role="cell">{label}</Text>
          <Text role="cell">{valueText}</Text>
        </View>
      ))}
    </View>
  );
}

export function BarChart(props: Props): ReactNode {
  const { categoryAxis, valueAxis, bars } = props;
  const { accent, line, muted, text } = useColors();
  const [width, setWidth] = useState(0);
  const slot = Math.max(width - MARGIN.start, 0) / bars.length;
  const barWidth = Math.min(slot * 0.64, 56);
  const yOf = (percent: number): number => MARGIN.top + (HEIGHT - MARGIN.top - MARGIN.bottom) * (1 - percent / 100);
  const fits = (index: number, room: number): boolean => index % Math.ceil(room / slot) === 0;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Column aria-hidden gap={1}>
        <Text variant="tiny" ink="muted">
          {valueAxis}
        </Text>
        <Svg width="100%" height={HEIGHT}>
          {TICKS.map((tick) => (
            <G key={tick}>
              <Line x1={MARGIN.start} x2={width} y1={yOf(tick)} y2={yOf(tick)} stroke={line} />
              <SvgText {...FONT} x={MARGIN.start - 8} y={yOf(tick) + 4} fill={muted} textAnchor="end">
                {tick}
              </SvgText>
            </G>
          ))}
          {bars.map(({ key, label, percent, valueText }, index) => {
            const middle = MARGIN.start + slot * (index + 0.5);
            const top = yOf(percent ?? 0);
            return (
              <G key={key}>
                <Rect x={middle - barWidth / 2} y={top} width={barWidth} height={yOf(0) - top} rx={3} fill={accent} />
                {fits(index, ROOM.value) && (
                  <SvgText {...FONT} x={middle} y={top - 6} fill={text} fontWeight="600" textAnchor="middle">
                    {valueText}
                  </SvgText>
                )}
                {fits(index, ROOM.label) && (
                  <SvgText {...FONT} x={middle} y={HEIGHT - 6} fill={muted} textAnchor="middle">
                    {label}
                  </SvgText>
                )}
              </G>
            );
          })}
        </Svg>
        <Text variant="tiny" ink="muted" centered>
          {categoryAxis}
        </Text>
      </Column>
      <HiddenTable {...props} />
    </View>
  );
}
