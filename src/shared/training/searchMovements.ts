import type { Movement } from "@/services/api/generated";

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9&]/g, "");
}

/** 0 for the whole name or alias, 1 for the name's start, 2 for words of the name, 3 for words of an alias. */
function getMatchRank(movement: Movement, query: string): number | undefined {
  const names = [movement.name, ...movement.aliases].map(normalizeName);
  const words = query.split(/[\s-]+/).map((word) => normalizeName(word).replace(/(..+?)e?s$/, "$1"));
  const compactQuery = words.join("");
  if (names.includes(compactQuery) || names.includes(normalizeName(query))) {
    return 0;
  }
  if (normalizeName(movement.name).startsWith(compactQuery)) {
    return 1;
  }
  const nameIndex = names.findIndex((name) => words.every((word) => name.includes(word)));
  return nameIndex === -1 ? undefined : 2 + Math.min(nameIndex, 1);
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
