// An index's keys are sums of hashes. A sum is the same in every word order, and a word can be taken out of it or
// exchanged without building a string. A collision brings up someone whom the comparison then rules out.

// Engines keep integers of up to 30 bits unboxed.
const KEY_MASK = 2 ** 30 - 1;
// An item is filed under several keys.
const BUCKETS_PER_ITEM = 8;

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

/** Short lists of items by key. They are chained through flat arrays, in a quarter of the memory of a map of lists. */
export class Shelves<Item> {
  private readonly items: Item[] = [];
  private readonly keys: number[] = [];
  /** For each bucket the position of its newest item, and for each item that of the one before it, or -1. */
  private readonly newest: Int32Array;
  private readonly before: number[] = [];

  constructor(
    expectedItems: number,
    private readonly capacity = Infinity,
  ) {
    this.newest = new Int32Array(expectedItems * BUCKETS_PER_ITEM + 1).fill(-1);
  }

  /** In the order in which they were filed. */
  get(key: number): Item[] {
    const shelf: Item[] = [];
    for (let at = this.newest[key % this.newest.length] ?? -1; at >= 0; at = this.before[at] ?? -1)
      if (this.keys[at] === key) shelf.push(this.items[at] as Item);
    return shelf.reverse();
  }

  /** Does nothing if that shelf is full. */
  file(key: number, item: Item): void {
    if (this.get(key).length >= this.capacity) return;
    const bucket = key % this.newest.length;
    this.before.push(this.newest[bucket] ?? -1);
    this.keys.push(key);
    this.newest[bucket] = this.items.push(item) - 1;
  }
}
