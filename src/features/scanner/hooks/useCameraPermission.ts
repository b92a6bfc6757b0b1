import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useDeviceServices } from "@/services/device/DeviceServices";

export type CameraPermission = "checking" | "asking" | "granted" | "denied";

/** Asks once on mount, and checks again when the app returns to the foreground, as it does from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { barcodeScanner } = useDeviceServices();
  const [permission, setPermission] = useState<CameraPermission>("checking");

  useEffect(() => {
    async function acquirePermission(): Promise<boolean> {
      if (await barcodeScanner.hasPermission()) {
        return true;
      }
      setPermission("asking");
      return barcodeScanner.requestPermission();
    }

    function applyPermission(result: Promise<boolean>): void {
      void result.catch(() => false).then((isGranted) => setPermission(isGranted ? "granted" : "denied"));
    }

    applyPermission(acquirePermission());
    return focusManager.subscribe(
      (isFocused) => isFocused && applyPermission(barcodeScanner.hasPermission()),
    );
  }, [barcodeScanner]);

  return permission;
}
