DROP INDEX "foods_search_index";--> statement-breakpoint
ALTER TABLE "foods" ADD COLUMN "is_deleted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "foods_search_index" ON "foods" USING gin ("search_vector") WITH (fastupdate=off) WHERE owner_id is null;--> statement-breakpoint

-- One in 16 public workouts, by the first byte of the random id. Search tries this index before the full one.
CREATE INDEX workouts_sample_search_index ON workouts USING gin (search_vector)
WITH (fastupdate = off) WHERE visibility = 'public' AND get_byte(uuid_send(id), 0) < 16;
