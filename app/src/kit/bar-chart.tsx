import { range } from "es-toolkit/math";
import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import Svg, { G, Line, Rect, Text as SvgText } from "react-native-svg";
import { formatCount } from "../messages/format";
import { Column } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { type Tone, TYPE, WEB_FONT } from "./tokens";

export interface Bar {
  key: string;
  label: string;
  value: number;
  valueText: string;
}

interface Props {
  title: string;
  categoryAxis: string;
  valueAxis: string;
  bars: Bar[];
  /** The top of the value axis. Without it, a round number above the tallest bar. */
  max?: number;
  tone?: Tone;
}

const HEIGHT = 220;
const MARGIN = { top: 20, bottom: 24, start: 44, end: 8 };
const STEPS = 4;
const CHARACTER_WIDTH = 7.5;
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

/** The least number above every bar that divides into round, whole steps. */
function roundTop(bars: Bar[]): number {
  const step = Math.max(1, ...bars.map(({ value }) => value / STEPS));
  const grain = Math.ceil(10 ** Math.floor(Math.log10(step)) / 2);
  return Math.ceil(step / grain) * grain * STEPS;
}

export function BarChart(props: Props): ReactNode {
  const { categoryAxis, valueAxis, bars, tone = "accent", max = roundTop(bars) } = props;
  const colors = useColors();
  const { line, muted, text } = colors;
  const [width, setWidth] = useState(0);
  const slot = Math.max(width - MARGIN.start - MARGIN.end, 0) / bars.length;
  const barWidth = Math.min(slot * 0.64, 56);
  const yOf = (value: number): number => MARGIN.top + (HEIGHT - MARGIN.top - MARGIN.bottom) * (1 - value / max);
  // Where texts would touch their neighbours, only every second or third is drawn.
  const fits = (index: number, part: "label" | "valueText"): boolean =>
    index % Math.ceil((Math.max(...bars.map((bar) => bar[part].length)) * CHARACTER_WIDTH) / slot) === 0;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Column aria-hidden gap={1}>
        <Text variant="tiny" ink="muted">
          {valueAxis}
        </Text>
        <Svg width="100%" height={HEIGHT}>
          {range(0, max + 1, max / STEPS).map((tick) => (
            <G key={tick}>
              <Line x1={MARGIN.start} x2={width} y1={yOf(tick)} y2={yOf(tick)} stroke={line} />
              <SvgText {...FONT} x={MARGIN.start - 8} y={yOf(tick) + 4} fill={muted} textAnchor="end">
                {formatCount(tick)}
              </SvgText>
            </G>
          ))}
          {bars.map(({ key, label, value, valueText }, index) => {
            const middle = MARGIN.start + slot * (index + 0.5);
            const top = yOf(value);
            return (
              <G key={key}>
                <Rect
                  x={middle - barWidth / 2}
                  y={top}
                  width={barWidth}
                  height={yOf(0) - top}
                  rx={3}
                  fill={colors[tone]}
                />
                {fits(index, "valueText") && (
                  <SvgText {...FONT} x={middle} y={top - 6} fill={text} fontWeight="600" textAnchor="middle">
                    {valueText}
                  </SvgText>
                )}
                {fits(index, "label") && (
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
