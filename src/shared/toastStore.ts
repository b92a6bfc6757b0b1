import { create } from "zustand";
import type { ToastProps } from "./components/Toast";

export const useToastStore = create<{ toast: ToastProps | null }>(() => ({ toast: null }));

/** Shows a short message above the bottom bar, in place of the current one. */
export function showToast(toast: ToastProps): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
