import type { Workout } from "@/services/api/generated";
import { findIntervals, normalizeWorkoutText } from "@/shared/training/workoutText";

export const TIMER_MODES = ["forTime", "amrap", "emom", "intervals"] as const;

export type TimerMode = (typeof TIMER_MODES)[number];

/** Holds the values of every mode, so that switching modes loses no adjustment. */
export interface TimerSettings {
  mode: TimerMode;
  /** 0 for no cap. */
  timeCapS: number;
  durationS: number;
  emomIntervalS: number;
  emomRoundCount: number;
  workS: number;
  restS: number;
  intervalRoundCount: number;
}

export type SettingName = Exclude<keyof TimerSettings, "mode">;

export const MODE_SETTING_NAMES: Record<TimerMode, SettingName[]> = {
  forTime: ["timeCapS"],
  amrap: ["durationS"],
  emom: ["emomIntervalS", "emomRoundCount"],
  intervals: ["workS", "restS", "intervalRoundCount"],
};

const SETTING_RANGES: Record<SettingName, { step: number; min: number; max: number }> = {
  timeCapS: { step: 60, min: 0, max: 10_800 },
  durationS: { step: 60, min: 60, max: 10_800 },
  emomIntervalS: { step: 30, min: 30, max: 1800 },
  emomRoundCount: { step: 1, min: 1, max: 120 },
  workS: { step: 5, min: 5, max: 1800 },
  restS: { step: 5, min: 5, max: 1800 },
  intervalRoundCount: { step: 1, min: 1, max: 120 },
};

const FIRST_TIME_CAP_S = 600;

const DEFAULT_SETTINGS: TimerSettings = {
  mode: "forTime",
  timeCapS: 0,
  durationS: 720,
  emomIntervalS: 60,
  emomRoundCount: 10,
  workS: 20,
  restS: 10,
  intervalRoundCount: 8,
};

/** The next multiple of the setting's step in `direction`, or `value` itself at the end of its range. */
export function stepSetting(name: SettingName, value: number, direction: 1 | -1): number {
  const { step, min, max } = SETTING_RANGES[name];
  if (direction === -1) {
    return value <= min ? value : (Math.ceil(value / step) - 1) * step;
  }
  if (name === "timeCapS" && value === 0) {
    return FIRST_TIME_CAP_S;
  }
  return value >= max ? value : (Math.floor(value / step) + 1) * step;
}

/** The timer that fits a workout. `workoutText` is its description or prescription. */
export function createPreset({ scoring, timeCapS, durationS }: Workout, workoutText: string): TimerSettings {
  const settings = {
    ...DEFAULT_SETTINGS,
    timeCapS: timeCapS ?? 0,
    durationS: durationS ?? DEFAULT_SETTINGS.durationS,
  };
  const normalizedText = normalizeWorkoutText(workoutText);
  // The duration of a max set is only an estimate.
  if (scoring === "time" || normalizedText.startsWith("max set")) {
    return settings;
  }
  const intervals = findIntervals(normalizedText);
  if (!intervals || intervals.workS === 0) {
    const isCountdown = scoring === "rounds_reps" || (scoring === "reps" && durationS !== null);
    return { ...settings, mode: isCountdown ? "amrap" : "forTime" };
  }
  const { workS, restS } = intervals;
  const roundCount = durationS === null ? intervals.roundCount : Math.ceil(durationS / (workS + restS));
  return restS === 0
    ? {
        ...settings,
        mode: "emom",
        emomIntervalS: workS,
        emomRoundCount: roundCount || settings.emomRoundCount,
      }
    : {
        ...settings,
        mode: "intervals",
        workS,
        restS,
        intervalRoundCount: roundCount || settings.intervalRoundCount,
      };
}
