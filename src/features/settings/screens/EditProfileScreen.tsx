import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProfileFields } from "@/shared/profile/ProfileFields";
import { ProfileForm } from "../components/ProfileForm";

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileForm
      title={t("settings.editProfile")}
      renderFields={(control) => <ProfileFields control={control} />}
    />
  );
}
