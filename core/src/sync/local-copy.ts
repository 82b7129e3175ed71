import { compact, difference } from "es-toolkit/array";
import { cloneDeep } from "es-toolkit/object";
import { v4 as newId } from "uuid";
import type { Membership } from "../organizations/organization";
import type { MemoryTables } from "../store/memory-tables";
import type { DeviceStorage, StorageChanges } from "./device-storage";
import { COPY_PREFIX } from "./device-storage";
import type { PullReply } from "./protocol";
import type { QueuedWrite } from "./queued-write";
import type { StoredChunk } from "./stored-rows";
import { StoredRows } from "./stored-rows";

/** Raised when stored rows change shape. A copy in another format is downloaded afresh. */
const COPY_FORMAT = 1;
const STATE_KEY = `${COPY_PREFIX}state`;
const ROWS_PREFIX = `${COPY_PREFIX}rows/`;

/** What the server said when the copy last caught up with it. */
interface Synced extends Pick<PullReply, "epoch" | "serverTime" | "stamp" | "approvals"> {
  version: number;
}

interface CopyState {
  format: number;
  membership: Membership;
  cursor?: string;
  synced?: Synced;
  /** The server's clock minus the device's. */
  clockOffset: number;
  /** The prefixes of the rows that are shown, and of a snapshot that is under way. */
  shown: string;
  incoming?: string | undefined;
}

function freshPrefix(): string {
  return `${ROWS_PREFIX}${newId()}/`;
}

/**
 * The rows that the server has confirmed. A snapshot replaces them only once it is whole,
 * so a download that is cut never leaves a teacher without a roll.
 */
export class LocalCopy {
  state: CopyState;
  private shown: StoredRows;
  private incoming: StoredRows | undefined;
  private obsoleteKeys: string[];

  constructor(
    private readonly storage: DeviceStorage,
    stored: Map<string, unknown>,
    membership: Membership,
  ) {
    const state = stored.get(STATE_KEY) as CopyState | undefined;
    const chunks = [...stored].filter(([key]) => key.startsWith(ROWS_PREFIX)) as [string, StoredChunk][];
    const usable = state?.format === COPY_FORMAT && chunks.every(([, chunk]) => typeof chunk?.text === "string");
    // The caller's membership may come to hold proxies, which IndexedDB refuses to store.
    const fresh = { format: COPY_FORMAT, membership: cloneDeep(membership), clockOffset: 0, shown: freshPrefix() };
    this.state = usable ? state : fresh;
    this.shown = new StoredRows(this.state.shown, chunks);
    this.incoming = this.state.incoming ? new StoredRows(this.state.incoming, chunks) : undefined;
    const liveKeys = this.live().flatMap((rows) => rows.keys());
    this.obsoleteKeys = difference(
      chunks.map(([key]) => key),
      liveKeys,
    );
  }

  get tables(): MemoryTables {
    return this.shown.tables;
  }

  /** Whether the rows already show the effect of a write. */
  includes({ received }: QueuedWrite): boolean {
    const { synced } = this.state;
    return received?.epoch === synced?.epoch && Number(received?.version) <= Number(synced?.version);
  }

  /** Takes one page of a pull into memory. `save` then stores it. */
  take(page: PullReply): void {
    const { cursor, epoch, serverTime, stamp, completeAt: version } = page;
    if (page.snapshot) {
      this.retire(this.incoming);
      this.incoming = new StoredRows(freshPrefix());
    }
    (this.incoming ?? this.shown).take(page);
    if (version !== undefined) {
      if (this.incoming) this.retire(this.shown);
      this.shown = this.incoming ?? this.shown;
      this.incoming = undefined;
      const { membership = this.state.membership, approvals = this.state.synced?.approvals } = page;
      this.state = { ...this.state, membership, synced: { epoch, serverTime, stamp, version, approvals } };
    }
    const prefixes = { shown: this.shown.prefix, incoming: this.incoming?.prefix };
    this.state = { ...this.state, ...prefixes, cursor, clockOffset: serverTime - Date.now() };
  }

  async save(): Promise<void> {
    const { shared } = this.storage;
    const takesOver = await shared?.shouldTakeOver();
    const changes: StorageChanges = new Map<string, unknown>([
      [STATE_KEY, this.state],
      ...this.obsoleteKeys.map((key) => [key, undefined] as const),
      ...this.live().flatMap((rows) => rows.entries(takesOver ? "all" : "unsaved")),
    ]);
    await (takesOver ? shared?.takeOver(changes) : this.storage.write(changes));
    for (const rows of this.live()) rows.markSaved();
    this.obsoleteKeys = [];
  }

  private live(): StoredRows[] {
    return compact([this.shown, this.incoming]);
  }

  private retire(rows: StoredRows | undefined): void {
    this.obsoleteKeys.push(...(rows?.keys() ?? []));
  }
}
