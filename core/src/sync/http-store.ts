import { Mutex } from "async-mutex";
import { sumBy } from "es-toolkit/math";
import { isEqual } from "es-toolkit/predicate";
import { v4 as newId } from "uuid";
import type { CommandInput, CommandName } from "../commands/registry";
import { isQueueable } from "../commands/registry";
import { forgetErased } from "../erasure/forget-erased";
import type { Membership } from "../organizations/organization";
import { PhotoCache } from "../photos/photo-cache";
import type { ProblemCode } from "../problems/catalogue";
import { isProblem, Problem } from "../problems/problem";
import type { EntityName } from "../records/entities";
import type { Filter } from "../records/filter";
import { placeOf } from "../store/backend";
import type { SyncStatus } from "../store/data-store";
import { DataStore } from "../store/data-store";
import { MemoryTables } from "../store/memory-tables";
import type { ApiClient } from "./api-client";
import type { DeviceStorage, StorageChanges } from "./device-storage";
import { COPY_PREFIX, DRAFT_PREFIX, QUEUE_PREFIX } from "./device-storage";
import { LocalCopy } from "./local-copy";
import { OlderRows } from "./older-rows";
import type { OnlineApi } from "./online-api";
import { onlineAt } from "./online-api";
import { hasOutstayed } from "./outstayed";
import { unpackAll } from "./packed-rows";
import { predictIfAble, replay } from "./predict";
import type { OlderQuery, PackedPull } from "./protocol";
import { ENVELOPE_FORMAT, replyFrames } from "./protocol";
import { Queue } from "./queue";
import type { QueuedWrite } from "./queued-write";
import { isApplied, isHeld, isWaiting } from "./queued-write";
import { Sender } from "./sender";
import type { OpenSocket } from "./sync-triggers";
import { SyncTriggers } from "./sync-triggers";
import { isSheet, savedAsNew, targetsOf } from "./targets";

const ENDINGS: Partial<Record<ProblemCode, SyncStatus["connection"]>> = {
  "signed-out": "signed-out",
  "not-a-member": "revoked",
  "app-too-old": "app-too-old",
  "server-too-old": "server-too-old",
};

function connectionAfter(error: unknown): SyncStatus["connection"] {
  return (isProblem(error) && ENDINGS[error.code]) || "offline";
}

export interface HttpStoreOptions {
  api: ApiClient;
  storage: DeviceStorage;
  membership: Membership;
  /** Without it the store syncs only when `sync` is called. */
  openSocket?: OpenSocket | undefined;
}

/** The `DataStore` of a real device: confirmed rows, with the queue replayed on top. */
export class HttpStore extends DataStore {
  private readonly storage: DeviceStorage;
  private readonly online: OnlineApi;
  private readonly sender: Sender;
  private readonly older: OlderRows;
  private readonly photos: PhotoCache;
  private readonly triggers: SyncTriggers | undefined;
  /** Held while the copy, the queue or the view changes, and never while waiting for the network. */
  private readonly stateLock = new Mutex();
  private readonly roundLock = new Mutex();
  private nextRound: Promise<void> | undefined;
  private view = new MemoryTables();
  private connection: SyncStatus["connection"] = "connecting";
  private serverDiskFull = false;
  /** The last cursor for which photos and held writes were looked after. */
  private tendedAt: string | undefined;
  private rowsReceived = 0;
  private closed = false;

  static async open(options: HttpStoreOptions): Promise<HttpStore> {
    const { storage, membership } = options;
    const copy = new LocalCopy(storage, await storage.load(COPY_PREFIX), membership);
    const store = new HttpStore(options, copy, await Queue.load(storage));
    store.absorbDrafts(await storage.load(DRAFT_PREFIX));
    await store.rebuildView();
    storage.shared?.watch((keys) => void store.catchUpWithTab(keys).catch(() => {}));
    if (store.triggers) void store.sync();
    return store;
  }

  private constructor(
    { api, storage, membership, openSocket }: HttpStoreOptions,
    private readonly copy: LocalCopy,
    private readonly queue: Queue,
  ) {
    super();
    const place = placeOf(membership);
    this.storage = storage;
    this.online = onlineAt(api, place);
    this.sender = new Sender(queue, this.online, (change) => this.update(change));
    this.older = new OlderRows(this.online);
    this.photos = new PhotoCache(storage, this.online, (write) => this.update(write, "status"));
    const feed = `/orgs/${place.organizationId}/sync/changes`;
    this.triggers = openSocket && new SyncTriggers(api, feed, openSocket, () => void this.sync());
  }

