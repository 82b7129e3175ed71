import { hoursOf } from "@rollbook/core/reports/lists";
import type { PrintableReport } from "@rollbook/core/reports/printable";
import { countIn, type Reach, type ReachReport } from "@rollbook/core/reports/reach";
import { pick } from "es-toolkit";
import type { Cell } from "../../exports/files/table";
import { tableOf } from "./columns";
import { type ReportTable, type Title, type Wording, wordFor } from "./wording";

export const MARK_COLUMNS = ["present", "late", "absent", "excused"] as const;
const FIGURE_COLUMNS = ["rate", ...MARK_COLUMNS, "sessionsHeld", "sessionsCancelled", "sessionsNotRecorded"] as const;

export const yesOrNo = (value: boolean): string => (value ? "yes" : "no");

/** A spreadsheet would read "5-11" in a CSV file as a date. */
export const spellBand = (band: string): string => band.replace("-", " to ");

function summaryTable({ about, attendance, reach, staff }: PrintableReport, t: Wording): ReportTable {
  const { previous } = attendance;
  const items: Partial<Record<Title, Cell>> = {
    organization: about.organization,
    from: attendance.from,
    to: attendance.to,
    project: about.project ?? t("values.all"),
    center: about.center ?? t("values.all"),
    group: about.group ?? t("values.all"),
    scope: t(about.wholeOrganization ? "wholeOrganization" : "ownScope"),
    ageBands: reach.bandSet === "own" ? t("ownBands") : reach.bandSet.toUpperCase(),
    minRate: about.minRate ?? t("values.none"),
    minSessions: about.minSessions ?? t("values.none"),
    withNames: wordFor(yesOrNo(about.withNames), t),
    made: `${about.madeOn} ${about.madeAt} ${about.timeZone}`,
    peopleReached: reach.total,
    peopleNew: reach.new,
    peopleLeft: reach.left,
    ...pick(attendance, FIGURE_COLUMNS),
    peopleAtRisk: attendance.atRisk.length,
    previousPeriod: `${previous.from} – ${previous.to}`,
    previousRate: previous.rate,
    staffPresent: staff.present,
    staffAbsent: staff.absent,
    staffLeave: staff.leave,
    staffHours: hoursOf(staff.minutes),
  };
  const rows = Object.entries(items).map(([item, value]) => ({ item: t(`titles.${item as Title}`), value }));
  return tableOf("summary", ["item", "value"], rows);
}

/** The whole report and then each breakdown's rows: a line for all ages, and one for each band. */
function reachTable(whole: ReachReport, breakdowns: ReachReport[], t: Wording): ReportTable {
  const linesOf = (by: string, name: string, reach: Reach) =>
    [undefined, ...whole.bands].map((band) => ({
      by,
      name,
      ageBand: band ? spellBand(band) : "all",
      female: countIn(reach, { gender: "f", band }),
      male: countIn(reach, { gender: "m", band }),
      other: countIn(reach, { gender: "other", band }),
      notStated: countIn(reach, { gender: "unstated", band }),
      total: countIn(reach, { band }),
      new: band ? null : reach.new,
      left: band ? null : reach.left,
    }));
  const lines = [
    ...linesOf(t("titles.total"), t("everyone"), whole),
    ...breakdowns.flatMap(({ by, fieldLabel, rows }) =>
      rows.flatMap((row) => linesOf(fieldLabel ?? t(`titles.${by as Title}`), row.name ?? wordFor(row.key, t), row)),
    ),
  ];
  const columns = ["by", "name", "ageBand", "female", "male", "other", "notStated", "total", "new", "left"] as const;
  return tableOf("reach", columns, lines);
}

export function summaryTables(figures: PrintableReport, breakdowns: ReachReport[], t: Wording): ReportTable[] {
  const { attendance, comparisons, reach, staff, targets } = figures;
  const compared = comparisons.flatMap(({ by, rows }) =>
    rows.map((row) => ({ ...row, by: t(`titles.${by}`), name: row.name ?? wordFor(row.key, t), center: row.detail })),
  );
  const projects = targets.projects.map((row) => ({ ...row, project: row.name, partial: yesOrNo(row.partial) }));
  const atRisk = attendance.atRisk.map((person) => ({ ...person, left: yesOrNo(person.left) }));
  const worked = staff.rows.map((row) => ({ ...row, hours: hoursOf(row.minutes) }));
  return [
    summaryTable(figures, t),
    reachTable(reach, breakdowns, t),
    tableOf("targets", ["project", "reached", "targetReach", "rate", "targetRate", "partial"], projects),
    tableOf("trend", ["from", "to", ...FIGURE_COLUMNS], attendance.trend.periods),
    tableOf("comparison", ["by", "name", "center", ...FIGURE_COLUMNS], compared),
    tableOf("at_risk", ["code", "firstName", "lastName", "absences", "left"], atRisk),
    tableOf("staff", ["staffId", "fullName", "present", "absent", "leave", "hours"], worked),
  ];
}
