import { Mutex } from "async-mutex";
import { omit } from "es-toolkit/object";
import { v4 as newId } from "uuid";
import { type CommandInput, type CommandName, isQueueable } from "../commands/registry";
import type { Membership } from "../organizations/organization";
import { isProblem, Problem } from "../problems/problem";
import type { EntityName } from "../records/entities";
import type { Filter } from "../records/filter";
import { DataStore, type SyncStatus } from "../store/data-store";
import { MemoryTables } from "../store/memory-tables";
import type { ApiClient, Request } from "./api-client";
import { type DeviceStorage, entriesUnder } from "./device-storage";
import { LocalCopy } from "./local-copy";
import { createdIds, isOnlyMissingRow, predict, replay } from "./predict";
import {
  ENVELOPE_FORMAT,
  type HistoryQuery,
  type PullReply,
  type PushReply,
  type RowsByEntity,
  replyFrames,
} from "./protocol";
import { isWaiting, Queue, type QueuedWrite } from "./queue";
import { type OpenSocket, SyncTriggers } from "./sync-triggers";

const DRAFT_PREFIX = "draft/";
const SHEETS: CommandName[] = ["attendance.save", "staffAttendance.save"];

export interface HttpStoreOptions {
  api: ApiClient;
  storage: DeviceStorage;
  membership: Membership;
  /** Without it the store syncs only when `sync` is called. */
  openSocket?: OpenSocket | undefined;
}

/** The `DataStore` of a real device: confirmed rows, with the queue replayed on top. */
export class HttpStore extends DataStore {
  private readonly copy: LocalCopy;
  private readonly queue: Queue;
  private readonly drafts: Map<string, unknown>;
  private readonly history = new Map<HistoryQuery, { cursor: string; rows: RowsByEntity } | undefined>();
  private readonly triggers: SyncTriggers | undefined;
  private readonly path: string;
  /** Held while the copy, the queue or the view changes, and never while waiting for the network. */
  private readonly stateLock = new Mutex();
  private readonly roundLock = new Mutex();
  private nextRound: Promise<void> | undefined;
  private view = new MemoryTables();
  private connection: SyncStatus["connection"] = "connecting";
  private rowsReceived = 0;
  private closed = false;

  static async open(options: HttpStoreOptions): Promise<HttpStore> {
    const store = new HttpStore(options, await options.storage.load());
    await store.rebuildView();
    if (store.triggers) void store.sync();
    return store;
  }

  private constructor(
    private readonly options: HttpStoreOptions,
    stored: Map<string, unknown>,
  ) {
    super();
    const { api, storage, membership, openSocket } = options;
    this.path = `/orgs/${membership.organization.id}/sync`;
    this.copy = new LocalCopy(storage, stored, membership);
    this.queue = new Queue(storage, stored);
    this.drafts = new Map(entriesUnder(stored, DRAFT_PREFIX));
    this.triggers = openSocket && new SyncTriggers(api, `${this.path}/changes`, openSocket, () => void this.sync());
  }

  get membership(): Membership {
    return this.copy.state.membership;
  }

  get status(): SyncStatus {
    const { version, syncedAt } = this.copy.state;
    return {
      complete: version !== undefined,
      rowsReceived: this.rowsReceived,
      connection: this.connection,
      lastSyncedAt: syncedAt,
      waiting: this.queue.writes.filter(isWaiting),
      needsAttention: this.queue.writes.filter((write) => write.problem),
    };
  }

  now(): number {
    return Date.now() + this.copy.state.clockOffset;
  }

  async run<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<void> {
    if (!isQueueable(name)) throw new Problem("forbidden");
    await this.stateLock.runExclusive(async () => {
      const write: QueuedWrite = {
        format: ENVELOPE_FORMAT,
        id: newId(),
        name,
        input,
        // A sheet never waits on one person's registration: the server leaves that one mark out.
        dependsOn: this.queue.creatorsOf(
          omit(input as { records?: unknown }, SHEETS.includes(name) ? ["records"] : []),
        ),
        creates: createdIds({ name, input }),
        sequence: this.queue.nextSequence(),
        deviceTime: Date.now(),
        madeAt: this.now(),
        syncedAt: this.copy.state.syncedAt ?? 0,
      };
      const effect = await predict(this.view, this.membership, write).catch((error: unknown) => {
        if (!isOnlyMissingRow(error)) throw error;
      });
      await this.queue.change([write]);
      if (effect) this.view.commit(effect);
    });
    this.changedQueue();
  }

  sync(): Promise<void> {
    // Calls during a round share one more round after it, which sees whatever prompted them.
    this.nextRound ??= this.roundLock.runExclusive(async () => {
      this.nextRound = undefined;
      if (!this.closed) await this.round();
    });
    return this.nextRound;
  }

  async resend(writeId: string): Promise<void> {
    await this.update(() => this.queue.resend(writeId, newId()));
    this.changedQueue();
  }

  discard(writeId: string): Promise<void> {
    return this.update(() => this.queue.discard(writeId));
  }

