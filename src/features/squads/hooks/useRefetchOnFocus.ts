import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

/** Other members can change a squad at any time, so cached data is refetched whenever its screen gains focus. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
