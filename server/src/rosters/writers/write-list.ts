import type { Gender } from "@rollbook/core/records/choices";
import {
  type CustomField,
  LIST_FIELDS,
  type RosterKind,
  type StandardField,
  titleOf,
} from "@rollbook/core/rosters/fields";
import type { ListRow, RosterFormat } from "@rollbook/core/rosters/roster";
import type { Cell } from "../files/sheet";
import { FIRST_PLAUSIBLE_DATE_CELL } from "../values/dates";
import { joinNames } from "../values/name-lists";
import { writeSheet } from "./write-sheet";

const SHEET_NAMES: Record<RosterKind, string> = { beneficiaries: "Beneficiaries", staff: "Staff" };
// Words, because the letter M is a woman in Spanish.
const GENDER_NAMES: Record<Gender, string> = { f: "Female", m: "Male", other: "Other", unstated: "Not stated" };

function plainCell(value: unknown): Cell {
  if (Array.isArray(value)) return joinNames(value);
  if (typeof value === "boolean") return value ? "Yes" : "No";
  return typeof value === "number" ? value : String(value ?? "");
}

/** A year alone stays text. */
function dateCell(value: unknown): Cell {
  const text = String(value ?? "");
  return text.length === 10 && text >= FIRST_PLAUSIBLE_DATE_CELL ? new Date(text) : text;
}

function standardCell(field: StandardField, value: unknown): Cell {
  if (field === "gender") return value ? GENDER_NAMES[value as Gender] : "";
  return field === "birthDate" || field === "startDate" ? dateCell(value) : plainCell(value);
}

function write(
  kind: RosterKind,
  fields: readonly StandardField[],
  custom: readonly CustomField[],
  rows: readonly ListRow<RosterKind>[],
): Promise<Buffer> {
  const titles = [...fields.map((field) => titleOf(field)), ...custom.map(({ label }) => label)];
  const cells = rows.map((row) => [
    ...fields.map((field) => standardCell(field, (row as Record<string, unknown>)[field])),
    ...custom.map(({ id, type }) => (type === "date" ? dateCell : plainCell)(row.custom?.[id])),
  ]);
  return writeSheet(SHEET_NAMES[kind], titles, cells);
}

export function writeList<Kind extends RosterKind>(
  rows: readonly ListRow<Kind>[],
  { kind, customFields = [] }: RosterFormat<Kind>,
): Promise<Buffer> {
  return write(kind, LIST_FIELDS[kind], customFields, rows as ListRow<RosterKind>[]);
}

/** Has no example row, which would be imported as a person, and no column for what Rollbook gives out itself. */
export function writeTemplate({ kind, customFields = [] }: RosterFormat): Promise<Buffer> {
  const fields = LIST_FIELDS[kind].filter((field) => field !== "code" && field !== "id");
  return write(kind, fields, customFields, []);
}
