import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { FoodEntry } from "@/services/api/generated";
import { useQueue } from "@/services/sync/useQueue";
import { getErrorText } from "../errorText";
import { playErrorHaptic, playSuccessHaptic } from "../haptics";
import { hideToast, showToast } from "../toastStore";
import { createEntryRow, type EntryContent } from "./entries";
import type { MealParams } from "./meals";

/** Logs foods without a form, and confirms it with a toast that offers Undo. */
export function useAddEntries(mealParams: MealParams): {
  addEntries: (contents: EntryContent[]) => void;
  isAdding: boolean;
} {
  const { t } = useTranslation();
  const queue = useQueue();

  function undoEntries(entries: FoodEntry[]): void {
    hideToast();
    entries.forEach((entry) => void queue.deleteRow("foodEntry", entry));
  }

  const { mutate, isPending } = useMutation({
    async mutationFn(contents: EntryContent[]) {
      const entries: FoodEntry[] = [];
      for (const content of contents) {
        const entry = createEntryRow(content, mealParams);
        await queue.createRow("foodEntry", entry);
        entries.push(entry);
      }
      return entries;
    },
    onSuccess(entries) {
      playSuccessHaptic();
      showToast({
        icon: "checkmark-circle",
        message: t("nutrition.added", {
          count: entries.length,
          name: entries[0]?.name || t("foods.quickAdd"),
          meal: t(`nutrition.mealNouns.${mealParams.meal}`),
        }),
        action: { label: t("common.undo"), onPress: () => undoEntries(entries) },
      });
    },
    onError(error) {
      playErrorHaptic();
      showToast({ icon: "alert-circle", message: getErrorText(error) });
    },
  });
  return { addEntries: mutate, isAdding: isPending };
}
