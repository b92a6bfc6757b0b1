ALTER TABLE "foods" DROP COLUMN "search_vector", DROP COLUMN "search_tier";--> statement-breakpoint
DROP FUNCTION build_prefix_vector;--> statement-breakpoint

-- One lexeme for each normalized word and for its first one and two letters, tagged with the source's initial and the tier:
-- the common food "Oats" in tier 1 gives 'c1:oats', 'c1:o*' and 'c1:oa*'.
-- The tag splits the index by tier, so that reading one tier touches none of the entries of another.
CREATE FUNCTION build_food_search_vector(source food_source, tier integer, input text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
  SELECT left(source::text, 1) || tier || ':' || lexeme
  FROM string_to_table(normalize_search_text(input), ' ') AS word,
    unnest(ARRAY[word, left(word, 1) || '*', left(word, 2) || '*']) AS lexeme
));--> statement-breakpoint
ALTER TABLE "foods" ADD COLUMN "search_vector" "tsvector" GENERATED ALWAYS AS (build_food_search_vector(source, least(greatest(length(name) / 4 - prominence - (3 * log(user_count + 1))::integer, 0), 15), coalesce(brand, '') || ' ' || name || ' ' || keywords)) STORED;--> statement-breakpoint
CREATE INDEX "foods_search_index" ON "foods" USING gin ("search_vector") WITH (gin_pending_list_limit=64) WHERE owner_id is null;
