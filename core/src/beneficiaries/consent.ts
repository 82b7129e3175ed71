import { defineCommand } from "../commands/command";
import { endFromToday } from "../enrollments/commands";
import { currentOn } from "../enrollments/periods";
import { all, is } from "../records/filter";
import { byId } from "../records/record-commands";

/** Ends the person's enrollments everywhere, also beyond the author's scope: consent was given to the organization. */
const withdraw = defineCommand<{ id: string }>({
  input: byId,
  permission: "beneficiaries.update",
  async effect(transaction, { id }) {
    const person = await transaction.target("beneficiaries", id);
    const current = all(is("beneficiaryId", id), currentOn(transaction.day));
    for (const enrollment of await transaction.find("enrollments", current))
      await endFromToday(transaction, enrollment);
    await transaction.tables.storePhoto(id, null);
    const hidden = { consent: false, withdrawn: true, deleted: true, photoPath: null };
    await transaction.update("beneficiaries", person, { ...hidden, updatedAt: transaction.timestamp });
  },
});

const renew = defineCommand<{ id: string }>({
  input: byId,
  permission: "beneficiaries.delete",
  async effect(transaction, { id }) {
    const person = await transaction.target("beneficiaries", id);
    if (!person.withdrawn) return;
    const { userId: consentBy, timestamp: consentAt } = transaction;
    const listed = { consent: true, withdrawn: false, deleted: false };
    await transaction.update("beneficiaries", person, { ...listed, consentBy, consentAt, updatedAt: consentAt });
  },
});

export const consentCommands = { "beneficiaries.withdrawConsent": withdraw, "beneficiaries.renewConsent": renew };
