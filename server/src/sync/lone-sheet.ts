import { MARK_STATUSES } from "@rollbook/core/records/choices";
import type { AnyRow, EntityName } from "@rollbook/core/records/entities";
import { isEqual, omit } from "es-toolkit";

export type Changed = { entity: EntityName; changes: { before?: AnyRow; after?: AnyRow }[] }[];

const SET_BY_MARKS = [...MARK_STATUSES, "status"];

/** The session's id, if a write changed nothing but its marks and their counts. */
export function loneSheet([marks, sessions, ...others]: Changed): string | undefined {
  if (marks?.entity !== "attendance" || sessions?.entity !== "sessions" || others.length > 0) return undefined;
  const [{ before, after } = {}, second] = sessions.changes;
  const isCountsOnly = before && after && !second && isEqual(omit(before, SET_BY_MARKS), omit(after, SET_BY_MARKS));
  return isCountsOnly ? after.id : undefined;
}
