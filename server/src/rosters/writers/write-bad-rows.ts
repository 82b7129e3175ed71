import type { ImportProblem } from "@rollbook/core/imports/api";
import type { Language } from "@rollbook/core/languages/languages";
import { titleOf } from "@rollbook/core/rosters/fields";
import type { RosterOptions } from "@rollbook/core/rosters/roster";
import { groupBy, memoize } from "es-toolkit";
import { translator } from "../../languages/translator";
import type { Column } from "../columns/match-columns";
import { readLayout } from "../layout";
import { LIST_MESSAGES } from "../messages";
import { readRows } from "../read-rows";
import { writeSheet } from "./write-sheet";

const inLanguage = translator(LIST_MESSAGES);
const CAUSE_TITLES = Object.values(LIST_MESSAGES).map(({ cause }) => cause);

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

  const problems = table ? readRows(table, columns, conventions, options).problems : [];
  const causesByRow = groupBy([...problems, ...foundLater], ({ row }) => row);
  const rows = (table?.rows ?? []).flatMap(({ number: row, cells }) => {
    const causes = causesByRow[row]?.map((problem) => describe(problem)).join(" | ");
    return causes ? [[...kept.map(({ index }) => cells[index] ?? ""), t("inRow", { row, causes })]] : [];
  });
  return writeSheet(t("sheets.badRows"), [...titles.values(), t("cause")], rows, language);
}
