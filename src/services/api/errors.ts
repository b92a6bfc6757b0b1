import { isAxiosError } from "axios";
import type { ErrorBody } from "./generated";
import { zErrorBody } from "./generated/zod.gen";

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** The server's error body, or undefined when the failure came from the network or a proxy. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  return isAxiosError(error) ? zErrorBody.safeParse(error.response?.data).data : undefined;
}

export function isNotFoundError(error: unknown): boolean {
  return getErrorBody(error)?.code === "not_found";
}
