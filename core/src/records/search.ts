import { toAsciiDigits } from "../languages/digits";

const PLAIN_LATIN = /^[ -~]*$/;
const ARABIC_VARIANTS: Record<string, string> = { ٱ: "ا", ة: "ه", ى: "ي" };

/** Text as search compares it: without case, accents, Arabic diacritics, tatweel, or variants of letters and digits. */
export function foldForSearch(text: string): string {
  if (PLAIN_LATIN.test(text)) return text.toLowerCase();
  // Decomposition also splits the hamza and madda from أ, إ and آ.
  return toAsciiDigits(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}|ـ/gu, "")
    .replace(/[ٱةى]/g, (letter) => ARABIC_VARIANTS[letter] ?? letter);
}

/** Folds each item once, and returns a search that needs every word typed, in any order. */
export function searcher<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): (query: string) => readonly Item[] {
  let folded: string[] | undefined;
  return (query) => {
    const words = foldForSearch(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    folded ??= items.map((item) => foldForSearch(textOf(item)));
    const texts = folded;
    return items.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}
