import { fullName } from "@rollbook/core/beneficiaries/person";
import { exportName } from "@rollbook/core/reports/api";
import type { PrintableReport } from "@rollbook/core/reports/printable";
import type { Table } from "../kit/table-layout";
import { formatCount, formatDay, formatPercent, joinParts } from "../messages/format";
import { i18n, t } from "../messages/i18n";
import { comparisonTable, trendTable } from "./attendance-tables";
import { rateChart, reachChart } from "./charts";
import { staffTable } from "./list-tables";
import { chartHtml, figuresHtml, note, progressHtml, STYLE, section, tableHtml, text } from "./print-parts";
import { ageTable, breakdownTable } from "./reach-tables";
import { formatRange, minimumText, progressOf } from "./wording";

/** A table with more rows than this may start on one page and end on the next. */
const SHORT_TABLE = 12;

const tableSection = (table: Table<unknown>, remark = ""): string =>
  section(table.title, remark + tableHtml(table), table.rows.length > SHORT_TABLE);

function header({ about, attendance }: PrintableReport): string {
  const places = (["project", "center", "group"] as const).map((place) =>
    t("formats.labelled", { label: t(`reports.dimensions.${place}`), value: about[place] ?? t("common.all") }),
  );
  const made = t("reports.print.made", { day: formatDay(about.madeOn), time: about.madeAt, timeZone: about.timeZone });
  const limits = [
    !about.wholeOrganization && t("reports.print.ownScope"),
    !about.withNames && t("reports.export.withoutNames"),
  ];
  return `<header><p>${text(about.organization)}</p><h1>${text(t("reports.print.title"))}</h1>
    <p><b>${text(formatRange(attendance))}</b></p><p>${text(joinParts(...places))}</p>${note(joinParts(made, ...limits))}</header>`;
}

function overview({ about, attendance, reach, targets }: PrintableReport): string {
  const minimum = minimumText(about);
  const projects = targets.projects.map(
    (project) => `<section><p><b>${text(project.name)}</b></p>${project.partial ? note(t("reports.print.partial")) : ""}
      ${progressHtml(progressOf(project))}</section>`,
  );
  const method = note(t("reports.targets.method", { day: formatDay(targets.to) }));
  return [
    figuresHtml([
      [minimum ? `${t("reports.who.reached")} (${minimum})` : t("reports.who.reached"), formatCount(reach.total)],
      [t("reports.who.new"), formatCount(reach.new)],
      [t("reports.who.left"), formatCount(reach.left)],
    ]),
    figuresHtml([
      [t("reports.rate"), formatPercent(attendance.rate)],
      [t("reports.print.previousRate"), formatPercent(attendance.previous.rate)],
      [t("reports.sessions.held"), formatCount(attendance.sessionsHeld)],
      [t("reports.sessions.cancelled"), formatCount(attendance.sessionsCancelled)],
      [t("reports.sessions.notRecorded"), formatCount(attendance.sessionsNotRecorded)],
    ]),
    projects.length > 0 ? section(t("reports.targets.title"), method + projects.join(""), true) : "",
  ].join("");
}

function reachSections({ about, reach }: PrintableReport): string {
  const { by } = reach;
  if (reach.total === 0) return "";
  const remark = note(joinParts(t("reports.ageOn", { day: formatDay(reach.to) }), minimumText(about)));
  return [
    section(t("reports.reachByAge"), remark + tableHtml(ageTable(reach, {})) + chartHtml(reachChart(reach))),
    by ? tableSection(breakdownTable({ ...reach, by }, {}), note(t("reports.breakdownMethod"))) : "",
  ].join("");
}

function attendanceSections({ about, attendance, comparisons }: PrintableReport): string {
  if (attendance.sessionsHeld === 0) return section(t("reports.rate"), text(t("reports.empty")));
  const chart = rateChart(attendance);
  // One row compares nothing, and all of an organization's groups would fill many pages.
  const telling = comparisons.filter(
    ({ by, rows }) => rows.length > 1 && (by !== "group" || about.project || about.center),
  );
  return [
    section(chart.title, chartHtml(chart)),
    tableSection(trendTable(attendance, {})),
    ...telling.map((comparison) => tableSection(comparisonTable(comparison, {}))),
  ].join("");
}

function staffSection({ staff }: PrintableReport): string {
  const total = { ...staffTable({ ...staff, rows: [] }, {}), title: t("staffAttendance.title"), subject: "" };
  return staff.rows.length > 0 ? tableSection(total, note(t("reports.print.staffMethod"))) : "";
}

/** Comes last and starts a page, so that the report can be handed on without it. */
function atRiskSection({ attendance: { atRisk } }: PrintableReport): string {
  if (atRisk.length === 0) return "";
  const rows = atRisk.map(({ beneficiaryId, code, absences, left, ...name }) => ({
    key: beneficiaryId,
    label: joinParts(code, fullName(name)),
    detail: left ? t("reports.left") : undefined,
    cells: [{ text: formatCount(absences) }],
  }));
  const listed = { title: t("reports.atRisk"), subject: t("reports.person"), columns: [t("reports.absences")], rows };
  return `<div class="new-page">${tableSection(listed, note(t("reports.atRiskMethod")))}</div>`;
}

/** A page to print or save as PDF. A browser names the file after its title. */
export function reportHtml(report: PrintableReport): string {
  const definitions = (["rate", "reach", "notRecorded"] as const).map((figure) => note(t(`reports.print.${figure}`)));
  return `<!doctype html><html lang="${i18n.language}" dir="${i18n.dir()}"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><title>${exportName(report.attendance, "pdf").replace(".pdf", "")}</title>${STYLE}
    ${header(report)}${overview(report)}${reachSections(report)}${attendanceSections(report)}${staffSection(report)}
    ${section(t("reports.print.definitions"), definitions.join(""))}${atRiskSection(report)}</html>`;
}
