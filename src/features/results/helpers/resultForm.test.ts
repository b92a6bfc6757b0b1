import { buildResult, buildWorkout } from "@test/builders";
import type { Result, Units, Workout } from "@/services/api/generated";
import { createResultFormSchema, getNewResultValues, getResultValues } from "./resultForm";
import type { SetGroupValues } from "./setGroupFields";

const lift = buildWorkout({ scoring: "load" });

function parseSetGroups(setGroups: SetGroupValues[], result?: Result) {
  const schema = createResultFormSchema({ workout: lift, units: "imperial", result }, false);
  return schema.safeParse({ ...getNewResultValues(lift, {}), setGroups });
}

describe.each<Units>(["metric", "imperial"])("in %s units", (units) => {
  test.each<[string, Partial<Workout>, Partial<Result>]>([
    ["a time above an hour", {}, { timeS: 3750 }],
    ["a time past a cap that was set later", { timeCapS: 720 }, { timeS: 800 }],
    ["a capped score", { timeCapS: 720 }, { isCapped: true, reps: 78 }],
    ["rounds and reps", { scoring: "rounds_reps" }, { rounds: 20, reps: 14 }],
    ["meters", { scoring: "reps", repUnit: "meters" }, { reps: 10_000 }],
    ["a failed attempt", { scoring: "pass_fail" }, { passed: false, rx: false }],
    ["a load entered in kilograms", lift, { loadKg: 100 }],
    ["a load entered in pounds", lift, { loadKg: 102.0583 }],
    ["the heaviest load", lift, { loadKg: 500 }],
    [
      "differing sets",
      lift,
      {
        loadKg: 102.0583,
        sets: [
          { reps: 5, loadKg: 80 },
          { reps: 5, loadKg: 80 },
          { reps: 3, loadKg: 102.0583 },
        ],
      },
    ],
  ])("an untouched form saves %s unchanged", (_name, workoutFields, score) => {
    const workout = buildWorkout(workoutFields);
    const result = buildResult(workout, score);
    const schema = createResultFormSchema({ workout, units, result }, result.isCapped);

    expect(result).toMatchObject(schema.parse(getResultValues(result, units)));
  });
});

describe("on a workout with a 12:00 cap", () => {
  const workout = buildWorkout({ timeCapS: 720 });

  function parseTime(timeS: string) {
    const schema = createResultFormSchema({ workout, units: "metric" }, false);
    return schema.safeParse({ ...getNewResultValues(workout, {}), timeS });
  }

  test("accepts a finish at the cap", () => {
    expect(parseTime("12:00").data?.timeS).toBe(720);
  });

  test.each([
    ["12:01", "That's past the 12:00 cap. Fix the time, or tap Capped and enter your reps."],
    ["12:75", "Enter a time like 4:22. Seconds go up to 59."],
  ])("rejects %s with one message", (time, expectedMessage) => {
    expect(parseTime(time).error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
  });
});

test("a changed load replaces the stored one", () => {
  const result = buildResult(lift, { loadKg: 100 });

  expect(parseSetGroups([{ setCount: "", reps: "", load: "225" }], result).data?.loadKg).toBe(102.0583);
});

test("the score of differing sets is the heaviest", () => {
  const { data } = parseSetGroups([
    { setCount: "", reps: "3", load: "225" },
    { setCount: "2", reps: "8", load: "185" },
  ]);

  expect(data).toMatchObject({ loadKg: 102.0583, sets: [{ reps: 3 }, { reps: 8 }, { reps: 8 }] });
});

test.each([
  ["sets without reps", [{ setCount: "5", reps: "", load: "225" }], "Enter the reps in each set."],
  [
    "too many sets in total",
    [
      { setCount: "30", reps: "1", load: "135" },
      { setCount: "21", reps: "1", load: "155" },
    ],
    "A result holds up to 50 sets.",
  ],
])("rejects %s", (_name, setGroups, expectedMessage) => {
  expect(parseSetGroups(setGroups).error?.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});

test.each([
  ["Back squat 5×5", "5", "5"],
  ["Deadlift 3 x 10 @ 70%", "3", "10"],
  ["Bench 5x225", "", ""],
  ["Carry 4x50 m", "", ""],
  ["Back squat 3RM", "", ""],
])("reads the sets and reps of %j", (name, setCount, reps) => {
  expect(getNewResultValues(buildWorkout({ name }), {}).setGroups).toEqual([{ setCount, reps, load: "" }]);
});

test("ignores a capped prefill on a workout without a cap", () => {
  expect(getNewResultValues(buildWorkout(), { isCapped: "true" }).isCapped).toBe(false);
});
