import { t } from "i18next";
import type { DailyTotals } from "@/services/api/generated";
import { type MacroName, mapMacros, sumMacros, type Macros } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";

export interface Averages {
  loggedDayCount: number;
  /** Whole numbers, or null without a logged day. */
  macros: Macros | null;
}

export function getLoggedDays(days: DailyTotals[]): DailyTotals[] {
  return days.filter((day) => day.entryCount > 0);
}

/** A day without entries was not tracked, so it does not count as a day of eating nothing. */
export function computeAverages(days: DailyTotals[]): Averages {
  const loggedDays = getLoggedDays(days);
  const sums = sumMacros(loggedDays);
  return {
    loggedDayCount: loggedDays.length,
    macros: loggedDays.length === 0 ? null : mapMacros((name) => Math.round(sums[name] / loggedDays.length)),
  };
}

/** "2,140 kcal" or "152 g". */
export function formatMacroValue(macroName: MacroName, value: number): string {
  return `${formatNumber(value)} ${t(`nutrition.macroUnits.${macroName}`)}`;
}

/** The chart's spoken summary. `days` has at least one logged day. */
export function describeTrend(days: DailyTotals[], macroName: MacroName, target: number | null): string {
  const values = getLoggedDays(days).map((day) => day[macroName]);
  const summary = t("nutrition.trends.summary", {
    name: t(`nutrition.macros.${macroName}`),
    total: days.length,
    count: values.length,
    average: formatMacroValue(macroName, computeAverages(days).macros?.[macroName] ?? 0),
    min: formatMacroValue(macroName, Math.min(...values)),
    max: formatMacroValue(macroName, Math.max(...values)),
  });
  return target === null
    ? summary
    : `${summary} ${t("nutrition.trends.summaryTarget", { value: formatMacroValue(macroName, target) })}`;
}
