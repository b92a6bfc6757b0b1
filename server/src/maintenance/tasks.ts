import type { Queryable } from "../db/connection.ts";
import { deleteExpiredSessionsTask } from "../modules/auth/tasks.ts";
import { refreshFoodWordsTask, updateFoodPopularityTask } from "../modules/foods/tasks.ts";
import { refreshWorkoutSearchTask } from "../modules/workouts/discovery/refreshTask.ts";
import { scoreDistributionTask } from "../modules/leaderboards/percentiles.ts";
import { leaderboardChangesTask, leaderboardCountsTask } from "../modules/leaderboards/counts.ts";
import { type PeriodicTask, runTask } from "./runTask.ts";

/** The work that the server repeats, in order. A concurrent view refresh needs a unique index on the view. */
export const PERIODIC_TASKS: PeriodicTask[] = [
  scoreDistributionTask,
  leaderboardCountsTask,
  leaderboardChangesTask,
  refreshWorkoutSearchTask,
  refreshFoodWordsTask,
  updateFoodPopularityTask,
  deleteExpiredSessionsTask,
];

export async function runAllTasks(db: Queryable): Promise<void> {
  for (const task of PERIODIC_TASKS) {
    await runTask(db, task);
  }
}
