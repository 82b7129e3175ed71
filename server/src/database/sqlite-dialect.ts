import { Mutex } from "async-mutex";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
} from "kysely";

interface Shared {
  writer: DatabaseConnection;
  spare: DatabaseConnection;
  turn: Mutex;
}

/** Takes its turn on the writer only once it needs to. A lone select that finds the writer busy reads the last commit instead. */
class LazyConnection implements DatabaseConnection {
  release: (() => void) | undefined;

  constructor(private readonly shared: Shared) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { writer, spare, turn } = this.shared;
    if (!this.release && query.sql.startsWith("select ")) return (turn.isLocked() ? spare : writer).executeQuery(query);
    this.release ??= await turn.acquire();
    return writer.executeQuery(query);
  }

  streamQuery(): never {
    throw new Error("Streaming would hold the writer; read in pages");
  }
}

function driverOn(writerFile: SqliteDatabase, spareFile: SqliteDatabase): Driver {
  const [writer, spare] = [new SqliteDriver({ database: writerFile }), new SqliteDriver({ database: spareFile })];
  const run = (statement: string) => async (connection: DatabaseConnection) =>
    void (await connection.executeQuery(CompiledQuery.raw(statement)));
  let shared: Shared;
  return {
    async init() {
      await Promise.all([writer.init(), spare.init()]);
      shared = { writer: await writer.acquireConnection(), spare: await spare.acquireConnection(), turn: new Mutex() };
    },
    acquireConnection: async () => new LazyConnection(shared),
    releaseConnection: async (connection) => (connection as LazyConnection).release?.(),
    beginTransaction: run("begin"),
    commitTransaction: run("commit"),
    rollbackTransaction: run("rollback"),
    async destroy() {
      await shared.turn.waitForUnlock();
      // The last connection to close folds the log into the file, which one that only reads cannot do.
      await spare.destroy();
      await writer.destroy();
    },
  };
}

/** SQLite with one writer, on which a long transaction such as an import holds up no read. */
export function sqliteDialect(writer: SqliteDatabase, spare: SqliteDatabase): Dialect {
  return Object.assign(new SqliteDialect({ database: writer }), {
    createDriver: () => driverOn(writer, spare),
    createAdapter: () =>
      Object.defineProperties(new SqliteAdapter(), {
        supportsMultipleConnections: { value: true },
        // SQLite can roll a migration back, which Kysely does not assume. Half a schema would never open again.
        supportsTransactionalDdl: { value: true },
      }),
  });
}
