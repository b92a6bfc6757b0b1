import { buildMeasure } from "@test/builders";
import { MASS_UNITS } from "@/utils/units";
import { buildMeasureTrend } from "./measureTrend";

function buildWeightTrend(input: Partial<Parameters<typeof buildMeasureTrend>[0]>) {
  return buildMeasureTrend({
    metric: "weightKg",
    unit: MASS_UNITS.metric,
    fromDate: "",
    measures: [],
    olderPoints: [],
    ...input,
  });
}

const buildWeight = (measuredOn: string, weightKg: number | null) => buildMeasure({ measuredOn, weightKg });

test("has no change with a single point", () => {
  expect(buildWeightTrend({ measures: [buildWeight("2026-03-01", 80)] }).change).toBeUndefined();
});

test("measures the change from the first point of the range", () => {
  const measures = [
    buildWeight("2026-03-09", 80.1),
    buildWeight("2026-03-02", 82.3),
    buildWeight("2026-01-01", 90),
  ];

  expect(buildWeightTrend({ measures, fromDate: "2026-03-01" }).change).toEqual({
    value: -2.2,
    sinceDate: "2026-03-02",
  });
});

test("plots the newest value of a date that has the metric", () => {
  const measures = [
    buildWeight("2026-03-01", null),
    buildWeight("2026-03-01", 81),
    buildWeight("2026-03-01", 80),
  ];

  expect(buildWeightTrend({ measures }).points).toMatchObject([{ value: 81 }]);
});

test("keeps the latest point when it is older than the range", () => {
  expect(
    buildWeightTrend({ measures: [buildWeight("2025-03-01", 80)], fromDate: "2026-03-01" }),
  ).toMatchObject({
    points: [],
    latestPoint: { date: "2025-03-01", value: 80 },
  });
});

test("orders a backdated measure among the older points", () => {
  const trend = buildWeightTrend({
    measures: [buildWeight("2026-03-01", 80), buildWeight("2020-01-01", 90)],
    olderPoints: [{ id: "older", measuredOn: "2023-01-01", value: 85 }],
  });

  expect(trend.points.map((point) => point.value)).toEqual([90, 85, 80]);
});
