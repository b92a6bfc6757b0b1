import { type SQL, sql } from "drizzle-orm";
import { results } from "../../db/schema/results.ts";
import { isInScope, type StatementScope } from "./scope.ts";

/** Orders one user's results on one workout: the better score, then the earlier result. */
export const BEST_RESULT_FIRST = sql`results.sort_key, results.performed_on, results.created_at, results.id`;

const IS_ELIGIBLE = sql`(is_ranked and passed is not false)`;

/** A window expression, so the enclosing query must select all of a user's results on a workout. */
export const IS_PERSONAL_RECORD = sql`${IS_ELIGIBLE} and 1 = row_number() over (
  partition by user_id, workout_id, ${IS_ELIGIBLE} order by ${BEST_RESULT_FIRST}
)`;

/** Returns the statement that marks each user's best result on each workout, and no other, as the personal record. */
export function markPersonalRecords(scope: StatementScope): SQL {
  return sql`
    update results set is_pr = computed.is_pr
    from (
      select id, is_pr as was_pr, ${IS_PERSONAL_RECORD} as is_pr from results where ${isInScope(results, scope)}
    ) as computed
    where results.id = computed.id and computed.is_pr <> computed.was_pr
  `;
}
