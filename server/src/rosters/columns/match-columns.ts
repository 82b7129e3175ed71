import {
  customColumn,
  isList,
  LIST_FIELDS,
  mappableFields,
  type RosterField,
  type RosterKind,
} from "@rollbook/core/rosters/fields";
import type { RosterColumn, RosterOptions } from "@rollbook/core/rosters/roster";
import { compact, intersection, maxBy } from "es-toolkit";
import { cellText, columnLetter, isFilled } from "../files/sheet";
import { LIST_MESSAGES } from "../messages";
import { Refusal } from "../refusal";
import { foldValue, ROLLBOOK_CODE } from "../values/words";
import type { Meaning } from "./known-titles";
import type { Table } from "./table";
import { meaningOf } from "./titles";

export interface Column extends RosterColumn {
  index: number;
}

const SAMPLES = 3;
const SAMPLE_LENGTH = 80;

/** Every column with a title or a value, as yet unmatched. */
function columnsOf({ titles, rows }: Table): Column[] {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), titles.length);
  const samples = Array.from({ length: width }, () => new Set<string>());
  for (const { cells } of rows)
    cells.forEach((cell, index) => {
      const seen = samples[index];
      if (seen && seen.size < SAMPLES && isFilled(cell)) seen.add(cellText(cell).slice(0, SAMPLE_LENGTH));
    });
  return samples
    .map((seen, index) => ({
      index,
      column: columnLetter(index),
      title: titles[index] ?? "",
      field: null,
      samples: [...seen],
    }))
    .filter((column) => column.title || column.samples.length > 0);
}

/** A "Code" column of the organization's own numbers is their external id. */
function holdsOwnCodes({ index, samples }: Column, { rows }: Table): boolean {
  return samples.length > 0 && !rows.some(({ cells }) => ROLLBOOK_CODE.test(cellText(cells[index])));
}

function bareName(others: (RosterField | Meaning | null | undefined)[]): RosterField | undefined {
  const [hasFirst, hasLast] = [others.includes("firstName"), others.includes("lastName")];
  if (hasFirst) return hasLast ? undefined : "lastName";
  return hasLast ? "firstName" : "fullName";
}

/** Those of `titles` that an exported list has too, in the language in which there are the most. */
function exportedAmong(titles: string[], kind: RosterKind): string[] {
  const lists = Object.values(LIST_MESSAGES).map((messages) =>
    LIST_FIELDS[kind].map((field) => messages.titles[field]),
  );
  return (
    maxBy(
      lists.map((list) => intersection(list, titles)),
      ({ length }) => length,
    ) ?? []
  );
}

export function matchColumns(table: Table, options: RosterOptions): Column[] {
  const { kind, customFields = [], answers } = options;
  const columns = columnsOf(table);
  const remapped = answers?.columns ?? {};
  const mappable = mappableFields(kind, customFields);
  for (const [letter, field] of Object.entries(remapped))
    if (field && !(mappable.includes(field) && columns.some(({ column }) => column === letter)))
      throw new Refusal("no-such-column", { column: letter, field });

  const exported = exportedAmong(table.titles, kind);
  const customTitled = (title: string): RosterField[] =>
    customFields.filter(({ label }) => foldValue(label) === foldValue(title)).map(customColumn);
  // A custom field comes before all but an export's own titles.
  const standardMeaning = (title: string): Meaning | undefined =>
    exported.includes(title) || customTitled(title).length === 0 ? meaningOf(title) : undefined;
  const meanings = columns.map(({ column, title }) => (column in remapped ? remapped[column] : standardMeaning(title)));
  const standardField = (column: Column): RosterField | undefined => {
    const meaning = standardMeaning(column.title);
    if (meaning === "name") return bareName(meanings);
    if (meaning === "code" && holdsOwnCodes(column, table)) return "externalId";
    if (meaning === "centerName" || meaning === "centerNames") return kind === "staff" ? "centerNames" : "centerName";
    return meaning;
  };
  const chosen = Object.values(remapped);
  const taken = new Set<RosterField | null>();
  return columns.map((column) => {
    if (column.column in remapped) return { ...column, field: remapped[column.column] ?? null };
    const meant = standardField(column);
    const standard = mappable.find((field) => field === meant);
    const fields = compact([standard, ...customTitled(column.title)]).filter(
      (field) => isList(field) || !chosen.includes(field),
    );
    const field = fields.find((candidate) => !taken.has(candidate)) ?? fields[0] ?? null;
    taken.add(field);
    return { ...column, field };
  });
}
