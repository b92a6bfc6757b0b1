import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFoodEntry } from "@/services/api/foodEntries";
import { useQueue } from "@/services/sync/useQueue";
import { EmptyState } from "@/shared/components/EmptyState";
import { Screen } from "@/shared/components/Screen";
import { createEntryRow } from "@/shared/food/entries";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { QuickAddForm } from "../components/QuickAddForm";
import { announceDateChange } from "../helpers/announceDateChange";
import { getMacroFormValues } from "../helpers/macroForm";
import { getQuickAddContent, type QuickAddFields } from "../helpers/quickAddForm";

export function EditQuickAddScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const queue = useQueue();
  const entry = useFoodEntry(useLocalSearchParams<{ id: string }>().id);

  if (entry?.foodId !== null) {
    return (
      <Screen title={t("foods.editEntry")}>
        <EmptyState icon="help-circle-outline" title={t("foods.missingEntry")} />
      </Screen>
    );
  }
  const { id, createdAt, name, eatenOn, meal } = entry;

  async function saveEntry(fields: QuickAddFields): Promise<void> {
    const row = createEntryRow(getQuickAddContent(fields), fields);
    await queue.updateRow("foodEntry", { ...row, id, createdAt });
    announceDateChange(eatenOn, fields);
    goBack();
  }

  return (
    <QuickAddForm
      title={t("foods.editEntry")}
      initialValues={{ name, eatenOn, meal, ...getMacroFormValues(entry) }}
      onSave={saveEntry}
      onDelete={() => queue.deleteRowWithUndo("foodEntry", entry).then(goBack)}
    />
  );
}
