import type { ResultChanges } from "../../src/modules/results/schemas.ts";
import type { Abilities, ModelledUser } from "./modelledUsers.ts";
import type { Random } from "./random.ts";
import { buildResult, type ModelledWorkout, modelScore, type NewResult, roundLoad } from "./scoreModel.ts";

const DAY_COUNT = 365;

/** How much lower the user's abilities were a year ago, in standard deviations. */
const YEARLY_PROGRESS = 0.9;

export const DEMO_ABILITIES: Abilities = {
  strength: 0,
  power: 1.05,
  endurance: 0.25,
  gymnastics: -0.85,
  conditioning: 0.45,
};

/** Results that the first screens show, with fixed scores. Each `daysAgo` here and in `RETESTS` is a training day. */
const FIXED_RESULTS: [name: string, daysAgo: number, fields: ResultChanges][] = [
  ["Fran", 0, { timeS: 292, notes: "Unbroken thrusters" }],
  ["Fran", 91, { timeS: 328, notes: "Pull-ups in threes on the last round" }],
  ["Fran", 175, { timeS: 371 }],
  ["Fran", 259, { timeS: 389, notes: "First time Rx" }],
  ["Fran", 357, { timeS: 412, rx: false, notes: "Banded pull-ups" }],
  ["Tuesday chipper", 5, { isCapped: true, reps: 104, notes: "Went out too fast" }],
];

/** Each benchmark is retested at an interval, which is a multiple of seven days. */
const RETESTS: [name: string, lastDaysAgo: number, intervalDays: number][] = [
  ["Back squat 5×5", 0, 14],
  ["Cindy", 1, 84],
  ["10-minute air bike", 5, 119],
  ["Clean and jerk 1RM", 8, 63],
  ["Grace", 10, 91],
  ["Deadlift 1RM", 15, 77],
  ["5K run", 17, 105],
  ["Snatch 1RM", 22, 63],
  ["Helen", 24, 119],
  ["Max pull-ups", 31, 70],
  ["Back squat 1RM", 36, 91],
  ["2K row", 45, 140],
  ["Bench press 1RM", 50, 119],
  ["Isabel", 59, 182],
  ["Diane", 66, 182],
  ["Karen", 80, 182],
  ["Murph", 227, 364],
];

const NOTES = [
  "Steady pace from the first round",
  "Grip gave out near the end",
  "Slept badly, legs felt heavy",
  "Short rests worked well",
  "Smaller sets from the start next time",
  "Good breathing, fast transitions",
  "Hot in the gym",
];

const FIXED_WEEKLY_OFFSETS = [0, 1, 3];
const OPTIONAL_WEEKLY_OFFSET = 5;

interface TrainingSession {
  model: ModelledWorkout;
  daysAgo: number;
  fields?: ResultChanges;
}

function getModel(models: ModelledWorkout[], name: string): ModelledWorkout {
  const model = models.find(({ workout }) => workout.name === name);
  if (!model) {
    throw new Error(`The demo needs a workout named "${name}".`);
  }
  return model;
}

/** Three or four days a week. A training day without a benchmark gets a community workout. */
function planSessions(random: Random, models: ModelledWorkout[]): TrainingSession[] {
  const sessions: TrainingSession[] = FIXED_RESULTS.map(([name, daysAgo, fields]) => ({
    model: getModel(models, name),
    daysAgo,
    fields,
  }));
  for (const [name, lastDaysAgo, intervalDays] of RETESTS) {
    for (let daysAgo = lastDaysAgo; daysAgo < DAY_COUNT; daysAgo += intervalDays) {
      sessions.push({ model: getModel(models, name), daysAgo });
    }
  }
  const communityModels = models.filter(({ workout }) => !workout.isBenchmark);
  for (let daysAgo = 0; daysAgo < DAY_COUNT; daysAgo++) {
    const weeklyOffset = daysAgo % 7;
    const isTrainingDay =
      FIXED_WEEKLY_OFFSETS.includes(weeklyOffset) ||
      (weeklyOffset === OPTIONAL_WEEKLY_OFFSET && random.drawBoolean(0.6));
    if (isTrainingDay && !sessions.some((session) => session.daysAgo === daysAgo)) {
      sessions.push({ model: random.drawItem(communityModels), daysAgo });
    }
  }
  return sessions;
}

/** Five sets that build up to `loadKg`. */
function buildSets(user: ModelledUser, workoutName: string, loadKg: number): ResultChanges["sets"] {
  const isFiveByFive = workoutName.endsWith("5×5");
  const repCounts = isFiveByFive ? [5, 5, 5, 5, 5] : [5, 3, 2, 1, 1];
  const increment = isFiveByFive ? 0.05 : 0.09;
  return repCounts.map((reps, index) => ({
    reps,
    loadKg: roundLoad(loadKg * (1 - increment * (repCounts.length - 1 - index)), user.units),
  }));
}

function generateFields(
  random: Random,
  user: ModelledUser,
  { model, daysAgo }: TrainingSession,
): ResultChanges {
  const abilityOffset = 0.08 * random.drawNormal() - (YEARLY_PROGRESS * daysAgo) / DAY_COUNT;
  const score = modelScore(user, model, abilityOffset);
  if (score.loadKg) {
    return { sets: buildSets(user, model.workout.name, score.loadKg) };
  }
  return {
    ...score,
    rx: model.workout.isBenchmark || random.drawBoolean(0.85),
    notes: random.drawBoolean(0.3) ? random.drawItem(NOTES) : "",
  };
}

export function generateTrainingYear(
  random: Random,
  user: ModelledUser,
  models: ModelledWorkout[],
): NewResult[] {
  const now = Date.now();
  return planSessions(random, models).map((session, index) => ({
    ...buildResult(
      user,
      session.model.workout,
      session.daysAgo,
      session.fields ?? generateFields(random, user, session),
    ),
    // The log orders a day's results by `createdAt`, which puts the fixed ones on top.
    createdAt: new Date(now - index * 1000),
  }));
}
