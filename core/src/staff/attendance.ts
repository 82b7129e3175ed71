import { defineCommand } from "../commands/command";
import type { Transaction } from "../commands/transaction";
import { FieldErrors, Problem } from "../problems/problem";
import { ENTITIES, joinedId, type Row } from "../records/entities";
import { daySchema, idSchema } from "../records/field";
import { all, is } from "../records/filter";
import { fillOmitted, parseGiven } from "../records/parse-fields";
import { type } from "../records/schema";

const { staffId, status, checkIn, checkOut } = ENTITIES.staffAttendance;

export const STAFF_MARK = { staffId, status, checkIn, checkOut };

export type StaffMark = Pick<Row<"staffAttendance">, "staffId"> &
  Partial<Pick<Row<"staffAttendance">, "status" | "checkIn" | "checkOut">>;

export interface StaffSheetInput {
  centerId: string;
  date: string;
  records: object[];
}

async function saveStaffSheet(transaction: Transaction, { centerId, date, records }: StaffSheetInput): Promise<void> {
  if (!(await transaction.exists("centers", transaction.readable("centers", is("id", centerId)))))
    throw new Problem("not-found");
  const working = new Set(
    (await transaction.find("staffCenters", is("centerId", centerId))).map((link) => link.staffId),
  );
  const stored = await transaction.find("staffAttendance", all(is("centerId", centerId), is("date", date)));
  const errors = new FieldErrors();
  if (date > transaction.actor.today) errors.add("date", "in-future");

  const seen = new Set<unknown>();
  const changes = records.map((record, index) => {
    const rowErrors = errors.within(`records.${index}`);
    const given = parseGiven(STAFF_MARK, record, rowErrors);
    const before = stored.find((row) => row.staffId === given.staffId);
    const mark = fillOmitted(STAFF_MARK, { ...before, ...given }, rowErrors);
    if (seen.has(mark.staffId)) rowErrors.add("staffId", "listed-twice");
    seen.add(mark.staffId);
    // Someone who was moved away while this was queued did work here on that day.
    const accepted = before || working.has(String(mark.staffId));
    if (!accepted && transaction.occasion.origin === "direct") rowErrors.add("staffId", "unknown-reference");
    if (mark.status !== "present") Object.assign(mark, { checkIn: null, checkOut: null });
    if (mark.checkIn && mark.checkOut && mark.checkOut <= mark.checkIn)
      rowErrors.add("checkOut", "check-out-not-after-check-in");
    const after = {
      version: 0,
      ...mark,
      id: joinedId(date, String(mark.staffId), centerId),
      date,
      centerId,
    } as Row<"staffAttendance">;
    return { before, after, accepted };
  });
  errors.throwIfAny();

  for (const { before, after, accepted } of changes) {
    if (!accepted && !(await transaction.exists("staff", transaction.readable("staff", is("id", after.staffId))))) {
      transaction.notice = new Problem("marks-left-out");
      continue;
    }
    await transaction.write("staffAttendance", { before, after });
    await transaction.requireWritable("staffAttendance", after.id);
  }
}

export const staffAttendanceCommands = {
  "staffAttendance.save": defineCommand<StaffSheetInput>({
    input: type({ centerId: idSchema, date: daySchema, records: type("object[] <= 1000") }),
    permission: "staffAttendance.browse",
    effect: saveStaffSheet,
  }),
};
