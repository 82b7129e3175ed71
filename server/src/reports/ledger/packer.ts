import { setImmediate as nextTurn } from "node:timers/promises";
import type { Database } from "../../database/database";
import { packSome } from "./ledger";

/** Until then, each report reads the new sheets' marks itself. */
const PACK_AFTER_MS = 30_000;

/** In short transactions, between which other requests have their turn. */
export async function packLedger(database: Database, orgId: string, signal?: AbortSignal): Promise<void> {
  do await nextTurn(undefined, { signal });
  while (await packSome(database, orgId));
}

/** Packs each organization's ledger a while after it changes, one organization at a time. */
export class LedgerPacker {
  private readonly stopping = new AbortController();
  private readonly due = new Map<string, NodeJS.Timeout>();
  private packing = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly onFault: (error: Error) => void,
    afterMs = PACK_AFTER_MS,
  ) {
    database.subscribe((news) => {
      const [orgId = ""] = news.split(" ");
      if (!this.due.has(orgId)) this.due.set(orgId, setTimeout(() => this.packNow(orgId), afterMs).unref());
    });
  }

  packNow(orgId: string): void {
    const { signal } = this.stopping;
    clearTimeout(this.due.get(orgId));
    this.due.delete(orgId);
    this.packing = this.packing
      .then(() => packLedger(this.database, orgId, signal))
      .catch((error: Error) => void (signal.aborted || this.onFault(error)));
  }

  stop(): Promise<void> {
    this.stopping.abort();
    return this.packing;
  }
}
