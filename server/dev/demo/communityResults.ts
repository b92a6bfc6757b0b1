import { sql } from "drizzle-orm";
import type { Queryable } from "../../src/db/connection.ts";
import type { ModelledUser } from "./modelledUsers.ts";
import type { Random } from "./random.ts";
import { buildResult, type ModelledWorkout, modelScore, needsScaling, type NewResult } from "./scoreModel.ts";

/** A little over a year, so that some results have expired. */
const HISTORY_DAY_COUNT = 400;
const RETEST_PROBABILITY = 0.1;

/** Scaling makes a workout easier by this many standard deviations. */
const SCALED_ABILITY_OFFSET = 1.3;

function generateAttempts(random: Random, user: ModelledUser, model: ModelledWorkout): NewResult[] {
  const rx = !needsScaling(user, model.workout);
  const abilityOffset = 0.35 * random.drawNormal() + (rx ? 0 : SCALED_ABILITY_OFFSET);
  const daysAgo = random.drawInteger(0, HISTORY_DAY_COUNT);
  const attempts = [{ daysAgo, abilityOffset }];
  if (random.drawBoolean(RETEST_PROBABILITY)) {
    attempts.push({ daysAgo: daysAgo + random.drawInteger(60, 200), abilityOffset: abilityOffset - 0.3 });
  }
  return attempts.map((attempt) =>
    buildResult(user, model.workout, attempt.daysAgo, {
      ...modelScore(user, model, attempt.abilityOffset),
      rx,
    }),
  );
}

/** Sends the rows as one JSON parameter, because the query builder takes several seconds for so many. */
export async function insertCommunityResults(
  tx: Queryable,
  random: Random,
  generatedUsers: ModelledUser[],
  models: ModelledWorkout[],
): Promise<void> {
  const rows = generatedUsers.flatMap((user) =>
    models
      .filter((model) => random.drawBoolean(model.popularity))
      .flatMap((model) => generateAttempts(random, user, model)),
  );
  await tx.execute(sql`
    insert into results (
      id, user_id, workout_id, performed_on, time_s, rounds, reps,
      load_kg, passed, is_capped, rx, score_norm, is_ranked
    )
    select * from json_to_recordset(${JSON.stringify(rows)}) as generated (
      id uuid, "userId" uuid, "workoutId" uuid, "performedOn" date, "timeS" integer, rounds integer, reps integer,
      "loadKg" numeric, passed boolean, "isCapped" boolean, rx boolean, "scoreNorm" numeric, "isRanked" boolean
    )
  `);
}
