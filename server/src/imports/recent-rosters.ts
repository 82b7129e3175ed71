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

/** Each user's last file. */
const recent = new LRUCache<string, { fingerprint: string; roster: PackedRoster }>({
  ttl: KEPT_MS,
  ttlAutopurge: true,
  maxSize: KEPT_BYTES,
  sizeCalculation: ({ roster: { parts, ...rest } }) =>
    sumBy(parts, (part) => part.length) + JSON.stringify(rest).length,
});

/**
 * Each change to a preview sends the same file again, and so does the import. The fingerprint covers all that goes
 * into a reading, so one that is recalled is never out of date.
 */
export async function recallOrRead(userId: string, file: Uint8Array, options: RosterOptions): Promise<PackedRoster> {
  const fingerprint = createHash("sha256").update(JSON.stringify(options)).update(file).digest("base64");
  const last = recent.get(userId);
  if (last?.fingerprint === fingerprint) return last.roster;
  const roster = await readPackedRoster(file, options, PROBLEMS_SHOWN);
  // A file may have been refused because the machine was busy.
  if (!roster.refusal) recent.set(userId, { fingerprint, roster });
  return roster;
}

export function forgetRoster(userId: string): void {
  recent.delete(userId);
}
