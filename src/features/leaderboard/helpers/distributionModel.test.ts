import { buildScore } from "@test/builders";
import type { Distribution, Score } from "@/services/api/generated";
import { buildDivisions, describeDistribution } from "./distributionModel";

const formatScore = (score: Score) => String(score.reps);

/** The bucket at each index spans ten reps: 0 to 9, 10 to 19, and so on. */
function buildDistribution(
  scaledCounts: number[],
  rxCounts: number[],
  currentUserBucketIndex: number | null = null,
): Distribution {
  const buckets = [...scaledCounts, ...rxCounts].map((userCount, index) => ({
    rx: index >= scaledCounts.length,
    worstScore: { ...buildScore(1), reps: index * 10 },
    bestScore: { ...buildScore(1), reps: index * 10 + 9 },
    userCount,
  }));
  return { buckets, currentUserBucketIndex, beatenPercent: null };
}

function getDivisions(...parameters: Parameters<typeof buildDistribution>) {
  return buildDivisions(buildDistribution(...parameters), formatScore);
}

test("scales the bars of both divisions to the largest bucket", () => {
  const divisions = getDivisions([2], [8, 0, 4]);

  expect(divisions.map(({ bars }) => bars.map(({ height }) => height))).toEqual([[0.25], [1, 0, 0.5]]);
});

test.each([
  [null, ["other", "other", "other"]],
  [0, ["currentUser", "better", "better"]],
  [1, ["other", "currentUser", "better"]],
])("classifies the bars for the user's bucket index %s", (bucketIndex, expected) => {
  const divisions = getDivisions([1], [1, 1], bucketIndex);

  expect(divisions.flatMap(({ bars }) => bars.map(({ kind }) => kind))).toEqual(expected);
});

test.each([
  ["only Rx scores", [], [1, 1, 1, 1, 1], [["0", "20", "49"]]],
  ["one bucket", [], [2], [["0 to 9 Rx"]]],
  ["few buckets", [], [1, 1], [["0", "19"]]],
  ["only scaled scores", [1, 1], [], [["0", "Scaled", "19"]]],
  ["a narrow scaled division", [1], [1, 1, 1], [["Scaled"], ["10", "Rx", "39"]]],
])("labels the axes of a chart with %s", (_description, scaledCounts, rxCounts, expected) => {
  expect(getDivisions(scaledCounts, rxCounts).map(({ axisLabels }) => axisLabels)).toEqual(expected);
});

test("summarizes the largest bucket and the user's bucket", () => {
  expect(describeDistribution(buildDistribution([1], [5, 2], 0), formatScore)).toBe(
    "Chart of all scores, from worst to best. Most common: 10 to 19 Rx. You: 0 to 9 Scaled.",
  );
});
