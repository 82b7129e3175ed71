import type { AddressInfo } from "node:net";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import type { FastifyInstance } from "fastify";
import type { Database } from "../database/database";
import { type DatabaseLocation, openDatabase } from "../database/open";
import { createServer, type ServerOptions } from "../http/server";
import { explainDatabaseError, explainListenError } from "./operator-error";

export interface Address {
  host: string;
  port: number;
}

export interface ServeOptions extends Address {
  data: string;
  url?: string;
  signUp: boolean;
}

export function openOrExplain(location: DatabaseLocation): Promise<Database> {
  return openDatabase(location).catch((error: Error) => {
    throw explainDatabaseError(location, error);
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
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void app.close());
  const local = `http://${host.includes(":") ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
  console.log(`Rollbook is ready at ${options.publicUrl ? `${options.publicUrl} (listening on ${local})` : local}`);
  return app;
}

export async function serve({ data, url, signUp, ...address }: ServeOptions): Promise<void> {
  const { DATABASE_URL } = process.env;
  const database = await openOrExplain(DATABASE_URL ? { url: DATABASE_URL } : { folder: resolve(data) });
  await listen(address, { database, publicUrl: url, signUpOpen: signUp });
}
