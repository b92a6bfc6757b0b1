import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { Icon } from "@/shared/components/Icon";
import { IconButton } from "@/shared/components/IconButton";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { Touchable } from "@/shared/components/Touchable";
import { size, spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import type { TimerRun } from "../helpers/timerRun";
import { describePhase, formatClock, getDiscardConfirmation } from "../helpers/timerText";
import { useTimerStore } from "../hooks/timerStore";
import { useTimerStatus } from "../hooks/useTimerStatus";

function RunBar({ run }: { run: TimerRun }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const store = useTimerStore();
  const { requestConfirmation } = useDeviceServices();
  const status = useTimerStatus(run);

  async function discardRun(): Promise<void> {
    if (await requestConfirmation(getDiscardConfirmation())) {
      store.setState({ run: null });
    }
  }

  return (
    <Row style={styles.bar}>
      <Touchable
        aria-label={t("timer.openFor", { name: run.workoutName })}
        onPress={() => router.push(`/workout/${run.workoutId}/timer`)}
        style={styles.link}
      >
        <Icon name="timer-outline" size={24} color="accent" />
        <Column isFlexible>
          <Text variant="rowTitle" numberOfLines={1}>
            {run.workoutName}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {describePhase(run, status)}
          </Text>
        </Column>
        <Text variant="scoreMedium">{formatClock(status)}</Text>
      </Touchable>
      <IconButton
        icon="close"
        color="onSurfaceVariant"
        label={t("timer.discard")}
        onPress={() => void discardRun()}
      />
    </Row>
  );
}

/** Leads back to a run that outlived its screen, after a restart or when its result was not saved. */
export function TimerBar(): ReactNode {
  const run = useStore(useTimerStore(), (state) => state.run);
  return run && <RunBar run={run} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: { gap: spacing.xs, paddingRight: spacing.sm, backgroundColor: colors.accentContainer },
  link: {
    flex: 1,
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
