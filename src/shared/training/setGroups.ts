import { t } from "i18next";
import type { LiftSet, Units } from "@/services/api/generated";
import { groupConsecutive } from "@/utils/groupConsecutive";
import { formatLoad } from "./formatScore";

/** Consecutive sets with the same reps and load. */
export interface SetGroup extends LiftSet {
  setCount: number;
}

export function groupSets(sets: LiftSet[]): SetGroup[] {
  return groupConsecutive(sets, (set) => `${set.reps} ${set.loadKg}`).flatMap(({ items }) =>
    items.slice(0, 1).map((set) => ({ ...set, setCount: items.length })),
  );
}

/** "5×5 at 225 lb", or "1×5 at 185 lb, 2×3 at 205 lb". */
export function describeSets(sets: LiftSet[], units: Units): string {
  return groupSets(sets)
    .map(({ setCount, reps, loadKg }) =>
      t("training.setGroup", { setCount, reps, ...formatLoad(loadKg, units) }),
    )
    .join(", ");
}
