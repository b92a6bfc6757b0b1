import { sql } from "drizzle-orm";
import { foodWords } from "../../db/schema/foods.ts";
import type { PeriodicTask } from "../../maintenance/runTask.ts";

const MINUTES_PER_DAY = 24 * 60;
const POPULARITY_DAY_COUNT = 90;

export const refreshFoodWordsTask: PeriodicTask = {
  name: "refresh_food_words",
  intervalMinutes: MINUTES_PER_DAY,
  run: (tx) => tx.refreshMaterializedView(foodWords).concurrently(),
};

export const updateFoodPopularityTask: PeriodicTask = {
  name: "update_food_popularity",
  intervalMinutes: MINUTES_PER_DAY,
  run: (tx) =>
    tx.execute(sql`
      with recent_counts as (
        select food_id as id, count(distinct user_id) as user_count from food_entries
        where eaten_on > current_date - ${POPULARITY_DAY_COUNT}::integer and food_id is not null
        group by food_id
      ), changed_counts as (
        select id, coalesce(recent_counts.user_count, 0) as user_count
        from (select id, user_count from foods where user_count > 0) as stored_counts
        full join recent_counts using (id)
        where recent_counts.user_count is distinct from stored_counts.user_count
      )
      update foods set user_count = changed_counts.user_count from changed_counts where foods.id = changed_counts.id
    `),
};
