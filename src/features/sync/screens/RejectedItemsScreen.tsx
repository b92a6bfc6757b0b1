import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getRejectedItems } from "@/services/sync/queueItem";
import { useQueueState } from "@/services/sync/useQueue";
import { EmptyState } from "@/shared/components/EmptyState";
import { Screen } from "@/shared/components/Screen";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { spacing } from "@/shared/theme/tokens";
import { RejectedItemCard } from "../components/RejectedItemCard";

export function RejectedItemsScreen(): ReactElement {
  const { t } = useTranslation();
  const rejectedItems = getRejectedItems(useQueueState((state) => state.items));
  return (
    <Screen title={t("sync.title")}>
      <ScrollContent contentContainerStyle={{ gap: spacing.md }}>
        {rejectedItems.map((item) => (
          <RejectedItemCard key={item.sequence} item={item} rejection={item.rejection} />
        ))}
        {rejectedItems.length === 0 && (
          <EmptyState
            icon="checkmark-done-outline"
            title={t("sync.emptyTitle")}
            message={t("sync.emptyMessage")}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
