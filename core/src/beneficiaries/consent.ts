import { defineCommand } from "../commands/command";
import type { Transaction } from "../commands/transaction";
import { endFromToday } from "../enrollments/commands";
import { currentOn } from "../enrollments/periods";
import { all, is } from "../records/filter";
import { byId } from "../records/record-commands";
import { requireListed } from "./person";

/** Ends the person's enrollments everywhere, also beyond the author's scope: consent was given to the organization. */
export async function withdrawConsent(transaction: Transaction, { id }: { id: string }): Promise<void> {
  const person = await transaction.target("beneficiaries", id);
  if (person.mergedInto) requireListed(person);
  if (person.withdrawn) return;
  const current = all(is("beneficiaryId", id), currentOn(transaction.day));
  for (const enrollment of await transaction.find("enrollments", current)) await endFromToday(transaction, enrollment);
  await transaction.tables.storePhoto(id, null);
  const hidden = { consent: false, withdrawn: true, deleted: true, photoPath: null };
  await transaction.update("beneficiaries", person, { ...hidden, updatedAt: transaction.timestamp });
}

async function renewConsent(transaction: Transaction, { id }: { id: string }): Promise<void> {
  const person = await transaction.target("beneficiaries", id);
  if (person.erased) requireListed(person);
  if (!person.withdrawn) return;
  const { userId: consentBy, timestamp: consentAt } = transaction;
  const listed = { consent: true, withdrawn: false, deleted: false };
  await transaction.update("beneficiaries", person, { ...listed, consentBy, consentAt, updatedAt: consentAt });
}

export const consentCommands = {
  "beneficiaries.withdrawConsent": defineCommand<{ id: string }>({
    input: byId,
    permission: "beneficiaries.update",
    effect: withdrawConsent,
  }),
  "beneficiaries.renewConsent": defineCommand<{ id: string }>({
    input: byId,
    permission: "beneficiaries.delete",
    effect: renewConsent,
  }),
};
