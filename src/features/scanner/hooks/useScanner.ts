import { useRouter } from "expo-router";
import { useRef, useState } from "react";
import { useBarcodeLookup } from "@/services/api/foods";
import { zBarcode } from "@/services/api/generated/zod.gen";
import type { MealParams } from "@/shared/food/meals";
import { usePreparePortion } from "@/shared/food/usePreparePortion";
import { playErrorHaptic, playSuccessHaptic } from "@/shared/haptics";

export type ScanState =
  | { status: "scanning" }
  | { status: "typing" }
  | { status: "lookingUp"; code: string }
  | { status: "lookupFailed"; code: string; error: Error }
  | { status: "cameraFailed" };

export interface Scanner {
  state: ScanState;
  setStatus: (status: "scanning" | "typing" | "cameraFailed") => void;
  /** Takes a code from the camera. Only the first valid one while scanning is looked up. */
  handleScan: (code: string) => void;
  /** Replaces the scanner with the product's portion sheet, or with "Add this product". */
  lookUpCode: (code: string) => void;
}

export function useScanner(mealParams: MealParams): Scanner {
  const router = useRouter();
  const lookupMutation = useBarcodeLookup();
  const preparePortion = usePreparePortion(mealParams);
  const [state, setState] = useState<ScanState>({ status: "scanning" });
  // The camera reports several frames before the next render, so it reads the state from a ref.
  const latestState = useRef(state);

  function changeState(nextState: ScanState): void {
    latestState.current = nextState;
    setState(nextState);
  }

  function lookUpCode(code: string): void {
    changeState({ status: "lookingUp", code });
    lookupMutation.mutate(code, {
      onSuccess: (food) =>
        router.replace(
          food ? preparePortion(food) : { pathname: "/food/new", params: { ...mealParams, barcode: code } },
        ),
      onError(error) {
        playErrorHaptic();
        changeState({ status: "lookupFailed", code, error });
      },
    });
  }

  function handleScan(code: string): void {
    if (latestState.current.status === "scanning" && zBarcode.safeParse(code).success) {
      playSuccessHaptic();
      lookUpCode(code);
    }
  }

  return { state, setStatus: (status) => changeState({ status }), handleScan, lookUpCode };
}
