import { addDays, type Day } from "@rollbook/core/calendar/days";
import { customText } from "@rollbook/core/custom-fields/values";
import { ENTITIES } from "@rollbook/core/records/entities";
import { choice, day, id, type Kind } from "@rollbook/core/records/field";
import { type CustomField, customColumn, type RosterField, type StandardField } from "@rollbook/core/rosters/fields";
import type { RosterOptions } from "@rollbook/core/rosters/roster";
import { memoize } from "es-toolkit";
import { type Cell, cellText } from "../files/sheet";
import type { Conventions } from "./conventions";
import { readDate } from "./dates";
import { Fault, validate } from "./fault";
import { splitNames } from "./name-lists";
import { isRounded, readAge, readNumber } from "./numbers";
import { foldValue, GENDER_WORDS, meansNothing, ROLLBOOK_CODE, YES_OR_NO } from "./words";

/** Turns a filled cell into its field's value, into a `Fault`, or into undefined if it stands for nothing. */
export type CellReader = (cell: Cell) => unknown;

export interface ColumnContext extends RosterOptions, Conventions {
  countsFrom1904?: boolean;
}

const { beneficiaries, staff, centers, groups } = ENTITIES;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|VALEUR!|NOM\?|¡\w+!|¿\w+\?|#{4,})$/;
const DAYS_AHEAD = 20 * 365;

const asText =
  (kind: Kind<unknown>): CellReader =>
  (cell) =>
    validate(kind, cellText(cell));

const orNothing =
  (read: CellReader): CellReader =>
  (cell) =>
    typeof cell === "string" && meansNothing(cell) ? undefined : read(cell);

/** Excel saves a letter that the chosen encoding lacks as a question mark. */
const asName =
  (kind: Kind<unknown>): CellReader =>
  (cell) =>
    /\?\?|\ufffd/.test(cellText(cell)) ? new Fault("lost-letters") : validate(kind, cellText(cell));

const asDigits = (read: CellReader): CellReader =>
  orNothing((cell) => (isRounded(cell) ? new Fault("rounded-number") : read(cell)));

const asYesOrNo = orNothing((cell) => YES_OR_NO.get(foldValue(cellText(cell))) ?? new Fault("not-yes-no"));

// Some programs write a whole number with ".0", which would add a digit. Excel may also have made a date of it.
const asPhone = (kind: Kind<unknown>): CellReader =>
  asDigits((cell) =>
    cell instanceof Date ? new Fault("not-phone") : validate(kind, cellText(cell).replace(/^(\+?\d+)\.0$/, "$1")),
  );

const asNames = (kind: Kind<unknown>): CellReader =>
  orNothing((cell) => {
    const names = splitNames(cellText(cell)).map(asName(kind));
    return names.find((name) => name instanceof Fault) ?? names;
  });

function asDate(kind: Kind<string | null>, latest: Day, { dateOrder, countsFrom1904 }: ColumnContext): CellReader {
  return orNothing((cell) => {
    const readings = readDate(cell, { latest, countsFrom1904 });
    const date = validate(kind, readings[dateOrder ?? "day-first"]);
    if (!(date instanceof Fault)) return date;
    const otherWayRound = validate(kind, readings[dateOrder === "month-first" ? "day-first" : "month-first"]);
    return dateOrder && !(otherWayRound instanceof Fault) ? new Fault("other-date-order") : otherWayRound;
  });
}

function asBirthDate(context: ColumnContext): CellReader {
  const read = asDate(beneficiaries.birthDate, context.today, context);
  return (cell) => {
    const date = read(cell);
    return typeof date === "string" && date > context.today ? new Fault("in-future") : date;
  };
}

function asGender({ genderLetters }: ColumnContext): CellReader {
  return orNothing((cell) => {
    const word = foldValue(cellText(cell)).replace(/\.$/, "");
    return validate(beneficiaries.gender, genderLetters?.get(word) ?? GENDER_WORDS.get(word) ?? cell);
  });
}

function asChoice(choices: readonly string[]): CellReader {
  const kind = choice(choices);
  return (cell) => {
    const written = cellText(cell);
    const match =
      choices.find((one) => one === written) ?? choices.find((one) => foldValue(one) === foldValue(written));
    return match ?? orNothing(asText(kind))(cell);
  };
}

function asCode(cell: Cell): string | Fault {
  return ROLLBOOK_CODE.test(cellText(cell)) ? cellText(cell).toUpperCase() : new Fault("not-code");
}

function asDay(context: ColumnContext): CellReader {
  return asDate(day, addDays(context.today, DAYS_AHEAD), context);
}

const STANDARD_READERS: Record<StandardField, (context: ColumnContext) => CellReader> = {
  id: () => asText(id),
  code: () => orNothing(asCode),
  externalId: () => asDigits(asText(beneficiaries.externalId)),
  firstName: () => asName(beneficiaries.firstName),
  lastName: () => asName(beneficiaries.lastName),
  secondLastName: () => orNothing(asName(beneficiaries.lastName)),
  fullName: () => asName(staff.fullName),
  reversedName: () => asName(staff.fullName),
  birthDate: asBirthDate,
  age: () => orNothing(readAge),
  gender: asGender,
  phone: ({ kind }) => asPhone(ENTITIES[kind].phone),
  email: () => orNothing(asText(staff.email)),
  guardianName: () => orNothing(asName(beneficiaries.guardianName)),
  guardianPhone: () => asPhone(beneficiaries.guardianPhone),
  jobRole: () => asText(staff.jobRole),
  centerName: () => orNothing(asName(centers.name)),
  centerNames: () => asNames(centers.name),
  groupNames: () => asNames(groups.name),
  startDate: asDay,
  notes: () => asText(beneficiaries.notes),
  consent: () => asYesOrNo,
  active: () => asYesOrNo,
};

const CUSTOM_READERS: Record<CustomField["type"], (context: ColumnContext, field: CustomField) => CellReader> = {
  text: () => asText(customText),
  number: () => orNothing(readNumber),
  date: asDay,
  yesNo: () => asYesOrNo,
  choice: (_, { choices = [] }) => asChoice(choices),
};

export function readerOf(field: RosterField, context: ColumnContext): CellReader {
  const custom = context.customFields?.find((candidate) => customColumn(candidate) === field);
  const read = custom
    ? CUSTOM_READERS[custom.type](context, custom)
    : STANDARD_READERS[field as StandardField](context);
  // Most columns repeat a few values, and validating each again would be most of the work.
  return memoize((cell: Cell) => (FORMULA_ERROR.test(cellText(cell)) ? new Fault("formula-error") : read(cell)), {
    getCacheKey: (cell) => (cell instanceof Date ? `\0${cell.getTime()}` : cell),
  });
}
