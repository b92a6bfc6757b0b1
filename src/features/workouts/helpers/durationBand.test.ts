import { buildWorkout } from "@test/builders";
import { getDurationBand } from "./durationBand";

test.each([
  [299, "under-5"],
  [300, "5-10"],
  [600, "5-10"],
  [1200, "10-20"],
  [1201, "over-20"],
])("a duration of %i s is in the band %s", (durationS, expectedBand) => {
  expect(getDurationBand(buildWorkout({ durationS }))).toBe(expectedBand);
});
