import { useQueryClient } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useBenchmarkRecords, useFitness } from "@/services/api/fitness";
import { useMeasures } from "@/services/api/measures";
import { invalidateRoots } from "@/services/api/queryClient";
import { IconButton } from "@/shared/components/IconButton";
import { LoadErrorBanner } from "@/shared/components/LoadErrorBanner";
import { PullToRefresh } from "@/shared/components/PullToRefresh";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { TabScreen } from "@/shared/components/TabScreen";
import { spacing } from "@/shared/theme/tokens";
import { BodySection } from "../components/BodySection";
import { FitnessCard } from "../components/FitnessCard";
import { RecordsSection } from "../components/RecordsSection";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const queryClient = useQueryClient();
  const failedQuery = [useFitness(), useBenchmarkRecords(), useMeasures().query].find(
    (query) => query.isLoadingError,
  );

  function refetchSections(): Promise<void> {
    return invalidateRoots(queryClient, ["account", "fitness", "measure"]);
  }

  return (
    <TabScreen
      title={t("common.tabs.profile")}
      actions={
        <IconButton
          icon="settings-outline"
          label={t("settings.title")}
          onPress={() => router.push("/settings")}
        />
      }
    >
      <ScrollContent refreshControl={<PullToRefresh onRefresh={refetchSections} />}>
        {failedQuery && (
          <View style={styles.banner}>
            <LoadErrorBanner error={failedQuery.error} onRetry={refetchSections} />
          </View>
        )}
        <FitnessCard />
        <RecordsSection />
        <BodySection />
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
