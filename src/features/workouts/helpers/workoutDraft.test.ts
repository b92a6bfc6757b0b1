import { buildWorkout, SAMPLE_MOVEMENTS } from "@test/builders";
import { createBlankDraft, createSavedDraft, resolveDraft, type WorkoutDraft } from "./workoutDraft";
import { createWorkoutSchema } from "./workoutFormSchema";

function parseDraft(overrides: Partial<WorkoutDraft>) {
  const { values } = resolveDraft({ ...createBlankDraft("Test"), ...overrides }, SAMPLE_MOVEMENTS);
  return createWorkoutSchema().safeParse(values);
}

test("keeps every field that the user set, whatever the description says", () => {
  const choices: Partial<WorkoutDraft> = {
    scoring: "reps",
    movements: [],
    repUnit: "meters",
    domains: ["power"],
  };

  const { data } = parseDraft({ ...choices, durationS: "", description: "AMRAP 12\n5 pull-ups" });

  expect(data).toMatchObject({ ...choices, durationS: null });
});

test("saves no value of a field that the scoring hides", () => {
  const { data } = parseDraft({ scoring: "load", timeCapS: "soon", repUnit: "calories" });

  expect(data).toMatchObject({ timeCapS: null, durationS: null, repUnit: "reps" });
});

test("saves the time cap as the duration", () => {
  expect(parseDraft({ timeCapS: "12", durationS: "8" }).data).toMatchObject({
    timeCapS: 720,
    durationS: 720,
  });
});

test.each([
  ["7.5", 450],
  ["7,5", 450],
  [" 7:30 ", 450],
  ["90", 5400],
  ["0", undefined],
  ["7:75", undefined],
  ["1441", undefined],
])("reads the time cap %j as %s", (timeCapS, expectedSeconds) => {
  expect(parseDraft({ timeCapS }).data?.timeCapS).toBe(expectedSeconds);
});

test("rejects more movements than the server accepts", () => {
  const movements = Array.from({ length: 31 }, (_value, index) => `Movement ${index}`);

  expect(parseDraft({ movements }).error?.issues).toMatchObject([{ path: ["movements"] }]);
});

test("saves an untouched workout unchanged, although its description says more", () => {
  const workout = buildWorkout({ description: "For time, cap 12\n50 thrusters", durationS: 450 });

  const { data } = parseDraft(createSavedDraft(workout, SAMPLE_MOVEMENTS));

  expect(data).toMatchObject({ timeCapS: null, durationS: 450, movements: [], domains: [] });
});

test.each([[[]], [["Thruster"]]])(
  "keeps the saved movements %j and domains when the catalogue loads after the editor opened",
  (movements) => {
    const workout = buildWorkout({ description: "50 thrusters", movements });

    const { data } = parseDraft(createSavedDraft(workout, []));

    expect(data).toMatchObject({ movements, domains: [] });
  },
);

test("updates a saved length that came from the description when the description changes", () => {
  const workout = buildWorkout({ scoring: "rounds_reps", description: "AMRAP 20", durationS: 1200 });

  const { data } = parseDraft({ ...createSavedDraft(workout, SAMPLE_MOVEMENTS), description: "AMRAP 12" });

  expect(data?.durationS).toBe(720);
});
