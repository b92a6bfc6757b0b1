import { buildWorkout, SAMPLE_MOVEMENTS } from "@test/builders";
import type { WorkoutSearch } from "@/services/api/workouts";
import { matchWorkouts } from "./matchWorkouts";

const WORKOUTS = [
  buildWorkout({ name: "Frantic Zoë's chipper", movements: ["Toes-to-bar"], timeCapS: 720 }),
  buildWorkout({ name: "Fran", movements: ["Thruster", "Pull-up"], isBenchmark: true }),
  buildWorkout({ name: "Back squat 5×5", scoring: "load" }),
];

test.each<[WorkoutSearch, string[]]>([
  [{ q: "fran" }, ["Fran", "Frantic Zoë's chipper"]],
  [{ q: "CHIP zoes" }, ["Frantic Zoë's chipper"]],
  [{ q: "5x5 squats" }, ["Back squat 5×5"]],
  [{ q: "pullups" }, ["Fran"]],
  [{ q: "pull ups" }, ["Fran"]],
  [{ q: "t2b" }, ["Frantic Zoë's chipper"]],
  [{ q: "%" }, []],
  [{ q: "fran", benchmark: true }, ["Fran"]],
  [{ type: "load" }, ["Back squat 5×5"]],
  [{ movement: "Thruster" }, ["Fran"]],
  [{ duration: "10-20" }, ["Frantic Zoë's chipper"]],
])("%j finds %j", (search, expectedNames) => {
  expect(matchWorkouts(WORKOUTS, search, SAMPLE_MOVEMENTS).map(({ name }) => name)).toEqual(expectedNames);
});
