import { and, eq, inArray, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { domainScores } from "../../db/schema/rankings.ts";
import { results } from "../../db/schema/results.ts";
import { domainEnum, type WorkoutRow, workouts } from "../../db/schema/workouts.ts";
import { listBenchmarks } from "../catalogue/queries.ts";
import { definePercentileUpdate, PERCENTILE } from "../leaderboards/percentiles.ts";
import { findProfile, lockProfile } from "../profiles/queries.ts";
import { listResultsWhere, type ResultWithWorkout } from "../results/queries.ts";
import type { Domain, DomainFitness, Fitness } from "./schemas.ts";
import {
  IS_RECENT_RESULT,
  MIN_SCORED_DOMAIN_COUNT,
  selectDomainResults,
  selectRecentBestResults,
  updateFitnessScores,
} from "./scores.ts";
import { getStrengthsAndWeaknesses } from "./strengths.ts";

const SUGGESTIONS_PER_DOMAIN = 3;

const updateRecentPercentiles = definePercentileUpdate(PERCENTILE, IS_RECENT_RESULT);

type DomainResult = DomainFitness["results"][number] & { domain: Domain };

async function listDomainResults(db: Queryable, userId: string): Promise<DomainResult[]> {
  const { rows } = await db.execute<{ domain: Domain; resultId: string; expiresOn: string }>(sql`
    select domain, result_id as "resultId", expires_on as "expiresOn"
    from (${selectDomainResults([userId])}) as domain_results
    order by position
  `);
  const resultIds = rows.map((row) => row.resultId);
  const resultRows = await listResultsWhere(db, inArray(results.id, resultIds));
  return rows.flatMap(({ domain, resultId, expiresOn }) =>
    resultRows.filter((result) => result.id === resultId).map((result) => ({ domain, result, expiresOn })),
  );
}

function listUntriedBenchmarks(db: Queryable, userId: string): Promise<WorkoutRow[]> {
  return listBenchmarks(
    db,
    sql`${workouts.id} not in (select workout_id from (${selectRecentBestResults([userId])}) as recent)`,
  );
}

/** Recomputes and stores the user's recent percentiles and scores, so that they follow the community and the calendar. */
export function refreshFitness(db: Queryable, userId: string): Promise<Fitness> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    await updateRecentPercentiles(tx, { userIds: [userId] });
    await updateFitnessScores(tx, { userIds: [userId] });
    const profile = await findProfile(tx, userId);
    const scores = await tx
      .select()
      .from(domainScores)
      .where(eq(domainScores.userId, userId))
      .orderBy(domainScores.domain);
    const domainResults = await listDomainResults(tx, userId);
    const benchmarks = await listUntriedBenchmarks(tx, userId);
    return {
      fitnessLevel: profile?.fitnessLevel ?? null,
      missingDomainCount: Math.max(0, MIN_SCORED_DOMAIN_COUNT - scores.length),
      domains: domainEnum.enumValues.map((domain) => ({
        domain,
        score: scores.find((row) => row.domain === domain)?.score ?? null,
        results: domainResults.filter((row) => row.domain === domain),
        suggestedWorkouts: benchmarks
          .filter((workout) => workout.domains.includes(domain))
          .slice(0, SUGGESTIONS_PER_DOMAIN),
      })),
      ...getStrengthsAndWeaknesses(scores),
    };
  });
}

export function listBenchmarkRecords(db: Queryable, userId: string): Promise<ResultWithWorkout[]> {
  return listResultsWhere(
    db,
    and(eq(results.userId, userId), eq(results.isPr, true), eq(workouts.isBenchmark, true)),
  );
}
