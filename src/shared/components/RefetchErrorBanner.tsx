import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isOfflineError } from "@/services/api/networkPolicy";
import { getErrorText } from "../errorText";
import { Banner } from "./Banner";

interface RefetchErrorBannerProps {
  query: { error: unknown; isRefetchError: boolean; refetch: () => Promise<unknown> };
  /** What Retry refetches besides `query`. */
  onRetry?: () => Promise<unknown>;
}

/** Says that the data on screen is out of date because its refetch failed. */
export function RefetchErrorBanner({ query, onRetry }: RefetchErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = isOfflineError(query.error);
  return (
    query.isRefetchError && (
      <Banner
        color="onSurfaceVariant"
        icon={isOffline ? "cloud-offline-outline" : undefined}
        message={isOffline ? t("errors.offlineTitle") : getErrorText(query.error)}
        action={{ label: t("common.retry"), onPress: () => void Promise.all([query.refetch(), onRetry?.()]) }}
      />
    )
  );
}
