import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { buildMeasureInput, getDateDaysAgo } from "../../../test/builders.ts";
import { createMeasure, getAllPages, getItems, getJson } from "../../../test/requests.ts";
import { startTestServer, type TestUser } from "../../../test/testServer.ts";
import { bodyMeasures } from "../../db/schema/measures.ts";

const server = await startTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

function listMeasures(query = {}) {
  return getItems(user, "/measures", query);
}

function getSeries(query: { metric: string; from?: string }) {
  return getJson(user, "/measures/series", query);
}

/** Inserts one measure for each of the last `dayCount` days. The weight is 60 kg today and 10 g more each day before. */
async function insertDailyWeights(dayCount: number) {
  const rows = Array.from({ length: dayCount }, (_, index) => ({
    id: randomUUID(),
    userId: user.userId,
    measuredOn: getDateDaysAgo(index),
    weightKg: 60 + index / 100,
  }));
  await server.db.insert(bodyMeasures).values(rows);
  return rows;
}

describe("POST /measures", () => {
  test("stores the values, with null for those that are missing", async () => {
    const input = buildMeasureInput({ weightKg: 82.5, bodyFatPct: 21.5 });

    await user.api.post("/measures").send(input).expect(201);

    expect(await listMeasures()).toEqual([{ ...input, waistCm: null, createdAt: expect.any(String) }]);
  });

  test("answers a replay with the stored measure", async () => {
    const measure = await createMeasure(user);

    await user.api
      .post("/measures")
      .send(buildMeasureInput({ id: measure.id, weightKg: 90 }))
      .expect(200, measure);
  });

  test.each([
    { metric: "weightKg", typedValue: 180, unitSize: 0.45359237 },
    { metric: "weightKg", typedValue: 143.2, unitSize: 0.45359237 },
    { metric: "waistCm", typedValue: 32.5, unitSize: 2.54 },
    { metric: "waistCm", typedValue: 28.25, unitSize: 2.54 },
  ])(
    "reads back $typedValue imperial units of $metric as typed",
    async ({ metric, typedValue, unitSize }) => {
      const measure = await createMeasure(user, { [metric]: typedValue * unitSize });

      expect(measure[metric] / unitSize).toBeCloseTo(typedValue, 3);
    },
  );

  test.each([
    ["bodyFatPct", 85],
    ["bodyFatPct", 1.9],
    ["weightKg", 19.9],
    ["weightKg", 400.1],
    ["waistCm", 29.9],
    ["waistCm", 250.1],
    ["measuredOn", getDateDaysAgo(-1)],
  ])("rejects %s %s and saves nothing", async (field, value) => {
    const response = await user.api
      .post("/measures")
      .send(buildMeasureInput({ waistCm: 80, [field]: value }))
      .expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
    expect(await listMeasures()).toEqual([]);
  });

  test("rejects a measure without a value", async () => {
    await user.api
      .post("/measures")
      .send(buildMeasureInput({ weightKg: null }))
      .expect(422);
  });
});

describe("PATCH /measures/{id}", () => {
  test("replaces the fields that are sent", async () => {
    const measure = await createMeasure(user, { weightKg: 70 });
    const changes = { measuredOn: "2024-02-29", weightKg: null, bodyFatPct: 18, waistCm: 76 };

    await user.api.patch(`/measures/${measure.id}`).send(changes).expect(200);

    expect(await listMeasures()).toEqual([{ ...measure, ...changes }]);
  });

  test("rejects clearing the only value", async () => {
    const measure = await createMeasure(user, { weightKg: 70 });

    await user.api.patch(`/measures/${measure.id}`).send({ weightKg: null }).expect(422);
  });
});

describe("DELETE /measures/{id}", () => {
  test("deletes only that measure", async () => {
    const keptMeasure = await createMeasure(user);
    const deletedMeasure = await createMeasure(user);

    await user.api.delete(`/measures/${deletedMeasure.id}`).expect(204);

    expect(await listMeasures()).toEqual([keptMeasure]);
  });
});

describe("GET /measures", () => {
  test("pages through every measure, newest first", async () => {
    const rows = await insertDailyWeights(70);

    const { items, nextCursor } = await getAllPages(user, "/measures");

    expect(nextCursor).not.toBeNull();
    expect(items).toMatchObject(rows.map(({ id }) => ({ id })));
  });

  test("starts at the from date", async () => {
    await insertDailyWeights(5);

    expect(await listMeasures({ from: getDateDaysAgo(2) })).toHaveLength(3);
  });
});

describe("GET /measures/series", () => {
  test("is empty without a value of the metric", async () => {
    await createMeasure(user, { weightKg: 70 });

    expect(await getSeries({ metric: "waistCm" })).toEqual({ points: [], latestPoint: null });
  });

  test("lists the points since the from date, oldest first", async () => {
    await insertDailyWeights(5);

    const { points } = await getSeries({ metric: "weightKg", from: getDateDaysAgo(2) });

    expect(points).toMatchObject([{ value: 60.02 }, { value: 60.01 }, { value: 60 }]);
  });

  test("uses the last value of a date", async () => {
    await createMeasure(user, { weightKg: 71 });
    const { id, measuredOn } = await createMeasure(user, { weightKg: 70 });

    expect((await getSeries({ metric: "weightKg" })).points).toEqual([{ id, measuredOn, value: 70 }]);
  });

  test("has the latest point when the range is empty", async () => {
    await createMeasure(user, { measuredOn: getDateDaysAgo(200), bodyFatPct: 22 });

    const series = await getSeries({ metric: "bodyFatPct", from: getDateDaysAgo(90) });

    expect(series).toMatchObject({ points: [], latestPoint: { value: 22 } });
  });

  test("reduces ten years to 120 points with the true first and latest values", async () => {
    await insertDailyWeights(3651);

    const { points } = await getSeries({ metric: "weightKg" });

    expect(points).toHaveLength(120);
    expect(points.at(0)).toMatchObject({ measuredOn: getDateDaysAgo(3650), value: 96.5 });
    expect(points.at(-1)).toMatchObject({ measuredOn: getDateDaysAgo(0), value: 60 });
  });

  test("keeps the points of a sparse period before a dense one", async () => {
    await insertDailyWeights(300);
    const sparseDates = [900, 700, 500].map(getDateDaysAgo);
    for (const measuredOn of sparseDates) {
      await createMeasure(user, { measuredOn });
    }

    const { points } = await getSeries({ metric: "weightKg" });

    expect(points.slice(0, 3)).toMatchObject(sparseDates.map((measuredOn) => ({ measuredOn })));
  });
});
