import { memoize } from "es-toolkit/function";
import { isFullDate, shelvesOf, shelvesToSearch } from "./birth-dates";
import { type Candidate, shortenedKeys } from "./likeness";
import { keyOf } from "./names";
import { canHoldTypo, isTypo } from "./typos";

// Reading a whole shelf would take quadratic time where thousands have the same name and birth date.
const MOST_FROM_ONE_SHELF = 10;

function file<Item>(shelves: Map<string, Item[]>, key: string, item: Item, capacity = Infinity): void {
  const shelf = shelves.get(key);
  if (!shelf) shelves.set(key, [item]);
  else if (shelf.length < capacity) shelf.push(item);
}

/** Two words that are a typo apart share one of these: the word itself, and the word without each letter. */
function deletionsOf(word: string): string[] {
  if (!canHoldTypo(word)) return [];
  const deletions = [word];
  for (let at = 0; at < word.length; at++) deletions.push(word.slice(0, at) + word.slice(at + 1));
  return deletions;
}

function typoFinder(vocabulary: Set<string>): (word: string) => string[] {
  const byDeletion = new Map<string, string[]>();
  for (const word of vocabulary) for (const deletion of deletionsOf(word)) file(byDeletion, deletion, word);
  return memoize((word: string) => {
    const near = new Set<string>();
    for (const deletion of deletionsOf(word))
      for (const other of byDeletion.get(deletion) ?? []) if (other !== word && isTypo(word, other)) near.add(other);
    return [...near];
  });
}

/** Finds the few of `candidates` that are worth comparing with someone, without looking at the others. */
export function indexCandidates<Entry extends Candidate>(candidates: Entry[]): (sought: Candidate) => Set<Entry> {
  const byName = new Map<string, Map<string, Entry[]>>();
  const byShortenedName = new Map<string, Entry[]>();
  const vocabulary = new Set<string>();
  for (const entry of candidates) {
    const { name, person } = entry;
    for (const word of name.words) vocabulary.add(word);
    const namesakes = byName.get(name.key) ?? new Map<string, Entry[]>();
    byName.set(name.key, namesakes);
    for (const shelf of shelvesOf(person.birthDate)) file(namesakes, shelf, entry, MOST_FROM_ONE_SHELF);
    if (isFullDate(person.birthDate))
      for (const key of shortenedKeys(name)) file(byShortenedName, person.birthDate + key, entry, MOST_FROM_ONE_SHELF);
  }
  const typosOf = typoFinder(vocabulary);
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
    name.words.forEach((word, place) => {
      for (const typo of typosOf(word))
        takeNamesakes(keyOf(name.words.map((kept, at) => (at === place ? typo : kept))));
    });
    if (isFullDate(birthDate)) {
      take(byShortenedName.get(birthDate + name.key));
      for (const key of shortenedKeys(name)) take(byName.get(key)?.get(birthDate));
    }
    return found;
  };
}
