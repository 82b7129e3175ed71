import type { Gender } from "@rollbook/core/records/choices";
import type { DateOrder } from "@rollbook/core/rosters/answers";
import { customColumn } from "@rollbook/core/rosters/fields";
import type { RosterOptions, RosterQuestion } from "@rollbook/core/rosters/roster";
import { compact, uniqBy } from "es-toolkit";
import type { Column } from "../columns/match-columns";
import { cellText, type SheetRow } from "../files/sheet";
import { ask, choose } from "../questions";
import { askDateOrder, askIfSwapped, gatherEvidence, provenOrder } from "./date-order";
import { foldValue } from "./words";

/** What a cell cannot tell by itself, and its column or the user can. */
export interface Conventions {
  dateOrder?: DateOrder;
  swapsDates?: boolean;
  genderLetters?: Map<string, Gender | undefined>;
  question?: RosterQuestion;
}

function dateConventions(
  columns: Column[],
  rows: SheetRow[],
  { answers = {} }: RosterOptions,
): [Column, Conventions][] {
  const all = columns.map((column) => gatherEvidence(column, rows));
  return all.map((evidence) => {
    const dateOrder = answers.dateOrder ?? provenOrder(evidence, all);
    const orderQuestion = !dateOrder && evidence.ambiguous ? askDateOrder(evidence, evidence.ambiguous) : undefined;
    const swapQuestion = askIfSwapped(evidence);
    const question = orderQuestion ?? (answers.swapDates === undefined ? swapQuestion : undefined);
    return [evidence.column, { dateOrder, swapsDates: swapQuestion && answers.swapDates, question }];
  });
}

/** M is male beside F, but "mujer" beside H or V. G is a girl beside B, but "garçon" beside F. */
function genderConventions(
  { column, index, title }: Column,
  rows: SheetRow[],
  { answers }: RosterOptions,
): Conventions {
  const written = new Set(rows.map(({ cells }) => cellText(cells[index])));
  const values = new Set([...written].map(foldValue));
  const has = (...words: string[]): boolean => words.some((word) => values.has(word));
  const [suggestsMale, suggestsFemale] = [has("f", "femenino"), has("h", "v", "hombre", "varon")];
  const isOpen = suggestsMale === suggestsFemale && (suggestsMale || /sexo|genero/.test(foldValue(title)));
  const m = answers?.letterM ?? (isOpen ? undefined : suggestsFemale ? "f" : "m");
  const g = has("b") === has("f") ? undefined : has("b") ? "f" : "m";
  const question = ask("letter-m", { column }, choose("male", { letterM: "m" }), choose("female", { letterM: "f" }));
  return {
    genderLetters: new Map([
      ["m", m],
      ["g", g],
    ]),
    question: has("m") && !m ? question : undefined,
  };
}

export function conventionsOf(columns: Column[], rows: SheetRow[], options: RosterOptions): Map<Column, Conventions> {
  const customDates = options.customFields?.filter(({ type }) => type === "date").map(customColumn) ?? [];
  const dateFields = new Set<string | null>(["birthDate", "startDate", ...customDates]);
  const dateColumns = columns.filter(({ field }) => dateFields.has(field));
  const conventions = new Map(dateConventions(dateColumns, rows, options));
  for (const column of columns)
    if (column.field === "gender") conventions.set(column, genderConventions(column, rows, options));
  return conventions;
}

/** Each is asked once, however many columns raise it. */
export function openQuestions(conventions: Map<Column, Conventions>): RosterQuestion[] {
  return uniqBy(compact([...conventions.values()].map(({ question }) => question)), ({ code }) => code);
}
