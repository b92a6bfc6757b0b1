import type { bodyMeasures } from "../../src/db/schema/measures.ts";
import { createDemoId, getDateDaysAgo, type Random } from "./random.ts";
import { KG_PER_POUND } from "./scoreModel.ts";

const DAY_COUNT = 365;
const CM_PER_INCH = 2.54;

/** Body fat and waist are measured at this interval. */
const FULL_MEASURE_INTERVAL_DAYS = 14;
const WEIGH_IN_PROBABILITY = 0.3;

type NewMeasure = typeof bodyMeasures.$inferInsert;

function roundToIncrement(value: number, increment: number): number {
  return Math.round(value / increment) * increment;
}

/** Falls from 1 a year ago to 0 today, with two small rebounds. */
function getTrend(daysAgo: number): number {
  const yearFraction = daysAgo / DAY_COUNT;
  return yearFraction + 0.14 * Math.sin(4.5 * Math.PI * yearFraction ** 1.3);
}

/** A slow loss of about ten pounds, in the increments of a scale and a tape measure in imperial units. */
export function generateMeasures(random: Random, userId: string): NewMeasure[] {
  const measures: NewMeasure[] = [];
  for (let daysAgo = 0; daysAgo < DAY_COUNT; daysAgo++) {
    const isFullMeasure = daysAgo % FULL_MEASURE_INTERVAL_DAYS === 0;
    if (!isFullMeasure && !random.drawBoolean(WEIGH_IN_PROBABILITY)) {
      continue;
    }
    const trend = getTrend(daysAgo);
    const weightLb = roundToIncrement(143.2 + 9 * trend + 0.25 * random.drawNormal(), 0.2);
    const bodyFatPct = roundToIncrement(21.5 + 4 * trend + 0.15 * random.drawNormal(), 0.1);
    const waistIn = roundToIncrement(28.5 + 2.2 * trend + 0.1 * random.drawNormal(), 0.1);
    measures.push({
      id: createDemoId(`${userId} measure ${daysAgo}`),
      userId,
      measuredOn: getDateDaysAgo(daysAgo),
      weightKg: weightLb * KG_PER_POUND,
      ...(isFullMeasure && { bodyFatPct, waistCm: waistIn * CM_PER_INCH }),
    });
  }
  return measures;
}
