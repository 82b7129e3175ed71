import { memoize } from "es-toolkit/function";
import { type BirthDate, isFullDate, shelvesOf, shelvesToSearch } from "./birth-dates";
import { type Candidate, MOST_WORDS_TO_SHORTEN } from "./likeness";
import { hashOf, keyOf, plus, Shelves } from "./shelves";
import { indexTypos } from "./typo-index";

// Reading a whole shelf would take quadratic time where thousands have the same name and birth date.
const MOST_FROM_ONE_SHELF = 10;

/** The keys of a name without some of its words. The first word and one other always stay. */
function shortenedKeys(words: string[]): number[] {
  if (words.length < 3 || words.length > MOST_WORDS_TO_SHORTEN) return [];
  const keys = [hashOf(words[0] ?? "")];
  for (const word of words.slice(1)) {
    const hash = hashOf(word);
    keys.push(...keys.map((key) => plus(key, hash)));
  }
  return keys.slice(1, -1);
}

/** Finds the few of `candidates` that are worth comparing with someone, without looking at the others. */
export function indexCandidates<Entry extends Candidate>(candidates: Entry[]): (sought: Candidate) => Entry[] {
  const names = new Map<string, string[]>();
  const byName = new Shelves<Entry>(candidates.length, MOST_FROM_ONE_SHELF);
  const byShortenedName = new Shelves<Entry>(candidates.length, MOST_FROM_ONE_SHELF);
  const filedUnder = memoize((birthDate: BirthDate) => shelvesOf(birthDate).map(hashOf));
  const soughtUnder = memoize((birthDate: BirthDate) => shelvesToSearch(birthDate).map(hashOf));
  for (const entry of candidates) {
    const { words } = entry.name;
    const { birthDate } = entry.person;
    const key = keyOf(words);
    names.set(words.join(" "), words);
    for (const shelf of filedUnder(birthDate)) byName.file(plus(key, shelf), entry);
    if (!isFullDate(birthDate)) continue;
    const date = hashOf(birthDate);
    for (const short of shortenedKeys(words)) byShortenedName.file(plus(short, date), entry);
  }
  const mistypedKeys = indexTypos([...names.values()]);

  return ({ name: { words }, person: { birthDate } }) => {
    const found: Entry[] = [];
    const take = (shelf: Entry[] | undefined): void => {
      if (shelf) found.push(...shelf);
    };
    const key = keyOf(words);
    const shelves = soughtUnder(birthDate);
    for (const near of [key, ...mistypedKeys(words, key)])
      for (const shelf of shelves) take(byName.get(plus(near, shelf)));
    if (isFullDate(birthDate)) {
      const date = hashOf(birthDate);
      take(byShortenedName.get(plus(key, date)));
      for (const short of shortenedKeys(words)) take(byName.get(plus(short, date)));
    }
    return found.length > 1 ? [...new Set(found)] : found;
  };
}
