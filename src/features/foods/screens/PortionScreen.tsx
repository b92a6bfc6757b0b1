import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFood } from "@/services/api/foods";
import type { Food } from "@/services/api/generated";
import { useQueue } from "@/services/sync/useQueue";
import { Banner } from "@/shared/components/Banner";
import { Chip } from "@/shared/components/Chip";
import { ErrorState } from "@/shared/components/ErrorState";
import { Sheet } from "@/shared/components/Sheet";
import { RowsSkeleton } from "@/shared/components/Skeleton";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { formatDayLabel } from "@/shared/dayLabel";
import { createEntryRow } from "@/shared/food/entries";
import { useMealParams } from "@/shared/food/meals";
import { getDefaultAmount } from "@/shared/food/portion";
import { SubmitButton } from "@/shared/forms/SubmitButton";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { useToday } from "@/shared/hooks/useToday";
import { PortionInputs } from "../components/PortionInputs";
import { describeNutrition, getEntryContent, getFoodCredit } from "../helpers/describeFood";
import { usePortionForm } from "../hooks/usePortionForm";

function PortionSheet({ food, isDuplicate }: { food: Food; isDuplicate: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const queue = useQueue();
  const today = useToday();
  const mealParams = useMealParams();
  const { form, units } = usePortionForm({ ...food, ...mealParams, amount: getDefaultAmount(food) });
  const meal = t(`nutrition.mealNouns.${useWatch({ control: form.control, name: "meal" })}`);
  const submission = useFormSubmission(form, async (fields) => {
    await queue.createRow("foodEntry", createEntryRow(getEntryContent(food, fields.amount), fields));
    router.dismissTo("/nutrition");
  });
  const sourceLabel = food.isPrivate ? null : t(`foods.sources.${food.source}`);
  const submitLabel =
    mealParams.eatenOn === today
      ? t("foods.addTo", { meal })
      : t("foods.addToDay", { meal, day: formatDayLabel(mealParams.eatenOn, today) });

  return (
    <Sheet
      title={food.name}
      subtitle={describeNutrition(food.brand ?? sourceLabel, food.nutrition)}
      onClose={goBack}
      footer={<SubmitButton label={submitLabel} submission={submission} />}
    >
      {isDuplicate && (
        <Banner icon="information-circle-outline" color="warning" message={t("foods.duplicate")} />
      )}
      <PortionInputs form={form} units={units} nutrition={food.nutrition} />
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="caption" color="onSurfaceVariant">
            {getFoodCredit(food)}
          </Text>
        </Column>
        {food.isEditable && (
          <Chip
            icon="create-outline"
            label={t("foods.editFood")}
            onPress={() =>
              router.replace({ pathname: "/food/[id]/edit", params: { ...mealParams, id: food.id } })
            }
          />
        )}
      </Row>
    </Sheet>
  );
}

export function PortionScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { foodId, notice } = useLocalSearchParams<{ foodId: string; notice?: string }>();
  const { data: food, error, refetch } = useFood(foodId);
  return food ? (
    <PortionSheet food={food} isDuplicate={notice === "duplicate"} />
  ) : (
    <Sheet title={t("foods.portionTitle")} onClose={goBack}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={3} />}
    </Sheet>
  );
}
