import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { isNotFoundError } from "@/services/api/errors";
import { zSquadJoinInput } from "@/services/api/generated/zod.gen";
import { useJoinSquad } from "@/services/api/squadMutations";
import { Text } from "@/shared/components/Text";
import { getErrorText } from "@/shared/errorText";
import { createTextField } from "@/shared/forms/fieldSchemas";
import { FormScreen } from "@/shared/forms/FormScreen";
import { TextField } from "@/shared/forms/TextField";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";
import { size, typography } from "@/shared/theme/tokens";
import { extractInviteCode } from "../helpers/inviteCode";

export function JoinSquadScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const joinMutation = useJoinSquad();
  const form = useForm({
    resolver: zodResolver(z.object({ inviteCode: createTextField(zSquadJoinInput.shape.inviteCode.min(1)) })),
    defaultValues: { inviteCode: "" },
  });

  function showFieldError(error: Error): void {
    const message = isNotFoundError(error) ? t("squads.join.notFound") : getErrorText(error);
    form.setError("inviteCode", { message });
  }

  const submission = useFormSubmission(form, async ({ inviteCode }) => {
    const squad = await joinMutation.mutateAsync(extractInviteCode(inviteCode), { onError: showFieldError });
    router.replace(`/squad/${squad.id}`);
  });

  return (
    <FormScreen
      title={t("squads.join.title")}
      submitLabel={t("squads.join.submit")}
      // The field shows every failure, so the footer does not repeat it.
      submission={{ ...submission, errorText: undefined }}
    >
      <TextField
        control={form.control}
        name="inviteCode"
        label={t("squads.invite.code")}
        hint={t("squads.join.hint")}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
        style={styles.code}
      />
      <Text variant="caption" color="onSurfaceVariant">
        {t("squads.join.privacy")}
      </Text>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.score, minHeight: size.row, letterSpacing: 2 },
});
