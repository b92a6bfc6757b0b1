import { z } from "zod";
import { sexEnum, unitsEnum } from "../../db/schema/profiles.ts";
import { createTextSchema, getLatestCurrentDate, timestampSchema } from "../../http/fields.ts";

const MIN_AGE = 14;
const MAX_AGE = 110;

export const ageSchema = z.int().min(MIN_AGE).max(MAX_AGE).meta({ id: "Age" });

export const sexSchema = z.enum(sexEnum.enumValues).meta({ id: "Sex" });
const unitsSchema = z.enum(unitsEnum.enumValues).meta({ id: "Units" });

/** A user's age is this year minus their birth year. */
export function getCurrentYear(): number {
  return Number(getLatestCurrentDate().slice(0, 4));
}

function isAllowedBirthYear(birthYear: number): boolean {
  return ageSchema.safeParse(getCurrentYear() - birthYear).success;
}

const macroTargetSchema = z.int().min(0).max(2000).nullable().default(null);

export const profileInputSchema = z
  .object({
    displayName: createTextSchema(2, 30),
    sex: sexSchema,
    birthYear: z.int().refine(isAllowedBirthYear, `Must give an age of ${MIN_AGE} to ${MAX_AGE}`),
    units: unitsSchema,
    kcalTarget: z.int().min(1).max(20_000).nullable().default(null),
    proteinGTarget: macroTargetSchema,
    carbsGTarget: macroTargetSchema,
    fatGTarget: macroTargetSchema,
  })
  .meta({ id: "ProfileInput" });

const profileSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    sex: sexSchema,
    birthYear: z.int(),
    units: unitsSchema,
    kcalTarget: z.int().nullable(),
    proteinGTarget: z.int().nullable(),
    carbsGTarget: z.int().nullable(),
    fatGTarget: z.int().nullable(),
    fitnessLevel: z.int().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Profile" });

export const accountSchema = z
  .object({ userId: z.uuid(), profile: z.union([profileSchema, z.null()]) })
  .meta({ id: "Account", description: "`profile` is null until the user has completed onboarding." });

export type ProfileInput = z.output<typeof profileInputSchema>;
