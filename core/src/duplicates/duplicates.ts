import { compareBirthDates } from "./birth-dates";
import { indexCandidates } from "./candidate-index";
import { type Candidate, type Comparable, compare, type Likeness, rankOf } from "./likeness";
import { nameReader } from "./names";

export interface Duplicate<Person, Other = Person> {
  person: Person;
  other: Other;
  likeness: Likeness;
}

/** More would help nobody decide, and a thousand namesakes would make half a million pairs. */
export const MOST_DUPLICATES_EACH = 5;

function closest<Person extends Comparable, Other extends Comparable>(
  sought: Candidate<Person>,
  candidates: Candidate<Other>[],
): Duplicate<Person, Other>[] {
  const duplicates: Duplicate<Person, Other>[] = [];
  for (const candidate of candidates) {
    const likeness = compare(sought, candidate);
    if (likeness) duplicates.push({ person: sought.person, other: candidate.person, likeness });
  }
  return duplicates.sort((one, other) => rankOf(one.likeness) - rankOf(other.likeness)).slice(0, MOST_DUPLICATES_EACH);
}

/**
 * For a form: finds those in `known` who look like one person, the closest first.
 * It builds no index, and reads a name only once a birth date has not ruled it out. Keep it while `known` is unchanged.
 */
export function duplicateFinder<Other extends Comparable>(
  known: readonly Other[],
): <Person extends Comparable>(person: Person) => Duplicate<Person, Other>[] {
  const readName = nameReader();
  const read = new Array<Candidate<Other> | undefined>(known.length);
  return (person) => {
    const candidates: Candidate<Other>[] = [];
    known.forEach((other, position) => {
      if (!compareBirthDates(person.birthDate, other.birthDate)) return;
      read[position] ??= { person: other, name: readName(other) };
      candidates.push(read[position]);
    });
    return closest({ person, name: readName(person) }, candidates);
  };
}

/**
 * The pairs within one list, each once: `other` is the one that comes first in it.
 * Pairs among the first `alreadyChecked` people are left out, so one search serves for newcomers added to a list.
 */
export function duplicatesWithin<Person extends Comparable>(
  people: readonly Person[],
  alreadyChecked = 0,
): Duplicate<Person>[] {
  const readName = nameReader();
  const entries = people.map((person, position) => ({ person, position, name: readName(person) }));
  const candidatesFor = indexCandidates(entries);
  return entries.slice(alreadyChecked).flatMap((entry) => {
    const earlier = candidatesFor(entry).filter(({ position }) => position < entry.position);
    return closest(entry, earlier);
  });
}
