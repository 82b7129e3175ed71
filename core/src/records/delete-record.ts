import { without } from "es-toolkit/array";
import type { Transaction } from "../commands/transaction";
import { Problem } from "../problems/problem";
import type { Collection } from "./collections";
import { ENTITY_NAMES, type EntityName, fieldsOf } from "./entities";
import { EVERYTHING, is, type Where } from "./filter";
import type { RecordRules } from "./rules";

/** Rows that mean nothing by themselves, and go with a record that they name. */
const JOINS: EntityName[] = ["projectCenters", "staffCenters", "groupTeachers", "closures"];

export function referencesTo(collection: Collection): { entity: EntityName; field: string }[] {
  return ENTITY_NAMES.flatMap((entity) =>
    Object.entries(fieldsOf(entity))
      .filter(([, field]) => field.references === collection && field.encoding !== "json")
      .map(([field]) => ({ entity, field })),
  );
}

/** Deletes a record that nothing depends on. What has history is archived instead. */
export async function deleteRecord<C extends Collection>(
  transaction: Transaction,
  rules: RecordRules<C>,
  id: string,
): Promise<void> {
  const row = await transaction.target(rules.collection, id);
  await rules.beforeDelete?.(transaction, row);
  for (const { entity, field } of referencesTo(rules.collection)) {
    const dependents = is(field, id) as Where<EntityName>;
    if (JOINS.includes(entity)) {
      for (const join of await transaction.find(entity, transaction.writable(entity, dependents))) {
        await transaction.write(entity, { before: join });
      }
    }
    if (await transaction.exists(entity, dependents)) throw new Problem("in-use");
  }
  for (const member of await transaction.find("members", EVERYTHING)) {
    const { projectIds, centerIds } = member;
    await transaction.update("members", member, {
      projectIds: without(projectIds, id),
      centerIds: without(centerIds, id),
    });
  }
  await transaction.write(rules.collection, { before: row });
}
