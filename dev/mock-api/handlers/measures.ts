import type { Measure } from "@/services/api/generated";
import { zMeasureMetric } from "@/services/api/generated/zod.gen";
import { buildMeasure } from "../fixtures/measures";
import type { Handlers } from "../handler";
import { getPage } from "../paging";
import type { MockStore } from "../store";

function listOldestFirst(store: MockStore, userId: string): Measure[] {
  return store.measures.list(userId).sort((left, right) => left.measuredOn.localeCompare(right.measuredOn));
}

export const measureHandlers: Handlers = {
  listMeasures: ({ store, userId, query }) => getPage(listOldestFirst(store, userId).reverse(), query.cursor),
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
