import { once } from "node:events";
import { Worker } from "node:worker_threads";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";

/** The thread hands each result on at once, so the default room for new objects would only hold 48 MB of garbage. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 6 };

/** A connection on a thread of its own. Kysely's SQLite adapter lends it to one caller at a time. */
class ThreadDriver implements Driver, DatabaseConnection {
  private worker: Worker | undefined;

  constructor(private readonly file: { path: string; readonly: boolean }) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    this.worker ??= new Worker(new URL("./sqlite-thread.mjs", import.meta.url), {
      workerData: this.file,
      resourceLimits: RESOURCE_LIMITS,
    }).on("error", () => {
      this.worker = undefined;
    });
    this.worker.postMessage({ sql, parameters });
    const [{ rows, failure }] = (await once(this.worker, "message")) as [{ rows: Row[]; failure?: object }];
    // The code tells a full disk from a fault.
    if (failure) throw Object.assign(new Error(), failure);
    return { rows };
  }

  streamQuery(): never {
    throw new Error("The reader thread does not stream");
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    return this;
  }

  async beginTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw("begin"));
  }

  async commitTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw("commit"));
  }

  async rollbackTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw("rollback"));
  }

  async releaseConnection(): Promise<void> {}

  async destroy(): Promise<void> {
    await this.worker?.terminate();
  }
}

export function threadDialect(path: string, { readonly = true } = {}): Dialect {
  return {
    createDriver: () => new ThreadDriver({ path, readonly }),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
