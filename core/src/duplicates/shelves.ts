/** Adds an item to the list under `key`, unless that is full. */
export function file<Item>(shelves: Map<string, Item[]>, key: string, item: Item, capacity = Infinity): void {
  const shelf = shelves.get(key);
  if (!shelf) shelves.set(key, [item]);
  else if (shelf.length < capacity) shelf.push(item);
}
