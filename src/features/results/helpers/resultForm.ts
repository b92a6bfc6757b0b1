import { t } from "i18next";
import { z } from "zod";
import type { Result, ResultChanges, Units, Workout } from "@/services/api/generated";
import { zExtraRepCount, zRepCount, zResultChanges } from "@/services/api/generated/zod.gen";
import {
  createChoiceField,
  createDurationField,
  createIntegerField,
  createPastDateField,
  createTextField,
  makeOptional,
} from "@/shared/forms/fieldSchemas";
import type { ResultPrefill } from "@/shared/training/resultPrefill";
import { getToday } from "@/utils/dates";
import { formatDuration } from "@/utils/duration";
import { formatNumberInput, parseInteger } from "@/utils/numbers";
import { MASS_UNITS } from "@/utils/units";
import {
  createLiftField,
  getPrescribedSetGroup,
  getSetGroupValues,
  type SetGroupValues,
} from "./setGroupFields";

export interface ResultFormValues {
  timeS: string;
  isCapped: boolean;
  rounds: string;
  reps: string;
  setGroups: SetGroupValues[];
  passed: boolean | null;
  rx: boolean;
  performedOn: string;
  notes: string;
}

export type ResultFields = Required<ResultChanges>;

export interface ResultFormContext {
  workout: Workout;
  units: Units;
  /** The result that is being edited. */
  result?: Result;
}

/** What the server derives. A pending result claims none of it. */
export const UNDERIVED_FIELDS = { scoreNorm: 0, isRanked: true, percentile: null, isPr: false };

function createUnusedField<Input, const Output>(output: Output): z.ZodType<Output, Input> {
  return z.custom<Input>().transform(() => output);
}

/**
 * The server ranks every time above every capped result, so a time past the cap has to be logged as capped.
 * A stored time stays valid, because the cap may have been set after it was logged.
 */
function createTimeField({ timeCapS }: Workout, result: Result | undefined): z.ZodType<number, string> {
  if (timeCapS === null) {
    return createDurationField();
  }
  return createDurationField().refine(
    (timeS) => timeS <= timeCapS || timeS === result?.timeS,
    t("results.overTimeCap", { time: formatDuration(timeCapS) }),
  );
}

function createRepsField({ scoring }: Workout, isCapped: boolean): z.ZodType<number | null, string> {
  if (scoring === "rounds_reps") {
    return makeOptional(createIntegerField(zExtraRepCount)).transform((reps) => reps ?? 0);
  }
  return scoring === "reps" || isCapped ? createIntegerField(zRepCount) : createUnusedField(null);
}

/** Reads only the score fields of the workout's scoring, and clears the others. */
export function createResultFormSchema(
  { workout, units, result }: ResultFormContext,
  isCapped: boolean,
): z.ZodType<ResultFields, ResultFormValues> {
  const { scoring } = workout;
  const unusedTextField = createUnusedField<string, null>(null);
  return z
    .object({
      timeS: scoring === "time" && !isCapped ? createTimeField(workout, result) : unusedTextField,
      isCapped: z.boolean(),
      rounds: scoring === "rounds_reps" ? createIntegerField(zRepCount) : unusedTextField,
      reps: createRepsField(workout, isCapped),
      setGroups:
        scoring === "load"
          ? createLiftField(MASS_UNITS[units], result)
          : createUnusedField<SetGroupValues[], { loadKg: null; sets: null }>({ loadKg: null, sets: null }),
      passed:
        scoring === "pass_fail"
          ? createChoiceField(z.boolean(), t("results.outcomeRequired"))
          : createUnusedField<boolean | null, null>(null),
      rx: z.boolean(),
      performedOn: createPastDateField(),
      notes: createTextField(zResultChanges.shape.notes.unwrap()),
    })
    .transform(({ setGroups: lift, ...fields }) => ({ ...fields, ...lift }));
}

/** A capped result stays editable as such after its workout's cap was removed. */
export function canBeCapped({ workout, result }: Omit<ResultFormContext, "units">): boolean {
  return workout.scoring === "time" && (workout.timeCapS !== null || result?.isCapped === true);
}

export function getNewResultValues(workout: Workout, prefill: ResultPrefill): ResultFormValues {
  const timeS = parseInteger(prefill.timeS ?? "");
  return {
    timeS: timeS ? formatDuration(timeS) : "",
    isCapped: prefill.isCapped === "true" && canBeCapped({ workout }),
    rounds: prefill.rounds ?? "",
    reps: prefill.reps ?? "",
    setGroups: [getPrescribedSetGroup(workout)],
    passed: null,
    rx: true,
    performedOn: getToday(),
    notes: prefill.notes ?? "",
  };
}

export function getResultValues(result: Result, units: Units): ResultFormValues {
  const { timeS, isCapped, passed, rx, performedOn, notes } = result;
  return {
    timeS: timeS === null ? "" : formatDuration(timeS),
    isCapped,
    rounds: formatNumberInput(result.rounds),
    reps: formatNumberInput(result.reps),
    setGroups: getSetGroupValues(result, MASS_UNITS[units]),
    passed,
    rx,
    performedOn,
    notes,
  };
}
