import { type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { foodSourceEnum, MAX_SEARCH_TIER } from "../../db/schema/foods.ts";
import { matchAll, matchAny, quoteLexeme } from "../search/tsQuery.ts";
import type { Candidate, QueryTerm } from "./ranking.ts";
import type { FoodSource } from "./schemas.ts";

const CANDIDATE_COUNT_PER_SOURCE = 200;

/** Returns one tsquery for each tier of `source`, with lexemes as the SQL function `build_food_search_vector` writes them. */
function buildTierQueries(terms: QueryTerm[], source: FoodSource): string[] {
  return Array.from({ length: MAX_SEARCH_TIER + 1 }, (_, tier) => {
    const matchLexeme = (lexeme: string): string => quoteLexeme(`${source.charAt(0)}${tier}:${lexeme}`);
    return matchAll(
      terms.map(({ prefix, spellings }) => matchAny([`${prefix}*`, ...spellings.flat()].map(matchLexeme))),
    );
  });
}

/**
 * Returns the user's own matches, and for each source the matches in the lowest tiers.
 * The scan stops at the tier that fills the limit, so a query with 100,000 matches reads only a few of them.
 */
export async function findCandidates(
  db: Queryable,
  userId: string,
  terms: QueryTerm[],
  source: FoodSource | undefined,
): Promise<Candidate[]> {
  function selectMatches(condition: SQL): SQL {
    return sql`
      select id, source, search_head as head, search_details as details, search_brand as brand,
        kcal, prominence, user_count as "userCount", contributed_by is not distinct from ${userId} as "isOwn"
      from foods where ${condition}
      order by length(name), id limit ${CANDIDATE_COUNT_PER_SOURCE}
    `;
  }

  const sources = source ? [source] : foodSourceEnum.enumValues;
  const queriesBySource = sources.map((foodSource) => buildTierQueries(terms, foodSource));
  // The order of the ordinality needs no sort, which lets the limit end the loop over the tiers.
  const sharedMatches = queriesBySource.map(
    (tierQueries) => sql`(
      select matches.* from unnest(${sql.param(tierQueries)}::tsquery[]) with ordinality as tiers(query, tier_number)
      cross join lateral (${selectMatches(sql`search_vector @@ query and owner_id is null`)}) as matches
      order by tier_number limit ${CANDIDATE_COUNT_PER_SOURCE}
    )`,
  );
  const ownMatches = selectMatches(
    sql`contributed_by = ${userId} and not is_deleted and search_vector @@ any(${sql.param(queriesBySource.flat())}::tsquery[])`,
  );
  const { rows } = await db.execute<Candidate>(
    sql.join([...sharedMatches, sql`(${ownMatches})`], sql` union `),
  );
  return rows;
}
