import { describe, expect, test } from "vitest";
import { buildProfileInput, buildWorkoutInput } from "../../test/builders.ts";
import { startTestServer } from "../../test/testServer.ts";
import { routes } from "../routes.ts";

const server = await startTestServer();
const user = await server.createUser();

describe("malformed requests", () => {
  test.each([
    ["malformed JSON", "application/json", '{"name": ', 400, "malformed_request"],
    ["an unknown charset", "application/json; charset=ebcdic", "{}", 400, "malformed_request"],
    [
      "an oversized body",
      "application/json",
      JSON.stringify({ name: "x".repeat(70_000) }),
      413,
      "body_too_large",
    ],
    ["an array body", "application/json", "[]", 422, "validation_failed"],
    ["a body that is not JSON", "text/plain", "Fran", 422, "validation_failed"],
  ])("rejects %s", async (_name, contentType, payload, status, code) => {
    const { body } = await user.api.post("/workouts").type(contentType).send(payload).expect(status);

    expect(body).toMatchObject({ code, message: expect.any(String) });
  });

  test("rejects a body that does not match its Content-Encoding", async () => {
    const { body } = await user.api.post("/workouts").set("Content-Encoding", "gzip").send({}).expect(400);

    expect(body.code).toBe("malformed_request");
  });

  test("rejects a NUL character with a field error", async () => {
    const { body } = await user.api
      .post("/workouts")
      .send(buildWorkoutInput({ name: "Fr\0an" }))
      .expect(422);

    expect(body.fieldErrors).toEqual({ name: ["Must not contain a NUL character"] });
  });

  test("stores half of an emoji as a replacement character", async () => {
    const { body } = await user.api
      .post("/workouts")
      .send(buildWorkoutInput({ name: "Fran \ud83d" }))
      .expect(201);

    expect(body.name).toBe("Fran \ufffd");
  });

  test("rejects a path with invalid percent-encoding", async () => {
    const { body } = await user.api.get("/workouts/%E0").expect(400);

    expect(body.code).toBe("malformed_request");
  });

  test("answers an unknown route with a JSON 404", async () => {
    await user.api
      .put("/workouts")
      .expect(404, { code: "not_found", message: "No route matches PUT /workouts." });
  });
});

describe("access", () => {
  test("needs no token only for sign-in, refresh and health", () => {
    const publicRoutes = routes.filter(({ access }) => access === "public");

    expect(publicRoutes.map(({ path }) => path).sort()).toEqual([
      "/auth/refresh",
      "/auth/session",
      "/health",
    ]);
  });

  test("rejects a user without a profile", async () => {
    const newUser = await server.createUserWithoutProfile();

    const { body } = await newUser.api.get("/results").expect(403);

    expect(body.code).toBe("profile_required");
  });

  test("forbids caches to store a user's data", async () => {
    await user.api.get("/me").expect("Cache-Control", "no-store");
  });
});

describe("rate limits", () => {
  test("admits 300 sign-in requests a minute from one address and rejects the next", async () => {
    for (let requestCount = 0; requestCount < 300; requestCount += 1) {
      await server.anonymousApi.post("/auth/session").send({}).expect(422);
    }

    const { body } = await server.anonymousApi
      .post("/auth/session")
      .send({})
      .expect(429)
      .expect("Retry-After", /^\d+$/);

    expect(body.code).toBe("rate_limited");
  });

  test("counts a user's requests across routes", async () => {
    const newUser = await server.createUserWithoutProfile();
    await newUser.api.put("/me").send(buildProfileInput()).expect("RateLimit-Remaining", "2999");

    await newUser.api.get("/results").expect("RateLimit-Remaining", "2998");
  });

  test("counts users with one address separately", async () => {
    const newUser = await server.createUserWithoutProfile();
    await user.api.get("/me").expect(200);

    await newUser.api.get("/me").expect("RateLimit-Remaining", "2999");
  });
});
