import { t } from "i18next";
import type { DailyTotals } from "@/services/api/generated";
import { type MacroName, mapMacros, sumMacros, type Macros } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";

export interface Trend {
  /** Every day of the period, oldest first. */
  days: DailyTotals[];
  /** Never empty. */
  averagedDays: DailyTotals[];
  averages: Macros;
}

export function getLoggedDays(days: DailyTotals[]): DailyTotals[] {
  return days.filter((day) => day.entryCount > 0);
}

/** The logged days before `today`, whose totals are final. Falls back to `today` when it is the only logged day. */
function getAveragedDays(days: DailyTotals[], today: string): DailyTotals[] {
  const loggedDays = getLoggedDays(days);
  const pastDays = loggedDays.filter((day) => day.date < today);
  return pastDays.length > 0 ? pastDays : loggedDays;
}

/** Whole numbers, or null when `days` is empty. */
export function computeAverages(days: DailyTotals[]): Macros | null {
  const sums = sumMacros(days);
  return days.length === 0 ? null : mapMacros((name) => Math.round(sums[name] / days.length));
}

/** Returns null when none of `days` has an entry. */
export function buildTrend(days: DailyTotals[], today: string): Trend | null {
  const averagedDays = getAveragedDays(days, today);
  const averages = computeAverages(averagedDays);
  return averages && { days, averagedDays, averages };
}

/** "2,140 kcal" or "152 g". */
export function formatMacroValue(macroName: MacroName, value: number): string {
  return `${formatNumber(value)} ${t(`nutrition.macroUnits.${macroName}`)}`;
}

/** The chart's spoken summary. */
export function describeTrend(
  { days, averagedDays, averages }: Trend,
  macroName: MacroName,
  target: number | null,
): string {
  const values = averagedDays.map((day) => day[macroName]);
  const summary = t("nutrition.trends.summary", {
    name: t(`nutrition.macros.${macroName}`),
    total: days.length,
    count: getLoggedDays(days).length,
    average: formatMacroValue(macroName, averages[macroName]),
    min: formatMacroValue(macroName, Math.min(...values)),
    max: formatMacroValue(macroName, Math.max(...values)),
  });
  return target === null
    ? summary
    : `${summary} ${t("nutrition.trends.summaryTarget", { value: formatMacroValue(macroName, target) })}`;
}
