import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { type Control, useForm } from "react-hook-form";
import { useProfile, useSaveProfile } from "@/services/api/account";
import type { Profile, ProfileInput } from "@/services/api/generated";
import { FormScreen } from "@/shared/forms/FormScreen";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { createProfileFormSchema, type ProfileFormValues } from "@/shared/profile/profileForm";
import { formatNumberInput } from "@/utils/numbers";

function getProfileFormValues(profile: Profile): ProfileFormValues {
  return {
    displayName: profile.displayName,
    sex: profile.sex,
    birthYear: formatNumberInput(profile.birthYear),
    units: profile.units,
    kcalTarget: formatNumberInput(profile.kcalTarget),
    proteinGTarget: formatNumberInput(profile.proteinGTarget),
    carbsGTarget: formatNumberInput(profile.carbsGTarget),
    fatGTarget: formatNumberInput(profile.fatGTarget),
  };
}

interface ProfileFormProps {
  title: string;
  renderFields: (control: Control<ProfileFormValues, unknown, ProfileInput>) => ReactNode;
}

/** Edits the fields that `renderFields` shows, and saves the others as they are. */
export function ProfileForm({ title, renderFields }: ProfileFormProps): ReactElement {
  const goBack = useGoBack();
  const profile = useProfile();
  const saveMutation = useSaveProfile();
  const form = useForm({
    resolver: zodResolver(createProfileFormSchema()),
    defaultValues: getProfileFormValues(profile),
  });
  const submission = useFormSubmission(form, (input) => saveMutation.mutateAsync(input).then(goBack));
  return (
    <FormScreen title={title} submission={submission}>
      {renderFields(form.control)}
    </FormScreen>
  );
}
