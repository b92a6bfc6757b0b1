import { beforeAll, describe, expect, test } from "vitest";
import { getAllPages, getJson } from "../requests.ts";
import { startTestServer } from "../testServer.ts";
import { getFitness, getLeaderboard, getPercentile, listRecordIds } from "./model.ts";
import { runScenario, type Scenario } from "./scenario.ts";

const server = await startTestServer();

const AGE_BRACKETS = ["14-17", "18-34", "35-39", "40-44", "45-49", "50-54", "55-59", "60-64", "65-plus"];

const FILTERS = [undefined, ...AGE_BRACKETS].flatMap((age) =>
  [undefined, "female", "male"].flatMap((sex) =>
    [false, true].flatMap((rx) => ["world", "squad"].map((scope) => ({ age, sex, rx, scope }))),
  ),
);

describe.each([
  { seed: 1, rangeSize: undefined },
  { seed: 2, rangeSize: 3 },
  { seed: 3, rangeSize: 20 },
])("after the random writes of seed $seed, with range size $rangeSize", ({ seed, rangeSize }) => {
  let scenario: Scenario;

  beforeAll(async () => {
    scenario = await runScenario(server, seed, rangeSize);
  });

  async function listAllResults() {
    const pages = await Promise.all(scenario.users.map((user) => getAllPages(user, "/results")));
    return pages.flatMap((page) => page.items);
  }

  test.each([0, 1, 2, 3, 4])("every filter of leaderboard %i equals the model", async (workoutIndex) => {
    const { users, workouts, results, squadId } = scenario;
    const workoutId = workouts[workoutIndex].id;
    const members = users.filter((user) => user.isSquadMember);

    // Each filter is read by one member, so that the viewer varies without multiplying the requests.
    for (const [index, viewer] of members.entries()) {
      const viewerFilters = FILTERS.filter(
        (_, filterIndex) => (filterIndex + workoutIndex) % members.length === index,
      );
      await Promise.all(
        viewerFilters.map(async (filter) => {
          const leaderboard = await getAllPages(viewer, `/leaderboard/${workoutId}`, { ...filter, squadId });
          expect(leaderboard, JSON.stringify(filter)).toMatchObject(
            getLeaderboard(results, workoutId, viewer, filter),
          );
        }),
      );
    }
  });

  test("the PRs equal the model", async () => {
    const recordIds = (await listAllResults()).filter((result) => result.isPr).map((result) => result.id);

    expect(recordIds.sort()).toEqual(listRecordIds(scenario.results).sort());
  });

  test("the domain scores and fitness levels equal the model", async () => {
    const { users, results } = scenario;

    const fitnesses = await Promise.all(users.map((user) => getJson(user, "/me/fitness")));

    expect(fitnesses).toMatchObject(users.map((user) => getFitness(results, user)));
  });

  test("the percentiles equal the model", async () => {
    const { results } = scenario;

    const actualResults = await listAllResults();
    expect(new Map(actualResults.map((result) => [result.id, result.percentile]))).toEqual(
      new Map(results.map((result) => [result.id, getPercentile(results, result)])),
    );
  });
});
