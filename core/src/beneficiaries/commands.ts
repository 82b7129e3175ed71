import { isEqual } from "es-toolkit/predicate";
import { type Command, defineCommand } from "../commands/command";
import { mergeCustomValues } from "../custom-fields/values";
import { setGroups } from "../enrollments/commands";
import { byId, saveCommand } from "../records/record-commands";
import type { Edit, RecordRules } from "../records/rules";
import { beneficiaryCode, requireListed } from "./person";

/** Gives a Coordinator's new person a home center, so that they stay in scope without a group. */
async function suggestHomeCenter({ transaction, before, draft, links }: Edit<"beneficiaries">): Promise<void> {
  const { role, centerIds } = transaction.actor.member;
  if (before || draft.centerId || role !== "coordinator") return;
  const group = await transaction.get("groups", links.groupIds?.[0]);
  draft.centerId = group?.centerId ?? centerIds[0] ?? null;
}

export const beneficiaryRules: RecordRules<"beneficiaries"> = {
  collection: "beneficiaries",
  suggest: suggestHomeCenter,
  async check(edit) {
    const { transaction, before, draft, errors } = edit;
    if (before) requireListed(before);
    if (!draft.consent) errors.add("consent", "consent-required");
    if (draft.birthDate && draft.birthDate > transaction.actor.today) errors.add("birthDate", "in-future");
    await mergeCustomValues(edit);
    if (!isEqual(draft, before)) draft.updatedAt = transaction.timestamp;
    if (before) return;
    const number = await transaction.tables.takeBeneficiaryNumbers(1);
    draft.code = number === null ? null : beneficiaryCode(number);
    draft.consentBy = transaction.userId;
    draft.consentAt = transaction.timestamp;
  },
  async afterSave(transaction, person, { links }) {
    if (links.groupIds) await setGroups(transaction, person.id, links.groupIds);
  },
};

/** A soft delete: enrollments and marks stay, so past totals hold and a restore loses nothing. */
function setDeleted(deleted: boolean): Command<{ id: string }> {
  return defineCommand<{ id: string }>({
    input: byId,
    permission: "beneficiaries.delete",
    async effect(transaction, { id }) {
      const person = await transaction.target("beneficiaries", id);
      if (person.withdrawn || person.mergedInto) requireListed(person);
      await transaction.update("beneficiaries", person, { deleted, updatedAt: transaction.timestamp });
    },
  });
}

export const beneficiaryCommands = {
  "beneficiaries.save": saveCommand(beneficiaryRules),
  "beneficiaries.delete": setDeleted(true),
  "beneficiaries.restore": setDeleted(false),
};
