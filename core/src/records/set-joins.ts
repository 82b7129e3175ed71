import type { Transaction } from "../commands/transaction";
import { Problem } from "../problems/problem";
import type { Row } from "./entities";
import { isIn, type Where } from "./filter";

type Join = "projectCenters" | "staffCenters" | "groupTeachers";

/**
 * Makes `wanted` the join rows that match `owner`, and returns those it removed.
 * Joins that the actor cannot read stay as they are, since the actor could not have listed them.
 */
export async function setJoins<E extends Join>(
  transaction: Transaction,
  entity: E,
  owner: Where<E>,
  wanted: Row<E>[],
): Promise<Row<E>[]> {
  const wantedIds = new Set(wanted.map((join) => join.id));
  const shown = await transaction.find(entity, transaction.readable(entity, owner));
  const removed = shown.filter((join) => !wantedIds.has(join.id));
  const removedIds = isIn(
    "id",
    removed.map((join) => join.id),
  );
  if (await transaction.existsBeyondScope(entity, removedIds)) throw new Problem("forbidden");
  for (const before of removed) await transaction.write(entity, { before });

  const shownIds = new Set(shown.map((join) => join.id));
  for (const after of wanted.filter((join) => !shownIds.has(join.id))) {
    await transaction.write(entity, { after });
    await transaction.requireWritable(entity, after.id);
  }
  return removed;
}
