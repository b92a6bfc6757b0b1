import { buildResult, buildWorkout } from "@test/builders";
import { buildPreviews, listRecentWorkouts } from "./discovery";

const fran = buildWorkout({ name: "Fran" });
const grace = buildWorkout({ name: "Grace" });
const serverItems = [{ workout: grace, lastPerformedOn: "2026-01-01", personalRecord: null }];
const pendingResult = { ...buildResult(fran, { timeS: 262 }), syncStatus: "pending" as const };

test("puts the workout of a pending result before the server's recent ones", () => {
  const workouts = listRecentWorkouts(serverItems, [pendingResult], false);

  expect(workouts.map(({ name }) => name)).toEqual(["Fran", "Grace"]);
});

test("takes a pending result as the record when it beats the server's PR", () => {
  const serverRecord = buildResult(fran, { timeS: 298, isPr: true, performedOn: "2026-01-01" });

  expect(listRecentWorkouts([], [pendingResult, serverRecord], false)[0]?.record).toBe(pendingResult);
});

test("shows no record while a better result may exist on the server", () => {
  expect(listRecentWorkouts([], [pendingResult], false)[0]?.record).toBeUndefined();
});

test("previews the workouts that no section above shows", () => {
  const previews = buildPreviews([
    { key: "recent", title: "Recent", workouts: [fran] },
    { key: "benchmarks", title: "Benchmarks", workouts: [fran, grace] },
  ]);

  expect(previews[1]).toMatchObject({ workouts: [grace], hasMore: true });
});
