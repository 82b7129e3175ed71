import { foldForSearch } from "@rollbook/core/records/search";

export interface SplitName {
  firstName: string;
  lastName: string;
}

// Halves of one name, as in عبد الله and Nour Eddine.
const JOINS_NEXT = /^(عبد|ابو|ام|abd|abdul|abdel|abu|abou|[ae]l)$/;
const JOINS_PREVIOUS = /^(الله|الدين|[ae]ddine?|[ae]l-din)$/;

function namesIn(text: string): string[] {
  const names: string[] = [];
  let continues = false;
  for (const word of text.split(/\s+/)) {
    const folded = foldForSearch(word);
    names.push(names.length > 0 && (continues || JOINS_PREVIOUS.test(folded)) ? `${names.pop()} ${word}` : word);
    continues = JOINS_NEXT.test(folded);
  }
  return names;
}

function isInCapitals(name: string): boolean {
  return /\p{Lu}{2}/u.test(name) && !/\p{Ll}/u.test(name);
}

/** A comma or capitals mark the last name: "Diallo, Hélène" and "DIALLO Hélène". Otherwise the first name is one name. */
export function splitFullName(text: string, firstNameIs: "first" | "last"): SplitName {
  const [beforeComma, afterComma, more] = text.split(",").map((part) => part.trim());
  if (beforeComma && afterComma && more === undefined && !/^(jr|sr)\.?$/i.test(afterComma))
    return { firstName: afterComma, lastName: beforeComma };
  const names = namesIn(text);
  const others = names.filter((name) => !isInCapitals(name));
  if (others.length < names.length && others.some((name) => /\p{Ll}/u.test(name)))
    return { firstName: others.join(" "), lastName: names.filter(isInCapitals).join(" ") };
  const firstName = (firstNameIs === "first" ? names.shift() : names.pop()) ?? "";
  return { firstName, lastName: names.join(" ") };
}
