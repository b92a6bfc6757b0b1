import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/shared/components/EmptyState";
import { clearFilters, hasFilters, type Selection } from "../helpers/selection";

interface NoRankingsStateProps {
  selection: Selection;
  onChange: (selection: Selection) => void;
}

export function NoRankingsState({ selection, onChange }: NoRankingsStateProps): ReactElement {
  const { t } = useTranslation();
  return hasFilters(selection) ? (
    <EmptyState
      icon="podium-outline"
      title={t("leaderboard.noMatch.title")}
      message={t("leaderboard.noMatch.message")}
      action={{ label: t("leaderboard.noMatch.action"), onPress: () => onChange(clearFilters(selection)) }}
    />
  ) : (
    <EmptyState
      icon="podium-outline"
      title={t("leaderboard.empty.title")}
      message={t(`leaderboard.empty.${selection.scope}`)}
    />
  );
}

export function NoSquadState(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon="people-outline"
      title={t("leaderboard.noSquad.title")}
      message={t("leaderboard.noSquad.message")}
      action={{ label: t("leaderboard.noSquad.action"), onPress: () => router.dismissTo("/squads") }}
    />
  );
}
