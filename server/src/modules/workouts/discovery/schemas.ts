import { z } from "zod";
import { booleanQuerySchema, createTextSchema } from "../../../http/fields.ts";
import { resultSchema } from "../../results/schemas.ts";
import { searchQuerySchema } from "../../search/paging.ts";
import { scoringSchema, workoutSchema } from "../schemas.ts";

const durationBandSchema = z.enum(["under-5", "5-10", "10-20", "over-20"]).meta({
  id: "DurationBand",
  description:
    "Minutes of `durationS`, else of `timeCapS`. Exactly 5 and 10 are in `5-10`, and exactly 20 is in `10-20`.",
});

export const workoutSearchQuerySchema = searchQuerySchema.extend({
  benchmark: booleanQuerySchema.optional(),
  type: scoringSchema.optional(),
  movement: createTextSchema(1, 80).optional().meta({ description: "A name from `GET /movements`." }),
  duration: durationBandSchema.optional(),
});

export const popularWorkoutSchema = z
  .object({ ...workoutSchema.shape, userCount: z.int() })
  .meta({ id: "PopularWorkout" });

export const recentWorkoutSchema = z
  .object({
    workout: workoutSchema,
    lastPerformedOn: z.iso.date(),
    personalRecord: resultSchema.omit({ workout: true }).nullable(),
  })
  .meta({ id: "RecentWorkout" });

export type WorkoutSearchQuery = z.output<typeof workoutSearchQuerySchema>;
export type RecentWorkout = z.output<typeof recentWorkoutSchema>;
