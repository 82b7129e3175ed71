import { GENDERS, type Gender } from "@rollbook/core/records/choices";
import { UNKNOWN_BAND } from "@rollbook/core/reports/age-bands";
import { isDimension } from "@rollbook/core/reports/participants";
import type { Asked } from "@rollbook/core/reports/queries";
import { countIn, type Reach, type ReachReport } from "@rollbook/core/reports/reach";
import type { Table } from "../kit/table-layout";
import { t } from "../messages/i18n";
import { type Cell, countCell } from "./cells";
import { type Link, pinned, toPeople } from "./links";
import { bandName, genderName, keyName } from "./wording";

/** Gender is not among them, because it is already in every table's columns. */
export const BREAKDOWNS = ["center", "project", "group", "activityType"] as const;

/** The list of everyone whom a reach report counts. */
export function reachedIn(report: ReachReport, asked: Asked<"reach">): Asked<"people"> {
  const { minRate, minSessions } = asked;
  return { ...pinned(asked, report), bands: report.bandSet, minRate, minSessions, who: "reached" };
}

/** Donors' forms always have women and men. The other columns, and unknown age, appear when someone is in them. */
function gendersShown(report: ReachReport): Gender[] {
  return GENDERS.filter((gender) => gender === "f" || gender === "m" || countIn(report, { gender }) > 0);
}

export function bandsShown(report: ReachReport): string[] {
  return report.bands.filter((band) => band !== UNKNOWN_BAND || countIn(report, { band }) > 0);
}

function genderCells(report: ReachReport, reach: Reach, people: Asked<"people">): Cell[] {
  return [...gendersShown(report), undefined].map((gender) =>
    countCell(countIn(reach, { gender, band: people.band }), toPeople({ ...people, gender })),
  );
}

const genderColumns = (report: ReachReport): string[] => [
  ...gendersShown(report).map(genderName),
  t("reports.columns.total"),
];

export function ageTable(report: ReachReport, asked: Asked<"reach">): Table<Link> {
  const rows = [...bandsShown(report), undefined].map((band) => ({
    key: band ?? "",
    label: band ? bandName(band) : t("reports.columns.total"),
    isTotal: !band,
    cells: genderCells(report, report, { ...reachedIn(report, asked), band }),
  }));
  return { title: t("reports.reachByAge"), subject: t("reports.age"), columns: genderColumns(report), rows };
}

export function breakdownTable(report: ReachReport & { by: string }, asked: Asked<"reach">): Table<Link> {
  const { by } = report;
  const field = report.fieldLabel ?? by;
  const rows = report.rows.map((row) => {
    const people = { ...reachedIn(report, asked), by, key: row.key };
    const changes = (["new", "left"] as const).map((who) => countCell(row[who], toPeople({ ...people, who })));
    const cells = [...genderCells(report, row, people), ...changes];
    return { key: row.key, label: keyName(by, row), detail: row.detail ?? undefined, cells };
  });
  return {
    title: isDimension(by) ? t(`reports.reachBy.${by}`) : t("reports.reachByField", { field }),
    subject: isDimension(by) ? t(`reports.dimensions.${by}`) : field,
    columns: [...genderColumns(report), t("reports.columns.new"), t("reports.columns.left")],
    rows,
  };
}
