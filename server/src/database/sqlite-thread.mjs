// JavaScript, because Node 20 starts a worker from its file and cannot run TypeScript.
import { parentPort, workerData } from "node:worker_threads";
import Sqlite from "better-sqlite3";

const file = new Sqlite(workerData.path, { readonly: workerData.readonly });
// Long reads pass each page once, so the default of 16 MB would hold little that is asked for again.
file.pragma("cache_size = -4000");

parentPort?.on("message", (/** @type {{ sql: string, parameters: unknown[] }} */ { sql, parameters }) => {
  try {
    const statement = file.prepare(sql);
    if (!statement.reader) statement.run(parameters);
    parentPort?.postMessage({ rows: statement.reader ? statement.all(parameters) : [] });
  } catch (error) {
    parentPort?.postMessage({ failure: { message: String(error), code: Object(error).code } });
  }
});
