import { z } from "zod";
import { resultSchema } from "../results/schemas.ts";
import { domainSchema, workoutSchema } from "../workouts/schemas.ts";

const domainResultSchema = z
  .object({
    result: resultSchema,
    expiresOn: z.iso.date().meta({ description: "The last date on which the result counts." }),
  })
  .meta({ id: "DomainResult" });

const domainFitnessSchema = z
  .object({
    domain: domainSchema,
    score: z.int().nullable(),
    results: z
      .array(domainResultSchema)
      .meta({ description: "The results whose percentiles make the score, highest first." }),
    suggestedWorkouts: z.array(workoutSchema).meta({
      description: "Benchmarks of the domain without a result of the caller's in the last 365 days.",
    }),
  })
  .meta({ id: "DomainFitness" });

export const fitnessSchema = z
  .object({
    fitnessLevel: z.int().nullable(),
    missingDomainCount: z
      .int()
      .meta({ description: "How many more scored domains a level needs; 0 with a level." }),
    domains: z.array(domainFitnessSchema).meta({ description: "All five, always in the same order." }),
    strengths: z.array(domainSchema).meta({ description: "Highest score first." }),
    weaknesses: z.array(domainSchema).meta({ description: "Lowest score first." }),
  })
  .meta({ id: "Fitness" });

export const recordListSchema = z.object({ items: z.array(resultSchema) }).meta({ id: "RecordList" });

export type Domain = z.output<typeof domainSchema>;
export type DomainFitness = z.output<typeof domainFitnessSchema>;
export type Fitness = z.output<typeof fitnessSchema>;
