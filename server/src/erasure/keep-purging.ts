import { setTimeout as pause } from "node:timers/promises";
import { Mutex } from "async-mutex";
import type { FastifyInstance } from "fastify";
import type { Services } from "../services";
import { purgeIfDue } from "./purge";

const RETRY_MS = 10 * 60_000;
/** A request must be answered before its client or a proxy gives up. The purge then goes on without it. */
const LONGEST_WAIT_MS = 25_000;
/** On SQLite every organization's writes wait for a purge, so purges get at most a quarter of the time. */
const REST_FACTOR = 3;

/** Returns how to purge now. One that a crash or a full disk prevented is made up for later. */
export function keepPurging(app: FastifyInstance, { database, logFault }: Services): () => Promise<void> {
  const turn = new Mutex();
  const closing = new AbortController();
  let restedAt = 0;
  const restAndPurge = async (): Promise<void> => {
    await pause(Math.max(0, restedAt - performance.now()), undefined, { signal: closing.signal });
    const start = performance.now();
    await purgeIfDue(database, closing.signal);
    restedAt = performance.now() + (performance.now() - start) * REST_FACTOR;
  };
  const purge = (): Promise<void> =>
    turn.runExclusive(restAndPurge).catch((error: Error) => {
      if (!closing.signal.aborted) logFault("purge after erasure failed", error);
    });
  const timer = setInterval(purge, RETRY_MS).unref();
  app.addHook("onReady", async () => void purge());
  app.addHook("preClose", async () => {
    clearInterval(timer);
    closing.abort();
    await turn.waitForUnlock();
  });
  return () => Promise.race([purge(), pause(LONGEST_WAIT_MS, undefined, { ref: false })]);
}
