import { duplicatesBetween, duplicatesWithin } from "@rollbook/core/duplicates/duplicates";
import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { KnownPerson, RosterDuplicate, RosterPerson } from "@rollbook/core/rosters/roster";
import { compact } from "es-toolkit";

type Entry = Omit<KnownPerson, "id"> & { row: number; id?: string };

/** A row that updates a known person adds nobody, so it is left out of the search. */
export function rosterDuplicates(people: RosterPerson<RosterKind>[], known: readonly KnownPerson[]): RosterDuplicate[] {
  const entries = people.map(
    (person): Entry => ("fullName" in person ? { ...person, firstName: person.fullName } : person),
  );
  const identifiers = (["id", "code", "externalId"] as const).map((field) => ({
    field,
    taken: new Set<unknown>(compact(known.map((person) => person[field]))),
  }));
  const added = entries.filter((entry) => !identifiers.some(({ field, taken }) => taken.has(entry[field])));
  const duplicates: RosterDuplicate[] = [
    ...duplicatesBetween(added, known).map(({ person, other, likeness }) => ({
      row: person.row,
      otherId: other.id,
      likeness,
    })),
    ...duplicatesWithin(added).map(({ person, other, likeness }) => ({
      row: person.row,
      otherRow: other.row,
      likeness,
    })),
  ];
  return duplicates.sort((one, other) => one.row - other.row);
}
