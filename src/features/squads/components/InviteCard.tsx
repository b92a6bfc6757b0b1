import * as Clipboard from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { Card } from "@/shared/components/Card";
import { IconButton } from "@/shared/components/IconButton";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { playSuccessHaptic } from "@/shared/haptics";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { showToast } from "@/shared/toastStore";
import { formatInviteCode } from "../helpers/inviteCode";

export function InviteCard({
  squadName,
  inviteCode,
}: {
  squadName: string;
  inviteCode: string;
}): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useDeviceServices();
  const isNarrow = useIsNarrowScreen();
  const formattedCode = formatInviteCode(inviteCode);

  async function copyCode(): Promise<void> {
    await Clipboard.setStringAsync(inviteCode);
    playSuccessHaptic();
    showToast({ icon: "checkmark-circle-outline", message: t("squads.invite.copied") });
  }

  return (
    <Card>
      <Row gap="sm">
        <Column accessible isFlexible aria-label={`${t("squads.invite.code")} ${[...inviteCode].join(" ")}`}>
          <Text variant="caption" color="onSurfaceVariant">
            {t("squads.invite.code")}
          </Text>
          <Text variant={isNarrow ? "score" : "scoreMedium"} style={styles.code}>
            {formattedCode}
          </Text>
        </Column>
        <IconButton
          isFilled
          icon="copy-outline"
          label={t("squads.invite.copy")}
          onPress={() => void copyCode()}
        />
        <IconButton
          isFilled
          icon="share-outline"
          label={t("squads.invite.share")}
          onPress={() => void shareText(t("squads.invite.message", { name: squadName, code: formattedCode }))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1 } });
