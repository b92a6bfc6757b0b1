import { DrizzleQueryError } from "drizzle-orm";
import type { NextFunction, Request, Response } from "express";
import { z } from "zod";
import { ApiError } from "./errors.ts";

/** The shape of the errors that Express and its body parser raise for an unreadable request. */
const unreadableRequestErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const { data } = unreadableRequestErrorSchema.safeParse(error);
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
