import { attended } from "@rollbook/core/reports/participants";
import type { MarkCounts } from "@rollbook/core/sessions/session";
import { FIRST_MARK, markAt, type Page, packMark } from "./ledger/page";

/** Gives the marks on a page's sheets of the person in a seat. */
export function countBySeat({ people, sheets }: Page): (seat: number) => MarkCounts {
  // A packed mark is its own position among the counts.
  const counts = new Array<number>(people.length * 4).fill(0);
  for (const sheet of sheets) {
    for (let position = FIRST_MARK; position < sheet.length; position++) (counts[markAt(sheet, position)] as number)++;
  }
  return (seat) => ({
    present: counts[packMark(seat, "present")] ?? 0,
    late: counts[packMark(seat, "late")] ?? 0,
    absent: counts[packMark(seat, "absent")] ?? 0,
    excused: counts[packMark(seat, "excused")] ?? 0,
  });
}

/** Those who were present or late at least once. */
export function whoAttended(pages: Page[]): Set<string> {
  const ids = new Set<string>();
  for (const page of pages.filter(({ sheets }) => sheets.length > 0)) {
    const countsOf = countBySeat(page);
    page.people.forEach((id, seat) => {
      if (attended(countsOf(seat)) > 0) ids.add(id);
    });
  }
  return ids;
}

export function addMarks<Total extends MarkCounts>(
  total: Total,
  { present, late, absent, excused }: MarkCounts,
): Total {
  total.present += present;
  total.late += late;
  total.absent += absent;
  total.excused += excused;
  return total;
}

export function countAll(pages: Page[]): MarkCounts {
  const total = { present: 0, late: 0, absent: 0, excused: 0 };
  for (const page of pages) {
    const countsOf = countBySeat(page);
    for (const seat of page.people.keys()) addMarks(total, countsOf(seat));
  }
  return total;
}
