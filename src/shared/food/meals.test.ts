import { getMealForTime } from "./meals";

test.each([
  [1, "snacks"],
  [7, "breakfast"],
  [12, "lunch"],
  [16, "snacks"],
  [19, "dinner"],
  [23, "snacks"],
])("the meal at hour %d is %s", (hour, expectedMeal) => {
  expect(getMealForTime(new Date(2027, 0, 10, hour))).toBe(expectedMeal);
});
