import { ENTITIES } from "../records/entities";
import { EVERYTHING } from "../records/filter";
import { deleteCommand, saveCommand } from "../records/record-commands";
import { changedFields, checkPeriod, type RecordRules } from "../records/rules";
import { setCenterLinks } from "./center-links";

const OWN_FIELDS = Object.keys(ENTITIES.projects) as (keyof typeof ENTITIES.projects)[];

const rules: RecordRules<"projects"> = {
  collection: "projects",
  async check(edit) {
    const { transaction, id, draft, errors } = edit;
    if (changedFields(edit, ...OWN_FIELDS).length > 0) {
      transaction.require("projects.update");
    }
    checkPeriod(draft, errors);
    const code = draft.code?.toLowerCase();
    const projects = await transaction.find("projects", EVERYTHING);
    if (projects.some((other) => other.id !== id && other.code.toLowerCase() === code))
      errors.add("code", "code-taken");
  },
  async afterSave(transaction, project, { links }) {
    if (links.centerIds) await setCenterLinks(transaction, "projectId", project.id, links.centerIds);
  },
};

export const projectCommands = {
  "projects.save": saveCommand(rules, "projects.link"),
  "projects.delete": deleteCommand(rules),
};
