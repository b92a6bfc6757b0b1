import { t } from "i18next";
import { z } from "zod";
import type { WorkoutChanges } from "@/services/api/generated";
import { zDomain, zRepUnit, zScoring, zVisibility, zWorkoutInput } from "@/services/api/generated/zod.gen";
import { createDurationField, createTextField, makeOptional } from "@/shared/forms/fieldSchemas";
import { formatDuration, parseDuration } from "@/utils/duration";
import { parseDecimal } from "@/utils/numbers";

export type WorkoutFields = Required<WorkoutChanges>;

/** What the editor shows. The two times are text, in minutes. */
export interface WorkoutValues extends Omit<WorkoutFields, "timeCapS" | "durationS"> {
  timeCapS: string;
  durationS: string;
}

/** `12` for whole minutes, and otherwise `7:30`. */
export function formatMinutes(seconds: number | null): string {
  if (seconds === null) {
    return "";
  }
  return seconds % 60 === 0 ? String(seconds / 60) : formatDuration(seconds);
}

function convertMinutesToDuration(text: string): string {
  const minutes = parseDecimal(text);
  return minutes === null ? text : formatDuration(Math.round(minutes * 60));
}

/** Reads `7.5` and `7:30` alike, as seconds. Returns null for empty or invalid text. */
export function parseMinutes(text: string): number | null {
  return parseDuration(convertMinutesToDuration(text));
}

/** A time cap is also the length of a workout, so a workout with a cap has no length of its own. */
export function getApplicableFields({
  scoring,
  timeCapS,
}: Pick<WorkoutValues, "scoring" | "timeCapS">): Record<"timeCapS" | "durationS" | "repUnit", boolean> {
  return {
    timeCapS: scoring === "time",
    durationS: scoring !== "time" || timeCapS.trim() === "",
    repUnit: scoring === "reps",
  };
}

export function createWorkoutSchema(): z.ZodType<WorkoutFields, WorkoutValues> {
  const { name, description, movements } = zWorkoutInput.shape;
  const minutesField = z
    .string()
    .transform(convertMinutesToDuration)
    .pipe(makeOptional(createDurationField()));
  return z
    .object({
      name: createTextField(name),
      description: createTextField(description.unwrap()),
      scoring: zScoring,
      movements: z
        .array(z.string())
        .refine((names) => movements.safeParse(names).success, t("editor.tooManyMovements")),
      domains: z.array(zDomain),
      timeCapS: minutesField,
      durationS: minutesField,
      repUnit: zRepUnit,
      visibility: zVisibility,
    })
    .transform((fields) => ({ ...fields, durationS: fields.timeCapS ?? fields.durationS }));
}
