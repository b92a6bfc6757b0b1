import { useRouter } from "expo-router";
import { Keyboard } from "react-native";
import type { MealParams } from "@/shared/food/meals";

export function useOpenScanner(mealParams: MealParams): () => void {
  const router = useRouter();
  return () => {
    Keyboard.dismiss();
    router.push({ pathname: "/food/scan", params: mealParams });
  };
}
