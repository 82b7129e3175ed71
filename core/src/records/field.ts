import { uniq } from "es-toolkit/array";
import { isDay } from "../calendar/days";
import type { FieldErrorCode } from "../problems/catalogue";
import type { MessageParams } from "../problems/problem";
import { normalizePhone } from "./phone";
import { type Schema, type } from "./schema";

/**
 * Every stored field has exactly one class. Masks read it to decide who sees the field.
 * - `structure`: not personal; shown to anyone who sees the row (ids, codes, names of things).
 * - `internal`: not personal; withheld from those who see only names.
 * - `name`: personal; shown to anyone who sees the row.
 * - `profile`: personal; withheld from those who see only names.
 * - `detail`: personal details, such as phone, guardian, notes and photo.
 */
export type Classification = "structure" | "internal" | "name" | "profile" | "detail";

export interface Kind<Value> {
  schema: Schema<Value>;
  /** What to say when `schema` refuses a value. */
  error: FieldErrorCode;
  errorParams?: MessageParams;
  /** What null or an empty text stands for. Without it, they are refused. */
  blank?: Value;
  /** The value in a new record that omits the field. Without it, the field is required. */
  initial?: Value;
  /** Set by commands, never by the caller. */
  derived?: true;
  references?: string;
  encoding?: "boolean" | "json";
}

export interface Field<Value = unknown, Class extends Classification = Classification> extends Kind<Value> {
  classification: Class;
}

export type Kinds = Record<string, Kind<unknown>>;
export type ValuesOf<K> = { [Name in keyof K]: K[Name] extends Kind<infer Value> ? Value : never };

export function classify<Value, Class extends Classification>(
  classification: Class,
  kind: Kind<Value>,
): Field<Value, Class> {
  return { ...kind, classification };
}

export function optional<Value>(kind: Kind<Value>): Kind<Value | null> {
  return { ...kind, blank: null, initial: null } as Kind<Value | null>;
}

export function withInitial<Value>(initial: NoInfer<Value>, kind: Kind<Value>): Kind<Value> {
  return { ...kind, initial };
}

export function derived<Value>(kind: Kind<Value>): Kind<Value> {
  return { ...kind, derived: true };
}

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
function isStorable(value: string): boolean {
  return !value.includes("\0") && !/\p{Cs}/u.test(value);
}

export const plainText = type.string.narrow(isStorable);

export function text(maxLength: number): Kind<string> {
  return { schema: plainText.atMostLength(maxLength).pipe((value) => value.trim()), error: "not-text" };
}

export function choice<const Choice extends string>(choices: readonly Choice[]): Kind<Choice> {
  const schema = type.enumerated(...choices) as Schema<Choice>;
  return { schema, error: "not-choice", errorParams: { choices: choices.join(", ") } };
}

// Lower case, because SQLite compares ids as text.
export const idSchema = type(/^[\da-fA-F]{8}(-[\da-fA-F]{4}){3}-[\da-fA-F]{12}$/)
  .describe("a UUID")
  .pipe((value) => value.toLowerCase());

export const id: Kind<string> = { schema: idSchema, error: "not-id" };

export function reference(entity: string): Kind<string> {
  return { ...id, references: entity };
}

const idListSchema = idSchema
  .array()
  .atMostLength(2000)
  .pipe((ids) => uniq(ids));

export function referenceList(entity: string): Kind<string[]> {
  return { schema: idListSchema, error: "not-ids", blank: [], initial: [], references: entity, encoding: "json" };
}

/** Without empty entries and repeats. */
export function textList(maxLength: number, maxEntries: number): Kind<string[]> {
  const entries = plainText.atMostLength(maxLength).array().atMostLength(maxEntries);
  const schema = entries.pipe((texts) => uniq(texts.map((entry) => entry.trim()).filter(Boolean)));
  return { schema, error: "not-texts", blank: [], initial: [], encoding: "json" };
}

/** By the id of a custom field, whose definition then checks each value. */
export const valuesById: Kind<Record<string, string | number | boolean>> = {
  schema: type({ "[string]": "string | number | boolean | null" }).as<Record<string, string | number | boolean>>(),
  error: "not-values",
  blank: {},
  initial: {},
  encoding: "json",
};

export const daySchema = type(/^\d{4}-\d\d-\d\d$/).narrow(isDay);
export const day: Kind<string> = { schema: daySchema, error: "not-date" };

export const dayOrYear: Kind<string> = {
  schema: type(/^\d{4}(-\d\d-\d\d)?$/).narrow((value) => isDay(value.length === 4 ? `${value}-01-01` : value)),
  error: "not-birth-date",
};

export const time: Kind<string> = { schema: type(/^([01]\d|2[0-3]):[0-5]\d$/), error: "not-time" };
export const instant: Kind<string> = derived(text(24));
export const count: Kind<number> = { schema: type("1 <= number.integer <= 100000"), error: "not-count" };
export const percent: Kind<number> = { schema: type("1 <= number.integer <= 100"), error: "not-percent" };
export const flag: Kind<boolean> = { schema: type.boolean, error: "not-flag", initial: false, encoding: "boolean" };

export const phone: Kind<string> = {
  schema: type("string <= 60").pipe((typed, context) => normalizePhone(typed) ?? context.error("a phone number")),
  error: "not-phone",
};

function caseBlind(pattern: RegExp, error: FieldErrorCode): Kind<string> {
  const schema = type("string <= 254")
    .narrow((value) => isStorable(value) && pattern.test(value.trim()))
    .pipe((value) => value.trim().toLowerCase().normalize());
  return { schema, error };
}

const EMAIL = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/u;
const USERNAME = /^[\p{L}\p{N}._-]{3,40}$/u;

export const email = caseBlind(EMAIL, "not-email");
export const signInName = caseBlind(new RegExp(`${EMAIL.source}|${USERNAME.source}`, "u"), "not-sign-in-name");
