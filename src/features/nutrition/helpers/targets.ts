import { t } from "i18next";
import type { Profile } from "@/services/api/generated";
import { type MacroName, mapMacros } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";

type Targets = Record<MacroName, number | null>;

export interface MacroTotal {
  name: MacroName;
  value: number;
  target: number | null;
  /** An average is "under" its target, where a day has some of it "left". */
  isAverage: boolean;
}

interface Progress {
  /** `value / target` or, once the value is over the target, `target / value`. */
  fraction: number;
  isOver: boolean;
  /** "1,160.5 left", "40 over" or "On target". */
  remainderText: string;
}

export function getTargets(profile: Profile): Targets {
  return mapMacros((name) => profile[`${name}Target`]);
}

export function hasAnyTarget(targets: Targets): boolean {
  return Object.values(targets).some((target) => target !== null);
}

/** Returns undefined without a target. */
export function computeProgress({ value, target, isAverage }: MacroTotal): Progress | undefined {
  if (target === null) {
    return undefined;
  }
  const isOver = value > target;
  const shortfallKey = isAverage ? "nutrition.under" : "nutrition.left";
  return {
    fraction: isOver ? target / value : value / Math.max(target, 1),
    isOver,
    remainderText:
      value === target
        ? t("nutrition.onTarget")
        : t(isOver ? "nutrition.over" : shortfallKey, {
            value: formatNumber(Math.abs(target - value), 1),
          }),
  };
}

/** "/ 160 g", or "g" without a target. */
export function formatTargetUnit({ name, target }: MacroTotal): string {
  const unit = t(`nutrition.macroUnits.${name}`);
  return target === null ? unit : `/ ${formatNumber(target)} ${unit}`;
}

/** "Protein: 97.2 of 160 g, 62.8 left", for a screen reader. */
export function describeTotal(total: MacroTotal): string {
  return t(total.target === null ? "nutrition.spokenTotal" : "nutrition.spokenProgress", {
    name: t(`nutrition.macros.${total.name}`),
    value: formatNumber(total.value, 1),
    unit: t(`nutrition.macroUnits.${total.name}`),
    target: formatNumber(total.target ?? 0),
    remainder: computeProgress(total)?.remainderText ?? "",
  });
}
