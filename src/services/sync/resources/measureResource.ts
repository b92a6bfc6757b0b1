import {
  createMeasure,
  deleteMeasure,
  listMeasures,
  type Measure,
  type MeasureChanges,
  updateMeasure,
} from "@/services/api/generated";
import { readBody } from "@/services/api/readBody";
import type { Resource } from "../resource";

/** The only list is all of the user's measures. */
export type MeasureFilter = Record<string, never>;

function getEditableFields(measure: Measure): Required<MeasureChanges> {
  const { measuredOn, weightKg, bodyFatPct, waistCm } = measure;
  return { measuredOn, weightKg, bodyFatPct, waistCm };
}

export const measureResource: Resource<Measure, MeasureFilter> = {
  fetchPage: (_filter, cursor, signal) => readBody(listMeasures({ query: { cursor }, signal })),
  createRow: (measure) =>
    readBody(createMeasure({ body: { id: measure.id, ...getEditableFields(measure) } })),
  updateRow: (measure) =>
    readBody(updateMeasure({ path: { id: measure.id }, body: getEditableFields(measure) })),
  deleteRow: (id) => deleteMeasure({ path: { id } }),
  matchesFilter: () => true,
  getSortKey: (measure) => `${measure.measuredOn} ${measure.createdAt}`,
  affectedRoots: ["measure"],
};
