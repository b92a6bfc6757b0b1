import { searchMovements } from "./searchMovements";

const MOVEMENTS = [
  { name: "Bench press", aliases: [] },
  { name: "Cluster", aliases: ["squat clean thruster"] },
  { name: "Hang power clean", aliases: ["HPC"] },
  { name: "Power clean", aliases: ["PC"] },
  { name: "Pull-up", aliases: [] },
  { name: "Toes-to-bar", aliases: ["T2B"] },
].map((movement) => ({ ...movement, domain: "power" as const, isBarbellLift: false }));

test.each([
  ["t2b", ["Toes-to-bar"]],
  ["toes to bar", ["Toes-to-bar"]],
  ["pullups", ["Pull-up"]],
  ["Pull Ups ", ["Pull-up"]],
  ["bench presses", ["Bench press"]],
  ["clean hang", ["Hang power clean"]],
  ["power clean", ["Power clean", "Hang power clean"]],
  ["clean", ["Hang power clean", "Power clean", "Cluster"]],
  ["yoga", []],
])("finds %j as %j", (query, expectedNames) => {
  expect(searchMovements(MOVEMENTS, query).map(({ name }) => name)).toEqual(expectedNames);
});

test("keeps every movement in order for an empty query", () => {
  expect(searchMovements(MOVEMENTS, "")).toEqual(MOVEMENTS);
});
