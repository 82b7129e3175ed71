import { parentPort } from "node:worker_threads";
import { JOBS, type JobName } from "./jobs";

parentPort?.on("message", async ({ name, input }: { name: JobName; input: unknown[] }) => {
  const job = (await JOBS[name]()) as (...input: unknown[]) => Promise<unknown>;
  parentPort?.postMessage(await job(...input));
});
