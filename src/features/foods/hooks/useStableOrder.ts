import { useState } from "react";

/** Keeps items in the order of the first non-empty list, so that a refetch does not reorder rows. New items come first. */
export function useStableOrder<Item extends { id: string }>(items: Item[]): Item[] {
  const [orderedIds, setOrderedIds] = useState<string[]>([]);
  if (orderedIds.length === 0 && items.length > 0) {
    setOrderedIds(items.map((item) => item.id));
  }
  return [...items].sort((first, second) => orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id));
}
