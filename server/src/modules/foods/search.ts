import type { Queryable } from "../../db/connection.ts";
import { createSearchPage, type SearchPage } from "../search/paging.ts";
import { getWordForms, splitSearchWords } from "../search/words.ts";
import { findCandidates } from "./candidates.ts";
import { listFoodsByIds } from "./queries.ts";
import { rankCandidates } from "./ranking.ts";
import type { Food, FoodSource } from "./schemas.ts";

export async function searchFoods(
  db: Queryable,
  userId: string,
  { q, source, page }: { q: string; source?: FoodSource; page: number },
): Promise<SearchPage<Food>> {
  const words = await splitSearchWords(db, q);
  if (words.length === 0) {
    return { items: [], nextPage: null };
  }
  const terms = words.map((word) => ({ prefix: word, forms: getWordForms(word) }));
  const matches = rankCandidates(await findCandidates(db, userId, terms, source), terms);
  const { items, nextPage } = createSearchPage(
    matches.map((match) => match.id),
    page,
  );
  return { items: await listFoodsByIds(db, userId, items), nextPage };
}
