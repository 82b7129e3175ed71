import { backUp } from "../backup/back-up";
import { newBackupPath } from "../backup/folder";
import type { Database } from "../database/database";
import { type DatabaseLocation, openDatabase } from "../database/open";
import { backupPassphrase } from "./environment";
import { cannot, nameOf } from "./operator-error";

/** A SQLite database is upgraded only once it has been backed up. */
export function openOrExplain(location: DatabaseLocation): Promise<Database> {
  const passphrase = backupPassphrase();
  const beforeUpgrade = async (): Promise<void> => {
    if ("url" in location) return;
    const path = newBackupPath(location.folder, "before-upgrade.backup");
    await backUp(location, { path, passphrase }).catch(cannot("make the backup that an upgrade needs"));
  };
  return openDatabase(location, beforeUpgrade).catch(cannot(`use ${nameOf(location)}`));
}
