import { setImmediate as nextTurn } from "node:timers/promises";
import { CompiledQuery } from "kysely";
import type { Sql } from "../database/database";

/** PostgreSQL slows down past 64 savepoints in a transaction. */
const MOST_PER_COMMIT = 32;

interface Waiting {
  /** Resolves to how to tell the caller, once that is safe. */
  run(sql: Sql): Promise<() => void>;
  reject(error: unknown): void;
}

async function runAmongOthers(sql: Sql, write: Waiting): Promise<() => void> {
  const execute = (text: string): Promise<unknown> => sql.executeQuery(CompiledQuery.raw(text));
  await execute("savepoint one");
  const answer = await write.run(sql).catch(async (error: unknown) => {
    // A full disk or a lost connection ends the whole transaction, and is then every write's reason.
    await execute("rollback to one").catch(() => Promise.reject(error));
    return () => write.reject(error);
  });
  await execute("release one");
  return answer;
}

/**
 * An organization's writes take turns anyway, so those that wait together share one commit and one wait for the disk.
 * Each applies whole or not at all, and none is answered before the commit.
 */
export class WriteQueue {
  private readonly lines = new Map<string, Waiting[]>();

  constructor(private readonly sql: Sql) {}

  add<Result>(orgId: string, work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const run: Waiting["run"] = (sql) => work(sql).then((result) => () => resolve(result));
      if (!this.lines.get(orgId)?.push({ run, reject })) void this.serve(orgId, [{ run, reject }]);
    });
  }

  private async serve(orgId: string, line: Waiting[]): Promise<void> {
    this.lines.set(orgId, line);
    while (line.length > 0) {
      await nextTurn();
      await this.commit(line.splice(0, MOST_PER_COMMIT));
    }
    this.lines.delete(orgId);
  }

  private async commit(writes: Waiting[]): Promise<void> {
    const answers: (() => void)[] = [];
    try {
      await this.sql.transaction().execute(async (sql) => {
        for (const write of writes)
          answers.push(await (writes.length === 1 ? write.run(sql) : runAmongOthers(sql, write)));
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const write of writes) write.reject(error);
    }
  }
}
