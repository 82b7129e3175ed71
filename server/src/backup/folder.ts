import { existsSync, mkdirSync, readdirSync } from "node:fs";
import { join } from "node:path";

const BACKUPS = "backups";
const OWN_NAME = /^(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z-((?:daily|before-upgrade|before-restore)\..+)$/;

type Kind = "daily.backup" | "before-upgrade.backup" | "before-restore.sqlite";

export interface KeptFile {
  path: string;
  kind: string;
  madeAt: number;
}

/** Like `backups/2027-03-10T090000Z-daily.backup`, within the data folder. */
export function newBackupPath(dataFolder: string, kind: Kind): string {
  mkdirSync(join(dataFolder, BACKUPS), { recursive: true, mode: 0o700 });
  return join(dataFolder, BACKUPS, `${new Date().toISOString().replace(/:|\.\d+/g, "")}-${kind}`);
}

/** The files that Rollbook itself put there, unfinished ones too, and never the operator's own. */
export function keptFiles(dataFolder: string): KeptFile[] {
  const folder = join(dataFolder, BACKUPS);
  return (existsSync(folder) ? readdirSync(folder) : []).flatMap((name) => {
    const [, hour, minute, second, kind] = OWN_NAME.exec(name) ?? [];
    return kind ? { path: join(folder, name), kind, madeAt: Date.parse(`${hour}:${minute}:${second}Z`) } : [];
  });
}
