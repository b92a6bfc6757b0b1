import { z } from "zod";
import { domainEnum, repUnitEnum, scoringEnum, visibilityEnum } from "../../db/schema/workouts.ts";
import { createTextSchema, timestampSchema } from "../../http/fields.ts";

export const scoringSchema = z.enum(scoringEnum.enumValues).meta({ id: "Scoring" });
export const domainSchema = z.enum(domainEnum.enumValues).meta({ id: "Domain" });
const visibilitySchema = z.enum(visibilityEnum.enumValues).meta({ id: "Visibility" });
const repUnitSchema = z.enum(repUnitEnum.enumValues).meta({ id: "RepUnit" });

export const MAX_SECONDS = 86_400;

export const secondsSchema = z.int().min(1).max(MAX_SECONDS).meta({ id: "Seconds" });

const rxValueSchema = z.object({ metric: z.string(), imperial: z.string() });

const prescriptionSchema = z
  .object({
    scheme: z.string().meta({ example: "21-15-9" }),
    lines: z.array(
      z.object({
        text: z.string().meta({ example: "Thrusters" }),
        rx: z
          .object({ female: rxValueSchema, male: rxValueSchema })
          .optional()
          .meta({ description: "The prescribed load or height with its unit, such as `65 lb` or `61 cm`." }),
      }),
    ),
  })
  .meta({ id: "Prescription" });

function hasNoDuplicates(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const workoutChangesSchema = z
  .object({
    name: createTextSchema(1, 80),
    scoring: scoringSchema,
    description: createTextSchema(0, 2000),
    movements: z.array(createTextSchema(1, 80)).max(30).refine(hasNoDuplicates, "Must not repeat a movement"),
    domains: z.array(domainSchema).max(2).refine(hasNoDuplicates, "Must not repeat a domain"),
    timeCapS: z.union([secondsSchema, z.null()]),
    durationS: z.union([secondsSchema, z.null()]),
    repUnit: repUnitSchema,
    visibility: visibilitySchema,
  })
  .partial()
  .meta({ id: "WorkoutChanges" });

export const workoutInputSchema = z
  .object({ id: z.uuid(), ...workoutChangesSchema.required({ name: true, scoring: true }).shape })
  .meta({ id: "WorkoutInput" });

export const workoutSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    scoring: scoringSchema,
    description: z.string(),
    movements: z.array(z.string()),
    domains: z.array(domainSchema),
    timeCapS: z.int().nullable(),
    durationS: z.int().nullable(),
    repUnit: repUnitSchema,
    visibility: visibilitySchema,
    isBenchmark: z.boolean(),
    prescription: z.union([prescriptionSchema, z.null()]),
    maxRankedScoreNorm: z.number().nullable(),
    authorId: z.uuid().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Workout" });

export const workoutUsageSchema = z
  .object({ ownResultCount: z.int(), hasOtherUserResults: z.boolean() })
  .meta({ id: "WorkoutUsage" });

export type Prescription = z.output<typeof prescriptionSchema>;
export type WorkoutChanges = z.output<typeof workoutChangesSchema>;
export type WorkoutInput = z.output<typeof workoutInputSchema>;
export type WorkoutUsage = z.output<typeof workoutUsageSchema>;
