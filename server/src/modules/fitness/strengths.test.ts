import { expect, test } from "vitest";
import { getStrengthsAndWeaknesses } from "./strengths.ts";

const SCORES = [
  { domain: "strength", score: 66 },
  { domain: "power", score: 84 },
  { domain: "endurance", score: 70 },
  { domain: "gymnastics", score: 54 },
  { domain: "conditioning", score: 76 },
] as const;

test.each([
  [2, [], []],
  [3, ["power"], ["strength"]],
  [4, ["power", "endurance"], ["gymnastics", "strength"]],
  [5, ["power", "conditioning"], ["gymnastics", "strength"]],
])("with %i scored domains, names the strengths %o and the weaknesses %o", (count, strengths, weaknesses) => {
  expect(getStrengthsAndWeaknesses(SCORES.slice(0, count))).toEqual({ strengths, weaknesses });
});

test("never names a domain as both when all scores are equal", () => {
  const equalScores = SCORES.map(({ domain }) => ({ domain, score: 50 }));

  expect(getStrengthsAndWeaknesses(equalScores)).toEqual({
    strengths: ["strength", "power"],
    weaknesses: ["conditioning", "gymnastics"],
  });
});
