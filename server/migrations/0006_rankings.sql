CREATE TABLE "best_results" (
	"user_id" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"result_id" uuid NOT NULL,
	"sort_key" bigint NOT NULL,
	"performed_on" date NOT NULL,
	"sex" "sex" NOT NULL,
	"birth_year" smallint NOT NULL,
	CONSTRAINT "best_results_user_id_workout_id_pk" PRIMARY KEY("user_id","workout_id")
);
--> statement-breakpoint
CREATE TABLE "domain_scores" (
	"user_id" uuid NOT NULL,
	"domain" "domain" NOT NULL,
	"score" smallint NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "domain_scores_user_id_domain_pk" PRIMARY KEY("user_id","domain")
);
--> statement-breakpoint
ALTER TABLE "results" ADD COLUMN "sort_key" bigint GENERATED ALWAYS AS ((case when rx then 0 else 1000000000000 end) - (score_norm * 10000)::bigint) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "best_results" ADD CONSTRAINT "best_results_result_id_results_id_fk" FOREIGN KEY ("result_id") REFERENCES "public"."results"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "domain_scores" ADD CONSTRAINT "domain_scores_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "best_results_result_index" ON "best_results" USING btree ("result_id");--> statement-breakpoint
CREATE INDEX "best_results_leaderboard_index" ON "best_results" USING btree ("workout_id","sort_key","performed_on","user_id","sex","birth_year");--> statement-breakpoint
CREATE MATERIALIZED VIEW "public"."score_distribution" AS (
  select workout_id, sex, sort_key, count(*)::integer as user_count,
    (sum(count(*)) over (partition by workout_id, sex order by sort_key desc))::integer as cumulative_count
  from best_results
  where (workout_id, sex) in (
    select workout_id, sex from best_results group by workout_id, sex having count(*) >= 1000
  )
  group by workout_id, sex, sort_key
);--> statement-breakpoint
CREATE UNIQUE INDEX "score_distribution_index" ON "score_distribution" ("workout_id", "sex", "sort_key");--> statement-breakpoint
ALTER TABLE "best_results" SET (
	autovacuum_vacuum_scale_factor = 0,
	autovacuum_vacuum_threshold = 5000,
	autovacuum_vacuum_insert_scale_factor = 0,
	autovacuum_vacuum_insert_threshold = 5000
);
