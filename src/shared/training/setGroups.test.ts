import { describeSets } from "./setGroups";

function buildSets(setCount: number, reps: number, loadKg: number) {
  return Array.from({ length: setCount }, () => ({ reps, loadKg }));
}

test.each([
  ["5×5 at 80 kg", buildSets(5, 5, 80)],
  ["3×5 at 80 · 82.5 · 82.5 kg", [...buildSets(1, 5, 80), ...buildSets(2, 5, 82.5)]],
  ["1×5 at 80 kg, 2×3 at 92.5 kg", [...buildSets(1, 5, 80), ...buildSets(2, 3, 92.5)]],
  ["10×1 at 60 kg, 5×1 at 70 kg", [...buildSets(10, 1, 60), ...buildSets(5, 1, 70)]],
])("describes sets as %j", (expectedText, sets) => {
  expect(describeSets(sets, "metric")).toBe(expectedText);
});
