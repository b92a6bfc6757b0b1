import { DrizzleQueryError } from "drizzle-orm";
import type { NextFunction, Request, Response } from "express";
import { z } from "zod";
import { ApiError } from "./errors.ts";

/** The body parser's errors have `expose`. A `status` alone could be that of a response from the identity provider. */
const unreadableBodyErrorSchema = z.object({
  expose: z.literal(true),
  status: z.number(),
  message: z.string(),
});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // The router throws this for a path with invalid percent-encoding.
  if (error instanceof URIError) {
    return new ApiError("malformed_request", error.message);
  }
  const { data } = unreadableBodyErrorSchema.safeParse(error);
  if (data) {
    return new ApiError(data.status === 413 ? "body_too_large" : "malformed_request", data.message);
  }
  return new ApiError("internal_error", "The request failed unexpectedly.");
}

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, fieldErrors } = convertToApiError(error);
  if (status >= 500) {
    // The message of a DrizzleQueryError lists the statement's parameters, which are user data.
    const details =
      error instanceof DrizzleQueryError ? { err: error.cause, query: error.query } : { err: error };
    request.log.error(details, "Request failed");
  }
  response.status(status).json({ code, message, fieldErrors });
}
