import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import type { Workout } from "@/services/api/generated";
import { Banner } from "@/shared/components/Banner";
import { Button } from "@/shared/components/Button";
import { Card, RowGroup } from "@/shared/components/Card";
import { Footer } from "@/shared/components/Footer";
import { Screen } from "@/shared/components/Screen";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { Column } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { spacing } from "@/shared/theme/tokens";
import { formatDuration } from "@/utils/duration";
import { startRun } from "../helpers/timerRun";
import { createPreset, MODE_SETTING_NAMES, TIMER_MODES } from "../helpers/timerSettings";
import { getTotalSeconds, LEAD_IN_S } from "../helpers/timerStatus";
import { useTimerStore } from "../hooks/timerStore";
import { MuteButton } from "./MuteButton";
import { SettingStepper } from "./SettingStepper";

export function TimerSetup({
  workout,
  workoutText,
}: {
  workout: Workout;
  workoutText: string;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const store = useTimerStore();
  const otherRun = useStore(store, (state) => state.run);
  const [settings, setSettings] = useState(() => createPreset(workout, workoutText));
  return (
    <Screen navigation="close" title={workout.name} subtitle={t("timer.title")} actions={<MuteButton />}>
      <ScrollContent contentContainerStyle={styles.content}>
        {otherRun && (
          <Banner
            icon="timer-outline"
            color="warning"
            message={t("timer.otherRun", { name: otherRun.workoutName })}
            action={{
              label: t("timer.open"),
              onPress: () => router.replace(`/workout/${otherRun.workoutId}/timer`),
            }}
          />
        )}
        <SegmentedControl
          accessibilityLabel={t("timer.modeLabel")}
          options={TIMER_MODES.map((mode) => ({ value: mode, label: t(`timer.mode.${mode}`) }))}
          value={settings.mode}
          onChange={(mode) => setSettings({ ...settings, mode })}
        />
        <Column gap="sm">
          <RowGroup>
            {MODE_SETTING_NAMES[settings.mode].map((name) => (
              <SettingStepper
                key={name}
                name={name}
                value={settings[name]}
                onChange={(value) => setSettings({ ...settings, [name]: value })}
              />
            ))}
          </RowGroup>
          <Text variant="caption" color="onSurfaceVariant">
            {t(`timer.modeHint.${settings.mode}`, { total: formatDuration(getTotalSeconds(settings)) })}{" "}
            {t("timer.leadInHint", { seconds: LEAD_IN_S })}
          </Text>
        </Column>
        {workoutText !== "" && (
          <Card>
            <Text variant="lead">{workoutText}</Text>
          </Card>
        )}
      </ScrollContent>
      <Footer>
        <Button
          icon="play"
          label={t("timer.start")}
          onPress={() => store.setState({ run: startRun(workout, settings, Date.now()) })}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
