import { isEqual } from "es-toolkit/predicate";
import { withdrawConsent } from "../beneficiaries/consent";
import { defineCommand } from "../commands/command";
import type { Transaction } from "../commands/transaction";
import { type EntityName, fieldsOf, type Row } from "../records/entities";
import { any, is, isIn } from "../records/filter";
import { byId } from "../records/record-commands";
import { personalFields } from "./personal-fields";

function blanked<E extends EntityName>(entity: E, before: Row<E>): { before: Row<E>; after: Row<E> } {
  const blanks = personalFields(entity).map((name) => {
    const { blank = "" } = fieldsOf(entity)[name] ?? {};
    return [name, blank];
  });
  return { before, after: { ...before, ...Object.fromEntries(blanks) } };
}

async function blankMarks(transaction: Transaction, personId: string): Promise<void> {
  const marks = await transaction.find("attendance", is("beneficiaryId", personId));
  const changes = marks
    .map((mark) => blanked("attendance", mark))
    .filter(({ before, after }) => !isEqual(before, after));
  await transaction.tables.apply("attendance", changes);
  // Marks travel with their session, so it takes a new version of that to replace them on devices.
  const sessionIds = changes.map(({ before }) => before.sessionId);
  for (const session of await transaction.find("sessions", isIn("id", sessionIds)))
    await transaction.tables.apply("sessions", [{ before: session, after: session }]);
}

/** Empties the rows of a person and of the duplicates merged into them. The server then clears its own tables. */
export const erasePerson = defineCommand<{ id: string }>({
  input: byId,
  permission: "beneficiaries.erase",
  serverOnly: true,
  async effect(transaction, { id }) {
    await withdrawConsent(transaction, { id });
    for (const person of await transaction.find("beneficiaries", any(is("id", id), is("mergedInto", id)))) {
      const { after } = blanked("beneficiaries", person);
      const birthDate = person.birthDate?.slice(0, 4) ?? null;
      await transaction.update("beneficiaries", person, {
        ...after,
        birthDate,
        centerId: null,
        consent: false,
        withdrawn: true,
        erased: true,
      });
    }
    const theirs = is("beneficiaryId", id);
    for (const before of await transaction.find("followUps", theirs)) await transaction.write("followUps", { before });
    for (const enrollment of await transaction.find("enrollments", theirs))
      await transaction.write("enrollments", blanked("enrollments", enrollment));
    await blankMarks(transaction, id);
  },
});
