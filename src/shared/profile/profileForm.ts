import { t } from "i18next";
import { z } from "zod";
import type { ProfileInput, Sex, Units } from "@/services/api/generated";
import { zAge, zProfileInput, zSex, zUnits } from "@/services/api/generated/zod.gen";
import { createChoiceField, createIntegerField, createTextField, makeOptional } from "../forms/fieldSchemas";

export type TargetName = "kcalTarget" | "proteinGTarget" | "carbsGTarget" | "fatGTarget";

export interface ProfileFormValues extends Record<TargetName, string> {
  displayName: string;
  sex: Sex | null;
  birthYear: string;
  units: Units;
}

function createBirthYearField(): z.ZodType<number, string> {
  const currentYear = new Date().getFullYear();
  const message = t("settings.birthYearInvalid", {
    min: currentYear - (zAge.maxValue ?? 0),
    max: currentYear - (zAge.minValue ?? 0),
  });
  return z
    .string()
    .transform(Number)
    .refine((birthYear) => zAge.safeParse(currentYear - birthYear).success, message);
}

function createTargetField(name: TargetName): z.ZodType<number | null, string> {
  return makeOptional(createIntegerField(zProfileInput.shape[name].unwrap().unwrap().unwrap()));
}

export function createProfileFormSchema(): z.ZodType<ProfileInput, ProfileFormValues> {
  return z.object({
    displayName: createTextField(zProfileInput.shape.displayName),
    sex: createChoiceField(zSex, t("settings.sexRequired")),
    birthYear: createBirthYearField(),
    units: zUnits,
    kcalTarget: createTargetField("kcalTarget"),
    proteinGTarget: createTargetField("proteinGTarget"),
    carbsGTarget: createTargetField("carbsGTarget"),
    fatGTarget: createTargetField("fatGTarget"),
  });
}
