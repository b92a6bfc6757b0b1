import { z } from "zod";
import type { Measure, MeasureChanges, MeasureMetric, Units } from "@/services/api/generated";
import { zBodyFatPct, zWaistCm, zWeightKg } from "@/services/api/generated/zod.gen";
import { createDecimalField, createPastDateField, makeOptional } from "@/shared/forms/fieldSchemas";
import { convertToDisplayed, getMetricUnit, MEASURE_METRICS } from "@/shared/profile/measureValues";
import { getToday } from "@/utils/dates";
import { formatNumberInput } from "@/utils/numbers";

export type MeasureFields = Required<MeasureChanges>;
export type MeasureFormValues = Record<keyof MeasureFields, string>;

const METRIC_LIMITS = { weightKg: zWeightKg, bodyFatPct: zBodyFatPct, waistCm: zWaistCm };

function formatMetricField(measure: Measure | undefined, metric: MeasureMetric, units: Units): string {
  const storedValue = measure?.[metric];
  return formatNumberInput(storedValue && convertToDisplayed(storedValue, getMetricUnit(metric, units)));
}

/** The initial text is rounded, so a field that still holds it keeps its stored value instead of being parsed. */
function createMetricField(
  measure: Measure | undefined,
  metric: MeasureMetric,
  units: Units,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text === formatMetricField(measure, metric, units) ? undefined : text))
    .pipe(makeOptional(createDecimalField(METRIC_LIMITS[metric], getMetricUnit(metric, units))).optional())
    .transform((value) => (value === undefined ? (measure?.[metric] ?? null) : value));
}

export function createMeasureFormSchema(
  measure: Measure | undefined,
  units: Units,
): z.ZodType<MeasureFields, MeasureFormValues> {
  return z
    .object({
      weightKg: createMetricField(measure, "weightKg", units),
      bodyFatPct: createMetricField(measure, "bodyFatPct", units),
      waistCm: createMetricField(measure, "waistCm", units),
      measuredOn: createPastDateField(),
    })
    .refine((fields) => MEASURE_METRICS.some((metric) => fields[metric] !== null), { path: ["metrics"] });
}

export function getMeasureFormValues(measure: Measure | undefined, units: Units): MeasureFormValues {
  return {
    weightKg: formatMetricField(measure, "weightKg", units),
    bodyFatPct: formatMetricField(measure, "bodyFatPct", units),
    waistCm: formatMetricField(measure, "waistCm", units),
    measuredOn: measure?.measuredOn ?? getToday(),
  };
}
