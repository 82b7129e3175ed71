import { setImmediate as nextTurn, setTimeout as pause } from "node:timers/promises";
import { Problem } from "@rollbook/core/problems/problem";
import { takeWhile } from "es-toolkit";
import type { Database, OrganizationRow, Sql } from "../database/database";

/** Keeps the wait for a shared commit short. */
const MOST_PER_COMMIT = 32;
/** So that an export still gets on while writes never stop. */
const MOST_PAUSES = 20;

/** The organization's `version` is that of this write. */
type Work<Result> = (sql: Sql, organization: OrganizationRow) => Promise<Result>;

interface Waiting {
  /** Resolves to how to tell the caller, once that is safe. */
  run: Work<() => void>;
  reject(error: unknown): void;
  sheetId: string | undefined;
}

async function lock(sql: Sql, orgId: string): Promise<OrganizationRow> {
  const organization = await sql
    .updateTable("organizations")
    .set((row) => ({ version: row("version", "+", 1) }))
    .where("id", "=", orgId)
    .returningAll()
    .executeTakeFirst();
  if (!organization) throw new Problem("not-a-member");
  return organization;
}

/** The first write, or the sheets of different sessions that stand first. */
function takeNext(line: Waiting[]): Waiting[] {
  const seen = new Set<string>();
  const isNew = (id: string | undefined): boolean => id !== undefined && seen.size < seen.add(id).size;
  const sheets = takeWhile(line.slice(0, MOST_PER_COMMIT), ({ sheetId }) => isNew(sheetId));
  return line.splice(0, Math.max(1, sheets.length));
}

/**
 * An organization's writes take turns, each in a transaction that holds its version counter from the start.
 * Sheets of different sessions cannot affect each other, so those that wait together run side by side and share
 * one wait for the disk. Each write applies whole or not at all, and none is answered before its commit.
 */
export class WriteQueue {
  private readonly lines = new Map<string, Waiting[]>();

  constructor(private readonly database: Database) {}

  /** Give `sheetId` if `work` saves that session's sheet and nothing else. It may then be rolled back and run again. */
  add<Result>(orgId: string, work: Work<Result>, sheetId?: string): Promise<Result> {
    return new Promise((resolve, reject) => {
      const run: Waiting["run"] = (...locked) => work(...locked).then((result) => () => resolve(result));
      const waiting = { run, reject, sheetId };
      const line = this.lines.get(orgId);
      if (line) line.push(waiting);
      else void this.serve(orgId, [waiting]);
    });
  }

  /** For long work on this thread, between its steps. On PostgreSQL, each statement of a write would wait for a step. */
  readonly giveWay = async (): Promise<void> => {
    await nextTurn();
    for (let pauses = 0; pauses < MOST_PAUSES && this.lines.size > 0; pauses++) await pause(1);
  };

  private async serve(orgId: string, line: Waiting[]): Promise<void> {
    this.lines.set(orgId, line);
    while (line.length > 0) {
      await nextTurn();
      await this.commit(orgId, takeNext(line));
    }
    this.lines.delete(orgId);
  }

  private async commit(orgId: string, writes: Waiting[]): Promise<void> {
    let someFailed = false;
    try {
      const answers = await this.database.write(async (sql) => {
        const organization = await lock(sql, orgId);
        const runs = writes.map(({ run }) => run(sql, organization));
        // None may still be running when the transaction is rolled back.
        someFailed = (await Promise.allSettled(runs)).some(({ status }) => status === "rejected");
        return Promise.all(runs);
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const write of writes) {
        if (someFailed && writes.length > 1) await this.commit(orgId, [write]);
        else write.reject(error);
      }
    }
  }
}
