import { Worker } from "node:worker_threads";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  Kysely,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";
import type { Database, Sql } from "./database";

/** The thread hands each result on at once, so the default room for new objects would only hold 48 MB of garbage. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 6 };

type Answer = { rows: unknown[]; failure?: object };

/** A connection on a thread of its own, which answers statements in the order in which they were sent. */
class ThreadDriver implements Driver, DatabaseConnection {
  private worker: Worker | undefined;
  /** Ends the transaction for good, since a new thread would answer from outside it. */
  private crash: Error | undefined;
  private readonly waiting: ((answer: Answer) => void)[] = [];

  constructor(private readonly file: { path: string; readonly: boolean }) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.crash) throw this.crash;
    this.worker ??= this.start();
    this.worker.postMessage({ sql, parameters });
    const { rows, failure } = await new Promise<Answer>((resolve) => this.waiting.push(resolve));
    // The code tells a full disk from a fault.
    if (failure) throw Object.assign(new Error(), failure);
    return { rows: rows as Row[] };
  }

  private start(): Worker {
    const options = { workerData: this.file, resourceLimits: RESOURCE_LIMITS };
    return new Worker(new URL("./sqlite-thread.mjs", import.meta.url), options)
      .on("message", (answer: Answer) => this.waiting.shift()?.(answer))
      .on("error", (error: NodeJS.ErrnoException) => {
        const { message, code } = error;
        [this.worker, this.crash] = [undefined, error];
        for (const resolve of this.waiting.splice(0)) resolve({ rows: [], failure: { message, code } });
      });
  }

  streamQuery(): never {
    throw new Error("The reader thread does not stream");
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    return this;
  }

  async beginTransaction(): Promise<void> {
    this.crash = undefined;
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

function dialectOf(driver: Driver, { pipelined }: { pipelined: boolean }): Dialect {
  return {
    createDriver: () => driver,
    // Otherwise Kysely lends the connection to one caller at a time.
    createAdapter: () =>
      Object.defineProperty(new SqliteAdapter(), "supportsMultipleConnections", { value: pipelined }),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}

export function writerThread(path: string): Sql {
  return new Kysely({ dialect: dialectOf(new ThreadDriver({ path, readonly: false }), { pipelined: false }) });
}

/** Reports take turns, and the one whose turn it is may send a statement before the last one's answer. */
export function readerThread(path: string): Pick<Database, "report" | "close"> {
  const driver = new ThreadDriver({ path, readonly: true });
  const inTurns: Sql = new Kysely({ dialect: dialectOf(driver, { pipelined: false }) });
  const direct: Sql = new Kysely({ dialect: dialectOf(driver, { pipelined: true }) });
  return { report: (read) => inTurns.transaction().execute(() => read(direct)), close: () => inTurns.destroy() };
}
