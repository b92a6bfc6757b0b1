import AsyncStorage from "@react-native-async-storage/async-storage";
import type { DeviceServices } from "@/services/device/DeviceServices";
import { PhoneDatePicker } from "@/services/device/phone/PhoneDatePicker";
import { buildBarcodeScanner } from "./barcodeScanner";
import { SAMPLE_USER_ID } from "./builders";

export function buildDeviceServices(overrides: Partial<DeviceServices> = {}): DeviceServices {
  return {
    secureStorage: AsyncStorage,
    requestAuthorizationCode: jest.fn(async () => ({
      code: SAMPLE_USER_ID,
      codeVerifier: "unused",
      redirectUri: "unused",
    })),
    requestConfirmation: jest.fn(async () => true),
    setNativeAppearance: jest.fn(),
    shareText: jest.fn(async () => undefined),
    DatePicker: PhoneDatePicker,
    barcodeScanner: buildBarcodeScanner(),
    openSettings: jest.fn(async () => {}),
    ...overrides,
  };
}
