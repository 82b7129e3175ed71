import type { RosterField, RosterKind } from "@rollbook/core/rosters/fields";
import type { Roster, RosterOptions, RosterPerson, RosterProblem } from "@rollbook/core/rosters/roster";
import { union } from "es-toolkit";
import type { Column } from "./columns/match-columns";
import type { Table } from "./columns/table";
import { isName } from "./columns/titles";
import { columnLetter, isFilled } from "./files/sheet";
import { type Complain, personFrom, type RowValues } from "./person";
import { IDENTIFIERS } from "./roster-duplicates";
import { readerOf } from "./values/cell-readers";
import type { Conventions } from "./values/conventions";
import { Fault } from "./values/fault";

/** Two rows that would update the same person cannot both be meant. */
function repeatChecker(): (values: RowValues, row: number, complain: Complain) => void {
  const firstRows = new Map<string, number>();
  return (values, row, complain) => {
    const field = IDENTIFIERS.find((identifier) => values[identifier]);
    if (!field) return;
    const key = `${field} ${values[field]}`;
    const firstRow = firstRows.get(key);
    if (firstRow) complain(field, new Fault("same-as-row", { row: firstRow }));
    else firstRows.set(key, row);
  };
}

export function readRows<Kind extends RosterKind>(
  { sheet, titles, rows }: Table,
  columns: Column[],
  conventions: Map<Column, Conventions>,
  options: RosterOptions<Kind>,
): Pick<Roster<Kind>, "people" | "problems"> {
  // A column that is empty throughout says nothing, not even "no consent".
  const readers = columns.flatMap((column) => {
    if (!column.field || column.samples.length === 0) return [];
    const context = { ...options, ...conventions.get(column), countsFrom1904: sheet.countsFrom1904 };
    return [{ ...column, field: column.field, read: readerOf(column.field, context) }];
  });
  const columnOf = (wanted: RosterField): Column | undefined => readers.find(({ field }) => field === wanted);
  const nameColumn = [...readers, ...columns].find(({ field }) => isName(field));
  const checkRepeat = repeatChecker();
  // In CSV, a separator in unquoted text pushes the rest of its row one column on.
  const width = sheet.name === undefined && titles.length > 0 ? titles.length : Infinity;

  const people: RosterPerson<Kind>[] = [];
  const problems: RosterProblem[] = [];
  for (const { number: row, cells } of rows) {
    const found: RosterProblem[] = [];
    const complain = (field: RosterField, { reason }: Fault, at = columnOf(field) ?? nameColumn): void => {
      if (!found.some((problem) => problem.field === field))
        found.push({ row, column: at?.column ?? "", field, ...reason });
    };
    if (cells.findLastIndex(isFilled) >= width) {
      problems.push({ row, column: columnLetter(width), field: null, ...new Fault("extra-cells").reason });
      continue;
    }
    // A form's unused lines often have a running number already.
    if (!readers.some(({ index }) => isFilled(cells[index]))) continue;

    const values: RowValues = {};
    for (const reader of readers) {
      const cell = cells[reader.index] ?? "";
      const value = isFilled(cell) ? reader.read(cell) : undefined;
      if (value instanceof Fault) complain(reader.field, value, reader);
      else if (Array.isArray(value)) values[reader.field] = union((values[reader.field] ?? []) as unknown[], value);
      else if (value !== undefined) values[reader.field] = value;
    }
    if (columnOf("consent") && !values.consent) complain("consent", new Fault("consent-required"));
    if (columnOf("jobRole") && !values.jobRole) complain("jobRole", new Fault("required"));
    checkRepeat(values, row, complain);
    const person = personFrom(values, nameColumn?.field ?? "firstName", options, complain);
    if (found.length > 0) problems.push(...found);
    else people.push({ row, ...person } as RosterPerson<Kind>);
  }
  return { people, problems };
}
