import type { Transaction } from "../commands/transaction";
import { enrolledOn } from "../enrollments/periods";
import { FieldErrors, Problem } from "../problems/problem";
import type { Row } from "../records/entities";
import { all, is, isIn, related } from "../records/filter";
import type { MarkInput } from "./merge-mark";

export interface Admitted {
  records: MarkInput[];
  /** People who get a first mark here without being on the group's roll. */
  newcomers: Row<"beneficiaries">[];
}

async function rollOf(transaction: Transaction, { groupId, date }: Row<"sessions">): Promise<string[]> {
  if (!groupId) return [];
  const living = related("beneficiaryId", "beneficiaries", "id", is("deleted", false));
  const enrollments = await transaction.find("enrollments", all(enrolledOn(groupId, date), living));
  return enrollments.map((enrollment) => enrollment.beneficiaryId);
}

/**
 * Decides whose marks a sheet may take. A direct write is refused whole for one bad row.
 * A queued sheet was right when it was made, so one person's change since then never blocks it.
 */
export async function admitPeople(
  transaction: Transaction,
  session: Row<"sessions">,
  records: MarkInput[],
  alreadyMarked: Iterable<string>,
): Promise<Admitted> {
  const listed = new Set([...alreadyMarked, ...(await rollOf(transaction, session))]);
  const unlistedIds = records.map((record) => record.beneficiaryId).filter((id) => !listed.has(id));
  const newcomers = await transaction.find(
    "beneficiaries",
    transaction.readable("beneficiaries", isIn("id", unlistedIds)),
  );
  const newcomersById = new Map(newcomers.map((person) => [person.id, person]));

  const errors = new FieldErrors();
  const seen = new Set<string>();
  records.forEach(({ beneficiaryId }, index) => {
    const field = `records.${index}.beneficiaryId`;
    if (seen.has(beneficiaryId)) errors.add(field, "listed-twice");
    seen.add(beneficiaryId);
    if (transaction.occasion.origin !== "direct" || listed.has(beneficiaryId)) return;
    const person = newcomersById.get(beneficiaryId);
    if (!person || person.deleted) errors.add(field, "unknown-reference");
    else if (session.groupId) errors.add(field, "not-enrolled");
  });
  errors.throwIfAny();

  const admitted = records.filter(({ beneficiaryId }) => listed.has(beneficiaryId) || newcomersById.has(beneficiaryId));
  if (admitted.length < records.length) transaction.notice = new Problem("marks-left-out");
  return { records: admitted, newcomers };
}
