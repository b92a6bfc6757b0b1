import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import type { Workout } from "@/services/api/generated";
import { Button } from "@/shared/components/Button";
import { Footer } from "@/shared/components/Footer";
import { Screen } from "@/shared/components/Screen";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { spacing } from "@/shared/theme/tokens";
import { pauseRun, resumeRun, skipLeadIn, type TimerRun } from "../helpers/timerRun";
import { hasIntervals } from "../helpers/timerStatus";
import { describeSettings } from "../helpers/timerText";
import { useTimerStore } from "../hooks/timerStore";
import { useTimerCues } from "../hooks/useTimerCues";
import { useTimerExit } from "../hooks/useTimerExit";
import { useTimerStatus } from "../hooks/useTimerStatus";
import { IntervalProgress } from "./IntervalProgress";
import { MuteButton } from "./MuteButton";
import { RoundCounter } from "./RoundCounter";
import { TimerClock } from "./TimerClock";

interface RunningTimerProps {
  workout: Workout;
  workoutText: string;
  run: TimerRun;
}

export function RunningTimer({ workout, workoutText, run }: RunningTimerProps): ReactElement {
  const { t } = useTranslation();
  const store = useTimerStore();
  const isMuted = useStore(store, (state) => state.isMuted);
  const status = useTimerStatus(run);
  const finishRun = useTimerExit(workout, run);
  const isPaused = run.resumedAtMs === null;
  useTimerCues(status, isMuted);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function setRun(nextRun: TimerRun): void {
    store.setState({ run: nextRun });
  }

  return (
    <Screen
      navigation="close"
      title={workout.name}
      subtitle={describeSettings(run.settings)}
      actions={<MuteButton />}
    >
      <Column isFlexible gap="md" style={styles.content}>
        <TimerClock run={run} status={status} />
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={styles.workoutText}
        >
          <Text variant="lead" isCentered>
            {workoutText}
          </Text>
        </ScrollView>
        {hasIntervals(run.settings) ? (
          <IntervalProgress settings={run.settings} status={status} />
        ) : (
          <RoundCounter run={run} status={status} onChange={setRun} />
        )}
      </Column>
      <Footer>
        <Row gap="md" align="stretch">
          {status.phase !== "finished" && (
            <Button
              variant="secondary"
              icon={isPaused ? "play" : "pause"}
              label={t(isPaused ? "timer.resume" : "timer.pause")}
              onPress={() => setRun(isPaused ? resumeRun(run, Date.now()) : pauseRun(run, Date.now()))}
              style={styles.button}
            />
          )}
          {status.phase === "leadIn" ? (
            <Button
              key="skip"
              label={t("timer.startNow")}
              onPress={() => setRun(skipLeadIn(run, Date.now()))}
              style={styles.button}
            />
          ) : (
            <Button
              key="finish"
              label={t(status.phase === "finished" ? "training.logResult" : "timer.finish")}
              onPress={finishRun}
              style={styles.button}
            />
          )}
        </Row>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  workoutText: { flexGrow: 1, justifyContent: "center" },
  button: { flex: 1 },
});
