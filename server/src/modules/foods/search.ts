import { isDeepStrictEqual } from "node:util";
import type { Queryable } from "../../db/connection.ts";
import { foodWords } from "../../db/schema/foods.ts";
import { createSearchPage, type SearchPage } from "../search/paging.ts";
import type { WordAlternatives } from "../search/tsQuery.ts";
import { type CorrectionLimits, findCorrections } from "../search/typos.ts";
import { getWordForms, splitSearchWords } from "../search/words.ts";
import { findCandidates } from "./candidates.ts";
import { listFoodsByIds } from "./queries.ts";
import { type Candidate, type QueryTerm, rankCandidates } from "./ranking.ts";
import type { Food, FoodSource } from "./schemas.ts";
import { getSynonyms, simplifyWords } from "./wording.ts";

const MAX_MISSPELLED_MATCH_COUNT = 100;
/** Two edits turn a short word into an unrelated food: "whey" into "wheat". */
const LIMITS_WITHOUT_MATCHES: CorrectionLimits = { minFrequencyRatio: 10, minTwoEditLength: 6 };
const LIMITS_WITH_MATCHES: CorrectionLimits = {
  minFrequencyRatio: 50,
  minRowCount: 50,
  minTwoEditLength: Infinity,
};

function buildTerms(words: string[], corrections?: WordAlternatives): QueryTerm[] {
  return words.map((word) => ({
    prefix: word,
    spellings: [word, ...getSynonyms(word), ...(corrections?.get(word) ?? [])].map(getWordForms),
  }));
}

/** Product names hold typos too, so a few products named "chiken" do not prove that spelling. */
async function findTypos(db: Queryable, words: string[], matches: Candidate[]): Promise<WordAlternatives> {
  if (matches.length === 0) {
    return findCorrections(db, foodWords, words, LIMITS_WITHOUT_MATCHES);
  }
  if (matches.length > MAX_MISSPELLED_MATCH_COUNT || matches.some(({ source }) => source === "common")) {
    return new Map();
  }
  // A word that matched only as a prefix is unfinished, not misspelled.
  const nameWords = new Set(matches.flatMap(({ head, details }) => `${head} ${details}`.split(" ")));
  const wholeWords = words.filter((word) => nameWords.has(word));
  return findCorrections(db, foodWords, wholeWords, LIMITS_WITH_MATCHES);
}

/** Returns the ids of the foods that match all of `words`, as typed or corrected, best first. */
async function findRankedIds(
  db: Queryable,
  userId: string,
  words: string[],
  source: FoodSource | undefined,
): Promise<string[]> {
  if (words.length === 0) {
    return [];
  }
  const matches = await findCandidates(db, userId, buildTerms(words), source);
  const corrections = await findTypos(db, words, matches);
  const terms = buildTerms(words, corrections);
  const correctedMatches = corrections.size > 0 ? await findCandidates(db, userId, terms, source) : [];
  return rankCandidates([...matches, ...correctedMatches], terms);
}

export async function searchFoods(
  db: Queryable,
  userId: string,
  { q, source, page }: { q: string; source?: FoodSource; page: number },
): Promise<SearchPage<Food>> {
  const words = [...new Set(await splitSearchWords(db, q))];
  let rankedIds = await findRankedIds(db, userId, words, source);
  if (rankedIds.length === 0) {
    const simplifiedWords = await simplifyWords(db, words);
    if (!isDeepStrictEqual(simplifiedWords, words)) {
      rankedIds = await findRankedIds(db, userId, simplifiedWords, source);
    }
  }
  const { items: pageIds, nextPage } = createSearchPage(rankedIds, page);
  return { items: await listFoodsByIds(db, userId, pageIds), nextPage };
}
