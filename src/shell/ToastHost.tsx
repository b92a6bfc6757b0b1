import { useSegments } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SyncAnnouncer } from "@/features/leaderboard/components/SyncAnnouncer";
import { useQueue, useQueueState } from "@/services/sync/useQueue";
import { Toast } from "@/shared/components/Toast";
import { spacing } from "@/shared/theme/tokens";
import { hideToast, useToastStore } from "@/shared/toastStore";

const TOAST_TIMEOUT_MS = 4000;
const FOOTER_CLEARANCE = 88;
/** Clears the tab bar and the floating button above it. */
const TAB_CLEARANCE = 142;

/** Shows what synced results changed, the current toast, and Undo for as long as the queue holds a delete back. */
export function ToastHost(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const queue = useQueue();
  const undoableItem = useQueueState((state) => state.undoableItem);
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    const timer = toast ? setTimeout(hideToast, TOAST_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  const bottom = insets.bottom + (segments.includes("(tabs)") ? TAB_CLEARANCE : FOOTER_CLEARANCE);
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.host, { bottom }]}>
      <View style={styles.toasts}>
        <SyncAnnouncer />
        {toast && <Toast key={toast.message} {...toast} />}
        {undoableItem && (
          <Toast
            message={t(`sync.deleted.${undoableItem.resource}`)}
            action={{ label: t("common.undo"), onPress: () => void queue.undoDelete() }}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: spacing.lg, right: spacing.lg, pointerEvents: "box-none" },
  toasts: { gap: spacing.sm, pointerEvents: "box-none" },
});
