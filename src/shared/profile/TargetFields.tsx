import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ProfileInput } from "@/services/api/generated";
import { computeMacroKcal } from "@/utils/macros";
import { formatNumber, parseInteger } from "@/utils/numbers";
import { Column, Row } from "../components/Stack";
import { Text } from "../components/Text";
import { TextField } from "../forms/TextField";
import type { ProfileFormValues } from "./profileForm";

const MACRO_TARGET_NAMES = ["proteinGTarget", "carbsGTarget", "fatGTarget"] as const;

interface TargetFieldsProps {
  control: Control<ProfileFormValues, unknown, ProfileInput>;
  autoFocus?: boolean;
}

export function TargetFields({ control, autoFocus }: TargetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [protein, carbs, fat] = useWatch({ control, name: MACRO_TARGET_NAMES });
  const macroKcal = computeMacroKcal(
    parseInteger(protein) ?? 0,
    parseInteger(carbs) ?? 0,
    parseInteger(fat) ?? 0,
  );
  return (
    <Column gap="md">
      <TextField
        control={control}
        name="kcalTarget"
        label={t("settings.targets.kcalTarget")}
        unit={t("settings.kcalUnit")}
        autoFocus={autoFocus}
        inputMode="numeric"
      />
      <Row gap="sm" align="flex-start">
        {MACRO_TARGET_NAMES.map((name) => (
          <Column key={name} isFlexible>
            <TextField
              control={control}
              name={name}
              label={t(`settings.targets.${name}`)}
              unit={t("settings.gramUnit")}
              inputMode="numeric"
            />
          </Column>
        ))}
      </Row>
      {macroKcal > 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          {t("settings.macroKcal", { kcal: formatNumber(macroKcal) })}
        </Text>
      )}
    </Column>
  );
}
