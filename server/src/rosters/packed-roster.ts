import type { Roster, RosterOptions } from "@rollbook/core/rosters/roster";
import { chunk, uniqBy } from "es-toolkit";
import { packPeople } from "./packed-people";
import { readRoster } from "./read-roster";

const PEOPLE_PER_PART = 500;

/** A roster of which the server's own thread holds and unpacks only a little at a time. */
export interface PackedRoster extends Omit<Roster, "people"> {
  /** For `unpackPeople`. */
  parts: Uint8Array[];
  /** `problems` has only the first few. */
  refusedRows: number;
}

export async function readPackedRoster(
  file: Uint8Array,
  options: RosterOptions,
  mostProblems: number,
): Promise<PackedRoster> {
  const { people, problems, duplicates, ...outline } = await readRoster(file, options);
  return {
    ...outline,
    parts: chunk(people, PEOPLE_PER_PART).map(packPeople),
    refusedRows: new Set(problems.map(({ row }) => row)).size,
    problems: problems.slice(0, mostProblems),
    duplicates: uniqBy(duplicates, ({ row }) => row),
  };
}
