import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useMeasure } from "@/services/api/measures";
import { useQueue } from "@/services/sync/useQueue";
import { EmptyState } from "@/shared/components/EmptyState";
import { Screen } from "@/shared/components/Screen";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { MeasureForm } from "../components/MeasureForm";

export function EditMeasureScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const queue = useQueue();
  const measure = useMeasure(useLocalSearchParams<{ id: string }>().id);

  if (!measure) {
    return (
      <Screen title={t("body.editTitle")}>
        <EmptyState icon="help-circle-outline" title={t("body.missing")} />
      </Screen>
    );
  }
  return (
    <MeasureForm
      title={t("body.editTitle")}
      measure={measure}
      onSave={(fields) => queue.updateRow("measure", { ...measure, ...fields }).then(goBack)}
      onDelete={() => queue.deleteRowWithUndo("measure", measure).then(goBack)}
    />
  );
}
