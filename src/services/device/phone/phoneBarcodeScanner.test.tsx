import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import type { BarcodeCameraProps } from "../DeviceServices";
import { phoneBarcodeScanner } from "./phoneBarcodeScanner";

jest.mock("expo-camera", () => ({
  CameraView: jest.fn(() => null),
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

function renderCamera(props: Partial<BarcodeCameraProps> = {}) {
  render(<phoneBarcodeScanner.Camera isTorchOn={false} onScan={jest.fn()} onError={jest.fn()} {...props} />);
  return screen.UNSAFE_getByType(CameraView);
}

test("scans the four product symbologies", () => {
  expect(renderCamera().props.barcodeScannerSettings).toEqual({
    barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"],
  });
});

test("reports the scanned digits with their leading zeros", () => {
  const onScan = jest.fn();

  fireEvent(renderCamera({ onScan }), "barcodeScanned", { type: "ean13", data: "042563008123" });

  expect(onScan).toHaveBeenCalledWith("042563008123");
});

test("turns the torch on", () => {
  expect(renderCamera({ isTorchOn: true }).props.enableTorch).toBe(true);
});

test("reports a camera that cannot start", () => {
  const onError = jest.fn();

  fireEvent(renderCamera({ onError }), "mountError", { message: "The camera is in use." });

  expect(onError).toHaveBeenCalledTimes(1);
});

test.each([true, false])("reads a permission whose granted is %s", async (granted) => {
  (Camera.getCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });

  expect(await phoneBarcodeScanner.hasPermission()).toBe(granted);
});

test.each([true, false])("returns the answer %s to the system's prompt", async (granted) => {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });

  expect(await phoneBarcodeScanner.requestPermission()).toBe(granted);
});
