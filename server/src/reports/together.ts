import { setImmediate as nextTurn } from "node:timers/promises";

/**
 * `Promise.all` for reads of one snapshot, which the database answers while this thread counts what has come.
 * A failure waits for the others, since none may still be using the connection when it passes to another request.
 */
export async function together<Reads extends unknown[] | []>(
  reads: Reads,
): Promise<{ [Index in keyof Reads]: Awaited<Reads[Index]> }> {
  await Promise.allSettled(reads);
  return Promise.all(reads);
}

/** Does `work` on this thread once the database has been sent the reads beside it. */
export function meanwhile<Done>(work: () => Done | Promise<Done>): Promise<Done> {
  return nextTurn().then(work);
}
