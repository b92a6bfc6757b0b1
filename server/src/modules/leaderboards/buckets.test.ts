import { expect, test } from "vitest";
import { CAPPED_SCORE_OFFSET } from "../results/score.ts";
import { createBuckets, sumUserCounts } from "./buckets.ts";

function buildCounts(scoreNorms: number[], { rx = true, userCount = 1 } = {}) {
  return scoreNorms.map((scoreNorm) => ({ sortKey: (rx ? 0 : 1e12) - scoreNorm * 10_000, userCount }));
}

function buildRange(start: number, length: number) {
  return Array.from({ length }, (_, index) => start + index);
}

test("runs from the slowest time to the fastest in 18 buckets", () => {
  const buckets = createBuckets("time", buildCounts(buildRange(-479, 360)));

  expect(buckets).toHaveLength(18);
  expect(buckets.at(0)).toMatchObject({
    worstScore: { timeS: 479 },
    bestScore: { timeS: 460 },
    userCount: 20,
  });
  expect(buckets.at(-1)).toMatchObject({
    worstScore: { timeS: 139 },
    bestScore: { timeS: 120 },
    userCount: 20,
  });
});

test("counts an outlier in the nearest bucket without stretching the axis", () => {
  const buckets = createBuckets("reps", buildCounts([...buildRange(1, 18), 10_000]));

  expect(buckets).toHaveLength(18);
  expect(buckets.at(-1)).toMatchObject({ bestScore: { reps: 18 }, userCount: 2 });
});

test("extends the axis to the best score of a few users", () => {
  const buckets = createBuckets("time", buildCounts([-321, -318, -310, -305, -292, -133]));

  expect(buckets.at(-1)).toMatchObject({ bestScore: { timeS: 133 }, userCount: 1 });
});

test("gives scaled and capped scores buckets in proportion to their users", () => {
  const buckets = createBuckets("time", [
    ...buildCounts(buildRange(-399, 90)),
    ...buildCounts(buildRange(1 - CAPPED_SCORE_OFFSET, 60)),
    ...buildCounts(buildRange(-199, 30), { rx: false }),
  ]);

  expect(buckets).toMatchObject([
    ...Array(3).fill({ rx: false, userCount: 10 }),
    ...Array(6).fill({ rx: true, worstScore: { isCapped: true }, userCount: 10 }),
    ...Array(9).fill({ rx: true, worstScore: { isCapped: false }, userCount: 10 }),
  ]);
});

test("groups rounds and reps by whole rounds", () => {
  const buckets = createBuckets("rounds_reps", buildCounts([17_000, 17_014, 18_003]));

  expect(buckets).toMatchObject([
    { worstScore: { rounds: 17, reps: 0 }, userCount: 2 },
    { worstScore: { rounds: 18, reps: 0 }, userCount: 1 },
  ]);
});

test("keeps a rare failure apart from the passes", () => {
  const buckets = createBuckets("pass_fail", [...buildCounts([0]), ...buildCounts([1], { userCount: 500 })]);

  expect(buckets).toMatchObject([
    { worstScore: { passed: false }, userCount: 1 },
    { worstScore: { passed: true }, userCount: 500 },
  ]);
});

test("loses no user with fractional loads", () => {
  const loads = buildRange(9, 100).map((step) => step * 2.25);

  expect(sumUserCounts(createBuckets("load", buildCounts(loads)))).toBe(100);
});
