import { t } from "i18next";
import { formatMealParams, type MealParams } from "@/shared/food/meals";
import { showToast } from "@/shared/toastStore";
import { getToday } from "@/utils/dates";

/** Nutrition stays on `viewedDate`, so an entry saved to another date would otherwise disappear without feedback. */
export function announceDateChange(viewedDate: string, savedParams: MealParams): void {
  if (savedParams.eatenOn !== viewedDate) {
    const message = t("foods.savedTo", { destination: formatMealParams(savedParams, getToday()) });
    showToast({ icon: "checkmark-circle-outline", message });
  }
}
