import type { Row } from "@rollbook/core/records/entities";
import type { RosterBeneficiary } from "@rollbook/core/rosters/roster";
import { compact, pick } from "es-toolkit";
import { onOneLine } from "./plan";

type Person = Row<"beneficiaries">;

const NAMES = ["firstName", "lastName", "guardianName"] as const;
const TAKEN_AS_READ = ["birthDate", "gender", "externalId", "phone", "guardianPhone", "notes"] as const;
const NAME_ORDERS = [
  ["firstName", "lastName"],
  ["lastName", "firstName"],
] as const;

function haveSameFullName(one: Partial<Person>, other: Partial<Person>): boolean {
  return NAME_ORDERS.some((order) => {
    const written = (person: Partial<Person>): string => compact(order.map((part) => person[part])).join(" ");
    return written(one) === written(other);
  });
}

/**
 * What a row changes in a person. What says less than the record changes nothing: an empty cell, an age or a year
 * beside a birth date, or the reader's guess at where a full name divides.
 */
export function valuesOf(read: RosterBeneficiary, before: Person | undefined, hasNameParts: boolean): Partial<Person> {
  const values: Partial<Person> = pick(read, TAKEN_AS_READ);
  for (const field of NAMES) if (read[field]) values[field] = onOneLine(read[field], before?.[field]);
  if (!before) return values;

  const { birthDate, firstName, lastName } = before;
  if (birthDate && (read.age !== undefined || birthDate.startsWith(read.birthDate ?? ""))) values.birthDate = birthDate;
  if (!hasNameParts && haveSameFullName(values, before)) Object.assign(values, { firstName, lastName });
  // A merged person is found by either of two numbers, and keeps the one that was chosen.
  if (!read.code) values.externalId = before.externalId;
  return values;
}
