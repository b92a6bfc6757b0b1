CREATE TYPE "public"."sex" AS ENUM('female', 'male');--> statement-breakpoint
CREATE TYPE "public"."units" AS ENUM('metric', 'imperial');--> statement-breakpoint
CREATE TYPE "public"."domain" AS ENUM('strength', 'power', 'endurance', 'gymnastics', 'conditioning');--> statement-breakpoint
CREATE TYPE "public"."rep_unit" AS ENUM('reps', 'calories', 'meters');--> statement-breakpoint
CREATE TYPE "public"."scoring" AS ENUM('time', 'rounds_reps', 'reps', 'load', 'pass_fail');--> statement-breakpoint
CREATE TYPE "public"."visibility" AS ENUM('public', 'private');--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_hash" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_token_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_issuer_subject_unique" UNIQUE("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"sex" "sex" NOT NULL,
	"birth_year" smallint NOT NULL,
	"units" "units" NOT NULL,
	"kcal_target" integer,
	"protein_g_target" integer,
	"carbs_g_target" integer,
	"fat_g_target" integer,
	"fitness_level" smallint,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "results" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"performed_on" date NOT NULL,
	"time_s" integer,
	"rounds" integer,
	"reps" integer,
	"load_kg" numeric(7, 4),
	"sets" jsonb,
	"passed" boolean,
	"is_capped" boolean DEFAULT false NOT NULL,
	"rx" boolean NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"score_norm" numeric(12, 4) NOT NULL,
	"is_ranked" boolean DEFAULT true NOT NULL,
	"percentile" numeric(5, 2),
	"is_pr" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "movements" (
	"name" text PRIMARY KEY NOT NULL,
	"aliases" text[] NOT NULL,
	"domain" "domain" NOT NULL,
	"is_barbell_lift" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"scoring" "scoring" NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"movements" text[] DEFAULT '{}' NOT NULL,
	"domains" "domain"[] DEFAULT '{}' NOT NULL,
	"time_cap_s" integer,
	"duration_s" integer,
	"rep_unit" "rep_unit" DEFAULT 'reps' NOT NULL,
	"visibility" "visibility" DEFAULT 'public' NOT NULL,
	"is_benchmark" boolean DEFAULT false NOT NULL,
	"prescription" jsonb,
	"max_ranked_score_norm" numeric,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "results_user_date_index" ON "results" USING btree ("user_id","performed_on","created_at","id");--> statement-breakpoint
CREATE INDEX "results_workout_user_index" ON "results" USING btree ("workout_id","user_id");--> statement-breakpoint
CREATE INDEX "workouts_author_index" ON "workouts" USING btree ("author_id","created_at","id");