import { EventEmitter } from "node:events";
import { Kysely, PostgresDialect, sql as raw } from "kysely";
import pg from "pg";
import type { Database, Sql } from "./database";

const CHANNEL = "rollbook_changes";
const RECONNECT_MS = 1000;

/** Passes on notifications, reconnecting for as long as it takes. Devices poll for what is missed meanwhile. */
function listen(config: pg.ClientConfig, changes: EventEmitter): () => Promise<void> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;
  const connect = (): void => {
    client = new pg.Client(config);
    client.on("notification", ({ payload }) => changes.emit("change", payload));
    // A broken connection also ends, which is handled below.
    client.on("error", () => {});
    client.once("end", () => {
      if (!stopped) retry = setTimeout(connect, RECONNECT_MS);
    });
    client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .catch(() => client.end());
  };
  connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export function openPostgres(connectionString: string): Database {
  const types = new pg.TypeOverrides();
  // Versions and counts arrive as text otherwise. None comes near 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = { connectionString, types, connectionTimeoutMillis: 10_000 };
  const pool = new pg.Pool(config);
  // A connection that breaks is replaced, and a query on it rejects; unhandled, the event would end the process.
  pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));

  const sql: Sql = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const changes = new EventEmitter();
  const stopListening = listen(config, changes);
  return {
    engine: "postgres",
    sql,
    report: (read) =>
      sql
        .transaction()
        .setIsolationLevel("repeatable read")
        .setAccessMode("read only")
        .execute(async (snapshot) => {
          // Compiling a report's plan takes longer than running it.
          await raw`set local jit = off`.execute(snapshot);
          return read(snapshot);
        }),
    publish: async (organizationId) => void (await raw`select pg_notify(${CHANNEL}, ${organizationId})`.execute(sql)),
    subscribe: (listener) => void changes.on("change", listener),
    analyze: async () => void (await raw`vacuum analyze`.execute(sql)),
    async close() {
      await stopListening();
      await sql.destroy();
    },
  };
}
