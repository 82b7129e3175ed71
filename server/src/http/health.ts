import { Problem } from "@rollbook/core/problems/problem";
import { TimeoutError, withTimeout } from "es-toolkit";
import type { FastifyInstance } from "fastify";
import type { Services } from "../services";
import { documented, objectOf, TEXT } from "./openapi";

/** A database whose network is cut gives no error, only silence. */
const PATIENCE_MS = 3000;

export function healthRoute(app: FastifyInstance, { database }: Services): void {
  const health = documented(() => ({
    summary: "Whether the server can reach its database",
    reply: objectOf({ status: TEXT }),
    public: true,
  }));
  const ask = (): Promise<unknown> => database.sql.selectFrom("settings").select("name").limit(1).execute();
  app.get("/health", health, async () => {
    await withTimeout(ask, PATIENCE_MS).catch((error: unknown) => {
      throw error instanceof TimeoutError ? new Problem("database-away") : error;
    });
    return { status: "ok" };
  });
}
