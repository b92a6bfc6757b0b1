import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ProfileInput } from "@/services/api/generated";
import { zSex, zUnits } from "@/services/api/generated/zod.gen";
import { ChoiceField } from "../forms/ChoiceField";
import { TextField } from "../forms/TextField";
import type { ProfileFormValues } from "./profileForm";

interface ProfileFieldsProps {
  control: Control<ProfileFormValues, unknown, ProfileInput>;
  autoFocus?: boolean;
}

export function ProfileFields({ control, autoFocus }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t("settings.displayName")}
        hint={t("settings.displayNameHint")}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="name"
      />
      <ChoiceField
        control={control}
        name="sex"
        label={t("settings.sex")}
        hint={t("settings.sexHint")}
        options={zSex.options.map((value) => ({ value, label: t(`settings.sexOptions.${value}`) }))}
      />
      <TextField
        control={control}
        name="birthYear"
        label={t("settings.birthYear")}
        hint={t("settings.birthYearHint")}
        inputMode="numeric"
        maxLength={4}
      />
      <ChoiceField
        control={control}
        name="units"
        label={t("settings.units")}
        options={zUnits.options.map((value) => ({ value, label: t(`settings.unitsOptions.${value}`) }))}
      />
    </>
  );
}
