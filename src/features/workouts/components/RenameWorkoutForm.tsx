import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { Workout } from "@/services/api/generated";
import { zWorkoutInput } from "@/services/api/generated/zod.gen";
import { Card } from "@/shared/components/Card";
import { Column } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { createTextField } from "@/shared/forms/fieldSchemas";
import { FormScreen } from "@/shared/forms/FormScreen";
import { TextField } from "@/shared/forms/TextField";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";

interface RenameWorkoutFormProps {
  workout: Workout;
  lockNotice: ReactNode;
  onSave: (name: string) => Promise<void>;
}

/** The editor of a workout that another user has logged. */
export function RenameWorkoutForm({ workout, lockNotice, onSave }: RenameWorkoutFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ name: createTextField(zWorkoutInput.shape.name) })),
    defaultValues: { name: workout.name },
  });
  const submission = useFormSubmission(form, ({ name }) => onSave(name));
  const details = workout.description || workout.movements.join(", ");
  return (
    <FormScreen title={t("editor.editTitle")} submission={submission}>
      <TextField control={form.control} name="name" label={t("editor.name")} />
      {lockNotice}
      <Card>
        <Column gap="xs">
          <Text variant="rowTitle">{t(`training.scoring.${workout.scoring}`)}</Text>
          {details !== "" && <Text color="onSurfaceVariant">{details}</Text>}
        </Column>
      </Card>
    </FormScreen>
  );
}
