import { roundDecimals } from "@/utils/numbers";

/** Decides which steps count as round. A `duration` is in seconds. */
export type ValueScale = "decimal" | "integer" | "duration";

const INTEGER_STEPS = [1, 10, 100, 1000, 10_000, 100_000].flatMap((base) => [base, base * 2, base * 5]);

const STEPS: Record<ValueScale, number[]> = {
  decimal: [0.1, 0.2, 0.5, ...INTEGER_STEPS],
  integer: INTEGER_STEPS,
  duration: [1, 2, 5, 10, 15, 30, ...[1, 2, 5, 10, 15, 30, 60, 120, 360, 720].map((minutes) => minutes * 60)],
};

const MIN_SECTION_COUNT = 2;
const DEFAULT_MAX_SECTION_COUNT = 3;
/** The smallest step, as a share of the largest value, so that a trivial change does not fill the chart. */
const MIN_RELATIVE_STEP = 0.004;

/** Removes binary rounding error, as in `3 * 0.1`. */
function roundFloat(value: number): number {
  return roundDecimals(value, 6);
}

/** At least three ascending, evenly spaced, round values that cover the non-negative `values`. */
export function computeValueTicks(
  values: number[],
  scale: ValueScale,
  maxSectionCount = DEFAULT_MAX_SECTION_COUNT,
): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const getFirstIndex = (step: number): number => Math.floor(roundFloat(min / step));
  const countSections = (step: number): number => Math.ceil(roundFloat(max / step)) - getFirstIndex(step);
  const step =
    STEPS[scale].find(
      (candidate) => candidate >= max * MIN_RELATIVE_STEP && countSections(candidate) <= maxSectionCount,
    ) ?? max;
  const sectionCount = Math.max(countSections(step), MIN_SECTION_COUNT);
  // A constant value sits on the middle tick.
  const firstIndex = Math.max(getFirstIndex(step) - (countSections(step) === 0 ? 1 : 0), 0);
  return Array.from({ length: sectionCount + 1 }, (_value, index) => roundFloat((firstIndex + index) * step));
}
