import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { results } from "../../db/schema/results.ts";
import { BEST_RESULT_FIRST } from "../results/personalRecord.ts";
import { isInScope, joinProfiles, type StatementScope } from "../results/scope.ts";

/** Returns an insert without a conflict clause. `source` has the columns of `results`. */
export function insertBestResults(source: SQLWrapper, scope: StatementScope): SQL {
  return sql`
    insert into best_results as stored (user_id, workout_id, result_id, sort_key, performed_on, sex, birth_year)
    select distinct on (user_id, workout_id) user_id, workout_id, results.id, sort_key, performed_on, sex, birth_year
    from ${source} as results
    ${joinProfiles(scope)}
    where ${isInScope(results, scope)} and is_ranked
    order by user_id, workout_id, ${BEST_RESULT_FIRST}
  `;
}

/** Unlike a PR, a best result can be a failed attempt: the users who passed are compared with those who did not. */
export function upsertBestResults(scope: StatementScope): SQL {
  return sql`
    ${insertBestResults(results, scope)}
    on conflict (user_id, workout_id) do update
    set (result_id, sort_key, performed_on, sex, birth_year) =
      (excluded.result_id, excluded.sort_key, excluded.performed_on, excluded.sex, excluded.birth_year)
    where stored is distinct from excluded
  `;
}

/** Returns the statement that deletes the rows for which `upsertBestResults` finds no ranked result. */
export function deleteUnrankedBestResults(scope: StatementScope): SQL {
  return sql`
    delete from best_results
    where (user_id, workout_id) in (
      select user_id, workout_id from results where ${isInScope(results, scope)}
      group by user_id, workout_id having not bool_or(is_ranked)
    )
  `;
}
