import type { Movement } from "@/services/api/generated";
import { NON_MOVEMENT_PATTERNS, WORD_SPELLINGS } from "./workoutTextPatterns";

const MAX_NAME_WORD_COUNT = 6;
const PLURAL_ENDINGS: [RegExp, string][] = [
  [/s$/, ""],
  [/es$/, ""],
  [/ies$/, "y"],
];

type MovementIndex = Map<string, Movement>;

function splitWords(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .replaceAll("'", "")
      .match(/[a-z][a-z0-9]*|\d+|&/g) ?? [];
  return words.map((word) => WORD_SPELLINGS.get(word) ?? word);
}

/** A key has no separators, so `power clean`, `power-clean` and `powerclean` share one. */
function createIndex(movements: Movement[]): MovementIndex {
  return new Map(
    movements.flatMap((movement) =>
      [movement.name, ...movement.aliases].map((name) => [splitWords(name).join(""), movement] as const),
    ),
  );
}

/** The movement with the longest name at the start of `words`. */
function matchLongestName(
  words: string[],
  movementIndex: MovementIndex,
): { movement?: Movement; wordCount: number } {
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const key = words.slice(0, wordCount).join("");
    const singularKeys = PLURAL_ENDINGS.map(([ending, replacement]) => key.replace(ending, replacement));
    const movement = [key, ...singularKeys].map((candidate) => movementIndex.get(candidate)).find(Boolean);
    if (movement) {
      return { movement, wordCount };
    }
  }
  return { wordCount: 1 };
}

/** The movements that normalized text prescribes, once each and in order. A word belongs to at most one of them. */
export function findMovements(normalizedText: string, movements: Movement[]): Movement[] {
  const movementIndex = createIndex(movements);
  const prescribedText = NON_MOVEMENT_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, "\n"),
    normalizedText,
  );
  const foundMovements = new Set<Movement>();
  for (const words of prescribedText.split(/[\n,.:;()+/]| - /).map(splitWords)) {
    for (let index = 0; index < words.length;) {
      const { movement, wordCount } = matchLongestName(
        words.slice(index, index + MAX_NAME_WORD_COUNT),
        movementIndex,
      );
      if (movement) {
        foundMovements.add(movement);
      }
      index += wordCount;
    }
  }
  return [...foundMovements];
}
