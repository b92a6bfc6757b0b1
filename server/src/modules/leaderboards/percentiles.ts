import { and, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { scoreDistribution } from "../../db/schema/rankings.ts";
import { results } from "../../db/schema/results.ts";
import type { PeriodicTask } from "../../maintenance/runTask.ts";
import { defineScopedUpdate, isInScope, joinProfiles, type ScopedUpdate } from "../results/scope.ts";

/** A percentile needs this many other users of the same sex on the workout. */
export const MIN_OTHER_USER_COUNT = 20;

export const scoreDistributionTask: PeriodicTask = {
  name: "refresh_score_distribution",
  intervalMinutes: 12 * 60,
  run: (tx) => tx.refreshMaterializedView(scoreDistribution).concurrently(),
};

// A percentile is an SQL expression over the `results` and `profiles` rows of the enclosing query. The pool includes the
// user's own best result, which is never worse than this one, so only the divisor has to leave it out.

/**
 * Takes two index lookups in `distribution`, which has the columns of `score_distribution`, and is null for a pool that it
 * lacks. `least` covers the case that it still holds an older, worse best result.
 */
export function lookUpPercentile(distribution: SQLWrapper): SQL {
  return sql`(
    select round(least(100, 100.0 * coalesce((
      select worse.cumulative_count from ${distribution} as worse
      where worse.workout_id = results.workout_id and worse.sex = profiles.sex and worse.sort_key > results.sort_key
      order by worse.sort_key limit 1
    ), 0) / (pool.cumulative_count - 1)), 2)
    from ${distribution} as pool
    where pool.workout_id = results.workout_id and pool.sex = profiles.sex
    order by pool.sort_key limit 1
  )`;
}

export const COUNTED_PERCENTILE: SQL = sql`(
  select round(100.0 * count(*) filter (where pool.sort_key > results.sort_key) / (count(*) - 1), 2)
  from best_results as pool
  where pool.workout_id = results.workout_id and pool.sex = profiles.sex
  having count(*) - 1 >= ${MIN_OTHER_USER_COUNT}
)`;

/** The percentile of a ranked result. Only a pool that is too small for `score_distribution` is counted. */
export const PERCENTILE: SQL = sql`coalesce(${lookUpPercentile(scoreDistribution)}, ${COUNTED_PERCENTILE})`;

/** Defines the update that stores `percentile` on the results in a scope that match `condition`. */
export function definePercentileUpdate(percentile: SQL, condition?: SQL): ScopedUpdate {
  return defineScopedUpdate(
    (scope) => sql`
      with computed as materialized (
        select results.id, percentile as stored_percentile, case when is_ranked then ${percentile} end as percentile
        from results
        ${joinProfiles(scope)}
        where ${and(isInScope(results, scope), condition)}
      )
      update results set percentile = computed.percentile
      from computed
      where results.id = computed.id and computed.percentile is distinct from computed.stored_percentile
    `,
  );
}

export const updatePercentiles = definePercentileUpdate(PERCENTILE);
