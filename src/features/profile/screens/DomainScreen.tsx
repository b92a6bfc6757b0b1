import { Redirect, useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFitness } from "@/services/api/fitness";
import type { DomainResult, Workout } from "@/services/api/generated";
import { zDomain } from "@/services/api/generated/zod.gen";
import { ListRow } from "@/shared/components/ListRow";
import { Screen } from "@/shared/components/Screen";
import { SectionList } from "@/shared/components/SectionList";
import { WorkoutIcon } from "@/shared/training/WorkoutIcon";
import { formatDate } from "@/utils/dates";
import { DatedResultRow } from "../components/DatedResultRow";
import { DomainScoreCard } from "../components/DomainScoreCard";
import { getDomainGroupName } from "../helpers/domainGroups";

export function DomainScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useFitness();
  const domain = zDomain.safeParse(useLocalSearchParams().domain).data;
  if (!domain) {
    return <Redirect href="/profile" />;
  }
  const fitness = query.data;
  const domainFitness = fitness?.domains.find((candidate) => candidate.domain === domain);

  function renderItem(item: DomainResult | Workout): ReactElement {
    return "result" in item ? (
      <DatedResultRow
        result={item.result}
        dateText={t("profile.domain.expiry", { date: formatDate(item.expiresOn, "monthDayYear") })}
      />
    ) : (
      <ListRow
        title={item.name}
        subtitle={item.movements.join(" · ") || t(`training.scoring.${item.scoring}`)}
        leading={<WorkoutIcon scoring={item.scoring} />}
        onPress={() => router.push(`/workout/${item.id}`)}
      />
    );
  }

  return (
    <Screen title={t(`training.domain.${domain}`)}>
      <SectionList<DomainResult | Workout>
        query={query}
        header={
          domainFitness &&
          fitness && (
            <DomainScoreCard
              domainFitness={domainFitness}
              groupName={getDomainGroupName(fitness, domainFitness)}
            />
          )
        }
        sections={[
          {
            key: "results",
            header: { title: t("profile.domain.results") },
            items: domainFitness?.results ?? [],
          },
          {
            key: "suggestions",
            header: { title: t("profile.domain.suggestions") },
            items: domainFitness?.suggestedWorkouts ?? [],
          },
        ]}
        getItemKey={(item) => ("result" in item ? item.result.id : item.id)}
        renderItem={renderItem}
        emptyState={null}
      />
    </Screen>
  );
}
