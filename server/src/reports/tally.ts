import { pooled } from "@rollbook/core/reports/attendance";
import { attended } from "@rollbook/core/reports/participants";
import { hasAttended, hasMarks, type MarkCounts } from "@rollbook/core/sessions/session";
import { markOf, type Page, seatCounter } from "./ledger/page";

/** Someone's marks on some pages. */
export interface Tally extends MarkCounts {
  /** The pages on which they were present or late. Those who were on only one share its list. */
  attendedOn: readonly Page[];
}

const NO_PAGES: readonly Page[] = [];

/** Everyone who has a mark on these pages, by their id. */
export function tallyPeople(pages: Page[]): Map<string, Tally> {
  const tallies = new Map<string, Tally>();
  for (const page of pages) {
    const onlyThis = [page];
    const countsOf = seatCounter(page);
    page.people.forEach((id, seat) => {
      const counts = countsOf(seat);
      if (!hasMarks(counts)) return;
      const earlier = tallies.get(id);
      const attendedOn = attended(counts) > 0 ? onlyThis : NO_PAGES;
      tallies.set(id, {
        present: counts.present + (earlier?.present ?? 0),
        late: counts.late + (earlier?.late ?? 0),
        absent: counts.absent + (earlier?.absent ?? 0),
        excused: counts.excused + (earlier?.excused ?? 0),
        attendedOn: earlier?.attendedOn.concat(attendedOn) ?? attendedOn,
      });
    });
  }
  return tallies;
}

export function marksOn(page: Page): MarkCounts {
  const countsOf = seatCounter(page);
  return pooled(page.people.map((_, seat) => countsOf(seat)));
}

/** Those who were present or late. It stops at each one's first such mark, so a long past costs little. */
export function whoAttended(pages: Page[]): Set<string> {
  const attendees = new Set<string>();
  for (const { people, sheets } of pages) {
    people.forEach((id, seat) => {
      if (sheets.some((sheet) => hasAttended(markOf(sheet, seat) ?? "absent"))) attendees.add(id);
    });
  }
  return attendees;
}
