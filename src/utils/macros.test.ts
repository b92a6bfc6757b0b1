import { mapMacros, sumMacros } from "./macros";

test("adds tenths without a binary rounding error", () => {
  expect(sumMacros([mapMacros(() => 0.1), mapMacros(() => 0.2)]).kcal).toBe(0.3);
});
