import { MARK_STATUSES, type MarkStatus } from "../records/choices";

export type MarkCounts = Record<MarkStatus, number>;

export function countMarks(statuses: Iterable<MarkStatus | null | undefined>): MarkCounts {
  const counts: MarkCounts = { present: 0, absent: 0, late: 0, excused: 0 };
  for (const status of statuses) if (status) counts[status]++;
  return counts;
}

export function totalMarks(counts: MarkCounts): number {
  return MARK_STATUSES.reduce((sum, status) => sum + counts[status], 0);
}

export function hasMarks(counts: MarkCounts): boolean {
  return totalMarks(counts) > 0;
}

/** The status of a session that is not cancelled. */
export function statusByMarks(counts: MarkCounts): "held" | "scheduled" {
  return hasMarks(counts) ? "held" : "scheduled";
}

export function startsAt({ date, startTime }: { date: string; startTime: string }): string {
  return `${date}T${startTime}`;
}

export function hasAttended(status: MarkStatus): boolean {
  return status === "present" || status === "late";
}
