import { type ComponentType, createContext, use } from "react";
import type { SignInInput } from "@/services/api/generated";

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** The picker is open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  date: string;
  maxDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export type Appearance = "system" | "light" | "dark";

/** The camera runs while it is mounted, and fills its parent. */
export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as an EAN or UPC barcode is in view. */
  onScan: (code: string) => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface BarcodeScanner {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt if it may still be shown. Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  Camera: ComponentType<BarcodeCameraProps>;
}

/** What only a phone can do. Each entry point hands its own implementation to `registerApp`. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  /** Runs the provider's sign-in page. Resolves to null when the user closes it. */
  requestAuthorizationCode: () => Promise<SignInInput | null>;
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Colors what the system draws, such as dialogs, pickers and keyboards. */
  setNativeAppearance: (appearance: Appearance) => void;
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
  barcodeScanner: BarcodeScanner;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) {
    throw new Error("useDeviceServices requires a DeviceServicesContext provider.");
  }
  return services;
}
