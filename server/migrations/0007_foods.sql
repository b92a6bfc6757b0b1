-- One lexeme for each normalized word and one for each of its prefixes: "Oat" gives 'o*', 'oa*' and 'oat'.
CREATE FUNCTION build_prefix_vector(input text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
  SELECT CASE WHEN prefix_length < length(word) THEN left(word, prefix_length) || '*' ELSE word END
  FROM string_to_table(normalize_search_text(input), ' ') AS word, generate_series(1, length(word)) AS prefix_length
));--> statement-breakpoint
CREATE TYPE "public"."meal" AS ENUM('breakfast', 'lunch', 'dinner', 'snacks');--> statement-breakpoint
CREATE TYPE "public"."food_publisher" AS ENUM('user', 'usda', 'menustat', 'open_food_facts');--> statement-breakpoint
CREATE TYPE "public"."food_source" AS ENUM('common', 'restaurant', 'grocery');--> statement-breakpoint
CREATE TYPE "public"."nutrition_basis" AS ENUM('100g', '100ml', 'serving');--> statement-breakpoint
CREATE TABLE "food_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"food_id" uuid,
	"eaten_on" date NOT NULL,
	"meal" "meal" NOT NULL,
	"name" text NOT NULL,
	"brand" text,
	"nutrition" jsonb NOT NULL,
	"servings" jsonb NOT NULL,
	"amount" jsonb NOT NULL,
	"grams" numeric(8, 1),
	"kcal" numeric(8, 1) NOT NULL,
	"protein_g" numeric(8, 1) NOT NULL,
	"carbs_g" numeric(8, 1) NOT NULL,
	"fat_g" numeric(8, 1) NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "foods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source" "food_source" NOT NULL,
	"publisher" "food_publisher" NOT NULL,
	"ext_code" text,
	"name" text NOT NULL,
	"brand" text,
	"barcode" text,
	"basis" "nutrition_basis" NOT NULL,
	"kcal" numeric(9, 4) NOT NULL,
	"protein_g" numeric(9, 4) NOT NULL,
	"carbs_g" numeric(9, 4) NOT NULL,
	"fat_g" numeric(9, 4) NOT NULL,
	"servings" jsonb NOT NULL,
	"contributed_by" uuid,
	"owner_id" uuid,
	"prominence" smallint DEFAULT 0 NOT NULL,
	"user_count" integer DEFAULT 0 NOT NULL,
	"search_head" text GENERATED ALWAYS AS (normalize_search_text(split_part(name, ',', 1))) STORED NOT NULL,
	"search_details" text GENERATED ALWAYS AS (normalize_search_text(regexp_replace(name, '^[^,]*', ''))) STORED NOT NULL,
	"search_brand" text GENERATED ALWAYS AS (normalize_search_text(coalesce(brand, ''))) STORED NOT NULL,
	"search_vector" "tsvector" GENERATED ALWAYS AS (build_prefix_vector(coalesce(brand, '') || ' ' || name)) STORED,
	"search_tier" integer GENERATED ALWAYS AS (least(greatest(length(name) / 4 - prominence - (3 * log(user_count + 1))::integer, 0), 15)) STORED,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "food_entries" ADD CONSTRAINT "food_entries_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_entries" ADD CONSTRAINT "food_entries_food_id_foods_id_fk" FOREIGN KEY ("food_id") REFERENCES "public"."foods"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "foods" ADD CONSTRAINT "foods_contributed_by_profiles_id_fk" FOREIGN KEY ("contributed_by") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "foods" ADD CONSTRAINT "foods_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "food_entries_user_date_index" ON "food_entries" USING btree ("user_id","eaten_on","created_at","id");--> statement-breakpoint
CREATE INDEX "food_entries_food_user_index" ON "food_entries" USING btree ("food_id","user_id","eaten_on","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "foods_barcode_index" ON "foods" USING btree ("barcode");--> statement-breakpoint
CREATE UNIQUE INDEX "foods_ext_code_index" ON "foods" USING btree ("publisher","ext_code");--> statement-breakpoint
CREATE INDEX "foods_contributor_index" ON "foods" USING btree ("contributed_by");--> statement-breakpoint
CREATE INDEX "foods_owner_index" ON "foods" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "foods_search_index" ON "foods" USING gin ("source","search_tier","search_vector") WITH (gin_pending_list_limit=256) WHERE owner_id is null;--> statement-breakpoint

-- The vocabulary for typo correction. A word that occurs in just one crowd-sourced product is often a typo itself.
CREATE MATERIALIZED VIEW food_words AS
SELECT word, count(*)::integer AS row_count
FROM foods, string_to_table(concat_ws(' ', search_brand, search_head, search_details), ' ') AS word
WHERE owner_id IS NULL AND word ~ '^[[:alpha:]]{3,40}$'
GROUP BY word
HAVING count(*) > 1 OR bool_or(publisher <> 'open_food_facts');--> statement-breakpoint
CREATE UNIQUE INDEX food_words_word_index ON food_words (word text_pattern_ops);--> statement-breakpoint
CREATE INDEX food_words_trigram_index ON food_words USING gin (word gin_trgm_ops);
