import { sheetLines } from "@rollbook/core/attendance/sheet";
import type { Day } from "@rollbook/core/calendar/days";
import { spans } from "@rollbook/core/calendar/days";
import { currentOn } from "@rollbook/core/enrollments/periods";
import type { MarkStatus } from "@rollbook/core/records/choices";
import type { Visible } from "@rollbook/core/records/entities";
import { joinedId } from "@rollbook/core/records/entities";
import { all, atLeast, atMost, is, isIn } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { groupBy, keyBy } from "es-toolkit/array";
import type { Session } from "../sessions/queries";
import { inOrder } from "../sessions/queries";

export interface Register {
  sessions: Session[];
  /** A cell is "out" where the person was not on that session's roll. */
  lines: { person: Visible<"beneficiaries">; cells: (MarkStatus | "unmarked" | "out")[] }[];
}

/** A group's month: everyone who was enrolled during it, and on a filled one also anyone who was marked. */
export function registerOf(
  store: DataStore,
  groupId: string,
  { from, to }: { from: Day; to: Day },
  filled: boolean,
): Register {
  const sessions = inOrder(store, all(is("groupId", groupId), atLeast("date", from), atMost("date", to)));
  const heldIds = sessions.filter(({ status }) => filled && status === "held").map(({ id }) => id);
  const marks = keyBy(store.list("attendance", isIn("sessionId", heldIds)), ({ id }) => id);
  const enrollments = groupBy(
    store.list("enrollments", all(is("groupId", groupId), atMost("startDate", to), currentOn(from))),
    (row) => row.beneficiaryId,
  );
  const markedIds = Object.values(marks).map((mark) => mark.beneficiaryId);
  const people = store.list("beneficiaries", isIn("id", [...Object.keys(enrollments), ...markedIds]));
  const lines = sheetLines(people, Object.values(marks)).map(({ person }) => ({
    person,
    cells: sessions.map(({ id, date, status }) => {
      const due = status !== "cancelled" && enrollments[person.id]?.some((enrollment) => spans(enrollment, date));
      return marks[joinedId(id, person.id)]?.status ?? (due ? "unmarked" : "out");
    }),
  }));
  return { sessions, lines };
}
