import type { Day } from "@rollbook/core/calendar/days";
import { all, is, isIn, not } from "@rollbook/core/records/filter";
import { startsAt } from "@rollbook/core/sessions/session";
import type { DataStore } from "@rollbook/core/store/data-store";
import { intersection, sortBy } from "es-toolkit/array";
import type { Session } from "./queries";

type Staffed = Pick<Session, "activityId"> & { substituteStaffId?: string | null | undefined };

/** Who takes a session: its substitute, else its activity's facilitator, else its group's teachers. */
export function teacherIdsOf(store: DataStore, { activityId, substituteStaffId }: Staffed): string[] {
  const activity = store.get("activities", activityId);
  const named = substituteStaffId ?? activity?.facilitatorStaffId;
  if (named) return [named];
  return activity?.groupId ? store.linkedIds("groups", activity.groupId, "teacherStaffIds") : [];
}

export interface Clash {
  session: Session;
  /** The teacher who would be in two places. Without one, it is the group or the activity itself. */
  staffId: string | undefined;
}

export function findClashes(
  store: DataStore,
  planned: Staffed & Pick<Session, "startTime" | "endTime">,
  dates: Day[],
  ignored: (other: Session) => boolean,
): Clash[] {
  const groupId = store.get("activities", planned.activityId)?.groupId;
  const teacherIds = teacherIdsOf(store, planned);
  const overlapping = store
    .list("sessions", all(isIn("date", dates), not(is("status", "cancelled"))))
    .filter((other) => other.startTime < planned.endTime && planned.startTime < other.endTime && !ignored(other));
  return sortBy(overlapping, [startsAt]).flatMap((session) => {
    if (session.activityId === planned.activityId || (groupId && session.groupId === groupId))
      return { session, staffId: undefined };
    const [staffId] = intersection(teacherIdsOf(store, session), teacherIds);
    return staffId ? { session, staffId } : [];
  });
}
