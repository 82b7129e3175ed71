import { v7 } from "uuid";

/** Gives rising UUIDs that begin with a time. Drawing randomness for each would be most of their cost. */
export function orderedIds(msecs = Date.now()): () => string {
  // The process's microseconds order the calls of one millisecond.
  const start = v7({ msecs, seq: (performance.now() * 1000) >>> 0 }).slice(0, -8);
  let count = 0;
  return () => start + (count++).toString(16).padStart(8, "0");
}

/** Below every id of that time, and above every earlier one. */
export function firstIdAt(msecs: number): string {
  return v7({ msecs: Math.max(0, msecs), seq: 0, random: new Uint8Array(16) });
}
