import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "@/services/api/connectivity";
import { countRows, getRejectedItems } from "@/services/sync/queueItem";
import { useQueueState } from "@/services/sync/useQueue";
import { Banner } from "../components/Banner";
import { spacing } from "../theme/tokens";

export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const pendingCount = useQueueState(({ items }) => countRows(items));
  const rejectedCount = useQueueState(({ items }) => getRejectedItems(items).length);

  if (isOnline && rejectedCount === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      {rejectedCount > 0 ? (
        <Banner
          message={t("sync.rejectedBanner", { count: rejectedCount })}
          action={{ label: t("sync.review"), onPress: () => router.push("/rejected") }}
        />
      ) : (
        <Banner
          icon="cloud-offline-outline"
          color="onSurfaceVariant"
          message={
            pendingCount > 0 ? t("sync.offlineWithPending", { count: pendingCount }) : t("sync.offline")
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
