import type { WorkoutRow } from "../../src/db/schema/workouts.ts";
import type { Domain } from "../../src/modules/fitness/schemas.ts";
import type { ModelledUser } from "./modelledUsers.ts";
import { createDemoId, type Random } from "./random.ts";
import type { ModelledWorkout, ScoreModel } from "./scoreModel.ts";

/** About 40 seconds of work. `text` follows the rep count. */
interface Exercise {
  movement: string;
  repCount: number;
  text: string;
}

const CARDIO_EXERCISES: Exercise[] = [
  { movement: "Row", repCount: 12, text: "cal row" },
  { movement: "Air bike", repCount: 10, text: "cal air bike" },
  { movement: "Ski erg", repCount: 10, text: "cal ski" },
  { movement: "Burpee", repCount: 10, text: "burpees" },
  { movement: "Double-under", repCount: 40, text: "double-unders" },
  { movement: "Wall ball", repCount: 15, text: "wall balls (20/14 lb)" },
  { movement: "Box jump", repCount: 12, text: "box jumps (24/20 in)" },
];

const EXERCISES_BY_DOMAIN = {
  strength: [
    { movement: "Deadlift", repCount: 8, text: "deadlifts (225/155 lb)" },
    { movement: "Front squat", repCount: 8, text: "front squats (135/95 lb)" },
    { movement: "Dumbbell lunge", repCount: 12, text: "dumbbell lunges (50/35 lb)" },
  ],
  power: [
    { movement: "Power clean", repCount: 6, text: "power cleans (135/95 lb)" },
    { movement: "Dumbbell snatch", repCount: 12, text: "dumbbell snatches (50/35 lb)" },
    { movement: "Push jerk", repCount: 8, text: "push jerks (115/80 lb)" },
    { movement: "Kettlebell swing", repCount: 15, text: "kettlebell swings (53/35 lb)" },
  ],
  gymnastics: [
    { movement: "Pull-up", repCount: 10, text: "pull-ups" },
    { movement: "Toes-to-bar", repCount: 10, text: "toes-to-bar" },
    { movement: "Handstand push-up", repCount: 6, text: "handstand push-ups" },
    { movement: "Push-up", repCount: 15, text: "push-ups" },
  ],
} satisfies Partial<Record<Domain, Exercise[]>>;

const NAME_PREFIXES =
  `Monday Tuesday Wednesday Thursday Friday Saturday Sunday Sunrise Lunchtime Garage Midweek Holiday
  Winter Summer Autumn Spring Backyard Rooftop Late-night Birthday Comeback Weekend Engine Chalk`.split(
    /\s+/,
  );

interface Format extends Omit<ScoreModel, "popularity" | "repCount"> {
  nameSuffix: string;
  heading: string;
  repMultiplier: number;
  columns: Pick<WorkoutRow, "scoring" | "durationS" | "timeCapS">;
}

const FORMATS: Format[] = [
  {
    nameSuffix: "chipper",
    heading: "For time, 12 min cap",
    repMultiplier: 5,
    columns: { scoring: "time", durationS: 720, timeCapS: 720 },
    medians: [680, 650],
    spread: 0.2,
  },
  {
    nameSuffix: "triplet",
    heading: "5 rounds for time",
    repMultiplier: 1,
    columns: { scoring: "time", durationS: 780, timeCapS: null },
    medians: [790, 750],
    spread: 0.2,
  },
  {
    nameSuffix: "sprint",
    heading: "2 rounds for time",
    repMultiplier: 1,
    columns: { scoring: "time", durationS: 240, timeCapS: null },
    medians: [250, 230],
    spread: 0.2,
  },
  {
    nameSuffix: "grinder",
    heading: "AMRAP 20",
    repMultiplier: 1,
    columns: { scoring: "rounds_reps", durationS: 1200, timeCapS: null },
    medians: [7, 7.5],
    spread: 0.18,
  },
  {
    nameSuffix: "EMOM",
    heading: "EMOM 18, one movement each minute. Pass if you hold every interval.",
    repMultiplier: 1,
    columns: { scoring: "pass_fail", durationS: 1080, timeCapS: null },
    medians: [1.05, 1.05],
    spread: 0.2,
  },
];

function generateWorkout(random: Random, name: string, format: Format, authorId: string): ModelledWorkout {
  const domains = ["strength", "power", "gymnastics"] as const;
  const domain = random.drawItem(domains);
  const otherDomain = random.drawItem(domains.filter((candidate) => candidate !== domain));
  const exercises = [CARDIO_EXERCISES, EXERCISES_BY_DOMAIN[domain], EXERCISES_BY_DOMAIN[otherDomain]].map(
    random.drawItem,
  );
  const lines = exercises.map(({ repCount, text }) => `${repCount * format.repMultiplier} ${text}`);
  return {
    workout: {
      ...format.columns,
      id: createDemoId(name),
      name,
      description: [format.heading, ...lines].join("\n"),
      movements: exercises.map((exercise) => exercise.movement),
      domains: ["conditioning", domain],
      repUnit: "reps",
      visibility: "public",
      isBenchmark: false,
      prescription: null,
      maxRankedScoreNorm: null,
      authorId,
      createdAt: new Date(),
    },
    medians: format.medians,
    spread: format.spread,
    repCount: format.repMultiplier * exercises.reduce((sum, exercise) => sum + exercise.repCount, 0),
    // Log-normal: a few workouts have hundreds of users, and many have too few for a percentile.
    popularity: Math.min(0.2, 0.015 * Math.exp(1.1 * random.drawNormal())),
  };
}

export function generateCommunityWorkouts(random: Random, authors: ModelledUser[]): ModelledWorkout[] {
  return NAME_PREFIXES.flatMap((prefix) =>
    FORMATS.map((format) =>
      generateWorkout(random, `${prefix} ${format.nameSuffix}`, format, random.drawItem(authors).id),
    ),
  );
}
