import type { AnyRow, EntityName } from "@rollbook/core/records/entities";
import type { StoredRow } from "../database/database";

/** Every column by which a scope or a device's window picks rows. */
export const PLACEMENT_COLUMNS = [
  "projectId",
  "centerId",
  "groupId",
  "activityId",
  "sessionId",
  "beneficiaryId",
  "staffId",
  "memberId",
  "date",
  "startDate",
  "endDate",
];

/** Rows through which another record comes into scope, or which travel with it, so that their change sends it again. */
export const OPENS: Partial<Record<EntityName, { entity: EntityName; field: string }>> = {
  enrollments: { entity: "beneficiaries", field: "beneficiaryId" },
  attendance: { entity: "beneficiaries", field: "beneficiaryId" },
  followUps: { entity: "beneficiaries", field: "beneficiaryId" },
  staffCenters: { entity: "staff", field: "staffId" },
  groupTeachers: { entity: "staff", field: "staffId" },
};

/**
 * Where a row was, if it was removed or has moved. A pull runs the reader's own scope against these
 * columns, so only devices that could have held the row hear of it.
 */
export function tombstoneOf(
  entity: EntityName,
  before: AnyRow | undefined,
  after: AnyRow | undefined,
): StoredRow | undefined {
  if (!before || (after && PLACEMENT_COLUMNS.every((column) => before[column] === after[column]))) return undefined;
  const placement = Object.fromEntries(PLACEMENT_COLUMNS.map((column) => [column, before[column] ?? null]));
  return { entity, rowId: before.id, id: before.id.includes("_") ? null : before.id, ...placement };
}
