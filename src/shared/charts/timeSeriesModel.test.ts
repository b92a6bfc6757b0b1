import { addCalendarDays } from "@/utils/dates";
import { buildTimeSeriesModel, findNearestPoint } from "./timeSeriesModel";

const buildPoints = (...entries: [string, number][]) => entries.map(([date, value]) => ({ date, value }));

describe("buildTimeSeriesModel", () => {
  test("returns null without points", () => {
    expect(buildTimeSeriesModel([])).toBeNull();
  });

  test("centers a single point", () => {
    expect(buildTimeSeriesModel(buildPoints(["2026-03-01", 80]))).toMatchObject({
      points: [{ x: 0.5, y: 0.5 }],
      dateTicks: ["2026-03-01"],
    });
  });

  test("stacks two points of the same date", () => {
    const model = buildTimeSeriesModel(buildPoints(["2026-03-01", 80], ["2026-03-01", 81]));

    expect(model?.points).toMatchObject([
      { x: 0.5, y: 0 },
      { x: 0.5, y: 1 },
    ]);
  });

  test("spaces unsorted points by the days between them", () => {
    const model = buildTimeSeriesModel(buildPoints(["2026-03-11", 1], ["2026-03-01", 2], ["2026-03-02", 3]));

    expect(model?.points.map((point) => point.x)).toEqual([0, 0.1, 1]);
  });

  test.each([
    ["2026-03-04", ["2026-03-01", "2026-03-04"]],
    ["2026-03-05", ["2026-03-01", "2026-03-03", "2026-03-05"]],
  ])("labels the axis from 2026-03-01 to %s with %j", (lastDate, expectedTicks) => {
    expect(buildTimeSeriesModel(buildPoints(["2026-03-01", 1], [lastDate, 2]))?.dateTicks).toEqual(
      expectedTicks,
    );
  });

  test("puts the lowest value at the top of an inverted axis", () => {
    const points = buildPoints(["2026-03-01", 420], ["2026-04-01", 240]);

    expect(buildTimeSeriesModel(points, { scale: "duration", isInverted: true })).toMatchObject({
      points: [{ y: 0 }, { y: 1 }],
      valueTicks: [420, 360, 300, 240],
    });
  });

  test("reduces a thousand points, and keeps the ends, an outlier and the highlighted point", () => {
    const points = Array.from({ length: 1000 }, (_value, index) => ({
      date: addCalendarDays("2024-01-01", index),
      value: index === 333 ? 99 : 80 + index / 1000,
      isHighlighted: index === 505,
    }));

    const dates = buildTimeSeriesModel(points)?.points.map((point) => point.date);

    expect(dates?.length).toBeLessThan(130);
    expect(dates).toEqual(expect.arrayContaining([0, 333, 505, 999].map((index) => points[index]?.date)));
  });
});

describe("findNearestPoint", () => {
  const points =
    buildTimeSeriesModel(buildPoints(["2026-03-01", 80], ["2026-03-11", 81], ["2026-03-11", 83]))?.points ??
    [];

  test("picks the nearest date at any height", () => {
    expect(findNearestPoint(points, 0.4, 1)?.value).toBe(80);
  });

  test("picks by height among points of one date", () => {
    expect(findNearestPoint(points, 0.9, 0.9)?.value).toBe(83);
  });
});
