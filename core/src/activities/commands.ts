import { spans } from "../calendar/days";
import { closuresAt, underClosures } from "../closures/closures";
import { checkCenterIsLinked } from "../projects/center-links";
import { is } from "../records/filter";
import { deleteCommand, saveCommand } from "../records/record-commands";
import { changedFields, type RecordRules } from "../records/rules";
import { hasMarks } from "../sessions/session";

const PLACEMENT = ["programId", "centerId", "groupId"] as const;

export const activityRules: RecordRules<"activities"> = {
  collection: "activities",
  async suggest({ transaction, draft, errors }) {
    const group = await transaction.get("groups", draft.groupId);
    if (group && !errors.has("centerId")) draft.centerId ??= group.centerId;
  },
  async check(edit) {
    const { transaction, id, draft, errors } = edit;
    const program = await transaction.get("programs", draft.programId);
    if (program) draft.projectId = program.projectId;
    const group = await transaction.get("groups", draft.groupId);
    if (group && program && group.projectId !== program.projectId) errors.add("groupId", "other-project");
    if (group && draft.centerId && group.centerId !== draft.centerId) errors.add("groupId", "other-center");
    if (!errors.has("groupId")) await checkCenterIsLinked(transaction, draft, errors);

    const moved = changedFields(edit, ...PLACEMENT);
    const sessions = moved.length > 0 ? await transaction.find("sessions", is("activityId", id)) : [];
    if (sessions.some(hasMarks)) for (const field of moved) errors.add(field, "has-history");
    if (program && sessions.some(({ date }) => !spans(program, date))) errors.add("programId", "sessions-outside");
  },
  async afterSave(transaction, { id, projectId, centerId, groupId }, edit) {
    if (changedFields(edit, ...PLACEMENT).length === 0) return;
    const closures = await transaction.find("closures", closuresAt(centerId));
    const changes = (await transaction.find("sessions", is("activityId", id))).map((before) => {
      const moved = { ...before, projectId, centerId, groupId };
      return { before, after: before.centerId === centerId ? moved : underClosures(moved, closures) };
    });
    await transaction.writeAll("sessions", changes);
  },
};

export const activityCommands = {
  "activities.save": saveCommand(activityRules),
  "activities.delete": deleteCommand(activityRules),
};
