// An index's keys are sums of hashes. A sum is the same in every word order, and a word can be taken out of it or
// exchanged without building a string. A collision brings up someone whom the comparison then rules out.

// Engines keep integers of up to 30 bits unboxed.
const KEY_MASK = 2 ** 30 - 1;

export function hashOf(text: string): number {
  let hash = 1;
  for (let at = 0; at < text.length; at++) {
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return hash & KEY_MASK;
}

export function plus(key: number, other: number): number {
  return (key + other) & KEY_MASK;
}

export function keyOf(words: readonly string[]): number {
  return words.reduce((key, word) => plus(key, hashOf(word)), 0);
}

/** Adds an item to the list under `key`, unless that is full. */
export function file<Item>(shelves: Map<number, Item[]>, key: number, item: Item, capacity = Infinity): void {
  const shelf = shelves.get(key);
  if (!shelf) shelves.set(key, [item]);
  else if (shelf.length < capacity) shelf.push(item);
}
