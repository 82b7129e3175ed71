import { can } from "../access/permissions";
import { addDays, type Day, dayAt } from "../calendar/days";
import type { Role } from "../records/choices";
import type { Visible } from "../records/entities";

const EDIT_WINDOW_DAYS = 7;

/** The window closes at the end of the seventh day after the session, in the organization's zone. */
export function isEditWindowOpen(sessionDate: Day, instant: number, timeZone: string): boolean {
  return dayAt(instant, timeZone) <= addDays(sessionDate, EDIT_WINDOW_DAYS);
}

export type SheetLock = "forbidden" | "session-cancelled" | "session-in-future" | "edit-window-closed";

/** Why a member cannot take attendance for a session at `instant`, if they cannot. */
export function sheetLock(
  session: Pick<Visible<"sessions">, "date" | "status">,
  member: { role: Role },
  instant: number,
  timeZone: string,
): SheetLock | undefined {
  if (session.status === "cancelled") return "session-cancelled";
  if (!can(member, "attendance.take")) return "forbidden";
  if (session.date > dayAt(instant, timeZone)) return "session-in-future";
  if (can(member, "attendance.editLate") || isEditWindowOpen(session.date, instant, timeZone)) return undefined;
  return "edit-window-closed";
}
