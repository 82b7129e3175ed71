import { spans } from "../calendar/days";
import { type Command, defineCommand } from "../commands/command";
import { Problem } from "../problems/problem";
import { is } from "../records/filter";
import { byId, deleteCommand, saveCommand } from "../records/record-commands";
import { changedFields, type Edit, type RecordRules } from "../records/rules";
import { hasMarks, startsAt, statusByMarks } from "./session";

function checkMoveOfHeld(edit: Edit<"sessions">): void {
  const { transaction, before, draft, errors } = edit;
  if (!before || !hasMarks(before)) return;
  if (changedFields(edit, "activityId").length > 0) errors.add("activityId", "has-history");
  if (changedFields(edit, "date").length === 0) return;
  if (!transaction.can("sessions.changeHeld")) throw new Problem("held-session");
  if (draft.date && draft.date > transaction.actor.today) errors.add("date", "in-future");
}

const rules: RecordRules<"sessions"> = {
  collection: "sessions",
  async check(edit) {
    const { transaction, draft, errors } = edit;
    checkMoveOfHeld(edit);
    if (draft.startTime && draft.endTime && draft.endTime <= draft.startTime) {
      errors.add("endTime", "end-time-not-after-start");
    }
    // A session that is moved off a closed day takes place after all.
    if (draft.closureId && changedFields(edit, "date", "activityId").length > 0)
      Object.assign(draft, { closureId: null, status: "scheduled" });
    const activity = await transaction.get("activities", draft.activityId);
    if (!activity) return;
    Object.assign(draft, { projectId: activity.projectId, centerId: activity.centerId, groupId: activity.groupId });
    const program = await transaction.get("programs", activity.programId);
    if (program && draft.date && !spans(program, draft.date)) errors.add("date", "outside-program");
  },
  async afterSave(transaction, session, edit) {
    if (changedFields(edit, "date", "startTime").length === 0) return;
    const marks = await transaction.find("attendance", is("sessionId", session.id));
    const moved = marks.map((before) => ({ before, after: { ...before, startsAt: startsAt(session) } }));
    await transaction.tables.apply("attendance", moved);
  },
  async beforeDelete(_, session) {
    if (hasMarks(session)) throw new Problem("session-has-marks");
  },
};

/** Marks outlive a cancellation, so undoing it brings them back into the reports. */
function setCancelled(cancelled: boolean): Command<{ id: string }> {
  return defineCommand<{ id: string }>({
    input: byId,
    permission: "sessions.update",
    async effect(transaction, { id }) {
      const session = await transaction.target("sessions", id);
      if (hasMarks(session) && !transaction.can("sessions.changeHeld")) throw new Problem("held-session");
      await transaction.update("sessions", session, {
        status: cancelled ? "cancelled" : statusByMarks(session),
        closureId: null,
      });
    },
  });
}

export const sessionCommands = {
  "sessions.save": saveCommand(rules),
  "sessions.delete": deleteCommand(rules),
  "sessions.cancel": setCancelled(true),
  "sessions.restore": setCancelled(false),
};
