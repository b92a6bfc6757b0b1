import type { Database } from "./db/connection.ts";
import { runTask } from "./maintenance/runTask.ts";
import { seedCatalogue } from "./modules/catalogue/seed.ts";
import { seedFoods } from "./modules/food-import/seed.ts";
import { refreshWorkoutSearchTask } from "./modules/workouts/discovery/refreshTask.ts";

/** Loads the data that every installation needs. Running it again updates the same rows. */
export async function seedDatabase(db: Database): Promise<void> {
  await seedCatalogue(db);
  await seedFoods(db);
  await runTask(db, refreshWorkoutSearchTask);
}
