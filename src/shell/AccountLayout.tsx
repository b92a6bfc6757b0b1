import { Stack } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { OnboardingScreen } from "@/features/auth/screens/OnboardingScreen";
import { TimerProvider } from "@/features/timer/components/TimerProvider";
import { useAccount } from "@/services/api/account";
import { useSessionStore } from "@/services/session/sessionStore";
import { ErrorState } from "@/shared/components/ErrorState";
import { useTheme } from "@/shared/theme/useTheme";
import { CenteredScreen } from "./CenteredScreen";
import { OfflineEssentials } from "./OfflineEssentials";
import { ToastHost } from "./ToastHost";
import { UserDataProvider } from "./UserDataProvider";

/** On iOS 26 a swipe anywhere would go back, including a drag across a chart. The swipe from the edge remains. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const SHEET_OPTIONS = {
  ...SCREEN_OPTIONS,
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
} as const;

function AccountNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: account, error, refetch } = useAccount();

  if (!account) {
    return (
      <CenteredScreen>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <ActivityIndicator aria-label={t("common.loading")} color={colors.onSurface} />
        )}
      </CenteredScreen>
    );
  }
  if (!account.profile) {
    return <OnboardingScreen />;
  }
  return (
    <>
      <Stack
        screenOptions={({ route }) => (route.name.startsWith("sheets/") ? SHEET_OPTIONS : SCREEN_OPTIONS)}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      <OfflineEssentials />
      <ToastHost />
    </>
  );
}

/** Everything behind sign-in. The tree remounts when the account changes. */
export function AccountLayout(): ReactNode {
  const userId = useSessionStore((state) => state.session?.userId);
  return userId === undefined ? null : (
    <UserDataProvider key={userId} userId={userId}>
      <TimerProvider userId={userId}>
        <AccountNavigator />
      </TimerProvider>
    </UserDataProvider>
  );
}
