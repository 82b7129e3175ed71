import type { MarkStatus } from "../records/choices";
import type { Row } from "../records/entities";

export interface MarkInput {
  beneficiaryId: string;
  /** Null takes the mark away. */
  status: MarkStatus | null;
  note?: string | null;
  /** Set by "mark the rest present". */
  byDefault?: boolean;
  /** Meant for someone who is not on the group's roll. */
  walkIn?: boolean;
}

export type Mark = Row<"attendance">;

/** Whether a write made at `recordedAt` replaces the stored mark, or its removal. The order of arrival plays no part. */
export function outranks(input: MarkInput, recordedAt: string, stored: Mark | undefined, removedAt = ""): boolean {
  if (recordedAt < removedAt) return false;
  if (!stored) return true;
  if (input.byDefault) return false;
  return (stored.byDefault && input.status !== null) || recordedAt >= stored.recordedAt;
}

export function noteAfter(input: MarkInput, stored: Mark | undefined): string | null {
  return input.note === undefined ? (stored?.note ?? null) : input.note?.trim() || null;
}

export function differs(input: MarkInput, stored: Mark | undefined): boolean {
  return input.status !== (stored?.status ?? null) || noteAfter(input, stored) !== (stored?.note ?? null);
}

const BEST_FIRST = ["present", "late", "excused", "absent", null];

/**
 * Lower for the mark to keep when two records turn out to be one person. A child who was there under one name
 * was missed under the other, but "the rest present" says nothing against a deliberate mark.
 */
export function mergeRank({ status, byDefault }: Pick<MarkInput, "status" | "byDefault">): number {
  return status && byDefault ? BEST_FIRST.length - 1.5 : BEST_FIRST.indexOf(status);
}
