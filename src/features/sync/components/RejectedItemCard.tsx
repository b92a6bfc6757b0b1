import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useProfile } from "@/services/api/account";
import type { Result } from "@/services/api/generated";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { createRowIdentity } from "@/services/sync/newRow";
import { isItemOf, type QueueItem, type Rejection } from "@/services/sync/queueItem";
import { useQueue } from "@/services/sync/useQueue";
import { Button } from "@/shared/components/Button";
import { Card } from "@/shared/components/Card";
import { IconTile } from "@/shared/components/IconTile";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { createWorkoutRow } from "@/shared/training/newWorkout";
import { describeItem, describeRejection } from "../helpers/describeItem";

export function RejectedItemCard({
  item,
  rejection,
}: {
  item: QueueItem;
  rejection: Rejection;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const queue = useQueue();
  const profile = useProfile();
  const { requestConfirmation } = useDeviceServices();
  const { icon, title, subtitle, editHref } = describeItem(item, profile.units);
  const orphanedResult = isItemOf("result", item) && rejection.code === "not_found" ? item.row : undefined;
  const reason = orphanedResult ? t("sync.resultOrphaned") : describeRejection(rejection);
  const isDelete = item.action === "delete";

  async function saveToPrivateCopy(result: Result): Promise<void> {
    const workout = createWorkoutRow(profile.id, { ...result.workout, visibility: "private" });
    await queue.createRow("workout", workout);
    await queue.createRow("result", { ...result, ...createRowIdentity(), workoutId: workout.id, workout });
    await queue.discardRow(result.id);
  }

  async function discardItem(): Promise<void> {
    const confirmation = {
      title: t("sync.discardTitle"),
      message: t("sync.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    };
    if (isDelete || (await requestConfirmation(confirmation))) {
      await queue.discardRow(item.row.id);
    }
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} />
        <Column isFlexible>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </Column>
      </Row>
      <Text variant="captionStrong" color="danger">
        {isDelete ? t("sync.deleteRejected", { reason }) : reason}
      </Text>
      <Column gap="sm">
        {orphanedResult ? (
          <Button
            label={t("sync.saveToPrivateCopy")}
            onPress={() => void saveToPrivateCopy(orphanedResult)}
          />
        ) : (
          !isDelete && <Button label={t("common.edit")} onPress={() => router.push(editHref)} />
        )}
        <Row gap="sm">
          <Button
            variant="secondary"
            label={t("common.retry")}
            onPress={() => void queue.retryRow(item.row.id)}
            style={styles.button}
          />
          <Button
            variant={isDelete ? "primary" : "destructive"}
            label={t(isDelete ? "sync.keep" : "common.discard")}
            onPress={() => void discardItem()}
            style={styles.button}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
