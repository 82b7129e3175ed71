import { compact, union } from "es-toolkit/array";
import { pick, pickBy } from "es-toolkit/object";
import { requireListed } from "../beneficiaries/person";
import { defineCommand } from "../commands/command";
import type { Transaction } from "../commands/transaction";
import { customValuesOf, storeCustomValues } from "../custom-fields/values";
import { photoPathFor } from "../photos/commands";
import { invalid } from "../problems/problem";
import type { Row } from "../records/entities";
import type { Kind } from "../records/field";
import { reference } from "../records/field";
import { EVERYTHING, is } from "../records/filter";
import { parseFields } from "../records/parse-fields";
import type { FormInput } from "../records/record-commands";
import { formInput } from "../records/record-commands";
import { type } from "../records/schema";
import { mergeEnrollments, mergeMarks } from "./merge-attendance";

type Person = Row<"beneficiaries">;

/** The fields of which a merge keeps one record's value. */
export const MERGED_FIELDS = [
  "firstName",
  "lastName",
  "birthDate",
  "gender",
  "externalId",
  "centerId",
  "phone",
  "guardianName",
  "guardianPhone",
  "notes",
  "photoPath",
] as const;

const fieldNames: Kind<string[]> = {
  schema: type("string <= 40").array().atMostLength(100),
  error: "not-text",
  initial: [],
};
export const OTHER_FORM = { otherId: reference("beneficiaries") };
/** `take` names the fields, or the ids of custom fields, whose value is to be the other record's. */
export const MERGE_FORM = { ...OTHER_FORM, take: fieldNames };

export function isBlank(value: unknown): boolean {
  return value == null || value === "" || value === "unstated";
}

function preferring<Values extends object>(kept: Values, other: Values, take: string[]): Values {
  const wins = (field: string): boolean => take.includes(field) || isBlank((kept as Record<string, unknown>)[field]);
  return { ...kept, ...pickBy(other as Record<string, unknown>, (value, field) => wins(field) && !isBlank(value)) };
}

async function pairOf(transaction: Transaction, id: string, otherId: string): Promise<[Person, Person]> {
  const [kept, other] = [
    await transaction.target("beneficiaries", id),
    await transaction.get("beneficiaries", otherId),
  ];
  if (!other || other.id === id) throw invalid("otherId", "unknown-reference");
  for (const person of [kept, other]) requireListed(person);
  return [kept, other];
}

/** The other record stays behind as a pointer, which is how its code and writes that are still queued find the person. */
const merge = defineCommand<FormInput>({
  input: formInput,
  permission: "beneficiaries.merge",
  serverOnly: true,
  async effect(transaction, { id, values }) {
    const { otherId, take } = parseFields(MERGE_FORM, values);
    const [kept, other] = await pairOf(transaction, id, otherId);
    await mergeEnrollments(transaction, id, otherId);
    await mergeMarks(transaction, id, otherId);
    for (const followUp of await transaction.find("followUps", is("beneficiaryId", otherId)))
      await transaction.update("followUps", followUp, { beneficiaryId: id });

    const fields = preferring(pick(kept, MERGED_FIELDS), pick(other, MERGED_FIELDS), take);
    if (fields.photoPath !== kept.photoPath) {
      await transaction.tables.storePhoto(id, (await transaction.tables.findPhoto(otherId)) ?? null);
      fields.photoPath = photoPathFor(transaction, id);
    }
    const custom = storeCustomValues(
      preferring(customValuesOf(kept), customValuesOf(other), take),
      await transaction.find("customFields", EVERYTHING),
    );
    const formerCodes = compact([...kept.formerCodes, other.code, ...other.formerCodes]);
    await transaction.update("beneficiaries", kept, {
      ...fields,
      ...custom,
      formerCodes,
      distinctFrom: union(kept.distinctFrom, other.distinctFrom),
      updatedAt: transaction.timestamp,
    });

    await transaction.tables.storePhoto(otherId, null);
    for (const pointer of await transaction.find("beneficiaries", is("mergedInto", otherId)))
      await transaction.update("beneficiaries", pointer, { mergedInto: id });
    const emptied = {
      phone: null,
      guardianName: null,
      guardianPhone: null,
      notes: null,
      photoPath: null,
      centerId: null,
      custom: {},
      privateCustom: {},
    };
    // Of two reference numbers, the one that was not kept stays on the pointer for the next import to find.
    const externalId = fields.externalId === other.externalId ? kept.externalId : other.externalId;
    await transaction.update("beneficiaries", other, {
      ...emptied,
      externalId: externalId === fields.externalId ? null : externalId,
      deleted: true,
      mergedInto: id,
    });
  },
});

const markDistinct = defineCommand<FormInput>({
  input: formInput,
  permission: "beneficiaries.merge",
  async effect(transaction, { id, values }) {
    const [person, other] = await pairOf(transaction, id, parseFields(OTHER_FORM, values).otherId);
    await transaction.update("beneficiaries", person, { distinctFrom: union(person.distinctFrom, [other.id]) });
  },
});

export const mergeCommands = { "beneficiaries.merge": merge, "beneficiaries.markDistinct": markDistinct };
