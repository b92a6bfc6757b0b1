import type { Food } from "@/services/api/generated";
import { matchesWords, splitWords } from "@/utils/wordMatching";

/** The foods in which each word of `query` starts a word of the name or brand. Case, accents and plurals are ignored. */
export function matchFoods(foods: Food[], query: string): Food[] {
  return foods.filter(({ name, brand }) => matchesWords(splitWords(`${name} ${brand ?? ""}`), query));
}
