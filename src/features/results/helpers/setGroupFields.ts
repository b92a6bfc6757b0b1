import { t } from "i18next";
import { z } from "zod";
import type { LiftSet, Result, Workout } from "@/services/api/generated";
import { zLiftSet, zLoadKg, zSetCount } from "@/services/api/generated/zod.gen";
import {
  createDecimalField,
  createIntegerField,
  formatDecimalField,
  makeOptional,
} from "@/shared/forms/fieldSchemas";
import { groupSets } from "@/shared/training/setGroups";
import type { Unit } from "@/utils/units";

/** One row of a load result. A single row may leave `setCount` and `reps` empty, and then lists no sets. */
export interface SetGroupValues {
  setCount: string;
  reps: string;
  load: string;
}

type Lift = Pick<Result, "loadKg" | "sets">;

/** Two digits at most, so that `5x225` is not read as 225 reps, and no unit, so that `4x50 m` is not either. */
const SET_SCHEME_PATTERN =
  /\b([1-9]|1\d|20)\s?[x×]\s?([1-9]\d?)\b(?![.,:]\d|\s?(?:%|(?:kg|lbs?|m|ft|s|min)\b))/i;

/** The row of a new result, with the sets and reps that the workout names, as in "Back squat 5×5". */
export function getPrescribedSetGroup({ name, description }: Workout): SetGroupValues {
  const [, setCount = "", reps = ""] = SET_SCHEME_PATTERN.exec(`${name}\n${description}`) ?? [];
  return { setCount, reps, load: "" };
}

export function getSetGroupValues({ loadKg, sets }: Lift, unit: Unit): SetGroupValues[] {
  if (!sets) {
    return [{ setCount: "", reps: "", load: formatDecimalField(loadKg, unit) }];
  }
  return groupSets(sets).map((group) => ({
    setCount: String(group.setCount),
    reps: String(group.reps),
    load: formatDecimalField(group.loadKg, unit),
  }));
}

/** The form shows a stored load rounded, so reading the same number back must give the stored kilograms again. */
function createLoadField(unit: Unit, storedLift: Lift | undefined): z.ZodType<number, string> {
  const storedLoads = [storedLift?.loadKg, ...(storedLift?.sets ?? []).map((set) => set.loadKg)];
  return createDecimalField(zLoadKg, unit).transform(
    (loadKg) =>
      storedLoads.find((stored) => formatDecimalField(stored, unit) === formatDecimalField(loadKg, unit)) ??
      loadKg,
  );
}

export function createLiftField(unit: Unit, storedLift: Lift | undefined): z.ZodType<Lift, SetGroupValues[]> {
  const groupSchema = z.object({
    setCount: makeOptional(createIntegerField(zSetCount)),
    reps: makeOptional(createIntegerField(zLiftSet.shape.reps)),
    load: createLoadField(unit, storedLift),
  });
  return z.array(groupSchema).transform((groups, context) => {
    const sets: LiftSet[] = [];
    for (const [index, { setCount, reps, load }] of groups.entries()) {
      if (reps !== null) {
        sets.push(...Array.from({ length: setCount ?? 1 }, () => ({ reps, loadKg: load })));
      } else if (setCount !== null || groups.length > 1) {
        context.addIssue({ code: "custom", path: [index, "reps"], message: t("results.sets.repsRequired") });
      }
    }
    if (sets.length > 0 && !zSetCount.safeParse(sets.length).success) {
      const message = t("results.sets.tooMany", { max: zSetCount.maxValue });
      context.addIssue({ code: "custom", path: [groups.length - 1, "setCount"], message });
    }
    return { loadKg: Math.max(...groups.map((group) => group.load)), sets: sets.length > 0 ? sets : null };
  });
}
