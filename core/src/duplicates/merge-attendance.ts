import { compact, keyBy, sortBy, uniq } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import type { SheetAudit } from "../attendance/commands";
import type { Mark } from "../attendance/merge-mark";
import { mergeRank } from "../attendance/merge-mark";
import { laterOf, spans } from "../calendar/days";
import type { Transaction } from "../commands/transaction";
import type { Row } from "../records/entities";
import { joinedId } from "../records/entities";
import { is, isIn } from "../records/filter";
import { countMarks } from "../sessions/session";

type Enrollment = Row<"enrollments">;

function betterOf(one: Mark, other: Mark): Mark {
  const [best = one] = sortBy([one, other], [mergeRank]);
  return {
    ...best,
    recordedAt: laterOf(one.recordedAt, other.recordedAt),
    note:
      uniq(compact([one.note, other.note]))
        .join(" / ")
        .slice(0, 500) || null,
  };
}

/** Keeps one mark per session. */
export async function mergeMarks(transaction: Transaction, keptId: string, otherId: string): Promise<void> {
  const { tables } = transaction;
  const own = keyBy(await transaction.find("attendance", is("beneficiaryId", keptId)), (mark) => mark.sessionId);
  for (const mark of await transaction.find("attendance", is("beneficiaryId", otherId))) {
    const { sessionId } = mark;
    const before = own[sessionId];
    const after = {
      ...(before ? betterOf(before, mark) : mark),
      id: joinedId(sessionId, keptId),
      beneficiaryId: keptId,
    };
    await tables.apply("attendance", [{ before: mark }, { before, after }]);
    const session = await transaction.target("sessions", sessionId);
    const counts = countMarks(
      (await transaction.find("attendance", is("sessionId", sessionId))).map(({ status }) => status),
    );
    await tables.apply("sessions", [{ before: session, after: { ...session, ...counts } }]);
    const values = (of: Mark | undefined) => (of ? pick(of, ["status", "note"]) : null);
    const changes: SheetAudit = {
      [otherId]: { before: values(mark), after: null },
      [keptId]: { before: values(before), after: values(after) },
    };
    await tables.audit([{ entity: "attendance", entityId: sessionId, action: "update", changes }]);
  }
}

/** Periods in one group that overlap become one. */
export async function mergeEnrollments(transaction: Transaction, keptId: string, otherId: string): Promise<void> {
  const both = sortBy(await transaction.find("enrollments", isIn("beneficiaryId", [keptId, otherId])), [
    "groupId",
    "startDate",
    "id",
  ]);
  const changes: { before: Enrollment; after?: Enrollment }[] = [];
  let open: Enrollment | undefined;
  for (const before of both) {
    if (open?.groupId === before.groupId && spans(open, before.startDate)) {
      if (open.endDate && (!before.endDate || before.endDate > open.endDate))
        Object.assign(open, pick(before, ["endDate", "endReason"]));
      changes.push({ before });
    } else {
      open = { ...before, beneficiaryId: keptId };
      changes.push({ before, after: open });
    }
  }
  await transaction.writeAll("enrollments", changes);
}
