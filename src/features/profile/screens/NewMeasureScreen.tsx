import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { zMeasureMetric } from "@/services/api/generated/zod.gen";
import { createRowIdentity } from "@/services/sync/newRow";
import { useQueue } from "@/services/sync/useQueue";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { MeasureForm } from "../components/MeasureForm";

export function NewMeasureScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const queue = useQueue();
  const { metric } = useLocalSearchParams();
  return (
    <MeasureForm
      title={t("body.add")}
      focusedMetric={zMeasureMetric.catch("weightKg").parse(metric)}
      onSave={(fields) => queue.createRow("measure", { ...createRowIdentity(), ...fields }).then(goBack)}
    />
  );
}
