import { pick } from "es-toolkit/object";
import type { Period } from "../calendar/days";
import { spans } from "../calendar/days";
import { closuresAt, underClosures } from "../closures/closures";
import type { Command } from "../commands/command";
import { defineCommand } from "../commands/command";
import type { Transaction } from "../commands/transaction";
import { invalid } from "../problems/problem";
import type { Row } from "../records/entities";
import { ENTITIES } from "../records/entities";
import { all, atLeast, is } from "../records/filter";
import { parseChanges, parseFields } from "../records/parse-fields";
import type { FormInput } from "../records/record-commands";
import { byId, formInput } from "../records/record-commands";
import { dateFollowing, planSeries, SERIES_FORM } from "./series";
import { countMarks, hasMarks } from "./session";

type Session = Row<"sessions">;

export const FOLLOWING_FORM = pick(ENTITIES.sessions, ["date", "startTime", "endTime", "location"]);

async function calendarOf(
  transaction: Transaction,
  activityId: string,
  centerId: string,
): Promise<{ program: Period | undefined; closures: Row<"closures">[] }> {
  const activity = await transaction.get("activities", activityId);
  return {
    program: await transaction.get("programs", activity?.programId),
    closures: await transaction.find("closures", closuresAt(centerId)),
  };
}

/** Its sessions are ordinary ones, which only share an id. */
const createSeries = defineCommand<FormInput>({
  input: formInput,
  permission: "sessions.create",
  async effect(transaction, { id: activityId, values }) {
    const { projectId, centerId, groupId } = await transaction.target("activities", activityId);
    const form = parseFields(SERIES_FORM, values);
    if (form.endTime <= form.startTime) throw invalid("endTime", "end-time-not-after-start");
    const { program, closures } = await calendarOf(transaction, activityId, centerId);
    const shared = {
      ...{ version: 0, activityId, projectId, centerId, groupId, seriesId: transaction.idFor("series") },
      ...{ status: "scheduled" as const, closureId: null, substituteStaffId: null, ...countMarks([]) },
      ...pick(form, ["startTime", "endTime", "location"]),
    };
    const { dates } = planSeries(form, program, closures);
    await transaction.writeAll(
      "sessions",
      dates.map((date) => ({ after: { ...shared, id: transaction.idFor(date), date } })),
    );
  },
});

/** The session and the later ones of its series, less those that were held. */
async function followingOf(transaction: Transaction, first: Session): Promise<Session[]> {
  const inSeries = first.seriesId
    ? all(is("seriesId", first.seriesId), atLeast("date", first.date))
    : is("id", first.id);
  const sessions = await transaction.find(
    "sessions",
    transaction.writable("sessions", all(is("activityId", first.activityId), inSeries)),
  );
  return sessions.filter((session) => !hasMarks(session));
}

const changeFollowing = defineCommand<FormInput>({
  input: formInput,
  permission: "sessions.update",
  async effect(transaction, { id, values }) {
    const first = await transaction.target("sessions", id);
    const { date = first.date, ...changed } = parseChanges(FOLLOWING_FORM, values);
    const { program, closures } = await calendarOf(transaction, first.activityId, first.centerId);
    const changes = (await followingOf(transaction, first)).map((before) => {
      const edited = { ...before, ...changed, date: dateFollowing(first.date, date, before.date) };
      const after = edited.date === before.date ? edited : underClosures(edited, closures);
      if (after.endTime <= after.startTime) throw invalid("endTime", "end-time-not-after-start");
      if (program && !spans(program, after.date)) throw invalid("date", "series-outside-program");
      return { before, after };
    });
    await transaction.writeAll("sessions", changes);
  },
});

/** Cancelling takes a session over from its closure. Restoring leaves closed days cancelled. */
function setFollowingCancelled(cancelled: boolean): Command<{ id: string }> {
  return defineCommand<{ id: string }>({
    input: byId,
    permission: "sessions.update",
    async effect(transaction, { id }) {
      const first = await transaction.target("sessions", id);
      const closures = cancelled ? [] : await transaction.find("closures", closuresAt(first.centerId));
      const changes = (await followingOf(transaction, first)).map((before) => {
        const after: Session = { ...before, status: cancelled ? "cancelled" : "scheduled", closureId: null };
        return { before, after: before.status === "cancelled" ? underClosures(after, closures) : after };
      });
      await transaction.writeAll("sessions", changes);
    },
  });
}

/** For a series that was a mistake: cancelled sessions would count as such in reports. */
const deleteFollowing = defineCommand<{ id: string }>({
  input: byId,
  permission: "sessions.delete",
  async effect(transaction, { id }) {
    const sessions = await followingOf(transaction, await transaction.target("sessions", id));
    await transaction.writeAll(
      "sessions",
      sessions.map((before) => ({ before })),
    );
  },
});

export const seriesCommands = {
  "activities.addSeries": createSeries,
  "sessions.changeFollowing": changeFollowing,
  "sessions.cancelFollowing": setFollowingCancelled(true),
  "sessions.restoreFollowing": setFollowingCancelled(false),
  "sessions.deleteFollowing": deleteFollowing,
};
