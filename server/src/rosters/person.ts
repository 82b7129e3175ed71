import { fullName } from "@rollbook/core/beneficiaries/person";
import { ENTITIES } from "@rollbook/core/records/entities";
import type { Kind } from "@rollbook/core/records/field";
import type { RosterField } from "@rollbook/core/rosters/fields";
import type { RosterOptions } from "@rollbook/core/rosters/roster";
import { compact } from "es-toolkit";
import { Fault, validate } from "./values/fault";
import { type SplitName, splitFullName } from "./values/full-name";

/** The values of one row's cells, each of which is valid by itself. */
export type RowValues = Partial<Record<RosterField, unknown>>;
export type Complain = (field: RosterField, fault: Fault) => void;

interface NameParts {
  firstName?: string;
  lastName?: string;
  secondLastName?: string;
  fullName?: string;
  reversedName?: string;
}

/** What a full name has besides the part that has a column of its own. */
function without(whole: string, part: string): string {
  const words = whole.split(/[\s,]+/).join(" ");
  return ` ${words} `.replace(` ${part} `, " ").trim();
}

function nameOf(parts: NameParts): Partial<SplitName> {
  const lastName = compact([parts.lastName, parts.secondLastName]).join(" ");
  const whole = parts.fullName ?? parts.reversedName;
  if (!whole || (parts.firstName && lastName)) return { firstName: parts.firstName, lastName };
  if (lastName) return { firstName: without(whole, lastName), lastName };
  if (parts.firstName) return { firstName: parts.firstName, lastName: without(whole, parts.firstName) };
  return splitFullName(whole, parts.fullName ? "first" : "last");
}

/** Puts together what takes several cells, or only a part of one. `nameField` is where a missing name is reported. */
export function personFrom(
  values: RowValues,
  nameField: RosterField,
  { kind, today }: RosterOptions,
  complain: Complain,
): Record<string, unknown> {
  const person: Record<string, unknown> = {};
  const setName = (field: RosterField, rule: Kind<string>, name = ""): void => {
    const checked = name === values[field] ? name : validate(rule, name);
    if (checked instanceof Fault) complain(nameField, checked);
    else if (checked) person[field] = checked;
  };
  const { firstName, lastName, secondLastName, fullName: whole, reversedName, age, ...rest } = values;
  const parts = { firstName, lastName, secondLastName, fullName: whole, reversedName } as NameParts;
  const name = nameOf(parts);
  if (kind === "staff") {
    const joined = name.firstName && fullName({ firstName: name.firstName, lastName: name.lastName ?? "" });
    setName("fullName", ENTITIES.staff.fullName, parts.fullName ?? parts.reversedName ?? joined);
  } else {
    setName("firstName", ENTITIES.beneficiaries.firstName, name.firstName);
    setName("lastName", ENTITIES.beneficiaries.lastName, name.lastName);
  }

  const custom: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(rest)) {
    if (field.startsWith("custom:")) custom[field.slice("custom:".length)] = value;
    else person[field] = value;
  }
  // Reports take the age for a year alone as the difference in years, so they give back the same age.
  if (typeof age === "number" && !rest.birthDate)
    Object.assign(person, { birthDate: String(Number(today.slice(0, 4)) - age), age });
  if (Object.keys(custom).length > 0) person.custom = custom;
  return person;
}
