import { View } from "react-native";
import type { BarcodeCameraProps, BarcodeScanner } from "@/services/device/DeviceServices";

/** A test finds it by its label and fires `scan` or `error` on it. */
function StubCamera(props: BarcodeCameraProps) {
  return <View aria-label="Camera" {...props} />;
}

export function buildBarcodeScanner(overrides: Partial<BarcodeScanner> = {}): BarcodeScanner {
  return {
    hasPermission: async () => true,
    requestPermission: async () => true,
    Camera: StubCamera,
    ...overrides,
  };
}
