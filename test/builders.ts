export * from "../dev/mock-api/fixtures/profiles";
export * from "../dev/mock-api/fixtures/workouts";
