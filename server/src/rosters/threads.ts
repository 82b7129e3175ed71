import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { Semaphore } from "es-toolkit";
import type { JobName } from "./jobs";

/** Enough for a list at the limits, and little enough that the server still fits a machine of 512 MB. */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 180, maxYoungGenerationSizeMb: 12 };
const TIMEOUT_MS = 120_000;
/** An import is several calls in a row, and a new thread takes longer to start than a short list does to read. */
const KEPT_MS = 15_000;
/** After a larger file the thread holds much memory, which only its end gives back. */
const SMALL_FILE_BYTES = 200_000;

// Memory is the whole process's, so the limit on threads is too.
const turns = new Semaphore(1);
const idle = new Map<Worker, NodeJS.Timeout>();

function takeThread(): Worker {
  for (const [worker, retirement] of idle) {
    clearTimeout(retirement);
    idle.delete(worker);
    worker.ref();
    return worker;
  }
  return new Worker(new URL("./roster-thread.js", import.meta.url), {
    resourceLimits: RESOURCE_LIMITS,
  });
}

function keepThread(worker: Worker): void {
  const retire = (): void => {
    idle.delete(worker);
    void worker.terminate();
  };
  worker.unref();
  idle.set(worker, setTimeout(retire, KEPT_MS).unref());
}

/** The server keeps answering meanwhile, and holds neither the libraries nor a file's memory while it is idle. */
export async function onThread<Result>(name: JobName, file: Uint8Array, ...rest: unknown[]): Promise<Result> {
  await turns.acquire();
  let worker: Worker | undefined;
  try {
    worker = takeThread();
    const copy = new Uint8Array(file);
    worker.postMessage({ name, input: [copy, ...rest] }, [copy.buffer]);
    const [result] = await once(worker, "message", { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (file.length < SMALL_FILE_BYTES) keepThread(worker);
    return result;
  } finally {
    if (worker && !idle.has(worker)) await worker.terminate();
    turns.release();
  }
}
