import { existsSync } from "node:fs";
import { join, resolve } from "node:path";
import { MIN_PASSPHRASE_LENGTH } from "../backup/encryption";
import { type DatabaseLocation, SQLITE_FILE } from "../database/open";
import type { MailSettings } from "../mail/mailer";
import { OperatorError } from "./operator-error";

// Settings that hold a secret have no option, because every user of a machine can read a command line.

export function locateDatabase(folder: string): DatabaseLocation {
  const { DATABASE_URL: url } = process.env;
  if (!url) return { folder: resolve(folder) };
  if (!/^postgres(ql)?:\/\//.test(url))
    throw new OperatorError("DATABASE_URL must look like postgres://user:password@localhost/rollbook.");
  return { url };
}

/** For commands on which a mistyped folder must not make a new, empty database. */
export function locateExistingDatabase(folder: string): DatabaseLocation {
  const location = locateDatabase(folder);
  if ("folder" in location && !existsSync(join(location.folder, SQLITE_FILE)))
    throw new OperatorError(`There is no Rollbook database in ${location.folder}. Name its folder with --data.`);
  return location;
}

export function backupPassphrase(): string | undefined {
  const passphrase = process.env.ROLLBOOK_BACKUP_PASSPHRASE || undefined;
  if (passphrase && passphrase.length < MIN_PASSPHRASE_LENGTH)
    throw new OperatorError(`ROLLBOOK_BACKUP_PASSPHRASE needs at least ${MIN_PASSPHRASE_LENGTH} characters.`);
  return passphrase;
}

export function mailSettings(publicUrl: string | undefined): MailSettings | undefined {
  const { SMTP_URL: smtpUrl, MAIL_FROM: from } = process.env;
  if (!smtpUrl) return undefined;
  if (!/^smtps?:$/.test(URL.parse(smtpUrl)?.protocol ?? ""))
    throw new OperatorError("SMTP_URL must look like smtps://user:password@mail.example.org.");
  if (!from || !publicUrl)
    throw new OperatorError("With SMTP_URL, also set MAIL_FROM, and give --url for the links in mails.");
  return { smtpUrl, from, publicUrl };
}
