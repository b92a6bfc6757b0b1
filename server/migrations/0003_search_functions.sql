CREATE EXTENSION IF NOT EXISTS btree_gin;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint

-- Returns the lowercase words of `input`, separated by one space, without accents or apostrophes.
-- A point between digits stays in its word: "Wendy's Crème, Open 17.1" gives "wendys creme open 17.1".
-- unaccent is STABLE only because its rules could be edited, so an index may treat it as IMMUTABLE.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN btrim(regexp_replace(
  translate(lower(unaccent('unaccent', translate(input, '®™©', ''))), '''`´', ''),
  '(?:[^[:alnum:].]|(?<![0-9])\.|\.(?![0-9]))+', ' ', 'g'
));--> statement-breakpoint

-- One lexeme for each normalized word. The text search parser is bypassed, so a query splits exactly as a document does.
CREATE FUNCTION build_search_vector(input text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN array_to_tsvector(string_to_array(normalize_search_text(input), ' '));
