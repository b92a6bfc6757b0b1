import type { Queryable } from "../../db/connection.ts";
import { updateFitnessScores } from "../fitness/scores.ts";
import { updateBestResults } from "../leaderboards/bestResults.ts";
import { updatePercentiles } from "../leaderboards/percentiles.ts";
import { updatePersonalRecords } from "./personalRecord.ts";
import type { ResultScope } from "./scope.ts";

/** Updates what follows from the users' own results alone. */
export async function updateRecords(tx: Queryable, scope: ResultScope): Promise<void> {
  await updatePersonalRecords(tx, scope);
  await updateBestResults(tx, scope);
}

/**
 * Updates PRs, best results, percentiles, domain scores and fitness levels. Requires the users' profile locks.
 * It writes only those users' rows, so the transactions of different users never wait for each other.
 */
export async function updateRankings(tx: Queryable, scope: ResultScope): Promise<void> {
  await updateRecords(tx, scope);
  await updatePercentiles(tx, scope);
  await updateFitnessScores(tx, scope.userIds);
}
