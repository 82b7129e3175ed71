import { type AnyRow, type EntityName, fieldsOf } from "../records/entities";
import type { Classification } from "../records/field";

/** Which fields of a row a member sees. */
export interface Mask {
  classes: readonly Classification[];
  alsoFields?: readonly string[];
  birthYearOnly?: boolean;
}

export const NAMES: Mask = { classes: ["structure", "name"] };
export const WITHOUT_DETAILS: Mask = { classes: [...NAMES.classes, "internal", "profile"] };
export const FULL: Mask = { classes: [...WITHOUT_DETAILS.classes, "detail"] };

export function shownFields(entity: EntityName, mask: Mask): string[] {
  return Object.entries(fieldsOf(entity))
    .filter(([name, field]) => mask.classes.includes(field.classification) || mask.alsoFields?.includes(name))
    .map(([name]) => name);
}

/** Copies only what the mask shows, so a column that nobody declared can never leak. */
export function masker(entity: EntityName, mask: Mask): (row: AnyRow) => AnyRow {
  const fields = shownFields(entity, mask);
  return (row) => {
    const shown: AnyRow = { id: row.id, version: row.version };
    for (const field of fields) shown[field] = row[field];
    if (mask.birthYearOnly && typeof shown.birthDate === "string") shown.birthDate = shown.birthDate.slice(0, 4);
    return shown;
  };
}
