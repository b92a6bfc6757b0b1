import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FoodChanges } from "@/services/api/generated";
import { zNutritionBasis } from "@/services/api/generated/zod.gen";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { Banner } from "@/shared/components/Banner";
import { IconButton } from "@/shared/components/IconButton";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { ChoiceField } from "@/shared/forms/ChoiceField";
import { FormScreen } from "@/shared/forms/FormScreen";
import { TextField } from "@/shared/forms/TextField";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";
import { createFoodSchema, type FoodFormValues } from "../helpers/foodForm";
import { MacroFields } from "./MacroFields";

interface FoodFormProps {
  title: string;
  barcode: string | null | undefined;
  /** Says who will see the food, or what a correction changes. */
  notice: string;
  initialValues: FoodFormValues;
  onSave: (changes: FoodChanges) => Promise<void>;
  onDelete?: () => Promise<void>;
}

export function FoodForm({
  title,
  barcode,
  notice,
  initialValues,
  onSave,
  onDelete,
}: FoodFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<FoodFormValues, unknown, FoodChanges>({
    resolver: (values, context, options) => zodResolver(createFoodSchema(values))(values, context, options),
    defaultValues: initialValues,
  });
  const { control } = form;
  const submission = useFormSubmission(form, onSave);
  const basis = useWatch({ control, name: "basis" });
  const { requestConfirmation } = useDeviceServices();

  async function confirmDeletion(deleteFood: () => Promise<void>): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("foods.deleteTitle", { name: initialValues.name }),
      message: t("foods.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      submission.finish(deleteFood);
    }
  }

  return (
    <FormScreen
      title={title}
      subtitle={barcode ? t("foods.barcode", { barcode }) : undefined}
      actions={
        onDelete && (
          <IconButton
            icon="trash-outline"
            label={t("foods.deleteFood")}
            onPress={() => void confirmDeletion(onDelete)}
          />
        )
      }
      submission={submission}
    >
      <Banner icon="information-circle-outline" color="onSurfaceVariant" message={notice} />
      <TextField
        control={control}
        name="name"
        label={t("foods.name")}
        autoFocus={initialValues.name === ""}
      />
      <TextField control={control} name="brand" label={t("foods.brand")} autoCapitalize="words" />
      <Column gap="xs">
        <Row gap="sm" align="flex-start">
          <Column isFlexible>
            <TextField
              control={control}
              name="servingSize"
              label={t("foods.servingSize")}
              unit={t(basis === "100ml" ? "foods.units.ml" : "foods.units.g")}
              inputMode="decimal"
            />
          </Column>
          <Column isFlexible>
            <TextField
              control={control}
              name="servingLabel"
              label={t("foods.servingLabel")}
              placeholder={t("foods.oneServing")}
              autoCapitalize="none"
            />
          </Column>
        </Row>
        <Text variant="caption" color="onSurfaceVariant">
          {t(basis === "serving" ? "foods.weightlessHint" : "foods.servingHint")}
        </Text>
      </Column>
      <ChoiceField
        control={control}
        name="basis"
        label={t("foods.basis")}
        options={zNutritionBasis.options.map((value) => ({ value, label: t(`foods.bases.${value}`) }))}
      />
      <FormProvider {...form}>
        <MacroFields />
      </FormProvider>
    </FormScreen>
  );
}
