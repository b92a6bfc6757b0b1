import { buildWorkout } from "@test/builders";
import { createPreset, stepSetting } from "./timerSettings";

test.each([
  [{ scoring: "time" }, "21-15-9", { mode: "forTime", timeCapS: 0 }],
  [{ scoring: "time", timeCapS: 720 }, "100 thrusters, EMOM 5 burpees", { mode: "forTime", timeCapS: 720 }],
  [{ scoring: "rounds_reps", durationS: 1200 }, "", { mode: "amrap", durationS: 1200 }],
  [
    { scoring: "rounds_reps", durationS: 1800 },
    "EMOM 30",
    { mode: "emom", emomIntervalS: 60, emomRoundCount: 30 },
  ],
  [{ scoring: "load" }, "Every 2:30 x 5", { mode: "emom", emomIntervalS: 150, emomRoundCount: 5 }],
  [{ scoring: "reps" }, "Tabata squats", { mode: "intervals", workS: 20, restS: 10, intervalRoundCount: 8 }],
  [{ scoring: "reps", durationS: 960 }, "Tabata × 4", { mode: "intervals", intervalRoundCount: 32 }],
  [
    { scoring: "reps" },
    "6 rounds\n:40 on / :20 off",
    { mode: "intervals", workS: 40, restS: 20, intervalRoundCount: 6 },
  ],
  [{ scoring: "reps", durationS: 600 }, "Bike for calories", { mode: "amrap", durationS: 600 }],
  [{ scoring: "reps", durationS: 120 }, "Max set\nPull-ups", { mode: "forTime" }],
  [{ scoring: "pass_fail" }, "Every 0 min", { mode: "forTime" }],
] as const)("presets %j with %j as %j", (fields, workoutText, expectedSettings) => {
  expect(createPreset(buildWorkout(fields), workoutText)).toMatchObject(expectedSettings);
});

test.each([
  ["durationS", 720, 1, 780],
  ["durationS", 450, 1, 480],
  ["durationS", 450, -1, 420],
  ["durationS", 60, -1, 60],
  ["timeCapS", 0, 1, 600],
  ["timeCapS", 60, -1, 0],
  ["emomRoundCount", 120, 1, 120],
] as const)("steps %s from %d by %d to %d", (name, value, direction, expectedValue) => {
  expect(stepSetting(name, value, direction)).toBe(expectedValue);
});
