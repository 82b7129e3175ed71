import { fullName } from "@rollbook/core/beneficiaries/person";
import { all, isIn } from "@rollbook/core/records/filter";
import { AT_RISK, type AttendanceReport } from "@rollbook/core/reports/attendance";
import { groupBy } from "es-toolkit";
import { FIRST_MARK, markAt, type Page, type Sheet, seatOf, statusOf } from "./ledger/page";
import { naming } from "./names";
import { atPlace, pagesIn, type Selection } from "./selection";

/** Visits each person's last few marks on a page. Their last few of all are among those of their pages. */
function visitLastMarks({ people, sheets }: Page, visit: (id: string, isAbsent: boolean, sheet: Sheet) => void): void {
  const seen = people.map(() => 0);
  let missing = people.length * AT_RISK.amongLast;
  for (let index = sheets.length - 1; index >= 0 && missing > 0; index--) {
    const sheet = sheets[index] as Sheet;
    for (let position = FIRST_MARK; position < sheet.length; position++) {
      const mark = markAt(sheet, position);
      if ((seen[seatOf(mark)] as number)++ >= AT_RISK.amongLast) continue;
      missing--;
      visit(people[seatOf(mark)] as string, statusOf(mark) === "absent", sheet);
    }
  }
}

/** The number of recent absences of each person who has too many. */
function recentAbsences(pages: Page[]): Map<string, number> {
  const atMost = new Map<string, number>();
  for (const page of pages)
    visitLastMarks(page, (id, isAbsent) => isAbsent && atMost.set(id, (atMost.get(id) ?? 0) + 1));

  // Only these few need the marks of their pages put in one order.
  const lastMarks = new Map<string, { sheet: Sheet; isAbsent: boolean }[]>();
  for (const [id, absences] of atMost) if (absences >= AT_RISK.absences) lastMarks.set(id, []);
  for (const page of pages.filter(({ people }) => people.some((id) => lastMarks.has(id))))
    visitLastMarks(page, (id, isAbsent, sheet) => lastMarks.get(id)?.push({ sheet, isAbsent }));

  const atRisk = new Map<string, number>();
  for (const [id, marks] of lastMarks) {
    const latest = marks.sort((a, b) => (a.sheet < b.sheet ? 1 : -1)).slice(0, AT_RISK.amongLast);
    const absences = latest.filter(({ isAbsent }) => isAbsent).length;
    if (absences >= AT_RISK.absences) atRisk.set(id, absences);
  }
  return atRisk;
}

export async function findAtRisk(selection: Selection): Promise<AttendanceReport["atRisk"]> {
  const { reader, place } = selection;
  const absences = recentAbsences(await pagesIn(selection));
  const ids = [...absences.keys()];
  const people = await reader.find("beneficiaries", isIn("id", ids));
  const enrollments = groupBy(
    await reader.find("enrollments", all(isIn("beneficiaryId", ids), atPlace(place))),
    (row) => row.beneficiaryId,
  );
  const hasLeft = (id: string): boolean =>
    enrollments[id]?.every(({ endDate }) => endDate !== null && endDate < reader.actor.today) ?? false;
  return people
    .filter(({ deleted }) => !deleted)
    .map((person) => ({ ...naming(person), absences: absences.get(person.id) ?? 0, left: hasLeft(person.id) }))
    .sort((a, b) => b.absences - a.absences || fullName(a).localeCompare(fullName(b)));
}
