/** A fault that passes, and that the operator can end. It is no refusal: what met it must be tried again. */
export type Outage = "disk-full" | "database-away";

const OUTAGES: Record<string, Outage> = {
  SQLITE_FULL: "disk-full",
  SQLITE_IOERR_SHMSIZE: "disk-full",
  // PostgreSQL's `disk_full`.
  "53100": "disk-full",
  SQLITE_BUSY: "database-away",
  CONNECTION_LOST: "database-away",
};

export function outageOf(error: unknown): Outage | undefined {
  return OUTAGES[String((error as { code?: string }).code)];
}
