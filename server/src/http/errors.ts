import { z } from "zod";

const STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  account_deleted: 401,
  invalid_token: 401,
  sign_in_failed: 401,
  not_author: 403,
  not_owner: 403,
  profile_required: 403,
  not_found: 404,
  duplicate_barcode: 409,
  id_conflict: 409,
  owner_cannot_leave: 409,
  scoring_locked: 409,
  squad_full: 409,
  too_many_squads: 409,
  workout_in_use: 409,
  body_too_large: 413,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export type FieldErrors = Record<string, string[]>;

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: "ErrorCode" }),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.array(z.string())).optional(),
  })
  .meta({ id: "ErrorBody" });

/** An expected failure. The error handler sends its code and message to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fieldErrors: FieldErrors | undefined;

  constructor(code: ErrorCode, message: string, fieldErrors?: FieldErrors) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.fieldErrors = fieldErrors;
  }
}

export function createValidationError(fieldErrors: FieldErrors): ApiError {
  return new ApiError(
    "validation_failed",
    `Invalid fields: ${Object.keys(fieldErrors).join(", ")}.`,
    fieldErrors,
  );
}

/** Also covers rows of other users, so that a response never reveals whether an id exists. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError("not_found", `No ${resourceName} with id ${id} was found.`);
}

export function createIdConflictError(id: string): ApiError {
  return new ApiError("id_conflict", `The id ${id} cannot be used. Generate another one.`);
}
