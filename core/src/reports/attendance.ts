import { sumBy } from "es-toolkit/math";
import { type } from "../records/schema";
import type { MarkCounts } from "../sessions/session";

/** Someone is at risk with this many absences among their last marks in the range. */
export const AT_RISK = { absences: 3, amongLast: 5 };

export const TREND_UNITS = ["day", "week", "month"] as const;
export const COMPARISONS = ["center", "group", "project", "gender"] as const;
export const SESSION_STATES = ["held", "cancelled", "notRecorded"] as const;
export type SessionState = (typeof SESSION_STATES)[number];

export const RANGE = { from: "string", to: "string" } as const;
export const MARKS = {
  rate: "number | null",
  present: "number",
  late: "number",
  absent: "number",
  excused: "number",
} as const;
export const PERSON = {
  beneficiaryId: "string",
  code: "string | null",
  firstName: "string",
  lastName: "string",
} as const;
/** A row of a breakdown. Only a record has a name, and only a group has a detail: its center's name. */
export const NAMED_KEY = { key: "string", name: "string | null", detail: "string | null" } as const;

/** No rate is given without the sessions that it does and does not rest on. */
const FIGURES = {
  ...MARKS,
  sessionsHeld: "number",
  sessionsCancelled: "number",
  sessionsNotRecorded: "number",
} as const;
const rangeFigures = type({ ...RANGE, ...FIGURES });

export const attendanceReport = type({
  ...RANGE,
  ...FIGURES,
  previous: rangeFigures,
  trend: {
    unit: type.enumerated(...TREND_UNITS),
    periods: type({ ...RANGE, ...FIGURES, previous: rangeFigures.or("null") }).array(),
  },
  /** Person-days. Someone who worked at any center on a day counts as present, once. */
  staff: { present: "number", absent: "number", leave: "number" },
  atRisk: type({ ...PERSON, absences: "number", left: "boolean" }).array(),
});

export const comparisonReport = type({
  ...RANGE,
  by: type.enumerated(...COMPARISONS),
  rows: type({ ...NAMED_KEY, ...FIGURES }).array(),
});

export type AttendanceReport = typeof attendanceReport.infer;
export type ComparisonReport = typeof comparisonReport.infer;
export type Figures = Omit<typeof rangeFigures.infer, "from" | "to">;

/** The sessions in one state that share a key, such as a day or a center. */
export interface SessionTotal extends MarkCounts {
  key: string;
  state: SessionState;
  sessions: number;
}

/**
 * (present + late) ÷ (recorded − excused) as a percentage with one decimal, or null if nobody was due.
 * Rounds half up in integers, because floating point would turn 23 of 80 into 28.7.
 */
export function attendanceRate({ present, late, absent }: MarkCounts): number | null {
  const attended = present + late;
  const due = attended + absent;
  return due === 0 ? null : Math.floor((attended * 2000 + due) / (due * 2)) / 10;
}

export function pooled(parts: MarkCounts[]): MarkCounts & { rate: number | null } {
  const counts = { present: 0, late: 0, absent: 0, excused: 0 };
  for (const part of parts) {
    counts.present += part.present;
    counts.late += part.late;
    counts.absent += part.absent;
    counts.excused += part.excused;
  }
  return { rate: attendanceRate(counts), ...counts };
}

/** The marks of a cancelled session count nowhere. */
export function figuresOf(totals: Omit<SessionTotal, "key">[]): Figures {
  const inState = (wanted: SessionState): typeof totals => totals.filter(({ state }) => state === wanted);
  const count = (state: SessionState): number => sumBy(inState(state), ({ sessions }) => sessions);
  return {
    ...pooled(inState("held")),
    sessionsHeld: count("held"),
    sessionsCancelled: count("cancelled"),
    sessionsNotRecorded: count("notRecorded"),
  };
}
