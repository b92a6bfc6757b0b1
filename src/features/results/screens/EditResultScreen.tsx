import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useResult } from "@/services/api/results";
import { useQueue } from "@/services/sync/useQueue";
import { EmptyState } from "@/shared/components/EmptyState";
import { Screen } from "@/shared/components/Screen";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { ResultForm } from "../components/ResultForm";

export function EditResultScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const queue = useQueue();
  const result = useResult(useLocalSearchParams<{ id: string }>().id);

  if (!result) {
    return (
      <Screen title={t("results.editTitle")}>
        <EmptyState icon="help-circle-outline" title={t("results.missing")} />
      </Screen>
    );
  }
  return (
    <ResultForm
      title={t("results.editTitle")}
      workout={result.workout}
      result={result}
      onSave={(fields) => queue.updateRow("result", { ...result, ...fields }).then(goBack)}
      onDelete={() => queue.deleteRowWithUndo("result", result).then(goBack)}
    />
  );
}
