import { fullName } from "@rollbook/core/beneficiaries/person";
import { all, is, isIn } from "@rollbook/core/records/filter";
import { AT_RISK, type AttendanceReport } from "@rollbook/core/reports/attendance";
import { groupBy } from "es-toolkit";
import { markOf, type Page, type Sheet } from "./ledger/page";
import { lookUpPeople } from "./names";
import { atPlace, type Selection } from "./selection";

interface Mark {
  sheet: Sheet;
  isAbsent: boolean;
}

const absencesIn = (marks: Mark[]): number => marks.filter(({ isAbsent }) => isAbsent).length;

function lastMarksOn({ sheets }: Page, seat: number): Mark[] {
  const marks: Mark[] = [];
  for (let index = sheets.length - 1; index >= 0 && marks.length < AT_RISK.amongLast; index--) {
    const sheet = sheets[index] as Sheet;
    const status = markOf(sheet, seat);
    if (status) marks.push({ sheet, isAbsent: status === "absent" });
  }
  return marks;
}

/** The number of recent absences of each person who has too many. */
function recentAbsences(pages: Page[]): Map<string, number> {
  // Someone's last marks of all are among their last on each page, which rules most people out.
  const atMost = new Map<string, number>();
  for (const page of pages) {
    page.people.forEach((id, seat) => {
      const absences = absencesIn(lastMarksOn(page, seat));
      if (absences > 0) atMost.set(id, (atMost.get(id) ?? 0) + absences);
    });
  }
  const lastMarks = new Map<string, Mark[]>();
  for (const [id, absences] of atMost) if (absences >= AT_RISK.absences) lastMarks.set(id, []);
  for (const page of pages) page.people.forEach((id, seat) => void lastMarks.get(id)?.push(...lastMarksOn(page, seat)));

  const atRisk = new Map<string, number>();
  for (const [id, marks] of lastMarks) {
    const absences = absencesIn(marks.sort((a, b) => (a.sheet < b.sheet ? 1 : -1)).slice(0, AT_RISK.amongLast));
    if (absences >= AT_RISK.absences) atRisk.set(id, absences);
  }
  return atRisk;
}

export async function findAtRisk({ reader, place }: Selection, pages: Page[]): Promise<AttendanceReport["atRisk"]> {
  const absences = recentAbsences(pages);
  const ids = [...absences.keys()];
  const people = await lookUpPeople(reader, ids, is("deleted", false));
  const enrollments = groupBy(
    await reader
      .from("enrollments", all(isIn("beneficiaryId", ids), atPlace(place)))
      .select(["beneficiaryId", "endDate"])
      .$castTo<{ beneficiaryId: string; endDate: string | null }>()
      .execute(),
    (row) => row.beneficiaryId,
  );
  const hasLeft = (id: string): boolean =>
    enrollments[id]?.every(({ endDate }) => endDate !== null && endDate < reader.actor.today) ?? false;
  return [...people]
    .map(([id, person]) => ({ ...person, absences: absences.get(id) ?? 0, left: hasLeft(id) }))
    .sort((a, b) => b.absences - a.absences || fullName(a).localeCompare(fullName(b)));
}
