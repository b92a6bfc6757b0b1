import { t } from "i18next";
import type { LiftSet, Units } from "@/services/api/generated";
import { groupConsecutive } from "@/utils/groupConsecutive";
import { MASS_UNITS } from "@/utils/units";
import { formatLoad } from "./formatScore";

/** With more sets, a list of every load is longer than a list of their groups. */
const MAX_LISTED_LOAD_COUNT = 10;

/** Consecutive sets with the same reps and load. */
export interface SetGroup extends LiftSet {
  setCount: number;
}

export function groupSets(sets: LiftSet[]): SetGroup[] {
  return groupConsecutive(sets, (set) => `${set.reps} ${set.loadKg}`).flatMap(({ items }) =>
    items.slice(0, 1).map((set) => ({ ...set, setCount: items.length })),
  );
}

/** "5×5 at 225 lb", "3×5 at 185 · 205 · 225 lb", or "1×5 at 185 lb, 2×3 at 205 lb". */
export function describeSets(sets: LiftSet[], units: Units): string {
  const groups = groupSets(sets);
  const [firstGroup] = groups;
  const hasEqualReps = sets.every(({ reps }) => reps === firstGroup?.reps);
  if (firstGroup && groups.length > 1 && hasEqualReps && sets.length <= MAX_LISTED_LOAD_COUNT) {
    return t("training.setGroup", {
      setCount: sets.length,
      reps: firstGroup.reps,
      value: sets.map(({ loadKg }) => formatLoad(loadKg, units).value).join(" · "),
      unit: MASS_UNITS[units].symbol,
    });
  }
  return groups
    .map(({ setCount, reps, loadKg }) =>
      t("training.setGroup", { setCount, reps, ...formatLoad(loadKg, units) }),
    )
    .join(", ");
}
