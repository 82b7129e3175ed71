import { foldForSearch } from "@rollbook/core/records/search";
import { memoize } from "es-toolkit";
import { LIST_MESSAGES } from "../messages";
import { FILLERS, KNOWN_TITLES, type Meaning, phrases, SUBJECTS } from "./known-titles";

const LONGEST_TITLE = 120;

function wordsOf(title: string): string[] {
  const words = foldForSearch(title.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2")).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => word.replace(/^ال(?=..)/, ""));
}

const fillers = new Set(wordsOf(FILLERS));
const subjects = new Set(wordsOf(SUBJECTS));

function tellingWords(words: string[]): string[] {
  return words.filter((word) => !fillers.has(word) && !subjects.has(word));
}

/** Without spaces, so that "Firstname" and "D.O.B." are found too. */
const inOrder = new Map<string, Meaning>();
const inAnyOrder = new Map<string, Meaning>();

function learn(title: string, meaning: Meaning): void {
  const words = wordsOf(title);
  const telling = tellingWords(words);
  inOrder.set(words.join(""), meaning).set(telling.join(""), meaning);
  const sorted = telling.toSorted().join(" ");
  if (!inAnyOrder.has(sorted)) inAnyOrder.set(sorted, meaning);
}

for (const { titles } of Object.values(LIST_MESSAGES))
  for (const [meaning, title] of Object.entries(titles)) learn(title, meaning as Meaning);
// These come last and so prevail: "Nombre", which titles the first name in an export, may be the whole name elsewhere.
for (const [meaning, list] of Object.entries(KNOWN_TITLES))
  for (const title of phrases(list).filter(Boolean)) learn(title, meaning as Meaning);

function lookUp(title: string): Meaning | undefined {
  const words = wordsOf(title);
  const telling = tellingWords(words);
  const exact = inOrder.get(words.join(""));
  if (exact) return exact;
  if (telling.length > 0) return inOrder.get(telling.join("")) ?? inAnyOrder.get(telling.toSorted().join(" "));
  return words.length === 1 && subjects.has(words.join("")) ? "name" : undefined;
}

/** Only whole titles match, so that "Mother's date of birth" and "Age (months)" are never taken for the child's. */
function findMeaning(title: string): Meaning | undefined {
  const whole = lookUp(title.replace(/\([^()]*\)/g, (hint) => (tellingWords(wordsOf(hint)).length > 0 ? hint : "")));
  if (whole) return whole;
  // A title may be given in two languages, as in "Gender / الجنس".
  const parts = title.split(/[/|()\n]| - |(?<=[a-z]) (?=\p{Script=Arabic})|(?<=\p{Script=Arabic}) (?=[a-z])/iu);
  const meanings = new Set(parts.filter((part) => part.trim()).map(lookUp));
  if (meanings.has("firstName") || meanings.has("lastName") || meanings.has("fullName")) meanings.delete("name");
  return meanings.size === 1 ? [...meanings][0] : undefined;
}

// Each row of a list of bare names is tried as titles, and its words repeat.
const rememberedMeaning = memoize(findMeaning);

export function meaningOf(title: string): Meaning | undefined {
  return title === "" || title.length > LONGEST_TITLE ? undefined : rememberedMeaning(title);
}

export function isName(meaning: string | null | undefined): boolean {
  return meaning === "name" || meaning === "firstName" || meaning === "fullName" || meaning === "reversedName";
}
