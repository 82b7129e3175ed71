import { rmSync, statfsSync, statSync } from "node:fs";
import { dirname, join } from "node:path";
import type { FastifyBaseLogger } from "fastify";
import { causeOf } from "../cli/operator-error";
import type { Sql } from "../database/database";
import { hasUsers, SQLITE_FILE } from "../database/open";
import { keptFiles, newBackupPath } from "./folder";

const DAY_MS = 24 * 60 * 60 * 1000;
/** Looking often, and not at a set hour, also serves a computer that is switched off at night. */
const LOOK_EVERY_MS = 10 * 60 * 1000;

export interface DailyBackups {
  folder: string;
  sql: Sql;
  keepDays: number;
  log: Pick<FastifyBaseLogger, "info" | "error">;
  write(path: string): Promise<void>;
}

/** Makes a backup if the last one is a day old. Old ones go only while there is a fresh one. */
export async function tendBackups({ folder, sql, keepDays, log, write }: DailyBackups): Promise<void> {
  const ageOf = ({ madeAt }: { madeAt: number }): number => Date.now() - madeAt;
  if (!keptFiles(folder).some((file) => file.kind === "daily.backup" && Math.abs(ageOf(file)) < DAY_MS)) {
    // Backups of an empty database must not push out those of the one that was lost.
    if (!(await hasUsers(sql))) return;
    const path = newBackupPath(folder, "daily.backup");
    const { bavail, bsize } = statfsSync(dirname(path));
    // A backup must not be what fills the database's disk.
    const databaseBytes = statSync(join(folder, SQLITE_FILE), { throwIfNoEntry: false })?.size ?? 0;
    if (bavail * bsize < databaseBytes) throw new Error("the disk is nearly full");
    await write(path);
    log.info({ path, bytes: statSync(path).size }, "backup made");
  }
  for (const file of keptFiles(folder)) if (ageOf(file) >= keepDays * DAY_MS) rmSync(file.path);
}

export async function keepDailyBackups(backups: DailyBackups): Promise<void> {
  await tendBackups(backups).catch((error: Error) => backups.log.error({ cause: causeOf(error) }, "backup failed"));
  setTimeout(keepDailyBackups, LOOK_EVERY_MS, backups).unref();
}
