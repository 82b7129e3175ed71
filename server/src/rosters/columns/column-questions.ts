import { isList, type RosterField, titleOf } from "@rollbook/core/rosters/fields";
import type { RosterChoice, RosterOptions, RosterQuestion } from "@rollbook/core/rosters/roster";
import { compact, uniq } from "es-toolkit";
import { ask, chooseText } from "../questions";
import type { Column } from "./match-columns";
import { isName } from "./titles";

function chooseColumn({ column, title, samples }: Column, columns: Record<string, RosterField | null>): RosterChoice {
  return chooseText(`${column}: ${title || samples.join(", ")}`, { columns });
}

function askWhichColumn(field: RosterField, rivals: Column[], { customFields }: RosterOptions): RosterQuestion {
  const params = { columns: rivals.map(({ column }) => column).join(", "), field, title: titleOf(field, customFields) };
  const only = (kept: Column): Record<string, RosterField | null> =>
    Object.fromEntries(rivals.map((rival) => [rival.column, rival === kept ? field : null]));
  return ask("two-columns", params, ...rivals.map((kept) => chooseColumn(kept, only(kept))));
}

function askForNames(columns: Column[]): RosterQuestion {
  const lastName = columns.find(({ field }) => field === "lastName");
  const nameIn = (column: Column): RosterField => (lastName && lastName !== column ? "firstName" : "fullName");
  return ask("name-column", undefined, ...columns.map((one) => chooseColumn(one, { [one.column]: nameIn(one) })));
}

export function columnQuestions(columns: Column[], options: RosterOptions): RosterQuestion[] {
  const fields = uniq(compact(columns.map(({ field }) => field)));
  const questions = fields.flatMap((field) => {
    const rivals = columns.filter((column) => column.field === field && column.samples.length > 0);
    return rivals.length > 1 && !isList(field) ? [askWhichColumn(field, rivals, options)] : [];
  });
  return fields.some(isName) ? questions : [askForNames(columns), ...questions];
}
