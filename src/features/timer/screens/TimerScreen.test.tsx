import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { setAudioModeAsync } from "expo-audio";
import { chooseOption, pressButton } from "@test/actions";
import { buildWorkout, SAMPLE_USER_ID } from "@test/builders";
import { mockApi } from "@test/mockApi";
import { renderApp, startApp } from "@test/renderApp";
import type { Workout } from "@/services/api/generated";
import { endSession } from "@/services/session/sessionStore";

const AMRAP = {
  name: "Short AMRAP",
  scoring: "rounds_reps",
  durationS: 720,
  description: "5 pull-ups",
} as const;
const { player } = jest.requireMock("expo-audio");
let nowMs: number;

beforeEach(() => {
  nowMs = new Date().getTime();
  jest.spyOn(Date, "now").mockImplementation(() => nowMs);
  player.play.mockClear();
});

afterEach(() => jest.mocked(Date.now).mockRestore());

async function openTimer(fields: Partial<Workout>, requestConfirmation = jest.fn(async () => true)) {
  const workout = mockApi.store.workouts.create(SAMPLE_USER_ID, buildWorkout(fields));
  await renderApp({ url: `/workout/${workout.id}/timer`, deviceServices: { requestConfirmation } });
}

async function startTimer() {
  await pressButton("Start");
  await pressButton("Start now");
  await screen.findByRole("button", { name: "Finish" });
}

async function advanceClock(seconds: number, expectedClockText: string) {
  nowMs += seconds * 1000;
  await screen.findByRole("timer", { name: expectedClockText });
}

test("starts with the settings that the user adjusted", async () => {
  await openTimer(AMRAP);

  await chooseOption("EMOM");
  await pressButton("Rounds: increase");
  await screen.findByText("11");
  await pressButton("Start");

  expect(await screen.findByText("Every 1:00 × 11")).toBeVisible();
});

test("shows the split and the pace of a counted round", async () => {
  await openTimer(AMRAP);
  await startTimer();
  await advanceClock(69, "10:51");

  await pressButton(/^Count a round/);

  expect(await screen.findByText("Last round 1:09 · on pace for 10")).toBeVisible();
});

test("removes the last round on Undo", async () => {
  await openTimer(AMRAP);
  await startTimer();
  await pressButton(/^Count a round/);

  await pressButton("Undo last round");

  expect(await screen.findByRole("button", { name: "Count a round, 0 so far" })).toBeVisible();
});

test("plays the start over music and in silent mode", async () => {
  await openTimer(AMRAP);

  await startTimer();

  await waitFor(() => expect(player.play).toHaveBeenCalledTimes(1));
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
  });
});

test("plays nothing while muted", async () => {
  await openTimer(AMRAP);
  await pressButton("Turn sound off");

  await startTimer();
  await advanceClock(5, "11:55");

  expect(player.play).not.toHaveBeenCalled();
});

test("keeps running when the user declines to leave", async () => {
  const requestConfirmation = jest.fn(async () => false);
  await openTimer(AMRAP, requestConfirmation);
  await startTimer();

  await pressButton("Close");

  await waitFor(() => expect(requestConfirmation).toHaveBeenCalled());
  await advanceClock(60, "11:00");
});

test("discards the run when the user confirms leaving", async () => {
  await openTimer(AMRAP);
  await startTimer();

  await pressButton("Close");

  await screen.findByText("No results yet. Log your first workout.");
  expect(screen.queryByRole("button", { name: /^Open the timer/ })).toBeNull();
});

test("leads back to a run at the right time after a restart", async () => {
  await openTimer(AMRAP);
  await startTimer();
  screen.unmount();
  nowMs += 300_000;

  startApp();
  await pressButton("Open the timer for Short AMRAP");

  expect(await screen.findByRole("timer", { name: "7:00" })).toBeVisible();
});

test("saves the finish time through Result Entry", async () => {
  await openTimer({ scoring: "time" });
  await startTimer();
  await advanceClock(262, "4:22");

  await pressButton("Finish");
  await pressButton("Save");

  await waitFor(() => expect(mockApi.store.results.listAll()).toMatchObject([{ timeS: 262 }]));
});

test("ends the run when its result is saved", async () => {
  await openTimer({ scoring: "time" });
  await startTimer();
  await advanceClock(262, "4:22");

  await pressButton("Finish");
  await pressButton("Save");

  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`timer/${SAMPLE_USER_ID}`)).toContain('"run":null'),
  );
});

test("erases the run with the account", async () => {
  await openTimer(AMRAP);
  await startTimer();

  await endSession("accountDeleted");

  await waitFor(async () => expect(await AsyncStorage.getItem(`timer/${SAMPLE_USER_ID}`)).toBeNull());
});
