import { sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { foodSourceEnum, MAX_SEARCH_TIER } from "../../db/schema/foods.ts";
import { matchAll, matchAny, quoteLexeme } from "../search/tsQuery.ts";
import type { Candidate, QueryTerm } from "./ranking.ts";
import type { FoodSource } from "./schemas.ts";

const CANDIDATE_COUNT_PER_SOURCE = 200;

/** `build_prefix_vector` stores each prefix as a lexeme, so a prefix costs one index key, however common it is. */
function buildPrefixQuery(terms: QueryTerm[]): string {
  return matchAll(
    terms.map(({ prefix, spellings }) => matchAny([`${prefix}*`, ...spellings.flat()].map(quoteLexeme))),
  );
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
  const sources = sql`${sql.param(source ? [source] : foodSourceEnum.enumValues)}::food_source[]`;
  const isMatch = sql`search_vector @@ ${buildPrefixQuery(terms)}::tsquery`;
  const columns = sql`
    id, source, search_head as head, search_details as details, search_brand as brand,
    kcal, prominence, user_count as "userCount", contributed_by is not distinct from ${userId} as "isOwn"
  `;
  // The order of the ordinality needs no sort, which lets the limit end the loop over the tiers.
  const { rows } = await db.execute<Candidate>(sql`
    select source_matches.* from unnest(${sources}) as sources(food_source)
    cross join lateral (
      select tier_matches.*
      from generate_series(0, ${MAX_SEARCH_TIER}::integer) with ordinality as tiers(tier, tier_number)
      cross join lateral (
        select ${columns} from foods
        where source = food_source and search_tier = tier and ${isMatch} and owner_id is null
        order by length(name), id limit ${CANDIDATE_COUNT_PER_SOURCE}
      ) as tier_matches
      order by tier_number limit ${CANDIDATE_COUNT_PER_SOURCE}
    ) as source_matches
    union (
      select ${columns} from foods
      where contributed_by = ${userId} and source = any(${sources}) and ${isMatch}
      order by length(name), id limit ${CANDIDATE_COUNT_PER_SOURCE}
    )
  `);
  return rows;
}
