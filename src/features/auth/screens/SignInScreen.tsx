import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSessionStore } from "@/services/session/sessionStore";
import { Banner } from "@/shared/components/Banner";
import { Button } from "@/shared/components/Button";
import { IconTile } from "@/shared/components/IconTile";
import { LogoMark } from "@/shared/components/LogoMark";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { useSignIn } from "../hooks/useSignIn";

const HIGHLIGHTS = [
  { key: "log", icon: "stopwatch-outline" },
  { key: "nutrition", icon: "barcode-outline" },
  { key: "leaderboards", icon: "podium-outline" },
] as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const { signIn, isSigningIn, errorText } = useSignIn();
  const isAccountDeleted = useSessionStore((state) => state.signOutReason === "accountDeleted");

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <LogoMark size={isNarrow ? 64 : 112} />
        <Column gap="xs">
          <Text role="heading" variant={isNarrow ? "scoreLarge" : "scoreHero"}>
            {t("auth.appName")}
          </Text>
          <Text variant="lead" color="onSurfaceVariant">
            {t("auth.tagline")}
          </Text>
        </Column>
        <Column gap="md">
          {HIGHLIGHTS.map(({ key, icon }) => (
            <Row key={key} gap="md">
              <IconTile icon={icon} />
              <Text style={styles.highlight}>{t(`auth.highlights.${key}`)}</Text>
            </Row>
          ))}
        </Column>
      </ScrollView>
      <Column gap="sm" style={styles.footer}>
        {isAccountDeleted && (
          <Banner
            icon="checkmark-circle-outline"
            color="onSurfaceVariant"
            message={t("errors.codes.account_deleted")}
          />
        )}
        {errorText ? (
          <Banner message={errorText} action={{ label: t("common.retry"), onPress: () => void signIn() }} />
        ) : null}
        <Button label={t("auth.signIn")} isLoading={isSigningIn} onPress={() => void signIn()} />
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, padding: spacing.xl },
  highlight: { flex: 1 },
  footer: { padding: spacing.lg },
}));
