import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorText } from "../errorText";
import { Banner } from "./Banner";

/** Takes the place of one part of a screen that failed to load. */
export function LoadErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      color="onSurfaceVariant"
      message={getErrorText(error)}
      action={{ label: t("common.retry"), onPress: () => void onRetry() }}
    />
  );
}
