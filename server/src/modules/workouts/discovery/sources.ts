import { and, type SQL, sql } from "drizzle-orm";

// Each function returns a statement that selects the ids of matching workouts in a deterministic order.

const NEWEST_WORKOUT_COUNT = 5000;

/** One in 16 workouts. This is the predicate of `workouts_sample_search_index`. */
const IS_IN_SAMPLE = sql`get_byte(uuid_send(id), 0) < 16`;

/** With one condition for each tsquery, the GIN index skips ahead in each of them to the others' next match. */
function matchVector(vector: SQL, tsQueries: string[]): SQL {
  return and(...tsQueries.map((tsQuery) => sql`${vector} @@ ${tsQuery}::tsquery`)) ?? sql`true`;
}

/**
 * Benchmarks, then the user's own workouts, then popular ones. Within each, a match of `name.tsQueries` in the name
 * precedes a match in the movements, and a benchmark whose name is closer to `name.text` comes first.
 * The lateral join drops what has changed since the view was refreshed.
 */
export function selectRankedIds(
  userId: string,
  tsQueries: string[],
  name: { text: string; tsQueries: string[] },
): SQL {
  const order = sql`tier, is_name_match desc, name_similarity desc, user_count desc, position, created_at desc, id`;
  const isFeaturedNameMatch = matchVector(sql`name_vector`, name.tsQueries);
  return sql`
    select id from (
      select id, case when is_benchmark then 1 else 3 end as tier, ${isFeaturedNameMatch} as is_name_match,
        case when is_benchmark and ${isFeaturedNameMatch} then similarity(name, ${name.text}) end as name_similarity,
        user_count, position, null as created_at
      from featured_workouts left join benchmark_positions on workout_id = id
      where ${matchVector(sql`search_vector`, tsQueries)}
      union all
      select id, 2, ${matchVector(sql`build_search_vector(name)`, name.tsQueries)}, null, null, null, created_at
      from workouts
      where author_id = ${userId} and ${matchVector(sql`search_vector`, tsQueries)}
      order by ${order}
    ) as candidates
    cross join lateral (
      select visibility, author_id, search_vector from workouts where id = candidates.id limit 1
    ) as workout
    where (visibility = 'public' or author_id = ${userId}) and ${matchVector(sql`search_vector`, tsQueries)}
    order by ${order}`;
}

/** The benchmarks whose name matches `nameTsQuery`, in the catalogue's order. */
export function selectBenchmarkIds(nameTsQuery: string, filters: string[]): SQL {
  return sql`
    select id from featured_workouts left join benchmark_positions on workout_id = id
    where is_benchmark and ${matchVector(sql`name_vector`, [nameTsQuery])} and ${matchVector(sql`search_vector`, filters)}
    order by position, id`;
}

/** Scans the newest public workouts. This fills the page for any frequent word, prefix or filter. */
export function selectNewestIds(tsQueries: string[]): SQL {
  return sql`
    select id from (
      select id, created_at, search_vector from workouts
      where visibility = 'public'
      order by created_at desc, id desc
      limit ${NEWEST_WORKOUT_COUNT}
    ) as newest
    where ${matchVector(sql`search_vector`, tsQueries)}
    order by created_at desc, id desc`;
}

/**
 * Sorts the first `candidateCount` matches from the GIN index over all public workouts.
 * `tsQueries` must hold no prefix, for which the index would read every posting list that it matches in full.
 */
export function selectIndexedIds(
  tsQueries: string[],
  candidateCount: number,
  condition: SQL = sql`true`,
): SQL {
  return sql`
    select id from (
      select id, created_at from workouts
      where visibility = 'public' and ${condition} and ${matchVector(sql`search_vector`, tsQueries)}
      limit ${candidateCount}
    ) as candidates
    order by created_at desc, id desc`;
}

/** A GIN scan finds all matches before it returns one. Where they are thousands, the smaller index fills the page sooner. */
export function selectSampleIds(tsQueries: string[], candidateCount: number): SQL {
  return selectIndexedIds(tsQueries, candidateCount, IS_IN_SAMPLE);
}