  get membership(): Membership {
    return this.copy.state.membership;
  }

  now(): number {
    return Date.now() + this.copy.state.clockOffset;
  }

  async run<Name extends CommandName>(name: Name, input: CommandInput<Name>, draftKey?: string): Promise<void> {
    if (!isQueueable(name)) throw new Problem("forbidden");
    await this.stateLock.runExclusive(async () => {
      const write = { id: newId(), name, input, ...this.madeNow() };
      const effect = await predictIfAble(this.view, this.membership, write);
      const queued: QueuedWrite = {
        ...write,
        format: ENVELOPE_FORMAT,
        dependsOn: this.queue.creatorsOf(write),
        creates: effect?.addedIds() ?? savedAsNew(write),
        attempt: 0,
      };
      await this.queue.add(queued, draftKey && DRAFT_PREFIX + draftKey);
      if (effect) this.view.commit(effect);
    });
    this.changed();
    this.syncSoon();
  }

  async rehearse<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<void> {
    const write = { id: newId(), name, input, madeAt: this.now() };
    await this.stateLock.runExclusive(() => predictIfAble(this.view, this.membership, write));
  }

  sync(): Promise<void> {
    // Calls during a round share one more round after it, which sees whatever prompted them.
    this.nextRound ??= this.roundLock.runExclusive(async () => {
      this.nextRound = undefined;
      if (!this.closed) await this.round();
    });
    return this.nextRound;
  }

  async resend(writeId: string, corrected?: object): Promise<void> {
    await this.withRefused(writeId, async (refused) => {
      const changed = { ...refused, input: corrected ?? refused.input };
      // A sheet that is put on another session is made now, since that session may be later than the first attempt.
      const write =
        !isSheet(refused.name) || isEqual(targetsOf(changed), targetsOf(refused))
          ? changed
          : { ...changed, ...this.madeNow() };
      if (corrected) await predictIfAble(this.view, this.membership, write);
      await this.queue.resend(write);
    });
    this.syncSoon();
  }

  discard(writeId: string): Promise<void> {
    return this.withRefused(writeId, (refused) => this.queue.discard(refused));
  }

  acceptLoss(): Promise<void> {
    return this.update(() => this.queue.dropDamaged(), "status");
  }

  watchOlder(query: OlderQuery): { loaded: Promise<boolean>; stop(): void } {
    const stop = this.older.watch(query);
    return { loaded: this.sync().then(() => this.older.has(query)), stop };
  }

  async photo(beneficiaryId: string): Promise<string | undefined> {
    const path = this.get("beneficiaries", beneficiaryId)?.photoPath;
    return path
      ? ((await this.view.findPhoto(beneficiaryId)) ?? this.photos.read(beneficiaryId, path).catch(() => undefined))
      : undefined;
  }

  async close(): Promise<void> {
    this.triggers?.stop();
    await this.stateLock.runExclusive(() => {
      this.closed = true;
      return this.storage.close();
    });
  }

  protected select(entity: EntityName, filter: Filter): unknown[] {
    return this.view.select(entity, filter);
  }

  protected storeDraft(key: string, draft: unknown): Promise<void> {
    return this.stateLock.runExclusive(() => this.storage.write(new Map([[DRAFT_PREFIX + key, draft]])));
  }

  protected describeStatus(): SyncStatus {
    const { synced } = this.copy.state;
    const { writes, damagedKeys } = this.queue;
    return {
      complete: synced !== undefined,
      rowsReceived: this.rowsReceived,
      photosToFetch: this.photos.toFetch,
      connection: this.connection,
      lastSyncedAt: synced?.serverTime,
      waiting: writes.filter(isWaiting),
      held: writes.filter(isHeld),
      needsAttention: writes.filter((write) => write.problem),
      serverDiskFull: this.serverDiskFull,
      lostWrites: damagedKeys.size > 0,
      approvals: synced?.approvals ?? 0,
    };
  }

  private madeNow(): Pick<QueuedWrite, "madeAt" | "deviceTime" | "sequence" | "stamp"> {
    const { synced } = this.copy.state;
    return { madeAt: this.now(), deviceTime: Date.now(), sequence: this.queue.nextSequence(), stamp: synced?.stamp };
  }

  private syncSoon(): void {
    if (this.triggers) void this.sync();
  }

