import { t } from "i18next";
import { z } from "zod";
import type { Result, ResultChanges, Units, Workout } from "@/services/api/generated";
import { zExtraRepCount, zLoadKg, zRepCount, zResultChanges } from "@/services/api/generated/zod.gen";
import {
  createChoiceField,
  createDecimalField,
  createDurationField,
  createIntegerField,
  createPastDateField,
  createTextField,
  formatDecimalField,
  makeOptional,
} from "@/shared/forms/fieldSchemas";
import { getToday } from "@/utils/dates";
import { formatDuration } from "@/utils/duration";
import { formatNumberInput } from "@/utils/numbers";
import { MASS_UNITS } from "@/utils/units";

export interface ResultFormValues {
  timeS: string;
  rounds: string;
  reps: string;
  loadKg: string;
  passed: boolean | null;
  rx: boolean;
  performedOn: string;
  notes: string;
}

export type ResultFields = Required<ResultChanges>;

const UNUSED_TEXT_FIELD = z.string().transform(() => null);

function createRepsField(scoring: Workout["scoring"]): z.ZodType<number | null, string> {
  if (scoring === "rounds_reps") {
    return makeOptional(createIntegerField(zExtraRepCount)).transform((reps) => reps ?? 0);
  }
  return scoring === "reps" ? createIntegerField(zRepCount) : UNUSED_TEXT_FIELD;
}

/** Reads only the score fields of the workout's scoring, and clears the others. */
export function createResultFormSchema(
  { scoring }: Workout,
  units: Units,
): z.ZodType<ResultFields, ResultFormValues> {
  return z
    .object({
      timeS: scoring === "time" ? createDurationField() : UNUSED_TEXT_FIELD,
      rounds: scoring === "rounds_reps" ? createIntegerField(zRepCount) : UNUSED_TEXT_FIELD,
      reps: createRepsField(scoring),
      loadKg: scoring === "load" ? createDecimalField(zLoadKg, MASS_UNITS[units]) : UNUSED_TEXT_FIELD,
      passed:
        scoring === "pass_fail"
          ? createChoiceField(z.boolean(), t("results.outcomeRequired"))
          : z.boolean().nullable(),
      rx: z.boolean(),
      performedOn: createPastDateField(),
      notes: createTextField(zResultChanges.shape.notes.unwrap()),
    })
    .transform((fields) => ({ ...fields, sets: null, isCapped: false }));
}

export function getResultFormValues(result: Result | undefined, units: Units): ResultFormValues {
  return {
    timeS: result?.timeS ? formatDuration(result.timeS) : "",
    rounds: formatNumberInput(result?.rounds),
    reps: formatNumberInput(result?.reps),
    loadKg: formatDecimalField(result?.loadKg, MASS_UNITS[units]),
    passed: result?.passed ?? null,
    rx: result?.rx ?? true,
    performedOn: result?.performedOn ?? getToday(),
    notes: result?.notes ?? "",
  };
}
