import { buildWorkout } from "@test/builders";
import { getResultPrefill } from "./resultPrefill";
import {
  countRound,
  getElapsedSeconds,
  getProjectedRoundCount,
  getSplits,
  pauseRun,
  resumeRun,
  skipLeadIn,
  startRun,
  undoRound,
} from "./timerRun";
import { createPreset, type TimerSettings } from "./timerSettings";
import { getCue, getStatus } from "./timerStatus";

const START_MS = Date.UTC(2027, 0, 10, 7);
const FOR_TIME = createPreset(buildWorkout(), "");
const CAPPED: TimerSettings = { ...FOR_TIME, timeCapS: 720 };
const AMRAP: TimerSettings = { ...FOR_TIME, mode: "amrap", durationS: 1200 };
const EMOM: TimerSettings = { ...FOR_TIME, mode: "emom" };
const TABATA: TimerSettings = { ...FOR_TIME, mode: "intervals" };

/** The clock's time `elapsedS` after the lead-in of a run that was never paused. */
function getClockMs(elapsedS: number) {
  return START_MS + (10 + elapsedS) * 1000;
}

function buildRun(settings: TimerSettings, roundEndsS: number[] = []) {
  return roundEndsS.reduce(
    (run, endS) => countRound(run, getClockMs(endS)),
    startRun(buildWorkout(), settings, START_MS),
  );
}

describe("elapsed time", () => {
  test("starts with a lead-in of 10 seconds", () => {
    expect(getElapsedSeconds(buildRun(FOR_TIME), START_MS)).toBe(-10);
  });

  test("follows the clock across any gap", () => {
    expect(getElapsedSeconds(buildRun(FOR_TIME), getClockMs(3750.9))).toBe(3750);
  });

  test("is constant while paused", () => {
    expect(getElapsedSeconds(pauseRun(buildRun(FOR_TIME), getClockMs(30)), getClockMs(500))).toBe(30);
  });

  test("excludes a pause", () => {
    const run = resumeRun(pauseRun(buildRun(FOR_TIME), getClockMs(30.5)), getClockMs(100));

    expect(getElapsedSeconds(run, getClockMs(104.5))).toBe(35);
  });

  test("starts at zero when the lead-in is skipped", () => {
    expect(getElapsedSeconds(skipLeadIn(buildRun(FOR_TIME), START_MS + 2000), START_MS + 2000)).toBe(0);
  });

  test("stops at the cap", () => {
    expect(getElapsedSeconds(buildRun(CAPPED), getClockMs(5000))).toBe(720);
  });
});

test.each([
  ["lead-in", -3, AMRAP, { phase: "leadIn", displayS: 3 }],
  ["count-up", 180, CAPPED, { phase: "work", displayS: 180, progress: 0.25 }],
  ["count-up", 720, CAPPED, { phase: "finished", displayS: 720 }],
  ["AMRAP", 739, AMRAP, { phase: "work", displayS: 461 }],
  ["AMRAP", 1200, AMRAP, { phase: "finished", displayS: 0 }],
  ["EMOM", 59, EMOM, { phase: "work", displayS: 1, roundNumber: 1 }],
  ["EMOM", 60, EMOM, { phase: "work", displayS: 60, roundNumber: 2 }],
  ["EMOM", 600, EMOM, { phase: "finished", roundNumber: 10 }],
  ["Tabata", 20, TABATA, { phase: "rest", displayS: 10, roundNumber: 1 }],
  ["Tabata", 30, TABATA, { phase: "work", displayS: 20, roundNumber: 2 }],
  ["Tabata", 230, TABATA, { phase: "finished", roundNumber: 8 }],
])("shows the %s at %d s", (_name, elapsedS, settings, expectedStatus) => {
  expect(getStatus(settings, elapsedS)).toMatchObject(expectedStatus);
});

test.each([
  ["stays silent early in the lead-in", AMRAP, -5, -4, null],
  ["counts down the last three seconds", AMRAP, -4, -3, "countdown"],
  ["marks the start", AMRAP, -1, 0, "work"],
  ["marks the start after a skipped lead-in", AMRAP, -8, 0, "work"],
  ["marks each EMOM round", EMOM, 59, 60, "work"],
  ["marks a rest", TABATA, 19, 20, "rest"],
  ["marks the cap", CAPPED, 719, 720, "finished"],
  ["does not repeat within a second", AMRAP, -3, -3, null],
  ["stays silent about what passed while the phone was locked", EMOM, 10, 200, null],
])("the cue %s", (_title, settings, previousS, currentS, expectedCue) => {
  expect(getCue(getStatus(settings, previousS), getStatus(settings, currentS))).toBe(expectedCue);
});

describe("rounds", () => {
  test("have the time between taps as their splits", () => {
    expect(getSplits(buildRun(AMRAP, [62, 131, 205]))).toEqual([62, 69, 74]);
  });

  test("lose the last tap on undo", () => {
    expect(getSplits(undoRound(buildRun(AMRAP, [62, 63])))).toEqual([62]);
  });

  test("project an AMRAP's total from their average pace", () => {
    expect(getProjectedRoundCount(buildRun(AMRAP, [62, 131, 205]))).toBe(17);
  });

  test("project nothing from a tap in the first second", () => {
    expect(getProjectedRoundCount(buildRun(AMRAP, [0]))).toBeNull();
  });
});

test.each([
  ["the finish time", { timeCapS: 720 }, buildRun(CAPPED), 262, { timeS: "262" }],
  ["the cap once it is reached", { timeCapS: 720 }, buildRun(CAPPED), 900, { isCapped: "true" }],
  ["no time after a cap that only the timer had", {}, buildRun(CAPPED), 900, {}],
  [
    "counted rounds with their splits",
    { scoring: "rounds_reps" },
    buildRun(AMRAP, [62, 131]),
    1200,
    { rounds: "2", notes: "Splits: 1:02, 1:09" },
  ],
  ["the completed rounds of an EMOM", { scoring: "rounds_reps" }, buildRun(EMOM), 250, { rounds: "4" }],
  [
    "no splits that the notes cannot hold",
    { scoring: "reps" },
    buildRun(AMRAP, [...Array(200).keys()]),
    1200,
    {},
  ],
  ["no score for a lift", { scoring: "load" }, buildRun(FOR_TIME), 300, {}],
] as const)("Result Entry gets %s", (_title, fields, run, elapsedS, expectedPrefill) => {
  expect(getResultPrefill(buildWorkout(fields), run, getClockMs(elapsedS))).toEqual(expectedPrefill);
});
