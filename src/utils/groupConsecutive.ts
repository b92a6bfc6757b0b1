/** Splits sorted items into runs that share a key. */
export function groupConsecutive<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): { key: string; items: Item[] }[] {
  const groups: { key: string; items: Item[] }[] = [];
  for (const item of items) {
    const key = getKey(item);
    const lastGroup = groups.at(-1);
    if (lastGroup?.key === key) {
      lastGroup.items.push(item);
    } else {
      groups.push({ key, items: [item] });
    }
  }
  return groups;
}
