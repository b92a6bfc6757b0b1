import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFoodEntry } from "@/services/api/foodEntries";
import { useFood } from "@/services/api/foods";
import type { FoodEntry } from "@/services/api/generated";
import { useQueue } from "@/services/sync/useQueue";
import { Banner } from "@/shared/components/Banner";
import { Button } from "@/shared/components/Button";
import { EmptyState } from "@/shared/components/EmptyState";
import { Field } from "@/shared/components/Field";
import { Sheet } from "@/shared/components/Sheet";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { computePortion } from "@/shared/food/portion";
import { DateField } from "@/shared/forms/DateField";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { PortionInputs } from "../components/PortionInputs";
import { announceDateChange } from "../helpers/announceDateChange";
import { describeNutrition, getFoodCredit } from "../helpers/describeFood";
import { usePortionForm } from "../hooks/usePortionForm";

function EntrySheet({ entry, foodId }: { entry: FoodEntry; foodId: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const queue = useQueue();
  const { data: food } = useFood(foodId);
  const { form, units } = usePortionForm(entry);
  const submission = useFormSubmission(form, async (fields) => {
    const portion = computePortion(entry.nutrition, fields.amount);
    await queue.updateRow("foodEntry", { ...entry, ...fields, ...portion });
    announceDateChange(entry.eatenOn, fields);
    goBack();
  });

  return (
    <Sheet
      title={entry.name}
      subtitle={describeNutrition(entry.brand, entry.nutrition)}
      onClose={goBack}
      footer={
        <>
          {submission.errorText ? <Banner message={submission.errorText} /> : null}
          <Row gap="sm">
            <Button
              variant="destructive"
              icon="trash-outline"
              label={t("common.delete")}
              onPress={() =>
                submission.finish(() => queue.deleteRowWithUndo("foodEntry", entry).then(goBack))
              }
            />
            <Column isFlexible>
              <Button label={t("common.save")} isLoading={submission.isBusy} onPress={submission.submit} />
            </Column>
          </Row>
        </>
      }
    >
      <PortionInputs form={form} units={units} nutrition={entry.nutrition} />
      <Field label={t("foods.day")}>
        <DateField control={form.control} name="eatenOn" />
      </Field>
      {/* The line keeps its height while the food loads, so that the sheet does not jump. */}
      <Text variant="caption" color="onSurfaceVariant">
        {food ? getFoodCredit(food) : " "}
      </Text>
    </Sheet>
  );
}

export function EditEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const entry = useFoodEntry(useLocalSearchParams<{ id: string }>().id);
  return entry?.foodId ? (
    <EntrySheet entry={entry} foodId={entry.foodId} />
  ) : (
    <Sheet title={t("foods.editEntry")} onClose={goBack}>
      <EmptyState icon="help-circle-outline" title={t("foods.missingEntry")} />
    </Sheet>
  );
}
