import { desc, like, sql } from "drizzle-orm";
import type { Queryable } from "../../../db/connection.ts";
import { workouts } from "../../../db/schema/workouts.ts";
import { workoutSearchVector, workoutWords } from "../../../db/schema/workoutSearch.ts";
import type { WordAlternatives } from "../../search/tsQuery.ts";
import { findCorrections } from "../../search/typos.ts";

const MAX_COMPLETION_COUNT = 10;

/** Returns a copy of `alternatives` in which the last word also matches its most frequent completions. */
export async function addCompletions(
  db: Queryable,
  words: string[],
  alternatives: WordAlternatives,
): Promise<WordAlternatives> {
  const lastWord = words.at(-1);
  if (lastWord === undefined) {
    return alternatives;
  }
  // A normalized word contains no LIKE wildcard.
  const completions = await db
    .select({ word: workoutWords.word })
    .from(workoutWords)
    .where(like(workoutWords.word, `${lastWord}%`))
    .orderBy(desc(workoutWords.rowCount), workoutWords.word)
    .limit(MAX_COMPLETION_COUNT);
  const lastWordAlternatives = [
    ...(alternatives.get(lastWord) ?? []),
    ...completions.map(({ word }) => word),
  ];
  return new Map(alternatives).set(lastWord, lastWordAlternatives);
}

/** Corrects against the words of public workouts, and of the user's own, which may be private or newer than the view. */
export function findWorkoutWordCorrections(
  db: Queryable,
  userId: string,
  words: string[],
): Promise<WordAlternatives> {
  const vocabulary = sql`(
    select word, row_count from ${workoutWords}
    union all
    select word collate "C", count(*)::integer
    from ${workouts}, unnest(tsvector_to_array(${workoutSearchVector})) as word
    where ${workouts.authorId} = ${userId} and word not like '#%'
    group by word
  ) as vocabulary`;
  return findCorrections(db, vocabulary, words);
}
