import type { PostgresPool, PostgresPoolClient } from "kysely";
import type pg from "pg";

/** A connection keeps its prepared statements while it lives, so their number is bounded. */
const MAX_STATEMENTS = 200;
/** Longer ones hold much memory for a length that rarely comes again. */
const MAX_STATEMENT_LENGTH = 8000;
/** Once another process has migrated a table, a prepared `select *` fails with this for as long as its connection lives. */
const RESULT_TYPE_CHANGED = "0A000";
/** A connection's failure, a shutdown or a crash of the server, and a standby that takes no writes. */
const SERVER_GONE = /^(080|57P|25006|25P03)/;

/** Gives every way of not reaching PostgreSQL one code. */
function connectionLost(cause: NodeJS.ErrnoException): Error {
  return Object.assign(new Error(cause.message || cause.code, { cause }), { code: "CONNECTION_LOST" });
}

function preparing(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>();
  const nameOf = (text: string): string | undefined => {
    if (!names.has(text) && names.size < MAX_STATEMENTS && text.length <= MAX_STATEMENT_LENGTH)
      names.set(text, `s${names.size}`);
    return names.get(text);
  };
  let outdated = false;
  let lost = false;
  // Unhandled, this event would end the process.
  client.on("error", () => {
    lost = true;
  });
  const query = async (text: string, values: unknown[]): Promise<pg.QueryResult> => {
    try {
      return await client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
    } catch (error) {
      const { code = "", syscall } = error as NodeJS.ErrnoException;
      outdated ||= code === RESULT_TYPE_CHANGED;
      lost ||= SERVER_GONE.test(code) || syscall !== undefined;
      throw lost ? connectionLost(error as Error) : error;
    }
  };
  // Kysely's type also describes cursors, which are not in use.
  return {
    query,
    release: (discard?: boolean) => client.release(discard || outdated || lost),
  } as unknown as PostgresPoolClient;
}

/** Parsing and planning a statement costs more than running most of them. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect().catch((error: Error) => Promise.reject(connectionLost(error)));
      const prepared = clients.get(client) ?? preparing(client);
      clients.set(client, prepared);
      return prepared;
    },
    end: () => pool.end(),
    options: pool.options,
  };
}
