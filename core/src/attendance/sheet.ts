import { fullName } from "../beneficiaries/person";
import { enrolledOn } from "../enrollments/periods";
import type { Visible } from "../records/entities";
import { NOTHING, type Where } from "../records/filter";

export interface SheetLine {
  person: Visible<"beneficiaries">;
  mark: Visible<"attendance"> | undefined;
}

/** The enrollments that put people on a session's sheet. */
export function rollFilter({ groupId, date }: Visible<"sessions">): Where<"enrollments"> {
  return groupId ? enrolledOn(groupId, date) : NOTHING;
}

/** A sheet lists everyone enrolled on its date, plus anyone already marked on it, by name. */
export function sheetLines(people: Visible<"beneficiaries">[], marks: Visible<"attendance">[]): SheetLine[] {
  const marksByPerson = new Map(marks.map((mark) => [mark.beneficiaryId, mark]));
  return people
    .map((person) => ({ person, mark: marksByPerson.get(person.id) }))
    .filter(({ person, mark }) => mark || !person.deleted)
    .sort((a, b) => fullName(a.person).localeCompare(fullName(b.person)) || a.person.id.localeCompare(b.person.id));
}
