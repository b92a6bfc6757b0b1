ALTER TABLE "foods" ADD COLUMN "keywords" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "foods" DROP COLUMN "search_vector";--> statement-breakpoint
ALTER TABLE "foods" ADD COLUMN "search_vector" "tsvector" GENERATED ALWAYS AS (build_prefix_vector(coalesce(brand, '') || ' ' || name || ' ' || keywords)) STORED;--> statement-breakpoint
CREATE INDEX "foods_search_index" ON "foods" USING gin ("source","search_tier","search_vector") WITH (gin_pending_list_limit=256) WHERE owner_id is null;
