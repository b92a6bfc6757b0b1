/** Keeps the first item of each key, in order. */
export function uniqueBy<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const seenKeys = new Set<string>();
  return items.filter((item) => !seenKeys.has(getKey(item)) && seenKeys.add(getKey(item)));
}
