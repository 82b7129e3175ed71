import { type CheckedBackup, checkBackup } from "../backup/check";
import { type RestoreOptions, restore as restoreInto } from "../backup/restore";
import { exitOnSignals } from "../backup/unfinished";
import { backupPassphrase, locateDatabase } from "./environment";
import { cannot, nameOf } from "./operator-error";

interface Flags extends RestoreOptions {
  data: string;
  check?: boolean;
}

const COUNTED = { organizations: "organizations", beneficiaries: "people", attendance: "marks", photos: "photos" };

function summarize({ madeAt, tables }: CheckedBackup): string {
  const counts = Object.entries(COUNTED).map(([table, label]) => `${label}: ${tables.get(table)?.rowCount}`);
  return `the backup of ${madeAt.slice(0, 10)} ${madeAt.slice(11, 16)} UTC (${counts.join(", ")})`;
}

export async function restore(path: string, { data, check, ...options }: Flags): Promise<void> {
  const location = locateDatabase(data);
  const backup = await checkBackup({ path, passphrase: backupPassphrase() });
  if (check) return console.log(`${path} is whole. It is ${summarize(backup)}.`);
  exitOnSignals();
  const where = nameOf(location);
  const { setAside, mostCodesSkipped } = await restoreInto(location, backup, options).catch(
    cannot(`restore into ${where}`),
  );
  const lines = [
    `Restored ${summarize(backup)} into ${where}.`,
    setAside && `The replaced database is now ${setAside}.`,
    "Everyone must sign in again. Their devices then resend what they recorded in the last 30 days.",
    mostCodesSkipped > 0 &&
      `New beneficiary codes skip up to ${mostCodesSkipped} numbers, so that none is given twice.`,
    "Revocations, erasures and withdrawals of consent made after the backup are undone. Have each Admin repeat them now.",
    "So are later changes of roles and passwords, new accounts, imports and merges.",
  ];
  console.log(lines.filter(Boolean).join("\n"));
}
