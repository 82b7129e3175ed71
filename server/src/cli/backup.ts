import { existsSync, statSync } from "node:fs";
import { backUp } from "../backup/back-up";
import { exitOnSignals } from "../backup/unfinished";
import { backupPassphrase, locateExistingDatabase } from "./environment";
import { cannot, nameOf, OperatorError } from "./operator-error";

export async function backup(path: string, { data }: { data: string }): Promise<void> {
  const location = locateExistingDatabase(data);
  const passphrase = backupPassphrase();
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Give the backup a new file name.`);
  exitOnSignals();
  await backUp(location, { path, passphrase }).catch(cannot(`back up ${nameOf(location)} to ${path}`));
  const megabytes = Math.max(0.1, statSync(path).size / 1e6).toFixed(1);
  const protection = passphrase
    ? "It is encrypted, and cannot be restored without its passphrase."
    : "It holds personal data and is not encrypted. To encrypt backups, set ROLLBOOK_BACKUP_PASSPHRASE.";
  console.log(`Wrote ${path} (${megabytes} MB). ${protection}`);
}
