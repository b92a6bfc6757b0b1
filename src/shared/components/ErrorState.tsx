import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isOfflineError } from "@/services/api/networkPolicy";
import { getErrorText } from "../errorText";
import { EmptyState } from "./EmptyState";

/** Takes the place of content that failed to load. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t("common.retry"), icon: "refresh", onPress: () => void onRetry() } as const;
  return isOfflineError(error) ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t("errors.offlineTitle")}
      message={t("errors.offlineMessage")}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title={t("errors.loadFailedTitle")}
      message={getErrorText(error)}
      action={action}
    />
  );
}
