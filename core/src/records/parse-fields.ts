import { isPlainObject } from "es-toolkit/predicate";
import { FieldErrors, invalid } from "../problems/problem";
import type { Kind, Kinds, ValuesOf } from "./field";
import { addSchemaError, type } from "./schema";

export function asObject(input: unknown): Record<string, unknown> {
  if (!isPlainObject(input)) throw invalid("body", "not-valid", { reason: "must be a JSON object" });
  return input;
}

function parseField(name: string, kind: Kind<unknown>, raw: unknown, errors: FieldErrors): unknown {
  if (raw === null || (typeof raw === "string" && raw.trim() === "")) {
    if (kind.blank === undefined) errors.add(name, "required");
    return kind.blank;
  }
  const result = kind.schema(raw);
  if (!(result instanceof type.errors)) return result;
  const tooLong = [...result].find((error) => error.code === "maxLength");
  if (tooLong) addSchemaError(errors, name, tooLong);
  else errors.add(name, kind.error, kind.errorParams);
  return undefined;
}

/** The valid fields among those given. Each other one is added to `errors`. */
export function parseGiven<K extends Kinds>(kinds: K, input: unknown, errors: FieldErrors): Partial<ValuesOf<K>> {
  const values: Record<string, unknown> = {};
  for (const [name, raw] of Object.entries(asObject(input))) {
    if (raw === undefined) continue;
    const kind = Object.hasOwn(kinds, name) ? kinds[name] : undefined;
    if (!kind) errors.add(name, "unknown-field");
    const value = kind && parseField(name, kind, raw, errors);
    if (value !== undefined) values[name] = value;
  }
  return values as Partial<ValuesOf<K>>;
}

/** Gives omitted fields their initial values, and adds an error for each that has none. */
export function fillOmitted<K extends Kinds>(
  kinds: K,
  given: Partial<ValuesOf<K>>,
  errors: FieldErrors,
): Partial<ValuesOf<K>> {
  const values: Record<string, unknown> = { ...given };
  for (const [name, kind] of Object.entries(kinds)) {
    if (name in values || errors.has(name)) continue;
    if (kind.initial !== undefined) values[name] = kind.initial;
    else if (!kind.derived) errors.add(name, "required");
  }
  return values as Partial<ValuesOf<K>>;
}

/** Parses a whole form, or throws a problem that names every invalid field. */
export function parseFields<K extends Kinds>(kinds: K, input: unknown): ValuesOf<K> {
  const errors = new FieldErrors();
  const values = fillOmitted(kinds, parseGiven(kinds, input, errors), errors);
  errors.throwIfAny();
  return values as ValuesOf<K>;
}

/** Parses the fields of a form that were given, or throws a problem that names every invalid one. */
export function parseChanges<K extends Kinds>(kinds: K, input: unknown): Partial<ValuesOf<K>> {
  const errors = new FieldErrors();
  const values = parseGiven(kinds, input, errors);
  errors.throwIfAny();
  return values;
}
