import { z } from "zod";
import { createTextSchema, nonFutureDateSchema, timestampSchema } from "../../http/fields.ts";
import { secondsSchema, workoutSchema } from "../workouts/schemas.ts";

const repCountSchema = z.int().min(0).max(10_000).meta({ id: "RepCount" });
const loadKgSchema = z.number().min(0).max(500).meta({ id: "LoadKg" });

/** Extra reps stay below 1,000, so that `rounds * 1000 + reps` keeps its order. */
export const extraRepCountSchema = z.int().min(0).max(999).meta({ id: "ExtraRepCount" });

const MAX_SET_COUNT = 50;

export const setCountSchema = z.int().min(1).max(MAX_SET_COUNT).meta({ id: "SetCount" });

const setSchema = z.object({ reps: z.int().min(1).max(999), loadKg: loadKgSchema }).meta({ id: "LiftSet" });

export const resultChangesSchema = z
  .object({
    performedOn: nonFutureDateSchema,
    timeS: z.union([secondsSchema, z.null()]),
    rounds: z.union([repCountSchema, z.null()]),
    reps: z
      .union([repCountSchema, z.null()])
      .meta({ description: "An ExtraRepCount when the scoring is `rounds_reps`." }),
    loadKg: z
      .union([loadKgSchema, z.null()])
      .meta({ description: "Replaced by the heaviest set when `sets` is given." }),
    sets: z.array(setSchema).min(1).max(MAX_SET_COUNT).nullable(),
    passed: z.boolean().nullable(),
    isCapped: z
      .boolean()
      .meta({ description: "The time cap was reached, and `reps` holds the completed reps." }),
    rx: z.boolean(),
    notes: createTextSchema(0, 500),
  })
  .partial()
  .meta({ id: "ResultChanges" });

export const resultInputSchema = z
  .object({
    id: z.uuid(),
    workoutId: z.uuid(),
    ...resultChangesSchema.required({ performedOn: true, rx: true }).shape,
  })
  .meta({ id: "ResultInput" });

export const scoreSchema = z
  .object({
    timeS: z.int().nullable(),
    rounds: z.int().nullable(),
    reps: z.int().nullable(),
    loadKg: z.number().nullable(),
    passed: z.boolean().nullable(),
    isCapped: z.boolean(),
  })
  .meta({ id: "Score" });

export const resultSchema = z
  .object({
    id: z.uuid(),
    workoutId: z.uuid(),
    workout: workoutSchema,
    performedOn: z.iso.date(),
    ...scoreSchema.shape,
    sets: z.array(setSchema).nullable(),
    rx: z.boolean(),
    notes: z.string(),
    scoreNorm: z.number(),
    isRanked: z.boolean(),
    percentile: z.number().nullable(),
    isPr: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Result" });

export type Score = z.output<typeof scoreSchema>;
export type ResultChanges = z.output<typeof resultChangesSchema>;
export type ResultInput = z.output<typeof resultInputSchema>;
