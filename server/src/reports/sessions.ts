import { all, EVERYTHING, is, isIn } from "@rollbook/core/records/filter";
import { pooled } from "@rollbook/core/reports/attendance";
import type { SessionList } from "@rollbook/core/reports/lists";
import type { ReportQuery } from "@rollbook/core/reports/queries";
import { countMarks } from "@rollbook/core/sessions/session";
import { lookUpNames, naming } from "./names";
import { readPage } from "./page";
import { inState, type Selection, sessionsIn } from "./selection";

/** The sessions behind a figure, the latest first. For one person, each row counts that person's mark alone. */
export async function listSessions(selection: Selection, query: ReportQuery<"sessions">): Promise<SessionList> {
  const { reader, from, to } = selection;
  const { state, beneficiaryId, ungrouped, page } = query;
  const person = beneficiaryId ? naming(await reader.get("beneficiaries", beneficiaryId)) : null;
  const marks = person && (await reader.find("attendance", is("beneficiaryId", beneficiaryId), { relations: "probe" }));
  const filter = all(
    sessionsIn(selection),
    inState(state, reader.actor.today),
    ungrouped ? is("groupId", null) : EVERYTHING,
    marks
      ? isIn(
          "id",
          marks.map(({ sessionId }) => sessionId),
        )
      : EVERYTHING,
  );
  const { total, rows: sessions } = await readPage(reader, "sessions", filter, ["date", "startTime"], page);
  const column = (field: "id" | "activityId" | "groupId" | "centerId"): string[] =>
    sessions.flatMap((session) => session[field] ?? []);
  const activities = await lookUpNames(reader, "activities", column("activityId"));
  const groups = await lookUpNames(reader, "groups", column("groupId"));
  const centers = await lookUpNames(reader, "centers", column("centerId"));
  const rows = sessions.map((session) => {
    const counts = marks ? countMarks([marks.find(({ sessionId }) => sessionId === session.id)?.status]) : session;
    return {
      sessionId: session.id,
      date: session.date,
      startTime: session.startTime,
      activity: activities.get(session.activityId) ?? null,
      group: groups.get(session.groupId ?? "") ?? null,
      center: centers.get(session.centerId) ?? null,
      ...pooled(state === "held" ? [counts] : []),
    };
  });
  return { from, to, total, page, person, rows };
}
