import type { Day } from "../calendar/days";
import { invalid } from "../problems/problem";
import { day, id, optional, type ValuesOf } from "../records/field";
import { parseFields } from "../records/parse-fields";
import { type } from "../records/schema";
import type { MarkCounts } from "../sessions/session";

/** Someone is at risk with this many absences among their last marks in the range. */
export const AT_RISK = { absences: 3, amongLast: 5 };

export const REPORT_FILTER = {
  from: optional(day),
  to: optional(day),
  projectId: optional(id),
  centerId: optional(id),
  groupId: optional(id),
};

export type ReportFilter = ValuesOf<typeof REPORT_FILTER>;

export function parseReportFilter(input: unknown): ReportFilter {
  const filter = parseFields(REPORT_FILTER, input);
  if (filter.from && filter.to && filter.to < filter.from) throw invalid("to", "ends-before-start");
  return filter;
}

const figures = {
  rate: "number | null",
  present: "number",
  late: "number",
  absent: "number",
  excused: "number",
} as const;

export const attendanceReport = type({
  from: "string",
  to: "string",
  ...figures,
  sessionsHeld: "number",
  sessionsNotRecorded: "number",
  sessionsCancelled: "number",
  /** The rate over time. Each period is named by its first day. */
  trend: {
    unit: "'day' | 'week' | 'month'",
    periods: type({ start: "string", sessionsHeld: "number", ...figures }).array(),
  },
  /** Person-days. Someone who worked at any center on a day counts as present, once. */
  staff: { present: "number", absent: "number", leave: "number" },
  atRisk: type({
    beneficiaryId: "string",
    code: "string | null",
    firstName: "string",
    lastName: "string",
    absences: "number",
    left: "boolean",
  }).array(),
});

export type AttendanceReport = typeof attendanceReport.infer;

/**
 * (present + late) ÷ (recorded − excused) as a percentage with one decimal, or null if nobody was due.
 * Rounds half up in integers, because floating point would turn 23 of 80 into 28.7.
 */
export function attendanceRate({ present, late, absent }: MarkCounts): number | null {
  const attended = present + late;
  const due = attended + absent;
  return due === 0 ? null : Math.floor((attended * 2000 + due) / (due * 2)) / 10;
}

export function formatRate(rate: number | null): string {
  return rate === null ? "—" : rate.toFixed(1);
}

export interface DayRange {
  from: Day;
  to: Day;
}
