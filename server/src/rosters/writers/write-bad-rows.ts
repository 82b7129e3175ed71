import type { ImportProblem } from "@rollbook/core/imports/api";
import type { Language } from "@rollbook/core/languages/languages";
import type { Gender } from "@rollbook/core/records/choices";
import { type RosterField, titleOf } from "@rollbook/core/rosters/fields";
import type { RosterOptions } from "@rollbook/core/rosters/roster";
import { groupBy, memoize } from "es-toolkit";
import { translator } from "../../languages/translator";
import type { Column } from "../columns/match-columns";
import { type Cell, isFilled } from "../files/sheet";
import { readLayout } from "../layout";
import { LIST_MESSAGES } from "../messages";
import { readRows } from "../read-rows";
import { type ColumnContext, readerOf } from "../values/cell-readers";
import { writeSheet } from "./write-sheet";

const inLanguage = translator(LIST_MESSAGES);
const CAUSE_TITLES = Object.values(LIST_MESSAGES).map(({ cause }) => cause);

/** Spells out what only the whole file made plain, such as M or 03/04/2015, which its bad rows alone might not. */
function settled(field: RosterField, context: ColumnContext, language: Language): (cell: Cell) => Cell {
  const read = readerOf(field, context);
  return (cell) => {
    const value = isFilled(cell) && read(cell);
    if (typeof value !== "string") return cell;
    return field === "gender" ? LIST_MESSAGES[language].genders[value as Gender] : value;
  };
}

/** The rows as they were, each followed by its causes: the reader's, and those `foundLater`, such as an unknown center. */
export async function writeBadRows(
  file: Uint8Array,
  options: RosterOptions,
  foundLater: readonly ImportProblem[],
  language: Language,
): Promise<Buffer> {
  const t = inLanguage(language);
  const { table, columns, conventions } = await readLayout(file, options);
  // The causes in a file that is itself one of bad rows are out of date.
  const kept = columns.filter(({ title }) => !CAUSE_TITLES.includes(title));
  // Titles say what a column was taken for, so that the fixed file needs no remapping.
  const titleFor = ({ column, title, field }: Column): string => {
    if (field) return titleOf(field, options.customFields, LIST_MESSAGES[language].titles);
    return options.answers?.columns?.[column] === undefined ? title : t("leftOut", { title });
  };
  const titles = new Map(kept.map((column) => [column.column, titleFor(column)]));
  const describe = memoize(
    ({ column, code, params }: ImportProblem): string => {
      const [title, cause] = [titles.get(column), t(`errors.${code}`, params)];
      return title ? t("inColumn", { title, cause }) : cause;
    },
    { getCacheKey: ({ column, message }) => `${column} ${message}` },
  );

  const cellWriters = kept.map((column) => {
    const own = conventions.get(column);
    const settle =
      column.field &&
      own &&
      !own.question &&
      settled(column.field, { ...options, ...own, countsFrom1904: table?.sheet.countsFrom1904 }, language);
    return ({ [column.index]: cell = "" }: Cell[]): Cell => (settle ? settle(cell) : cell);
  });

  const problems = table ? readRows(table, columns, conventions, options).problems : [];
  const causesByRow = groupBy([...problems, ...foundLater], ({ row }) => row);
  const rows = (table?.rows ?? []).flatMap(({ number: row, cells }) => {
    const causes = causesByRow[row]?.map((problem) => describe(problem)).join(" | ");
    return causes ? [[...cellWriters.map((write) => write(cells)), t("inRow", { row, causes })]] : [];
  });
  return writeSheet(t("sheets.badRows"), [...titles.values(), t("cause")], rows, language);
}
