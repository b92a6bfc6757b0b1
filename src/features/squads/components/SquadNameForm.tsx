import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { zSquadChanges } from "@/services/api/generated/zod.gen";
import { createTextField } from "@/shared/forms/fieldSchemas";
import { FormScreen } from "@/shared/forms/FormScreen";
import { TextField } from "@/shared/forms/TextField";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";

interface SquadNameFormProps {
  title: string;
  hint: string;
  submitLabel?: string;
  initialName?: string;
  onSave: (name: string) => Promise<void>;
}

export function SquadNameForm({
  hint,
  initialName = "",
  onSave,
  ...screenProps
}: SquadNameFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ name: createTextField(zSquadChanges.shape.name) })),
    defaultValues: { name: initialName },
  });
  const submission = useFormSubmission(form, ({ name }) => onSave(name));
  return (
    <FormScreen submission={submission} {...screenProps}>
      <TextField
        control={form.control}
        name="name"
        label={t("squads.name")}
        placeholder={t("squads.namePlaceholder")}
        hint={hint}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
