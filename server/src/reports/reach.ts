import { EVERYTHING } from "@rollbook/core/records/filter";
import { type ReachReport, reachCells } from "@rollbook/core/reports/reach";
import { sumBy } from "es-toolkit";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import { peopleAndMarks, type Selection, totalsByDay } from "./selection";

/** Counts each person once, if they were present or late at least once. */
export async function reportReach(reader: ScopedReader, selection: Selection): Promise<ReachReport> {
  const { people: candidates, theirMarks } = await peopleAndMarks(
    reader,
    selection,
    await totalsByDay(reader, selection),
    EVERYTHING,
    ["gender", "birthDate"],
  );
  const attended = theirMarks
    .where("attendance.status", "in", ["present", "late"])
    .select(sql`true`.as("found"))
    .limit(sql.lit(1));
  const people = await candidates
    .where(sql<boolean>`${attended} is true`)
    .select(["gender", "birthDate", sql`count(*)`.as("count")])
    .groupBy(["gender", "birthDate"])
    .$castTo<Parameters<typeof reachCells>[0][number]>()
    .execute();
  const cells = reachCells(people, selection.to);
  return { from: selection.from, to: selection.to, total: sumBy(cells, (cell) => cell.count), cells };
}
