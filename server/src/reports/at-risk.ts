import { fullName } from "@rollbook/core/beneficiaries/person";
import { all, isIn } from "@rollbook/core/records/filter";
import { AT_RISK, type AttendanceReport } from "@rollbook/core/reports/attendance";
import { groupBy } from "es-toolkit";
import { naming } from "./names";
import { atPlace, type Selection, sheetsIn } from "./selection";
import { personOf, statusOf } from "./sheet";

/** The number of recent absences of each person who has too many. */
async function recentAbsences(selection: Selection): Promise<Map<string, number>> {
  const sheets = await sheetsIn(selection);
  const { personIds } = selection.ledger;
  const [seen, absences] = [new Uint8Array(personIds.length), new Uint8Array(personIds.length)];
  for (const { marks } of sheets.reverse()) {
    for (const mark of marks) {
      const person = personOf(mark);
      if (seen[person] === AT_RISK.amongLast) continue;
      seen[person] = (seen[person] ?? 0) + 1;
      if (statusOf(mark) === "absent") absences[person] = (absences[person] ?? 0) + 1;
    }
  }
  const atRisk = new Map<string, number>();
  absences.forEach((count, person) => {
    if (count >= AT_RISK.absences) atRisk.set(String(personIds[person]), count);
  });
  return atRisk;
}

export async function findAtRisk(selection: Selection): Promise<AttendanceReport["atRisk"]> {
  const { reader, place } = selection;
  const absences = await recentAbsences(selection);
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
