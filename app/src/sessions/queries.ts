import { rollFilter, type SheetLine, sheetLines } from "@rollbook/core/attendance/sheet";
import { addDays, type Day, earlierOf } from "@rollbook/core/calendar/days";
import type { Visible } from "@rollbook/core/records/entities";
import { all, atLeast, is, isIn, not, type Where } from "@rollbook/core/records/filter";
import { startsAt } from "@rollbook/core/sessions/session";
import type { DataStore } from "@rollbook/core/store/data-store";
import { sortBy } from "es-toolkit/array";

export type Session = Visible<"sessions">;

export function inOrder(store: DataStore, filter: Where<"sessions">): Session[] {
  return sortBy(store.list("sessions", filter), [startsAt, "id"]);
}

export function sessionsOn(store: DataStore, date: Day): Session[] {
  return inOrder(store, is("date", date));
}

export function nextSessionDay(store: DataStore, after: Day): Day | undefined {
  const later = store.list("sessions", all(atLeast("date", addDays(after, 1)), not(is("status", "cancelled"))));
  return later.length > 0 ? later.map(({ date }) => date).reduce(earlierOf) : undefined;
}

export function sessionsFrom(store: DataStore, by: "groupId" | "activityId", id: string, from: Day): Session[] {
  return inOrder(store, all(is(by, id), atLeast("date", from)));
}

/** `addedIds` are people whom the user has put on the sheet without saving yet. */
export function linesOf(store: DataStore, session: Session, addedIds: string[] = []): SheetLine[] {
  const marks = store.list("attendance", is("sessionId", session.id));
  const personIds = [...store.list("enrollments", rollFilter(session)), ...marks].map((row) => row.beneficiaryId);
  return sheetLines(store.list("beneficiaries", isIn("id", [...personIds, ...addedIds])), marks);
}