  private async round(): Promise<void> {
    let sendFailure: unknown;
    try {
      do {
        // A write that cannot be sent is no reason to go without the others' changes.
        sendFailure = await this.sender.sendWaiting().catch((error: unknown) => error);
        if (connectionAfter(sendFailure) !== "offline") throw sendFailure;
        await this.pull();
      } while (!sendFailure && this.queue.writes.some(isWaiting));
      this.connection = "online";
    } catch (error) {
      this.connection = connectionAfter(error);
    }
    this.serverDiskFull = isProblem(sendFailure, "disk-full");
    this.changed("status");
    if (this.connection === "online") void this.photos.fetchMissing();
    await this.triggers?.afterRound({ reached: this.connection === "online", sentAll: !sendFailure });
  }

  private async pull(): Promise<void> {
    let page = await this.fetchPage(this.copy.state.cursor);
    while (page.completeAt === undefined) {
      // The server reads the next page while this one is stored.
      const [next, stored] = [this.fetchPage(page.cursor), this.takePage(page)];
      await Promise.allSettled([next, stored]);
      await stored;
      page = await next;
    }
    await this.takePage(page);
    if (await this.older.refresh(page.cursor)) await this.update(async () => {});
    if (this.tendedAt === page.cursor) return;
    await this.update(() => this.forgetDeparted(), "status");
    await this.sender.askAboutHeld();
    await forgetErased(this, this.queue, this.online, (change) => this.update(change));
    this.tendedAt = page.cursor;
  }

  private fetchPage(cursor: string | undefined): Promise<PackedPull> {
    return this.online.call({ path: "/sync/pull", query: { cursor }, frame: replyFrames.pull });
  }

  private takePage(page: PackedPull): Promise<void> {
    const what = page.cursor === this.copy.state.cursor ? "status" : "rows";
    this.rowsReceived += sumBy(Object.values(page.rows), ({ count }) => count);
    return this.update(async () => {
      this.copy.take({ ...page, rows: unpackAll(page.rows) });
      await this.copy.save();
      await this.queue.enterEpoch(page.epoch);
      await this.queue.dropExpired(page.serverTime);
    }, what);
  }

  /** Someone's photo and details must not outstay them in the cache, or in a write that was long since applied. */
  private async forgetDeparted(): Promise<void> {
    const { tables } = this.copy;
    await this.photos.follow(tables);
    await this.queue.dropApplied((write) => this.copy.includes(write) && hasOutstayed(write, tables));
  }

  private async catchUpWithTab(keys: string[]): Promise<void> {
    const reread = async (prefix: string): Promise<StorageChanges> => {
      const changed = keys.filter((key) => key.startsWith(prefix));
      return new Map(await Promise.all(changed.map(async (key) => [key, await this.storage.get(key)] as const)));
    };
    await this.update(
      async () => {
        if (keys.includes(COPY_PREFIX)) this.connection = "signed-out";
        this.queue.absorb(await reread(QUEUE_PREFIX));
        this.absorbDrafts(await reread(DRAFT_PREFIX));
      },
      keys.some((key) => key.startsWith(QUEUE_PREFIX)) ? "rows" : "status",
    );
  }

  private absorbDrafts(stored: StorageChanges): void {
    for (const [key, draft] of stored) this.setDraft(key.slice(DRAFT_PREFIX.length), draft);
  }

  private withRefused(writeId: string, change: (refused: QueuedWrite) => Promise<void>): Promise<void> {
    return this.update(async () => {
      const refused = this.queue.writes.find(({ id, problem }) => id === writeId && problem);
      if (refused) await change(refused);
    });
  }

  private async update(change: () => Promise<void>, what: "rows" | "status" = "rows"): Promise<void> {
    await this.stateLock.runExclusive(async () => {
      if (this.closed) throw new Error("The store is closed");
      try {
        await change();
      } finally {
        if (what === "rows") await this.rebuildView();
        this.changed(what);
      }
    });
  }

  private async rebuildView(): Promise<void> {
    const view = new MemoryTables(this.copy.tables);
    this.older.addTo(view);
    // An applied write stays on top until a pull has brought its rows, so nothing flickers in between.
    const unconfirmed = this.queue.writes.filter((write) =>
      isApplied(write) ? !this.copy.includes(write) : isWaiting(write),
    );
    await replay(view, this.membership, unconfirmed);
    this.view = view;
  }
}
