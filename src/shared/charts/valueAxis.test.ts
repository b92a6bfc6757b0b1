import { computeValueTicks } from "./valueAxis";

test.each([
  ["decimal", [143.2, 145.6], [143, 144, 145, 146]],
  ["decimal", [21.3, 21.5], [21.3, 21.4, 21.5]],
  ["decimal", [80], [79.5, 80, 80.5]],
  ["integer", [3, 4], [3, 4, 5]],
  ["integer", [0], [0, 1, 2]],
  ["duration", [262, 410], [240, 300, 360, 420]],
  ["duration", [1, 86_400], [0, 43_200, 86_400]],
] as const)("covers the %s values %j with %j", (scale, values, expectedTicks) => {
  expect(computeValueTicks([...values], scale)).toEqual(expectedTicks);
});
