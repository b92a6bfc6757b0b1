import type { MacroName } from "@/utils/macros";
import type { ColorName } from "../theme/colors";

export const MACRO_COLORS: Record<MacroName, ColorName> = {
  kcal: "primary",
  proteinG: "protein",
  carbsG: "carbs",
  fatG: "fat",
};
