import type { EntityName, FieldName } from "./entities";

export type Scalar = string | number | boolean;

/** A condition on rows, as data: devices evaluate it in memory and the server compiles it to SQL. */
export type Filter<Field extends string = string> =
  | { op: "in"; field: Field; values: readonly Scalar[] }
  | { op: "null"; field: Field }
  | { op: ">=" | "<="; field: Field; value: string | number }
  | { op: "all" | "any"; filters: readonly Filter<Field>[] }
  | { op: "not"; filter: Filter<Field> }
  | { op: "related"; field: Field; entity: EntityName; theirField: string; filter: Filter };

export type Where<E extends EntityName> = Filter<FieldName<E>>;

export const EVERYTHING: Filter<never> = { op: "all", filters: [] };
export const NOTHING: Filter<never> = { op: "any", filters: [] };

export function isEverything(filter: Filter): boolean {
  return filter.op === "all" && filter.filters.length === 0;
}

export function isNothing(filter: Filter): boolean {
  return filter.op === "any" && filter.filters.length === 0;
}

export function isIn<Field extends string>(field: Field, values: readonly Scalar[]): Filter<Field> {
  return values.length === 0 ? NOTHING : { op: "in", field, values };
}

export function is<Field extends string>(field: Field, value: Scalar | null): Filter<Field> {
  return value === null ? { op: "null", field } : isIn(field, [value]);
}

export function atLeast<Field extends string>(field: Field, value: string | number): Filter<Field> {
  return { op: ">=", field, value };
}

export function atMost<Field extends string>(field: Field, value: string | number): Filter<Field> {
  return { op: "<=", field, value };
}

type FieldsIn<Filters extends Filter[]> = Filters[number] extends Filter<infer Field> ? Field : never;

export function all<Filters extends Filter[]>(...given: Filters): Filter<FieldsIn<Filters>> {
  const filters = given.filter((filter) => !isEverything(filter)) as Filter<FieldsIn<Filters>>[];
  if (filters.some(isNothing)) return NOTHING;
  return filters.length === 1 && filters[0] ? filters[0] : { op: "all", filters };
}

export function any<Filters extends Filter[]>(...given: Filters): Filter<FieldsIn<Filters>> {
  const filters = given.filter((filter) => !isNothing(filter)) as Filter<FieldsIn<Filters>>[];
  if (filters.some(isEverything)) return EVERYTHING;
  return filters.length === 1 && filters[0] ? filters[0] : { op: "any", filters };
}

/** Matches exactly the rows that `filter` does not, those with nulls included. */
export function not<Field extends string>(filter: Filter<Field>): Filter<Field> {
  return { op: "not", filter };
}

/** Rows whose `field` equals `theirField` of some row of `entity` that passes `filter`. */
export function related<Field extends string, E extends EntityName>(
  field: Field,
  entity: E,
  theirField: FieldName<E>,
  filter: Where<E>,
): Filter<Field> {
  return isNothing(filter) ? NOTHING : { op: "related", field, entity, theirField, filter };
}

/** The values that `filter` demands of one field, if any: a handle for an index. */
export function narrowestTerm(filter: Filter): { field: string; values: readonly Scalar[] } | undefined {
  const terms = filter.op === "all" ? filter.filters.map(narrowestTerm) : [filter.op === "in" ? filter : undefined];
  return terms.find((term) => term && /^id$|Id$|^date$/.test(term.field));
}
