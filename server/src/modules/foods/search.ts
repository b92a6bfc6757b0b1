import type { Queryable } from "../../db/connection.ts";
import { foodWords } from "../../db/schema/foods.ts";
import { createSearchPage, type SearchPage } from "../search/paging.ts";
import type { WordAlternatives } from "../search/tsQuery.ts";
import { findCorrections } from "../search/typos.ts";
import { getWordForms, splitSearchWords } from "../search/words.ts";
import { findCandidates } from "./candidates.ts";
import { listFoodsByIds } from "./queries.ts";
import { rankCandidates } from "./ranking.ts";
import type { Food, FoodSource } from "./schemas.ts";

/** Product names hold typos too, so a listed word is corrected to one that is this much more frequent. */
const LISTED_WORD_FREQUENCY_RATIO = 10;

export async function searchFoods(
  db: Queryable,
  userId: string,
  { q, source, page }: { q: string; source?: FoodSource; page: number },
): Promise<SearchPage<Food>> {
  const words = [...new Set(await splitSearchWords(db, q))];
  if (words.length === 0) {
    return { items: [], nextPage: null };
  }

  async function findRankedIds(corrections?: WordAlternatives): Promise<string[]> {
    const terms = words.map((word) => ({
      prefix: word,
      spellings: [word, ...(corrections?.get(word) ?? [])].map(getWordForms),
    }));
    return rankCandidates(await findCandidates(db, userId, terms, source), terms);
  }

  let foodIds = await findRankedIds();
  if (foodIds.length === 0) {
    const corrections = await findCorrections(db, foodWords, words, LISTED_WORD_FREQUENCY_RATIO);
    if (corrections.size > 0) {
      foodIds = await findRankedIds(corrections);
    }
  }
  const { items: pageIds, nextPage } = createSearchPage(foodIds, page);
  return { items: await listFoodsByIds(db, userId, pageIds), nextPage };
}
