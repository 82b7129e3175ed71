import { existsSync, mkdirSync, renameSync, rmSync, statSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { SQLITE_FILE } from "../database/open";
import { soleConnection } from "../database/sqlite";
import { newBackupPath } from "./folder";
import { type Counter, findExisting, holdsData, inUse, type Rebuild } from "./target";
import { withUnfinishedFile } from "./unfinished";

/** Keeps servers out until the file is closed. One that cannot be read counts as data, since some of it may be saved. */
async function claim(file: Sqlite.Database, where: string): Promise<Counter[] | undefined> {
  try {
    file.pragma("locking_mode = exclusive");
    return await findExisting(soleConnection(file.exec("begin exclusive")));
  } catch (error) {
    if ((error as { code?: string }).code === "SQLITE_BUSY") throw inUse(where);
    if (statSync(file.name).size === 0) throw error;
    return [];
  }
}

async function build(path: string, rebuild: Rebuild, replaced: Counter[]): Promise<void> {
  const file = new Sqlite(path);
  try {
    file.exec("pragma journal_mode = memory; pragma synchronous = full; pragma foreign_keys = off");
    const connection = soleConnection(file);
    await rebuild.createSchema(connection);
    file.exec("begin");
    await rebuild.loadRows(connection);
    if (file.prepare("pragma foreign_key_check").get()) throw new Error("a row of the backup refers to a missing one");
    file.exec("commit; pragma foreign_keys = on");
    await rebuild.finish(connection, replaced);
  } finally {
    file.close();
  }
}

/** Moves or else deletes a database with its log, which would otherwise be replayed into the next file of that name. */
function clearAway(path: string, destination: string | undefined): void {
  for (const suffix of ["", "-wal", "-shm"].filter((suffix) => existsSync(path + suffix))) {
    if (destination) renameSync(path + suffix, destination + suffix);
    else rmSync(path + suffix);
  }
}

/** Builds a new file beside the old one, and swaps them at the end. Resolves to where the old one went, if it held data. */
export async function rebuildSqlite({ folder }: { folder: string }, rebuild: Rebuild): Promise<string | undefined> {
  const where = `The data folder ${folder}`;
  const path = join(folder, SQLITE_FILE);
  const staged = `${path}.partial`;
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const old = new Sqlite(path, { timeout: 0 });
  try {
    const existing = await claim(old, where);
    if (existing && !rebuild.replace) throw holdsData(where);
    return await withUnfinishedFile(staged, async () => {
      await build(staged, rebuild, existing ?? []);
      const setAside = existing && newBackupPath(folder, "before-restore.sqlite");
      old.close();
      clearAway(path, setAside);
      renameSync(staged, path);
      return setAside;
    });
  } finally {
    old.close();
  }
}
