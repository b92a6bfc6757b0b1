import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useProfile } from "@/services/api/account";
import { formatPrescription } from "@/shared/training/formatPrescription";
import { WorkoutLoader } from "@/shared/training/WorkoutLoader";
import { RunningTimer } from "../components/RunningTimer";
import { TimerSetup } from "../components/TimerSetup";
import { useTimerStore } from "../hooks/timerStore";

export function TimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { units, sex } = useProfile();
  const run = useStore(useTimerStore(), (state) => state.run);
  return (
    <WorkoutLoader workoutId={id} title={t("timer.title")}>
      {(workout) => {
        const workoutText = workout.prescription
          ? formatPrescription(workout.prescription, units, [sex])
          : workout.description || workout.movements.join("\n");
        return run?.workoutId === workout.id ? (
          <RunningTimer workout={workout} workoutText={workoutText} run={run} />
        ) : (
          <TimerSetup workout={workout} workoutText={workoutText} />
        );
      }}
    </WorkoutLoader>
  );
}
