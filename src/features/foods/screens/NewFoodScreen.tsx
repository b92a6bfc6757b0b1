import { randomUUID } from "expo-crypto";
import { useLocalSearchParams, useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import { useCreateFood } from "@/services/api/foods";
import type { FoodChanges } from "@/services/api/generated";
import { zBarcode } from "@/services/api/generated/zod.gen";
import { useMealParams } from "@/shared/food/meals";
import { usePreparePortion } from "@/shared/food/usePreparePortion";
import { FoodForm } from "../components/FoodForm";
import { getNewFoodFormValues } from "../helpers/foodForm";

/** With a barcode the food is a shared product. Without one it is private. */
export function NewFoodScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams<{ barcode?: string; name?: string }>();
  const barcode = zBarcode.safeParse(params.barcode).data;
  const createMutation = useCreateFood();
  const preparePortion = usePreparePortion(useMealParams());
  // Labels in the US give their values per serving.
  const basis = useProfile().units === "imperial" ? "serving" : "100g";
  // One id for every attempt, so that saving again after a lost response creates no second food.
  const [id] = useState(() => randomUUID());

  async function saveFood(changes: FoodChanges): Promise<void> {
    const { food, isDuplicate } = await createMutation.mutateAsync({ ...changes, id, barcode });
    router.replace(preparePortion(food, isDuplicate ? "duplicate" : undefined));
  }

  return (
    <FoodForm
      title={t(barcode ? "foods.addProduct" : "foods.createFood")}
      barcode={barcode}
      notice={t(barcode ? "foods.sharedNotice" : "foods.privateNotice")}
      initialValues={getNewFoodFormValues(params.name ?? "", basis)}
      onSave={saveFood}
    />
  );
}
