import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { getToday } from "@/utils/dates";

/** Today's local date. It updates when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(focusManager.subscribe, getToday);
}
