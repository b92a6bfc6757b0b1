import { sql, type SQLWrapper } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import type { WordAlternatives } from "./tsQuery.ts";

const MAX_CORRECTION_COUNT = 3;

/** A number has no typo to correct: 17.1 and 17.2 are different things. */
const CORRECTABLE_WORD_PATTERN = /^\p{L}{3,40}$/u;

export interface CorrectionLimits {
  /** A listed word is corrected too, to words that are over this many times as frequent. */
  minFrequencyRatio?: number;
  /** The row count that the correction of an unlisted word needs. */
  minRowCount?: number;
  /** A word of this length or more may differ from its correction by two edits, and a shorter one by one. */
  minTwoEditLength?: number;
}

/** Returns `word` with each pair of adjacent letters swapped. Levenshtein counts that one typo as two edits. */
function getTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

async function findSimilarWords(
  db: Queryable,
  wordTable: SQLWrapper,
  word: string,
  rowCountToExceed: number,
  minTwoEditLength: number,
): Promise<string[]> {
  const maxEditDistance = word.length >= minTwoEditLength ? 2 : 1;
  const isTransposition = sql`word in ${getTranspositions(word)}`;
  // One wrong letter leaves a short word few common trigrams, so words with the same initial are candidates too.
  const { rows } = await db.execute<{ word: string }>(sql`
    select word from ${wordTable}
    where row_count > ${rowCountToExceed}::float8 and (
      ${isTransposition}
      or (word like left(${word}, 1) || '%' or word % ${word})
        and length(word) between 3 and ${word.length + maxEditDistance}
        and levenshtein_less_equal(left(word, 255), ${word}, ${maxEditDistance}) <= ${maxEditDistance}
    )
    order by ${isTransposition} desc, similarity(word, ${word}) * ln(row_count + 1) desc, word
    limit ${MAX_CORRECTION_COUNT}
  `);
  return rows.map((row) => row.word);
}

export async function getRowCounts(
  db: Queryable,
  wordTable: SQLWrapper,
  words: string[],
): Promise<Map<string, number>> {
  const { rows } = await db.execute<{ word: string; rowCount: number }>(sql`
    select word, sum(row_count)::integer as "rowCount" from ${wordTable}
    where word = any(${sql.param(words)})
    group by word
  `);
  return new Map(rows.map((row) => [row.word, row.rowCount]));
}

/**
 * Returns the likeliest corrections, best first, for each of `words` that `wordTable` does not list.
 * `wordTable` is a table or view with the columns `word` (with a `gin_trgm_ops` index) and `row_count`.
 */
export async function findCorrections(
  db: Queryable,
  wordTable: SQLWrapper,
  words: string[],
  { minFrequencyRatio = Infinity, minRowCount = 1, minTwoEditLength = 4 }: CorrectionLimits = {},
): Promise<WordAlternatives> {
  const correctableWords = words.filter((word) => CORRECTABLE_WORD_PATTERN.test(word));
  const rowCounts = await getRowCounts(db, wordTable, correctableWords);
  const corrections: WordAlternatives = new Map();
  for (const word of new Set(correctableWords)) {
    const rowCount = rowCounts.get(word);
    const rowCountToExceed = rowCount === undefined ? minRowCount - 1 : rowCount * minFrequencyRatio;
    const similarWords =
      rowCountToExceed === Infinity
        ? []
        : await findSimilarWords(db, wordTable, word, rowCountToExceed, minTwoEditLength);
    if (similarWords.length > 0) {
      corrections.set(word, similarWords);
    }
  }
  return corrections;
}
