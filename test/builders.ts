export * from "../dev/mock-api/fixtures/foods";
export * from "../dev/mock-api/fixtures/fitness";
export * from "../dev/mock-api/fixtures/leaderboards";
export * from "../dev/mock-api/fixtures/measures";
export * from "../dev/mock-api/fixtures/profiles";
export * from "../dev/mock-api/fixtures/squads";
export * from "../dev/mock-api/fixtures/workouts";
