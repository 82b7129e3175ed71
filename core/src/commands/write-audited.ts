import { compact } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { type AnyRow, type EntityName, fieldsOf } from "../records/entities";
import type { AuditEntry, Change, Tables } from "./tables";

const OWNERS: Partial<Record<EntityName, string>> = {
  enrollments: "beneficiaryId",
  followUps: "beneficiaryId",
  projectCenters: "projectId",
  groupTeachers: "groupId",
  staffCenters: "staffId",
  staffAttendance: "staffId",
};

function entryFor(entity: EntityName, { before, after }: { before?: AnyRow; after?: AnyRow }): AuditEntry | undefined {
  const changes: Record<string, [unknown, unknown]> = {};
  for (const field in fieldsOf(entity)) {
    const was = before?.[field] ?? null;
    const now = after?.[field] ?? null;
    if (!isEqual(was, now)) changes[field] = [was, now];
  }
  const row = after ?? before;
  if (!row || Object.keys(changes).length === 0) return undefined;
  const action = before ? (after ? "update" : "delete") : "create";
  const recordId = String(row[OWNERS[entity] ?? "id"]);
  return { entity, entityId: row.id, recordId, action, changes };
}

/** Applies changes with an audit entry for each. A change that changes nothing leaves no trace. */
export async function writeAudited<E extends EntityName>(
  tables: Tables,
  entity: E,
  changes: Change<E>[],
): Promise<void> {
  const entries = changes.map((change) => entryFor(entity, change as { before?: AnyRow; after?: AnyRow }));
  const real = changes.filter((_, index) => entries[index]);
  if (real.length === 0) return;
  await tables.apply(entity, real);
  await tables.audit(compact(entries));
}
