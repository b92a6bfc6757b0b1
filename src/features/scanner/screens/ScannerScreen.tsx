import { useIsFocused, useRouter } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { Button } from "@/shared/components/Button";
import { IconButton } from "@/shared/components/IconButton";
import { Screen } from "@/shared/components/Screen";
import { Row } from "@/shared/components/Stack";
import { formatMealParams, useMealParams } from "@/shared/food/meals";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { useToday } from "@/shared/hooks/useToday";
import { spacing } from "@/shared/theme/tokens";
import { ColorSchemeContext } from "@/shared/theme/useTheme";
import { hideToast } from "@/shared/toastStore";
import { ScanStatus } from "../components/ScanStatus";
import { TypeCodeSheet } from "../components/TypeCodeSheet";
import { useCameraPermission } from "../hooks/useCameraPermission";
import { useScanner } from "../hooks/useScanner";

export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowScreen();
  const today = useToday();
  const { Camera } = useDeviceServices().barcodeScanner;
  const mealParams = useMealParams();
  const permission = useCameraPermission();
  const scanner = useScanner(mealParams);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { status } = scanner.state;
  const isCameraActive =
    isFocused && permission === "granted" && (status === "scanning" || status === "lookingUp");
  const buttonStyle = [styles.button, !isNarrow && styles.equalButton];
  // A toast from the previous screen would be unreadable on this dark background.
  useEffect(hideToast, []);

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen
        title={t("scanner.title")}
        subtitle={formatMealParams(mealParams, today)}
        navigation="close"
        actions={
          isCameraActive && (
            <IconButton
              icon={isTorchOn ? "flashlight" : "flashlight-outline"}
              label={t(isTorchOn ? "scanner.torchOff" : "scanner.torchOn")}
              isFilled={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )
        }
      >
        <View style={styles.body}>
          {isCameraActive && (
            <Camera
              isTorchOn={isTorchOn}
              onScan={scanner.handleScan}
              onError={() => scanner.setStatus("cameraFailed")}
            />
          )}
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.status}>
            <ScanStatus scanner={scanner} permission={permission} />
          </ScrollView>
          <Row gap="sm" isWrapping style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
            <Button
              isCompact={isNarrow}
              variant="secondary"
              icon="keypad-outline"
              label={t("scanner.typeCode")}
              isDisabled={status === "lookingUp"}
              onPress={() => scanner.setStatus("typing")}
              style={buttonStyle}
            />
            <Button
              isCompact={isNarrow}
              variant="secondary"
              icon="search-outline"
              label={t("scanner.search")}
              onPress={() => router.dismissTo({ pathname: "/food/search", params: mealParams })}
              style={buttonStyle}
            />
          </Row>
        </View>
      </Screen>
      {status === "typing" && (
        <TypeCodeSheet onSubmit={scanner.lookUpCode} onClose={() => scanner.setStatus("scanning")} />
      )}
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  status: { flexGrow: 1, justifyContent: "center" },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  button: { flexGrow: 1 },
  equalButton: { minWidth: "48%" },
});
