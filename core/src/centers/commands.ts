import { Problem } from "../problems/problem";
import { setCenterLinks } from "../projects/center-links";
import { is } from "../records/filter";
import { deleteCommand, saveCommand } from "../records/record-commands";
import { changedFields, type RecordRules } from "../records/rules";

const centerRules: RecordRules<"centers"> = {
  collection: "centers",
  async afterSave(transaction, center, { links }) {
    if (links.projectIds) await setCenterLinks(transaction, "centerId", center.id, links.projectIds);
  },
  async beforeDelete(transaction, center) {
    if (await transaction.exists("groups", is("centerId", center.id))) throw new Problem("center-has-groups");
  },
};

const departmentRules: RecordRules<"departments"> = {
  collection: "departments",
  async check(edit) {
    const moved = changedFields(edit, "centerId").length > 0;
    if (moved && (await edit.transaction.exists("groups", is("departmentId", edit.id)))) {
      edit.errors.add("centerId", "has-history");
    }
  },
};

export const centerCommands = {
  "centers.save": saveCommand(centerRules),
  "centers.delete": deleteCommand(centerRules),
  "departments.save": saveCommand(departmentRules),
  "departments.delete": deleteCommand(departmentRules),
};
