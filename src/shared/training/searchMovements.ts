import type { Movement } from "@/services/api/generated";

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9&]/g, "");
}

/** 0 for the whole name or alias, 1 for its start, 2 for its words in any order, and undefined for no match. */
function getMatchRank(movement: Movement, query: string): number | undefined {
  const names = [movement.name, ...movement.aliases].map(normalizeName);
  const words = query.split(/[\s-]+/).map((word) => normalizeName(word).replace(/(..+?)e?s$/, "$1"));
  const compactQuery = words.join("");
  if (names.includes(compactQuery) || names.includes(normalizeName(query))) {
    return 0;
  }
  if (names.some((name) => name.startsWith(compactQuery))) {
    return 1;
  }
  return names.some((name) => words.every((word) => name.includes(word))) ? 2 : undefined;
}

/** The movements whose name or alias matches `query`, best first. Case, punctuation and plurals are ignored. */
export function searchMovements(movements: Movement[], query: string): Movement[] {
  return movements
    .flatMap((movement) => {
      const rank = getMatchRank(movement, query);
      return rank === undefined ? [] : [{ movement, rank }];
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ movement }) => movement);
}
