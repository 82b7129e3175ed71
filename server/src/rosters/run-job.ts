import { parentPort, workerData } from "node:worker_threads";
import { JOBS, type JobName } from "./jobs";

const { name, input } = workerData as { name: JobName; input: unknown[] };
const job = (await JOBS[name]()) as (...input: unknown[]) => Promise<unknown>;
parentPort?.postMessage(await job(...input));
