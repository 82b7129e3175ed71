import { duplicatesWithin } from "@rollbook/core/duplicates/duplicates";
import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { KnownPerson, RosterDuplicate, RosterPerson } from "@rollbook/core/rosters/roster";
import { compact } from "es-toolkit";

type Entry = Omit<KnownPerson, "id"> & { id?: string; row?: number };

export const IDENTIFIERS = ["id", "code", "externalId"] as const;

function toEntry(person: RosterPerson<RosterKind>): Entry {
  return "fullName" in person ? { ...person, firstName: person.fullName } : person;
}

/** A row that updates a known person adds nobody, so it is left out of the search. */
export function rosterDuplicates(people: RosterPerson<RosterKind>[], known: readonly KnownPerson[]): RosterDuplicate[] {
  const taken = IDENTIFIERS.map((field) => ({
    field,
    values: new Set<unknown>(compact(known.map((one) => one[field]))),
  }));
  const added = people.map(toEntry).filter((entry) => !taken.some(({ field, values }) => values.has(entry[field])));
  if (added.length === 0) return [];
  return duplicatesWithin<Entry>([...known, ...added], known.length).map(({ person: { row = 0 }, other, likeness }) =>
    other.row ? { row, otherRow: other.row, likeness } : { row, otherId: other.id ?? "", likeness },
  );
}
