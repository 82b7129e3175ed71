import type { Gender } from "../records/choices";
import { foldForSearch } from "../records/search";
import { BIRTH_DATE_LIKENESSES, type BirthDateLikeness, compareBirthDates } from "./birth-dates";
import type { Name, Named } from "./names";
import { isFirstNameTypo, isTypo } from "./typos";

/** All that is compared. Phones and guardians are not, because a family shares them. */
export interface Comparable extends Named {
  birthDate?: string | null;
  gender?: Gender;
}

const NAME_LIKENESSES = ["same", "typo", "shortened"] as const;
type NameLikeness = (typeof NAME_LIKENESSES)[number];

/** Why two records look like one person. */
export interface Likeness {
  name: NameLikeness;
  birthDate: BirthDateLikeness;
}

export interface Candidate<Person extends Comparable = Comparable> {
  person: Person;
  name: Name;
}

/** The shortened forms that an index must hold double with each word. */
export const MOST_WORDS_TO_SHORTEN = 6;

/** The words of `name` that `other` lacks, counting repeats. */
function unmatchedWords(name: Name, other: Name): string[] {
  const unmatched = [...name.words];
  for (const word of other.words) if (unmatched.includes(word)) unmatched.splice(unmatched.indexOf(word), 1);
  return unmatched;
}

/** The longer name has the same first word and all the others, as when a father's name or a second surname is left out. */
function isShortened(short: Name, long: Name): boolean {
  const fits = short.words.length >= 2 && long.words.length <= MOST_WORDS_TO_SHORTEN;
  return fits && short.words[0] === long.words[0] && unmatchedWords(short, long).length === 0;
}

function compareNames(one: Name, other: Name, birthDate: BirthDateLikeness): NameLikeness | undefined {
  if (one.words.length !== other.words.length) {
    const [short, long] = one.words.length < other.words.length ? [one, other] : [other, one];
    return birthDate === "same" && isShortened(short, long) ? "shortened" : undefined;
  }
  const [word, second] = unmatchedWords(one, other);
  if (word === undefined) return one.words.length > 0 ? "same" : undefined;
  if (second !== undefined) return undefined;
  const [otherWord = ""] = unmatchedWords(other, one);
  const inFirstName =
    one.words.indexOf(word) < one.firstNameWords || other.words.indexOf(otherWord) < other.firstNameWords;
  return (inFirstName ? isFirstNameTypo : isTypo)(word, otherWord) ? "typo" : undefined;
}

/** A sister and a brother may be a letter apart, as Samar and Samer are. */
function areSisterAndBrother(one: Comparable, other: Comparable): boolean {
  const opposite = (one.gender === "f" && other.gender === "m") || (one.gender === "m" && other.gender === "f");
  return opposite && foldForSearch(one.firstName) !== foldForSearch(other.firstName);
}

/** The one rule for what counts as a likely duplicate. */
export function compare(one: Candidate, other: Candidate): Likeness | undefined {
  const birthDate = compareBirthDates(one.person.birthDate, other.person.birthDate);
  const name = birthDate && compareNames(one.name, other.name, birthDate);
  return birthDate && name && !areSisterAndBrother(one.person, other.person) ? { name, birthDate } : undefined;
}

/** Lower for a closer likeness. */
export function rankOf({ name, birthDate }: Likeness): number {
  return BIRTH_DATE_LIKENESSES.indexOf(birthDate) * NAME_LIKENESSES.length + NAME_LIKENESSES.indexOf(name);
}
