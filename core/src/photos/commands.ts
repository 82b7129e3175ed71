import { requireListed } from "../beneficiaries/person";
import { defineCommand } from "../commands/command";
import type { Transaction } from "../commands/transaction";
import { idSchema } from "../records/field";
import { type } from "../records/schema";

/** The longer side of a stored photo, in pixels: enough to know a face, and small on a weak signal. */
export const PHOTO_SIZE = 480;

export interface PhotoInput {
  id: string;
  /** Base64, or null to remove the photo. */
  jpeg: string | null;
}

export const photoInput = type({ id: idSchema, jpeg: "string | null" });

/** The command's id makes each photo's path new, which tells devices to fetch it again. */
export function photoPathFor({ occasion }: Transaction, personId: string): string {
  return `beneficiaries/${personId}/photo?v=${occasion.commandId}`;
}

/** A write of its own, so that a photo which fails never holds up the person's record. */
const setPhoto = defineCommand<PhotoInput>({
  input: photoInput,
  permission: "beneficiaries.update",
  async effect(transaction, { id, jpeg }) {
    const person = await transaction.target("beneficiaries", id);
    requireListed(person);
    await transaction.tables.storePhoto(id, jpeg);
    const photoPath = jpeg === null ? null : photoPathFor(transaction, id);
    await transaction.update("beneficiaries", person, { photoPath });
  },
});

export const photoCommands = { "beneficiaries.setPhoto": setPhoto };
