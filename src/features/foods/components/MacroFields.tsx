import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/shared/components/Stack";
import { TextField } from "@/shared/forms/TextField";
import { GRAM_MACRO_NAMES, type MacroName } from "@/utils/macros";
import { getKcalAfterChange, type MacroFormValues } from "../helpers/macroForm";

/** Calories and the three macros of the surrounding `FormProvider`. */
export function MacroFields({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, formState } = useFormContext<MacroFormValues>();
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function changeMacro(name: MacroName, text: string): void {
    setValue("kcal", getKcalAfterChange(getValues(), name, text), changeOptions);
    setValue(name, text, changeOptions);
  }

  return (
    <>
      <TextField
        control={control}
        name="kcal"
        label={t("nutrition.macros.kcal")}
        hint={t("foods.kcalHint")}
        unit={t("nutrition.macroUnits.kcal")}
        inputMode="decimal"
        selectTextOnFocus
        autoFocus={autoFocus}
      />
      <Row gap="sm" align="flex-start">
        {GRAM_MACRO_NAMES.map((name) => (
          <Column key={name} isFlexible>
            <TextField
              control={control}
              name={name}
              label={t(`nutrition.macros.${name}`)}
              unit={t(`nutrition.macroUnits.${name}`)}
              placeholder="0"
              inputMode="decimal"
              onChangeText={(text) => changeMacro(name, text)}
            />
          </Column>
        ))}
      </Row>
    </>
  );
}
