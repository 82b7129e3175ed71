import type { RosterOptions, RosterQuestion } from "@rollbook/core/rosters/roster";
import { compact } from "es-toolkit";
import { columnQuestions } from "./columns/column-questions";
import { rateAsTable } from "./columns/header";
import { type Column, matchColumns } from "./columns/match-columns";
import { findTable, type Table } from "./columns/table";
import { openFile } from "./files/open-file";
import { type Conventions, conventionsOf, openQuestions } from "./values/conventions";
import { swapDayAndMonth } from "./values/date-order";

/** Where a file's list is and how its columns are to be read, as far as that is settled. */
export interface Layout {
  sheets: string[];
  table?: Table;
  columns: Column[];
  conventions: Map<Column, Conventions>;
  questions: RosterQuestion[];
}

/** Done in the table itself, because a file of only the bad rows would no longer show that it is needed. */
function undoSwap({ rows }: Table, { index }: Column): void {
  for (const { cells } of rows) {
    const cell = cells[index];
    if (cell instanceof Date) cells[index] = swapDayAndMonth(cell);
  }
}

export async function readLayout(file: Uint8Array, options: RosterOptions): Promise<Layout> {
  const opened = await openFile(file, rateAsTable);
  const sheets = compact(opened.map(({ name }) => name));
  const table = findTable(opened, options.answers ?? {});
  if ("choices" in table) return { sheets, columns: [], conventions: new Map(), questions: [table] };

  const columns = matchColumns(table, options);
  const conventions = conventionsOf(columns, table.rows, options);
  for (const [column, { swapsDates }] of conventions) if (swapsDates) undoSwap(table, column);
  const questions = [...columnQuestions(columns, options), ...openQuestions(conventions)];
  return { sheets, table, columns, conventions, questions };
}
