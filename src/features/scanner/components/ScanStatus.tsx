import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { Button } from "@/shared/components/Button";
import { EmptyState } from "@/shared/components/EmptyState";
import { ErrorState } from "@/shared/components/ErrorState";
import { Icon } from "@/shared/components/Icon";
import { Column } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { radius, spacing } from "@/shared/theme/tokens";
import { createThemedStyles, useTheme } from "@/shared/theme/useTheme";
import type { CameraPermission } from "../hooks/useCameraPermission";
import type { Scanner } from "../hooks/useScanner";

function Viewfinder({ message, isBusy }: { message: string; isBusy?: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Column gap="lg" align="center">
      <View style={styles.frame}>
        {isBusy ? (
          <ActivityIndicator size="large" color={colors.onSurface} />
        ) : (
          <View style={styles.symbol}>
            <Icon name="barcode-outline" size={80} />
          </View>
        )}
      </View>
      <View style={styles.message}>
        <Text aria-live="polite" variant="label" isCentered>
          {message}
        </Text>
      </View>
    </Column>
  );
}

/** The middle of the scanner: the viewfinder, or the reason why scanning is unavailable. */
export function ScanStatus({
  scanner,
  permission,
}: {
  scanner: Scanner;
  permission: CameraPermission;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSettings } = useDeviceServices();
  const { state, setStatus, lookUpCode } = scanner;

  if (state.status === "lookingUp") {
    return <Viewfinder isBusy message={t("scanner.lookingUp", { code: state.code })} />;
  }
  if (state.status === "lookupFailed") {
    return (
      <Column align="center">
        <ErrorState error={state.error} onRetry={() => lookUpCode(state.code)} />
        {permission === "granted" && (
          <Button
            isCompact
            variant="secondary"
            label={t("scanner.scanAgain")}
            onPress={() => setStatus("scanning")}
            style={styles.secondaryAction}
          />
        )}
      </Column>
    );
  }
  if (state.status === "cameraFailed") {
    return (
      <EmptyState
        icon="camera-outline"
        title={t("scanner.unavailableTitle")}
        message={t("scanner.unavailableMessage")}
        action={{ label: t("common.retry"), icon: "refresh", onPress: () => setStatus("scanning") }}
      />
    );
  }
  switch (permission) {
    case "checking":
      return null;
    case "asking":
      return (
        <EmptyState
          icon="camera-outline"
          title={t("scanner.askingTitle")}
          message={t("scanner.askingMessage")}
        />
      );
    case "denied":
      return (
        <EmptyState
          icon="camera-outline"
          title={t("scanner.deniedTitle")}
          message={t("scanner.deniedMessage")}
          action={{
            label: t("scanner.openSettings"),
            icon: "settings-outline",
            onPress: () => void openSettings(),
          }}
        />
      );
    case "granted":
      return <Viewfinder message={t("scanner.instruction")} />;
  }
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: "76%",
    aspectRatio: 5 / 3,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderColor: colors.onSurface,
    borderRadius: radius.sheet,
  },
  // Cancels the bottom padding of `ErrorState`, so that its button and this one form a group.
  secondaryAction: { marginTop: spacing.sm - spacing.xxl },
  symbol: { opacity: 0.5 },
  message: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
}));
