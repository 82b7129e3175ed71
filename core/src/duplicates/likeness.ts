import type { Gender } from "../records/choices";
import { foldForSearch } from "../records/search";
import { BIRTH_DATE_LIKENESSES, type BirthDateLikeness, compareBirthDates } from "./birth-dates";
import { keyOf, type Name, type Named } from "./names";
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

// The shortened forms of a name double with each word.
const MOST_WORDS_TO_SHORTEN = 6;

/** The keys of a name without some of its words. The first word and one other always stay. */
export function shortenedKeys({ words }: Name): string[] {
  if (words.length < 3 || words.length > MOST_WORDS_TO_SHORTEN) return [];
  let forms = [words.slice(0, 1)];
  for (const word of words.slice(1)) forms = forms.concat(forms.map((form) => [...form, word]));
  return forms.slice(1, -1).map(keyOf);
}

/** The words of `name` that `other` lacks, counting repeats. */
function unmatchedWords(name: Name, other: Name): string[] {
  const unmatched = [...name.words];
  for (const word of other.words) if (unmatched.includes(word)) unmatched.splice(unmatched.indexOf(word), 1);
  return unmatched;
}

function differsByTypo(one: Name, other: Name): boolean {
  const [word, second] = unmatchedWords(one, other);
  if (word === undefined || second !== undefined) return false;
  const [otherWord = ""] = unmatchedWords(other, one);
  const inFirstName =
    one.words.indexOf(word) < one.firstNameWords || other.words.indexOf(otherWord) < other.firstNameWords;
  return inFirstName ? isFirstNameTypo(word, otherWord) : isTypo(word, otherWord);
}

function compareNames(one: Name, other: Name, birthDate: BirthDateLikeness): NameLikeness | undefined {
  if (one.key === other.key) return one.key ? "same" : undefined;
  if (one.words.length === other.words.length) return differsByTypo(one, other) ? "typo" : undefined;
  if (birthDate !== "same" || one.words[0] !== other.words[0]) return undefined;
  return shortenedKeys(one).includes(other.key) || shortenedKeys(other).includes(one.key) ? "shortened" : undefined;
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
