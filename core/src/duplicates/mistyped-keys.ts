import { memoize } from "es-toolkit/function";
import { keyOf } from "./names";
import { file } from "./shelves";
import { canHoldTypo, isTypo } from "./typos";

// Up to here, comparing a word with each is quicker than an index of the words.
const MOST_WORDS_TO_COMPARE = 24;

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
      for (const other of byDeletion.get(deletion) ?? []) if (isTypo(word, other)) near.add(other);
    return [...near];
  });
}

/** Each word of a name's key, with the words that are left without it. */
function splitsOf(key: string): [word: string, others: string[]][] {
  const words = key.split(" ");
  return words.map((word, place) => [word, words.filter((_, at) => at !== place)]);
}

/** For a name's key, finds at least all those of `keys` that differ from it by a typo in one word. */
export function mistypedKeyFinder(keys: Iterable<string>): (key: string) => string[] {
  const wordsBeside = new Map<string, string[]>();
  for (const key of keys) for (const [word, others] of splitsOf(key)) file(wordsBeside, others.join(" "), word);
  const crowded = [...wordsBeside.values()].filter((words) => words.length > MOST_WORDS_TO_COMPARE);
  const typosOf = typoFinder(new Set(crowded.flat()));

  return memoize((key: string) => {
    const mistyped: string[] = [];
    for (const [word, others] of splitsOf(key)) {
      const rivals = wordsBeside.get(others.join(" ")) ?? [];
      const typos =
        rivals.length > MOST_WORDS_TO_COMPARE ? typosOf(word) : rivals.filter((rival) => isTypo(word, rival));
      for (const typo of typos) mistyped.push(keyOf([...others, typo]));
    }
    return mistyped;
  });
}
