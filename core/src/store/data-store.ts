import { uniq } from "es-toolkit/array";
import type { Day } from "../calendar/days";
import { dayAt } from "../calendar/days";
import type { CommandInput, CommandName, SyncedCollection } from "../commands/registry";
import type { Membership } from "../organizations/organization";
import type { ProblemDocument } from "../problems/problem";
import type { Collection, RecordInput } from "../records/collections";
import { linksFrom, linksOf } from "../records/collections";
import type { AnyRow, EntityName, Visible } from "../records/entities";
import { EVERYTHING, is, type Where } from "../records/filter";
import type { SaveInput } from "../records/save-record";
import type { OlderQuery } from "../sync/protocol";

export interface UnsentWrite {
  id: string;
  name: CommandName;
  input: unknown;
  /** Epoch milliseconds. */
  madeAt: number;
  /** Set when the server refused it, or a part of it. */
  problem?: ProblemDocument | undefined;
}

export interface SyncStatus {
  /** False until the first download is whole. */
  complete: boolean;
  rowsReceived: number;
  photosToFetch: number;
  connection: "connecting" | "online" | "offline" | "signed-out" | "revoked" | "app-too-old" | "server-too-old";
  lastSyncedAt: number | undefined;
  waiting: UnsentWrite[];
  /** On the server, until an Admin approves them. */
  held: UnsentWrite[];
  needsAttention: UnsentWrite[];
  /** Writes wait because the server has no room for them. */
  serverDiskFull?: boolean;
  /** The stored queue, or a part of it, could not be read. */
  lostWrites: boolean;
  /** For an Admin: how many of the members' writes wait for approval. */
  approvals: number;
}

export interface RecordWrite<C extends SyncedCollection> {
  id: string;
  values: RecordInput<C>;
  /** The record's lists as they were when the user began to edit them, if that was not just now. */
  seen?: SaveInput["seen"];
}

/**
 * All that a screen knows of one member's data in one organization. Reads answer at once from memory.
 * A write resolves when it is safe, and rejects with a `Problem` if a rule refuses it.
 */
export abstract class DataStore {
  /** Counts changes: of the rows, and of anything at all. What is derived from rows alone can outlive a quiet sync. */
  readonly revisions = { rows: 0, any: 0 };
  private readonly listeners = new Set<() => void>();
  private readonly drafts = new Map<string, unknown>();
  private knownStatus: SyncStatus | undefined;

  abstract readonly membership: Membership;

  /** Epoch milliseconds, by the server's clock as far as it is known. */
  abstract now(): number;
  /** The draft that the input came from leaves the disk as the write reaches it, so that no start finds both. */
  abstract run<Name extends CommandName>(name: Name, input: CommandInput<Name>, draftKey?: string): Promise<void>;
  /** Rejects as `run` would, and changes nothing. */
  abstract rehearse<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<void>;
  /** Sends what is waiting and fetches what is new. Never rejects: `status` tells how it went. */
  abstract sync(): Promise<void>;
  /** Sends a write that needs attention again, as it was or with corrected input. */
  abstract resend(writeId: string, corrected?: object): Promise<void>;
  abstract discard(writeId: string): Promise<void>;
  /** Ends the warning about lost writes. */
  abstract acceptLoss(): Promise<void>;
  /** Keeps older sessions and their marks readable until `stop`. `loaded` says if they could be fetched. */
  abstract watchOlder(query: OlderQuery): { loaded: Promise<boolean>; stop(): void };
  /** A person's photo as base64 JPEG, if the member may see it and it can be had now. */
  abstract photo(beneficiaryId: string): Promise<string | undefined>;
  abstract close(): Promise<void>;
  protected abstract select(entity: EntityName, filter: Where<EntityName>): unknown[];
  protected abstract storeDraft(key: string, draft: unknown): Promise<void>;
  protected abstract describeStatus(): SyncStatus;

  get status(): SyncStatus {
    this.knownStatus ??= this.describeStatus();
    return this.knownStatus;
  }

  today(): Day {
    return dayAt(this.now(), this.membership.organization.timeZone);
  }

  list<E extends EntityName>(entity: E, filter: Where<E> = EVERYTHING): Visible<E>[] {
    return this.select(entity, filter as Where<EntityName>) as Visible<E>[];
  }

  get<E extends EntityName>(entity: E, id: string | null | undefined): Visible<E> | undefined {
    return id ? this.list(entity, is("id", id))[0] : undefined;
  }

  /** One of a record's lists, such as a project's `centerIds`. */
  linkedIds(collection: Collection, id: string, list: string): string[] {
    const link = linksOf(collection)[list];
    if (!link) throw new Error(`${collection} has no list ${list}`);
    const rows = this.select(link.through, linksFrom(link, [id], this.today()) as Where<EntityName>) as AnyRow[];
    return uniq(rows.map((row) => String(row[link.otherField])));
  }

  save<C extends SyncedCollection>(
    collection: C,
    id: string,
    values: RecordInput<C>,
    seen?: SaveInput["seen"],
  ): Promise<void> {
    return this.run(`${collection as SyncedCollection}.save`, this.saveInput(collection, { id, values, seen }));
  }

  /** Saves all of the records or none. */
  saveBatch<C extends SyncedCollection>(collection: C, writes: RecordWrite<C>[]): Promise<void> {
    const records = writes.map((write) => this.saveInput(collection, write));
    return this.run("records.saveBatch", { collection, records });
  }

  /** Input that is not saved yet, such as half a roll call, kept on this device. Undefined forgets it. */
  keepDraft(key: string, draft: unknown): Promise<void> {
    this.setDraft(key, draft);
    this.changed("status");
    return this.storeDraft(key, draft);
  }

  draft(key: string): unknown {
    return this.drafts.get(key);
  }

  draftKeys(prefix: string): string[] {
    return [...this.drafts.keys()].filter((key) => key.startsWith(prefix));
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected setDraft(key: string, draft: unknown): void {
    if (draft === undefined) this.drafts.delete(key);
    else this.drafts.set(key, draft);
  }

  protected changed(what: "rows" | "status" = "rows"): void {
    if (what === "rows") this.revisions.rows++;
    this.revisions.any++;
    this.knownStatus = undefined;
    for (const listener of this.listeners) listener();
  }

  private saveInput<C extends SyncedCollection>(
    collection: C,
    { id, values, seen: earlier }: RecordWrite<C>,
  ): SaveInput {
    if (!this.get(collection, id)) return { id, values };
    const lists = Object.keys(linksOf(collection)).filter((list) => list in values);
    const seen = Object.fromEntries(
      lists.map((list) => [list, earlier?.[list] ?? this.linkedIds(collection, id, list)]),
    );
    return { id, values, updateOnly: true, ...(lists.length > 0 && { seen }) };
  }
}
