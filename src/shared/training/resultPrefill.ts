/** The route parameters with which the timer passes its score to Result Entry. */
export type ResultPrefill = Partial<Record<"timeS" | "rounds" | "reps" | "isCapped" | "notes", string>>;
