import type { Result, Score, Scoring, Workout } from "@/services/api/generated";
import type { SyncedRow } from "@/services/sync/rows";
import { compareIsoDates } from "@/utils/compareIsoDates";

// The server decides the PR. These functions predict its decision for results that it has not received yet.

const CAPPED_SCORE_OFFSET = 100_000;
const SCORE_PER_ROUND = 1000;

export type RankingRules = Pick<Workout, "scoring" | "maxRankedScoreNorm">;
export type Attempt = Score & Pick<Result, "rx" | "performedOn" | "createdAt">;

/** A higher value is better. */
export function computeScoreNorm(score: Score, scoring: Scoring): number {
  switch (scoring) {
    case "time":
      return score.isCapped ? (score.reps ?? 0) - CAPPED_SCORE_OFFSET : -(score.timeS ?? 0);
    case "rounds_reps":
      return (score.rounds ?? 0) * SCORE_PER_ROUND + (score.reps ?? 0);
    case "reps":
      return score.reps ?? 0;
    case "load":
      return score.loadKg ?? 0;
    case "pass_fail":
      return score.passed ? 1 : 0;
  }
}

export function isScoreRanked(score: Score, { scoring, maxRankedScoreNorm }: RankingRules): boolean {
  return maxRankedScoreNorm === null || computeScoreNorm(score, scoring) <= maxRankedScoreNorm;
}

/** Negative when `first` was performed before `second`. */
export function compareAttemptDates(first: Attempt, second: Attempt): number {
  return (
    compareIsoDates(first.performedOn, second.performedOn) ||
    compareIsoDates(first.createdAt, second.createdAt)
  );
}

/** Rx before scaled, then the better score, then the earlier attempt. Failed, unranked and rejected attempts never count. */
export function findBestAttempt<Item extends SyncedRow<Attempt>>(
  attempts: Item[],
  rules: RankingRules,
): Item | undefined {
  return attempts
    .filter((attempt) => attempt.passed !== false && attempt.syncStatus !== "rejected")
    .filter((attempt) => isScoreRanked(attempt, rules))
    .sort(
      (first, second) =>
        Number(second.rx) - Number(first.rx) ||
        computeScoreNorm(second, rules.scoring) - computeScoreNorm(first, rules.scoring) ||
        compareAttemptDates(first, second),
    )[0];
}

/** Whether no result that the device lacks can beat the best of `results`. The server's PR beats all that it has stored. */
export function isRecordKnown(results: Result[], isComplete: boolean): boolean {
  return isComplete || results.some((result) => result.isPr);
}
