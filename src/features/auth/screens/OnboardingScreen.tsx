import { zodResolver } from "@hookform/resolvers/zod";
import { getLocales } from "expo-localization";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSaveProfile } from "@/services/api/account";
import { IconButton } from "@/shared/components/IconButton";
import { SectionHeader } from "@/shared/components/SectionHeader";
import { FormScreen } from "@/shared/forms/FormScreen";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";
import { useSignOut } from "@/shared/hooks/useSignOut";
import { ProfileFields } from "@/shared/profile/ProfileFields";
import { createProfileFormSchema, type ProfileFormValues } from "@/shared/profile/profileForm";
import { TargetFields } from "@/shared/profile/TargetFields";

function getInitialValues(): ProfileFormValues {
  return {
    displayName: "",
    sex: null,
    birthYear: "",
    units: getLocales()[0].measurementSystem === "us" ? "imperial" : "metric",
    kcalTarget: "",
    proteinGTarget: "",
    carbsGTarget: "",
    fatGTarget: "",
  };
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const saveMutation = useSaveProfile();
  const form = useForm({
    resolver: zodResolver(createProfileFormSchema()),
    defaultValues: getInitialValues(),
  });
  const submission = useFormSubmission(form, async (profile) => {
    await saveMutation.mutateAsync(profile);
  });

  return (
    <FormScreen
      title={t("auth.onboarding.title")}
      subtitle={t("auth.onboarding.subtitle")}
      navigation="none"
      actions={
        <IconButton icon="log-out-outline" label={t("settings.signOut")} onPress={() => void signOut()} />
      }
      submitLabel={t("auth.onboarding.submit")}
      submission={submission}
    >
      <ProfileFields control={form.control} autoFocus />
      <View>
        <SectionHeader title={t("auth.onboarding.targets")} detail={t("auth.onboarding.optional")} />
        <TargetFields control={form.control} />
      </View>
    </FormScreen>
  );
}
