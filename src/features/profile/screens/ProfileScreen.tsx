import { useQueryClient } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { invalidateRoots } from "@/services/api/queryClient";
import { IconButton } from "@/shared/components/IconButton";
import { PullToRefresh } from "@/shared/components/PullToRefresh";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { TabScreen } from "@/shared/components/TabScreen";
import { BodySection } from "../components/BodySection";
import { FitnessCard } from "../components/FitnessCard";
import { RecordsSection } from "../components/RecordsSection";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const queryClient = useQueryClient();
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
      <ScrollContent
        refreshControl={
          <PullToRefresh onRefresh={() => invalidateRoots(queryClient, ["account", "fitness", "measure"])} />
        }
      >
        <FitnessCard />
        <RecordsSection />
        <BodySection />
      </ScrollContent>
    </TabScreen>
  );
}