  watchHistory(query: HistoryQuery): { loaded: Promise<boolean>; stop(): void } {
    this.history.set(query, undefined);
    const loaded = this.sync().then(() => this.history.get(query) !== undefined);
    return { loaded, stop: () => this.history.delete(query) };
  }

  keepDraft(key: string, draft: unknown): Promise<void> {
    this.drafts.set(DRAFT_PREFIX + key, draft);
    this.changed("status");
    return this.stateLock.runExclusive(() => this.options.storage.write(new Map([[DRAFT_PREFIX + key, draft]])));
  }

  draft(key: string): unknown {
    return this.drafts.get(DRAFT_PREFIX + key);
  }

  async photo(beneficiaryId: string): Promise<string | undefined> {
    if (!this.get("beneficiaries", beneficiaryId)?.photoPath) return undefined;
    const request = { path: `${this.path}/photos/${beneficiaryId}`, frame: replyFrames.photo };
    const unsent = this.view.photoOf(beneficiaryId);
    return (
      unsent ??
      this.request<{ jpeg: string }>(request).then(
        ({ jpeg }) => jpeg,
        () => undefined,
      )
    );
  }

  async close(): Promise<void> {
    this.closed = true;
    this.triggers?.stop();
    await this.stateLock.runExclusive(() => this.options.storage.close());
  }

  protected select(entity: EntityName, filter: Filter): unknown[] {
    return this.view.select(entity, filter);
  }

  private changedQueue(): void {
    this.changed();
    if (this.triggers) void this.sync();
  }

  private async round(): Promise<void> {
    try {
      do {
        await this.push();
        await this.pull();
      } while (!this.closed && this.queue.writes.some(isWaiting));
      this.connection = "online";
    } catch (error) {
      this.connection = isProblem(error, "signed-out")
        ? "signed-out"
        : isProblem(error, "not-a-member")
          ? "revoked"
          : "offline";
    }
    this.changed("status");
    await this.triggers?.afterRound(this.connection === "online");
  }

  private async push(): Promise<void> {
    for (
      let envelopes = this.queue.nextPush();
      envelopes.length > 0 && !this.closed;
      envelopes = this.queue.nextPush()
    ) {
      const reply = await this.request<PushReply>({
        method: "POST",
        path: `${this.path}/push`,
        body: { envelopes },
        frame: replyFrames.push,
      }).catch((error: unknown): PushReply => {
        // Only a single write can be past the size limit, and it must not hold up those behind it.
        if (!isProblem(error, "too-large")) throw error;
        return {
          epoch: "",
          outcomes: envelopes.map(({ id }) => ({ id, status: "refused", problem: error.toJSON() })),
        };
      });
      await this.update(() => this.queue.settle(reply));
    }
  }

  private async pull(): Promise<void> {
    for (let complete = false; !complete && !this.closed; ) {
      const query = { cursor: this.copy.state.cursor };
      const page = await this.request<PullReply>({ path: `${this.path}/pull`, query, frame: replyFrames.pull });
      complete = page.completeAt !== undefined;
      const fetchedHistory = complete && (await this.fetchHistory(page.cursor));
      this.rowsReceived += Object.values(page.rows).reduce((sum, rows) => sum + rows.length, 0);
      const take = async (): Promise<void> => {
        this.copy.take(page);
        await this.copy.save();
        await this.queue.reconcile(page.epoch, page.serverTime);
      };
      await this.update(take, page.cursor === query.cursor && !fetchedHistory ? "status" : "rows");
    }
  }

  /** Fetches each watched query that is new or stale, and says whether there was any. */
  private async fetchHistory(cursor: string): Promise<boolean> {
    const due = [...this.history.keys()].filter((query) => this.history.get(query)?.cursor !== cursor);
    for (const query of due) {
      const { rows } = await this.request<{ rows: RowsByEntity }>({
        path: `${this.path}/history`,
        query,
        frame: replyFrames.history,
      });
      if (this.history.has(query)) this.history.set(query, { cursor, rows });
    }
    return due.length > 0;
  }

  private request<Reply>(request: Request): Promise<Reply> {
    return this.options.api.authorized({ ...request, asUser: this.options.membership.member.userId });
  }

  private async update(change: () => Promise<void>, what: "rows" | "status" = "rows"): Promise<void> {
    await this.stateLock.runExclusive(async () => {
      if (this.closed) return;
      await change();
      if (what === "rows") await this.rebuildView();
    });
    this.changed(what);
  }

  private async rebuildView(): Promise<void> {
    const view = new MemoryTables(this.copy.tables);
    for (const fetched of this.history.values()) {
      for (const [entity, rows] of Object.entries(fetched?.rows ?? {}))
        for (const row of rows) view.put(entity as EntityName, row);
    }
    // An applied write stays on top until a pull has brought its rows, so nothing flickers in between.
    const { version = 0 } = this.copy.state;
    const unconfirmed = this.queue.writes.filter((write) =>
      write.applied ? write.applied.version > version : !write.problem,
    );
    await replay(view, this.membership, unconfirmed);
    this.view = view;
  }
}
