import { isEqual } from "es-toolkit/predicate";
import { type AnyRow, type EntityName, fieldsOf } from "../records/entities";
import type { Change, Tables } from "./tables";

/** Applies one change with its audit entry. A change that changes nothing leaves no trace. */
export async function writeAudited<E extends EntityName>(tables: Tables, entity: E, change: Change<E>): Promise<void> {
  const { before, after } = change as { before?: AnyRow; after?: AnyRow };
  const changes = Object.keys(fieldsOf(entity))
    .map((field) => [field, [before?.[field] ?? null, after?.[field] ?? null]] as const)
    .filter(([, [was, now]]) => !isEqual(was, now));
  const row = after ?? before;
  if (!row || changes.length === 0) return;
  await tables.apply(entity, [change]);
  const action = before ? (after ? "update" : "delete") : "create";
  await tables.audit({ entity, entityId: row.id, action, changes: Object.fromEntries(changes) });
}
