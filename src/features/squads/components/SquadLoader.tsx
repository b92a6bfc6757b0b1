import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Squad } from "@/services/api/generated";
import { useSquad } from "@/services/api/squads";
import { EmptyState } from "@/shared/components/EmptyState";
import { ErrorState } from "@/shared/components/ErrorState";
import { Screen } from "@/shared/components/Screen";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { RowsSkeleton } from "@/shared/components/Skeleton";
import { useRefetchOnFocus } from "../hooks/useRefetchOnFocus";

interface SquadLoaderProps {
  children: (squad: Squad, query: ReturnType<typeof useSquad>) => ReactElement;
}

/** Renders a screen that needs the route's squad, or the loading, error or no-access screen instead. */
export function SquadLoader({ children }: SquadLoaderProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSquad(id);
  useRefetchOnFocus(query.refetch);

  if (query.data) {
    return children(query.data, query);
  }

  function renderStatus(): ReactElement {
    if (query.data === null) {
      return (
        <EmptyState
          icon="people-outline"
          title={t("squads.noAccess.title")}
          message={t("squads.noAccess.message")}
          action={{ label: t("squads.noAccess.action"), onPress: () => router.dismissTo("/squads") }}
        />
      );
    }
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <RowsSkeleton />;
  }

  return (
    <Screen title={t("squads.detailTitle")}>
      <ScrollContent>{renderStatus()}</ScrollContent>
    </Screen>
  );
}
