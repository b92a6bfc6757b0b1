import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { reportCrash } from "@/services/crashReporting";
import { EmptyState } from "@/shared/components/EmptyState";
import { Column } from "@/shared/components/Stack";
import { useTheme } from "@/shared/theme/useTheme";
import { ThemeProvider } from "./ThemeProvider";

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column isFlexible justify="center" style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="construct-outline"
        title={t("errors.crashTitle")}
        message={t("errors.crashMessage")}
        action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
      />
    </Column>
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
