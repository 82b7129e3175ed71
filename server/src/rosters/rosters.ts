import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { Roster, RosterOptions } from "@rollbook/core/rosters/roster";
import type * as packed from "./packed-roster";
import { Refusal, refusedRoster } from "./refusal";
import { onThread } from "./threads";
import type * as badRows from "./writers/write-bad-rows";

// The door through which the rest of the server reads spreadsheets, on a thread of their own.

function refuseAsTooComplex(error: NodeJS.ErrnoException): Roster<never> {
  if (error.code !== "ERR_WORKER_OUT_OF_MEMORY" && error.code !== "ABORT_ERR") throw error;
  return refusedRoster(new Refusal("too-complex"));
}

/** Reads an .xlsx or CSV file. One that cannot be read gives a roster with a `refusal`. */
export function readRoster<Kind extends RosterKind>(
  file: Uint8Array,
  options: RosterOptions<Kind>,
): Promise<Roster<Kind>> {
  return onThread<Roster<Kind>>("readRoster", file, options).catch(refuseAsTooComplex);
}

export const readPackedRoster: typeof packed.readPackedRoster = (...input) =>
  onThread<packed.PackedRoster>("readPackedRoster", ...input).catch((error) => ({
    ...refuseAsTooComplex(error),
    parts: [],
    refusedRows: 0,
  }));

export const writeBadRows: typeof badRows.writeBadRows = async (...input) =>
  Buffer.from(await onThread<Uint8Array>("writeBadRows", ...input));
