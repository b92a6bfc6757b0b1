import { type BarcodeSettings, Camera, CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { BarcodeCameraProps, BarcodeScanner } from "../DeviceServices";

const PRODUCT_BARCODES: BarcodeSettings = { barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"] };

function PhoneBarcodeCamera({ isTorchOn, onScan, onError }: BarcodeCameraProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={PRODUCT_BARCODES}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const phoneBarcodeScanner: BarcodeScanner = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Camera: PhoneBarcodeCamera,
};
