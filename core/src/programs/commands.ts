import { all, atLeast, atMost, is, not, related } from "../records/filter";
import { deleteCommand, saveCommand } from "../records/record-commands";
import { changedFields, checkPeriod, type RecordRules } from "../records/rules";

const rules: RecordRules<"programs"> = {
  collection: "programs",
  async check(edit) {
    const { transaction, id, draft, errors } = edit;
    checkPeriod(draft, errors);
    const ofProgram = is("programId", id);
    if (changedFields(edit, "projectId").length > 0 && (await transaction.exists("activities", ofProgram))) {
      errors.add("projectId", "has-history");
    }
    for (const field of changedFields(edit, "startDate", "endDate")) {
      const limit = draft[field];
      if (!limit) continue;
      const outside = not(field === "startDate" ? atLeast("date", limit) : atMost("date", limit));
      const stranded = all(related("activityId", "activities", "id", ofProgram), outside);
      if (await transaction.exists("sessions", stranded)) errors.add(field, "sessions-outside");
    }
  },
};

export const programCommands = { "programs.save": saveCommand(rules), "programs.delete": deleteCommand(rules) };
