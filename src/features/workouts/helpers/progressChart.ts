import { t } from "i18next";
import type { ComponentProps } from "react";
import type { Result, Units, Workout } from "@/services/api/generated";
import type { SyncedRow } from "@/services/sync/rows";
import type { TimeSeriesChart } from "@/shared/charts/TimeSeriesChart";
import { isScoreRanked } from "@/shared/training/personalRecord";
import { formatDuration } from "@/utils/duration";
import { formatNumber } from "@/utils/numbers";
import { convertFromStored, MASS_UNITS } from "@/utils/units";

type ChartProps = Omit<ComponentProps<typeof TimeSeriesChart>, "label">;
type ValueAxis = Omit<ChartProps, "points"> & { getValue: (result: Result) => number };

export interface ProgressChart {
  chart: ChartProps;
  /** Says what is plotted when that is not every result. */
  caption?: string;
}

/** The reps in a round are unknown. Taking one more than the most extra reps keeps the order and makes whole ticks rounds. */
function createRoundsAxis(results: Result[]): ValueAxis {
  const repsPerRound = Math.max(...results.map((result) => result.reps ?? 0)) + 1;
  return {
    scale: "integer",
    getValue: ({ rounds, reps }) => (rounds ?? 0) + (reps ?? 0) / repsPerRound,
    formatValue: (value) => `${Math.floor(value)}+${Math.round((value % 1) * repsPerRound)}`,
  };
}

function createValueAxis(results: Result[], record: Result, workout: Workout, units: Units): ValueAxis {
  if (workout.scoring === "rounds_reps") {
    return createRoundsAxis(results);
  }
  if (workout.scoring === "load") {
    return {
      unit: MASS_UNITS[units].symbol,
      getValue: ({ loadKg }) => Math.round(convertFromStored(loadKg ?? 0, MASS_UNITS[units]) * 100) / 100,
      formatValue: (value) => formatNumber(value, 2),
    };
  }
  if (workout.scoring === "time" && !record.isCapped) {
    return {
      scale: "duration",
      isInverted: true,
      getValue: ({ timeS }) => timeS ?? 0,
      formatValue: formatDuration,
    };
  }
  return {
    scale: "integer",
    unit: t(`training.repUnit.${record.isCapped ? "reps" : workout.repUnit}`, { count: 2 }),
    getValue: ({ reps }) => reps ?? 0,
    formatValue: formatNumber,
  };
}

function getCaption(results: Result[], record: Result): string | undefined {
  const division = record.rx ? "rx" : "scaled";
  const divisionResults = results.filter(({ rx }) => rx === record.rx);
  if (record.isCapped) {
    return t("workouts.chart.capped");
  }
  if (divisionResults.some(({ isCapped }) => isCapped)) {
    return t(`workouts.chart.finishes.${division}`);
  }
  return divisionResults.length < results.length ? t(`workouts.chart.omitted.${division}`) : undefined;
}

/**
 * Plots the results that compare with `record`: ranked, in its division, and capped only if it is.
 * A scaled time on the same line would pass for progress. Undefined for pass/fail, and with fewer than two days to join.
 */
export function buildProgressChart(
  results: SyncedRow<Result>[],
  record: Result,
  workout: Workout,
  units: Units,
): ProgressChart | undefined {
  const rankedResults = results.filter(
    (result) => result.syncStatus !== "rejected" && isScoreRanked(result, workout),
  );
  const plottedResults = rankedResults.filter(
    ({ rx, isCapped }) => rx === record.rx && isCapped === record.isCapped,
  );
  if (
    workout.scoring === "pass_fail" ||
    new Set(plottedResults.map((result) => result.performedOn)).size < 2
  ) {
    return undefined;
  }
  const { getValue, ...axis } = createValueAxis(plottedResults, record, workout, units);
  const points = plottedResults
    .map((result) => ({
      date: result.performedOn,
      value: getValue(result),
      isHighlighted: result.id === record.id,
    }))
    .reverse();
  return { chart: { ...axis, points }, caption: getCaption(rankedResults, record) };
}
