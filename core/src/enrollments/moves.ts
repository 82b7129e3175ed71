import { difference } from "es-toolkit/array";
import { requireListed } from "../beneficiaries/person";
import type { Day } from "../calendar/days";
import { addDays } from "../calendar/days";
import { defineCommand } from "../commands/command";
import type { Transaction } from "../commands/transaction";
import { invalid } from "../problems/problem";
import type { Row } from "../records/entities";
import { ENTITIES } from "../records/entities";
import { day, reference, referenceList } from "../records/field";
import { all, is, isIn } from "../records/filter";
import { parseFields } from "../records/parse-fields";
import type { FormInput } from "../records/record-commands";
import { formInput } from "../records/record-commands";
import { saveRecord } from "../records/save-record";
import { enrollmentRules } from "./commands";
import { enrolledOn } from "./periods";

const beneficiaryIds = referenceList("beneficiaries");
const { endReason } = ENTITIES.enrollments;

/** For a move the date is the first day in the new group. For leaving it is the last day in the old one. */
export const LEAVE_FORM = { beneficiaryIds, date: day, endReason };
export const MOVE_FORM = { ...LEAVE_FORM, toGroupId: reference("groups") };

/** The people's enrollments in a group that a departure cuts short. Each must still be there on `stillThereOn`. */
async function enrollmentsCutBy(
  transaction: Transaction,
  groupId: string,
  personIds: string[],
  lastDay: Day,
  stillThereOn: Day,
): Promise<Row<"enrollments">[]> {
  if (personIds.length === 0) throw invalid("beneficiaryIds", "required");
  const theirs = await transaction.find("enrollments", all(is("groupId", groupId), isIn("beneficiaryId", personIds)));
  if (new Set(theirs.map((row) => row.beneficiaryId)).size < personIds.length)
    throw invalid("beneficiaryIds", "unknown-reference");
  const cut = theirs.filter(({ endDate }) => !endDate || endDate >= stillThereOn);
  if (new Set(cut.map((row) => row.beneficiaryId)).size < personIds.length)
    throw invalid("beneficiaryIds", "already-left");
  const withdrawn = await transaction.first("beneficiaries", all(isIn("id", personIds), is("withdrawn", true)));
  if (withdrawn) requireListed(withdrawn);
  // An enrollment that has yet to start can simply be called off. One that has run cannot end before it began.
  const latestStart = addDays(lastDay, 1);
  if (cut.some(({ startDate }) => startDate > latestStart && startDate <= transaction.day))
    throw invalid("date", "before-enrollment");
  return cut;
}

export function endEnrollments(
  transaction: Transaction,
  enrollments: Row<"enrollments">[],
  endDate: Day,
  reason: string | null,
): Promise<void> {
  return transaction.writeAll(
    "enrollments",
    enrollments.map((before) => ({
      before,
      after: before.startDate <= endDate ? { ...before, endDate, endReason: reason } : undefined,
    })),
  );
}

/** Leaves out those who are in the group on that day already. */
export async function enrollAll(
  transaction: Transaction,
  personIds: string[],
  groupId: string,
  startDate: Day,
): Promise<void> {
  const there = await transaction.find(
    "enrollments",
    all(enrolledOn(groupId, startDate), isIn("beneficiaryId", personIds)),
  );
  for (const beneficiaryId of difference(
    personIds,
    there.map((row) => row.beneficiaryId),
  )) {
    const id = transaction.idFor(`enrollment ${beneficiaryId} ${groupId}`);
    await saveRecord(transaction, enrollmentRules, { id, values: { beneficiaryId, groupId, startDate } });
  }
}

const movePeople = defineCommand<FormInput>({
  input: formInput,
  permission: "enrollments.update",
  async effect(transaction, { id, values }) {
    await transaction.target("groups", id);
    const form = parseFields(MOVE_FORM, values);
    if (form.toGroupId === id) throw invalid("toGroupId", "same-group");
    if (!(await transaction.exists("groups", transaction.writable("groups", is("id", form.toGroupId)))))
      throw invalid("toGroupId", "unknown-reference");
    const lastDay = addDays(form.date, -1);
    const cut = await enrollmentsCutBy(transaction, id, form.beneficiaryIds, lastDay, form.date);
    // In this order, because it may be the old enrollment that keeps a person in the author's scope.
    await enrollAll(transaction, form.beneficiaryIds, form.toGroupId, form.date);
    await endEnrollments(transaction, cut, lastDay, form.endReason);
  },
});

const releasePeople = defineCommand<FormInput>({
  input: formInput,
  permission: "enrollments.update",
  async effect(transaction, { id, values }) {
    await transaction.target("groups", id);
    const form = parseFields(LEAVE_FORM, values);
    await endEnrollments(
      transaction,
      await enrollmentsCutBy(transaction, id, form.beneficiaryIds, form.date, form.date),
      form.date,
      form.endReason,
    );
  },
});

export const moveCommands = { "groups.movePeople": movePeople, "groups.releasePeople": releasePeople };
