import { createHash } from "node:crypto";
import type { RosterOptions } from "@rollbook/core/rosters/roster";
import { sumBy } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { PackedRoster } from "../rosters/packed-roster";
import { readPackedRoster } from "../rosters/rosters";

export const PROBLEMS_SHOWN = 100;
/** About as long as someone takes over a preview. */
const KEPT_MS = 10 * 60 * 1000;
/** A list of 100,000 people takes about 3 million. */
const KEPT_BYTES = 12_000_000;

const recent = new LRUCache<string, PackedRoster>({
  ttl: KEPT_MS,
  ttlAutopurge: true,
  maxSize: KEPT_BYTES,
  sizeCalculation: ({ parts, ...rest }) => sumBy(parts, (part) => part.length) + JSON.stringify(rest).length,
});

/**
 * Each change to a preview sends the same file again, and so does the import. What was read from it is filed under
 * all that went into the reading, so it is never out of date, and only its sender gets it, by sending the same bytes.
 */
export async function recallOrRead(senderId: string, file: Uint8Array, options: RosterOptions): Promise<PackedRoster> {
  const key = createHash("sha256")
    .update(JSON.stringify([senderId, options]))
    .update(file)
    .digest("base64");
  const roster = recent.get(key) ?? (await readPackedRoster(file, options, PROBLEMS_SHOWN));
  // A file may have been refused because the machine was busy.
  if (!roster.refusal) recent.set(key, roster);
  return roster;
}
