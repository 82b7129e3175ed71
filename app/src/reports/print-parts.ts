import { escape as escapeHtml } from "es-toolkit/string";
import { BEFORE_INK, type Chart, layOutBars } from "../kit/bar-layout";
import type { Table } from "../kit/table-layout";
import { type Colors, PALETTES, TYPE, WEB_FONT } from "../kit/tokens";
import { directionOf } from "../messages/direction";
import type { TargetProgress } from "./wording";

/** In points. */
export const PAGE_MARGIN = 42;
const CHART_WIDTH = 680;
const PAPER = PALETTES.light;

export const STYLE = `<style>
  @page { size: A4; margin: ${PAGE_MARGIN}pt }
  * { -webkit-print-color-adjust: exact; print-color-adjust: exact; box-sizing: border-box }
  body { font: 9.5pt/1.4 ${WEB_FONT}; color: ${PAPER.text}; margin: 0 }
  header { border-bottom: 2pt solid ${PAPER.accent}; padding-bottom: 8pt; margin-bottom: 12pt }
  h1 { font-size: 20pt; margin: 0 0 4pt } h2 { font-size: 12pt; margin: 16pt 0 4pt; break-after: avoid } p { margin: 0 0 2pt }
  small { color: ${PAPER.muted}; font-size: 8.5pt } section, tr { break-inside: avoid } section.long { break-inside: auto }
  .figures { display: flex; gap: 6pt; margin-top: 6pt } .figures > div { flex: 1 }
  .figure { border: 1px solid ${PAPER.line}; border-radius: 6pt; padding: 6pt 8pt }
  .figure b { display: block; font-size: 16pt; color: ${PAPER.accent} }
  .new-page { break-before: page }
  table { width: 100%; border-collapse: collapse; margin: 4pt 0 8pt; font-variant-numeric: tabular-nums }
  th, td { padding: 3pt 6pt; border-bottom: 1px solid ${PAPER.line}; text-align: right; font-weight: normal }
  th:first-child { text-align: start } thead th { color: ${PAPER.muted}; font-size: 8.5pt }
  .total > * { font-weight: bold; background: ${PAPER.sunken} }
  .track { height: 5pt; border-radius: 3pt; background: ${PAPER.line}; overflow: hidden; margin-block: 2pt 6pt; margin-inline-end: 6pt }
  .track div { height: 100%; background: ${PAPER.accent} }
  svg { display: block; direction: ltr; width: 100%; font-size: ${TYPE.tiny.fontSize}px } .centered { text-align: center }
</style>`;

/** Everything that people typed goes through this. It also keeps an Arabic name from reordering what is beside it. */
export const text = (value: string): string => `<bdi dir="${directionOf(value)}">${escapeHtml(value)}</bdi>`;
export const note = (value: string): string => `<p><small>${text(value)}</small></p>`;

/** A long one may run over several pages. */
export function section(title: string, content: string, long = false): string {
  return `<section${long ? ' class="long"' : ""}><h2>${text(title)}</h2>${content}</section>`;
}

export function figuresHtml(figures: [label: string, value: string][]): string {
  const boxes = figures.map(
    ([label, value]) => `<div class="figure"><small>${text(label)}</small><b>${text(value)}</b></div>`,
  );
  return `<div class="figures">${boxes.join("")}</div>`;
}

export function progressHtml(progress: TargetProgress[]): string {
  const bars = progress.map(
    ({ label, share, valueText }) =>
      `<div><small>${text(label)}</small> ${text(valueText)}<div class="track"><div style="width: ${share * 100}%"></div></div></div>`,
  );
  return `<div class="figures">${bars.join("")}</div>`;
}

export function tableHtml({ subject, columns, rows }: Table<unknown>): string {
  const head = [subject, ...columns].map((column) => `<th>${text(column)}</th>`);
  const body = rows.map(({ label, detail, isTotal, cells }) => {
    const name = `<th>${text(label)}${detail ? ` <small>${text(detail)}</small>` : ""}</th>`;
    return `<tr${isTotal ? ' class="total"' : ""}>${name}${cells.map((cell) => `<td>${text(cell.text)}</td>`).join("")}</tr>`;
  });
  return `<table><thead><tr>${head.join("")}</tr></thead><tbody>${body.join("")}</tbody></table>`;
}

export function chartHtml(chart: Chart): string {
  const { title, valueAxis, categoryAxis, legend, tone = "accent" } = chart;
  const { height, lines, rects, texts } = layOutBars(chart, CHART_WIDTH);
  const shapes = [
    ...lines.map(({ x1, x2, y }) => `<line x1="${x1}" x2="${x2}" y1="${y}" y2="${y}" stroke="${PAPER.line}"/>`),
    ...rects.map(
      (box) => `<rect x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}" fill="${PAPER[box.ink]}"/>`,
    ),
    ...texts.map(
      ({ x, y, text: content, ink, anchor, bold }) =>
        `<text x="${x}" y="${y}" fill="${PAPER[ink]}" text-anchor="${anchor}" font-weight="${bold ? 600 : 400}">${escapeHtml(content)}</text>`,
    ),
  ];
  const entry = (ink: keyof Colors, label: string): string =>
    `<span style="color: ${PAPER[ink]}">■</span> ${text(label)}`;
  const key = legend ? `<br>${entry(BEFORE_INK, legend.before)} &emsp; ${entry(tone, legend.now)}` : "";
  return `${note(valueAxis)}<svg viewBox="0 0 ${CHART_WIDTH} ${height}" role="img" aria-label="${escapeHtml(title)}">${shapes.join("")}</svg>
    <p class="centered"><small>${text(categoryAxis)}${key}</small></p>`;
}
