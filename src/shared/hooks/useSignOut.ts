import { useTranslation } from "react-i18next";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { signOut } from "@/services/session/signOut";
import { countRows } from "@/services/sync/queueItem";
import { useQueue } from "@/services/sync/useQueue";

/** Signs out, after a warning if changes are still pending. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation } = useDeviceServices();
  const queue = useQueue();
  return async () => {
    const pendingCount = countRows(queue.store.getState().items);
    const confirmation = {
      title: t("settings.signOutTitle"),
      message: t("settings.signOutPending", { count: pendingCount }),
      confirmLabel: t("settings.signOut"),
    };
    if (pendingCount === 0 || (await requestConfirmation(confirmation))) {
      await signOut();
    }
  };
}
