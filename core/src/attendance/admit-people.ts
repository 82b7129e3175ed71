import { difference, sortBy, uniqBy } from "es-toolkit/array";
import type { Transaction } from "../commands/transaction";
import { enrolledOn } from "../enrollments/periods";
import { FieldErrors, Problem } from "../problems/problem";
import type { Row } from "../records/entities";
import { all, any, EVERYTHING, is, isIn, NOTHING, related } from "../records/filter";
import type { MarkInput } from "./merge-mark";
import { mergeRank } from "./merge-mark";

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

/** Those in the author's scope, and for a queued sheet also those whose enrollment in the group was taken back. */
async function findNewcomers(
  transaction: Transaction,
  { groupId }: Row<"sessions">,
  ids: string[],
): Promise<Row<"beneficiaries">[]> {
  if (ids.length === 0) return [];
  const taken =
    groupId && transaction.occasion.origin !== "direct"
      ? all(is("groupId", groupId), isIn("beneficiaryId", ids))
      : NOTHING;
  const formerIds = (await transaction.tables.findRemoved("enrollments", taken)).map((row) => row.beneficiaryId);
  const inReach = any(isIn("id", formerIds), transaction.readable("beneficiaries", EVERYTHING));
  return transaction.find("beneficiaries", all(isIn("id", ids), is("withdrawn", false), inReach));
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
  const roll = await rollOf(transaction, session);
  const listed = new Set([...alreadyMarked, ...roll]);
  const sentIds = records.map((record) => record.beneficiaryId);
  const offRoll = all(isIn("id", difference(sentIds, roll)), is("withdrawn", true));
  const withdrawn = new Set((await transaction.find("beneficiaries", offRoll)).map(({ id }) => id));
  const unlistedIds = sentIds.filter((id) => !listed.has(id));
  const newcomers = await findNewcomers(transaction, session, unlistedIds);
  const newcomersById = new Map(newcomers.map((person) => [person.id, person]));

  const errors = new FieldErrors();
  const seen = new Set<string>();
  records.forEach(({ beneficiaryId, walkIn }, index) => {
    const field = `records.${index}.beneficiaryId`;
    if (seen.has(beneficiaryId) && transaction.occasion.origin === "direct") errors.add(field, "listed-twice");
    seen.add(beneficiaryId);
    if (transaction.occasion.origin !== "direct" || listed.has(beneficiaryId)) return;
    const person = newcomersById.get(beneficiaryId);
    if (!person || person.deleted) errors.add(field, "unknown-reference");
    else if (session.groupId && !walkIn) errors.add(field, "not-enrolled");
  });
  errors.throwIfAny();

  const known = records.filter(({ beneficiaryId }) => listed.has(beneficiaryId) || newcomersById.has(beneficiaryId));
  const admitted = known.filter(({ beneficiaryId }) => !withdrawn.has(beneficiaryId));
  if (admitted.length < records.length) transaction.notice = new Problem("marks-left-out");
  // Two people on a queued sheet may have been merged since.
  return { records: uniqBy(sortBy(admitted, [mergeRank]), ({ beneficiaryId }) => beneficiaryId), newcomers };
}
