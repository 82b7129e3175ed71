import { requireListed } from "../beneficiaries/person";
import { deleteCommand, saveCommand } from "../records/record-commands";
import type { RecordRules } from "../records/rules";
import { changedFields } from "../records/rules";

const rules: RecordRules<"followUps"> = {
  collection: "followUps",
  async suggest({ transaction, draft }) {
    draft.notedOn ??= transaction.day;
  },
  async check(edit) {
    const { transaction, before, draft, errors } = edit;
    for (const field of changedFields(edit, "beneficiaryId")) errors.add(field, "has-history");
    const person = await transaction.get("beneficiaries", draft.beneficiaryId);
    if (person) requireListed(person);
    if (draft.notedOn && draft.notedOn > transaction.actor.today) errors.add("notedOn", "in-future");
    // Devices hold no members, so a note carries its author's name.
    if (!before) draft.authorName = transaction.actor.member.displayName;
  },
};

export const followUpCommands = { "followUps.save": saveCommand(rules), "followUps.delete": deleteCommand(rules) };
