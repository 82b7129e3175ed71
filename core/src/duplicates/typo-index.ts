import { memoize } from "es-toolkit/function";
import { hashOf, keyOf, plus, Shelves } from "./shelves";
import { canHoldTypo, isTypo } from "./typos";

// Up to here, comparing a word with each is quicker than an index of the words.
const MOST_WORDS_TO_COMPARE = 8;

/** Two words that are a typo apart share one of these: the word itself, and the word without each letter. */
function deletionsOf(word: string): number[] {
  if (!canHoldTypo(word)) return [];
  const deletions = [hashOf(word)];
  for (let at = 0; at < word.length; at++) deletions.push(hashOf(word.slice(0, at) + word.slice(at + 1)));
  return deletions;
}

function typoFinder(vocabulary: Set<string>): (word: string) => string[] {
  const byDeletion = new Shelves<string>(vocabulary.size);
  for (const word of vocabulary) for (const deletion of deletionsOf(word)) byDeletion.file(deletion, word);
  return memoize((word: string) => {
    const near = new Set<string>();
    for (const deletion of deletionsOf(word))
      for (const other of byDeletion.get(deletion)) if (isTypo(word, other)) near.add(other);
    return [...near];
  });
}

/** Finds the keys of those of `names` that differ from a name by a typo in one word. */
export function indexTypos(names: string[][]): (words: string[], key: number) => number[] {
  const wordsBeside = new Shelves<string>(names.length, MOST_WORDS_TO_COMPARE + 1);
  const keys = new Set<number>();
  const crowded = new Set<string>();
  for (const words of names) {
    const key = keyOf(words);
    keys.add(key);
    for (const word of words) {
      const others = plus(key, -hashOf(word));
      wordsBeside.file(others, word);
      const rivals = wordsBeside.get(others);
      if (rivals.length > MOST_WORDS_TO_COMPARE) for (const rival of [word, ...rivals]) crowded.add(rival);
    }
  }
  const typosOf = typoFinder(crowded);

  return (words, key) => {
    const mistyped: number[] = [];
    for (const word of words) {
      const others = plus(key, -hashOf(word));
      const rivals = wordsBeside.get(others);
      const typos = rivals.length > MOST_WORDS_TO_COMPARE ? typosOf(word) : rivals.filter((one) => isTypo(word, one));
      for (const typo of typos) mistyped.push(plus(others, hashOf(typo)));
    }
    return mistyped.filter((candidate) => keys.has(candidate));
  };
}
