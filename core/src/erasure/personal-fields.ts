import { referencesTo } from "../records/delete-record";
import { type EntityName, fieldsOf } from "../records/entities";

/** The entities whose rows are each about one beneficiary. */
export const ABOUT_PEOPLE: EntityName[] = [
  "beneficiaries",
  ...referencesTo("beneficiaries").map(({ entity }) => entity),
];

export function personalFields(entity: EntityName): string[] {
  return Object.entries(fieldsOf(entity))
    .filter(([, { classification }]) => classification !== "structure" && classification !== "internal")
    .map(([name]) => name);
}
