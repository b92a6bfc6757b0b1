import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import type { Appearance } from "@/services/device/DeviceServices";

const STORAGE_KEY = "appearance";

export const APPEARANCES: Appearance[] = ["system", "light", "dark"];

/** A setting of the device, which outlasts a sign-out. */
export const useAppearanceStore = create<{ appearance: Appearance; isLoaded: boolean }>(() => ({
  appearance: "system",
  isLoaded: false,
}));

export async function loadAppearance(): Promise<void> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  const appearance = APPEARANCES.find((candidate) => candidate === storedValue) ?? "system";
  useAppearanceStore.setState({ appearance, isLoaded: true });
}

export async function saveAppearance(appearance: Appearance): Promise<void> {
  useAppearanceStore.setState({ appearance });
  await AsyncStorage.setItem(STORAGE_KEY, appearance);
}
