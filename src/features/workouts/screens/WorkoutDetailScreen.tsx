import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { Workout } from "@/services/api/generated";
import { useWorkoutResults } from "@/services/api/results";
import { Button } from "@/shared/components/Button";
import { Card } from "@/shared/components/Card";
import { EmptyState } from "@/shared/components/EmptyState";
import { Footer } from "@/shared/components/Footer";
import { ListRow } from "@/shared/components/ListRow";
import { Screen } from "@/shared/components/Screen";
import { SectionList } from "@/shared/components/SectionList";
import { Text } from "@/shared/components/Text";
import { formatDayLabel } from "@/shared/dayLabel";
import { useToday } from "@/shared/hooks/useToday";
import { SyncMark } from "@/shared/sync/SyncMark";
import { describeResult } from "@/shared/training/describeResult";
import { ScoreFigure } from "@/shared/training/ScoreFigure";
import { WorkoutLoader } from "@/shared/training/WorkoutLoader";

function WorkoutDetail({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const { sex } = useProfile();
  const { rows, query } = useWorkoutResults(workout.id);
  return (
    <Screen title={workout.name} subtitle={t(`training.scoring.${workout.scoring}`)}>
      <SectionList
        query={query}
        sections={[{ key: "results", header: { title: t("workouts.yourResults") }, items: rows }]}
        getItemKey={(result) => result.id}
        renderItem={(result) => (
          <ListRow
            title={formatDayLabel(result.performedOn, today)}
            subtitle={
              result.syncStatus ? <SyncMark status={result.syncStatus} /> : describeResult(result, sex)
            }
            trailing={<ScoreFigure score={result} workout={workout} isPr={result.isPr} />}
            onPress={() => router.push(`/result/${result.id}`)}
          />
        )}
        header={
          workout.description !== "" && (
            <Card>
              <Text>{workout.description}</Text>
            </Card>
          )
        }
        emptyState={
          <EmptyState
            icon="trophy-outline"
            title={t("workouts.noResultsTitle")}
            message={t("workouts.noResultsMessage")}
          />
        }
      />
      <Footer>
        <Button
          label={t("training.logResult")}
          onPress={() => router.push({ pathname: "/result/new", params: { workoutId: workout.id } })}
        />
      </Footer>
    </Screen>
  );
}

export function WorkoutDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WorkoutLoader workoutId={id} title={t("workouts.detailTitle")}>
      {(workout) => <WorkoutDetail workout={workout} />}
    </WorkoutLoader>
  );
}
