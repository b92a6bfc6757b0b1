import type { DurationBand, Workout } from "@/services/api/generated";

/** The band by which the server's search filters. Undefined for a workout with neither a duration nor a cap. */
export function getDurationBand({ durationS, timeCapS }: Workout): DurationBand | undefined {
  const seconds = durationS ?? timeCapS;
  if (seconds === null) {
    return undefined;
  }
  if (seconds < 300) {
    return "under-5";
  }
  if (seconds <= 600) {
    return "5-10";
  }
  return seconds <= 1200 ? "10-20" : "over-20";
}
