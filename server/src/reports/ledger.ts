import type { Day } from "@rollbook/core/calendar/days";
import { all, atLeast, atMost, EVERYTHING } from "@rollbook/core/records/filter";
import { groupBy, sumBy } from "es-toolkit";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import type { Sheet } from "./sheet";
import { HELD, SheetSource } from "./sheet-source";

/** Sheets are fetched about this many at a time, so that packing them never holds up another request for long. */
const SHEETS_PER_READ = 200;

/** A reader on one snapshot of the database, and the organization's version in it. */
export interface Snapshot {
  reader: ScopedReader;
  version: number;
}

interface DayCount {
  date: Day;
  sessions: number;
}

/** These were the day's sheets in every version from `since` to `until`. */
interface KeptDay {
  sheets: Sheet[];
  since: number;
  until: number;
}

/** The highest version on each day that has had a sheet written since `version`. */
async function daysWrittenAfter(reader: ScopedReader, version: number): Promise<Map<unknown, number>> {
  const written = await reader
    .from("sessions", atLeast("version", version + 1))
    .select(["date", "version"])
    .execute();
  const latest = new Map<unknown, number>();
  for (const row of written) latest.set(row.date, Math.max(Number(row.version), latest.get(row.date) ?? 0));
  return latest;
}

function* inBatches(days: DayCount[]): Generator<Day[]> {
  let batch: DayCount[] = [];
  for (const day of days) {
    batch.push(day);
    if (day !== days.at(-1) && sumBy(batch, ({ sessions }) => sessions) < SHEETS_PER_READ) continue;
    yield batch.map(({ date }) => date);
    batch = [];
  }
}

/**
 * The marks of one scope's held sessions, packed in memory, so that they can be counted by person in milliseconds.
 * It holds ids and statuses only. Each read checks every day against the reader's snapshot, so it is never stale,
 * whichever process made a change: a write gives its session a new version, and a removal lowers the day's count.
 */
export class Ledger extends SheetSource {
  private readonly days = new Map<Day, KeptDay>();

  constructor(private readonly onGrowth: (marks: number) => void) {
    super();
  }

  /** In the order of date and start time. Without `from`, since the first session. */
  async sheets({ reader, version }: Snapshot, { from, to }: { from?: Day; to: Day }): Promise<Sheet[]> {
    const counts = await reader
      .from("sessions", all(HELD, from ? atLeast("date", from) : EVERYTHING, atMost("date", to)))
      .select(["date", sql`count(*)`.as("sessions")])
      .groupBy("date")
      .orderBy("date")
      .$castTo<DayCount>()
      .execute();
    // Another report may replace a day meanwhile with that of its own snapshot, so this one holds on to its days.
    const own = new Map<Day, KeptDay>();
    for (const { date, sessions } of counts) {
      const kept = this.days.get(date);
      if (kept && kept.since <= version && kept.sheets.length === sessions) own.set(date, kept);
    }
    const checkedUntil = [...own.values()].reduce((least, { until }) => Math.min(least, until), version);
    const written = await daysWrittenAfter(reader, checkedUntil);
    for (const [date, kept] of own) {
      if ((written.get(date) ?? 0) > kept.until) own.delete(date);
      else kept.until = Math.max(kept.until, version);
    }

    const missing = counts.filter(({ date }) => !own.has(date));
    for (const dates of inBatches(missing)) {
      for (const [date, sheets] of Object.entries(groupBy(await this.fetch(reader, dates), (sheet) => sheet.date))) {
        const day = { sheets, since: version, until: version };
        own.set(date, day);
        this.days.set(date, day);
      }
    }
    if (missing.length > 0)
      this.onGrowth(sumBy([...this.days.values()], ({ sheets }) => sumBy(sheets, ({ marks }) => marks.length)));
    return ([] as Sheet[]).concat(...counts.map(({ date }) => own.get(date)?.sheets ?? []));
  }
}
