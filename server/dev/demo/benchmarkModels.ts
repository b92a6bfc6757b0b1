import type { WorkoutRow } from "../../src/db/schema/workouts.ts";
import { SCORE_PER_ROUND } from "../../src/modules/results/score.ts";
import type { ModelledWorkout, ScoreModel } from "./scoreModel.ts";

const DEFAULT_POPULARITY = 0.02;

/** Round estimates for recreational users. Fran is popular enough to be served from `score_distribution`. */
const MODELS_BY_NAME: Record<string, ScoreModel> = {
  Fran: { medians: [360, 280], spread: 0.38, popularity: 0.85 },
  Cindy: { medians: [15, 18], spread: 0.24, popularity: 0.5, repCount: 30 },
  Grace: { medians: [230, 190], spread: 0.38, popularity: 0.45 },
  Helen: { medians: [680, 590], spread: 0.19, popularity: 0.4 },
  Diane: { medians: [430, 390], spread: 0.38, popularity: 0.2 },
  Isabel: { medians: [260, 230], spread: 0.36, popularity: 0.15 },
  Karen: { medians: [590, 540], spread: 0.22, popularity: 0.2 },
  Annie: { medians: [530, 500], spread: 0.24, popularity: 0.2 },
  Jackie: { medians: [610, 510], spread: 0.18, popularity: 0.15 },
  Angie: { medians: [1380, 1260], spread: 0.24, popularity: 0.1 },
  Mary: { medians: [7, 8], spread: 0.32, popularity: 0.08, repCount: 30 },
  Murph: { medians: [3150, 2900], spread: 0.17, popularity: 0.45 },
  DT: { medians: [600, 570], spread: 0.3, popularity: 0.15 },
  "Fight Gone Bad": { medians: [270, 310], spread: 0.2, popularity: 0.2 },
  "Filthy Fifty": { medians: [1660, 1500], spread: 0.22, popularity: 0.15 },
  "Back squat 1RM": { medians: [87, 145], spread: 0.22, popularity: 0.55 },
  "Back squat 5×5": { medians: [70, 115], spread: 0.22, popularity: 0.15 },
  "Deadlift 1RM": { medians: [108, 178], spread: 0.2, popularity: 0.55 },
  "Clean and jerk 1RM": { medians: [60, 100], spread: 0.21, popularity: 0.4 },
  "Snatch 1RM": { medians: [45, 76], spread: 0.24, popularity: 0.4 },
  "Bench press 1RM": { medians: [52, 104], spread: 0.2, popularity: 0.15 },
  "Shoulder press 1RM": { medians: [38, 68], spread: 0.17, popularity: 0.1 },
  "400 m run": { medians: [85, 70], spread: 0.19, popularity: 0.12 },
  "5K run": { medians: [1540, 1340], spread: 0.15, popularity: 0.3 },
  "2K row": { medians: [510, 440], spread: 0.07, popularity: 0.25 },
  "10-minute air bike": { medians: [105, 150], spread: 0.2, popularity: 0.08 },
  "Max pull-ups": { medians: [18, 32], spread: 0.52, popularity: 0.25 },
  "Max toes-to-bar": { medians: [15, 19], spread: 0.45, popularity: 0.05 },
  "Max push-ups": { medians: [27, 46], spread: 0.36, popularity: 0.05 },
  "Open 24.1": { medians: [880, 850], spread: 0.22, popularity: 0.2 },
  "Open 25.1": { medians: [180, 195], spread: 0.2, popularity: 0.2 },
};

/** Estimates a model from the benchmark's duration or ranked limit. Neither says enough about a rep count. */
function estimateModel({ scoring, durationS, maxRankedScoreNorm }: WorkoutRow): ScoreModel | undefined {
  if (durationS === null || maxRankedScoreNorm === null) {
    return undefined;
  }
  const popularity = DEFAULT_POPULARITY;
  switch (scoring) {
    case "time": {
      const spread = Math.log(durationS / -maxRankedScoreNorm) / 4.5;
      return { medians: [durationS * 1.05, durationS * 0.95], spread, popularity };
    }
    case "rounds_reps": {
      const roundLimit = maxRankedScoreNorm / SCORE_PER_ROUND;
      return { medians: [roundLimit * 0.32, roundLimit * 0.36], spread: 0.24, popularity };
    }
    case "load":
      return { medians: [maxRankedScoreNorm * 0.18, maxRankedScoreNorm * 0.3], spread: 0.2, popularity };
    default:
      return undefined;
  }
}

/** A benchmark without a model keeps an empty leaderboard. */
export function modelBenchmarks(benchmarks: WorkoutRow[]): ModelledWorkout[] {
  return benchmarks.flatMap((workout) => {
    const model = MODELS_BY_NAME[workout.name] ?? estimateModel(workout);
    return model ? [{ workout, ...model }] : [];
  });
}
