CREATE TABLE "leaderboard_counts" (
	"workout_id" uuid NOT NULL,
	"is_range" boolean NOT NULL,
	"sort_key" bigint NOT NULL,
	"performed_on" date NOT NULL,
	"sex" "sex" NOT NULL,
	"birth_year" smallint NOT NULL,
	"user_count" integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX "leaderboard_counts_index" ON "leaderboard_counts" USING btree ("workout_id","is_range","sort_key","performed_on");--> statement-breakpoint

CREATE FUNCTION count_best_result_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' AND EXISTS (SELECT FROM workouts WHERE id = OLD.workout_id) THEN
    INSERT INTO leaderboard_counts (workout_id, is_range, sort_key, performed_on, sex, birth_year, user_count)
    VALUES (OLD.workout_id, false, OLD.sort_key, OLD.performed_on, OLD.sex, OLD.birth_year, -1);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO leaderboard_counts (workout_id, is_range, sort_key, performed_on, sex, birth_year, user_count)
    VALUES (NEW.workout_id, false, NEW.sort_key, NEW.performed_on, NEW.sex, NEW.birth_year, 1);
  END IF;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER best_results_count_change AFTER INSERT OR UPDATE OR DELETE ON best_results
FOR EACH ROW EXECUTE FUNCTION count_best_result_change();--> statement-breakpoint

-- In place of a foreign key, whose lock on the workout could deadlock two account deletions.
CREATE FUNCTION delete_leaderboard_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM leaderboard_counts WHERE workout_id = OLD.id;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER workouts_delete_counts AFTER DELETE ON workouts
FOR EACH ROW EXECUTE FUNCTION delete_leaderboard_counts();
