import { omit } from "es-toolkit/object";
import { v4 as newId } from "uuid";
import type { DeviceStorage, StorageChanges } from "./device-storage";
import { QUEUE_PREFIX } from "./device-storage";
import type { PushReply } from "./protocol";
import type { QueuedWrite } from "./queued-write";
import { isApplied, settled, storedWrite } from "./queued-write";
import { isSheet, mentionsAny } from "./targets";

/** Applied writes are kept this long, in case a restore from backup loses them. */
const KEEP_APPLIED_MS = 30 * 24 * 60 * 60 * 1000;

/** A device's writes, in the order in which they were made. Each is on disk before it counts as here. */
export class Queue {
  writes: QueuedWrite[] = [];
  /** Entries that cannot be read. They stay until the user has seen the warning. */
  readonly damagedKeys = new Set<string>();

  static async load(storage: DeviceStorage): Promise<Queue> {
    const queue = new Queue(storage);
    queue.absorb(await storage.load(QUEUE_PREFIX));
    return queue;
  }

  private constructor(private readonly storage: DeviceStorage) {}

  /** Takes in entries as they now are on disk. */
  absorb(entries: StorageChanges): void {
    const writes = this.writes.filter((write) => !entries.has(QUEUE_PREFIX + write.id));
    for (const [key, entry] of entries) {
      this.damagedKeys.delete(key);
      if (storedWrite.allows(entry)) writes.push(entry as QueuedWrite);
      else if (entry !== undefined) this.damagedKeys.add(key);
    }
    this.writes = writes.sort((a, b) => a.sequence - b.sequence);
  }

  nextSequence(): number {
    // Starting from the clock keeps two browser tabs, which share the disk, in order with each other.
    return Math.max(Date.now(), (this.writes.at(-1)?.sequence ?? 0) + 1);
  }

  /** The unapplied writes that create a record which this one mentions. */
  creatorsOf({ name, input }: Pick<QueuedWrite, "name" | "input">, before = Number.POSITIVE_INFINITY): string[] {
    // A sheet never waits on one person's registration: the server leaves that one mark out.
    const needed = isSheet(name) ? omit(input as { records?: unknown }, ["records"]) : input;
    return this.writes
      .filter((write) => write.sequence < before && !isApplied(write) && mentionsAny(needed, write.creates))
      .map((write) => write.id);
  }

  /** Deletes `replacedKey` in the same step. */
  async add(write: QueuedWrite, replacedKey: string | undefined): Promise<void> {
    const entry: StorageChanges = new Map([[QUEUE_PREFIX + write.id, write]]);
    await this.storage.write(replacedKey ? new Map(entry).set(replacedKey, undefined) : entry);
    this.absorb(entry);
  }

  change(put: QueuedWrite[], removed: QueuedWrite[] = []): Promise<void> {
    const changes: StorageChanges = new Map();
    for (const write of removed) changes.set(QUEUE_PREFIX + write.id, undefined);
    for (const write of put) changes.set(QUEUE_PREFIX + write.id, write);
    return this.store(changes);
  }

  settle(reply: PushReply): Promise<void> {
    return this.change(
      reply.outcomes.flatMap((outcome) => {
        const write = this.writes.find(({ id }) => id === outcome.id);
        if (!write || outcome.status === "deferred" || isApplied(write)) return [];
        return outcome.status === "refused" && outcome.attempt < write.attempt ? [] : settled(write, outcome, reply);
      }),
    );
  }

  /** Queues a write that needs attention again, with all that was refused only because of it. */
  resend(write: QueuedWrite): Promise<void> {
    // An applied write's answer is final, so what it left out needs a new write.
    if (write.received)
      return this.change([{ ...write, id: newId(), received: undefined, problem: undefined }], [write]);
    const again = [write];
    for (const later of this.writes) {
      if (later.problem?.code === "dependency-refused" && again.some(({ id }) => later.dependsOn.includes(id)))
        again.push(later);
    }
    return this.change(
      again.map((refused) => ({
        ...refused,
        dependsOn: this.creatorsOf(refused, refused.sequence),
        attempt: refused.attempt + 1,
        problem: undefined,
      })),
    );
  }

  /** Has every unreceived write judged afresh, also one whose refusal was lost on its way here. */
  resendAll(): Promise<void> {
    const unreceived = this.writes.filter(({ received, problem }) => !received && problem?.code !== "declined");
    return this.change(unreceived.map((write) => ({ ...write, attempt: write.attempt + 1, problem: undefined })));
  }

  /** Of an applied write only the notice goes. */
  discard(write: QueuedWrite): Promise<void> {
    return write.received ? this.change([{ ...write, problem: undefined }]) : this.change([], [write]);
  }

  /** Queues again what a server of another epoch received; its receipts then tell which of them it lost. */
  enterEpoch(epoch: string): Promise<void> {
    const doubtful = this.writes.filter(({ received }) => received && received.epoch !== epoch);
    return this.change(doubtful.map((write) => ({ ...write, received: undefined, problem: undefined })));
  }

  dropApplied(which: (write: QueuedWrite) => boolean): Promise<void> {
    return this.change(
      [],
      this.writes.filter((write) => isApplied(write) && !write.problem && which(write)),
    );
  }

  dropExpired(now: number): Promise<void> {
    return this.dropApplied(({ received }) => Number(received?.at) < now - KEEP_APPLIED_MS);
  }

  dropDamaged(): Promise<void> {
    return this.store(new Map([...this.damagedKeys].map((key) => [key, undefined])));
  }

  private async store(changes: StorageChanges): Promise<void> {
    if (changes.size === 0) return;
    await this.storage.write(changes);
    this.absorb(changes);
  }
}
