import { sql, type SQLWrapper } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import type { WordAlternatives } from "./tsQuery.ts";

const MAX_CORRECTION_COUNT = 3;

/** A number has no typo to correct: 17.1 and 17.2 are different things. */
const CORRECTABLE_WORD_PATTERN = /^\p{L}{3,40}$/u;

async function findSimilarWords(
  db: Queryable,
  wordTable: SQLWrapper,
  word: string,
  minFrequencyRatio: number,
): Promise<string[]> {
  const maxEditDistance = word.length > 3 ? 2 : 1;
  // Swapped letters leave a short word few common trigrams, so words with the same initial are candidates too.
  const { rows } = await db.execute<{ word: string }>(sql`
    select word from ${wordTable}
    where row_count > coalesce((select row_count from ${wordTable} where word = ${word}) * ${minFrequencyRatio}::float8, 0)
      and (word % ${word} or word like left(${word}, 1) || '%')
      and levenshtein_less_equal(left(word, 255), ${word}, ${maxEditDistance}) <= ${maxEditDistance}
    order by similarity(word, ${word}) * ln(row_count + 1) desc, word
    limit ${MAX_CORRECTION_COUNT}
  `);
  return rows.map((row) => row.word);
}

/**
 * Returns the likeliest corrections, best first, for each of `words` that `wordTable` does not list.
 * A listed word is corrected only to words that are over `minFrequencyRatio` times as frequent.
 * `wordTable` is a table or view with the columns `word` (with a `gin_trgm_ops` index) and `row_count`.
 */
export async function findCorrections(
  db: Queryable,
  wordTable: SQLWrapper,
  words: string[],
  minFrequencyRatio = Infinity,
): Promise<WordAlternatives> {
  const corrections: WordAlternatives = new Map();
  for (const word of new Set(words.filter((candidate) => CORRECTABLE_WORD_PATTERN.test(candidate)))) {
    const similarWords = await findSimilarWords(db, wordTable, word, minFrequencyRatio);
    if (similarWords.length > 0) {
      corrections.set(word, similarWords);
    }
  }
  return corrections;
}
