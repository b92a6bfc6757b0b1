import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { reportCrash } from "@/services/crashReporting";
import { EmptyState } from "@/shared/components/EmptyState";
import { CenteredScreen } from "./CenteredScreen";
import { ThemeProvider } from "./ThemeProvider";

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <EmptyState
        icon="construct-outline"
        title={t("errors.crashTitle")}
        message={t("errors.crashMessage")}
        action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
      />
    </CenteredScreen>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    SplashScreen.hide();
    reportCrash(error);
  }, [error]);
  return (
    <ThemeProvider>
      <CrashScreen onRetry={() => void retry()} />
    </ThemeProvider>
  );
}
