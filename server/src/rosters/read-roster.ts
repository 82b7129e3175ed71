import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { Roster, RosterOptions } from "@rollbook/core/rosters/roster";
import { omit } from "es-toolkit";
import { readLayout } from "./layout";
import { readRows } from "./read-rows";
import { emptyRoster, Refusal, refusedRoster } from "./refusal";
import { rosterDuplicates } from "./roster-duplicates";

async function readPeople<Kind extends RosterKind>(
  file: Uint8Array,
  options: RosterOptions<Kind>,
): Promise<Roster<Kind>> {
  try {
    const { sheets, table, columns, conventions, questions } = await readLayout(file, options);
    const outline = {
      ...emptyRoster(),
      sheets,
      sheet: table?.sheet.name,
      headerRow: table?.headerRow,
      columns: columns.map((column) => omit(column, ["index"])),
      questions,
    };
    if (!table || questions.length > 0) return outline;
    return { ...outline, ...readRows(table, columns, conventions, options) };
  } catch (error) {
    if (error instanceof Refusal) return refusedRoster(error);
    throw error;
  }
}

/** Keeps its thread busy for seconds on a long list, so a server calls it through `rosters.ts`. */
export async function readRoster<Kind extends RosterKind>(
  file: Uint8Array,
  options: RosterOptions<Kind>,
): Promise<Roster<Kind>> {
  // In two steps, so that the file's cells are let go before the search builds its index.
  const roster = await readPeople(file, options);
  return { ...roster, duplicates: rosterDuplicates(roster.people, options.known ?? []) };
}
