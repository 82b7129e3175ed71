import type { CommandInput, CommandName, SyncedCollection } from "../commands/registry";
import type { Membership } from "../organizations/organization";
import type { ProblemDocument } from "../problems/problem";
import type { RecordInput } from "../records/collections";
import type { EntityName, Visible } from "../records/entities";
import { EVERYTHING, is, type Where } from "../records/filter";
import type { HistoryQuery } from "../sync/protocol";

export interface UnsentWrite {
  id: string;
  name: CommandName;
  input: unknown;
  /** Epoch milliseconds. */
  madeAt: number;
  /** Set when the server refused it, or a part of it. */
  problem?: ProblemDocument;
}

export interface SyncStatus {
  /** False until the first download is whole. */
  complete: boolean;
  rowsReceived: number;
  connection: "connecting" | "online" | "offline" | "signed-out" | "revoked";
  lastSyncedAt: number | undefined;
  waiting: UnsentWrite[];
  needsAttention: UnsentWrite[];
}

export interface RecordWrite<C extends SyncedCollection> {
  id: string;
  values: RecordInput<C>;
}

/**
 * All that a screen knows of one member's data in one organization. Reads answer at once from memory.
 * A write resolves when it is safe, and rejects with a `Problem` if a rule refuses it.
 */
export abstract class DataStore {
  /** Counts changes: of the rows, and of anything at all. What is derived from rows alone can outlive a quiet sync. */
  readonly revisions = { rows: 0, any: 0 };
  private readonly listeners = new Set<() => void>();

  abstract readonly membership: Membership;
  abstract readonly status: SyncStatus;

  /** Epoch milliseconds, by the server's clock as far as it is known. */
  abstract now(): number;
  abstract run<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<void>;
  /** Sends what is waiting and fetches what is new. Never rejects: `status` tells how it went. */
  abstract sync(): Promise<void>;
  abstract resend(writeId: string): Promise<void>;
  abstract discard(writeId: string): Promise<void>;
  /** Keeps older sessions and their marks readable until `stop`. `loaded` says if they could be fetched. */
  abstract watchHistory(query: HistoryQuery): { loaded: Promise<boolean>; stop(): void };
  /** Input that is not saved yet, such as half a roll call, kept on this device. Undefined forgets it. */
  abstract keepDraft(key: string, draft: unknown): Promise<void>;
  abstract draft(key: string): unknown;
  /** A person's photo as base64 JPEG, if the member may see it and it can be had now. */
  abstract photo(beneficiaryId: string): Promise<string | undefined>;
  abstract close(): Promise<void>;
  protected abstract select(entity: EntityName, filter: Where<EntityName>): unknown[];

  list<E extends EntityName>(entity: E, filter: Where<E> = EVERYTHING): Visible<E>[] {
    return this.select(entity, filter as Where<EntityName>) as Visible<E>[];
  }

  get<E extends EntityName>(entity: E, id: string | null | undefined): Visible<E> | undefined {
    return id ? this.list(entity, is("id", id))[0] : undefined;
  }

  save<C extends SyncedCollection>(collection: C, id: string, values: RecordInput<C>): Promise<void> {
    const updateOnly = this.get(collection, id) !== undefined;
    return this.run(`${collection as SyncedCollection}.save`, { id, values, updateOnly });
  }

  /** Saves all of the records or none. */
  saveBatch<C extends SyncedCollection>(collection: C, writes: RecordWrite<C>[]): Promise<void> {
    const records = writes.map((write) => ({ ...write, updateOnly: this.get(collection, write.id) !== undefined }));
    return this.run("records.saveBatch", { collection, records });
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected changed(what: "rows" | "status" = "rows"): void {
    if (what === "rows") this.revisions.rows++;
    this.revisions.any++;
    for (const listener of this.listeners) listener();
  }
}
