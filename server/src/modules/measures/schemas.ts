import { z } from "zod";
import { dateSchema, nonFutureDateSchema, timestampSchema } from "../../http/fields.ts";
import { cursorQuerySchema } from "../../http/pagination.ts";

const weightKgSchema = z.number().min(20).max(400).meta({ id: "WeightKg" });
const bodyFatPctSchema = z.number().min(2).max(70).meta({ id: "BodyFatPct" });
const waistCmSchema = z.number().min(30).max(250).meta({ id: "WaistCm" });

export const measureMetricSchema = z
  .enum(["weightKg", "bodyFatPct", "waistCm"])
  .meta({ id: "MeasureMetric" });

export const measureChangesSchema = z
  .object({
    measuredOn: nonFutureDateSchema,
    weightKg: z.union([weightKgSchema, z.null()]),
    bodyFatPct: z.union([bodyFatPctSchema, z.null()]),
    waistCm: z.union([waistCmSchema, z.null()]),
  })
  .partial()
  .meta({ id: "MeasureChanges", description: "The measure must keep at least one value." });

export const measureInputSchema = z
  .object({ id: z.uuid(), ...measureChangesSchema.required({ measuredOn: true }).shape })
  .meta({ id: "MeasureInput", description: "Requires at least one value." });

export const measureSchema = z
  .object({
    id: z.uuid(),
    measuredOn: z.iso.date(),
    weightKg: z.number().nullable(),
    bodyFatPct: z.number().nullable(),
    waistCm: z.number().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Measure" });

export const measureListQuerySchema = cursorQuerySchema.extend({ from: dateSchema.optional() });

export const measureSeriesQuerySchema = z.object({
  metric: measureMetricSchema,
  from: dateSchema.optional(),
});

const measurePointSchema = z
  .object({ id: z.uuid(), measuredOn: z.iso.date(), value: z.number() })
  .meta({ id: "MeasurePoint", description: "The last stored value of a date. `id` is that of its measure." });

export const measureSeriesSchema = z
  .object({
    points: z
      .array(measurePointSchema)
      .meta({ description: "Oldest first. A long range is sampled, and keeps its first and last point." }),
    latestPoint: z
      .union([measurePointSchema, z.null()])
      .meta({ description: "The newest point of the metric, even if it is older than `from`." }),
  })
  .meta({ id: "MeasureSeries" });

export type MeasureChanges = z.output<typeof measureChangesSchema>;
export type MeasureInput = z.output<typeof measureInputSchema>;
export type MeasureListQuery = z.output<typeof measureListQuerySchema>;
export type MeasurePoint = z.output<typeof measurePointSchema>;
export type MeasureSeries = z.output<typeof measureSeriesSchema>;
export type MeasureSeriesQuery = z.output<typeof measureSeriesQuerySchema>;
