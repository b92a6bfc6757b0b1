import { z } from "zod";
import { repUnitEnum } from "../../db/schema/workouts.ts";
import { domainSchema } from "../workouts/schemas.ts";

const LIFT_DURATION_S = 15 * 60;

const minutesAndSecondsSchema = z
  .string()
  .regex(/^\d+:[0-5]\d$/, "Must be minutes and seconds, such as 12:00")
  .transform((time) => time.split(":").reduce((total, part) => total * 60 + Number(part), 0));

const domainsSchema = z.array(domainSchema).min(1).max(2);
const loadKgSchema = z.number().positive().max(500);

const commonFields = {
  name: z.string().optional(),
  description: z.string().max(60),
  scheme: z.string().max(16),
  lines: z.array(z.string()).min(1),
  movements: z.array(z.string()).min(1),
  domains: domainsSchema,
  repUnit: z.enum(repUnitEnum.enumValues).default("reps"),
  timeCap: minutesAndSecondsSchema.optional(),
  duration: minutesAndSecondsSchema.optional(),
};

const definitionSchema = z
  .discriminatedUnion("scoring", [
    z.strictObject({ ...commonFields, scoring: z.literal("time"), rankedLimit: minutesAndSecondsSchema }),
    z.strictObject({ ...commonFields, scoring: z.literal("load"), rankedLimit: loadKgSchema }),
    z.strictObject({
      ...commonFields,
      scoring: z.enum(["rounds_reps", "reps"]),
      rankedLimit: z.int().positive().max(10_000),
    }),
  ])
  .refine(({ duration, timeCap }) => (duration ?? timeCap) !== undefined, "Needs duration or timeCap");

export type BenchmarkDefinition = z.output<typeof definitionSchema>;

const liftSchema = z.strictObject({
  repCounts: z.array(z.int().positive()).min(1),
  domains: domainsSchema,
  rankedLimit: loadKgSchema,
});

function createRepMaxEntries(
  movement: string,
  { repCounts, ...lift }: z.output<typeof liftSchema>,
): [string, BenchmarkDefinition][] {
  return repCounts.map((repCount) => [
    `${movement} ${repCount}RM`,
    {
      ...lift,
      description: repCount === 1 ? "Heaviest single" : `Heaviest set of ${repCount}`,
      scheme: `${repCount}-rep max`,
      lines: [movement],
      movements: [movement],
      scoring: "load",
      repUnit: "reps",
      duration: LIFT_DURATION_S,
    },
  ]);
}

/** Both file schemas output `[key, definition]` entries in the file's order. */
export const benchmarkFileSchema = z
  .record(z.string(), definitionSchema)
  .transform((definitions) => Object.entries(definitions));

export const liftFileSchema = z
  .record(z.string(), liftSchema)
  .transform((lifts) => Object.entries(lifts).flatMap(([name, lift]) => createRepMaxEntries(name, lift)));
