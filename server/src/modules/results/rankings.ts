import { sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { updateFitnessScores } from "../fitness/scores.ts";
import { deleteUnrankedBestResults, upsertBestResults } from "../leaderboards/bestResults.ts";
import { updatePercentiles } from "../leaderboards/percentiles.ts";
import { markPersonalRecords } from "./personalRecord.ts";
import { defineScopedUpdate, type ResultScope } from "./scope.ts";

/** Updates what follows from the users' own results alone. The parts write different rows, so they share one round trip. */
export const updateRecords = defineScopedUpdate(
  (scope) => sql`
    with marked as (${markPersonalRecords(scope)}), deleted as (${deleteUnrankedBestResults(scope)})
    ${upsertBestResults(scope)}
  `,
);

/**
 * Updates PRs, best results, percentiles, domain scores and fitness levels. Requires the users' profile locks.
 * It writes only those users' rows, so the transactions of different users never wait for each other.
 */
export async function updateRankings(tx: Queryable, scope: ResultScope): Promise<void> {
  await updateRecords(tx, scope);
  await updatePercentiles(tx, scope);
  await updateFitnessScores(tx, scope);
}
