import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMovements } from "@/services/api/catalogue";
import type { Workout } from "@/services/api/generated";
import { useWorkoutHistory } from "@/services/api/results";
import type { SyncedRow } from "@/services/sync/rows";
import { Button } from "@/shared/components/Button";
import { RowGroup } from "@/shared/components/Card";
import { EmptyState } from "@/shared/components/EmptyState";
import { Footer } from "@/shared/components/Footer";
import { Screen } from "@/shared/components/Screen";
import { SectionList } from "@/shared/components/SectionList";
import { Column } from "@/shared/components/Stack";
import { SyncMark } from "@/shared/sync/SyncMark";
import { spacing } from "@/shared/theme/tokens";
import { findBestAttempt, isRecordKnown } from "@/shared/training/personalRecord";
import { formatNumber } from "@/utils/numbers";
import { isBarbellLift } from "../helpers/plates";
import { HistoryRow } from "./HistoryRow";
import { LeaderboardLink } from "./LeaderboardLink";
import { PercentageTable } from "./PercentageTable";
import { PrescriptionCard } from "./PrescriptionCard";
import { RecordSummary } from "./RecordSummary";
import { WorkoutMenu } from "./WorkoutMenu";

interface WorkoutDetailProps {
  workout: SyncedRow<Workout>;
  onRefresh: () => Promise<unknown>;
}

export function WorkoutDetail({ workout, onRefresh }: WorkoutDetailProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const movements = useMovements().data ?? [];
  const history = useWorkoutHistory(workout.id);
  const { rows, query, knownResults, isComplete } = history;
  const record = isRecordKnown(knownResults, isComplete) ? findBestAttempt(knownResults, workout) : undefined;
  const resultCount = isComplete ? rows.length : undefined;
  const subtitleParts = [
    workout.isBenchmark && t("workouts.benchmark"),
    workout.visibility === "private" && t("workouts.private"),
    t(`training.scoring.${workout.scoring}`),
  ];

  const header = (
    <Column gap="md">
      {workout.syncStatus && <SyncMark status={workout.syncStatus} />}
      <PrescriptionCard workout={workout} />
      <RowGroup>
        {record && <RecordSummary workout={workout} record={record} history={history} />}
        <LeaderboardLink workout={workout} />
      </RowGroup>
      {record?.loadKg && isBarbellLift(workout, movements) ? (
        <PercentageTable recordKg={record.loadKg} />
      ) : null}
    </Column>
  );

  return (
    <Screen
      title={workout.name}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      actions={<WorkoutMenu workout={workout} resultCount={resultCount} />}
    >
      <SectionList
        // The Log can hold the whole history, in which case a failed request has withheld nothing.
        query={isComplete ? { data: rows, error: null, isFetching: false, refetch: query.refetch } : query}
        onRefresh={onRefresh}
        header={header}
        sections={[
          {
            key: "results",
            header: {
              title: t("workouts.yourResults"),
              detail: resultCount ? formatNumber(resultCount) : undefined,
            },
            items: rows,
          },
        ]}
        getItemKey={(result) => result.id}
        renderItem={(result) => (
          <HistoryRow result={result} workout={workout} isPr={result.isPr && result.id === record?.id} />
        )}
        emptyState={
          <EmptyState
            icon="trophy-outline"
            title={t("workouts.noResultsTitle")}
            message={t("workouts.noResultsMessage")}
          />
        }
        bottomPadding={spacing.lg}
      />
      <Footer style={styles.footer}>
        <Button
          variant="secondary"
          icon="timer-outline"
          label={t("workouts.timer")}
          onPress={() => router.push(`/workout/${workout.id}/timer`)}
          style={styles.timerButton}
        />
        <Button
          label={t("training.logResult")}
          onPress={() => router.push({ pathname: "/result/new", params: { workoutId: workout.id } })}
          style={styles.logButton}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap" },
  timerButton: { flexGrow: 1 },
  logButton: { flexGrow: 4 },
});
