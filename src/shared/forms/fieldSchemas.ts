import { t } from "i18next";
import { z } from "zod";
import { zSeconds } from "@/services/api/generated/zod.gen";
import { getToday } from "@/utils/dates";
import { formatDuration, parseDuration } from "@/utils/duration";
import { formatNumber, formatNumberInput, parseDecimal, parseInteger } from "@/utils/numbers";
import { appendUnit, convertFromStored, convertToStored, type Unit } from "@/utils/units";

// A form holds what the user typed. These schemas turn that text into API values. Each takes its limits from a generated
// schema and states them in the user's words and units.

const NO_UNIT: Unit = { symbol: "", storedValue: 1 };

type NumberLimits = Pick<z.ZodNumber, "minValue" | "maxValue" | "safeParse">;

/** `parseText` returns the value, or the message to show. */
function createParsedField(parseText: (text: string) => number | string): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const outcome = parseText(text);
    if (typeof outcome === "string") {
      context.addIssue({ code: "custom", message: outcome });
      return z.NEVER;
    }
    return outcome;
  });
}

function getRangeMessage({ minValue, maxValue }: NumberLimits, unit: Unit): string {
  // Rounded inwards, so that both stated bounds are accepted.
  const min = Math.ceil(convertFromStored(minValue ?? 0, unit) * 100) / 100;
  const max = Math.floor(convertFromStored(maxValue ?? 0, unit) * 100) / 100;
  return t("validation.range", {
    min: formatNumber(min, 2),
    max: appendUnit(formatNumber(max, 2), unit.symbol),
  });
}

export function createIntegerField(limits: NumberLimits, unit: Unit = NO_UNIT): z.ZodType<number, string> {
  return createParsedField((text) => {
    const value = parseInteger(text);
    if (value === null) {
      return t("validation.integer");
    }
    return limits.safeParse(value).success ? value : getRangeMessage(limits, unit);
  });
}

/** The user types in `unit`; the value and `limits` are in the stored unit. */
export function createDecimalField(limits: NumberLimits, unit: Unit = NO_UNIT): z.ZodType<number, string> {
  return createParsedField((text) => {
    const value = parseDecimal(text);
    if (value === null) {
      return t(text.trim() === "" ? "validation.number" : "validation.decimal");
    }
    const storedValue = convertToStored(value, unit);
    return limits.safeParse(storedValue).success ? storedValue : getRangeMessage(limits, unit);
  });
}

/** The initial text of a `createDecimalField`. */
export function formatDecimalField(storedValue: number | null | undefined, unit: Unit): string {
  return storedValue === null || storedValue === undefined
    ? ""
    : formatNumberInput(convertFromStored(storedValue, unit));
}

export function createDurationField(): z.ZodType<number, string> {
  return createParsedField((text) => {
    const seconds = parseDuration(text);
    if (seconds === null) {
      return t(text.trim() === "" ? "validation.durationRequired" : "validation.duration");
    }
    return zSeconds.safeParse(seconds).success
      ? seconds
      : t("validation.range", {
          min: formatDuration(zSeconds.minValue ?? 0),
          max: formatDuration(zSeconds.maxValue ?? 0),
        });
  });
}

/** Empty text becomes null, and any other text must pass `field`. */
export function makeOptional(field: z.ZodType<number, string>): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === "" ? null : text))
    .pipe(field.nullable());
}

export function createTextField({ minLength, maxLength }: z.ZodString): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(minLength ?? 0, t("validation.minLength", { count: minLength ?? 0 }))
    .max(maxLength ?? Infinity, t("validation.maxLength", { max: formatNumber(maxLength ?? 0) }));
}

export function createPastDateField(): z.ZodType<string, string> {
  return z.string().refine((date) => date <= getToday(), t("validation.futureDate"));
}

/** A choice that starts as null and has to be made. */
export function createChoiceField<Value>(
  schema: z.ZodType<Value, Value>,
  message: string,
): z.ZodType<Value, Value | null> {
  return schema.nullable().refine((value): value is Value => value !== null, message);
}
