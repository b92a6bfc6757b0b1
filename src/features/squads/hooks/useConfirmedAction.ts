import { type Confirmation, useDeviceServices } from "@/services/device/DeviceServices";
import { getErrorText } from "@/shared/errorText";
import { playErrorHaptic, playSuccessHaptic } from "@/shared/haptics";
import { showToast } from "@/shared/toastStore";

interface ConfirmedAction extends Confirmation {
  action: () => Promise<unknown>;
  successMessage: string;
}

/** Returns a function that asks, runs the action and shows its outcome. It resolves to whether the action succeeded. */
export function useConfirmedAction(): (confirmedAction: ConfirmedAction) => Promise<boolean> {
  const { requestConfirmation } = useDeviceServices();
  return async function runConfirmedAction({ action, successMessage, ...confirmation }) {
    if (!(await requestConfirmation(confirmation))) {
      return false;
    }
    try {
      await action();
    } catch (error) {
      playErrorHaptic();
      showToast({ icon: "alert-circle-outline", message: getErrorText(error) });
      return false;
    }
    playSuccessHaptic();
    showToast({ icon: "checkmark-circle-outline", message: successMessage });
    return true;
  };
}
