import { intersection } from "es-toolkit/array";
import { isProblem, Problem } from "../problems/problem";
import type { OnlineApi } from "./online-api";
import type { Envelope, PushReply, PushRequest } from "./protocol";
import { ENVELOPE_FORMAT, MAX_ENVELOPES_PER_PUSH, replyFrames } from "./protocol";
import type { Queue } from "./queue";
import { isHeld, isWaiting } from "./queued-write";
import { mentionsAny, targetsOf } from "./targets";

/** Even at three bytes a character, a push of this size stays under the server's 2 MB. */
const MAX_PUSH_CHARACTERS = 600_000;

/** Gets a queue's writes to the server, in order. */
export class Sender {
  /** Drops to one after a failure, so that a weak signal is never asked for more than it can carry. */
  private batchSize = MAX_ENVELOPES_PER_PUSH;

  constructor(
    private readonly queue: Queue,
    private readonly online: OnlineApi,
    /** Every change to the queue goes through this. */
    private readonly update: (change: () => Promise<void>) => Promise<void> = (change) => change(),
  ) {}

  /** Rejects if anything is still waiting afterwards. */
  async sendWaiting(): Promise<void> {
    const deferred = new Set<string>();
    for (let envelopes = this.nextBatch(deferred); envelopes.length > 0; envelopes = this.nextBatch(deferred)) {
      const reply = await this.push({ envelopes }).catch((error: unknown) => this.afterFailure(error, envelopes));
      for (const { id, status } of reply.outcomes) if (status === "deferred") deferred.add(id);
      await this.take(reply);
    }
    if (deferred.size > 0) throw new Problem("internal");
  }

  /** Learns what an Admin has decided about the writes that were held. */
  async askAboutHeld(): Promise<void> {
    const held = this.queue.writes.filter(isHeld).map(({ id }) => id);
    if (held.length > 0) await this.take(await this.push({ envelopes: [], held }));
  }

  private async push(body: Omit<PushRequest, "epoch">): Promise<PushReply> {
    const epoch = this.queue.writes.find(({ received }) => received)?.received?.epoch;
    const request = { method: "POST", path: "/sync/push", body: { ...body, epoch }, frame: replyFrames.push } as const;
    const reply = await this.online.call<PushReply>(request);
    this.batchSize = Math.min(this.batchSize * 4, MAX_ENVELOPES_PER_PUSH);
    return reply;
  }

  /** A write that the server cannot even read must not hold up those behind it. */
  private afterFailure(error: unknown, [first, ...others]: Envelope[]): PushReply {
    this.batchSize = 1;
    if (!first || !isProblem(error, "too-large", "invalid", "bad-request")) throw error;
    const refusal = { id: first.id, status: "refused", attempt: first.attempt ?? 0, problem: error.toJSON() } as const;
    return { epoch: "", serverTime: 0, outcomes: others.length > 0 ? [] : [refusal] };
  }

  private take(reply: PushReply): Promise<void> {
    return this.update(async () => {
      if (reply.epoch) await this.queue.enterEpoch(reply.epoch);
      await this.queue.settle(reply);
    });
  }

  /** A write on which the server failed is passed over, with those that must not overtake it. */
  private nextBatch(deferred: Set<string>): Envelope[] {
    const envelopes: Envelope[] = [];
    const passed = { targets: [] as string[], creates: [] as string[] };
    let characters = 0;
    // Delays in the network must not date a write before the one that this device made before it.
    let notBefore = 0;
    for (const write of this.queue.writes) {
      if (write.received) notBefore = Math.max(notBefore, write.madeAt);
      if (!isWaiting(write)) continue;
      const { format, id, name, input, dependsOn, attempt, madeAt, stamp } = write;
      if (format > ENVELOPE_FORMAT) throw new Problem("app-too-old");
      if (
        deferred.has(id) ||
        intersection(targetsOf(write), passed.targets).length > 0 ||
        mentionsAny(input, passed.creates)
      ) {
        passed.targets.push(...targetsOf(write));
        passed.creates.push(...write.creates);
        continue;
      }
      characters += JSON.stringify(input).length;
      if (envelopes.length > 0 && characters > MAX_PUSH_CHARACTERS) break;
      const ageMs = Date.now() - write.deviceTime;
      envelopes.push({
        format,
        id,
        name,
        input,
        dependsOn,
        attempt,
        ageMs,
        madeAt,
        notBefore,
        ...(stamp && { stamp }),
      });
      if (envelopes.length === this.batchSize) break;
    }
    return envelopes;
  }
}
