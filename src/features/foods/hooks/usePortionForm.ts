import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { FoodEntry } from "@/services/api/generated";
import type { PortionUnit } from "@/shared/food/portion";
import { formatNumberInput } from "@/utils/numbers";
import {
  createPortionSchema,
  listPortionUnits,
  type PortionFields,
  type PortionFormValues,
} from "../helpers/portionForm";

export type PortionForm = UseFormReturn<PortionFormValues, unknown, PortionFields>;

export function usePortionForm(initialValues: PortionFields & Pick<FoodEntry, "nutrition" | "servings">): {
  form: PortionForm;
  units: PortionUnit[];
} {
  const { nutrition, servings, amount, eatenOn, meal } = initialValues;
  const { quantity, ...portionUnit } = amount;
  const [units] = useState(() => listPortionUnits(nutrition, servings, amount));
  const form = useForm<PortionFormValues, unknown, PortionFields>({
    resolver: (values, context, options) =>
      zodResolver(createPortionSchema(nutrition, values.portionUnit))(values, context, options),
    defaultValues: { quantity: formatNumberInput(quantity), portionUnit, eatenOn, meal },
  });
  return { form, units };
}
