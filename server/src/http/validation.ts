import type { z } from "zod";
import { createValidationError, type FieldErrors } from "./errors.ts";

/** Parses `input`, or throws a 422 error keyed by field path. An issue with the input as a whole is keyed by `inputName`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) {
    return parsed.data;
  }
  const fieldErrors: FieldErrors = {};
  for (const issue of parsed.error.issues) {
    const fieldName = issue.path.join(".") || inputName;
    fieldErrors[fieldName] = [...(fieldErrors[fieldName] ?? []), issue.message];
  }
  throw createValidationError(fieldErrors);
}
