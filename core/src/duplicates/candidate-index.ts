import { memoize } from "es-toolkit/function";
import { isFullDate, shelvesOf, shelvesToSearch } from "./birth-dates";
import { type Candidate, shortenedKeys } from "./likeness";
import { mistypedKeyFinder } from "./mistyped-keys";
import { file } from "./shelves";

// Reading a whole shelf would take quadratic time where thousands have the same name and birth date.
const MOST_FROM_ONE_SHELF = 10;

/** Finds the few of `candidates` that are worth comparing with someone, without looking at the others. */
export function indexCandidates<Entry extends Candidate>(candidates: Entry[]): (sought: Candidate) => Set<Entry> {
  const byName = new Map<string, Map<string, Entry[]>>();
  const byShortenedName = new Map<string, Entry[]>();
  for (const entry of candidates) {
    const { name, person } = entry;
    const namesakes = byName.get(name.key) ?? new Map<string, Entry[]>();
    byName.set(name.key, namesakes);
    for (const shelf of shelvesOf(person.birthDate)) file(namesakes, shelf, entry, MOST_FROM_ONE_SHELF);
    if (isFullDate(person.birthDate))
      for (const key of shortenedKeys(name)) file(byShortenedName, person.birthDate + key, entry, MOST_FROM_ONE_SHELF);
  }
  const mistypedKeys = mistypedKeyFinder(byName.keys());
  const shelvesFor = memoize(shelvesToSearch);

  return ({ name, person: { birthDate } }) => {
    const found = new Set<Entry>();
    const take = (shelf: Entry[] | undefined): void => {
      if (shelf) for (const entry of shelf) found.add(entry);
    };
    const takeNamesakes = (key: string): void => {
      const namesakes = byName.get(key);
      if (namesakes) for (const shelf of shelvesFor(birthDate)) take(namesakes.get(shelf));
    };
    takeNamesakes(name.key);
    for (const key of mistypedKeys(name.key)) takeNamesakes(key);
    if (isFullDate(birthDate)) {
      take(byShortenedName.get(birthDate + name.key));
      for (const key of shortenedKeys(name)) take(byName.get(key)?.get(birthDate));
    }
    return found;
  };
}
