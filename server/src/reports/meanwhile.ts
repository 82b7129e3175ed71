import { setImmediate as nextTurn } from "node:timers/promises";

/** Does `work` on this thread once the database has begun on `reading`. */
export async function meanwhile<Read, Done>(
  reading: Promise<Read>,
  work: () => Done | Promise<Done>,
): Promise<[Read, Done]> {
  const working = nextTurn().then(work);
  // Neither may still be using the connection when the other's failure hands it on to another report.
  await Promise.allSettled([reading, working]);
  return [await reading, await working];
}
