import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDeleteFood, useFood, useUpdateFood } from "@/services/api/foods";
import { ErrorState } from "@/shared/components/ErrorState";
import { Screen } from "@/shared/components/Screen";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { RowsSkeleton } from "@/shared/components/Skeleton";
import { useMealParams } from "@/shared/food/meals";
import { usePreparePortion } from "@/shared/food/usePreparePortion";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { FoodForm } from "../components/FoodForm";
import { getFoodFormValues } from "../helpers/foodForm";

export function EditFoodScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: food, error, refetch } = useFood(id);
  const updateMutation = useUpdateFood(id);
  const deleteMutation = useDeleteFood(id);
  const goBack = useGoBack();
  const preparePortion = usePreparePortion(useMealParams());

  if (!food) {
    return (
      <Screen title={t("foods.editFood")}>
        <ScrollContent>
          {error ? <ErrorState error={error} onRetry={refetch} /> : <RowsSkeleton />}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <FoodForm
      title={t("foods.editFood")}
      barcode={food.barcode}
      notice={t("foods.editNotice")}
      initialValues={getFoodFormValues(food)}
      onSave={async (changes) => router.replace(preparePortion(await updateMutation.mutateAsync(changes)))}
      onDelete={food.isPrivate ? () => deleteMutation.mutateAsync().then(goBack) : undefined}
    />
  );
}
