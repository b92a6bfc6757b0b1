import type {
  Food,
  FoodEntry,
  Fitness,
  Measure,
  Movement,
  PopularWorkout,
  Profile,
  Result,
  Workout,
} from "@/services/api/generated";
import { Collection } from "./collection";
import { SAMPLE_FOODS } from "./fixtures/foods";
import { buildFitness } from "./fixtures/fitness";
import { SAMPLE_DISTRIBUTION, SAMPLE_LEADERBOARD_ROWS } from "./fixtures/leaderboards";
import { buildSampleSquad } from "./fixtures/squads";
import { SAMPLE_BENCHMARKS, SAMPLE_MOVEMENTS } from "./fixtures/workouts";

/** All that the mock API holds. What the real server derives is a fixture here, which a test can replace. */
export class MockStore {
  readonly profiles = new Map<string, Profile>();
  readonly measures = new Collection<Measure>();
  readonly foodEntries = new Collection<FoodEntry>();
  readonly results = new Collection<Result>();
  readonly workouts = new Collection<Workout>();
  /** Access tokens that were issued before the last change of this number answer 401. */
  tokenGeneration = 0;
  benchmarks: Workout[] = SAMPLE_BENCHMARKS;
  fitness: Fitness = buildFitness();
  foods: Food[] = SAMPLE_FOODS;
  popularWorkouts: PopularWorkout[] = [];
  movements: Movement[] = SAMPLE_MOVEMENTS;
  squads = [buildSampleSquad()];
  leaderboardRows = SAMPLE_LEADERBOARD_ROWS;
  distribution = SAMPLE_DISTRIBUTION;
  /** Laid over each result that is created or updated. */
  derivedResultFields: Partial<Result> = {};
}
