import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { once } from "es-toolkit";
import type { FastifyInstance } from "fastify";
import { describeFault } from "../http/logging";
import { createServer, type ServerOptions } from "../http/server";
import { explainListenError } from "./operator-error";

/** Docker kills a container 10 seconds after asking it to stop. */
const GRACE_MS = 8000;

export interface Address {
  host: string;
  port: number;
}

/** Lets the requests under way finish. A second signal changes nothing, because npm passes on a Ctrl+C that the terminal also sent. */
function stopCleanly(app: FastifyInstance): void {
  const stop = once(async (signal: string) => {
    app.log.info({ signal }, "stopping");
    // A connection that was busy at first would otherwise be kept alive after its reply.
    setInterval(() => app.server.closeIdleConnections(), 50);
    setTimeout(() => {
      app.log.warn("stopped with requests unanswered");
      process.exit();
    }, GRACE_MS);
    await app.close();
    app.log.info("stopped");
    process.exit();
  });
  process.on("SIGINT", stop).on("SIGTERM", stop);
}

function guardLog(app: FastifyInstance): void {
  // A log file on a full disk loses lines, which is no reason to stop serving.
  process.stderr.on("error", () => {});
  // Node itself would print the error's message, which may quote a person's data.
  process.on("uncaughtException", (error) => {
    app.log.fatal({ fault: describeFault(error) }, "crashed");
    process.exit(1);
  });
}

/** Serves the API and the web app until the process is told to stop. */
export async function listen({ host, port }: Address, options: ServerOptions): Promise<FastifyInstance> {
  const app = await createServer({ ...options, webFolder: fileURLToPath(new URL("./web", import.meta.url)) });
  await app.ready();
  await app.listen({ host, port }).catch(async (error: Error) => {
    await app.close();
    throw explainListenError(host, port, error);
  });
  stopCleanly(app);
  guardLog(app);
  const local = `http://${host.includes(":") ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
  console.log(`Rollbook is ready at ${options.publicUrl ? `${options.publicUrl} (listening on ${local})` : local}`);
  return app;
}
