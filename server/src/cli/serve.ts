import { execFile } from "node:child_process";
import type { LogLevel } from "fastify";
import { keepDailyBackups } from "../backup/daily";
import { locateDatabase, mailSettings } from "./environment";
import { type Address, listen } from "./listen";
import { openOrExplain } from "./open-database";

const DEFAULT_KEEP_DAYS = 7;

interface ServeOptions extends Address {
  data: string;
  url?: string;
  signUp: boolean;
  trustProxy?: string[];
  keepBackups?: number;
  logLevel: LogLevel;
}

/** In a process of its own, a backup takes no turns from requests, and gives all of its memory back. */
function backUpAside(folder: string, path: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const commandLine = [String(process.argv[1]), "backup", path, "--data", folder];
    const end = (): void => void child.kill();
    const child = execFile(process.execPath, commandLine, (error, _, complaint) => {
      process.off("exit", end);
      if (error) reject(new Error(complaint.trim() || `it ended with ${error.signal ?? error.code}`));
      else resolve();
    });
    process.once("exit", end);
  });
}

export async function serve({
  host,
  port,
  data,
  url,
  signUp,
  trustProxy,
  keepBackups,
  logLevel,
}: ServeOptions): Promise<void> {
  const mail = mailSettings(url);
  const location = locateDatabase(data);
  const database = await openOrExplain(location);
  const { log } = await listen(
    { host, port },
    { database, publicUrl: url, signUpOpen: signUp, mail, trustProxy, logLevel },
  );
  // PostgreSQL's servers may be many, and need have no disk of their own.
  const keepDays = keepBackups ?? (database.engine === "sqlite" ? DEFAULT_KEEP_DAYS : 0);
  const write = (path: string): Promise<void> => backUpAside(data, path);
  if (keepDays > 0) void keepDailyBackups({ folder: data, sql: database.sql, keepDays, log, write });
}
