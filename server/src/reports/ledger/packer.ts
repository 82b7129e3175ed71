import { setImmediate as nextTurn, setTimeout as pause } from "node:timers/promises";
import type { Database } from "../../database/database";
import type { Services } from "../../services";
import { packSome } from "./ledger";

/** Until then, each report reads the new sheets' marks itself. */
const PACK_AFTER_MS = 30_000;

/** In short transactions, between which other requests have their turn. */
export async function packLedger(database: Database, orgId: string, signal?: AbortSignal): Promise<void> {
  while (await packSome(database, orgId)) await nextTurn(undefined, { signal });
}

/** Packs an organization's ledger a while after it changes. Returns how to stop. */
export function startPacker(
  { database, logFault }: Pick<Services, "database" | "logFault">,
  afterMs = PACK_AFTER_MS,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const waiting = new Set<string>();
  let packing: Promise<void> | undefined;

  async function packWaiting(): Promise<void> {
    while (waiting.size > 0 && !signal.aborted) {
      try {
        await pause(afterMs, undefined, { signal, ref: false });
        for (const orgId of [...waiting]) {
          waiting.delete(orgId);
          await packLedger(database, orgId, signal);
        }
      } catch (error) {
        if (!signal.aborted) logFault("packing the ledger failed", error as Error);
      }
    }
    packing = undefined;
  }

  database.subscribe((news) => {
    waiting.add(String(news.split(" ")[0]));
    packing ??= packWaiting();
  });
  return async () => {
    stopping.abort();
    await packing;
  };
}
