import { t } from "i18next";
import type { Confirmation } from "@/services/device/DeviceServices";
import { formatDuration } from "@/utils/duration";
import type { TimerRun } from "./timerRun";
import type { TimerSettings } from "./timerSettings";
import { getSchedule, getTotalSeconds, type TimerStatus } from "./timerStatus";

/** Such as `AMRAP 20:00`. */
export function describeSettings(settings: TimerSettings): string {
  if (settings.mode === "forTime" && settings.timeCapS === 0) {
    return t("timer.mode.forTime");
  }
  const { workS, restS, roundCount } = getSchedule(settings);
  return t(`timer.summary.${settings.mode}`, {
    work: formatDuration(workS),
    rest: formatDuration(restS),
    total: formatDuration(getTotalSeconds(settings)),
    roundCount,
  });
}

/** The label above the clock. */
export function describePhase({ settings, resumedAtMs }: TimerRun, { phase }: TimerStatus): string {
  if (phase === "finished") {
    return t(settings.mode === "forTime" ? "timer.phase.capped" : "timer.phase.finished");
  }
  if (resumedAtMs === null) {
    return t("timer.phase.paused");
  }
  return phase === "work" ? t(`timer.workPhase.${settings.mode}`) : t(`timer.phase.${phase}`);
}

export function formatClock({ phase, displayS }: TimerStatus): string {
  return phase === "leadIn" ? String(displayS) : formatDuration(displayS);
}

export function getDiscardConfirmation(): Confirmation {
  return {
    title: t("timer.discardTitle"),
    message: t("timer.discardMessage"),
    confirmLabel: t("common.discard"),
    cancelLabel: t("timer.keepTimer"),
    isDestructive: true,
  };
}
