import { t } from "i18next";
import { getErrorBody } from "@/services/api/errors";
import type { ErrorCode } from "@/services/api/generated";
import { isOfflineError } from "@/services/api/networkPolicy";

export function getErrorCodeText(code: ErrorCode): string {
  return t(`errors.codes.${code}`);
}

/** The one place that turns an error into the user's words. */
export function getErrorText(error: unknown): string {
  const code = getErrorBody(error)?.code;
  if (isOfflineError(error) && code !== "rate_limited") {
    return t("errors.offline");
  }
  return code ? getErrorCodeText(code) : t("errors.unexpected");
}
