import { and, eq, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import type { Queryable } from "../../db/connection.ts";
import { definePreparedQuery } from "../../db/preparedStatements.ts";
import { getOnlyRow } from "../../db/rows.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { bestResults } from "../../db/schema/rankings.ts";
import { type ResultRow, results } from "../../db/schema/results.ts";
import { dateSchema } from "../../http/fields.ts";
import { createPage, decodeCursor } from "../../http/pagination.ts";
import type { Score } from "../results/schemas.ts";
import { isOnLeaderboard, type LeaderboardSelection } from "./filter.ts";
import { MIN_OTHER_USER_COUNT, PERCENTILE } from "./percentiles.ts";
import { countLeaderboard, LEADERBOARD_ORDER, type Position, type RankAndCount } from "./ranks.ts";
import type { Leaderboard, Standing } from "./schemas.ts";

const PAGE_SIZE = 50;

/** The position and rank of a page's last row, then the first page's `userCount` and the caller's rank. */
const cursorSchema = z.tuple([
  z.tuple([z.int(), dateSchema, z.uuid()]),
  z.int32().positive(),
  z.object({ userCount: z.int32(), rank: z.int32().nullable() }),
]);

type Entry = Score & Pick<ResultRow, "userId" | "rx" | "performedOn" | "sortKey"> & { displayName: string };

/** One snapshot for all statements, so that the rows, the rank and the count agree while others write. */
const SNAPSHOT = { isolationLevel: "repeatable read", accessMode: "read only" } as const;

function getPosition(entry: Entry): Position {
  return [entry.sortKey, entry.performedOn, entry.userId];
}

const { timeS, rounds, reps, loadKg, passed, isCapped, rx, performedOn, sortKey } = results;
const ENTRY_COLUMNS = {
  userId: results.userId,
  displayName: profiles.displayName,
  timeS,
  rounds,
  reps,
  loadKg,
  passed,
  isCapped,
  rx,
  performedOn,
  sortKey,
};

function listEntries(db: Queryable, condition: SQL | undefined): Promise<Entry[]> {
  return db
    .select(ENTRY_COLUMNS)
    .from(bestResults)
    .innerJoin(results, eq(results.id, bestResults.resultId))
    .innerJoin(profiles, eq(profiles.id, bestResults.userId))
    .where(condition)
    .orderBy(...LEADERBOARD_ORDER)
    .limit(PAGE_SIZE + 1);
}

const getEntryQuery = definePreparedQuery((db) =>
  db
    .select(ENTRY_COLUMNS)
    .from(bestResults)
    .innerJoin(results, eq(results.id, bestResults.resultId))
    .innerJoin(profiles, eq(profiles.id, bestResults.userId))
    .where(
      and(
        eq(bestResults.workoutId, sql.placeholder("workoutId")),
        eq(bestResults.userId, sql.placeholder("userId")),
      ),
    )
    .prepare("find_leaderboard_entry"),
);

/** Returns the position of the user's best result if it is on the leaderboard under its filter. */
export async function findPosition(
  db: Queryable,
  userId: string,
  selection: LeaderboardSelection,
): Promise<Position | undefined> {
  const [row] = await db
    .select({ sortKey: bestResults.sortKey, performedOn: bestResults.performedOn })
    .from(bestResults)
    .where(and(isOnLeaderboard(selection), eq(bestResults.userId, userId)));
  return row && [row.sortKey, row.performedOn, userId];
}

async function getRankAndCount(
  db: Queryable,
  userId: string,
  selection: LeaderboardSelection,
): Promise<RankAndCount> {
  return countLeaderboard(db, selection, await findPosition(db, userId, selection));
}

export function getLeaderboard(
  db: Queryable,
  userId: string,
  selection: LeaderboardSelection,
  cursor: string | undefined,
): Promise<Leaderboard> {
  const [lastPosition, lastRank = 0, firstPageTotals] = decodeCursor(cursorSchema, cursor) ?? [];
  return db.transaction(async (tx) => {
    const totals = firstPageTotals ?? (await getRankAndCount(tx, userId, selection));
    const [ownEntry] = await getEntryQuery(tx).execute({ workoutId: selection.workout.id, userId });
    const isAfterCursor = lastPosition && sql`${LEADERBOARD_ORDER} > ${lastPosition}`;
    const entries = await listEntries(tx, and(isOnLeaderboard(selection), isAfterCursor));
    const rows = entries.map((entry, index) => ({ ...entry, rank: lastRank + index + 1 }));
    return {
      ...createPage(rows, PAGE_SIZE, (row) => [getPosition(row), row.rank, totals]),
      currentUserRow: ownEntry ? { ...ownEntry, rank: totals.rank } : null,
      userCount: totals.userCount,
    };
  }, SNAPSHOT);
}

export function getStanding(
  db: Queryable,
  userId: string,
  { workout }: LeaderboardSelection,
): Promise<Standing> {
  return db.transaction(async (tx) => {
    const { sex, percentile } = await tx
      .select({
        sex: profiles.sex,
        percentile: sql<number | null>`case when results.id is not null then ${PERCENTILE}::float8 end`,
      })
      .from(profiles)
      .leftJoin(bestResults, and(eq(bestResults.userId, profiles.id), eq(bestResults.workoutId, workout.id)))
      .leftJoin(results, eq(results.id, bestResults.resultId))
      .where(eq(profiles.id, userId))
      .then(getOnlyRow);
    const { rank, userCount } = await getRankAndCount(tx, userId, { workout, sex });
    const otherUserCount = rank === null ? userCount : userCount - 1;
    return {
      sex,
      rank,
      userCount,
      percentile,
      missingUserCount: Math.max(0, MIN_OTHER_USER_COUNT - otherUserCount),
    };
  }, SNAPSHOT);
}
