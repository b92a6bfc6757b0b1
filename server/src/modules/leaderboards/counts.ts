import { type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import type { PeriodicTask } from "../../maintenance/runTask.ts";
import { MIN_SCALED_SORT_KEY } from "../results/sortKey.ts";

/** Two rewrites at once would each keep the other's new rows. The lock lets readers and the trigger continue. */
function rewriteCounts(db: Queryable, statement: SQL): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`lock table leaderboard_counts in share update exclusive mode`);
    await tx.execute(statement);
  });
}

/**
 * Replaces all of `leaderboard_counts` with ranges of about `rangeSize` users on each leaderboard of `minUserCount` or more.
 * It is one statement, so it deletes exactly the changes that its counts include. Rows with the same score and date share
 * a range, and Rx and scaled rows never do.
 */
export async function summarizeLeaderboards(
  db: Queryable,
  { minUserCount, rangeSize }: { minUserCount: number; rangeSize: number },
): Promise<void> {
  await rewriteCounts(
    db,
    sql`
    with deleted as (delete from leaderboard_counts)
    insert into leaderboard_counts (workout_id, is_range, sort_key, performed_on, sex, birth_year, user_count)
    select workout_id, true, ranges.*
    from (select workout_id from best_results group by workout_id having count(*) >= ${minUserCount}) as large
    cross join lateral (
      select start_sort_key, start_date, sex, birth_year, count(*) from (
        select sex, birth_year, first_value(sort_key) over same_range as start_sort_key,
          first_value(performed_on) over same_range as start_date
        from (
          select sort_key, performed_on, sex, birth_year,
            rank() over (order by sort_key, performed_on) / ${rangeSize} as range_number
          from best_results where workout_id = large.workout_id
        ) as numbered
        window same_range as (partition by range_number, sort_key < ${MIN_SCALED_SORT_KEY} order by sort_key, performed_on)
      ) as assigned
      group by start_sort_key, start_date, sex, birth_year
    ) as ranges
  `,
  );
}

export const leaderboardCountsTask: PeriodicTask = {
  name: "summarize_leaderboards",
  intervalMinutes: 6 * 60,
  run: (tx) => summarizeLeaderboards(tx, { minUserCount: 50_000, rangeSize: 10_000 }),
};

/**
 * Adds each appended change to the count of its range, so that the rows which a rank sums stay few.
 * A change that precedes the first Rx range or the first scaled range stays a change.
 */
export async function mergeLeaderboardChanges(db: Queryable): Promise<void> {
  await rewriteCounts(
    db,
    sql`
    with deleted as (
      delete from leaderboard_counts where workout_id in (
        select workout_id from leaderboard_counts group by workout_id having bool_or(is_range) and bool_or(not is_range)
      )
      returning *
    )
    insert into leaderboard_counts (workout_id, is_range, sort_key, performed_on, sex, birth_year, user_count)
    select workout_id, range_start.sort_key is not null, coalesce(range_start.sort_key, deleted.sort_key),
      coalesce(range_start.performed_on, deleted.performed_on), sex, birth_year, sum(user_count)
    from deleted left join lateral (
      select sort_key, performed_on from leaderboard_counts
      where workout_id = deleted.workout_id and is_range
        and (sort_key, performed_on) <= (deleted.sort_key, deleted.performed_on)
        and (sort_key < ${MIN_SCALED_SORT_KEY}) = (deleted.sort_key < ${MIN_SCALED_SORT_KEY})
      order by sort_key desc, performed_on desc limit 1
    ) as range_start on true
    group by 1, 2, 3, 4, 5, 6
    order by 1, 2, 3, 4
  `,
  );
}

export const leaderboardChangesTask: PeriodicTask = {
  name: "merge_leaderboard_changes",
  intervalMinutes: 5,
  run: mergeLeaderboardChanges,
};
