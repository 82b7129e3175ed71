import type { CommandName } from "../commands/registry";
import type { ProblemDocument } from "../problems/problem";
import { type DeviceStorage, entriesUnder } from "./device-storage";
import { type Envelope, MAX_ENVELOPES_PER_PUSH, type PushReply } from "./protocol";

const QUEUE_PREFIX = "queue/";
/** Acknowledged writes are kept this long, in case a restore from backup loses them. */
const KEEP_ACKNOWLEDGED_MS = 30 * 24 * 60 * 60 * 1000;
/** Even at three bytes a character, a push of this size stays under the server's 2 MB. */
const MAX_PUSH_CHARACTERS = 600_000;

export interface QueuedWrite {
  format: number;
  id: string;
  name: CommandName;
  input: unknown;
  dependsOn: string[];
  /** Ids of the records that it creates. */
  creates: string[];
  sequence: number;
  /** By the device's own clock, and used only to tell the write's age. */
  deviceTime: number;
  /** By the server's clock: the device's estimate, until the server has ruled. */
  madeAt: number;
  /** The last sync before the write, by the server's clock. */
  syncedAt: number;
  applied?: { epoch: string; version: number } | undefined;
  /** Why the server refused it. Together with `applied`: what the server left out. */
  problem?: ProblemDocument | undefined;
}

export function isWaiting(write: QueuedWrite): boolean {
  return !write.applied && !write.problem;
}

/** A device's writes, in the order in which they were made. Each is on disk before it counts as here. */
export class Queue {
  writes: QueuedWrite[];

  constructor(
    private readonly storage: DeviceStorage,
    stored: Map<string, unknown>,
  ) {
    this.writes = inOrder(entriesUnder<QueuedWrite>(stored, QUEUE_PREFIX).map(([, write]) => write));
  }

  nextSequence(): number {
    // Starting from the clock keeps two browser tabs, which share the disk, in order with each other.
    return Math.max(Date.now(), (this.writes.at(-1)?.sequence ?? 0) + 1);
  }

  /** The unapplied writes that create a record which `input` mentions. */
  creatorsOf(input: unknown): string[] {
    const mentioned = JSON.stringify(input);
    return this.writes
      .filter((write) => !write.applied && write.creates.some((id) => mentioned.includes(id)))
      .map((write) => write.id);
  }

  async change(put: QueuedWrite[], removed: QueuedWrite[] = []): Promise<void> {
    if (put.length + removed.length === 0) return;
    const changes = new Map<string, unknown>();
    for (const write of removed) changes.set(QUEUE_PREFIX + write.id, undefined);
    for (const write of put) changes.set(QUEUE_PREFIX + write.id, write);
    await this.storage.write(changes);
    this.writes = inOrder([...this.writes.filter((write) => !changes.has(QUEUE_PREFIX + write.id)), ...put]);
  }

  nextPush(): Envelope[] {
    const envelopes: Envelope[] = [];
    let characters = 0;
    // Delays in the network must not date a write before the one that this device made before it.
    let previousMadeAt = 0;
    for (const write of this.writes) {
      if (write.applied) previousMadeAt = Math.max(previousMadeAt, write.madeAt);
      if (!isWaiting(write)) continue;
      const { format, id, name, input, dependsOn } = write;
      characters += JSON.stringify(input).length;
      if (envelopes.length > 0 && characters > MAX_PUSH_CHARACTERS) break;
      const notBefore = Math.max(write.syncedAt, previousMadeAt);
      envelopes.push({ format, id, name, input, dependsOn, ageMs: Date.now() - write.deviceTime, notBefore });
      if (envelopes.length === MAX_ENVELOPES_PER_PUSH) break;
    }
    return envelopes;
  }

  settle({ epoch, outcomes }: PushReply): Promise<void> {
    const settled = outcomes.flatMap((outcome): QueuedWrite[] => {
      const write = this.writes.find(({ id }) => id === outcome.id);
      if (!write) return [];
      if (outcome.status === "refused") return [{ ...write, problem: outcome.problem }];
      return [
        { ...write, madeAt: outcome.madeAt, applied: { epoch, version: outcome.version }, problem: outcome.notice },
      ];
    });
    return this.change(settled);
  }

  /** A new id, because the server remembers its answer to the old one. What depended on it follows. */
  resend(id: string, newId: string): Promise<void> {
    const refused = this.writes.filter((write) => write.id === id && write.problem);
    const renewed = refused.map((write) => ({ ...write, id: newId, applied: undefined, problem: undefined }));
    const dependents = this.writes
      .filter((write) => refused.length > 0 && write.dependsOn.includes(id))
      .map((write) => ({ ...write, dependsOn: write.dependsOn.map((other) => (other === id ? newId : other)) }));
    return this.change([...renewed, ...dependents], refused);
  }

  discard(id: string): Promise<void> {
    return this.change(
      [],
      this.writes.filter((write) => write.id === id && write.problem),
    );
  }

  /** Queues again what a server of another epoch applied; its receipts then tell which of them it lost. */
  reconcile(epoch: string, now: number): Promise<void> {
    const applied = this.writes.filter((write) => write.applied && !write.problem);
    const doubtful = applied.filter((write) => write.applied?.epoch !== epoch);
    const expired = applied.filter(
      (write) => write.applied?.epoch === epoch && write.madeAt < now - KEEP_ACKNOWLEDGED_MS,
    );
    return this.change(
      doubtful.map((write) => ({ ...write, applied: undefined })),
      expired,
    );
  }

  dropAcknowledged(): Promise<void> {
    return this.change(
      [],
      this.writes.filter((write) => write.applied && !write.problem),
    );
  }
}

function inOrder(writes: QueuedWrite[]): QueuedWrite[] {
  return writes.sort((a, b) => a.sequence - b.sequence);
}
