import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FoodSource } from "@/services/api/generated";
import { EmptyState } from "@/shared/components/EmptyState";

interface FoodListEmptyStateProps {
  searchText: string;
  source: FoodSource | undefined;
  onScan: () => void;
  onCreate: () => void;
}

/** Offers the scanner before the first search, and a new food when a search has no match. */
export function FoodListEmptyState({
  searchText,
  source,
  onScan,
  onCreate,
}: FoodListEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  if (searchText === "") {
    return (
      <EmptyState
        icon="restaurant-outline"
        title={t("foods.startTitle")}
        message={t("foods.startMessage")}
        action={{ label: t("foods.startAction"), icon: "barcode-outline", onPress: onScan }}
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t("foods.noMatchTitle")}
      message={
        source
          ? t("foods.noMatchInSource", { query: searchText, source: t(`foods.sources.${source}`) })
          : t("foods.noMatchMessage", { query: searchText })
      }
      action={{ label: t("foods.createFood"), icon: "add", onPress: onCreate }}
    />
  );
}
