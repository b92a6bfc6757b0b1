import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import { useResult } from "@/services/api/results";
import { useQueue } from "@/services/sync/useQueue";
import { EmptyState } from "@/shared/components/EmptyState";
import { Screen } from "@/shared/components/Screen";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { ResultForm } from "../components/ResultForm";
import { getResultValues, UNDERIVED_FIELDS } from "../helpers/resultForm";

export function EditResultScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const queue = useQueue();
  const { units } = useProfile();
  const result = useResult(useLocalSearchParams<{ id: string }>().id);

  if (!result) {
    return (
      <Screen title={t("results.editTitle")}>
        <EmptyState
          icon="help-circle-outline"
          title={t("results.missingTitle")}
          message={t("results.missingMessage")}
        />
      </Screen>
    );
  }
  return (
    <ResultForm
      title={t("results.editTitle")}
      context={{ workout: result.workout, units, result }}
      defaultValues={getResultValues(result, units)}
      onSave={(fields) =>
        queue.updateRow("result", { ...result, ...fields, ...UNDERIVED_FIELDS }).then(goBack)
      }
      onDelete={() => queue.deleteRowWithUndo("result", result).then(goBack)}
    />
  );
}
