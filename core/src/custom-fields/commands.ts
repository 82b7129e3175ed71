import type { Transaction } from "../commands/transaction";
import { Problem } from "../problems/problem";
import type { Row } from "../records/entities";
import { EVERYTHING, is, not } from "../records/filter";
import { deleteCommand, saveCommand } from "../records/record-commands";
import type { RecordRules } from "../records/rules";
import { changedFields } from "../records/rules";
import { foldForSearch } from "../records/search";
import { customValuesOf, storeCustomValues } from "./values";

/** Every field is a line on each person's form. */
const MAX_FIELDS = 50;

async function peopleWith(transaction: Transaction, fieldId: string): Promise<Row<"beneficiaries">[]> {
  return (await transaction.find("beneficiaries", EVERYTHING)).filter((person) => fieldId in customValuesOf(person));
}

const rules: RecordRules<"customFields"> = {
  collection: "customFields",
  async check(edit) {
    const { transaction, id, before, draft, errors } = edit;
    const others = await transaction.find("customFields", not(is("id", id)));
    if (!before && others.length >= MAX_FIELDS) errors.add("label", "too-many", { max: MAX_FIELDS });
    if (others.some(({ label }) => foldForSearch(label) === foldForSearch(draft.label ?? "")))
      errors.add("label", "label-taken");
    if (draft.type !== "choice") draft.choices = [];
    else if (draft.choices && draft.choices.length < 2) errors.add("choices", "too-few-choices");
    if (changedFields(edit, "type").length > 0 && (await peopleWith(transaction, id)).length > 0)
      errors.add("type", "has-history");
    draft.createdAt ??= transaction.timestamp;
  },
  async afterSave(transaction, { id }, edit) {
    if (changedFields(edit, "isPrivate").length === 0) return;
    const definitions = await transaction.find("customFields", EVERYTHING);
    const moved = (await peopleWith(transaction, id)).map((before) => ({
      before,
      after: { ...before, ...storeCustomValues(customValuesOf(before), definitions) },
    }));
    // No value changes, so the field's own audit entry tells it all.
    await transaction.tables.apply("beneficiaries", moved);
  },
  async beforeDelete(transaction, { id }) {
    if ((await peopleWith(transaction, id)).length > 0) throw new Problem("in-use");
  },
};

export const customFieldCommands = {
  "customFields.save": saveCommand(rules),
  "customFields.delete": deleteCommand(rules),
};
