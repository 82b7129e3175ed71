import { fullName } from "@rollbook/core/beneficiaries/person";
import { parseDay } from "@rollbook/core/calendar/days";
import { MARK_STATUSES } from "@rollbook/core/records/choices";
import { attendanceRate } from "@rollbook/core/reports/attendance";
import { countMarks } from "@rollbook/core/sessions/session";
import { chunk } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { escape as escapeHtml } from "es-toolkit/string";
import { formatDay, formatDecimal, joinParts } from "../messages/format";
import { i18n, t } from "../messages/i18n";
import type { Session } from "../sessions/queries";
import type { Register } from "./register";

/** As many as fit across A4 with room to write in each. More go on further pages. */
const COLUMNS_PER_PAGE = 31;
/** A blank register has room for sessions and people that nobody has entered yet. */
const SPARE = { leastColumns: 12, lines: 3 };
const LANDSCAPE_FROM = 15;

export interface RegisterHeading {
  title: string;
  subtitle: string;
  footnote: string;
}

const STYLE = `
  body { font: 9pt system-ui, sans-serif; margin: 0 1pt; color: black; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  h1 { font-size: 14pt; margin: 0 } p { margin: 1mm 0 2mm }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  section + section { break-before: page } tr, footer { break-inside: avoid }
  th, td { border: 0.5pt solid #555; height: 6.2mm; padding: 0 0.3mm; text-align: center; font-weight: normal }
  thead th { font-size: 7pt; line-height: 1.15; padding: 0.6mm 0 } thead b { font-size: 9pt }
  .name { text-align: start; padding: 0 1.5mm; overflow-wrap: anywhere } .small { font-size: 7.5pt }
  .landscape td { height: 5.4mm } .landscape thead th { font-size: 6pt }
  .heading { border: 0; padding: 0; text-align: start }
  .out { background: #ddd } .absent { font-weight: 700 }
  footer { display: flex; justify-content: space-between; gap: 8mm; margin-top: 3mm; font-size: 8pt }`;

function cell(text: string | number, className = "", tag = "td"): string {
  return `<${tag} class="${className}"><bdi>${escapeHtml(String(text))}</bdi></${tag}>`;
}

function sessionHeader({ date, startTime, status }: Session): string {
  const day = `${escapeHtml(formatDay(date, "weekdayAlone"))}<br><b>${parseDay(date).day}</b><br>${startTime}`;
  return `<th class="${status === "cancelled" ? "out" : ""}">${day}</th>`;
}

function table({ sessions, lines }: Register, columns: number[], filled: boolean, heading: string): string {
  const attended = (cells: Register["lines"][number]["cells"]) =>
    countMarks(cells.map((each) => MARK_STATUSES.find((status) => status === each)));
  const rows = lines.map(({ person, cells }, index) => {
    const marks = columns.map((column) => {
      const status = cells[column] ?? "unmarked";
      return cell(status === "out" || status === "unmarked" ? "" : t(`register.letters.${status}`), status);
    });
    const rate = cell(filled ? formatDecimal(attendanceRate(attended(cells))) : "", "small");
    return [cell(index + 1, "small"), cell(fullName(person), "name"), cell(person.code ?? "", "small"), ...marks, rate];
  });
  const spare = range(filled ? 0 : SPARE.lines).map(() => range(columns.length + 4).map(() => cell("")));
  const totals = columns.map((column) => {
    const { present, late } = attended(lines.map(({ cells }) => cells[column] ?? "out"));
    return cell(filled && sessions[column]?.status === "held" ? present + late : "", "small");
  });
  const overall = filled ? formatDecimal(attendanceRate(attended(lines.flatMap(({ cells }) => cells)))) : "";
  const last = [cell(""), cell(t("register.attended"), "name small"), cell(""), ...totals, cell(overall, "small")];
  const header = columns.map((column) =>
    sessions[column] ? sessionHeader(sessions[column]) : "<th><br><br><br></th>",
  );
  return `<table><colgroup><col style="width:7mm"><col style="width:50mm"><col style="width:15mm"><col span="${columns.length}"><col style="width:11mm"></colgroup>
    <thead><tr><td class="heading" colspan="${columns.length + 4}">${heading}</td></tr>
    <tr><th></th>${cell(t("fields.name"), "name", "th")}${cell(t("fields.code"), "", "th")}${header.join("")}<th>%</th></tr></thead>
    <tbody>${[...rows, ...spare, last].map((cells) => `<tr>${cells.join("")}</tr>`).join("")}</tbody></table>`;
}

export function registerPage(
  register: Register,
  { title, subtitle, footnote }: RegisterHeading,
  filled: boolean,
): { html: string; landscape: boolean } {
  const count = Math.max(register.sessions.length, filled ? 1 : SPARE.leastColumns);
  const landscape = count >= LANDSCAPE_FROM;
  const legend = joinParts(
    ...MARK_STATUSES.map((status) => `${t(`register.letters.${status}`)} ${t(`attendance.statuses.${status}`)}`),
    t("register.shaded"),
  );
  // In the table's head, which is printed on every page, so that a loose second page still names its group.
  const heading = `<h1>${escapeHtml(title)}</h1><p>${escapeHtml(subtitle)}</p>`;
  const pages = chunk(range(count), COLUMNS_PER_PAGE).map(
    (columns) => `<section class="${landscape ? "landscape" : ""}">${table(register, columns, filled, heading)}
      <footer><span>${escapeHtml(legend)}<br>${escapeHtml(footnote)}</span><span>${escapeHtml(t("register.signature"))} ____________________</span></footer></section>`,
  );
  const html = `<!doctype html><html lang="${i18n.language}" dir="${i18n.dir()}"><meta charset="utf-8"><title>${escapeHtml(title)}</title>
    <style>@page { size: A4 ${landscape ? "landscape" : "portrait"}; margin: 10mm } ${STYLE}</style>${pages.join("")}</html>`;
  return { html, landscape };
}
