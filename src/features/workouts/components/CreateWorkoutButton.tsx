import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/components/Button";

export function CreateWorkoutButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button isCompact icon="add" label={t("workouts.create")} onPress={() => router.push("/workout/new")} />
  );
}
