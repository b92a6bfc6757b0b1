import { isAxiosError, isCancel } from "axios";
import { getErrorStatus } from "./errors";

export const REQUEST_TIMEOUT_MS = 15_000;

const MAX_RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 60_000;

/** No response arrived: the phone has no connection, the server is unreachable, or the request timed out. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined && !isCancel(error);
}

export function isServerError(error: unknown): boolean {
  return (getErrorStatus(error) ?? 0) >= 500;
}

function isTransientError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return isServerError(error) || status === 408 || status === 429;
}

/** A transient error that outlasted its retries is treated like a missing connection. */
export function isOfflineError(error: unknown): boolean {
  return isNetworkError(error) || isTransientError(error);
}

/** The server understood the request and will reject it again. A 401 is about the session, not the request. */
export function isRejection(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== undefined && status !== 401 && !isTransientError(error);
}

export function shouldRetry(retryCount: number, error: unknown): boolean {
  return retryCount < MAX_RETRY_COUNT && isTransientError(error);
}

export function getRetryDelayMs(retryCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}
