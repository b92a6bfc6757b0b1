ALTER TABLE "foods" DROP COLUMN "search_vector";--> statement-breakpoint

-- One lexeme for each normalized word and for each of its prefixes, tagged with the source's initial and the tier:
-- the common food "Oat" in tier 1 gives 'c1:o*', 'c1:oa*' and 'c1:oat'.
-- The tag splits the index by tier, so that reading one tier touches none of the entries of another.
-- GIN intersects stored lexemes by skipping, whereas the operator :* first collects all rows of all matching lexemes.
CREATE OR REPLACE FUNCTION build_food_search_vector(source food_source, tier integer, input text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
  SELECT left(source::text, 1) || tier || ':' || left(word, prefix_length) || CASE WHEN prefix_length < length(word) THEN '*' ELSE '' END
  FROM string_to_table(normalize_search_text(input), ' ') AS word, generate_series(1, length(word)) AS prefix_length
));--> statement-breakpoint
ALTER TABLE "foods" ADD COLUMN "search_vector" "tsvector" GENERATED ALWAYS AS (build_food_search_vector(source, least(greatest(length(name) / 4 - prominence - (3 * log(user_count + 1))::integer, 0), 15), coalesce(brand, '') || ' ' || name || ' ' || keywords)) STORED;--> statement-breakpoint
CREATE INDEX "foods_search_index" ON "foods" USING gin ("search_vector") WITH (gin_pending_list_limit=64) WHERE owner_id is null;
