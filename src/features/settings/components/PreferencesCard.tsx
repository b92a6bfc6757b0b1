import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile, useSaveProfile } from "@/services/api/account";
import { zProfileInput, zUnits } from "@/services/api/generated/zod.gen";
import { Card } from "@/shared/components/Card";
import { Field } from "@/shared/components/Field";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { getErrorText } from "@/shared/errorText";
import { APPEARANCES, saveAppearance, useAppearanceStore } from "@/shared/theme/appearanceStore";

/** Each choice is saved as soon as it is made. */
export function PreferencesCard(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const saveMutation = useSaveProfile();
  const appearance = useAppearanceStore((state) => state.appearance);
  return (
    <Card>
      <Field
        label={t("settings.units")}
        error={saveMutation.error ? getErrorText(saveMutation.error) : undefined}
      >
        <SegmentedControl
          accessibilityLabel={t("settings.units")}
          options={zUnits.options.map((value) => ({ value, label: t(`settings.unitsOptions.${value}`) }))}
          value={saveMutation.isPending ? saveMutation.variables.units : profile.units}
          onChange={(units) => saveMutation.mutate(zProfileInput.parse({ ...profile, units }))}
          isDisabled={saveMutation.isPending}
        />
      </Field>
      <Field label={t("settings.appearance")}>
        <SegmentedControl
          accessibilityLabel={t("settings.appearance")}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearanceOptions.${value}`) }))}
          value={appearance}
          onChange={(value) => void saveAppearance(value)}
        />
      </Field>
    </Card>
  );
}
