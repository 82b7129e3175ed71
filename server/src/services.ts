import type { Tokens } from "./accounts/tokens";
import type { WriteQueue } from "./commands/write-queue";
import type { Database } from "./database/database";
import type { Mailer } from "./mail/mailer";
import type { LedgerPacker } from "./reports/ledger/packer";
import type { ChangeFeed } from "./sync/change-feed";

/** What every route works with. One set per server, so tests can run many servers side by side. */
export interface Services {
  database: Database;
  writeQueue: WriteQueue;
  tokens: Tokens;
  changeFeed: ChangeFeed;
  ledgerPacker: LedgerPacker;
  /** Absent unless the operator has set up SMTP. */
  mailer: Mailer | undefined;
  /** For a fault that is handled, so that the operator still hears of it. */
  logFault(what: string, error: Error): void;
  /** Epoch milliseconds. */
  now(): number;
}
