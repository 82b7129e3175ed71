import type { Language } from "@rollbook/core/languages/languages";
import type { Gender } from "@rollbook/core/records/choices";
import { LIST_FIELDS, type RosterKind, type StandardField } from "@rollbook/core/rosters/fields";
import type { ListRow, RosterFormat } from "@rollbook/core/rosters/roster";
import type { Cell } from "../files/sheet";
import { LIST_MESSAGES } from "../messages";
import { FIRST_PLAUSIBLE_DATE_CELL } from "../values/dates";
import { joinNames } from "../values/name-lists";
import { writeSheet } from "./write-sheet";

type Words = (typeof LIST_MESSAGES)[Language];
type Written = { file: Buffer; rowCount: number };
type Rows = Iterable<ListRow<RosterKind>> | AsyncIterable<ListRow<RosterKind>>;

function plainCell(value: unknown, words: Words): Cell {
  if (Array.isArray(value)) return joinNames(value);
  if (typeof value === "boolean") return value ? words.yes : words.no;
  return typeof value === "number" ? value : String(value ?? "");
}

/** A year alone stays text. */
function dateCell(value: unknown): Cell {
  const text = String(value ?? "");
  return text.length === 10 && text >= FIRST_PLAUSIBLE_DATE_CELL ? new Date(text) : text;
}

function standardCell(field: StandardField, value: unknown, words: Words): Cell {
  // In words, because the letter M is a woman in Spanish.
  if (field === "gender") return value ? words.genders[value as Gender] : "";
  return field === "birthDate" || field === "startDate" ? dateCell(value) : plainCell(value, words);
}

async function write(
  rows: Rows,
  fields: readonly StandardField[],
  { kind, customFields = [] }: RosterFormat,
  language: Language,
): Promise<Written> {
  const words = LIST_MESSAGES[language];
  const titles = [...fields.map((field) => words.titles[field]), ...customFields.map(({ label }) => label)];
  const cells: Cell[][] = [];
  for await (const row of rows) {
    const standard = fields.map((field) => standardCell(field, (row as Record<string, unknown>)[field], words));
    cells.push(
      standard.concat(
        customFields.map(({ id, type }) => (type === "date" ? dateCell : plainCell)(row.custom?.[id], words)),
      ),
    );
  }
  return { file: await writeSheet(words.sheets[kind], titles, cells, language), rowCount: cells.length };
}

export function writeList(rows: Rows, format: RosterFormat, language: Language): Promise<Written> {
  return write(rows, LIST_FIELDS[format.kind], format, language);
}

/** Has no example row, which would be imported as a person, and no column for what Rollbook gives out itself. */
export async function writeTemplate(format: RosterFormat, language: Language): Promise<Buffer> {
  const fields = LIST_FIELDS[format.kind].filter((field) => field !== "code" && field !== "id");
  return (await write([], fields, format, language)).file;
}
