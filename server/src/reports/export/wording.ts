import { memoize } from "es-toolkit";
import type { Cell, Table } from "../../exports/files/table";
import { type Translate, translator } from "../../languages/translator";
import { ar } from "./messages/ar";
import { en } from "./messages/en";
import { es } from "./messages/es";
import { fr } from "./messages/fr";

type Messages = typeof en;
export type Wording = Translate<Messages>;
export type TableName = keyof Messages["sheets"];
export type Title = keyof Messages["titles"];
/** A report's table before it is put into words. */
export type ReportTable = Table<TableName, Title>;

export const inLanguage = translator({ en, ar, fr, es });

/** As CSV files, these are read by programs, so their columns and codes are the same in every language. */
const FOR_PROGRAMS: TableName[] = ["people", "sessions", "attendance", "staff_attendance"];
const CODED: Title[] = ["activityType", "ageBand", "gender", "state", "status", "reached", "new", "left", "partial"];
/** For a heading's filter button. */
const PADDING = 6;

export function wordFor(code: string, t: Wording): string {
  if (!/^\d/.test(code)) return t(`values.${code as keyof Messages["values"]}`);
  const [from = "", to] = code.split(" to ");
  return to ? t("range", { from, to }) : code;
}

function inWords(table: ReportTable, t: Wording): Table {
  const word = memoize((code: string) => wordFor(code, t));
  const isCoded = table.columns.map(({ name }) => CODED.includes(name));
  function* rows(): Generator<Cell[]> {
    for (const row of table.rows)
      yield row.map((cell, at) => (isCoded[at] && typeof cell === "string" ? word(cell) : cell));
  }
  const columns = table.columns.map((column) => {
    const name = t(`titles.${column.name}`);
    return { ...column, name, width: Math.max(column.width, name.length + PADDING) };
  });
  return { ...table, columns, rows: rows() };
}

export function asSheet(table: ReportTable, t: Wording): Table {
  return { ...inWords(table, t), name: t(`sheets.${table.name}`) };
}

export function asCsvFile(table: ReportTable, t: Wording): Table {
  return FOR_PROGRAMS.includes(table.name) ? table : inWords(table, t);
}
