import { featuredWorkouts, movementSynonyms, workoutWords } from "../../../db/schema/workoutSearch.ts";
import type { PeriodicTask } from "../../../maintenance/runTask.ts";

export const refreshWorkoutSearchTask: PeriodicTask = {
  name: "refresh_workout_search",
  intervalMinutes: 12 * 60,
  async run(tx) {
    // workoutWords reads movementSynonyms.
    for (const view of [featuredWorkouts, movementSynonyms, workoutWords]) {
      await tx.refreshMaterializedView(view).concurrently();
    }
  },
};
