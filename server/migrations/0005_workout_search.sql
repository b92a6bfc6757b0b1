-- The words of a workout's name and movements, plus one lexeme for each attribute that a search can require.
-- With attributes as lexemes, one GIN index scan intersects the words and every filter.
-- PL/pgSQL keeps the plans of the nested functions between rows, which an SQL function would not.
CREATE FUNCTION build_workout_search_vector(
  name text, movements text[], scoring scoring, duration_s integer, is_benchmark boolean
) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE SET search_path FROM CURRENT AS $$
DECLARE
  movement text;
  attributes text[] := ARRAY[
    '#name:' || replace(normalize_search_text(name), ' ', ''),
    '#scoring:' || scoring::text,
    '#benchmark:' || is_benchmark::text,
    '#duration:' || CASE
      WHEN duration_s < 300 THEN 'under-5'
      WHEN duration_s <= 600 THEN '5-10'
      WHEN duration_s <= 1200 THEN '10-20'
      WHEN duration_s > 1200 THEN 'over-20'
      ELSE 'unknown'
    END
  ];
BEGIN
  FOREACH movement IN ARRAY movements LOOP
    attributes := attributes || ('#movement:' || movement);
  END LOOP;
  RETURN build_search_vector(name || ' ' || array_to_string(movements, ' ')) || array_to_tsvector(attributes);
END
$$;--> statement-breakpoint

ALTER TABLE workouts ADD COLUMN search_vector tsvector NOT NULL GENERATED ALWAYS AS (
  build_workout_search_vector(name, movements, scoring, coalesce(duration_s, time_cap_s), is_benchmark)
) STORED;--> statement-breakpoint

-- Every search reads the whole pending list, so it is kept small.
CREATE INDEX workouts_search_index ON workouts USING gin (search_vector)
WITH (gin_pending_list_limit = 256) WHERE visibility = 'public';--> statement-breakpoint

-- Not partial: the planner would walk a partial index in place of the GIN index whenever it overestimates the matches.
CREATE INDEX workouts_created_at_index ON workouts (created_at, id);--> statement-breakpoint

-- The benchmarks, and the 3,000 public workouts that most users have logged.
CREATE MATERIALIZED VIEW featured_workouts AS
WITH user_counts AS (
  SELECT workout_id, count(DISTINCT user_id)::integer AS user_count
  FROM results GROUP BY workout_id HAVING count(DISTINCT user_id) >= 2
)
SELECT id, name, is_benchmark, coalesce(user_count, 0) AS user_count, search_vector, build_search_vector(name) AS name_vector
FROM (
  (
    SELECT workouts.id, name, is_benchmark, user_count, search_vector
    FROM workouts LEFT JOIN user_counts ON workout_id = workouts.id
    WHERE visibility = 'public' AND search_vector @@ '''#benchmark:true'''::tsquery
  ) UNION ALL (
    SELECT workouts.id, name, is_benchmark, user_count, search_vector
    FROM workouts JOIN user_counts ON workout_id = workouts.id
    WHERE visibility = 'public' AND NOT is_benchmark
    ORDER BY user_count DESC, workouts.id LIMIT 3000
  )
) AS featured;--> statement-breakpoint
CREATE UNIQUE INDEX featured_workouts_id_index ON featured_workouts (id);--> statement-breakpoint

-- Each name and alias of a movement as one word, with the words of its name: "t2b" and "toestobar" give {toes,to,bar}.
CREATE MATERIALIZED VIEW movement_synonyms AS
SELECT DISTINCT
  replace(normalize_search_text(phrase), ' ', '') AS synonym,
  string_to_array(normalize_search_text(name), ' ') AS name_words
FROM movements, unnest(aliases || name) AS phrase;--> statement-breakpoint
CREATE UNIQUE INDEX movement_synonyms_index ON movement_synonyms (synonym, name_words);--> statement-breakpoint

-- The vocabulary for completions and typo corrections.
CREATE MATERIALIZED VIEW workout_words AS
SELECT word COLLATE "C" AS word, count(*)::integer AS row_count
FROM (
  SELECT word FROM workouts, unnest(tsvector_to_array(search_vector)) AS word
  WHERE visibility = 'public' AND word NOT LIKE '#%'
  UNION ALL
  SELECT synonym FROM movement_synonyms
) AS words
GROUP BY word;--> statement-breakpoint
CREATE UNIQUE INDEX workout_words_word_index ON workout_words (word) INCLUDE (row_count);--> statement-breakpoint
CREATE INDEX workout_words_trigram_index ON workout_words USING gin (word gin_trgm_ops);
