import { z } from "zod";

const MIN_DATE = "1900-01-01";

export const idParamsSchema = z.object({ id: z.uuid() });

/** A `Date` from a query, sent as an ISO 8601 string. */
export const timestampSchema = z.date().meta({ type: "string", format: "date-time" });

/** Trimmed text that PostgreSQL can store. A lone surrogate, such as half of a truncated emoji, becomes U+FFFD. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((text) => text.replaceAll(/\p{Surrogate}/gu, "\uFFFD"))
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes("\0"), "Must not contain a NUL character");
}

/** Today's date at UTC+14, which is the latest calendar date anywhere. */
export function getLatestCurrentDate(): string {
  return new Date(Date.now() + 14 * 3_600_000).toISOString().slice(0, 10);
}

export const dateSchema = z.iso
  .date({ abort: true })
  .refine((date) => date >= MIN_DATE, `Must not be before ${MIN_DATE}`);

export const nonFutureDateSchema = dateSchema.refine(
  (date) => date <= getLatestCurrentDate(),
  "Must not be in the future",
);

export const booleanQuerySchema = z
  .stringbool({ truthy: ["true"], falsy: ["false"] })
  .meta({ type: "boolean" });
