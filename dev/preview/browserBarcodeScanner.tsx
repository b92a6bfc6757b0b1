import { focusManager } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { BarcodeCameraProps, BarcodeScanner } from "@/services/device/DeviceServices";
import { Button } from "@/shared/components/Button";
import { Input } from "@/shared/components/Input";
import { Column, Row } from "@/shared/components/Stack";
import { spacing } from "@/shared/theme/tokens";

const PERMISSION_KEY = "cameraPermission";

function hasPermission(): Promise<boolean> {
  return Promise.resolve(localStorage.getItem(PERMISSION_KEY) === "granted");
}

function storePermission(isGranted: boolean): void {
  localStorage.setItem(PERMISSION_KEY, isGranted ? "granted" : "denied");
}

/** Like a phone, asks only once. */
function requestPermission(): Promise<boolean> {
  if (localStorage.getItem(PERMISSION_KEY) === null) {
    storePermission(window.confirm("Allow Repmark to use the simulated camera?"));
  }
  return hasPermission();
}

/** Simulates leaving for the system settings, switching the camera permission, and returning to the app. */
export function openBrowserSettings(): Promise<void> {
  focusManager.setFocused(false);
  storePermission(window.confirm("Simulated settings\n\nOK allows the camera. Cancel denies it."));
  focusManager.setFocused(true);
  return Promise.resolve();
}

/** A text field takes the place of the camera. Enter scans its text. */
function BrowserBarcodeCamera({ onScan }: BarcodeCameraProps): ReactElement {
  return (
    <View style={styles.controls}>
      <Row gap="sm">
        <Column isFlexible>
          <Input
            aria-label="Simulated barcode"
            placeholder="Try 2000000000015"
            onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
          />
        </Column>
        <Button variant="secondary" label="Permission" onPress={() => void openBrowserSettings()} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: "absolute", top: spacing.sm, left: spacing.lg, right: spacing.lg, zIndex: 1 },
});

export const browserBarcodeScanner: BarcodeScanner = {
  hasPermission,
  requestPermission,
  Camera: BrowserBarcodeCamera,
};
