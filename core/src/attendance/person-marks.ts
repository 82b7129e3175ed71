import { keyBy, sortBy } from "es-toolkit/array";
import { MARK_STATUSES } from "../records/choices";
import type { Visible } from "../records/entities";
import { type } from "../records/schema";
import type { OnlineApi } from "../sync/online-api";

/** One of a person's marks in a session that counts. */
export const personMark = type({
  sessionId: "string",
  activityId: "string",
  startsAt: "string",
  status: type.enumerated(...MARK_STATUSES),
});
export const personMarks = type({ items: personMark.array() });

export type PersonMark = typeof personMark.infer;

/** Oldest first, without the marks of sessions that were cancelled. */
export function toPersonMarks(marks: Visible<"attendance">[], sessions: Visible<"sessions">[]): PersonMark[] {
  const held = keyBy(
    sessions.filter(({ status }) => status === "held"),
    ({ id }) => id,
  );
  return sortBy(marks, ["startsAt"]).flatMap(({ sessionId, startsAt, status }) => {
    const activityId = held[sessionId]?.activityId;
    return activityId ? { sessionId, activityId, startsAt, status } : [];
  });
}

export async function fetchPersonMarks(online: OnlineApi, id: string): Promise<{ id: string; items: PersonMark[] }> {
  return {
    id,
    ...(await online.call<{ items: PersonMark[] }>({ path: `/beneficiaries/${id}/attendance`, frame: personMarks })),
  };
}
