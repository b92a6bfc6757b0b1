import { t } from "i18next";
import type { Measure, MeasureMetric, Units } from "@/services/api/generated";
import { zMeasureMetric } from "@/services/api/generated/zod.gen";
import { formatNumber, roundDecimals } from "@/utils/numbers";
import {
  appendUnit,
  convertFromStored,
  convertToStored,
  LENGTH_UNITS,
  MASS_UNITS,
  type Unit,
} from "@/utils/units";

export const MEASURE_METRICS = zMeasureMetric.options;

const PERCENT_UNIT: Unit = { symbol: "%", storedValue: 1 };

export function getMetricUnit(metric: MeasureMetric, units: Units): Unit {
  return { weightKg: MASS_UNITS[units], bodyFatPct: PERCENT_UNIT, waistCm: LENGTH_UNITS[units] }[metric];
}

/** A value that was typed in `unit` reads back with both of its decimals. A converted value is rounded to one. */
export function convertToDisplayed(storedValue: number, unit: Unit): number {
  const value = convertFromStored(storedValue, unit);
  const isExact = convertToStored(roundDecimals(value, 2), unit) === storedValue;
  return roundDecimals(value, isExact ? 2 : 1);
}

/** "143.2 lb" or "21.5%", from a value in `unit`. */
export function formatQuantity(value: number, unit: Unit): string {
  return appendUnit(formatNumber(value, 2), unit.symbol);
}

/** "Body fat 21.5% · Waist 28.5 in", for those of `metrics` that the measure has. */
export function describeMeasure(measure: Measure, units: Units, metrics = MEASURE_METRICS): string {
  return metrics
    .flatMap((metric) => {
      const storedValue = measure[metric];
      const unit = getMetricUnit(metric, units);
      return storedValue === null
        ? []
        : `${t(`body.metrics.${metric}`)} ${formatQuantity(convertToDisplayed(storedValue, unit), unit)}`;
    })
    .join(" · ");
}
