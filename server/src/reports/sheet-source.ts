import type { Day } from "@rollbook/core/calendar/days";
import { MARK_STATUSES } from "@rollbook/core/records/choices";
import { all, EVERYTHING, is, isIn } from "@rollbook/core/records/filter";
import { memoize } from "es-toolkit";
import { sql } from "kysely";
import type { ScopedReader } from "../access/scoped-reader";
import { type Origin, packMark, type Sheet } from "./sheet";

export const HELD = is("status", "held");
const ID_LENGTH = 36;
const STATUS_INITIALS = MARK_STATUSES.map((status) => status[0]).join("");

/** `marks` has each person's id followed by their status's initial, which is far cheaper than a row for each. */
type SheetRow = Omit<Sheet, "origin" | "marks"> & Origin & { marks: string | null };

/** Fetches sheets and packs them, numbering each person as they first appear. */
export class SheetSource {
  /** A person's number is their position here, and never changes. */
  readonly personIds: string[] = [];
  readonly personNumbers = new Map<string, number>();
  private readonly origins = new Map<string, Origin>();
  private readonly shared = memoize((text: string) => text);

  /** In the order of their start times. */
  async fetch(reader: ScopedReader, dates: Day[]): Promise<Sheet[]> {
    const marks = reader
      .from("attendance", EVERYTHING, "sieve")
      .where(sql<boolean>`attendance."sessionId" = sessions.id`)
      .select(sql`string_agg(cast("beneficiaryId" as text) || substr(attendance.status, 1, 1), '')`.as("marks"));
    const rows = await reader
      .from("sessions", all(isIn("date", dates), HELD))
      .select(["id", "date", "startTime", "endTime", "projectId", "centerId", "groupId", "activityId"])
      .select(marks.as("marks"))
      .orderBy("startTime")
      .orderBy("id")
      .$castTo<SheetRow>()
      .execute();
    return rows.map((row) => ({
      id: row.id,
      date: this.shared(row.date),
      startTime: this.shared(row.startTime),
      endTime: this.shared(row.endTime),
      origin: this.originOf(row),
      marks: this.pack(row.marks ?? ""),
    }));
  }

  private originOf({ projectId, centerId, groupId, activityId }: Origin): Origin {
    const key = `${projectId}${centerId}${groupId}${activityId}`;
    const origin = this.origins.get(key) ?? { projectId, centerId, groupId, activityId };
    this.origins.set(key, origin);
    return origin;
  }

  private pack(marks: string): number[] {
    const packed = new Array<number>(marks.length / (ID_LENGTH + 1));
    for (let index = 0, start = 0; start < marks.length; index++, start += ID_LENGTH + 1) {
      const status = STATUS_INITIALS.indexOf(marks.charAt(start + ID_LENGTH));
      packed[index] = packMark(this.numberOf(marks.slice(start, start + ID_LENGTH)), status);
    }
    return packed;
  }

  private numberOf(personId: string): number {
    const known = this.personNumbers.get(personId);
    if (known !== undefined) return known;
    // A slice would keep the whole sheet's text alive, and is slower to compare.
    const copy = Buffer.from(personId).toString();
    this.personNumbers.set(copy, this.personIds.length);
    return this.personIds.push(copy) - 1;
  }
}
