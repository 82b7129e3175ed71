import type { Day } from "@rollbook/core/calendar/days";
import { MARK_STATUSES, type MarkStatus } from "@rollbook/core/records/choices";

/** One object, shared by all the sheets that have it. */
export interface Origin {
  projectId: string;
  centerId: string;
  groupId: string | null;
  activityId: string;
}

/** A held session as the ledger keeps it. It never changes: an edit replaces it. */
export interface Sheet {
  id: string;
  date: Day;
  startTime: string;
  endTime: string;
  origin: Origin;
  marks: number[];
}

/** A mark is one small number: the person's number in the ledger, and two bits for the status. */
export const packMark = (person: number, status: number): number => (person << 2) | status;
export const personOf = (mark: number): number => mark >> 2;
export const statusOf = (mark: number): MarkStatus => MARK_STATUSES[mark & 3] as MarkStatus;
