import { type SQL, sql } from "drizzle-orm";
import { matchAll } from "../../search/tsQuery.ts";

// Each function returns a statement that selects the ids of matching workouts in a deterministic order.

const NEWEST_WORKOUT_COUNT = 5000;
const INDEX_CANDIDATE_COUNT = 500;

function matchVector(vector: SQL, tsQueries: string[]): SQL {
  return tsQueries.length === 0 ? sql`true` : sql`${vector} @@ ${matchAll(tsQueries)}::tsquery`;
}

/**
 * Benchmarks, then the user's own workouts, then popular ones. Within each, a match of `nameTsQueries`
 * in the name precedes a match in the movements. The join drops what has changed since the view was refreshed.
 */
export function selectRankedIds(userId: string, tsQueries: string[], nameTsQueries: string[]): SQL {
  return sql`
    select candidates.id from (
      select id, case when is_benchmark then 1 else 3 end as tier, user_count, name, null as created_at,
        ${matchVector(sql`name_vector`, nameTsQueries)} as is_name_match
      from featured_workouts
      where ${matchVector(sql`search_vector`, tsQueries)}
      union all
      select id, 2, 0, name, created_at, ${matchVector(sql`build_search_vector(name)`, nameTsQueries)}
      from workouts
      where author_id = ${userId} and ${matchVector(sql`search_vector`, tsQueries)}
      order by tier, is_name_match desc, user_count desc, created_at desc, name, id
    ) as candidates
    cross join lateral (
      select visibility, author_id, search_vector from workouts where id = candidates.id limit 1
    ) as workout
    where (visibility = 'public' or author_id = ${userId}) and ${matchVector(sql`search_vector`, tsQueries)}
    order by tier, is_name_match desc, user_count desc, created_at desc, name, id`;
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
 * Sorts a bounded number of candidates from the GIN index over all public workouts.
 * `tsQueries` must hold no prefix, for which the index would read every posting list that it matches in full.
 */
export function selectIndexedIds(tsQueries: string[]): SQL {
  return sql`
    select id from (
      select id, created_at from workouts
      where visibility = 'public' and ${matchVector(sql`search_vector`, tsQueries)}
      limit ${INDEX_CANDIDATE_COUNT}
    ) as candidates
    order by created_at desc, id desc`;
}
