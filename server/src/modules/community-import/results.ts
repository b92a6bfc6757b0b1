import { eq, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { benchmarkPositions } from "../../db/schema/catalogue.ts";
import { results } from "../../db/schema/results.ts";
import { type WorkoutRow, workouts } from "../../db/schema/workouts.ts";
import { parseInput } from "../../http/validation.ts";
import { resultInputSchema } from "../results/schemas.ts";
import { computeScore } from "../results/score.ts";
import { createUserIdResolver } from "./users.ts";
import {
  type Cells,
  createCellError,
  getImportedId,
  parseBoolean,
  parseDecimal,
  parseInteger,
  sourceIdSchema,
} from "./cells.ts";
import { listColumnValues, parseRows, type SourceRow } from "./rows.ts";
import { type FileImporter, insertNewRows } from "./store.ts";

const { id, name, scoring, timeCapS, maxRankedScoreNorm, visibility, authorId } = workouts;
const WORKOUT_COLUMNS = { id, name, scoring, timeCapS, maxRankedScoreNorm, visibility, authorId };

type Workout = Pick<WorkoutRow, keyof typeof WORKOUT_COLUMNS>;

/** Returns a function from one of `rows` to the imported workout or the benchmark that it names. */
async function createWorkoutResolver(tx: Queryable, rows: SourceRow[]): Promise<(cells: Cells) => Workout> {
  const sourceIdsById = new Map(
    listColumnValues(rows, "workout_id").map((sourceId) => [getImportedId("workout", sourceId), sourceId]),
  );
  // The lock keeps the author from changing the scoring before the results are stored.
  const importedWorkouts = await tx
    .select(WORKOUT_COLUMNS)
    .from(workouts)
    .where(sql`${workouts.id} = any(${sql.param([...sourceIdsById.keys()])}::uuid[])`)
    .for("key share");
  const benchmarks = await tx
    .select(WORKOUT_COLUMNS)
    .from(benchmarkPositions)
    .innerJoin(workouts, eq(workouts.id, benchmarkPositions.workoutId));
  const workoutsBySourceId = new Map(
    importedWorkouts.map((workout) => [sourceIdsById.get(workout.id), workout]),
  );
  const benchmarksByName = new Map(benchmarks.map((workout) => [workout.name.toLowerCase(), workout]));
  return ({ workout_id: sourceId, benchmark }) => {
    if ((sourceId === undefined) === (benchmark === undefined)) {
      throw createCellError("workout_id", "Requires either workout_id or benchmark");
    }
    const workout = benchmark
      ? benchmarksByName.get(benchmark.toLowerCase())
      : workoutsBySourceId.get(sourceId);
    if (!workout) {
      throw benchmark
        ? createCellError("benchmark", "Is not a name that GET /benchmarks lists")
        : createCellError("workout_id", "Is not an imported workout");
    }
    return workout;
  };
}

function parseResult(cells: Cells, userId: string, workout: Workout): typeof results.$inferInsert {
  if (workout.visibility === "private" && workout.authorId !== userId) {
    throw createCellError("workout_id", "Is another athlete's private workout");
  }
  const input = {
    id: getImportedId("result", parseInput(sourceIdSchema, cells.id, "id")),
    workoutId: workout.id,
    performedOn: cells.performed_on,
    timeS: parseInteger(cells, "time_s"),
    rounds: parseInteger(cells, "rounds"),
    reps: parseInteger(cells, "reps"),
    loadKg: parseDecimal(cells, "load_kg"),
    passed: parseBoolean(cells, "passed"),
    isCapped: parseBoolean(cells, "is_capped"),
    rx: parseBoolean(cells, "rx"),
    notes: cells.notes ?? "",
  };
  const result = parseInput(resultInputSchema, input, "row");
  const { performedOn, rx, notes } = result;
  return {
    id: result.id,
    userId,
    workoutId: workout.id,
    performedOn,
    rx,
    notes,
    ...computeScore(workout, result),
  };
}

export const resultImporter: FileImporter = {
  fileName: "results.csv",
  requiredColumns: ["id", "athlete_id", "performed_on", "rx"],
  optionalColumns: [
    "workout_id",
    "benchmark",
    "time_s",
    "rounds",
    "reps",
    "load_kg",
    "passed",
    "is_capped",
    "notes",
  ],
  async importBatch(tx, rows) {
    const resolveUserId = await createUserIdResolver(tx, rows, "athlete_id");
    const resolveWorkout = await createWorkoutResolver(tx, rows);
    const { parsedRows, rejections } = parseRows(rows, (cells) =>
      parseResult(cells, resolveUserId(cells), resolveWorkout(cells)),
    );
    const outcome = await insertNewRows(tx, results, parsedRows);
    return { ...outcome, rejections: [...rejections, ...outcome.rejections] };
  },
};
