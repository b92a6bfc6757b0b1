import type { Movement, Sex, Units, Workout } from "@/services/api/generated";
import { convertFromStored, MASS_UNITS } from "@/utils/units";

/** A bar, and with it the unit of its plates. */
export interface Barbell {
  units: Units;
  weight: number;
}

export interface PercentageRow {
  percent: number;
  /** In the barbell's unit, rounded to what the plates can make. */
  load: number;
  /** For one side, heaviest first. Null when `load` is less than the bar. */
  plates: number[] | null;
}

const PLATES: Record<Units, number[]> = {
  metric: [25, 20, 15, 10, 5, 2.5, 1.25],
  imperial: [45, 35, 25, 10, 5, 2.5],
};

const PERCENTS = [100, 95, 90, 85, 80, 75, 70, 65, 60, 55, 50];

export const STANDARD_BARBELLS: Record<Units, Record<Sex, Barbell>> = {
  metric: { male: { units: "metric", weight: 20 }, female: { units: "metric", weight: 15 } },
  imperial: { male: { units: "imperial", weight: 45 }, female: { units: "imperial", weight: 35 } },
};

/** A pair of the smallest plates. */
export function getLoadStep(units: Units): number {
  return 2 * Math.min(...PLATES[units]);
}

function listPlates(sideWeight: number, units: Units): number[] {
  const plate = PLATES[units].find((candidate) => candidate <= sideWeight);
  return plate === undefined ? [] : [plate, ...listPlates(sideWeight - plate, units)];
}

export function buildPercentageRows(recordKg: number, { units, weight }: Barbell): PercentageRow[] {
  const record = convertFromStored(recordKg, MASS_UNITS[units]);
  const step = getLoadStep(units);
  return PERCENTS.map((percent) => {
    // The inner rounding removes the conversion's remainder, which would otherwise decide a load halfway between steps.
    const load = Math.round(Math.round(record * percent) / 100 / step) * step;
    return { percent, load, plates: load < weight ? null : listPlates((load - weight) / 2, units) };
  });
}

/** A load workout whose movements all use a barbell. Without movements, its name decides. */
export function isBarbellLift(workout: Workout, movements: Movement[]): boolean {
  const liftNames = movements.filter((movement) => movement.isBarbellLift).map(({ name }) => name);
  const hasOnlyLifts =
    workout.movements.length > 0
      ? workout.movements.every((name) => liftNames.includes(name))
      : liftNames.some((name) => workout.name.toLowerCase().startsWith(name.toLowerCase()));
  return workout.scoring === "load" && hasOnlyLifts;
}
