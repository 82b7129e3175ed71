import { requireListed } from "../beneficiaries/person";
import { addDays, laterOf } from "../calendar/days";
import type { Transaction } from "../commands/transaction";
import { Problem } from "../problems/problem";
import type { Row } from "../records/entities";
import { all, atMost, EVERYTHING, is, not } from "../records/filter";
import { deleteCommand, saveCommand } from "../records/record-commands";
import { changedFields, checkPeriod, type Edit, type RecordRules } from "../records/rules";
import { currentOn } from "./periods";

async function checkOverlap({ transaction, id, draft, errors }: Edit<"enrollments">): Promise<void> {
  const { beneficiaryId, groupId, startDate, endDate } = draft;
  if (!beneficiaryId || !groupId || !startDate || errors.has("endDate")) return;
  const others = all(is("beneficiaryId", beneficiaryId), is("groupId", groupId), not(is("id", id)));
  const overlapping = all(others, currentOn(startDate), endDate ? atMost("startDate", endDate) : EVERYTHING);
  if (await transaction.exists("enrollments", overlapping)) errors.add("startDate", "enrollment-overlap");
}

export const enrollmentRules: RecordRules<"enrollments"> = {
  collection: "enrollments",
  async suggest({ transaction, draft }) {
    draft.startDate ??= transaction.day;
  },
  async check(edit) {
    const { transaction, before, draft, errors } = edit;
    for (const field of changedFields(edit, "beneficiaryId", "groupId")) errors.add(field, "has-history");
    const group = await transaction.get("groups", draft.groupId);
    if (group) Object.assign(draft, { projectId: group.projectId, centerId: group.centerId });
    const person = await transaction.get("beneficiaries", draft.beneficiaryId);
    if (!before && person?.deleted) throw new Problem("person-deleted");
    if (person?.withdrawn) requireListed(person);
    // Enrolling someone who has left the scope would bring their personal details back into it.
    const admits = !before || changedFields(edit, "endDate").length > 0;
    if (
      admits &&
      draft.beneficiaryId &&
      (await transaction.existsBeyondScope("beneficiaries", is("id", draft.beneficiaryId)))
    ) {
      errors.add("beneficiaryId", "unknown-reference");
    }
    checkPeriod(draft, errors);
    await checkOverlap(edit);
  },
};

export function enrollFromToday(transaction: Transaction, beneficiaryId: string, group: Row<"groups">): Promise<void> {
  const { id: groupId, projectId, centerId } = group;
  const period = { startDate: transaction.day, endDate: null, endReason: null };
  const id = transaction.idFor(`enrollment ${beneficiaryId} ${groupId}`);
  return transaction.write("enrollments", {
    after: { id, version: 0, beneficiaryId, groupId, projectId, centerId, ...period },
  });
}

/** Ends it as of yesterday. One that has not run for a day yet has no period left to keep. */
export function endFromToday(transaction: Transaction, before: Row<"enrollments">): Promise<void> {
  const today = transaction.day;
  const after =
    before.startDate < transaction.actor.today
      ? { ...before, endDate: laterOf(before.startDate, addDays(today, -1)) }
      : undefined;
  return transaction.write("enrollments", { before, after });
}

/** Enrolls a person in the groups they lack, and ends their other enrollments within scope. */
export async function setGroups(transaction: Transaction, beneficiaryId: string, groupIds: string[]): Promise<void> {
  const own = all(is("beneficiaryId", beneficiaryId), currentOn(transaction.day));
  const current = await transaction.find("enrollments", transaction.writable("enrollments", own));
  for (const groupId of groupIds.filter((id) => !current.some((enrollment) => enrollment.groupId === id))) {
    await enrollFromToday(transaction, beneficiaryId, await transaction.target("groups", groupId));
  }
  for (const enrollment of current.filter(({ groupId }) => !groupIds.includes(groupId)))
    await endFromToday(transaction, enrollment);
}

export const enrollmentCommands = {
  "enrollments.save": saveCommand(enrollmentRules),
  "enrollments.delete": deleteCommand(enrollmentRules),
};
