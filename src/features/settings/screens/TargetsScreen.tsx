import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import { Text } from "@/shared/components/Text";
import { TargetFields } from "@/shared/profile/TargetFields";
import { ProfileForm } from "../components/ProfileForm";

export function TargetsScreen(): ReactElement {
  const { t } = useTranslation();
  const { kcalTarget } = useProfile();
  return (
    <ProfileForm
      title={t("settings.dailyTargets")}
      renderFields={(control) => (
        <>
          <Text color="onSurfaceVariant">{t("settings.dailyTargetsHint")}</Text>
          <TargetFields control={control} autoFocus={kcalTarget === null} />
        </>
      )}
    />
  );
}
