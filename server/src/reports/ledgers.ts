import { LRUCache } from "lru-cache";
import type { ScopedReader } from "../access/scoped-reader";
import { Ledger } from "./ledger";

/** About 15 MB for each million. */
const KEPT_MARKS = 5_000_000;
const KEPT_MS = 24 * 60 * 60 * 1000;

/** Members share a ledger only if their scopes hold the same sessions. The epoch changes when versions start over. */
export function createLedgers(): (reader: ScopedReader, epoch: string) => Ledger {
  const ledgers = new LRUCache<string, { ledger: Ledger }>({
    maxSize: KEPT_MARKS,
    ttl: KEPT_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
  });
  return ({ actor }, epoch) => {
    const key = JSON.stringify([actor.organization.id, epoch, actor.scope.sessions.rows]);
    // The cache takes note of a new size only with a new value. One ledger may fill it, and is still kept.
    const keep = (marks: number): void => void ledgers.set(key, { ledger }, { size: Math.min(marks + 1, KEPT_MARKS) });
    const ledger: Ledger = ledgers.get(key)?.ledger ?? new Ledger(keep);
    return ledger;
  };
}
