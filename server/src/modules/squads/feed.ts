import { and, eq, getTableColumns, gte, inArray, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { bestResults } from "../../db/schema/rankings.ts";
import { results } from "../../db/schema/results.ts";
import { squadMembers } from "../../db/schema/squads.ts";
import { workouts } from "../../db/schema/workouts.ts";
import { getLatestCurrentDate } from "../../http/fields.ts";
import type { Page } from "../../http/pagination.ts";
import { LEADERBOARD_ORDER } from "../leaderboards/ranks.ts";
import { createResultPage, isAfterResultCursor, NEWEST_RESULT_FIRST } from "../results/paging.ts";
import type { SquadActivity, SquadFeedItem } from "./schemas.ts";

const FEED_DAY_COUNT = 30;
const PAGE_SIZE = 30;

const activityColumns = {
  id: results.id,
  userId: results.userId,
  displayName: profiles.displayName,
  workout: {
    id: workouts.id,
    name: workouts.name,
    scoring: workouts.scoring,
    repUnit: workouts.repUnit,
    timeCapS: workouts.timeCapS,
  },
  performedOn: results.performedOn,
  timeS: results.timeS,
  rounds: results.rounds,
  reps: results.reps,
  loadKg: results.loadKg,
  passed: results.passed,
  isCapped: results.isCapped,
  rx: results.rx,
  isPr: results.isPr,
  createdAt: results.createdAt,
};

const IS_PUBLIC = eq(workouts.visibility, "public");

function isInFeedPeriod(): SQL {
  return gte(results.performedOn, sql`${getLatestCurrentDate()}::date - ${FEED_DAY_COUNT}::integer`);
}

export async function getLatestActivityBySquadId(
  db: Queryable,
  squadIds: string[],
): Promise<Map<string, SquadActivity>> {
  // Reads one index entry for each member, instead of all of their results in the feed.
  const latestResultId = db
    .select({ id: results.id })
    .from(results)
    .innerJoin(workouts, eq(workouts.id, results.workoutId))
    .where(and(eq(results.userId, squadMembers.userId), isInFeedPeriod(), IS_PUBLIC))
    .orderBy(...NEWEST_RESULT_FIRST)
    .limit(1);
  const rows = await db
    .selectDistinctOn([squadMembers.squadId], { squadId: squadMembers.squadId, ...activityColumns })
    .from(squadMembers)
    .innerJoin(profiles, eq(profiles.id, squadMembers.userId))
    .innerJoin(results, eq(results.id, latestResultId))
    .innerJoin(workouts, eq(workouts.id, results.workoutId))
    .where(inArray(squadMembers.squadId, squadIds))
    .orderBy(squadMembers.squadId, ...NEWEST_RESULT_FIRST);
  return new Map(rows.map((row) => [row.squadId, row]));
}

async function addSquadRanks(
  db: Queryable,
  squadId: string,
  activities: SquadActivity[],
): Promise<SquadFeedItem[]> {
  const workoutIds = [...new Set(activities.map((activity) => activity.workout.id))];
  const order = sql.join(LEADERBOARD_ORDER, sql`, `);
  const ranks = await db
    .select({
      userId: bestResults.userId,
      workoutId: bestResults.workoutId,
      rank: sql`row_number() over (partition by ${bestResults.workoutId} order by ${order})`.mapWith(Number),
    })
    .from(squadMembers)
    .innerJoin(bestResults, eq(bestResults.userId, squadMembers.userId))
    .where(and(eq(squadMembers.squadId, squadId), inArray(bestResults.workoutId, workoutIds)));
  return activities.map((activity) => {
    const match = ranks.find(
      (row) => row.userId === activity.userId && row.workoutId === activity.workout.id,
    );
    return { ...activity, squadRank: match?.rank ?? null };
  });
}

export async function listFeed(
  db: Queryable,
  squadId: string,
  cursor: string | undefined,
): Promise<Page<SquadFeedItem>> {
  // Sorting before the joins leaves only one page of workouts to be read. The alias keeps the columns of `results` valid.
  const sortedResults = db
    .select(getTableColumns(results))
    .from(squadMembers)
    .innerJoin(results, eq(results.userId, squadMembers.userId))
    .where(and(eq(squadMembers.squadId, squadId), isInFeedPeriod(), isAfterResultCursor(cursor)))
    .orderBy(...NEWEST_RESULT_FIRST)
    .as("results");
  const rows = await db
    .select(activityColumns)
    .from(sortedResults)
    .innerJoin(profiles, eq(profiles.id, results.userId))
    .innerJoin(workouts, eq(workouts.id, results.workoutId))
    .where(IS_PUBLIC)
    .orderBy(...NEWEST_RESULT_FIRST)
    .limit(PAGE_SIZE + 1);
  const page = createResultPage(rows, PAGE_SIZE);
  return { ...page, items: await addSquadRanks(db, squadId, page.items) };
}
