import type { Measure } from "@/services/api/generated";
import { zMeasureMetric } from "@/services/api/generated/zod.gen";
import { buildMeasure } from "../fixtures/measures";
import type { Handlers } from "../handler";
import type { MockStore } from "../store";

const PAGE_SIZE = 50;

function listOldestFirst(store: MockStore, userId: string): Measure[] {
  return store.measures.list(userId).sort((left, right) => left.measuredOn.localeCompare(right.measuredOn));
}

export const measureHandlers: Handlers = {
  listMeasures({ store, userId, query }) {
    const measures = listOldestFirst(store, userId).reverse();
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    return {
      items: measures.slice(startIndex, endIndex),
      nextCursor: endIndex < measures.length ? String(endIndex) : null,
    };
  },
  getMeasureSeries({ store, userId, query: { metric, from = "" } }) {
    const points = listOldestFirst(store, userId).flatMap((measure) => {
      const value = measure[zMeasureMetric.parse(metric)];
      return value === null ? [] : { id: measure.id, measuredOn: measure.measuredOn, value };
    });
    return { points: points.filter((point) => point.measuredOn >= from), latestPoint: points.at(-1) ?? null };
  },
  createMeasure: ({ store, userId, body }) => store.measures.create(userId, buildMeasure(body)),
  updateMeasure: ({ store, path, body }) => store.measures.update(path.id, body),
  deleteMeasure: ({ store, path }) => store.measures.delete(path.id),
};
