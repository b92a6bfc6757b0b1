import { type ReactElement, useEffect } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Nutrition } from "@/services/api/generated";
import { FieldError } from "@/shared/components/Field";
import { IconButton } from "@/shared/components/IconButton";
import { BareInput } from "@/shared/components/Input";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { getMealOptions } from "@/shared/food/meals";
import { computePortion, formatAmount, type PortionUnit } from "@/shared/food/portion";
import { ChoiceField } from "@/shared/forms/ChoiceField";
import { radius, size, spacing, typography } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { hideToast } from "@/shared/toastStore";
import { convertQuantity, parseAmount, stepQuantity } from "../helpers/portionForm";
import type { PortionForm } from "../hooks/usePortionForm";
import { MacroPreview } from "./MacroPreview";
import { UnitSelector } from "./UnitSelector";

interface PortionInputsProps {
  form: PortionForm;
  units: PortionUnit[];
  nutrition: Nutrition;
}

/** The amount, its unit, the values that follow from them, and the meal. */
export function PortionInputs({ form, units, nutrition }: PortionInputsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, setValue } = form;
  const {
    field: { ref, value: quantity, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: "quantity" });
  const portionUnit = useWatch({ control, name: "portionUnit" });
  const amount = parseAmount(nutrition, quantity, portionUnit);
  // A toast from the previous screen would cover the lower inputs of the sheet.
  useEffect(hideToast, []);

  function selectUnit(unit: PortionUnit): void {
    setValue("portionUnit", unit, { shouldDirty: true });
    onChange(convertQuantity(quantity, portionUnit, unit));
  }

  return (
    <>
      <Column gap="xs">
        <Row style={[styles.stepper, error && styles.invalid]}>
          <IconButton
            icon="remove"
            label={t("foods.decrease")}
            onPress={() => onChange(stepQuantity(quantity, portionUnit, -1))}
          />
          <Column isFlexible>
            <BareInput
              ref={ref}
              aria-label={t("foods.amount")}
              value={quantity}
              onChangeText={onChange}
              onBlur={onBlur}
              inputMode="decimal"
              selectTextOnFocus
              maxFontSizeMultiplier={1.3}
              style={styles.input}
            />
            <Text variant="caption" color="onSurfaceVariant" isCentered numberOfLines={2}>
              {portionUnit.unit === "serving"
                ? formatAmount(amount ?? { ...portionUnit, quantity: 1 }, nutrition)
                : t(`foods.unitNames.${portionUnit.unit}`)}
            </Text>
          </Column>
          <IconButton
            icon="add"
            label={t("foods.increase")}
            onPress={() => onChange(stepQuantity(quantity, portionUnit, 1))}
          />
        </Row>
        <FieldError message={error?.message} />
      </Column>
      {units.length > 1 && (
        <UnitSelector nutrition={nutrition} units={units} selectedUnit={portionUnit} onSelect={selectUnit} />
      )}
      <MacroPreview macros={amount && computePortion(nutrition, amount)} />
      <ChoiceField control={control} name="meal" label={t("foods.meal")} options={getMealOptions()} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  invalid: { borderColor: colors.danger },
  input: { ...typography.scoreMedium, minHeight: size.touchTarget, textAlign: "center" },
}));
