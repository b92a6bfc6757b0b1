import { describe, expect, test } from "vitest";
import { createWorkout } from "../../../../test/requests.ts";
import { startTestServer } from "../../../../test/testServer.ts";
import { insertWorkouts, refreshWorkoutSearch, searchWorkoutNames } from "../../../../test/workouts.ts";
import { workouts } from "../../../db/schema/workouts.ts";

const server = await startTestServer();
const user = await server.createUser();

await server.db.delete(workouts);
await insertWorkouts(server, [
  { name: "Murph", isBenchmark: true, movements: ["Run", "Pull-up", "Push-up"], durationS: 2700 },
  { name: "Fran", isBenchmark: true, movements: ["Thruster", "Pull-up"], durationS: 299 },
  { name: "Open 17.1", isBenchmark: true, movements: ["Dumbbell snatch"], timeCapS: 1200 },
  { name: "Open 17.2", isBenchmark: true, movements: ["Toes-to-bar"], scoring: "reps", durationS: 601 },
  { name: "5k row", isBenchmark: true, movements: ["Row"], durationS: 1201 },
  { name: "Turf war", movements: ["Kettlebell swing"], durationS: 300 },
  { name: "Zoë’s Crème brûlée", movements: ["Clean and jerk"], scoring: "load", durationS: 600 },
  { name: "100% effort" },
  { name: "Утренний комплекс" },
]);
await refreshWorkoutSearch(server);

describe("words", () => {
  test.each([
    ["MURPH", "Murph"],
    ["  murph  ", "Murph"],
    ["mur", "Murph"],
    ["17.1", "Open 17.1"],
    ["open 17.1", "Open 17.1"],
    ["5k", "5k row"],
    ["5k ro", "5k row"],
    ["row 5k", "5k row"],
    ["zoes creme", "Zoë’s Crème brûlée"],
    ["Zoë's", "Zoë’s Crème brûlée"],
    ["100%", "100% effort"],
    ["утренний", "Утренний комплекс"],
    ["turfwar", "Turf war"],
  ])("%j finds only %s", async (q, name) => {
    expect(await searchWorkoutNames(user, { q })).toEqual([name]);
  });

  test("finds every workout of a series before its number is complete", async () => {
    expect((await searchWorkoutNames(user, { q: "17." })).sort()).toEqual(["Open 17.1", "Open 17.2"]);
  });

  test("requires every word", async () => {
    expect(await searchWorkoutNames(user, { q: "fran murph" })).toEqual([]);
  });

  test.each([
    "%",
    "_",
    "'",
    "\\",
    "fran & !murph",
    "fran | murph",
    "(:*",
    "💪",
    "#benchmark:true",
    "x ".repeat(50),
  ])("treats %j as text that matches nothing", async (q) => {
    expect(await searchWorkoutNames(user, { q })).toEqual([]);
  });
});

describe("movements", () => {
  test.each([
    ["t2b", ["Open 17.2"]],
    ["t2", ["Open 17.2"]],
    ["toes to bar", ["Open 17.2"]],
    ["thrusters", ["Fran"]],
    ["pullups", ["Fran", "Murph"]],
    ["pullu", ["Fran", "Murph"]],
    ["pulups", ["Fran", "Murph"]],
    ["pull ups", ["Fran", "Murph"]],
    ["pull-up thruster", ["Fran"]],
    ["db snatches", ["Open 17.1"]],
    ["kb swings", ["Turf war"]],
    ["C&J", ["Zoë’s Crème brûlée"]],
  ])("%j finds %j", async (q, names) => {
    expect((await searchWorkoutNames(user, { q })).sort()).toEqual(names);
  });
});

describe("typos", () => {
  test.each([
    ["murf", "Murph"],
    ["frna", "Fran"],
    ["rfan", "Fran"],
    ["fron", "Fran"],
    ["thurster", "Fran"],
    ["opne 17.2", "Open 17.2"],
    ["wffort", "100% effort"],
  ])("the first match of %j is %s", async (q, name) => {
    expect((await searchWorkoutNames(user, { q }))[0]).toBe(name);
  });

  test("does not correct a number", async () => {
    expect(await searchWorkoutNames(user, { q: "17.3" })).toEqual([]);
  });

  test("does not correct a known word that a filter excludes", async () => {
    expect(await searchWorkoutNames(user, { q: "turf", benchmark: true })).toEqual([]);
  });

  test("corrects against the caller's new private workout", async () => {
    const author = await server.createUser();
    await createWorkout(author, { name: "Hullabaloo", visibility: "private" });

    expect(await searchWorkoutNames(author, { q: "hulabaloo" })).toEqual(["Hullabaloo"]);
  });
});

describe("filters", () => {
  test.each([
    [{ benchmark: true }, ["5k row", "Fran", "Murph", "Open 17.1", "Open 17.2"]],
    [{ benchmark: false, movement: "Kettlebell swing" }, ["Turf war"]],
    [{ benchmark: false, movement: "Pull-up" }, []],
    [{ type: "reps" }, ["Open 17.2"]],
    [{ movement: "Pull-up" }, ["Fran", "Murph"]],
    [{ movement: "Snatch" }, []],
    [{ movement: "it's \\ & !" }, []],
    [{ duration: "under-5" }, ["Fran"]],
    [{ duration: "5-10" }, ["Turf war", "Zoë’s Crème brûlée"]],
    [{ duration: "10-20" }, ["Open 17.1", "Open 17.2"]],
    [{ duration: "over-20" }, ["5k row", "Murph"]],
    [{ q: "open", type: "time" }, ["Open 17.1"]],
    [{ q: "fran", type: "load" }, []],
    [{ benchmark: true, type: "time", movement: "Pull-up", duration: "over-20" }, ["Murph"]],
    [{ q: "fran", benchmark: "", type: "", movement: "", duration: "", page: "" }, ["Fran"]],
  ])("%j selects %j", async (query, names) => {
    expect((await searchWorkoutNames(user, query)).sort()).toEqual(names);
  });

  test("lists every public workout without a query or a filter", async () => {
    expect(await searchWorkoutNames(user, {})).toHaveLength(9);
  });
});

test.each([
  ["q", "fran\0"],
  ["q", "x".repeat(101)],
  ["q", ["fran", "murph"]],
  ["benchmark", "maybe"],
  ["type", "distance"],
  ["movement", "Row\0"],
  ["duration", "1-2"],
  ["page", 0],
  ["page", 1.5],
  ["page", 51],
])("rejects %s=%j with a field error", async (name, value) => {
  const { body } = await user.api
    .get("/workouts")
    .query({ [name]: value })
    .expect(422);

  expect(Object.keys(body.fieldErrors)).toEqual([name]);
});
