import { execFile, execFileSync } from "node:child_process";
import { chownSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { globSync } from "tinyglobby";
import which from "which";

/** Debian keeps PostgreSQL's server programs off the PATH. */
export const PG_CTL =
  which.sync("pg_ctl", { nothrow: true }) ??
  globSync("*/bin/pg_ctl", { cwd: "/usr/lib/postgresql", absolute: true })[0];

/** A PostgreSQL server of a test's own, which it may stop. Only a socket in its private folder reaches it. */
export async function throwawayPostgres() {
  const folder = mkdtempSync(join(tmpdir(), "rollbook-postgres-"));
  // PostgreSQL refuses to run as root.
  const [uid, gid] =
    process.getuid() === 0 ? ["-u", "-g"].map((flag) => Number(execFileSync("id", [flag, "postgres"]))) : [];
  if (uid) chownSync(folder, uid, gid);
  const control = (...words) => promisify(execFile)(PG_CTL, ["-D", "data", ...words], { cwd: folder, uid, gid });
  const postgres = {
    url: `postgres://rollbook@/postgres?host=${folder}`,
    start: () => control("start", "-l", "log", "-o", `-k ${folder} -c listen_addresses=`),
    /** "fast" says goodbye to each connection, and "immediate" is a crash. */
    stop: (mode) => control("stop", "-m", mode),
    remove: () => postgres.stop("immediate").finally(() => rmSync(folder, { recursive: true })),
  };
  await control("init", "-o", "-U rollbook -E UTF8 --locale C --auth trust --no-sync");
  await postgres.start();
  return postgres;
}
