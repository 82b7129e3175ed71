import { titleOf } from "@rollbook/core/rosters/fields";
import type { RosterOptions } from "@rollbook/core/rosters/roster";
import { groupBy } from "es-toolkit";
import type { Column } from "../columns/match-columns";
import { readLayout } from "../layout";
import { writeSheet } from "./write-sheet";

/** A roster's problem, or one that was found later, such as an unknown center. */
export interface RowCause {
  row: number;
  column?: string;
  message: string;
}

const CAUSE_TITLE = "Problem to fix";
const LEFT_OUT = "Left out:";

/** The rows as they were, each followed by its causes. `file` and `options` are those of the reading that found them. */
export async function writeBadRows(
  file: Uint8Array,
  options: RosterOptions,
  causes: readonly RowCause[],
): Promise<Buffer> {
  const { table, columns } = await readLayout(file, options);
  // The causes in a file that is itself one of bad rows are out of date.
  const kept = columns.filter(({ title }) => title !== CAUSE_TITLE);
  // Titles say what a column was taken for, so that the fixed file needs no remapping.
  const titleFor = ({ column, title, field }: Column): string => {
    if (field) return titleOf(field, options.customFields);
    return options.answers?.columns?.[column] === undefined ? title : `${LEFT_OUT} ${title}`;
  };
  const titles = new Map(kept.map((column) => [column.column, titleFor(column)]));
  const describe = ({ column = "", message }: RowCause): string =>
    titles.get(column) ? `${titles.get(column)}: ${message}` : message;

  const causesByRow = groupBy(causes, ({ row }) => row);
  const rows = (table?.rows ?? []).flatMap(({ number, cells }) => {
    const cause = causesByRow[number]?.map(describe).join(" | ");
    return cause ? [[...kept.map(({ index }) => cells[index] ?? ""), `Row ${number}. ${cause}`]] : [];
  });
  return writeSheet("Rows to fix", [...titles.values(), CAUSE_TITLE], rows);
}
