import { range } from "es-toolkit/math";
import { isRightToLeft } from "../messages/direction";
import { formatCount } from "../messages/format";
import type { Colors, Tone } from "./tokens";

export interface Bar {
  key: string;
  /** In full, for a screen reader. */
  name: string;
  /** Under the bar, on one line or two. */
  label: [string, string?];
  value: number;
  valueText: string;
  /** Stands in for `valueText` where that has no room. */
  shortText?: string;
  /** What the bar is compared with. */
  before?: { value: number; valueText: string } | undefined;
}

export interface Chart {
  title: string;
  categoryAxis: string;
  valueAxis: string;
  bars: Bar[];
  /** The top of the value axis. Without it, a round number above the tallest bar. */
  max?: number;
  tone?: Tone;
  /** Given when bars are compared. */
  legend?: { now: string; before: string } | undefined;
}

interface ChartText {
  x: number;
  y: number;
  text: string;
  ink: keyof Colors;
  anchor: "start" | "middle" | "end";
  bold?: boolean;
}

/** Shapes in points from the top left, which the screen and the printed report both draw. */
export interface ChartLayout {
  height: number;
  lines: { x1: number; x2: number; y: number }[];
  rects: { x: number; y: number; width: number; height: number; ink: keyof Colors }[];
  texts: ChartText[];
}

export const BEFORE_INK = "outline";
const PLOT = { top: 20, bottom: 180, end: 6 };
const LINE_HEIGHT = 16;
const STEPS = 4;
const CHARACTER_WIDTH = 7;
const WIDEST_BAR = 48;

const widthOf = (texts: (string | undefined)[]): number =>
  Math.max(0, ...texts.map((text) => text?.length ?? 0)) * CHARACTER_WIDTH + 4;

/** The least number above every bar that divides into round, whole steps. */
function roundTop(bars: Bar[]): number {
  const step = Math.max(1, ...bars.map(({ value }) => value / STEPS));
  const grain = Math.ceil(10 ** Math.floor(Math.log10(step)) / 2);
  return Math.ceil(step / grain) * grain * STEPS;
}

/** A value is written only if every bar has room for its own, so none ever lies across a neighbour. */
function valueTexts(bars: Bar[], slot: number): string[] {
  const forms = [bars.map((bar) => bar.valueText), bars.map((bar) => bar.shortText ?? bar.valueText)];
  return forms.find((texts) => widthOf(texts) <= slot) ?? [];
}

function layOutFromLeft({ bars, legend, tone = "accent", max = roundTop(bars) }: Chart, width: number): ChartLayout {
  const ticks = range(0, max + 1, max / STEPS);
  const start = widthOf(ticks.map(formatCount)) + 6;
  const slot = Math.max(width - start - PLOT.end, 1) / bars.length;
  const yOf = (value: number): number => PLOT.bottom - ((PLOT.bottom - PLOT.top) * value) / max;
  const barWidth = Math.min(slot * (legend ? 0.48 : 0.64), WIDEST_BAR);
  const beforeWidth = legend ? barWidth / 2 : 0;
  const values = valueTexts(bars, slot);
  // Where labels would touch, only every second or third is drawn.
  const labelStep = Math.ceil(widthOf(bars.flatMap(({ label }) => label)) / slot);

  const rects: ChartLayout["rects"] = [];
  const texts = ticks.map(
    (tick): ChartText => ({ x: start - 6, y: yOf(tick) + 4, text: formatCount(tick), ink: "muted", anchor: "end" }),
  );
  let lastCaption: string | undefined;
  for (const [index, { value, before, label }] of bars.entries()) {
    const middle = start + slot * (index + 0.5);
    const x = middle - (barWidth + beforeWidth) / 2;
    const column = (size: number) => ({ y: yOf(size), height: yOf(0) - yOf(size) });
    rects.push({ x: x + beforeWidth, width: barWidth, ...column(value), ink: tone });
    if (before) rects.push({ x, width: beforeWidth * 0.85, ...column(before.value), ink: BEFORE_INK });
    const write = (text: string | undefined, y: number, bold = false): void => {
      if (text) texts.push({ x: middle, y, text, ink: bold ? "text" : "muted", anchor: "middle", bold });
    };
    const [written, top] = [values[index], yOf(Math.max(value, before?.value ?? 0))];
    // Keeps a grid line from striking through the value.
    const clearing = widthOf([written]);
    if (written) rects.push({ x: middle - clearing / 2, width: clearing, y: top - 17, height: 14, ink: "surface" });
    write(written, top - 6, true);
    if (index % labelStep !== 0) continue;
    const [name, caption] = label;
    write(name, PLOT.bottom + LINE_HEIGHT);
    // A second line, such as the year under a month, is written where it changes.
    if (caption !== lastCaption) write(caption, PLOT.bottom + 2 * LINE_HEIGHT);
    lastCaption = caption;
  }
  const lines = ticks.map((tick) => ({ x1: start, x2: width, y: yOf(tick) }));
  return { height: PLOT.bottom + LINE_HEIGHT * (lastCaption ? 2 : 1) + 6, lines, rects, texts };
}

/** In a right-to-left language the axis is on the right, and the bars run leftwards. */
export function layOutBars(chart: Chart, width: number): ChartLayout {
  const layout = layOutFromLeft(chart, width);
  if (!isRightToLeft()) return layout;
  return {
    height: layout.height,
    lines: layout.lines.map(({ x1, x2, y }) => ({ x1: width - x1, x2: width - x2, y })),
    rects: layout.rects.map((rect) => ({ ...rect, x: width - rect.x - rect.width })),
    texts: layout.texts.map((text) => ({
      ...text,
      x: width - text.x,
      anchor: text.anchor === "end" ? "start" : text.anchor,
    })),
  };
}
