import { hoursOf } from "@rollbook/core/reports/lists";
import type { PrintableReport } from "@rollbook/core/reports/printable";
import { countIn, type Reach, type ReachReport } from "@rollbook/core/reports/reach";
import { type Cell, type Table, tableOf } from "./table";

export const MARK_COLUMNS = ["present", "late", "absent", "excused"] as const;
const FIGURE_COLUMNS = ["rate", ...MARK_COLUMNS, "sessionsHeld", "sessionsCancelled", "sessionsNotRecorded"] as const;

export const yesOrNo = (value: boolean): string => (value ? "yes" : "no");

/** A spreadsheet would read "5-11" in a CSV file as a date. */
export const spellBand = (band: string): string => band.replace("-", " to ");

function summaryTable({ about, attendance, reach, staff }: PrintableReport): Table {
  const { previous } = attendance;
  const items: Record<string, Cell> = {
    Organization: about.organization,
    From: attendance.from,
    To: attendance.to,
    Project: about.project ?? "All",
    Center: about.center ?? "All",
    Group: about.group ?? "All",
    Scope: about.wholeOrganization ? "Whole organization" : "The exporter's projects and centers",
    "Age bands": reach.bandSet === "own" ? "The organization's own" : reach.bandSet.toUpperCase(),
    "Minimum rate (%)": about.minRate ?? "None",
    "Minimum sessions": about.minSessions ?? "None",
    "With names": yesOrNo(about.withNames),
    Made: `${about.madeOn} ${about.madeAt} ${about.timeZone}`,
    "People reached": reach.total,
    "Of them, new": reach.new,
    "Of them, left": reach.left,
    "Attendance rate (%)": attendance.rate,
    Present: attendance.present,
    Late: attendance.late,
    Absent: attendance.absent,
    Excused: attendance.excused,
    "Sessions held": attendance.sessionsHeld,
    "Sessions cancelled": attendance.sessionsCancelled,
    "Sessions not recorded": attendance.sessionsNotRecorded,
    "People at risk": attendance.atRisk.length,
    "Previous period": `${previous.from} to ${previous.to}`,
    "Previous rate (%)": previous.rate,
    "Staff days present": staff.present,
    "Staff days absent": staff.absent,
    "Staff days on leave": staff.leave,
    "Staff hours": hoursOf(staff.minutes),
  };
  const rows = Object.entries(items).map(([item, value]) => ({ item, value }));
  return tableOf("summary", ["item", "value"], rows);
}

/** The whole report and then each breakdown's rows: a line for all ages, and one for each band. */
function reachTable(whole: ReachReport, breakdowns: ReachReport[]): Table {
  const linesOf = (by: string | null, name: string, reach: Reach) =>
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
    ...linesOf("total", "Everyone", whole),
    ...breakdowns.flatMap(({ by, fieldLabel, rows }) =>
      rows.flatMap((row) => linesOf(fieldLabel ?? by, row.name ?? row.key, row)),
    ),
  ];
  const columns = ["by", "name", "ageBand", "female", "male", "other", "notStated", "total", "new", "left"] as const;
  return tableOf("reach", columns, lines);
}

export function summaryTables(figures: PrintableReport, breakdowns: ReachReport[]): Table[] {
  const { attendance, comparisons, reach, staff, targets } = figures;
  const compared = comparisons.flatMap(({ by, rows }) =>
    rows.map((row) => ({ ...row, by, name: row.name ?? row.key, center: row.detail })),
  );
  const projects = targets.projects.map((row) => ({ ...row, project: row.name, partial: yesOrNo(row.partial) }));
  const atRisk = attendance.atRisk.map((person) => ({ ...person, left: yesOrNo(person.left) }));
  const worked = staff.rows.map((row) => ({ ...row, hours: hoursOf(row.minutes) }));
  return [
    summaryTable(figures),
    reachTable(reach, breakdowns),
    tableOf("targets", ["project", "reached", "targetReach", "rate", "targetRate", "partial"], projects),
    tableOf("trend", ["from", "to", ...FIGURE_COLUMNS], attendance.trend.periods),
    tableOf("comparison", ["by", "name", "center", ...FIGURE_COLUMNS], compared),
    tableOf("at_risk", ["code", "firstName", "lastName", "absences", "left"], atRisk),
    tableOf("staff", ["staffId", "fullName", "present", "absent", "leave", "hours"], worked),
  ];
}
