import { type SQL, sql } from "drizzle-orm";
import { profiles } from "../../db/schema/profiles.ts";
import { domainScores } from "../../db/schema/rankings.ts";
import { results } from "../../db/schema/results.ts";
import { getLatestCurrentDate } from "../../http/fields.ts";
import { defineScopedUpdate, isAnyUser, type StatementScope } from "../results/scope.ts";

export const MIN_SCORED_DOMAIN_COUNT = 3;
const RESULTS_PER_DOMAIN = 3;
const RESULT_LIFETIME_DAYS = 365;
const MAX_SCORE = 99;

/** `pg` calls `toPostgres` for each execution, so a statement that is compiled once still gets that day's date. */
const CURRENT_DATE = sql.param({ toPostgres: (): string => getLatestCurrentDate() });

/** The condition for a result that is recent enough to count towards a domain score. */
export const IS_RECENT_RESULT: SQL = sql`results.performed_on >= ${CURRENT_DATE}::date - ${RESULT_LIFETIME_DAYS}::integer`;

/** Selects each user's best ranked result on each workout in the last 365 days. Of equal ones, the latest expires last. */
export function selectRecentBestResults(userIds: StatementScope["userIds"]): SQL {
  return sql`
    select distinct on (user_id, workout_id)
      id as result_id, user_id, workout_id, percentile, performed_on + ${RESULT_LIFETIME_DAYS}::integer as expires_on
    from results
    where ${isAnyUser(results.userId, userIds)} and is_ranked and ${IS_RECENT_RESULT}
    order by user_id, workout_id, sort_key, performed_on desc, id
  `;
}

/** Selects the results that make each domain score. `position` 1 has the highest percentile. */
export function selectDomainResults(userIds: StatementScope["userIds"]): SQL {
  return sql`
    select * from (
      select recent.*, domain, row_number() over (
        partition by user_id, domain order by percentile desc, expires_on desc, result_id
      ) as position
      from (${selectRecentBestResults(userIds)}) as recent
      join workouts on workouts.id = recent.workout_id
      cross join unnest(workouts.domains) as domain
      where percentile is not null
    ) as candidates
    where position <= ${RESULTS_PER_DOMAIN}
  `;
}

/** Stores the users' domain scores and fitness levels, from the stored percentiles of their results. */
export const updateFitnessScores = defineScopedUpdate(
  ({ userIds }) => sql`
    with computed as (
      select user_id, domain, least(${MAX_SCORE}, round(avg(percentile))) as score
      from (${selectDomainResults(userIds)}) as domain_results
      group by user_id, domain
    ), deleted as (
      delete from domain_scores
      where ${isAnyUser(domainScores.userId, userIds)}
        and (user_id, domain) not in (select user_id, domain from computed)
    ), upserted as (
      insert into domain_scores as stored (user_id, domain, score)
      select user_id, domain, score from computed
      on conflict (user_id, domain) do update set score = excluded.score, updated_at = now()
      where stored.score <> excluded.score
    ), levels as (
      select id, case when count(score) >= ${MIN_SCORED_DOMAIN_COUNT} then round(avg(score)) end as fitness_level
      from profiles left join computed on user_id = id
      where ${isAnyUser(profiles.id, userIds)}
      group by id
    )
    update profiles set fitness_level = levels.fitness_level
    from levels
    where profiles.id = levels.id and profiles.fitness_level is distinct from levels.fitness_level
  `,
);
