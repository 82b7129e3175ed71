import { MARK_STATUSES } from "@rollbook/core/records/choices";
import type { MarkCounts } from "@rollbook/core/sessions/session";
import { type Origin, packMark, personOf, type Sheet, statusOf } from "./sheet";

const [PRESENT, ABSENT, LATE, EXCUSED] = (["present", "absent", "late", "excused"] as const).map((status) =>
  MARK_STATUSES.indexOf(status),
) as [number, number, number, number];

/** Gives a person's marks on these sheets, by their number in the ledger. */
export function countByPerson(sheets: Sheet[], peopleCount: number): (person: number) => MarkCounts {
  // A packed mark is its own position among the counts.
  const counts = new Uint32Array(packMark(peopleCount, 0));
  for (const { marks } of sheets) {
    for (const mark of marks) (counts[mark] as number)++;
  }
  const count = (person: number, status: number): number => counts[packMark(person, status)] ?? 0;
  return (person) => ({
    present: count(person, PRESENT),
    absent: count(person, ABSENT),
    late: count(person, LATE),
    excused: count(person, EXCUSED),
  });
}

export function countAll(sheets: Sheet[]): MarkCounts {
  const counts = { present: 0, absent: 0, late: 0, excused: 0 };
  for (const { marks } of sheets) {
    for (const mark of marks) counts[statusOf(mark)]++;
  }
  return counts;
}

/** Where each person was present or late, under their number in the ledger. Those who never were have nothing. */
export function whereAttended(sheets: Sheet[], peopleCount: number): (Origin[] | undefined)[] {
  const origins = new Array<Origin[] | undefined>(peopleCount).fill(undefined);
  const latest = new Array<Origin | undefined>(peopleCount).fill(undefined);
  for (const { origin, marks } of sheets) {
    for (const mark of marks) {
      const person = personOf(mark);
      if (latest[person] === origin || (mark !== packMark(person, PRESENT) && mark !== packMark(person, LATE)))
        continue;
      latest[person] = origin;
      const known = origins[person];
      if (!known) origins[person] = [origin];
      else if (!known.includes(origin)) known.push(origin);
    }
  }
  return origins;
}
