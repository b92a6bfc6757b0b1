import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SignInInput } from "@/services/api/generated";
import { runAuthorizationCodeFlow } from "@/services/device/authorizationCode";
import type { DeviceServices } from "@/services/device/DeviceServices";
import { apiUrl } from "./apiUrl";
import { browserBarcodeScanner, openBrowserSettings } from "./browserBarcodeScanner";
import { BrowserDatePicker } from "./BrowserDatePicker";

type SignInMethod = { issuer: string; clientId: string } | { signInInput: SignInInput };

/** The development server names its identity provider. The mock API has none and hands out a code instead. */
async function requestAuthorizationCode(): Promise<SignInInput | null> {
  const response = await fetch(`${apiUrl}/dev/sign-in-method`);
  const method = (await response.json()) as SignInMethod;
  return "issuer" in method ? runAuthorizationCodeFlow(method.issuer, method.clientId) : method.signInInput;
}

export const browserDeviceServices: DeviceServices = {
  secureStorage: AsyncStorage,
  requestAuthorizationCode,
  requestConfirmation: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
  setNativeAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === "system" ? "light dark" : appearance;
  },
  shareText: (text) => Promise.resolve(void window.prompt("Share", text)),
  DatePicker: BrowserDatePicker,
  barcodeScanner: browserBarcodeScanner,
  openSettings: openBrowserSettings,
};
