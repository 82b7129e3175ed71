import { memoize } from "es-toolkit/function";
import { foldForSearch } from "../records/search";

export interface Named {
  firstName: string;
  lastName?: string;
}

/** A name in the form in which it is compared. */
export interface Name {
  /** Each in a spelling that its variants share. */
  words: string[];
  /** How many of `words`, from the start, are the first name. */
  firstNameWords: number;
}

type Rewrite = [pattern: RegExp, replacement: string];

/** What is written as one word or as two, at the writer's whim. */
const WORD_BOUNDARIES: Rewrite[] = [
  [/['’‘`ʼʻʿʾء\p{Cf}]/gu, ""],
  [/[^\p{L}\p{N}]+/gu, " "],
  [/(^| )(عبد|ابو|abu) /g, "$1$2"],
  [/ (الدين|الله)(?= |$)/g, "$1"],
  [/(^| )abd ?([aeu]l)? ?/g, "$1abd"],
  [/(^| )[ae]l /g, "$1"],
];

/** What sounds the same, above all where Arabic names are written in Latin letters. */
const SPELLINGS: Rewrite[] = [
  [/^ال(?=...)|^[ae]l(?=.....)/, ""],
  [/ی/g, "ي"],
  [/ک/g, "ك"],
  [/ه$/, "ا"],
  [/ph/g, "f"],
  [/q|c(?![ehiy])/g, "k"],
  [/y|ee/g, "i"],
  [/o/g, "u"],
  [/([a-z])\1+/g, "$1"],
  [/([aeiu])h$/, "$1"],
  [/([aeiu][^aeiu]+)e([^aeiu])$/, "$1a$2"],
];

function rewrite(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

export function commonSpelling(foldedWord: string): string {
  return rewrite(foldedWord, SPELLINGS);
}

/** Remembers its work, because a list has far fewer names and words than people. */
export function nameReader(): (person: Named) => Name {
  const spell = memoize(commonSpelling);
  const wordsOf = memoize((text: string): string[] =>
    rewrite(foldForSearch(text), WORD_BOUNDARIES)
      .split(" ")
      .filter(Boolean)
      .map((word) => spell(word)),
  );
  return ({ firstName, lastName = "" }) => {
    const first = wordsOf(firstName);
    const words = first.concat(wordsOf(lastName));
    return { words, firstNameWords: first.length };
  };
}
