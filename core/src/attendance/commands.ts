import { sortBy } from "es-toolkit/array";
import { defineCommand } from "../commands/command";
import type { Change } from "../commands/tables";
import type { Transaction } from "../commands/transaction";
import { Problem } from "../problems/problem";
import { MARK_STATUSES, type MarkStatus } from "../records/choices";
import { joinedId, type Row } from "../records/entities";
import { idSchema, plainText } from "../records/field";
import { is } from "../records/filter";
import { type } from "../records/schema";
import { countMarks, startsAt, statusByMarks } from "../sessions/session";
import { admitPeople } from "./admit-people";
import { isEditWindowOpen, sheetLock } from "./edit-window";
import { differs, type Mark, type MarkInput, noteAfter, outranks } from "./merge-mark";

const MAX_MARKS_PER_SHEET = 5000;

export interface SheetInput {
  sessionId: string;
  records: MarkInput[];
}

type MarkValues = { status: MarkStatus; note: string | null } | null;

/** One audit entry holds a whole sheet, by person. `lost` is a write that a later one had outranked. */
export type SheetAudit = Record<string, { before: MarkValues; after: MarkValues; lost?: true | undefined }>;

// Other keys pass, so that the rows of a sheet that was read can be sent back as they are.
export const markList = type({
  beneficiaryId: idSchema,
  status: type.enumerated(...MARK_STATUSES, null),
  "note?": plainText.atMostLength(500).or("null"),
  "byDefault?": "boolean",
  "walkIn?": "boolean",
})
  .array()
  .atMostLength(MAX_MARKS_PER_SHEET);

/** Whether the sheet arrives after its window, having been made inside it or approved. */
function checkTiming({ actor, occasion }: Transaction, session: Row<"sessions">): { syncedLate: boolean } {
  const lockAt = (instant: number) => sheetLock(session, actor.member, instant, actor.organization.timeZone);
  const lock = lockAt(actor.now);
  if (!lock)
    return {
      syncedLate:
        occasion.origin === "approval" && !isEditWindowOpen(session.date, actor.now, actor.organization.timeZone),
    };
  if (lock === "edit-window-closed" && !lockAt(occasion.madeAt)) return { syncedLate: true };
  throw new Problem(lock);
}

/** When each person's mark was last removed. A direct write is the newest of all, and need not know. */
async function removalTimes({ tables, occasion }: Transaction, sessionId: string): Promise<Map<string, string>> {
  const removed =
    occasion.origin === "direct" ? [] : await tables.findRemoved("attendance", is("sessionId", sessionId));
  return new Map(sortBy(removed, ["madeAt"]).map(({ beneficiaryId, madeAt }) => [beneficiaryId, madeAt]));
}

export async function saveSheet(
  transaction: Transaction,
  { sessionId, records: sent }: SheetInput,
  justRegistered: string[] = [],
): Promise<void> {
  const session = await transaction.target("sessions", sessionId);
  const { syncedLate } = checkTiming(transaction, session);
  const stored = await transaction.find("attendance", is("sessionId", sessionId));
  const marks = new Map(stored.map((mark) => [mark.beneficiaryId, mark]));
  const { records, newcomers } = await admitPeople(transaction, session, sent, [...marks.keys(), ...justRegistered]);

  const removedAt = await removalTimes(transaction, sessionId);
  const onlyAdds = syncedLate && transaction.occasion.origin !== "approval";

  const { timestamp: recordedAt, userId: recordedBy } = transaction;
  const start = startsAt(session);
  const markOf = ({ beneficiaryId, byDefault = false }: MarkInput, status: MarkStatus, note: string | null): Mark => ({
    id: joinedId(sessionId, beneficiaryId),
    version: 0,
    sessionId,
    beneficiaryId,
    startsAt: start,
    status,
    note,
    byDefault,
    syncedLate,
    recordedBy,
    recordedAt,
  });
  const changes: Change<"attendance">[] = [];
  const audit: SheetAudit = {};
  for (const record of records) {
    const { beneficiaryId, status } = record;
    const before = marks.get(beneficiaryId);
    const values = status && { status, note: noteAfter(record, before) };
    const wins = outranks(record, recordedAt, before, removedAt.get(beneficiaryId));
    if (differs(record, before)) {
      if (wins && before && onlyAdds) throw new Problem("edit-window-closed");
      const was = before ? { status: before.status, note: before.note } : null;
      audit[beneficiaryId] = { before: was, after: values, lost: wins ? undefined : true };
    }
    // An unchanged mark is written too: its newer time must outrank an older write still on its way.
    if (!wins || !(before || values || removedAt.has(beneficiaryId))) continue;
    if (values) {
      const after = markOf(record, values.status, values.note);
      changes.push({ before, after });
      marks.set(beneficiaryId, after);
    } else {
      // A removal needs only the key, and one that is repeated has no stored mark to give it.
      changes.push({ before: before ?? markOf(record, "absent", null), after: undefined });
      marks.delete(beneficiaryId);
    }
  }

  const { tables } = transaction;
  if (Object.keys(audit).length > 0) {
    const action = stored.length > 0 ? "update" : "create";
    await tables.audit([{ entity: "attendance", entityId: sessionId, action, changes: audit }]);
  }
  if (changes.length === 0) return;
  await tables.apply("attendance", changes);
  const counts = countMarks([...marks.values()].map((mark) => mark.status));
  await tables.apply("sessions", [
    { before: session, after: { ...session, ...counts, status: statusByMarks(counts) } },
  ]);
  // A mark brings a person into the scope of all who see the session; a new version sends them there.
  await tables.apply(
    "beneficiaries",
    newcomers.map((person) => ({ before: person, after: person })),
  );
}

export const attendanceCommands = {
  "attendance.save": defineCommand<SheetInput>({
    input: type({ sessionId: idSchema, records: markList }),
    permission: "attendance.take",
    effect: saveSheet,
  }),
};
