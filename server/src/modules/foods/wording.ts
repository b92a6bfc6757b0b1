import type { Queryable } from "../../db/connection.ts";
import { foodWords } from "../../db/schema/foods.ts";
import { getRowCounts } from "../search/typos.ts";
import { getWordForms } from "../search/words.ts";

/** USDA's word for each regional or colloquial one. */
const SYNONYMS = new Map([
  ["aubergine", "eggplant"],
  ["beetroot", "beet"],
  ["coke", "cola"],
  ["courgette", "zucchini"],
  ["crisp", "chip"],
  ["mince", "ground"],
  ["minced", "ground"],
  ["porridge", "oatmeal"],
  ["prawn", "shrimp"],
  ["rocket", "arugula"],
  ["skimmed", "skim"],
  ["swede", "rutabaga"],
  ["sweetcorn", "corn"],
  ["yoghurt", "yogurt"],
]);

/** Words for an amount, a size or a preparation, which the name of the intended food often lacks. */
const QUALIFIERS = new Set(
  `a an baked black boiled bowl can chopped cooked cup cups fillet fresh g glass grams grilled half handful homemade
  large medium ml of one organic oz piece pieces plain ripe roasted scoop slice sliced slices small steamed tbsp tsp
  two`.split(/\s+/),
);
const AMOUNT_PATTERN = /^[\d.]+(g|ml|oz)?$/;

const MIN_COMPOUND_PART_LENGTH = 3;

export function getSynonyms(word: string): string[] {
  return getWordForms(word).flatMap((form) => SYNONYMS.get(form) ?? []);
}

function listSplits(word: string): [string, string][] {
  return Array.from({ length: word.length - 2 * MIN_COMPOUND_PART_LENGTH + 1 }, (_, offset) => {
    const index = MIN_COMPOUND_PART_LENGTH + offset;
    return [word.slice(0, index), word.slice(index)];
  });
}

/** Omits qualifiers, and splits a word into two that the library uses more often: "cup of soymilk" gives "soy milk". */
export async function simplifyWords(db: Queryable, words: string[]): Promise<string[]> {
  const foodNameWords = words.filter((word) => !QUALIFIERS.has(word) && !AMOUNT_PATTERN.test(word));
  const alternativesByWord = foodNameWords.map((word) => [[word], ...listSplits(word)]);
  const rowCounts = await getRowCounts(db, foodWords, alternativesByWord.flat(2));
  const getLowestRowCount = (parts: string[]): number =>
    Math.min(...parts.map((part) => rowCounts.get(part) ?? 0));
  return alternativesByWord.flatMap((alternatives) =>
    alternatives.reduce((best, parts) => (getLowestRowCount(parts) > getLowestRowCount(best) ? parts : best)),
  );
}
