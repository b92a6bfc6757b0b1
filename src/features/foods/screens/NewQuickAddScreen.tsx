import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useQueue } from "@/services/sync/useQueue";
import { createEntryRow } from "@/shared/food/entries";
import { useMealParams } from "@/shared/food/meals";
import { QuickAddForm } from "../components/QuickAddForm";
import { announceDateChange } from "../helpers/announceDateChange";
import { getMacroFormValues } from "../helpers/macroForm";
import { getQuickAddContent, type QuickAddFields } from "../helpers/quickAddForm";

export function NewQuickAddScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const queue = useQueue();
  const mealParams = useMealParams();

  async function saveEntry(fields: QuickAddFields): Promise<void> {
    await queue.createRow("foodEntry", createEntryRow(getQuickAddContent(fields), fields));
    announceDateChange(mealParams.eatenOn, fields);
    router.dismissTo("/nutrition");
  }

  return (
    <QuickAddForm
      title={t("foods.quickAdd")}
      initialValues={{ name: "", ...mealParams, ...getMacroFormValues() }}
      onSave={saveEntry}
    />
  );
}
