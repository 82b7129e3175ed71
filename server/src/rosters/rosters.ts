import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { ListRow, Roster, RosterFormat, RosterOptions } from "@rollbook/core/rosters/roster";
import type { JobName } from "./jobs";
import { Refusal, refusedRoster } from "./refusal";
import { onThread } from "./threads";
import type { RowCause } from "./writers/write-bad-rows";

// The door to spreadsheets for the rest of the server.

async function fileFromThread(name: JobName, ...input: unknown[]): Promise<Buffer> {
  const { buffer, byteOffset, byteLength } = await onThread<Uint8Array>(name, ...input);
  return Buffer.from(buffer, byteOffset, byteLength);
}

/** Reads an .xlsx or CSV file. One that cannot be read gives a roster with a `refusal`. */
export async function readRoster<Kind extends RosterKind>(
  file: Uint8Array,
  options: RosterOptions<Kind>,
): Promise<Roster<Kind>> {
  try {
    return await onThread("readRoster", file, options);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === "ERR_WORKER_OUT_OF_MEMORY" || code === "ABORT_ERR") return refusedRoster(new Refusal("too-complex"));
    throw error;
  }
}

export function writeList<Kind extends RosterKind>(
  rows: readonly ListRow<Kind>[],
  format: RosterFormat<Kind>,
): Promise<Buffer> {
  return fileFromThread("writeList", rows, format);
}

export function writeTemplate(format: RosterFormat): Promise<Buffer> {
  return fileFromThread("writeTemplate", format);
}

/** `file` and `options` are those of the reading that found the problems. */
export function writeBadRows(file: Uint8Array, options: RosterOptions, causes: readonly RowCause[]): Promise<Buffer> {
  return fileFromThread("writeBadRows", file, { ...options, known: [] }, causes);
}
