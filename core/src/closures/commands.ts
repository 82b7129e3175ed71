import { daysBetween } from "../calendar/days";
import type { Transaction } from "../commands/transaction";
import type { Row } from "../records/entities";
import type { Where } from "../records/filter";
import { all, EVERYTHING, is, not } from "../records/filter";
import { deleteCommand, saveCommand } from "../records/record-commands";
import type { RecordRules } from "../records/rules";
import { checkPeriod } from "../records/rules";
import { sessionsDuring, underClosures } from "./closures";

/** Anything longer is more likely a slip in the year than a holiday. */
const MAX_DAYS = 366;

async function applyClosures(
  transaction: Transaction,
  affected: Where<"sessions">,
  inForce: Where<"closures">,
): Promise<void> {
  const closures = await transaction.find("closures", inForce);
  const sessions = await transaction.find("sessions", affected);
  await transaction.writeAll(
    "sessions",
    sessions.map((before) => ({ before, after: underClosures(before, closures) })),
  );
}

function closedBy(closure: Row<"closures">): Where<"sessions"> {
  return all(sessionsDuring(closure), is("closureId", closure.id));
}

const rules: RecordRules<"closures"> = {
  collection: "closures",
  async check({ draft, errors }) {
    checkPeriod(draft, errors);
    if (draft.startDate && draft.endDate && daysBetween(draft.startDate, draft.endDate) >= MAX_DAYS)
      errors.add("endDate", "too-many-days", { max: MAX_DAYS });
  },
  async afterSave(transaction, closure, { before }) {
    if (before) await applyClosures(transaction, closedBy(before), EVERYTHING);
    await applyClosures(transaction, all(sessionsDuring(closure), is("status", "scheduled")), is("id", closure.id));
  },
  beforeDelete: (transaction, closure) => applyClosures(transaction, closedBy(closure), not(is("id", closure.id))),
};

export const closureCommands = { "closures.save": saveCommand(rules), "closures.delete": deleteCommand(rules) };
