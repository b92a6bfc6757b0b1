import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import { appConfig } from "@/services/appConfig";
import { runAuthorizationCodeFlow } from "../authorizationCode";
import type { DeviceServices } from "../DeviceServices";
import { phoneBarcodeScanner } from "./phoneBarcodeScanner";
import { PhoneDatePicker } from "./PhoneDatePicker";
import { setNativeAppearance } from "./setNativeAppearance";
import { shareText } from "./shareText";
import { showConfirmationAlert } from "./showConfirmationAlert";

export const phoneDeviceServices: DeviceServices = {
  secureStorage: {
    getItem: SecureStore.getItemAsync,
    // A token refresh can finish after the phone was locked, and its tokens must still be stored.
    setItem: (key, value) =>
      SecureStore.setItemAsync(key, value, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    removeItem: SecureStore.deleteItemAsync,
  },
  requestAuthorizationCode: () => runAuthorizationCodeFlow(appConfig.oidcIssuer, appConfig.oidcClientId),
  requestConfirmation: showConfirmationAlert,
  setNativeAppearance,
  shareText,
  DatePicker: PhoneDatePicker,
  barcodeScanner: phoneBarcodeScanner,
  openSettings: Linking.openSettings,
};
