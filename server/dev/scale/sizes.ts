/** Row counts. At factor 1 they are those of the product's specification. */
export interface Sizes {
  userCount: number;
  workoutCount: number;
  foodCount: number;
  squadCount: number;
}

export const RESULTS_PER_USER = 40;
export const WORKOUTS_PER_USER = 8;

/** The user with this index has 5,000 results and ten years of measurements. */
export const LONGEST_HISTORY_USER_INDEX = 0;

/** Every user whose index is a multiple of this tracks food and body measures. */
export const TRACKING_USER_INTERVAL = 20;

export function getSizes(factor: number): Sizes {
  const userCount = Math.round(1_000_000 * factor);
  return {
    userCount,
    workoutCount: userCount * WORKOUTS_PER_USER,
    foodCount: Math.round(715_000 * factor),
    squadCount: Math.round(40_000 * factor),
  };
}
