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
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) {
    throw new Error("useDeviceServices requires a DeviceServicesContext provider.");
  }
  return services;
}
